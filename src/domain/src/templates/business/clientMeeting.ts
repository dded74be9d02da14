import { defineParagraph, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { SECTIONS } from '../shared/sections.ts'

export const clientMeeting = defineTemplate({
  id: 'client-meeting',
  category: 'business',
  name: ['اجتماع مع عميل', 'Client meeting'],
  description: [
    'توثيق احتياجات العميل والتزامات الطرفين.',
    'Record client needs and mutual commitments.',
  ],
  layout: 'brief',
  title: ['محضر اجتماع[ {bodyName}]', 'Meeting minutes[: {bodyName}]'],
  decisionNoun: 'agreement',
  instructions:
    "These minutes are sent to the client: write courteously and give no assessment of the client. State needs in the client's own terms. A price or term that was only offered is proposed, not agreed. Give the party that makes each commitment.",
  sections: [
    SECTIONS.summary,
    { ...CORE.attendance, optionalColumns: ['entity'] },
    CORE.agenda,
    defineTable('client-needs', {
      heading: ['احتياجات العميل', 'Client needs'],
      isRequired: true,
      hint: [
        'بعبارات العميل نفسه، مع ما يعدّه معيارًا للقبول.',
        "In the client's own terms, with what the client will accept as met.",
      ],
      cues: [
        'احتياجنا|احتياجاتنا|متطلباتنا|متطلبات العميل|نحتاج نظام|نبغى نظام|نبي نظام|عايزين نظام|بدنا نظام|أهم شي عندنا|أهم حاجة عندنا|معيار القبول',
        'our requirement|our requirements|what we need is|we need a system|we are looking for|must have for us|acceptance criteria|pain point',
      ],
      columns: {
        need: ['الاحتياج', 'Need'],
        acceptanceCriterion: ['معيار القبول', 'Acceptance criterion'],
        dueDate: COLUMNS.dueDate,
      },
    }),
    defineTable('client-questions', {
      heading: ['استفسارات العميل', 'Client questions'],
      hint: [
        'أسئلة العميل واعتراضاته، والرد على كل منها.',
        "The client's questions and objections, each with its answer.",
      ],
      cues: [
        'هل يدعم|هل توفرون|هل يمكنكم|هل يشمل|عندي استفسار|عندنا استفسار|هل تقدرون|هل تقدروا|وين تنحفظ البيانات',
        'do you support|does it support|do you offer|does that include|can you guarantee|our concern is|how long would it take',
      ],
      columns: { question: COLUMNS.question, response: COLUMNS.response },
    }),
    defineTable('commercial-terms', {
      heading: ['الشروط التجارية', 'Commercial terms'],
      hint: [
        'النطاق والسعر والدفع والتسليم، مع التمييز بين المقترح والمتفق عليه.',
        'Scope, price, payment and delivery, each marked as proposed or agreed.',
      ],
      cues: [
        'الشروط التجارية|عرض السعر|السعر الإجمالي|قيمة العقد|شروط الدفع|دفعة مقدمة|الدفعة الأولى|مدة العقد|نسبة الخصم|الاشتراك السنوي',
        'commercial terms|payment terms|total price|contract value|advance payment|upfront payment|annual subscription|discount of|our quote',
      ],
      columns: {
        item: COLUMNS.item,
        terms: ['التفاصيل', 'Terms'],
        stage: {
          label: ['المرحلة', 'Stage'],
          choices: {
            proposed: {
              label: ['مقترح', 'Proposed'],
              tone: 'warning',
              cues: ['نقترح|عرض مبدئي|قابل للتفاوض', 'we propose|indicative|open to negotiation'],
            },
            agreed: {
              label: ['متفق عليه', 'Agreed'],
              tone: 'positive',
              cues: ['اتفقنا|تم الاتفاق|متفقين', "we accept|it's a deal"],
            },
          },
        },
      },
    }),
    CORE.discussions,
    CORE.decisions,
    {
      ...CORE.actions,
      heading: { ar: 'التزامات الطرفين', en: 'Commitments' },
      optionalColumns: ['entity'],
    },
    SECTIONS.nextMeeting,
    defineParagraph('internal-notes', {
      heading: ['ملاحظات داخلية', 'Internal notes'],
      valueOrigin: 'user',
      isPrivate: true,
      hint: [
        'لك وحدك: لا تظهر في الملف المصدَّر ولا في البريد.',
        'For you only: never exported or emailed.',
      ],
    }),
  ],
  signatureRoles: [
    defineRole('chair', ['مدير الحساب', 'Account manager'], 'مديرة الحساب'),
    defineRole('other', ['ممثل العميل', 'Client representative'], 'ممثلة العميل'),
  ],
})
