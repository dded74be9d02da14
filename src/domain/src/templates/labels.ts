import type { Language, LocalizedText } from '../language.ts'
import type {
  AttendanceStatus,
  Attendee,
  IdentityKey,
  Minutes,
  Outcome,
  ValueOrigin,
  VoteResult,
} from '../minutes/schema.ts'
import type { Priority } from '../primitives.ts'
import type {
  ActionColumnKey,
  AttendanceColumnKey,
  Choice,
  Classification,
  Column,
  ColumnType,
  DecisionColumnKey,
  DecisionNoun,
  QuorumRule,
} from './types.ts'

type Labels<Key extends string> = Record<Key, LocalizedText>

export const ATTENDANCE_STATUS_LABELS: Labels<AttendanceStatus> = {
  present: { ar: 'حاضر', en: 'Present' },
  remote: { ar: 'حاضر عن بُعد', en: 'Present remotely' },
  excused: { ar: 'معتذر', en: 'Excused' },
  absent: { ar: 'غائب', en: 'Absent' },
  guest: { ar: 'مدعو', en: 'Guest' },
}

const FEMININE_ATTENDANCE_STATUS_LABELS: Record<AttendanceStatus, string> = {
  present: 'حاضرة',
  remote: 'حاضرة عن بُعد',
  excused: 'معتذرة',
  absent: 'غائبة',
  guest: 'مدعوة',
}

export function getAttendanceStatusLabel(
  { status, isFeminine }: Pick<Attendee, 'status' | 'isFeminine'>,
  language: Language
): string {
  return language === 'ar' && isFeminine
    ? FEMININE_ATTENDANCE_STATUS_LABELS[status]
    : ATTENDANCE_STATUS_LABELS[status][language]
}

export const OUTCOME_LABELS: Labels<Outcome> = {
  approved: { ar: 'الموافقة', en: 'Approved' },
  rejected: { ar: 'عدم الموافقة', en: 'Rejected' },
  deferred: { ar: 'التأجيل', en: 'Deferred' },
  referred: { ar: 'الإحالة', en: 'Referred' },
  noted: { ar: 'الإحاطة', en: 'Noted' },
}

export const VOTE_RESULT_LABELS: Labels<VoteResult> = {
  unanimous: { ar: 'بالإجماع', en: 'Unanimous' },
  majority: { ar: 'بالأغلبية', en: 'By majority' },
  casting_vote: { ar: 'بترجيح صوت الرئيس', en: 'By the chair’s casting vote' },
}

export const VOTE_COUNT_KEYS = ['forCount', 'againstCount', 'abstainCount'] as const

export const VOTE_COUNT_LABELS: Labels<(typeof VOTE_COUNT_KEYS)[number]> = {
  forCount: { ar: 'موافق', en: 'For' },
  againstCount: { ar: 'معارض', en: 'Against' },
  abstainCount: { ar: 'ممتنع', en: 'Abstained' },
}

/** The Arabic `singular` and `plural` carry the definite article; `indefinite` does not. */
export const DECISION_NOUN_LABELS: Record<
  DecisionNoun,
  Labels<'indefinite' | 'singular' | 'plural' | 'noneRecorded'>
> = {
  decision: {
    indefinite: { ar: 'قرار', en: 'decision' },
    singular: { ar: 'القرار', en: 'Decision' },
    plural: { ar: 'القرارات', en: 'Decisions' },
    noneRecorded: { ar: 'لم تُسجَّل قرارات.', en: 'No decisions were recorded.' },
  },
  resolution: {
    indefinite: { ar: 'قرار', en: 'resolution' },
    singular: { ar: 'القرار', en: 'Resolution' },
    plural: { ar: 'القرارات', en: 'Resolutions' },
    noneRecorded: { ar: 'لم تُسجَّل قرارات.', en: 'No resolutions were recorded.' },
  },
  recommendation: {
    indefinite: { ar: 'توصية', en: 'recommendation' },
    singular: { ar: 'التوصية', en: 'Recommendation' },
    plural: { ar: 'التوصيات', en: 'Recommendations' },
    noneRecorded: { ar: 'لم تُسجَّل توصيات.', en: 'No recommendations were recorded.' },
  },
  directive: {
    indefinite: { ar: 'توجيه', en: 'directive' },
    singular: { ar: 'التوجيه', en: 'Directive' },
    plural: { ar: 'التوجيهات', en: 'Directives' },
    noneRecorded: { ar: 'لم تُسجَّل توجيهات.', en: 'No directives were recorded.' },
  },
  agreement: {
    indefinite: { ar: 'اتفاق', en: 'agreed point' },
    singular: { ar: 'الاتفاق', en: 'Agreed point' },
    plural: { ar: 'ما اتُّفق عليه', en: 'Agreed points' },
    noneRecorded: { ar: 'لم تُسجَّل اتفاقات.', en: 'No agreed points were recorded.' },
  },
}

const CLASSIFICATION_LABELS: Labels<Classification> = {
  public: { ar: 'عام', en: 'Public' },
  restricted: { ar: 'مقيَّد', en: 'Restricted' },
  secret: { ar: 'سري', en: 'Secret' },
  top_secret: { ar: 'سري للغاية', en: 'Top secret' },
}

const QUORUM_RULE_LABELS: Labels<QuorumRule> = {
  two_thirds: { ar: 'ثلثا الأعضاء على الأقل', en: 'At least two thirds of the members' },
  half: { ar: 'نصف الأعضاء على الأقل', en: 'At least half of the members' },
  majority: { ar: 'أغلبية الأعضاء', en: 'More than half of the members' },
  all: { ar: 'جميع الأعضاء', en: 'All members' },
  shares: { ar: 'بحسب الأسهم الممثَّلة', en: 'By shares represented' },
}

export const PRIORITY_LABELS: Labels<Priority> = {
  high: { ar: 'عالية', en: 'High' },
  medium: { ar: 'متوسطة', en: 'Medium' },
  low: { ar: 'منخفضة', en: 'Low' },
}

export const BOOLEAN_LABELS: Labels<'true' | 'false'> = {
  true: { ar: 'نعم', en: 'Yes' },
  false: { ar: 'لا', en: 'No' },
}

export const APPROVAL_STATUS_LABELS: Labels<Minutes['approvalStatus']> = {
  draft: { ar: 'مسودة', en: 'Draft' },
  approved: { ar: 'معتمد', en: 'Approved' },
}

export const ATTENDANCE_COLUMN_LABELS: Labels<
  AttendanceColumnKey | 'name' | 'role' | 'status' | 'signature'
> = {
  name: { ar: 'الاسم', en: 'Name' },
  role: { ar: 'الصفة', en: 'Role' },
  status: { ar: 'حالة الحضور', en: 'Status' },
  jobTitle: { ar: 'الوظيفة', en: 'Job title' },
  entity: { ar: 'الجهة', en: 'Entity' },
  absenceReason: { ar: 'سبب الغياب', en: 'Reason for absence' },
  proxyName: { ar: 'ينوب عنه', en: 'Proxy' },
  signature: { ar: 'التوقيع', en: 'Signature' },
}

export const DECISION_COLUMN_LABELS: Labels<
  DecisionColumnKey | 'number' | 'text' | 'outcome' | 'vote'
> = {
  number: { ar: 'الرقم', en: 'No.' },
  text: { ar: 'النص', en: 'Text' },
  outcome: { ar: 'النتيجة', en: 'Outcome' },
  vote: { ar: 'التصويت', en: 'Vote' },
  legalBasis: { ar: 'السند النظامي', en: 'Legal basis' },
  referredTo: { ar: 'جهة الرفع', en: 'Referred to' },
}

export const ACTION_COLUMN_LABELS: Labels<ActionColumnKey | 'text' | 'owner' | 'due'> = {
  text: { ar: 'المهمة', en: 'Action' },
  owner: { ar: 'المسؤول', en: 'Owner' },
  due: { ar: 'الموعد', en: 'Due' },
  dueTime: { ar: 'الساعة', en: 'Time' },
  entity: ATTENDANCE_COLUMN_LABELS.entity,
  priority: { ar: 'الأولوية', en: 'Priority' },
}

export function createChoices(labels: Labels<string>): Choice[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }))
}

function defineIdentityColumn(
  key: IdentityKey,
  ar: string,
  en: string,
  valueOrigin: ValueOrigin,
  type: ColumnType = 'text'
): Column {
  return { key, label: { ar, en }, type, valueOrigin }
}

/** In display order. */
export const IDENTITY_COLUMNS: Record<IdentityKey, Column> = {
  bodyName: defineIdentityColumn('bodyName', 'المجلس أو اللجنة', 'Body', 'user'),
  sessionNumber: defineIdentityColumn('sessionNumber', 'رقم الجلسة', 'Session no.', 'user'),
  gregorianDate: defineIdentityColumn(
    'gregorianDate',
    'التاريخ الميلادي',
    'Date',
    'computed',
    'date'
  ),
  hijriDate: defineIdentityColumn('hijriDate', 'التاريخ الهجري', 'Hijri date', 'computed'),
  startTime: defineIdentityColumn('startTime', 'وقت البدء', 'Start', 'computed', 'time'),
  endTime: defineIdentityColumn('endTime', 'وقت الانتهاء', 'End', 'computed', 'time'),
  venue: defineIdentityColumn('venue', 'مكان الانعقاد', 'Venue', 'ai'),
  chairName: defineIdentityColumn('chairName', 'الرئيس', 'Chair', 'ai'),
  secretaryName: defineIdentityColumn('secretaryName', 'أمين السر', 'Secretary', 'ai'),
  classification: {
    ...defineIdentityColumn('classification', 'درجة السرية', 'Classification', 'user', 'choice'),
    choices: createChoices({
      none: { ar: 'بلا تصنيف', en: 'Not classified' },
      ...CLASSIFICATION_LABELS,
    }),
  },
  memberCount: defineIdentityColumn(
    'memberCount',
    'عدد الأعضاء',
    'Number of members',
    'user',
    'number'
  ),
  quorumRule: {
    ...defineIdentityColumn('quorumRule', 'النصاب المطلوب', 'Quorum rule', 'user', 'choice'),
    choices: createChoices({
      none: { ar: 'لا يُشترط نصاب', en: 'No quorum required' },
      ...QUORUM_RULE_LABELS,
    }),
  },
}
