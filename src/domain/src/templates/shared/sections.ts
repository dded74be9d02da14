import { defineFields, defineParagraph, defineTable } from '../builders.ts'
import { COLUMNS } from './columns.ts'

export const SECTIONS = {
  summary: defineParagraph('summary', {
    heading: ['الملخص', 'Summary'],
    hint: [
      'ثلاث جمل على الأكثر، تبدأ بأهم ما انتهى إليه الاجتماع.',
      'At most three sentences, starting with the main outcome of the meeting.',
    ],
    cues: [
      'خلاصة الاجتماع|خلاصة القول|خلاصة الكلام|نلخص ما دار|أهم ما خرجنا به',
      'to sum up|to summarise|to summarize|in summary|the main takeaway',
    ],
  }),
  academicTerm: defineFields('academic-term', {
    heading: ['بيانات الجلسة', 'Session details'],
    hint: [
      'الكلية والعام والفصل كما في التقويم الجامعي.',
      'The college, year and semester as in the academic calendar.',
    ],
    valueOrigin: 'user',
    columns: {
      college: ['الكلية', 'College'],
      academicYear: ['العام الجامعي', 'Academic year'],
      semester: ['الفصل الدراسي', 'Semester'],
    },
  }),
  company: defineFields('company', {
    heading: ['بيانات الشركة', 'Company'],
    hint: [
      'الاسم والرقم كما في السجل التجاري، وتاريخ توجيه الدعوة.',
      'The name and number as in the commercial register, and the date on which notice was given.',
    ],
    valueOrigin: 'user',
    columns: {
      companyName: ['اسم الشركة', 'Company name'],
      commercialRegister: ['السجل التجاري', 'Commercial register'],
      noticeDate: { label: ['تاريخ الدعوة', 'Notice date'], type: 'date' },
    },
  }),
  previousMinutes: defineParagraph('previous-minutes', {
    heading: ['المصادقة على المحضر السابق', 'Previous minutes'],
    hint: [
      'ما قيل عن المصادقة على المحضر السابق، وأي تعديل أُدخل عليه.',
      'Whether the previous minutes were said to be confirmed, and any amendment made to them.',
    ],
    cues: [
      'المحضر السابق|محضر الجلسة السابقة|محضر الاجتماع السابق|محضر الجلسة الماضية|محضر الاجتماع الماضي|محضر الجلسة اللي فاتت|محضر الاجتماع اللي فات|التصديق على محضر|المصادقة على محضر|اعتماد محضر',
      "previous minutes|minutes of the last meeting|minutes of the previous meeting|minutes of our last meeting|minutes from the last meeting|last meeting's minutes|minutes are approved|minutes were approved|minutes are confirmed|true record|accurate record",
    ],
  }),
  followUp: defineTable('follow-up', {
    heading: ['متابعة ما سبق إقراره', 'Matters arising'],
    hint: [
      'بنود الاجتماعات السابقة وما قيل عن تنفيذها. لا تُعدّ قرارات جديدة.',
      'Items from earlier meetings and what was said about their progress. They are not new decisions.',
    ],
    valueOrigin: 'computed',
    cues: [
      'القرارات السابقة|التوصيات السابقة|التوجيهات السابقة|التكليفات السابقة|متابعة تنفيذ القرارات|قررنا في الاجتماع السابق|اتفقنا المرة الماضية|اتفقنا المرة اللي فاتت|السنة اللي فاتت قررنا|العام الماضي قررنا|سبق أن اتفقنا|سبق أن قرر|كان المجلس قد|في الجلسة الماضية|في الاجتماع الماضي',
      'matters arising|outstanding actions|previous action items|actions from the last meeting|last time we agreed|at the last meeting we decided|decided back in|as i recall|at the last meeting',
    ],
    columns: {
      decision: ['البند السابق', 'Earlier item'],
      owner: COLUMNS.owner,
      status: COLUMNS.status,
      update: { label: ['المستجدات', 'Update'], valueOrigin: 'ai' },
    },
  }),
  interests: defineTable('interests', {
    heading: ['الإفصاح عن تعارض المصالح', 'Conflicts of interest'],
    hint: [
      'الإفصاحات الصريحة فقط، مع بيان ما إذا تنحّى العضو عن المداولة والتصويت.',
      'Explicit declarations only, with whether the member withdrew from the discussion and the vote.',
    ],
    isRequired: true,
    cues: [
      'تعارض مصالح|تعارض المصالح|تعارض في المصالح|تضارب مصالح|تضارب المصالح|أفصح عن مصلحة|مصلحة مباشرة|مصلحة غير مباشرة|عندي مصلحة|أتنحى عن',
      'conflict of interest|conflicts of interest|declare an interest|declared an interest|declarations of interest|recuse myself|recused',
    ],
    columns: {
      name: COLUMNS.name,
      item: COLUMNS.item,
      interest: ['طبيعة المصلحة', 'Interest'],
      recusal: ['التنحي', 'Recusal'],
    },
  }),
  reservations: defineTable('reservations', {
    heading: ['التحفظات', 'Reservations'],
    hint: [
      'الاعتراض الذي طلب صاحبه إثباته، مع سببه. الامتناع عن التصويت ليس تحفظًا.',
      'Dissent that a member asked to have recorded, with its reason. An abstention is not a reservation.',
    ],
    cues: [
      'أسجل تحفظي|تسجيل تحفظي|إثبات تحفظي|أتحفظ على|عندي تحفظ|لدي تحفظ|أنا متحفظ|أنا متحفظة|أسجل اعتراضي|سجلوا اعتراضي|بدي سجل تحفظي',
      'record my reservation|record my objection|record my dissent|note my objection|my dissent recorded|my objection recorded|my objection minuted|dissenting opinion',
    ],
    columns: { name: COLUMNS.name, item: COLUMNS.item, reason: COLUMNS.reason },
  }),
  nextMeeting: defineFields('next-meeting', {
    heading: ['الاجتماع القادم', 'Next meeting'],
    hint: [
      'الموعد الذي اتُّفق عليه، لا المواعيد المقترحة.',
      'The date that was agreed, not dates that were only suggested.',
    ],
    cues: [
      'الاجتماع القادم|الاجتماع المقبل|اجتماعنا القادم|الجلسة القادمة|الجلسة المقبلة|الاجتماع الجاي|اجتماعنا الجاي|الجلسة الجاية|اللقاء القادم',
      'next meeting|next session|meet again|reconvene|follow up meeting',
    ],
    columns: {
      date: {
        ...COLUMNS.date,
        cues: ['بتاريخ|سيكون يوم|بيكون يوم|هيكون يوم', 'will be on|is on|scheduled for'],
      },
      time: {
        label: ['الوقت', 'Time'],
        type: 'time',
        cues: ['الساعة|في تمام', 'starting at|starts at'],
      },
      venue: {
        label: ['المكان', 'Venue'],
        cues: ['مكان الاجتماع|مكان الانعقاد', 'the venue is|the venue will be'],
      },
      subject: {
        ...COLUMNS.subject,
        cues: ['لمناقشة|مخصص لبحث|عشان نناقش', 'to discuss|will focus on'],
      },
    },
  }),
  endorsement: defineFields('endorsement', {
    heading: ['اعتماد صاحب الصلاحية', 'Approval'],
    hint: [
      'يملؤه صاحب الصلاحية بعد الاجتماع، ويُطبع فارغًا للكتابة باليد.',
      'Completed by the approving authority after the meeting. Left empty, it prints for handwriting.',
    ],
    valueOrigin: 'user',
    isRequired: true,
    columns: {
      name: COLUMNS.name,
      opinion: {
        label: ['الرأي', 'Opinion'],
        choices: {
          approved: { label: ['يُعتمد', 'Approved'], tone: 'positive' },
          returned: { label: ['يُعاد للدراسة', 'Returned'], tone: 'warning' },
        },
      },
      notes: COLUMNS.notes,
      date: COLUMNS.date,
    },
  }),
  attachments: defineTable('attachments', {
    heading: ['المرفقات', 'Attachments'],
    hint: [
      'المستندات التي تُرفع مع المحضر، والبند الذي يخصه كل منها.',
      'The documents submitted with the minutes, and the item that each belongs to.',
    ],
    valueOrigin: 'user',
    columns: { document: ['المستند', 'Document'], item: COLUMNS.item },
  }),
}
