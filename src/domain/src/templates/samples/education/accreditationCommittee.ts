// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['أ.د. فوزية بنت علي المحمادي', 'Prof. Fawzia Al-Mehmadi']
const COORDINATOR: TextPair = ['د. دلال بنت سعود العجمي', 'Dr Dalal Al-Ajmi']
const MEMBER: TextPair = ['د. معتز الطيب إدريس', 'Dr Mutaz Idris']
const TEACHING: TextPair = ['التعليم والتعلم', 'Teaching and learning']
const FACULTY: TextPair = ['هيئة التدريس', 'Faculty']

export const accreditationCommittee: Sample = {
  letterhead: [
    ['جامعة ساحل المرجان', 'Coral Coast University'],
    ['كلية التمريض', 'College of Nursing'],
    ['وكالة الكلية للتطوير والجودة', 'Office of Development and Quality'],
  ],
  identity: {
    bodyName: ['لجنة الجودة والاعتماد', 'Quality and Accreditation Committee'],
    sessionNumber: '7',
    gregorianDate: '2026-11-16',
    startTime: '11:00',
    endTime: '12:30',
    venue: ['قاعة الجودة', 'Quality Office'],
    chairName: CHAIR,
    secretaryName: COORDINATOR,
  },
  attendees: [
    { name: CHAIR, role: ['رئيسة اللجنة', 'Chair'], isFeminine: true },
    { name: MEMBER, role: ['عضو', 'Member'] },
    { name: COORDINATOR, role: ['منسقة الجودة', 'Quality coordinator'], isFeminine: true },
  ],
  topics: [
    {
      title: ['نتائج التقويم الذاتي', 'Self-evaluation results'],
      discussion: [
        'استعرضت اللجنة ثلاثة معايير، ورأت أن أبرز فجوة هي اختلاف أدوات تقويم التدريب السريري بين المستشفيات.',
        'The committee reviewed three standards and found the main gap to be that hospitals assess clinical training with different tools.',
      ],
      decision: {
        text: [
          'توحيد تقويم التدريب باعتماد الاختبار السريري الموضوعي (OSCE).',
          'To standardise assessment with an objective structured clinical examination (OSCE).',
        ],
      },
      actions: [
        {
          text: [
            'إعداد محطات الاختبار وسلالم التقدير',
            'Prepare the examination stations and rubrics',
          ],
          owner: MEMBER,
          due: '2026-12-20',
          priority: 'high',
        },
      ],
    },
    {
      title: ['الاستعداد لزيارة فريق المراجعة', 'Preparing for the review visit'],
      discussion: [
        'أفادت منسقة الجودة باكتمال 68 شاهدًا من أصل 80، وبأن أكثر المتبقي يتصل بقياس مخرجات التعلم.',
        'The coordinator reported that 68 of 80 items of evidence are complete, and that most of the rest concern the measurement of learning outcomes.',
      ],
      decision: {
        text: [
          'إجراء زيارة تجريبية في يناير بمشاركة مراجع مستقل.',
          'To hold a mock visit in January with an independent reviewer.',
        ],
      },
      actions: [
        {
          text: [
            'استكمال الشواهد الاثني عشر المتبقية',
            'Complete the remaining 12 items of evidence',
          ],
          owner: COORDINATOR,
          due: '2027-01-07',
          priority: 'high',
        },
        {
          text: ['ترشيح المراجع المستقل', 'Nominate the independent reviewer'],
          owner: CHAIR,
          due: '2026-12-02',
        },
      ],
    },
  ],
  sections: {
    'accreditation-scope': {
      values: {
        programme: ['بكالوريوس علوم التمريض', 'BSc in Nursing'],
        accreditor: ['مجلس معيار لاعتماد البرامج الصحية', 'Miyar Council for Health Programmes'],
        visitDate: '2027-04-11',
      },
    },
    'follow-up': {
      rows: [
        {
          decision: ['تحديث رسالة البرنامج وأهدافه', "Update the programme's mission and goals"],
          owner: CHAIR,
          status: 'done',
          update: ['اعتمدها مجلس الكلية', 'Approved by the College Council'],
        },
      ],
    },
    'standards-review': {
      rows: [
        {
          standard: ['إدارة البرنامج وضمان جودته', 'Management and quality assurance'],
          rating: 'met',
          strengths: ['تقارير سنوية منتظمة', 'Regular annual reports'],
          gaps: ['توثيق أثر خطط التحسين', 'Documenting the effect of improvement plans'],
        },
        {
          standard: TEACHING,
          rating: 'partly_met',
          strengths: ['معمل محاكاة متكامل', 'A fully equipped simulation laboratory'],
          gaps: ['توحيد تقويم التدريب السريري', 'Consistent clinical assessment'],
        },
        {
          standard: FACULTY,
          rating: 'partly_met',
          strengths: ['تنوع التخصصات الدقيقة', 'A wide range of specialisms'],
          gaps: ['زيادة المدربين السريريين', 'Too few clinical instructors'],
        },
      ],
    },
    'quality-indicators': {
      rows: [
        {
          indicator: ['التخرج في المدة المحددة (2026)', 'On-time completion (2026)'],
          target: '80%',
          actual: '76%',
          benchmark: '78%',
        },
        {
          indicator: [
            'اجتياز اختبار الرخصة المهنية (2026)',
            'Licensing examination pass rate (2026)',
          ],
          target: '90%',
          actual: '93%',
          benchmark: '88%',
        },
        {
          indicator: ['عدد الطلاب لكل عضو هيئة تدريس', 'Students per faculty member'],
          target: '12',
          actual: '16',
          benchmark: '13',
        },
      ],
    },
    'survey-results': {
      items: [
        [
          'الطلاب: بلغ الرضا العام 4.1 من 5، وجاء الإرشاد الأكاديمي أدنى المحاور.',
          'Students: overall satisfaction was 4.1 out of 5, with academic advising rated lowest.',
        ],
        [
          'جهات التوظيف: وصف 87% منها كفاءة الخريجين بأنها عالية.',
          "Employers: 87% rated graduates' competence as high.",
        ],
      ],
    },
    'evidence-register': {
      rows: [
        {
          standard: TEACHING,
          evidence: ['تقرير قياس مخرجات التعلم', 'Learning outcomes report'],
          owner: MEMBER,
          status: 'in_progress',
        },
        {
          standard: FACULTY,
          evidence: ['سجل التطوير المهني', 'Professional development log'],
          owner: COORDINATOR,
          status: 'delayed',
        },
      ],
    },
  },
}
