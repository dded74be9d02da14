import { defineFields, defineList, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE } from '../shared/coreSections.ts'
import { FORMULAS } from '../shared/formulas.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const governmentCommittee = defineTemplate({
  id: 'government-committee',
  category: 'government',
  name: ['لجنة حكومية', 'Government committee'],
  description: [
    'دراسة موضوع بتكليف رسمي والتوصية بشأنه.',
    'Study a mandated matter and recommend.',
  ],
  layout: 'council',
  decisionNoun: 'recommendation',
  quorum: { rule: 'majority' },
  opening: FORMULAS.committeeOpening,
  closing: FORMULAS.committeeClosing,
  hasInitialsBox: true,
  firstAnnexSectionId: 'attachments',
  instructions:
    'The committee recommends and the approving authority decides. Keep what it reviewed, what it concluded and what it recommends apart. Members speak for their entities, so attribute views to the entity when it is known. Give a legal basis only when it was spoken.',
  sections: [
    defineFields('mandate', {
      heading: ['سند التشكيل', 'Mandate'],
      isRequired: true,
      valueOrigin: 'user',
      hint: [
        'من قرار تشكيل اللجنة: رقمه وتاريخه، واختصاصها، والمهلة المحددة لها.',
        'From the instrument that formed the committee: its number and date, the remit and the deadline.',
      ],
      columns: {
        formingInstrument: ['أداة التشكيل', 'Forming instrument'],
        supervisingEntity: ['الجهة المشرفة', 'Supervising entity'],
        remit: ['الاختصاص', 'Remit'],
        urgency: {
          label: ['درجة الاستعجال', 'Urgency'],
          choices: {
            routine: { label: ['عادي', 'Routine'] },
            urgent: { label: ['عاجل', 'Urgent'], tone: 'warning' },
            very_urgent: { label: ['عاجل جدًا', 'Very urgent'], tone: 'negative' },
          },
        },
        dueDate: COLUMNS.dueDate,
      },
    }),
    { ...CORE.attendance, optionalColumns: ['entity', 'absenceReason'] },
    SECTIONS.interests,
    CORE.agenda,
    SECTIONS.followUp,
    defineList('reviewed-documents', {
      heading: ['ما اطلعت عليه اللجنة', 'Documents reviewed'],
      hint: [
        'الأنظمة والخطابات والتقارير التي ذُكر الاطلاع عليها في الاجتماع.',
        'The regulations, letters and reports that were cited aloud as reviewed.',
      ],
      cues: [
        'اطلعت اللجنة على|بعد الاطلاع على|اطلعنا على|تم الاطلاع على|استعرضت اللجنة|أمامكم تقرير|قدامكم تقرير|بين أيديكم|راجعنا التقرير',
        'the committee reviewed|the committee has reviewed|we have reviewed|having reviewed|you have before you|the report before you|papers circulated',
      ],
    }),
    CORE.discussions,
    defineList('committee-findings', {
      heading: ['ما انتهت إليه اللجنة', 'Findings'],
      hint: [
        'الاستنتاجات التي بُنيت عليها التوصيات، لا التوصيات نفسها.',
        'The conclusions behind the recommendations, not the recommendations themselves.',
      ],
      cues: [
        'تبين للجنة|اتضح للجنة|خلصت اللجنة|انتهت اللجنة إلى|توصلت اللجنة|ترى اللجنة|تبين لنا|اتضح لنا|اللي توصلنا له|طلع معنا إنه',
        'the committee finds|the committee found|the committee concludes|the committee concluded|we conclude that|our finding is|the evidence shows',
      ],
    }),
    { ...CORE.decisions, optionalColumns: ['legalBasis'] },
    {
      ...CORE.actions,
      heading: { ar: 'آلية التنفيذ', en: 'Implementation' },
      optionalColumns: ['entity'],
    },
    defineTable('obstacles', {
      heading: ['المعوقات', 'Obstacles'],
      hint: [
        'ما يعوق عمل اللجنة نفسها، والحل الذي اقتُرح له.',
        "What hinders the committee's own work, and the solution proposed.",
      ],
      cues: [
        'المعوقات|معوقات|يعيق عمل اللجنة|واجهت اللجنة صعوبة|واجهتنا صعوبة|لم تردنا البيانات|ما وصلتنا البيانات|اللي معطلنا',
        'main obstacle|obstacles|hindering our work|holding up the committee|we have had difficulty|have not received the data',
      ],
      columns: {
        obstacle: ['العائق', 'Obstacle'],
        proposedSolution: ['الحل المقترح', 'Proposed solution'],
      },
    }),
    SECTIONS.nextMeeting,
    SECTIONS.reservations,
    SECTIONS.attachments,
  ],
  signatureRoles: [
    ROLES.chair,
    ROLES.member,
    defineRole('secretary', ['سكرتير اللجنة', 'Committee secretary'], 'سكرتيرة اللجنة'),
  ],
})
