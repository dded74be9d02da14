import type { LocalizedText } from '../language.ts'

const FAILURE_MESSAGES = {
  invalid_number: { ar: 'اكتب رقمًا، مثل 1250 أو 87.5', en: 'Enter a number, such as 1250 or 87.5' },
  ambiguous_number: {
    ar: 'النقطة هنا تحتمل الكسر وفاصل الآلاف. اكتب الرقم بلا فاصل آلاف وبلا أصفار زائدة.',
    en: 'The dot could mark decimals or thousands. Leave out thousands separators and extra zeros.',
  },
  number_too_long: { ar: 'الرقم أطول من 15 خانة.', en: 'The number has more than 15 digits.' },
  unknown_currency: {
    ar: 'اكتب اسم العملة كاملًا أو رمزها، مثل «دينار كويتي» أو KWD.',
    en: 'Enter the currency’s full name or code, such as “Kuwaiti dinars” or KWD.',
  },
  invalid_date: {
    ar: 'اكتب تاريخًا صحيحًا باليوم والشهر والسنة، مثل 14 يناير 2027.',
    en: 'Enter a valid day, month and year, such as 14 January 2027.',
  },
  invalid_time: { ar: 'اكتب وقتًا صحيحًا، مثل 14:30.', en: 'Enter a valid time, such as 14:30.' },
  ambiguous_time: {
    ar: 'أضف «ص» أو «م»، أو اكتب الوقت بنظام 24 ساعة.',
    en: 'Add am or pm, or use the 24-hour clock.',
  },
  unknown_choice: { ar: 'اختر إحدى القيم المتاحة.', en: 'Choose one of the listed values.' },
} satisfies Record<string, LocalizedText>

export type ParseFailureReason = keyof typeof FAILURE_MESSAGES
export type ParseResult = { value: string } | { reason: ParseFailureReason; message: LocalizedText }

export function rejectInput(reason: ParseFailureReason): ParseResult {
  return { reason, message: FAILURE_MESSAGES[reason] }
}
