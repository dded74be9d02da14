// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['د. عبير بنت سالم البلوي', 'Dr Abeer Al-Balawi']
const RAPPORTEUR: TextPair = ['د. هشام عبد الرازق', 'Dr Hisham Abdelrazek']
const MEMBER: TextPair = ['د. نايف بن حمود الرشيدي', 'Dr Naif Al-Rashidi']
const ANALYTICS: TextPair = ['تحليل البيانات المحاسبية', 'Accounting Data Analytics']
const TRAINING: TextPair = ['التدريب التعاوني', 'Cooperative Training']

export const curriculumCommittee: Sample = {
  letterhead: [
    ['جامعة ساحل المرجان', 'Coral Coast University'],
    ['كلية إدارة الأعمال', 'College of Business'],
    ['قسم المحاسبة', 'Department of Accounting'],
  ],
  identity: {
    bodyName: ['لجنة الخطط والمناهج', 'Curriculum Committee'],
    sessionNumber: '3',
    gregorianDate: '2026-10-20',
    startTime: '12:30',
    endTime: '14:00',
    venue: ['قاعة اجتماعات الكلية', 'Meeting Room 105'],
    chairName: CHAIR,
    secretaryName: RAPPORTEUR,
    memberCount: '4',
  },
  attendees: [
    { name: CHAIR, role: ['رئيسة اللجنة', 'Chair'], isFeminine: true },
    { name: MEMBER },
    { name: ['د. رنا سعيد القضاة', 'Dr Rana Al-Qudah'], isFeminine: true, status: 'excused' },
    { name: RAPPORTEUR, role: ['مقرر اللجنة', 'Rapporteur'] },
  ],
  topics: [
    {
      title: ['الخطة المطوَّرة لبرنامج المحاسبة', 'Revised Accounting study plan'],
      discussion: [
        'راجعت اللجنة التعديلات في ضوء تقرير المحكَّم وآراء جهات التوظيف، وتحققت من أن مجموع الساعات يرتفع من 126 إلى 129 ساعة دون زيادة مدة الدراسة.',
        "The committee reviewed the changes against the reviewer's report and employers' views, and confirmed that the total rises from 126 to 129 hours without lengthening the programme.",
      ],
      decision: {
        text: [
          'إقرار الخطة المطوَّرة بواقع 129 ساعة معتمدة.',
          'To adopt the revised plan of 129 credit hours.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
        referredTo: ['مجلس القسم', 'Department Council'],
      },
      actions: [
        {
          text: ['إعداد توصيف المقرر ACC 355', 'Write the course specification for ACC 355'],
          owner: MEMBER,
          due: '2026-11-03',
        },
      ],
    },
    {
      title: ['أوضاع الطلاب المستمرين', 'Continuing students'],
      discussion: [
        'بحثت اللجنة أثر الخطة في الدفعات الحالية، وأكدت ألا يتأخر تخرج أي طالب بسببها.',
        "The committee examined the effect on current cohorts and stressed that no student's graduation should be delayed.",
      ],
      decision: {
        text: [
          'إقرار الأحكام الانتقالية وإعلانها قبل بدء التسجيل.',
          'To adopt the transitional arrangements and publish them before registration opens.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
        referredTo: ['مجلس القسم', 'Department Council'],
      },
      actions: [
        {
          text: [
            'إعداد جدول المعادلات بين الخطتين',
            'Prepare the equivalence table between the two plans',
          ],
          owner: RAPPORTEUR,
          due: '2026-11-01',
        },
      ],
    },
  ],
  sections: {
    'study-plan': {
      values: {
        programme: ['المحاسبة', 'Accounting'],
        degree: ['البكالوريوس', "Bachelor's"],
        effectiveTerm: ['الفصل الأول من عام 1449هـ', 'First semester, 2027/28'],
      },
    },
    'course-changes': {
      rows: [
        {
          courseCode: 'ACC 355',
          course: ANALYTICS,
          currentText: ['غير موجود', 'Not offered'],
          proposedText: ['إجباري، 3 ساعات', 'Compulsory, 3 hours'],
          rationale: ['حاجة سوق العمل', 'Employer demand'],
        },
        {
          courseCode: 'ACC 490',
          course: TRAINING,
          currentText: ['3 ساعات', '3 hours'],
          proposedText: ['6 ساعات', '6 hours'],
          rationale: ['مدّ التدريب إلى فصل كامل', 'Extends training to a full semester'],
        },
        {
          courseCode: 'BUS 110',
          course: ['تطبيقات الحاسب المكتبية', 'Office Applications'],
          currentText: ['متطلب كلية، 3 ساعات', 'College requirement, 3 hours'],
          proposedText: ['يُحذف', 'Removed'],
          rationale: ['تكرار محتواه في السنة الأولى', 'Duplicates first-year content'],
        },
      ],
    },
    'credit-hours': {
      rows: [
        { requirement: ['متطلبات الجامعة', 'University'], currentHours: '12', proposedHours: '12' },
        { requirement: ['متطلبات الكلية', 'College'], currentHours: '48', proposedHours: '45' },
        { requirement: ['متطلبات التخصص', 'Major'], currentHours: '66', proposedHours: '72' },
      ],
    },
    'outcome-alignment': {
      rows: [
        {
          learningOutcome: [
            'تحليل البيانات المالية بأدوات رقمية',
            'Analyse financial data with digital tools',
          ],
          course: ANALYTICS,
          assessment: ['مشروع تطبيقي بلغة SQL', 'Applied SQL project'],
        },
        {
          learningOutcome: ['الالتزام بأخلاقيات المهنة', 'Act with professional ethics'],
          course: TRAINING,
          assessment: ['تقرير المشرف الميداني', "Workplace supervisor's report"],
        },
      ],
    },
    'external-review': {
      rows: [
        {
          entity: ['المحكَّم الخارجي', 'External reviewer'],
          notes: [
            'مدة التدريب أقصر منها في البرامج المناظرة',
            'Training is shorter than in peer programmes',
          ],
          response: ['ضوعفت ساعاته', 'Its hours are doubled'],
        },
        {
          entity: ['جهات التوظيف', 'Employers'],
          notes: ['ضعف مهارات تحليل البيانات لدى الخريجين', 'Graduates lack data analysis skills'],
          response: ['استُحدث المقرر ACC 355', 'ACC 355 is added'],
        },
      ],
    },
    'transition-plan': {
      items: [
        [
          'تسري الخطة على المستجدين وعلى من اجتاز أقل من 60 ساعة، ويُحتسب المقرر المحذوف لمن درسه مقررًا اختياريًا. ويبقى سائر الطلاب على خطتهم حتى التخرج.',
          'The plan applies to new students and to those with fewer than 60 hours, for whom the removed course counts as an elective. All other students remain on their current plan until graduation.',
        ],
      ],
    },
    attachments: {
      rows: [
        {
          document: ['الخطة المطوَّرة وتقرير المحكَّم', "Revised plan and reviewer's report"],
          item: '1',
        },
      ],
    },
  },
}
