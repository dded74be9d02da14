import { DECISION_NOUN_LABELS } from '../labels.ts'
import type { CoreSection } from '../types.ts'

export const CORE = {
  attendance: {
    id: 'attendance',
    kind: 'attendance',
    heading: { ar: 'الحضور', en: 'Attendance' },
    isRequired: true,
    optionalColumns: [],
    hint: {
      ar: 'من تحدَّث أو نُصَّ على حضوره أو اعتذاره أو غيابه. مجرد ذكر الاسم لا يُثبت الحضور.',
      en: 'People who spoke, or were said to be present, excused or absent. Being mentioned is not attending.',
    },
  },
  agenda: {
    id: 'agenda',
    kind: 'agenda',
    heading: { ar: 'جدول الأعمال', en: 'Agenda' },
    hint: {
      ar: 'البنود كما أُعلنت، وإلا فالموضوعات بترتيب طرحها. يأتي «ما يستجد من أعمال» أخيرًا.',
      en: 'The items as announced, or else the topics in the order raised. Any other business comes last.',
    },
  },
  discussions: {
    id: 'discussions',
    kind: 'discussions',
    heading: { ar: 'المناقشات', en: 'Discussion' },
    hint: {
      ar: 'خلاصة محايدة لكل بند بصيغة الماضي: ما عُرض، وأبرز الآراء وأسبابها.',
      en: 'A neutral account of each item in the past tense: what was presented, the main views and their reasons.',
    },
  },
  decisions: {
    id: 'decisions',
    kind: 'decisions',
    heading: DECISION_NOUN_LABELS.decision.plural,
    isRequired: true,
    optionalColumns: [],
    hint: {
      ar: 'الصيغة النهائية لما حُسم، مبدوءة بمصدر: الموافقة على، تكليف، تأجيل. المقترح الذي لم يُقَرّ لا يُدوَّن هنا.',
      en: 'The final wording of each matter settled: to approve, to assign, to defer. A proposal that was not adopted does not belong here.',
    },
  },
  actions: {
    id: 'actions',
    kind: 'actions',
    heading: { ar: 'المهام', en: 'Action items' },
    optionalColumns: [],
    hint: {
      ar: 'تكليف واحد في كل صف، مع المسؤول والموعد إن ذُكرا. من طرح الموضوع ليس بالضرورة المسؤول عنه.',
      en: 'One assignment per row, with its owner and date if stated. Raising a topic does not make someone its owner.',
    },
  },
} satisfies Record<CoreSection['kind'], CoreSection>

/** For a meeting about one matter, whose own sections replace the agenda and the decisions. */
export const HIDDEN_TOPIC_SECTIONS: readonly CoreSection[] = [
  CORE.agenda,
  CORE.discussions,
  CORE.decisions,
].map((section) => ({ ...section, isHidden: true, isRequired: false }))
