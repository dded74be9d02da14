// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['م. هاني بن عبد الكريم السحيمي', 'Eng. Hani Al-Suhaimi']
const MEMBER: TextPair = ['م. أروى بنت خالد الدريس', 'Eng. Arwa Al-Drees']
const CONSULTANT: TextPair = ['م. شريف عبد المنعم', 'Eng. Sherif Abdelmoneim']
const CONTRACTOR_DELEGATE: TextPair = ['م. باسل الخطيب', 'Eng. Basel Al-Khatib']
const MUNICIPALITY: TextPair = ['بلدية وادي السدر', 'Wadi Al-Sidr Municipality']
const CONTRACTOR: TextPair = ['شركة ركائز السدر للمقاولات', 'Rakaez Al-Sidr Contracting']

export const worksAcceptanceCommittee: Sample = {
  letterhead: [MUNICIPALITY, ['وكالة المشروعات', 'Projects Department']],
  identity: {
    bodyName: ['لجنة استلام الأعمال', 'Works Acceptance Committee'],
    gregorianDate: '2026-11-17',
    startTime: '08:30',
    endTime: '12:00',
    venue: ['موقع المشروع بحي الروضة', 'Al-Rawdah Service Centre'],
    chairName: CHAIR,
  },
  attendees: [
    { name: CHAIR, role: ['رئيس اللجنة', 'Chair'], entity: MUNICIPALITY },
    { name: MEMBER, role: ['عضو', 'Member'], entity: MUNICIPALITY, isFeminine: true },
    {
      name: ['م. ثامر بن علي الحقباني', 'Eng. Thamer Al-Haqbani'],
      role: ['عضو', 'Member'],
      entity: MUNICIPALITY,
    },
    {
      name: CONSULTANT,
      role: ['الاستشاري', 'Consultant'],
      entity: ['مكتب ميزان العمران', 'Mizan Al-Omran Consultants'],
    },
    {
      name: CONTRACTOR_DELEGATE,
      role: ['ممثل المقاول', "Contractor's representative"],
      entity: CONTRACTOR,
    },
  ],
  topics: [
    {
      title: ['معاينة الأعمال', 'Inspection of the works'],
      discussion: [
        'عاينت اللجنة المبنى وشهدت اختبارات التشغيل، ولم تجد ما يمنع الانتفاع به.',
        'The committee inspected the building, witnessed the commissioning tests and found nothing that prevents its use.',
      ],
      decision: {
        text: [
          'استلام الأعمال استلامًا ابتدائيًا، مع إلزام المقاول بمعالجة الملاحظات في مواعيدها.',
          'To accept the works provisionally, with the contractor to remedy the defects by their dates.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: [
            'معالجة الملاحظات وإشعار الاستشاري كتابةً',
            'Remedy the defects and notify the consultant in writing',
          ],
          owner: CONTRACTOR_DELEGATE,
          due: '2026-12-08',
        },
        {
          text: [
            'التحقق من المعالجة ورفع تقرير مصوَّر',
            'Verify the remedies and report with photographs',
          ],
          owner: CONSULTANT,
          due: '2026-12-15',
        },
      ],
    },
  ],
  sections: {
    contract: {
      values: {
        project: ['إنشاء مركز خدمات حي الروضة', 'Construction of Al-Rawdah Service Centre'],
        contractNumber: 'PW-2025-118',
        contractor: CONTRACTOR,
        contractValue: '7360000 SAR',
        formingInstrument: ['قرار رئيس البلدية رقم (264)', "Mayor's Decision 264"],
        acceptanceType: 'provisional',
      },
    },
    'contract-period': {
      values: {
        siteHandover: '2025-10-01',
        contractEnd: '2026-09-30',
        extensionDays: '30',
        actualEnd: '2026-11-08',
      },
    },
    inspection: {
      rows: [
        {
          item: ['عزل الأسطح', 'Roof waterproofing'],
          test: ['الغمر بالماء 48 ساعة', '48-hour flood test'],
          result: 'met',
        },
        {
          item: ['إنذار الحريق ومكافحته', 'Fire alarm and suppression'],
          test: ['تشغيل كامل', 'Full functional test'],
          result: 'met',
        },
        {
          item: ['الأعمال الكهربائية', 'Electrical works'],
          test: ['قياس العزل والتأريض', 'Insulation and earthing'],
          result: 'met',
        },
        {
          item: ['التكييف (HVAC)', 'Air conditioning (HVAC)'],
          test: ['موازنة الهواء', 'Air balancing'],
          result: 'partly_met',
        },
      ],
    },
    defects: {
      rows: [
        {
          location: ['صالة المراجعين', 'Public hall'],
          defect: ['ضعف تدفق الهواء من مخرجين', 'Low airflow at two outlets'],
          preventsUse: 'false',
          dueDate: '2026-12-01',
        },
        {
          location: ['المدخل الشرقي', 'East entrance'],
          defect: ['كسر في ست بلاطات', 'Six cracked tiles'],
          preventsUse: 'false',
          dueDate: '2026-11-24',
        },
        {
          location: ['المواقف', 'Car park'],
          defect: ['نقص اللوحات الإرشادية', 'Missing signs'],
          preventsUse: 'false',
          dueDate: '2026-12-08',
        },
      ],
    },
    'handover-documents': {
      items: [
        [
          'المخططات حسب التنفيذ (As-built)، ورقية ورقمية.',
          'As-built drawings, printed and digital.',
        ],
        ['أدلة التشغيل والصيانة.', 'Operation and maintenance manuals.'],
        ['شهادة ضمان العزل لمدة عشر سنوات.', 'Ten-year waterproofing warranty.'],
      ],
    },
    'acceptance-verdict': {
      values: {
        result: 'accepted_with_defects',
        warrantyStart: '2026-11-17',
        warrantyPeriod: ['سنة واحدة', 'One year'],
      },
    },
    reservations: { isConfirmedEmpty: true },
  },
}
