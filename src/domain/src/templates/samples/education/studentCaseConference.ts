// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const PRINCIPAL: TextPair = ['عبد العزيز بن مرزوق الحارثي', 'Abdulaziz Al-Harthi']
const COUNSELLOR: TextPair = ['إبراهيم بن مفرح الألمعي', 'Ibrahim Al-Almai']
const TEACHER: TextPair = ['تركي بن فالح البقمي', 'Turki Al-Buqami']
const COUNSELLOR_ROLE: TextPair = ['الموجه الطلابي', 'Counsellor']
const TEACHER_ROLE: TextPair = ['معلم الرياضيات', 'Mathematics teacher']
const GUARDIAN: TextPair = ['والد الطالب', "The student's father"]
const GUARDIAN_ROLE: TextPair = ['ولي الأمر', 'Guardian']

export const studentCaseConference: Sample = {
  letterhead: [
    ['مدرسة منارة الوادي المتوسطة', 'Manarat Al-Wadi Intermediate School'],
    ['التوجيه الطلابي', 'Student Counselling'],
  ],
  identity: {
    bodyName: ['لجنة التوجيه الطلابي', 'Student Support Team'],
    gregorianDate: '2026-11-09',
    startTime: '09:15',
    endTime: '10:00',
    venue: ['مكتب التوجيه الطلابي', 'Counselling Office'],
    chairName: PRINCIPAL,
    secretaryName: COUNSELLOR,
  },
  attendees: [
    { name: PRINCIPAL, role: ['مدير المدرسة', 'Principal'] },
    { name: COUNSELLOR, role: COUNSELLOR_ROLE },
    { name: TEACHER, role: TEACHER_ROLE },
    { name: GUARDIAN, role: GUARDIAN_ROLE },
  ],
  topics: [
    {
      title: ['خطة دعم الطالب', 'Support plan'],
      discussion: [
        'استعرض الفريق الملاحظات وما سبق من تدخلات، واستمع إلى ولي الأمر.',
        'The team reviewed the observations and earlier interventions, and heard from the guardian.',
      ],
      decision: {
        text: [
          'تطبيق الخطة العلاجية ستة أسابيع، ثم مراجعة أثرها بحضور ولي الأمر.',
          'To follow the support plan for six weeks and then review it with the guardian.',
        ],
      },
      actions: [
        {
          text: [
            'إجراء اختبار لتحديد المهارات الفائتة',
            'Test which skills the student has missed',
          ],
          owner: TEACHER,
          due: '2026-11-12',
        },
        {
          text: [
            'إرسال أول تقرير أسبوعي إلى ولي الأمر',
            'Send the guardian the first weekly report',
          ],
          owner: COUNSELLOR,
          due: '2026-11-19',
        },
      ],
    },
  ],
  sections: {
    'case-details': {
      values: {
        caseCode: 'SC-48-017',
        gradeLevel: ['الثاني المتوسط', 'Grade 8'],
        referrer: TEACHER_ROLE,
        reason: ['تراجع التحصيل وتكرار التأخر الصباحي', 'Falling marks and repeated late arrival'],
      },
    },
    'student-strengths': {
      items: [
        [
          'يتقن التركيب والأعمال اليدوية، ويميل إلى البرمجة.',
          'Skilled at building things, and interested in programming.',
        ],
        [
          'يستجيب سريعًا للتشجيع والشرح الفردي.',
          'Responds quickly to encouragement and one-to-one explanation.',
        ],
      ],
    },
    'case-observations': {
      rows: [
        {
          domain: ['الدراسي', 'Academic'],
          observation: [
            'تراجعت درجته في الرياضيات من 82% إلى 58%',
            'His mathematics mark fell from 82% to 58%',
          ],
          reporter: TEACHER_ROLE,
        },
        {
          domain: ['المواظبة', 'Attendance'],
          observation: [
            'تأخر عن الحصة الأولى تسع مرات في أكتوبر',
            'Late for the first lesson nine times in October',
          ],
          reporter: ['سجل المدرسة', 'School register'],
        },
        {
          domain: ['الاجتماعي', 'Social'],
          observation: ['يقضي الفسحة منفردًا في أغلب الأيام', 'Spends most breaks alone'],
          reporter: COUNSELLOR_ROLE,
        },
      ],
    },
    'earlier-interventions': {
      rows: [
        {
          intervention: ['نقل مقعده إلى مقدمة الفصل', 'Moved to the front of the class'],
          effect: ['تحسنت مشاركته قليلًا', 'Slightly more participation'],
        },
        {
          intervention: ['تنبيه شفهي بشأن التأخر', 'Verbal reminder about lateness'],
          effect: ['لم يظهر أثر', 'No change'],
        },
      ],
    },
    'family-view': {
      items: [
        [
          'ذكر ولي الأمر أن الأسرة انتقلت إلى حي بعيد في مطلع العام. وقال الطالب إن شرح الرياضيات يفوته لأنها في الحصة الأولى، وإنه يتحرج من السؤال أمام زملائه.',
          'The guardian said that the family moved to a distant district at the start of the year. The student said that he misses the mathematics explanation because it is the first lesson, and is embarrassed to ask in front of the class.',
        ],
      ],
    },
    'support-plan': {
      rows: [
        {
          goal: ['تعويض ما فاته', 'Catch up'],
          intervention: ['حصتا دعم أسبوعيًا', 'Two support lessons a week'],
          successMeasure: ['70% فأكثر في الاختبار القادم', '70% or more in the next test'],
          owner: TEACHER_ROLE,
        },
        {
          goal: ['انتظام الحضور', 'Arrive on time'],
          intervention: ['التسجيل في النقل المدرسي', 'Register for the school bus'],
          successMeasure: ['تأخر واحد على الأكثر شهريًا', 'Late at most once a month'],
          owner: GUARDIAN_ROLE,
        },
        {
          goal: ['الاندماج مع زملائه', 'Build friendships'],
          intervention: ['الانضمام إلى نادي الروبوت', 'Join the robotics club'],
          successMeasure: ['حضور أربعة لقاءات', 'Attends four sessions'],
          owner: COUNSELLOR_ROLE,
        },
      ],
    },
    'guardian-consent': { values: { consent: 'given', date: '2026-11-09' } },
    'next-meeting': {
      values: {
        date: '2026-12-21',
        time: '09:15',
        venue: ['مكتب التوجيه الطلابي', 'Counselling Office'],
        subject: ['مراجعة أثر الخطة', 'Review of the plan'],
      },
    },
  },
  signatories: [
    { name: COUNSELLOR, role: COUNSELLOR_ROLE },
    { name: GUARDIAN, role: GUARDIAN_ROLE },
    { name: PRINCIPAL, role: ['مدير المدرسة', 'Principal'] },
  ],
}
