import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  toCalendar,
} from '@internationalized/date'
import { languageSchema } from '../language.ts'
import { normalizeText } from '../text/normalize.ts'
import { formatCalendarDate, getHijriMonthName, padTwoDigits } from '../time/format.ts'
import { rejectInput, type ParseResult } from './parseResult.ts'

const DATE_PATTERN = /^(\d{1,4})[ ./-]+(\d{1,2}|\D+?)[ ,./-]+(\d{1,4}) ?(?:م|ه|ah)?$/
const MONTH_NAME_FIRST = /^([a-z]+)\.? (\d{1,2})\b/
const TIME_PATTERN = /^(\d{1,2})(?:[:.](\d{2}))? ?(?:(ص|صباحا|a\.?m\.?)|(م|مساءا?|ظهرا|p\.?m\.?))?$/

/** `name` may be abbreviated. Returns 0 when no month or more than one matches. */
function findMonthNumber(name: string, isHijri: boolean): number {
  const months = Array.from({ length: 12 }, (_, index) => index + 1)
  const isNamed = (month: number) =>
    languageSchema.options.some((language) => {
      const monthName = isHijri
        ? getHijriMonthName(month, language)
        : formatCalendarDate(`2000-${padTwoDigits(month)}-01`, language, 'MMMM')
      return normalizeText(monthName).startsWith(name)
    })
  const [month = 0, ...otherMonths] = months.filter(isNamed)
  return otherMonths.length === 0 ? month : 0
}

/** `text` is in `normalizeText` form. A month in digits is never first. A year before 1600 is Umm al-Qura. */
export function parseDate(text: string): ParseResult {
  const [, first = '', monthText = '', last = ''] =
    DATE_PATTERN.exec(text.replace(MONTH_NAME_FIRST, '$2 $1')) ?? []
  const [year, day] = first.length === 4 ? [+first, +last] : [+last, +first]
  const isHijri = year >= 1300 && year < 1600
  if (!isHijri && year < 1900) return rejectInput('invalid_date')

  const month = Number(monthText) || findMonthNumber(monthText, isHijri)
  const calendar = isHijri ? new IslamicUmalquraCalendar() : new GregorianCalendar()
  // The constructor clamps a day or month that is out of range.
  const date = new CalendarDate(calendar, year, month, day)
  if (date.month !== month || date.day !== day) return rejectInput('invalid_date')
  return { value: toCalendar(date, new GregorianCalendar()).toString() }
}

/** `text` is in `normalizeText` form. */
export function parseTime(text: string): ParseResult {
  const match = TIME_PATTERN.exec(text)
  if (!match) return rejectInput('invalid_time')
  const [, hourText = '', minute = '00', anteMeridiem, postMeridiem] = match
  const hour = Number(hourText)
  if (hour > 23 || Number(minute) > 59 || (anteMeridiem && hour > 12)) {
    return rejectInput('invalid_time')
  }
  if (anteMeridiem || postMeridiem) {
    return { value: `${padTwoDigits((hour % 12) + (postMeridiem ? 12 : 0))}:${minute}` }
  }
  // A meeting at "2:30" is more likely in the afternoon than at night.
  if (/^[1-6]$/.test(hourText)) return rejectInput('ambiguous_time')
  return { value: `${padTwoDigits(hour)}:${minute}` }
}
