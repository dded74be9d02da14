// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const CHAIR: TextPair = ['د. خالد بن سعد المطرفي', 'Dr Khalid Al-Matrafi']
const SECRETARY: TextPair = ['د. نورة بنت فهد السلمي', 'Dr Noura Al-Sulami']
const PROFESSOR: TextPair = ['أ.د. يوسف بن علي البارقي', 'Prof. Yousef Al-Bariqi']
const MEMBER: TextPair = ['د. طارق محمود الشاذلي', 'Dr Tarek El-Shazly']
const APPLICANT: TextPair = ['د. هند بنت ناصر الرويلي', 'Dr Hind Al-Ruwaili']
const ASSOCIATE: TextPair = ['أستاذ مشارك', 'Associate professor']
const ASSISTANT: TextPair = ['أستاذ مساعد', 'Assistant professor']

export const departmentCouncil: Sample = {
  letterhead: [
    ['جامعة روابي المعرفة', 'Rawabi Al-Maarifa University'],
    ['كلية الحاسب والمعلومات', 'College of Computing and Information'],
    ['قسم علوم الحاسب', 'Department of Computer Science'],
  ],
  arabicConventions: { hasBasmala: true, decisionYearCalendar: 'hijri' },
  identity: {
    bodyName: ['مجلس قسم علوم الحاسب', 'Computer Science Department Council'],
    sessionNumber: '5',
    gregorianDate: '2026-11-02',
    startTime: '10:00',
    endTime: '11:40',
    venue: ['قاعة اجتماعات القسم', 'Meeting Room 214'],
    chairName: CHAIR,
    secretaryName: SECRETARY,
    memberCount: '6',
  },
  attendees: [
    { name: CHAIR, role: ['رئيس القسم', 'Head of department'], jobTitle: ASSOCIATE },
    { name: PROFESSOR, jobTitle: ['أستاذ', 'Professor'] },
    { name: MEMBER, jobTitle: ASSOCIATE },
    {
      name: ['د. أمل بنت حسن الفيفي', 'Dr Amal Al-Faifi'],
      jobTitle: ASSISTANT,
      status: 'remote',
      isFeminine: true,
    },
    { name: APPLICANT, jobTitle: ASSOCIATE, status: 'excused', isFeminine: true },
    {
      name: SECRETARY,
      role: ['أمينة المجلس', 'Council secretary'],
      jobTitle: ASSISTANT,
      isFeminine: true,
    },
  ],
  topics: [
    {
      title: ['طلب تفرغ علمي', 'Sabbatical request'],
      discussion: [
        'ناقش المجلس طلب الدكتورة هند الرويلي التفرغ العلمي في العام الجامعي القادم لإنجاز بحث في معالجة اللغات الطبيعية (NLP)، وتبيَّن له اكتمال مستنداته وإمكان تغطية مقرراتها.',
        "The council considered Dr Hind Al-Ruwaili's request for a sabbatical next academic year for research in natural language processing (NLP), and found that her papers were complete and her courses could be covered.",
      ],
      decision: {
        text: [
          'الموافقة على تفرغ الدكتورة هند الرويلي عامًا جامعيًا واحدًا، ورفع الطلب إلى مجلس الكلية.',
          'To approve a sabbatical of one academic year for Dr Hind Al-Ruwaili and submit it to the College Council.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
        legalBasis: [
          'المادة (12) من قواعد التفرغ العلمي بالجامعة',
          "Article 12 of the university's sabbatical rules",
        ],
      },
      actions: [
        {
          text: [
            'رفع ملف التفرغ إلى أمانة مجلس الكلية',
            'Submit the sabbatical file to the College Council',
          ],
          owner: SECRETARY,
          due: '2026-11-05',
        },
      ],
    },
    {
      title: ['تشكيل لجنة مناقشة رسالة ماجستير', "Examining committee for a master's thesis"],
      discussion: [
        'اطلع المجلس على تقرير المشرف بصلاحية رسالة الطالبة سارة الحازمي للمناقشة، وعلى السيرة العلمية للمناقشَين المقترحَين.',
        "The council received the supervisor's report that Sarah Al-Hazmi's thesis is ready for examination, and the records of the two proposed examiners.",
      ],
      decision: {
        text: [
          'الموافقة على تشكيل لجنة المناقشة وفق المقترح.',
          'To approve the examining committee as proposed.',
        ],
        outcome: 'approved',
        vote: { result: 'unanimous' },
      },
    },
    {
      title: ['طلب معادلة مقررات', 'Credit transfer request'],
      discussion: [
        'نظر المجلس في طلب الطالب فيصل اليامي معادلة ثلاثة مقررات، ولاحظ خلوّه من توصيفاتها المعتمدة.',
        "The council considered Faisal Al-Yami's request to transfer three courses and noted that their certified specifications were missing.",
      ],
      decision: {
        text: [
          'تأجيل البت في الطلب إلى حين استكمال توصيفات المقررات.',
          'To defer the request until the course specifications are supplied.',
        ],
        outcome: 'deferred',
        vote: { result: 'unanimous' },
      },
      actions: [
        {
          text: ['إبلاغ الطالب بالمستندات الناقصة', 'Notify the student of the missing documents'],
          owner: MEMBER,
          due: '2026-11-08',
        },
      ],
    },
    {
      title: ['العبء التدريسي للفصل الثاني', 'Second-semester teaching load'],
      discussion: [
        'عرض رئيس القسم التوزيع المقترح، ويتضمن دمج شعبتَي مقرر قواعد البيانات لقلة المعامل المتاحة.',
        'The head of department presented the proposed allocation, which merges the two Databases sections because few laboratories are available.',
      ],
      decision: {
        text: [
          'الموافقة على توزيع العبء التدريسي المبيَّن في هذا المحضر.',
          'To approve the teaching allocation set out in these minutes.',
        ],
        outcome: 'approved',
        vote: { result: 'majority', forCount: 4, againstCount: 1 },
      },
    },
  ],
  sections: {
    'academic-term': {
      values: {
        college: ['الحاسب والمعلومات', 'Computing and Information'],
        academicYear: ['1448هـ', '2026/27'],
        semester: ['الأول', 'First'],
      },
    },
    'previous-minutes': {
      items: [
        [
          'صادق المجلس على محضر جلسته الرابعة دون تعديل.',
          'The minutes of the fourth session were confirmed without amendment.',
        ],
      ],
    },
    'follow-up': {
      rows: [
        {
          decision: ['تحديث أجهزة معمل الشبكات', 'Upgrade the networks laboratory'],
          owner: MEMBER,
          status: 'in_progress',
          update: ['وُرِّد 18 جهازًا من أصل 30', '18 of 30 computers delivered'],
        },
      ],
    },
    'faculty-affairs': {
      rows: [
        {
          name: APPLICANT,
          academicRank: ASSOCIATE,
          request: ['تفرغ علمي لمدة عام', 'One-year sabbatical'],
          decision: 1,
        },
      ],
    },
    'graduate-affairs': {
      rows: [
        {
          student: ['سارة الحازمي', 'Sarah Al-Hazmi'],
          thesisTitle: [
            'كشف رسائل التصيد العربية بالتعلم العميق',
            'Detecting Arabic Phishing Messages with Deep Learning',
          ],
          supervisor: PROFESSOR,
          examiners: ['د. طارق الشاذلي، د. أمل الفيفي', 'Dr Tarek El-Shazly, Dr Amal Al-Faifi'],
          decision: 2,
        },
      ],
    },
    'student-requests': {
      rows: [
        {
          student: ['فيصل اليامي', 'Faisal Al-Yami'],
          studentId: '446100218',
          request: ['معادلة ثلاثة مقررات', 'Transfer of three courses'],
          decision: 3,
        },
      ],
    },
    'teaching-load': {
      rows: [
        {
          name: PROFESSOR,
          courses: [
            'تعلم الآلة (CS 461)، مناهج البحث',
            'Machine Learning (CS 461), Research Methods',
          ],
          teachingHours: '10',
        },
        {
          name: MEMBER,
          courses: [
            'قواعد البيانات (CS 340)، شبكات الحاسب',
            'Databases (CS 340), Computer Networks',
          ],
          teachingHours: '12',
        },
        {
          name: SECRETARY,
          courses: [
            'هياكل البيانات (CS 210)، مشروع التخرج',
            'Data Structures (CS 210), Graduation Project',
          ],
          teachingHours: '14',
        },
      ],
    },
    reservations: {
      rows: [
        {
          name: MEMBER,
          item: ['الرابع', '4'],
          reason: [
            'عدد طلاب الشعبة المدمجة يتجاوز سعة المعمل.',
            "The merged section exceeds the laboratory's capacity.",
          ],
        },
      ],
    },
    attachments: {
      rows: [
        {
          document: ['الخطة البحثية للتفرغ العلمي', 'Sabbatical research plan'],
          item: ['الأول', '1'],
        },
        {
          document: ['تقرير صلاحية الرسالة للمناقشة', "Supervisor's readiness report"],
          item: ['الثاني', '2'],
        },
      ],
    },
  },
}
