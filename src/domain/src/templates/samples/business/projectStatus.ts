// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const MANAGER: TextPair = ['هيثم الغامدي', 'Haitham Al-Ghamdi']
const SPONSOR: TextPair = ['دانة العسكر', 'Dana Al-Askar']
const TECHNICAL_LEAD: TextPair = ['عمر باوزير', 'Omar Bawazir']
const DATA_LEAD: TextPair = ['سهى النجار', 'Suha Al-Najjar']
const CLIENT: TextPair = ['مرافئ السدر', 'Marafi Al-Sidr']
const VENDOR: TextPair = ['مدار الواحة', 'Madar Al-Waha']

export const projectStatus: Sample = {
  letterhead: [
    ['شركة مرافئ السدر للخدمات اللوجستية', 'Marafi Al-Sidr Logistics Company'],
    ['مكتب إدارة المشروعات (PMO)', 'Project Management Office'],
  ],
  identity: {
    bodyName: ['نظام المستودعات', 'Warehouse System'],
    sessionNumber: '14',
    gregorianDate: '2026-11-23',
    startTime: '14:00',
    endTime: '15:00',
    venue: ['غرفة المشروع', 'Project Room'],
    chairName: MANAGER,
  },
  attendees: [
    { name: MANAGER, role: ['مدير المشروع', 'Project manager'], entity: CLIENT },
    { name: SPONSOR, role: ['راعية المشروع', 'Sponsor'], entity: CLIENT, isFeminine: true },
    { name: DATA_LEAD, role: ['مسؤولة البيانات', 'Data lead'], entity: CLIENT, isFeminine: true },
    {
      name: TECHNICAL_LEAD,
      role: ['القائد التقني', 'Technical lead'],
      entity: VENDOR,
      status: 'remote',
    },
  ],
  topics: [
    {
      title: ['تأخر ترحيل البيانات', 'Data migration delay'],
      discussion: [
        'يستهلك تنقيح السجلات المكررة كامل الاحتياطي الزمني، ويبقى موعد الإطلاق ممكنًا إذا بدأ اختبار القبول بالأصناف المنقَّحة.',
        'Cleaning the duplicate records uses all of the schedule reserve. The go-live date holds if acceptance testing starts with the items already cleaned.',
      ],
      decision: {
        text: [
          'بدء اختبار القبول بالتوازي مع الترحيل، مع الإبقاء على موعد الإطلاق.',
          'Start acceptance testing alongside the migration, and keep the go-live date.',
        ],
        outcome: 'approved',
      },
      actions: [
        {
          text: ['إنهاء تنقيح سجلات الأصناف', 'Finish cleaning the item records'],
          owner: DATA_LEAD,
          due: '2026-12-03',
          priority: 'high',
        },
        {
          text: ['تجهيز بيئة اختبار القبول', 'Prepare the acceptance test environment'],
          owner: TECHNICAL_LEAD,
          due: '2026-11-29',
          priority: 'high',
        },
      ],
    },
    {
      title: ['طلب التغيير CR-07', 'Change request CR-07'],
      discussion: [
        'طلبت إدارة التشغيل تتبُّع درجات الحرارة في المستودع المبرَّد، ورأت راعية المشروع أنه لا يلزم للإطلاق.',
        'Operations asked for temperature tracking in the cold store. The sponsor considered that it is not needed for go-live.',
      ],
      decision: {
        text: ['تأجيل طلب التغيير إلى المرحلة الثانية.', 'Defer the change request to phase two.'],
        outcome: 'deferred',
      },
      actions: [
        {
          text: [
            'إدراج الطلب في نطاق المرحلة الثانية',
            'Add the request to the scope of phase two',
          ],
          owner: MANAGER,
          due: '2026-12-10',
          priority: 'low',
        },
      ],
    },
  ],
  sections: {
    'project-health': {
      values: {
        project: ['نظام إدارة المستودعات (WMS)', 'Warehouse management system (WMS)'],
        completion: '68',
        schedule: 'at_risk',
        cost: 'on_track',
        scope: 'on_track',
      },
    },
    milestones: {
      rows: [
        {
          milestone: ['تهيئة النظام', 'Configuration'],
          baselineDate: '2026-10-29',
          forecastDate: '2026-10-29',
          status: 'done',
        },
        {
          milestone: ['ترحيل البيانات', 'Data migration'],
          baselineDate: '2026-11-26',
          forecastDate: '2026-12-10',
          status: 'delayed',
        },
        {
          milestone: ['اختبار القبول (UAT)', 'Acceptance testing (UAT)'],
          baselineDate: '2026-12-24',
          forecastDate: '2026-12-31',
          status: 'not_started',
        },
        {
          milestone: ['الإطلاق', 'Go-live'],
          baselineDate: '2027-01-17',
          forecastDate: '2027-01-17',
          status: 'not_started',
        },
      ],
    },
    'project-issues': {
      rows: [
        {
          issue: ['تكرار 4,200 سجل في بيانات الأصناف', '4,200 duplicate item records'],
          impact: ['تأخر الترحيل أسبوعين', 'Migration is two weeks late'],
          owner: DATA_LEAD,
        },
      ],
    },
    'project-risks': {
      rows: [
        {
          risk: ['تأخر توريد أجهزة المسح', 'Late delivery of scanners'],
          likelihood: 'medium',
          severity: 'high',
          mitigation: ['استئجار 20 جهازًا احتياطيًا', 'Rent 20 spare units'],
        },
        {
          risk: ['انشغال المستخدمين بالجرد السنوي', 'Users tied up in the annual stocktake'],
          likelihood: 'high',
          severity: 'medium',
          mitigation: ['تفريغ أربعة مستخدمين للاختبار', 'Release four users for testing'],
        },
      ],
    },
    'change-requests': {
      rows: [
        {
          change: ['تتبُّع درجات الحرارة (CR-07)', 'Temperature tracking (CR-07)'],
          timeImpact: ['ثلاثة أسابيع', 'Three weeks'],
          costImpact: '85000 SAR',
          decision: 2,
        },
      ],
    },
    'next-meeting': {
      values: {
        date: '2026-11-30',
        time: '14:00',
        venue: ['غرفة المشروع', 'Project Room'],
        subject: ['الجاهزية لاختبار القبول', 'Readiness for acceptance testing'],
      },
    },
  },
  signatories: [
    { name: MANAGER, role: ['مدير المشروع', 'Project manager'] },
    { name: SPONSOR, role: ['راعية المشروع', 'Sponsor'] },
  ],
}
