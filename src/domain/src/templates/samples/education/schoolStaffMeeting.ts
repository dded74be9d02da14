// Sample data: every person, organisation and figure is fictitious.
import type { TextPair } from '../../builders.ts'
import type { Sample } from '../types.ts'

const PRINCIPAL: TextPair = ['عبد العزيز بن مرزوق الحارثي', 'Abdulaziz Al-Harthi']
const VICE_PRINCIPAL: TextPair = ['سامي بن عوض الجهني', 'Sami Al-Juhani']
const MATHEMATICS_TEACHER: TextPair = ['تركي بن فالح البقمي', 'Turki Al-Buqami']
const ARABIC_TEACHER: TextPair = ['حسن بن يحيى عسيري', 'Hassan Asiri']
const ENGLISH_TEACHER: TextPair = ['زياد بن طلال الخالدي', 'Ziyad Al-Khalidi']

export const schoolStaffMeeting: Sample = {
  letterhead: [
    ['إدارة التعليم بمحافظة وادي السدر', 'Wadi Al-Sidr Education Directorate'],
    ['مدرسة منارة الوادي المتوسطة', 'Manarat Al-Wadi Intermediate School'],
  ],
  arabicConventions: { decisionYearCalendar: 'hijri', digitStyle: 'arabic_indic' },
  identity: {
    bodyName: ['الهيئة التعليمية', 'Teaching Staff'],
    sessionNumber: '4',
    gregorianDate: '2026-11-03',
    startTime: '12:45',
    endTime: '13:40',
    venue: ['مركز مصادر التعلم', 'Learning Resource Centre'],
    chairName: PRINCIPAL,
    secretaryName: VICE_PRINCIPAL,
  },
  attendees: [
    { name: PRINCIPAL, jobTitle: ['مدير المدرسة', 'Principal'] },
    { name: VICE_PRINCIPAL, jobTitle: ['وكيل المدرسة', 'Vice principal'] },
    { name: MATHEMATICS_TEACHER, jobTitle: ['معلم رياضيات', 'Mathematics teacher'] },
    { name: ARABIC_TEACHER, jobTitle: ['معلم لغة عربية', 'Arabic teacher'] },
    { name: ENGLISH_TEACHER, jobTitle: ['معلم لغة إنجليزية', 'English teacher'] },
    {
      name: ['مشعل بن نهار الظفيري', 'Mishal Al-Dhafiri'],
      jobTitle: ['معلم علوم', 'Science teacher'],
      status: 'excused',
    },
  ],
  topics: [
    {
      title: ['نتائج اختبارات منتصف الفصل', 'Mid-term results'],
      discussion: [
        'استعرض المعلمون تحليل النتائج، وعزوا تراجع الرياضيات في الصف الأول إلى ضعف مهارات الكسور منذ المرحلة الابتدائية.',
        'Teachers reviewed the results and traced the fall in Grade 7 mathematics to weak fraction skills carried over from primary school.',
      ],
      decision: {
        text: [
          'تنفيذ الخطط العلاجية مدة أربعة أسابيع، ثم قياس أثرها باختبار قصير.',
          'To run the remedial plans for four weeks and then measure their effect with a short test.',
        ],
      },
      actions: [
        {
          text: ['تسليم جدول الحصص العلاجية', 'Submit the timetable of remedial lessons'],
          owner: MATHEMATICS_TEACHER,
          due: '2026-11-08',
        },
      ],
    },
    {
      title: ['التأخر الصباحي', 'Late arrivals'],
      discussion: [
        'أوضح الوكيل أن أكثر حالات التأخر تقع يوم الأحد، وأن الأسر لا تُبلَّغ بها إلا في نهاية الأسبوع.',
        'The vice principal explained that most late arrivals fall on Sundays, and that families are told only at the end of the week.',
      ],
      decision: {
        text: [
          'إشعار ولي الأمر برسالة نصية في يوم التأخر نفسه.',
          'To notify the guardian by text message on the day of a late arrival.',
        ],
      },
      actions: [
        {
          text: [
            'تحديث أرقام أولياء الأمور وتفعيل الإشعارات',
            "Update guardians' numbers and turn on the notifications",
          ],
          owner: VICE_PRINCIPAL,
          due: '2026-11-10',
        },
      ],
    },
  ],
  sections: {
    'school-details': {
      values: {
        educationDirectorate: ['وادي السدر', 'Wadi Al-Sidr'],
        schoolStage: ['المتوسطة', 'Intermediate'],
        semester: ['الأول', 'First'],
      },
    },
    'follow-up': {
      rows: [
        {
          decision: ['رصد درجات أعمال الفصل إلكترونيًا', 'Enter coursework marks online'],
          owner: ['معلمو المواد', 'Subject teachers'],
          status: 'done',
          update: ['اكتمل الرصد لجميع الصفوف', 'Complete for all classes'],
        },
      ],
    },
    circulars: {
      rows: [
        {
          referenceNumber: '48217',
          subject: ['خطة الإخلاء', 'Evacuation plan'],
          requirement: [
            'تنفيذ تجربة إخلاء قبل نهاية الفصل',
            'Hold a drill before the end of the semester',
          ],
        },
        {
          referenceNumber: '48302',
          subject: ['الاختبارات النهائية', 'Final examinations'],
          requirement: ['بناء الأسئلة وفق جدول المواصفات', 'Set papers to the test blueprint'],
        },
      ],
    },
    attainment: {
      rows: [
        {
          gradeLevel: ['الأول المتوسط', 'Grade 7'],
          schoolSubject: ['الرياضيات', 'Mathematics'],
          result: ['نسبة الإتقان 62%', '62% at mastery'],
          remedy: ['حصتان علاجيتان أسبوعيًا', 'Two remedial lessons a week'],
        },
        {
          gradeLevel: ['الثاني المتوسط', 'Grade 8'],
          schoolSubject: ['اللغة العربية', 'Arabic'],
          result: ['نسبة الإتقان 78%', '78% at mastery'],
          remedy: ['تدريب إملائي في بداية كل حصة', 'A spelling exercise to open each lesson'],
        },
      ],
    },
    discipline: {
      items: [
        [
          'بلغت نسبة الحضور في أكتوبر 95%، وانخفضت المخالفات السلوكية من 14 مخالفة إلى 9، وبقي التأخر الصباحي أبرز الظواهر.',
          'Attendance in October was 95%, and conduct incidents fell from 14 to 9. Late arrival remains the main concern.',
        ],
      ],
    },
    'duty-roster': {
      rows: [
        {
          name: MATHEMATICS_TEACHER,
          day: ['الأحد والثلاثاء', 'Sunday and Tuesday'],
          location: ['البوابة الرئيسة', 'Main gate'],
        },
        {
          name: ARABIC_TEACHER,
          day: ['الاثنين والأربعاء', 'Monday and Wednesday'],
          location: ['الساحة والمقصف', 'Yard and canteen'],
        },
        {
          name: ENGLISH_TEACHER,
          day: ['الخميس', 'Thursday'],
          location: ['موقف الحافلات', 'Bus bay'],
        },
      ],
    },
    'staff-development': {
      items: [
        [
          'درس تطبيقي في التعلم التعاوني يقدمه معلم اللغة الإنجليزية يوم 11 نوفمبر.',
          'A model lesson on cooperative learning by the English teacher on 11 November.',
        ],
        [
          'زيارة صفية متبادلة لكل معلم قبل نهاية الفصل.',
          'One peer visit per teacher before the end of the semester.',
        ],
      ],
    },
  },
  signatories: [
    { name: PRINCIPAL, role: ['مدير المدرسة', 'Principal'] },
    { name: VICE_PRINCIPAL, role: ['وكيل المدرسة', 'Vice principal'] },
  ],
}
