// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['م. فهد بن عبد الله المزيني', 'Eng. Fahad Al-Muzaini']
const HEALTH_MEMBER: TextPair = ['د. لطيفة بنت سعد الحميدي', 'Dr Latifa Al-Humaidi']
const EDUCATION_MEMBER: TextPair = ['ناصر بن مبارك الودعاني', 'Nasser Al-Wadaani']
const MUNICIPAL_MEMBER: TextPair = ['م. رائد بن حسين الزهيري', 'Eng. Raed Al-Zuhairi']
const SECRETARY: TextPair = ['عبد الإله بن ماجد السويلم', 'Abdulilah Al-Suwailem']
const GOVERNORATE: TextPair = ['محافظة وادي السدر', 'Wadi Al-Sidr Governorate']
const MUNICIPALITY: TextPair = ['البلدية', 'Municipality']
const EDUCATION: TextPair = ['إدارة التعليم', 'Education Directorate']

export const governmentCommittee: Sample = {
  letterhead: [GOVERNORATE, ['الإدارة العامة لشؤون اللجان', 'Committees Secretariat']],
  arabicConventions: {
    hasBasmala: true,
    decisionYearCalendar: 'hijri',
    digitStyle: 'arabic_indic',
  },
  identity: {
    bodyName: ['لجنة الوصول الشامل', 'Accessibility Committee'],
    sessionNumber: '3',
    gregorianDate: '2026-10-27',
    startTime: '09:30',
    endTime: '11:15',
    venue: ['مقر المحافظة', 'the Governorate building'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
    memberCount: '6',
  },
  attendees: [
    { name: CHAIR, role: ['رئيس اللجنة', 'Chair'], entity: GOVERNORATE },
    { name: MUNICIPAL_MEMBER, entity: MUNICIPALITY },
    { name: HEALTH_MEMBER, entity: ['الشؤون الصحية', 'Health Directorate'], isFeminine: true },
    { name: EDUCATION_MEMBER, entity: EDUCATION },
    {
      name: ['صالح بن غازي العوفي', 'Saleh Al-Aufi'],
      entity: ['إدارة النقل', 'Transport Department'],
      status: 'excused',
      absenceReason: ['مهمة رسمية', 'Official travel'],
    },
    { name: SECRETARY, role: ['عضو وسكرتير اللجنة', 'Member and secretary'], entity: GOVERNORATE },
  ],
  topics: [
    {
      title: ['نتائج مسح المباني الحكومية', 'Survey of public buildings'],
      discussion: [
        'عرض ممثل البلدية نتائج المسح. ورأت الشؤون الصحية البدء بالمراكز الصحية لكثرة مراجعيها من كبار السن وذوي الإعاقة، في حين طلبت إدارة التعليم إدراج مدارس الدمج في المرحلة الأولى.',
        'The Municipality presented the survey. The Health Directorate favoured starting with health centres, which many older and disabled people use, while the Education Directorate asked for inclusive schools to be in the first phase.',
      ],
      decision: {
        text: [
          'تهيئة المباني غير المستوفية على مرحلتين، تبدأ أولاهما بالمراكز الصحية الأحد عشر.',
          'To adapt the non-compliant buildings in two phases, starting with the eleven health centres.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 4, againstCount: 1 },
        legalBasis: ['الفقرة (2) من قرار التشكيل', 'Paragraph 2 of the forming decision'],
      },
      actions: [
        {
          text: ['إعداد التكلفة التقديرية للمرحلة الأولى', 'Estimate the cost of the first phase'],
          owner: HEALTH_MEMBER,
          entity: ['الشؤون الصحية', 'Health Directorate'],
          due: '2026-11-15',
        },
      ],
    },
    {
      title: ['اشتراطات المباني المستأجرة', 'Leased buildings'],
      discussion: [
        'ناقشت اللجنة خلوّ عقود الإيجار الحالية مما يُلزم المالك بتهيئة المبنى، واتفق الأعضاء على معالجة ذلك عند التجديد.',
        'The committee noted that current leases do not oblige landlords to adapt their buildings. Members agreed to address this on renewal.',
      ],
      decision: {
        text: [
          'اشتراط استيفاء متطلبات الوصول الشامل عند إبرام عقود الإيجار أو تجديدها.',
          'To make accessibility a condition of every new or renewed lease.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
        legalBasis: ['الفقرة (3) من قرار التشكيل', 'Paragraph 3 of the forming decision'],
      },
      actions: [
        {
          text: [
            'إعداد قائمة تحقق موحَّدة للمباني المستأجرة',
            'Prepare a standard checklist for leased buildings',
          ],
          owner: MUNICIPAL_MEMBER,
          entity: MUNICIPALITY,
          due: '2026-11-19',
        },
      ],
    },
  ],
  sections: {
    mandate: {
      values: {
        formingInstrument: [
          'قرار المحافظ رقم (412) لعام 1448هـ',
          "Governor's Decision 412 of 2026",
        ],
        supervisingEntity: GOVERNORATE,
        remit: [
          'دراسة تهيئة المباني الحكومية لذوي الإعاقة',
          'To study access to public buildings for people with disabilities',
        ],
        urgency: 'urgent',
        dueDate: '2026-12-15',
      },
    },
    interests: { isConfirmedEmpty: true },
    'follow-up': {
      rows: [
        {
          decision: ['مسح المباني التي تستقبل الجمهور', 'Survey the buildings open to the public'],
          owner: MUNICIPALITY,
          status: 'done',
          update: ['شمل المسح 64 مبنى', '64 buildings surveyed'],
        },
      ],
    },
    'reviewed-documents': {
      items: [
        ['تقرير المسح الميداني الذي أعدته البلدية.', "The Municipality's field survey report."],
        [
          'خطاب الشؤون الصحية رقم (2291) المتضمن أعداد المراجعين.',
          'Health Directorate letter 2291, giving visitor numbers.',
        ],
        ['نموذج عقد استئجار المباني الحكومية.', 'The standard lease for public buildings.'],
      ],
    },
    'committee-findings': {
      items: [
        [
          'يستوفي المتطلباتِ 38 مبنى، ويحتاج 26 مبنى إلى تهيئة، منها 15 مبنى مستأجرًا.',
          '38 buildings meet the requirements and 26 need adapting, of which 15 are leased.',
        ],
        [
          'تتركز أوجه القصور في المنحدرات ودورات المياه، ولا تستلزم معالجتها تعديلات إنشائية.',
          'Most shortcomings concern ramps and toilets, and need no structural work.',
        ],
      ],
    },
    obstacles: {
      rows: [
        {
          obstacle: [
            'عدم توافر مخططات سبعة مبانٍ قديمة',
            'No drawings exist for seven older buildings',
          ],
          proposedSolution: [
            'إجراء رفع مساحي لها عن طريق البلدية',
            'The Municipality carries out a measured survey',
          ],
        },
      ],
    },
    'next-meeting': {
      values: {
        date: '2026-11-24',
        time: '09:30',
        venue: ['مقر المحافظة', 'Governorate building'],
        subject: ['مسودة التقرير الختامي', 'Draft final report'],
      },
    },
    reservations: {
      rows: [
        {
          name: EDUCATION_MEMBER,
          item: ['الأول', '1'],
          reason: [
            'إرجاء مدارس الدمج إلى المرحلة الثانية يؤخر تهيئتها عامًا دراسيًا.',
            'Leaving inclusive schools to the second phase delays them by a school year.',
          ],
        },
      ],
    },
    attachments: {
      rows: [{ document: ['تقرير المسح الميداني', 'Field survey report'], item: ['الأول', '1'] }],
    },
  },
}
