// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['م. فهد المزيني', 'Eng. Fahad Al-Muzaini']
const RESCUE_COMMANDER: TextPair = ['العقيد ماجد الروقي', 'Col. Majed Al-Rouqi']
const MUNICIPAL_DELEGATE: TextPair = ['م. رائد الزهيري', 'Eng. Raed Al-Zuhairi']
const HEALTH_DELEGATE: TextPair = ['د. لطيفة الحميدي', 'Dr Latifa Al-Humaidi']
const OPERATIONS_OFFICER: TextPair = ['النقيب بسام الغانمي', 'Capt. Bassam Al-Ghanmi']
const CIVIL_DEFENCE: TextPair = ['الدفاع المدني', 'Civil Defence']
const MUNICIPALITY: TextPair = ['البلدية', 'Municipality']
const HEALTH: TextPair = ['الشؤون الصحية', 'Health Directorate']
const OPERATIONS_CENTRE: TextPair = ['مركز العمليات', 'Operations Centre']

export const emergencyCommittee: Sample = {
  letterhead: [
    ['محافظة وادي السدر', 'Wadi Al-Sidr Governorate'],
    ['مركز إدارة الطوارئ والأزمات', 'Emergency Management Centre'],
  ],
  identity: {
    bodyName: ['لجنة الطوارئ والأزمات', 'Emergency Committee'],
    sessionNumber: '2',
    gregorianDate: '2026-12-07',
    startTime: '08:00',
    endTime: '08:35',
    venue: OPERATIONS_CENTRE,
    chairName: CHAIR,
    secretaryName: OPERATIONS_OFFICER,
  },
  attendees: [
    { name: CHAIR, role: ['رئيس اللجنة', 'Chair'], entity: ['المحافظة', 'Governorate'] },
    {
      name: RESCUE_COMMANDER,
      role: ['قائد الموقع', 'Incident commander'],
      entity: CIVIL_DEFENCE,
      status: 'remote',
    },
    { name: MUNICIPAL_DELEGATE, role: ['عضو', 'Member'], entity: MUNICIPALITY },
    { name: HEALTH_DELEGATE, role: ['عضو', 'Member'], entity: HEALTH, isFeminine: true },
    {
      name: OPERATIONS_OFFICER,
      role: ['ضابط العمليات', 'Operations officer'],
      entity: OPERATIONS_CENTRE,
    },
  ],
  topics: [
    {
      title: ['الإخلاء والإيواء', 'Evacuation and shelter'],
      discussion: [
        'أفاد قائد الموقع بأن المنازل المحاذية للمجرى معرَّضة للغمر مع الموجة الثانية.',
        'The incident commander said that the homes beside the channel could flood in the second storm.',
      ],
      decision: {
        text: [
          'إخلاء المنازل المحاذية لمجرى الوادي قبل الظهر، وفتح الصالة الرياضية للإيواء.',
          'Evacuate the homes beside the wadi by noon, and open the sports hall as a shelter.',
        ],
      },
      actions: [
        {
          text: ['إتمام الإخلاء', 'Complete the evacuation'],
          owner: RESCUE_COMMANDER,
          entity: CIVIL_DEFENCE,
          due: '2026-12-07',
          dueTime: '11:30',
          priority: 'high',
        },
        {
          text: ['تشغيل عيادة في مركز الإيواء', 'Open a clinic at the shelter'],
          owner: HEALTH_DELEGATE,
          entity: HEALTH,
          due: '2026-12-07',
          dueTime: '10:00',
          priority: 'high',
        },
      ],
    },
    {
      title: ['فتح الطرق', 'Reopening roads'],
      discussion: [
        'أوضحت الشؤون الصحية أن إغلاق النفق يطيل وصول الإسعاف 12 دقيقة.',
        'The Health Directorate said that the closed underpass adds 12 minutes to ambulance journeys.',
      ],
      decision: {
        text: [
          'إعطاء نفق طريق المستشفى الأولوية في نزح المياه.',
          'Give the Hospital Road underpass priority for pumping.',
        ],
      },
      actions: [
        {
          text: ['نقل أربع مضخات إلى النفق', 'Move four pumps to the underpass'],
          owner: MUNICIPAL_DELEGATE,
          entity: MUNICIPALITY,
          due: '2026-12-07',
          dueTime: '09:30',
          priority: 'high',
        },
      ],
    },
  ],
  sections: {
    incident: {
      values: {
        incidentType: ['أمطار غزيرة وسيول', 'Heavy rain and flash flooding'],
        location: ['حي النخيل وطريق المستشفى', 'Al-Nakheel and Hospital Road'],
        alertLevel: ['الثاني (برتقالي)', 'Level 2 (orange)'],
        reportTime: '07:45',
      },
    },
    situation: {
      items: [
        [
          'هطل 68 ملم من الأمطار في أربع ساعات، فجرى الوادي وغمرت المياه نفق طريق المستشفى وأجزاء من حي النخيل، ولم تُسجَّل وفيات. وتتوقع الأرصاد موجة ثانية بعد الثانية ظهرًا.',
          '68 mm of rain fell in four hours. The wadi is in flood, and the Hospital Road underpass and parts of Al-Nakheel are under water. No deaths have been reported. The weather service expects a second storm after 2 PM.',
        ],
      ],
    },
    'incident-impact': {
      rows: [
        {
          item: ['إصابات طفيفة', 'Minor injuries'],
          affectedCount: '4',
          reporter: HEALTH,
          verification: 'confirmed',
        },
        {
          item: ['محتجزون أُنقذوا', 'People rescued'],
          affectedCount: '17',
          reporter: CIVIL_DEFENCE,
          verification: 'confirmed',
        },
        {
          item: ['منازل دخلتها المياه', 'Homes flooded'],
          affectedCount: '35',
          reporter: MUNICIPALITY,
          verification: 'preliminary',
        },
      ],
    },
    'response-objectives': {
      items: [
        [
          'إبعاد السكان عن مجرى الوادي قبل الموجة الثانية.',
          'Move residents away from the wadi before the second storm.',
        ],
        ['إعادة فتح الطريق إلى المستشفى.', 'Reopen the route to the hospital.'],
      ],
    },
    'event-log': {
      rows: [
        {
          time: '03:10',
          event: ['ورود الإنذار الجوي', 'Weather warning received'],
          entity: OPERATIONS_CENTRE,
        },
        { time: '05:25', event: ['إغلاق النفق', 'Underpass closed'], entity: MUNICIPALITY },
        {
          time: '06:50',
          event: ['إنقاذ آخر المحتجزين في المركبات', 'Last stranded motorists rescued'],
          entity: CIVIL_DEFENCE,
        },
      ],
    },
    'response-resources': {
      rows: [
        {
          resource: ['مضخات نزح', 'Pumps'],
          availableQuantity: '9',
          requiredQuantity: '14',
          entity: MUNICIPALITY,
        },
        {
          resource: ['قوارب إنقاذ', 'Rescue boats'],
          availableQuantity: '4',
          requiredQuantity: '4',
          entity: CIVIL_DEFENCE,
        },
        {
          resource: ['أسرّة إيواء', 'Shelter beds'],
          availableQuantity: '150',
          requiredQuantity: '220',
          entity: CIVIL_DEFENCE,
        },
      ],
    },
    'public-message': {
      items: [
        [
          '«ابتعدوا عن مجرى الوادي والأنفاق، ولا تخرجوا إلا للضرورة. الصالة الرياضية مفتوحة لمن يحتاج إلى مأوى». ويقتصر التصريح على المتحدث الرسمي للمحافظة.',
          "“Stay away from the wadi and underpasses, and travel only if you must. The sports hall is open to anyone who needs shelter.” Only the Governorate's spokesperson briefs the media.",
        ],
      ],
    },
    'next-meeting': {
      values: {
        date: '2026-12-07',
        time: '12:30',
        venue: OPERATIONS_CENTRE,
        subject: ['تحديث الموقف', 'Situation update'],
      },
    },
  },
  signatories: [
    { name: CHAIR, role: ['رئيس اللجنة', 'Chair'] },
    { name: OPERATIONS_OFFICER, role: ['ضابط العمليات', 'Operations officer'] },
  ],
}
