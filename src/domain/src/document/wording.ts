import type { LocalizedText } from '../language.ts'
import type { AttendanceStatus } from '../minutes/schema.ts'

export const BASMALA = 'بسم الله الرحمن الرحيم'
export const DOTTED_LINE = '.'.repeat(20)
export const EMPTY_CELL = '—'

/** Fixed text of documents and emails. `{key}` and `[phrase]` are as in a template's formulas. */
export const WORDING = {
  bodyTitle: { ar: 'محضر اجتماع {name}', en: 'Minutes of the {name}' },
  namedTitle: { ar: 'محضر {name}', en: 'Minutes: {name}' },
  session: { ar: '[الجلسة رقم ({sessionNumber})]', en: '[Session no. {sessionNumber}]' },
  shortSession: { ar: '[الجلسة {sessionNumber}]', en: '[Session {sessionNumber}]' },
  dateAndVenue: {
    ar: 'يوم {weekday} {hijriDate} الموافق {gregorianDate}، الساعة {startTime}[، {venuePhrase}]',
    en: 'on {weekday} {gregorianDate} ({hijriDate}) at {startTime}[, {venuePhrase}]',
  },
  dateLine: {
    ar: '[{weekday} {gregorianDate}][ ({hijriDate})]',
    en: '[{weekday} {gregorianDate}][ ({hijriDate})]',
  },
  gregorianDate: { ar: '[{date}م]', en: '[{date}]' },
  hijriDate: { ar: '[{date}هـ]', en: '[{date}\u00A0AH]' },
  letterheadFirstDate: { ar: '[التاريخ: {hijriDate}]', en: '[{gregorianDate}]' },
  letterheadSecondDate: { ar: '[الموافق: {gregorianDate}]', en: '[{hijriDate}]' },
  classification: {
    ar: '[درجة السرية: {classification}]',
    en: '[Classification: {classification}]',
  },
  physicalVenue: { ar: '[في {venue}]', en: '[in {venue}]' },
  onlineVenue: { ar: 'عبر الاتصال المرئي', en: 'by video conference' },
  quorumMet: {
    ar: 'وبعد التحقق من اكتمال النصاب، بدأ النظر في جدول الأعمال.',
    en: 'A quorum being present, the agenda was taken up.',
  },
  quorumNotMet: { ar: 'ولم يكتمل النصاب اللازم لصحة الانعقاد.', en: 'No quorum was present.' },
  quorum: { ar: 'النصاب', en: 'Quorum' },
  met: { ar: 'مكتمل ({presentCount} من {totalCount})', en: 'Met ({presentCount} of {totalCount})' },
  notMet: {
    ar: 'غير مكتمل ({presentCount} من {totalCount})',
    en: 'Not met ({presentCount} of {totalCount})',
  },
  agendaItem: { ar: 'البند {ordinal}: ', en: 'Item {number}: ' },
  combinedHeading: { ar: '{first} و{second}', en: '{first} and {second}' },
  decisionLabel: { ar: '{noun} رقم ({number}): ', en: '{noun} {number}: ' },
  serial: { ar: 'م', en: '#' },
  total: { ar: 'المجموع', en: 'Total' },
  none: { ar: 'لا يوجد.', en: 'None.' },
  signatures: { ar: 'التوقيعات', en: 'Signatures' },
  initials: { ar: 'تأشيرات الأعضاء', en: 'Members’ initials' },
  logo: { ar: 'شعار الجهة', en: 'Organisation logo' },
  page: { ar: 'صفحة ', en: 'Page ' },
  of: { ar: ' من ', en: ' of ' },
  comma: { ar: '، ', en: ', ' },
  semicolon: { ar: '؛ ', en: '; ' },
  emailGreeting: { ar: 'السلام عليكم ورحمة الله وبركاته،', en: 'Dear all,' },
  emailIntroduction: {
    ar: 'تجدون مرفقًا {title}[، بتاريخ {gregorianDate}].',
    en: 'Please find attached “{title}”[, dated {gregorianDate}].',
  },
  emailDraftNote: {
    ar: 'المحضر مسودة لم تُعتمد بعد.',
    en: 'The minutes are a draft and have not been approved yet.',
  },
  emailRemainder: { ar: 'والبقية في المحضر المرفق.', en: 'The rest are in the attached minutes.' },
  emailClosing: { ar: 'وتقبلوا خالص التحية والتقدير.', en: 'Kind regards,' },
} satisfies Record<string, LocalizedText>

export const ATTENDANCE_GROUP_LABELS: [AttendanceStatus, LocalizedText][] = [
  ['present', { ar: 'الحاضرون', en: 'Present' }],
  ['remote', { ar: 'عن بُعد', en: 'Remote' }],
  ['guest', { ar: 'المدعوون', en: 'Guests' }],
  ['excused', { ar: 'المعتذرون', en: 'Excused' }],
  ['absent', { ar: 'الغائبون', en: 'Absent' }],
]

/**
 * A `[phrase]` is dropped when one of its keys is empty; any other empty `{key}` becomes a dotted
 * line. Brackets and braces in a value stay as they are.
 */
export function fillFormula(formula: string, values: Record<string, string | undefined>): string {
  return formula.replace(/\[([^\]]*)\]|\{(\w+)\}/g, (_, phrase?: string, key: string = '') => {
    if (phrase === undefined) return values[key] || DOTTED_LINE
    const isComplete = (phrase.match(/\w+(?=\})/g) ?? []).every((phraseKey) => values[phraseKey])
    return isComplete ? fillFormula(phrase, values) : ''
  })
}
