import {
  defineFields,
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'

export const parentsCouncil = defineTemplate({
  id: 'parents-council',
  category: 'education',
  name: ['مجلس أولياء الأمور', "Parents' council"],
  description: [
    'تعزيز الشراكة بين الأسرة والمدرسة.',
    'Strengthen the home and school partnership.',
  ],
  layout: 'council',
  decisionNoun: 'recommendation',
  opening: FORMULAS.councilOpening,
  closing: FORMULAS.councilClosing,
  withholdsNames: true,
  instructions:
    "These minutes go home to families, so use plain words. List only school staff and the council's officers as attendees. Never name a child, or the parent who raised a concern.",
  sections: [
    defineFields('parent-turnout', {
      heading: ['مشاركة أولياء الأمور', 'Turnout'],
      valueOrigin: 'user',
      hint: [
        'الأعداد من كشف الدعوات وسجل الحضور.',
        'The numbers from the invitation list and the sign-in sheet.',
      ],
      columns: {
        invitedCount: { label: ['المدعوون', 'Invited'], type: 'number' },
        presentCount: { label: ['الحاضرون', 'Present'], type: 'number' },
      },
    }),
    CORE.attendance,
    CORE.agenda,
    defineParagraph('principal-address', {
      heading: ['كلمة إدارة المدرسة', "School's address"],
      hint: [
        'ما عرضته الإدارة من نتائج وخطط، دون عبارات الترحيب.',
        'The results and plans that the school presented, without the greetings.',
      ],
      cues: [
        'حققت المدرسة|نتائج المدرسة|إنجازات المدرسة|خطة المدرسة|تعتزم المدرسة|مدرستنا حققت|نتائج أبنائنا|نتائج بناتنا',
        "the school has achieved|our school achieved|the school's results|the school plans to|our students achieved|our plans for this term",
      ],
    }),
    defineTable('parent-concerns', {
      heading: ['ملاحظات أولياء الأمور ومقترحاتهم', "Parents' concerns"],
      isRequired: true,
      hint: [
        'تُدمج الملاحظات المتكررة، ويُذكر ردّ المدرسة على كل منها، دون اسم طالب أو ولي أمر.',
        "Merge repeated concerns and give the school's reply to each. Name no child or parent.",
      ],
      cues: [
        'بصفتي ولي أمر|كولي أمر|كأولياء أمور|ملاحظات أولياء الأمور|شكاوى الأهالي|عيالنا|ولادنا|أولادنا|كثرة الواجبات|النقل المدرسي|باص المدرسة',
        'as a parent|as parents|parents are concerned|parents have asked|our children|too much homework|school bus',
      ],
      columns: {
        subject: COLUMNS.subject,
        suggestion: ['المقترح', 'Suggestion'],
        schoolResponse: ['رد المدرسة', 'School response'],
      },
    }),
    defineTable('partnerships', {
      heading: ['الشراكة المجتمعية', 'Community partnership'],
      hint: ['عروض الدعم أو التطوع المؤكدة فقط.', 'Firm offers of support or volunteering only.'],
      cues: [
        'الشراكة المجتمعية|شراكة مجتمعية|أتكفل|أتبرع|مستعد أتطوع|مستعدة أتطوع|بدي اتطوع|رعاية المبادرة',
        "community partnership|i can volunteer|i'll volunteer|we will sponsor|offered to sponsor|will donate",
      ],
      columns: {
        initiative: ['المبادرة', 'Initiative'],
        contributor: ['مقدِّمها', 'Contributor'],
        support: ['نوع الدعم', 'Support'],
      },
    }),
    defineTable('elected-parents', {
      heading: ['الأعضاء المنتخبون', 'Elected members'],
      hint: [
        'نتائج الانتخاب أو التزكية كما أُعلنت، دون بقية المترشحين.',
        'Election results as announced, without the other nominees.',
      ],
      cues: [
        'تم انتخاب|نتيجة الانتخاب|بالتزكية|فاز بعضوية|ممثلا لأولياء الأمور|انتخبنا',
        'was elected|has been elected|is elected|elected unopposed|election result',
      ],
      columns: { name: COLUMNS.name, role: ['الصفة', 'Role'] },
    }),
    CORE.discussions,
    CORE.decisions,
    CORE.actions,
    defineList('family-notices', {
      heading: ['إرشادات للأسر', 'Notices to families'],
      hint: [
        'المواعيد وما تطلبه المدرسة من الأسر، بعبارات سهلة.',
        'Dates and what the school asks of families, in plain words.',
      ],
      cues: [
        'نرجو من أولياء الأمور|نأمل من الأسر|نذكر أولياء الأمور|نطلب من الأهالي|تبدأ الاختبارات|يا ريت تتابعوا|نبغاكم تتابعون',
        'we ask parents|we ask families|parents are reminded|please make sure your child|exams begin|dates for your diary',
      ],
    }),
  ],
  signatureRoles: [
    ROLES.principal,
    defineRole('other', ['ممثل أولياء الأمور', "Parents' representative"], 'ممثلة أولياء الأمور'),
    ROLES.councilSecretary,
  ],
})
