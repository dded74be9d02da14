import { defineFields, defineList, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { CHOICES } from '../shared/choices.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE, HIDDEN_TOPIC_SECTIONS } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const worksAcceptanceCommittee = defineTemplate({
  id: 'works-acceptance-committee',
  category: 'government',
  name: ['لجنة استلام الأعمال', 'Works acceptance committee'],
  description: [
    'معاينة الأعمال واستلامها ابتدائيًا أو نهائيًا.',
    'Inspect works for provisional or final acceptance.',
  ],
  layout: 'form',
  title: ['محضر استلام[ {acceptanceType}] للأعمال', 'Works acceptance report[ ({acceptanceType})]'],
  opening: {
    ar: 'اجتمعت اللجنة {dateAndVenue}، لمعاينة الأعمال المنفَّذة بموجب العقد المبيَّن أدناه.',
    en: 'The committee met {dateAndVenue}, to inspect the works under the contract below.',
  },
  closing: FORMULAS.committeeClosing,
  firstAnnexSectionId: 'endorsement',
  instructions:
    "Record only items that were inspected, and the verdict only as announced. The contractor's statements are not the committee's findings. Never calculate delay or penalties.",
  sections: [
    defineFields('contract', {
      heading: ['بيانات العقد', 'Contract'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'من وثيقة العقد وقرار تشكيل اللجنة. يظهر نوع الاستلام في عنوان المحضر.',
        'From the contract and the instrument that formed the committee. The acceptance type appears in the title.',
      ],
      columns: {
        project: COLUMNS.project,
        contractNumber: ['رقم العقد', 'Contract number'],
        contractor: ['المقاول', 'Contractor'],
        contractValue: { label: ['قيمة العقد', 'Contract value'], type: 'money' },
        formingInstrument: ['قرار التشكيل', 'Forming instrument'],
        acceptanceType: {
          label: ['نوع الاستلام', 'Acceptance type'],
          choices: {
            provisional: { label: ['ابتدائي', 'Provisional'] },
            final: { label: ['نهائي', 'Final'] },
          },
        },
      },
    }),
    defineFields('contract-period', {
      heading: ['مدة التنفيذ', 'Contract period'],
      valueOrigin: 'user',
      hint: [
        'تُحسب أيام التأخير تلقائيًا من الانتهاء التعاقدي إلى الإنجاز الفعلي، بعد حسم التمديد.',
        'The delay is calculated automatically from the contract end to the actual end, less the extension.',
      ],
      columns: {
        siteHandover: { label: ['تسليم الموقع', 'Site handover'], type: 'date' },
        contractEnd: { label: ['الانتهاء التعاقدي', 'Contract end'], type: 'date' },
        extensionDays: { label: ['أيام التمديد', 'Extension days'], type: 'number' },
        actualEnd: { label: ['الإنجاز الفعلي', 'Actual end'], type: 'date' },
        delayDays: {
          label: ['أيام التأخير', 'Delay days'],
          type: 'number',
          valueOrigin: 'computed',
        },
      },
    }),
    { ...CORE.attendance, optionalColumns: ['entity'] },
    defineTable('inspection', {
      heading: ['نتائج المعاينة', 'Inspection'],
      isRequired: true,
      hint: [
        'البنود التي عوينت فعلًا، والاختبار الذي أُجري لكل منها ونتيجته.',
        'Only the items inspected, each with its test and result.',
      ],
      cues: [
        'نتائج المعاينة|تمت معاينة|عاينت اللجنة|عاينا|تم اختبار|نتيجة الاختبار|مطابق للمواصفات|مطابقة للمواصفات|فحصنا|كشفنا على|الأعمال المدنية|الأعمال الكهربائية|الأعمال الميكانيكية',
        'we inspected|was inspected|were inspected|we tested|was tested|test results|meets the specification|conforms to|civil works|electrical works',
      ],
      columns: {
        item: COLUMNS.item,
        test: ['الاختبار', 'Test'],
        result: { label: ['النتيجة', 'Result'], choices: CHOICES.complianceStatus },
      },
    }),
    defineTable('defects', {
      heading: ['الملاحظات والنواقص', 'Snag list'],
      hint: [
        'ملاحظة واحدة في كل صف، مع موقعها وهل تمنع الانتفاع بالمشروع.',
        'One defect per row, with its location and whether it prevents use.',
      ],
      cues: [
        'قائمة الملاحظات|النواقص|نواقص|عيوب|تسرب|تسريب|تشققات|شروخ|تمنع الانتفاع|يحتاج إصلاح|مش شغال',
        'snag list|snags|punch list|defect|defects|leak|cracks|needs repair|outstanding works',
      ],
      columns: {
        location: COLUMNS.location,
        defect: ['الملاحظة', 'Defect'],
        preventsUse: { label: ['تمنع الانتفاع', 'Prevents use'], type: 'boolean' },
        dueDate: COLUMNS.dueDate,
      },
    }),
    defineList('handover-documents', {
      heading: ['المستندات المسلَّمة', 'Documents handed over'],
      hint: [
        'ما سُلِّم فعلًا من مخططات وأدلة تشغيل وشهادات ضمان.',
        'The drawings, manuals and warranties actually handed over.',
      ],
      cues: [
        'حسب التنفيذ|المخططات النهائية|أدلة التشغيل|كتيبات التشغيل|كتالوجات|شهادات الضمان|سلم المقاول',
        'as built drawings|operation and maintenance manuals|operating manuals|warranty certificates|test certificates|handover documents',
      ],
    }),
    defineFields('acceptance-verdict', {
      heading: ['رأي اللجنة', 'Verdict'],
      isRequired: true,
      hint: [
        'الرأي كما أُعلن، مع بدء الضمان ومدته. لا تُقدَّر الغرامات هنا.',
        'The verdict as announced, with the start and length of the warranty. Penalties are not assessed here.',
      ],
      cues: [
        'رأي اللجنة|قررت اللجنة|استلام الأعمال|استلام المشروع|رفض الاستلام|فترة الضمان|مدة الضمان|يبدأ الضمان',
        "the committee's verdict|accept the works|accepts the works|works are accepted|refuse acceptance|warranty period|defects liability period",
      ],
      columns: {
        result: {
          label: ['النتيجة', 'Result'],
          cues: ['رأي اللجنة|قررت اللجنة', 'the verdict is|the committee has decided'],
          choices: {
            accepted: {
              label: ['الاستلام دون ملاحظات', 'Accepted without defects'],
              tone: 'positive',
              cues: [
                'دون ملاحظات|بدون ملاحظات|من غير ملاحظات',
                'without defects|with no defects|without reservation',
              ],
            },
            accepted_with_defects: {
              label: ['الاستلام مع ملاحظات', 'Accepted with defects'],
              tone: 'warning',
              cues: [
                'مع ملاحظات|مع الملاحظات|مع استكمال النواقص',
                'subject to the snag list|with minor defects|with snags',
              ],
            },
            refused: {
              label: ['رفض الاستلام', 'Refused'],
              tone: 'negative',
              cues: [
                'عدم الاستلام|عدم استلام الأعمال|مش هنستلم|ما راح نستلم',
                'refuse acceptance|not accepted|reject the works',
              ],
            },
          },
        },
        warrantyStart: {
          label: ['بدء الضمان', 'Warranty start'],
          type: 'date',
          cues: [
            'يبدأ الضمان من|تبدأ فترة الضمان من|الضمان يبدأ من',
            'warranty starts on|warranty runs from|warranty begins on',
          ],
        },
        warrantyPeriod: {
          label: ['مدة الضمان', 'Warranty period'],
          cues: ['فترة الضمان|الضمان لمدة', 'warranty period is|defects liability period is'],
        },
      },
    }),
    ...HIDDEN_TOPIC_SECTIONS,
    CORE.actions,
    SECTIONS.reservations,
    SECTIONS.endorsement,
  ],
  signatureRoles: [
    ROLES.chair,
    ROLES.member,
    defineRole('other', ['الاستشاري', 'Consultant'], 'الاستشارية'),
    defineRole('other', ['ممثل المقاول', "Contractor's representative"], 'ممثلة المقاول'),
  ],
})
