import { defineFields, defineParagraph, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const curriculumCommittee = defineTemplate({
  id: 'curriculum-committee',
  category: 'education',
  name: ['لجنة الخطط والمناهج', 'Curriculum committee'],
  description: ['مراجعة الخطط الدراسية وتطويرها.', 'Review and develop study plans.'],
  layout: 'form',
  decisionNoun: 'recommendation',
  quorum: { rule: 'majority' },
  firstAnnexSectionId: 'attachments',
  instructions:
    'Keep the current plan and the proposed plan apart. Do not total credit hours. The Arabic word مقرر means a course here, unless it names the rapporteur.',
  sections: [
    defineFields('study-plan', {
      heading: ['بيانات الخطة', 'Study plan'],
      isRequired: true,
      hint: [
        'الخطة محل المراجعة، والفصل الذي يبدأ فيه تطبيقها.',
        'The plan under review, and the term in which it takes effect.',
      ],
      cues: [
        'الخطة الدراسية|خطة البرنامج|الخطة المطورة|اللائحة الدراسية|بدء التطبيق|يبدأ التطبيق',
        'study plan|degree plan|revised curriculum|new curriculum|takes effect from',
      ],
      columns: {
        programme: COLUMNS.programme,
        degree: COLUMNS.degree,
        effectiveTerm: {
          label: ['فصل بدء التطبيق', 'Effective term'],
          cues: [
            'اعتبارا من|يبدأ التطبيق من|يبدأ تطبيقها|نطبقها من',
            'effective from|takes effect from|takes effect in',
          ],
        },
      },
    }),
    CORE.attendance,
    CORE.agenda,
    defineTable('course-changes', {
      heading: ['تعديلات المقررات', 'Course changes'],
      isRequired: true,
      hint: [
        'صف لكل إضافة أو حذف أو دمج أو تغيير متطلب، مع الوضع قبل التعديل وبعده.',
        'One row per addition, removal, merger or prerequisite change, with the position before and after.',
      ],
      cues: [
        'إضافة مقرر|استحداث مقرر|حذف مقرر|دمج مقرري|دمج المقررين|توصيف المقرر|متطلب سابق|المتطلب السابق|نضيف مادة|نشيل مادة|نلغي مادة',
        'add a course|new course|remove the course|drop the course|merge the courses|prerequisite|course description|make it an elective',
      ],
      columns: {
        courseCode: { label: ['الرمز', 'Code'], valueOrigin: 'user' },
        course: ['المقرر', 'Course'],
        currentText: ['الوضع الحالي', 'Current'],
        proposedText: ['المقترح', 'Proposed'],
        rationale: ['المسوغات', 'Rationale'],
      },
    }),
    defineTable('credit-hours', {
      heading: ['الساعات المعتمدة', 'Credit hours'],
      hint: [
        'صف لمتطلبات الجامعة وآخر للكلية وآخر للتخصص. يُحسب المجموع تلقائيًا.',
        'One row each for university, college and major requirements. The total is calculated automatically.',
      ],
      cues: [
        'الساعات المعتمدة|ساعة معتمدة|ساعات معتمدة|متطلبات الجامعة|متطلبات الكلية|متطلبات التخصص',
        'credit hours|total credits|university requirements|college requirements|major requirements',
      ],
      columns: {
        requirement: ['المتطلب', 'Requirement'],
        currentHours: { label: ['الحالية', 'Current hours'], type: 'number' },
        proposedHours: { label: ['المقترحة', 'Proposed hours'], type: 'number' },
      },
    }),
    defineTable('outcome-alignment', {
      heading: ['مواءمة مخرجات التعلم', 'Outcome alignment'],
      hint: [
        'ما صُرِّح به من ربط بين مخرج التعلم والمقرر وأسلوب تقويمه.',
        'Only the links stated between a learning outcome, a course and its assessment.',
      ],
      cues: [
        'مخرجات التعلم|مخرج التعلم|نواتج التعلم|مصفوفة المخرجات|أسلوب التقويم|نقيس المخرج',
        'learning outcome|learning outcomes|curriculum map|outcome mapping|assessed through',
      ],
      columns: {
        learningOutcome: ['مخرج التعلم', 'Learning outcome'],
        course: ['المقرر', 'Course'],
        assessment: ['أسلوب التقويم', 'Assessment'],
      },
    }),
    defineTable('external-review', {
      heading: ['التحكيم والمقارنة المرجعية', 'Review and benchmarking'],
      hint: [
        'ملاحظات المحكَّمين وجهات التوظيف والبرامج المناظرة، وردّ اللجنة عليها.',
        "Comments from reviewers, employers and peer programmes, with the committee's response.",
      ],
      cues: [
        'المحكم الخارجي|التحكيم الخارجي|المراجع الخارجي|المقارنة المرجعية|جهات التوظيف|أرباب العمل|البرامج المناظرة|قارنا مع جامعة',
        'external reviewer|external review|benchmarking|benchmarked against|employer feedback|advisory board|peer programmes',
      ],
      columns: { entity: COLUMNS.entity, notes: COLUMNS.notes, response: COLUMNS.response },
    }),
    defineParagraph('transition-plan', {
      heading: ['الأحكام الانتقالية', 'Transition'],
      hint: [
        'أثر التعديل في الطلاب المقيدين، وكيف تُعادَل مقرراتهم.',
        'How the change affects current students, and how their courses carry over.',
      ],
      cues: [
        'الأحكام الانتقالية|الخطة الانتقالية|الطلاب الحاليين|الطلاب المستمرين|الدفعات السابقة|الخطة القديمة|الطلبة القدام',
        'transition plan|transitional arrangements|current students|continuing students|teach out|on the old plan',
      ],
    }),
    CORE.discussions,
    { ...CORE.decisions, optionalColumns: ['referredTo'] },
    CORE.actions,
    SECTIONS.attachments,
  ],
  signatureRoles: [ROLES.chair, ROLES.member, ROLES.rapporteur],
})
