import { defineFields, defineRole, defineTable, defineTemplate } from '../builders.ts'
import { COLUMNS } from '../shared/columns.ts'
import { CORE, HIDDEN_TOPIC_SECTIONS } from '../shared/coreSections.ts'
import { ROLES } from '../shared/roles.ts'
import { SECTIONS } from '../shared/sections.ts'

export const interviewPanel = defineTemplate({
  id: 'interview-panel',
  category: 'business',
  name: ['لجنة المقابلات الوظيفية', 'Interview panel'],
  description: [
    'تقييم المرشحين والتوصية بالاختيار.',
    'Assess candidates and recommend a selection.',
  ],
  layout: 'form',
  decisionNoun: 'recommendation',
  classification: 'restricted',
  firstAnnexSectionId: 'endorsement',
  excludedCues: {
    ar: 'عمره|عمرها|كبير في السن|كبيرة في السن|متزوج|متزوجة|أعزب|عزباء|مطلقة|حامل في|هي حامل|أولاده|أولادها|حالته الصحية|حالتها الصحية|مرض مزمن|ديانته|ديانتها|مذهبه|مذهبها|قبيلته|جنسيته|جنسيتها|أصله من|أصلها من'.split(
      '|'
    ),
    en: 'years old|his age|her age|married|divorced|pregnant|his children|her children|has kids|medical condition|disability|religion|ethnicity|caste|nationality|originally from'.split(
      '|'
    ),
  },
  instructions:
    "Record only job-related evidence and the panel's spoken scores. Omit a candidate's age, family, health, religion and origin even if they were spoken. Never score, total or rank candidates yourself. Candidates are not attendees.",
  sections: [
    defineFields('vacancy', {
      heading: ['بيانات الوظيفة', 'Vacancy'],
      isRequired: true,
      valueOrigin: 'user',
      hint: ['كما وردت في الإعلان الوظيفي.', 'As in the job advertisement.'],
      columns: {
        jobTitle: ['المسمى الوظيفي', 'Job title'],
        vacancyNumber: ['رقم الوظيفة', 'Vacancy number'],
        vacancyCount: { label: ['عدد الشواغر', 'Openings'], type: 'number' },
      },
    }),
    CORE.attendance,
    SECTIONS.interests,
    defineTable('selection-criteria', {
      heading: ['معايير المفاضلة', 'Criteria'],
      valueOrigin: 'user',
      hint: [
        'تُحدَّد قبل المقابلات، وتُطبَّق على جميع المرشحين.',
        'Set before the interviews and applied to every candidate.',
      ],
      columns: {
        criterion: ['المعيار', 'Criterion'],
        maximumScore: { label: ['الدرجة العظمى', 'Maximum score'], type: 'number' },
      },
    }),
    defineTable('candidate-evidence', {
      heading: ['تقييم المرشحين', 'Assessment'],
      hint: [
        'صف لكل مرشح ومعيار: الشواهد المتصلة بالوظيفة، والدرجة التي ذكرتها اللجنة.',
        'One row per candidate and criterion: job-related evidence and the score that the panel stated.',
      ],
      cues: [
        'تقييم المرشح|تقييم المرشحة|درجة المرشح|إجابة المرشح|إجابات المرشحة|خبرة المرشح|المرشح الأول|المرشح الثاني|المرشحة الأولى|المرشحة الثانية|أعطيته|أعطيتها|اديته',
        "first candidate|second candidate|third candidate|i scored him|i scored her|i gave him|i gave her|the candidate demonstrated|the candidate's experience",
      ],
      columns: {
        candidate: COLUMNS.candidate,
        criterion: ['المعيار', 'Criterion'],
        evidence: ['الشواهد', 'Evidence'],
        score: { label: ['الدرجة', 'Score'], type: 'number' },
      },
    }),
    defineTable('candidate-totals', {
      heading: ['نتيجة المفاضلة', 'Totals'],
      valueOrigin: 'computed',
      hint: [
        'يُحسب مجموع المرشح تلقائيًا متى اكتملت درجاته في جميع المعايير.',
        "A candidate's total is calculated automatically once every criterion is scored.",
      ],
      columns: {
        candidate: COLUMNS.candidate,
        totalScore: { label: ['المجموع', 'Total score'], type: 'number' },
      },
    }),
    defineFields('selection', {
      heading: ['توصية اللجنة', 'Selection'],
      isRequired: true,
      hint: [
        'اختيار اللجنة كما صرَّحت به، ولا يُستنتج من الدرجات.',
        "The panel's stated choice, never inferred from the scores.",
      ],
      cues: [
        'توصي اللجنة بتعيين|نوصي بتعيين|نوصي باختيار|وقع الاختيار|المرشح الأساسي|المرشحة الأساسية|المرشح الاحتياطي|المرشحة الاحتياطية',
        'the panel recommends|we recommend appointing|offer the position|offer the job|selected candidate|preferred candidate|reserve candidate',
      ],
      columns: {
        selectedCandidate: {
          label: ['المرشح الأساسي', 'Selected candidate'],
          cues: [
            'المرشحة الأساسية|توصي اللجنة بتعيين|نوصي بتعيين|نوصي باختيار|وقع الاختيار على',
            'recommend appointing|recommends appointing|offer the position to|preferred candidate is',
          ],
        },
        reserveCandidate: {
          label: ['المرشح الاحتياطي', 'Reserve candidate'],
          cues: [
            'المرشحة الاحتياطية|المرشح البديل',
            'reserve candidate is|second choice is|runner up is',
          ],
        },
        reason: {
          label: ['مسوغات الاختيار', 'Grounds'],
          cues: ['سبب الاختيار|وذلك نظرا', 'on the grounds that|on the strength of'],
        },
        conditions: {
          label: ['الشروط', 'Conditions'],
          cues: ['بشرط|شريطة', 'subject to|conditional on'],
        },
      },
    }),
    ...HIDDEN_TOPIC_SECTIONS,
    CORE.actions,
    SECTIONS.reservations,
    SECTIONS.endorsement,
  ],
  signatureRoles: [
    ROLES.chair,
    ROLES.member,
    defineRole('other', ['ممثل الموارد البشرية', 'HR representative'], 'ممثلة الموارد البشرية'),
  ],
})
