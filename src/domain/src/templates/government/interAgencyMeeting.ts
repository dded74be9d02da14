import { defineFields, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { SECTIONS } from '../shared/sections.ts'

export const interAgencyMeeting = defineTemplate({
  id: 'inter-agency-meeting',
  category: 'government',
  name: ['اجتماع تنسيقي بين جهات', 'Inter-agency meeting'],
  description: ['تنسيق المواقف والأدوار بين الجهات.', 'Align positions and roles across agencies.'],
  layout: 'council',
  decisionNoun: 'agreement',
  title: ['محضر اجتماع تنسيقي[: {bodyName}]', 'Minutes of an inter-agency meeting[: {bodyName}]'],
  opening: {
    ar: 'اجتمع ممثلو الجهات المبيَّنة أدناه {dateAndVenue}[، بدعوة من {convener}].',
    en: 'Representatives of the agencies listed below met {dateAndVenue}[, at the invitation of {convener}].',
  },
  closing: FORMULAS.committeeClosing,
  instructions:
    'The agencies are equals and nobody is outvoted. Attribute each view to the agency, not the person. A point is agreed only when no agency maintained an objection; never soften a disagreement into agreement.',
  sections: [
    defineFields('coordination-request', {
      heading: ['مرجع الاجتماع', 'Reference'],
      hint: [
        'الجهة التي دعت إلى الاجتماع، والغرض منه.',
        'The agency that called the meeting, and its purpose.',
      ],
      cues: [
        'بدعوة من|بناء على دعوة|الجهة الداعية|الاجتماع التنسيقي|الغرض من الاجتماع|هدف الاجتماع',
        'at the invitation of|convened by|coordination meeting|purpose of this meeting',
      ],
      columns: {
        convener: {
          label: ['الجهة الداعية', 'Convener'],
          cues: ['بدعوة من|بناء على دعوة', 'at the invitation of|convened by'],
        },
        invitationLetter: { label: ['خطاب الدعوة', 'Invitation letter'], valueOrigin: 'user' },
        subject: {
          ...COLUMNS.subject,
          cues: [
            'للتنسيق بشأن|الغرض من الاجتماع|هدف الاجتماع',
            'to coordinate on|purpose of this meeting is',
          ],
        },
      },
    }),
    {
      ...CORE.attendance,
      heading: { ar: 'ممثلو الجهات', en: 'Representatives' },
      optionalColumns: ['entity', 'jobTitle'],
    },
    CORE.agenda,
    CORE.discussions,
    defineTable('agency-positions', {
      heading: ['مرئيات الجهات', 'Agency views'],
      isRequired: true,
      hint: [
        'يُنسب الرأي إلى الجهة لا إلى ممثلها، في صف لكل جهة وموضوع.',
        'One row per agency and subject. Attribute the view to the agency, not its representative.',
      ],
      cues: [
        'مرئيات|مرئياتنا|ترى الوزارة|ترى الهيئة|ترى الأمانة|موقف الوزارة|موقف الهيئة|رأي جهتنا|إحنا كوزارة|نحن كهيئة',
        "the ministry's position|the authority's position|the agency's view|our position is|on behalf of the ministry|on behalf of the authority",
      ],
      columns: {
        subject: COLUMNS.subject,
        entity: COLUMNS.entity,
        position: ['الرأي', 'Position'],
      },
    }),
    CORE.decisions,
    defineTable('open-differences', {
      heading: ['نقاط التباين', 'Open differences'],
      hint: [
        'ما بقي محل خلاف، وسببه، والجهة التي يُرفع إليها. لا يُصاغ على أنه اتفاق.',
        'What remains in dispute, why, and where it goes next. Never word it as agreement.',
      ],
      cues: [
        'نقاط التباين|تباين في الآراء|نقطة الخلاف|محل خلاف|لم نتفق|لم يتم الاتفاق|ما اتفقنا على|مش متفقين|مو متفقين',
        'point of difference|we disagree|could not agree|no agreement on|remains unresolved|still in dispute',
      ],
      columns: {
        subject: COLUMNS.subject,
        reason: COLUMNS.reason,
        escalation: ['جهة الرفع', 'Escalation'],
      },
    }),
    defineTable('responsibilities', {
      heading: ['توزيع الأدوار', 'Responsibilities'],
      hint: [
        'الأدوار المستمرة لكل جهة، لا المهام المحددة بموعد.',
        "Each agency's standing role, not tasks with a deadline.",
      ],
      cues: [
        'توزيع الأدوار|مصفوفة المسؤوليات|الجهة الرئيسة|الجهة الرئيسية|الجهة القائدة|جهة مساندة|الجهات المساندة|تقود المسار|من اختصاص',
        'roles and responsibilities|lead agency|lead entity|supporting agency|will lead on|workstream',
      ],
      columns: {
        workstream: ['المسار', 'Workstream'],
        leadEntity: ['الجهة الرئيسة', 'Lead entity'],
        supportingEntities: ['الجهات المساندة', 'Supporting entities'],
      },
    }),
    defineTable('liaison-officers', {
      heading: ['ضباط الاتصال', 'Liaison officers'],
      hint: ['من سمَّته كل جهة للتواصل والمتابعة.', 'The focal point that each agency named.'],
      cues: [
        'ضابط اتصال|ضابط الاتصال|ضباط الاتصال|ضابط ارتباط|نقطة اتصال|نقطة التواصل|المنسق من طرفنا',
        'liaison officer|liaison officers|focal point|point of contact',
      ],
      columns: {
        entity: COLUMNS.entity,
        name: COLUMNS.name,
        contact: { label: ['وسيلة التواصل', 'Contact'], valueOrigin: 'user' },
      },
    }),
    { ...CORE.actions, optionalColumns: ['entity'] },
    SECTIONS.reservations,
    SECTIONS.nextMeeting,
  ],
  signatureRoles: [defineRole('member', ['ممثل الجهة', 'Agency representative'], 'ممثلة الجهة')],
})
