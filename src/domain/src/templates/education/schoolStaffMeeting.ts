import {
  defineFields,
  defineList,
  defineParagraph,
  defineRole,
  defineTable,
  defineTemplate,
} from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const schoolStaffMeeting = defineTemplate({
  id: 'school-staff-meeting',
  category: 'education',
  name: ['اجتماع الهيئة التعليمية', 'School staff meeting'],
  description: [
    'تنظيم العمل المدرسي ومتابعة التحصيل.',
    'Organise school work and track attainment.',
  ],
  layout: 'form',
  title: ['محضر اجتماع الهيئة التعليمية', 'Minutes of the school staff meeting'],
  decisionNoun: 'recommendation',
  instructions:
    'Every teacher reads and signs these minutes. Report results and conduct by class or for the whole school, and never name a student.',
  sections: [
    defineFields('school-details', {
      heading: ['بيانات المدرسة', 'School'],
      valueOrigin: 'user',
      hint: [
        'إدارة التعليم والمرحلة والفصل كما في مكاتبات المدرسة.',
        "The directorate, stage and semester as in the school's correspondence.",
      ],
      columns: {
        educationDirectorate: ['إدارة التعليم', 'Education directorate'],
        schoolStage: ['المرحلة', 'School stage'],
        semester: ['الفصل الدراسي', 'Semester'],
      },
    }),
    CORE.agenda,
    SECTIONS.followUp,
    defineTable('circulars', {
      heading: ['التعاميم', 'Circulars'],
      hint: [
        'التعاميم التي أُبلغ بها المعلمون، والمطلوب منهم في كل منها.',
        'The circulars passed on to teachers, and what each requires of them.',
      ],
      cues: [
        'التعميم|التعاميم|وردنا تعميم|وصلنا تعميم|جانا تعميم|إجانا تعميم|تعميم الوزارة|تعميم من|نشرة من الإدارة',
        'ministry circular|new circular|the circular|received a circular|directorate has instructed|district memo',
      ],
      columns: {
        referenceNumber: COLUMNS.referenceNumber,
        subject: COLUMNS.subject,
        requirement: ['المطلوب', 'Requirement'],
      },
    }),
    defineTable('attainment', {
      heading: ['التحصيل الدراسي', 'Attainment'],
      hint: [
        'النتائج بحسب الصف والمادة وما اتُّفق عليه لمعالجتها، دون أسماء الطلاب.',
        'Results by class and subject with the agreed remedy, and no student names.',
      ],
      cues: [
        'التحصيل الدراسي|مستوى التحصيل|نتائج الاختبار|نتائج الاختبارات|نسبة النجاح|نسبة الإتقان|خطة علاجية|حصص علاجية|حصص تقوية|نتيجة الامتحان|علامات الطلاب',
        'attainment|test results|exam results|pass rate|remedial classes|catch up lessons|below grade level',
      ],
      columns: {
        gradeLevel: ['الصف', 'Grade'],
        schoolSubject: ['المادة', 'Subject'],
        result: ['النتيجة', 'Result'],
        remedy: ['الإجراء العلاجي', 'Remedy'],
      },
    }),
    defineParagraph('discipline', {
      heading: ['السلوك والمواظبة', 'Conduct and attendance'],
      hint: [
        'الظواهر العامة في المدرسة، دون الحالات الفردية.',
        'School-wide patterns, not individual cases.',
      ],
      cues: [
        'السلوك والمواظبة|الانضباط المدرسي|غياب الطلاب|غياب الطالبات|نسبة الغياب|التأخر الصباحي|التنمر|الهروب من الحصص|الغياب والتأخير|التأخر عن الطابور|استدعاء ولي الأمر',
        'student behaviour|student behavior|student absence|absence rate|late arrivals|truancy|bullying|lateness',
      ],
    }),
    defineTable('duty-roster', {
      heading: ['الإشراف والمناوبة', 'Duty roster'],
      hint: [
        'من يتولى الاصطفاف والفسحة والانصراف، وفي أي يوم.',
        'Who covers assembly, break and dismissal, and on which day.',
      ],
      cues: [
        'جدول المناوبة|المناوبة|جدول الإشراف|الإشراف اليومي|إشراف الفسحة|الاصطفاف الصباحي|طابور الصباح|مناوبة الفرصة|الإشراف في الفسحة',
        'duty roster|duty rota|break duty|playground duty|gate duty|bus duty|lunch duty|playground supervision',
      ],
      columns: { name: COLUMNS.name, day: ['اليوم', 'Day'], location: COLUMNS.location },
    }),
    defineList('staff-development', {
      heading: ['التطوير المهني', 'Professional development'],
      hint: [
        'الدورات والدروس التطبيقية والزيارات المتبادلة.',
        'Training, model lessons and peer visits.',
      ],
      cues: [
        'التطوير المهني|التنمية المهنية|دورة تدريبية|ورشة تدريبية|درس تطبيقي|درس نموذجي|تبادل الزيارات|الزيارات الصفية',
        'professional development|training session|training day|peer observation|peer visits|model lesson',
      ],
    }),
    CORE.discussions,
    CORE.decisions,
    CORE.actions,
    {
      ...CORE.attendance,
      heading: { ar: 'التوقيع بالعلم', en: 'Acknowledgement' },
      optionalColumns: ['jobTitle'],
      hasSignatureColumn: true,
    },
  ],
  signatureRoles: [
    ROLES.principal,
    defineRole('other', ['وكيل المدرسة', 'Vice principal'], 'وكيلة المدرسة'),
  ],
})
