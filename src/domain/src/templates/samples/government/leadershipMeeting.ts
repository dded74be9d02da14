// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['د. عبد المحسن الطريفي', 'Dr Abdulmohsen Al-Turaifi']
const SERVICES_DEPUTY: TextPair = ['م. غادة الشثري', 'Eng. Ghada Al-Shathri']
const PROJECTS_DEPUTY: TextPair = ['م. سلطان الحربوش', 'Eng. Sultan Al-Harboush']
const CHIEF_OF_OFFICE: TextPair = ['يزيد العقيلي', 'Yazeed Al-Aqeeli']
const SERVICES: TextPair = ['قطاع خدمات المستفيدين', 'Customer Services']
const PROJECTS: TextPair = ['قطاع المشروعات', 'Projects']

export const leadershipMeeting: Sample = {
  letterhead: [
    ['هيئة تطوير وادي السدر', 'Wadi Al-Sidr Development Authority'],
    ['مكتب الرئيس', 'Office of the President'],
  ],
  identity: {
    bodyName: ['قيادات الهيئة', 'Authority Leadership'],
    sessionNumber: '11',
    gregorianDate: '2026-11-01',
    startTime: '08:30',
    endTime: '10:00',
    venue: ['قاعة الاجتماعات الرئيسة', 'Main Boardroom'],
    chairName: CHAIR,
    secretaryName: CHIEF_OF_OFFICE,
  },
  attendees: [
    { name: CHAIR, jobTitle: ['رئيس الهيئة', 'President'] },
    {
      name: SERVICES_DEPUTY,
      jobTitle: ['نائبة الرئيس لخدمات المستفيدين', 'Vice president, Customer Services'],
      isFeminine: true,
    },
    { name: PROJECTS_DEPUTY, jobTitle: ['نائب الرئيس للمشروعات', 'Vice president, Projects'] },
    { name: CHIEF_OF_OFFICE, jobTitle: ['مدير المكتب', 'Chief of office'] },
  ],
  topics: [
    {
      title: ['مدة إصدار التراخيص', 'Licensing times'],
      discussion: [
        'أوضح قطاع خدمات المستفيدين أن المراجعة الورقية للمخططات تستغرق نصف مدة الإصدار.',
        'Customer Services explained that reviewing drawings on paper takes half of the time needed to issue a licence.',
      ],
      decision: {
        text: [
          'خفض مدة إصدار الترخيص إلى خمسة أيام عمل قبل نهاية العام.',
          'Cut the time to issue a licence to five working days by the end of the year.',
        ],
      },
      actions: [
        {
          text: ['تشغيل المراجعة الإلكترونية للمخططات', 'Launch the online review of drawings'],
          owner: SERVICES_DEPUTY,
          entity: SERVICES,
          due: '2026-12-06',
          priority: 'high',
        },
      ],
    },
    {
      title: ['تأخر تأهيل ضفاف الوادي', 'Delay to the wadi restoration'],
      discussion: [
        'أفاد قطاع المشروعات بأن خط كهرباء يعترض المقطع الثاني، وأن تكلفة ترحيله تتجاوز اعتماد المشروع.',
        "Projects reported that a power line crosses the second section and that moving it would exceed the project's budget.",
      ],
      decision: {
        text: [
          'تقديم العمل في المقطع الثالث، وعرض خطة لتدارك التأخير خلال أسبوعين.',
          'Bring the third section forward and present a recovery plan within two weeks.',
        ],
      },
      actions: [
        {
          text: ['عرض خطة تدارك التأخير', 'Present the recovery plan'],
          owner: PROJECTS_DEPUTY,
          entity: PROJECTS,
          due: '2026-11-15',
          priority: 'high',
        },
      ],
    },
  ],
  sections: {
    summary: {
      items: [
        [
          'وجَّه رئيس الهيئة بخفض مدة إصدار التراخيص إلى خمسة أيام عمل، وبتدارك التأخر في تأهيل ضفاف الوادي. وتقرر رفع طلب تمويل ترحيل خط الكهرباء إلى مجلس الهيئة.',
          "The President directed that licences be issued within five working days and that the delay to the wadi restoration be recovered. Funding to move the power line goes to the Authority's board.",
        ],
      ],
    },
    'follow-up': {
      rows: [
        {
          decision: ['توحيد قنوات استقبال البلاغات', 'Unify the channels for public reports'],
          owner: SERVICES,
          status: 'done',
          update: ['رُبطت جميعها بنظام CRM', 'All now feed the CRM system'],
        },
        {
          decision: ['إقفال العقود المنتهية', 'Close out completed contracts'],
          owner: PROJECTS,
          status: 'in_progress',
          update: ['أُقفلت تسعة عقود من 12', '9 of 12 closed'],
        },
      ],
    },
    'sector-reports': {
      rows: [
        {
          sector: SERVICES,
          achievements: [
            'خفض مدة الترخيص من 12 يومًا إلى 8 أيام',
            'Licensing time cut from 12 days to 8',
          ],
          challenges: ['المراجعة الورقية للمخططات', 'Paper review of drawings'],
          supportNeeded: ['ندب مهندسَين ثلاثة أشهر', 'Two engineers for three months'],
        },
        {
          sector: PROJECTS,
          achievements: ['افتتاح ممشى بطول 4 كم', 'Opened a 4 km walkway'],
          challenges: ['تعارض مع خط كهرباء', 'Conflict with a power line'],
          supportNeeded: ['تمويل ترحيل الخط', 'Funding to move the line'],
        },
      ],
    },
    'strategic-initiatives': {
      rows: [
        {
          initiative: ['منصة التراخيص الموحَّدة', 'Single licensing platform'],
          objective: ['تيسير الاستثمار', 'Easier investment'],
          completion: '78',
          status: 'in_progress',
        },
        {
          initiative: ['تأهيل ضفاف الوادي', 'Wadi restoration'],
          objective: ['تحسين جودة الحياة', 'Quality of life'],
          completion: '41',
          status: 'delayed',
        },
        {
          initiative: ['المرصد الحضري', 'Urban observatory'],
          objective: ['دعم القرار بالبيانات', 'Evidence for decisions'],
          completion: '100',
          status: 'done',
        },
      ],
    },
    'incoming-orders': {
      rows: [
        {
          referenceNumber: '7734',
          entity: ['محافظة وادي السدر', 'Wadi Al-Sidr Governorate'],
          subject: ['الإفادة بالاستعداد لموسم الأمطار', 'Report on readiness for the rainy season'],
          dueDate: '2026-11-05',
        },
      ],
    },
    escalations: {
      items: [
        [
          'طلب مناقلة 3.2 ملايين ريال لترحيل خط الكهرباء، يُرفع إلى مجلس الهيئة.',
          "A budget transfer of SAR 3.2 million to move the power line, for the Authority's board.",
        ],
      ],
    },
  },
  signatories: [
    { name: CHAIR, role: ['رئيس الهيئة', 'President'] },
    { name: CHIEF_OF_OFFICE, role: ['مدير المكتب', 'Chief of office'] },
  ],
}
