import {
  CalendarDate,
  endOfMonth,
  endOfYear,
  getDayOfWeek,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  startOfWeek,
  toCalendar,
} from '@internationalized/date'
import type { NumberToken } from './spokenNumbers.ts'

export interface DateMatch {
  symbols: readonly NumberToken[]
  today: CalendarDate
  isArabic: boolean
}

/** A date spoken without a year is in the past when it is at most this many days ago. */
const MAX_PAST_DAY_COUNT = 90

function listNumbers({ symbols }: DateMatch, ...names: string[]): number[] {
  return symbols.flatMap((symbol) => (names.includes(symbol.value) ? (symbol.number ?? []) : []))
}

function hasSymbol({ symbols }: DateMatch, name: string): boolean {
  return symbols.some((symbol) => symbol.value === name)
}

/** An undefined `day` selects the last day of the month. */
function resolveDayOfMonth(match: DateMatch, month = 0, day?: number, spokenYear?: number) {
  const calendar = hasSymbol(match, 'HIJRI')
    ? new IslamicUmalquraCalendar()
    : new GregorianCalendar()
  const earliest = toCalendar(match.today.subtract({ days: MAX_PAST_DAY_COUNT }), calendar)
  const createDate = (year: number) => new CalendarDate(calendar, year, month, day ?? 31)
  const inferredYear = earliest.year + (createDate(earliest.year).compare(earliest) < 0 ? 1 : 0)
  const year = spokenYear ?? listNumbers(match, 'YEAR')[0] ?? inferredYear
  if (Math.abs(year - inferredYear) > 50) return undefined
  const date = createDate(year)
  const isValid = date.month === month && date.day === (day ?? date.day)
  return isValid ? toCalendar(date, new GregorianCalendar()) : undefined
}

export function resolveNamedMonth(match: DateMatch) {
  const [day] = listNumbers(match, 'NUMBER', 'ORDINAL', 'MIDDLE')
  return resolveDayOfMonth(match, listNumbers(match, 'MONTH', 'HIJRI')[0], day)
}

export function resolveNumberedMonth(match: DateMatch) {
  // In "Tuesday three thirty" the numbers are a time of day.
  if (!match.isArabic) return hasSymbol(match, 'WEEKDAY') ? resolveWeekday(match) : undefined
  const numbers = listNumbers(match, 'NUMBER', 'ORDINAL', 'MIDDLE')
  return resolveDayOfMonth(match, numbers.at(-1), numbers.at(-2))
}

export function resolveDigits(match: DateMatch) {
  const parts = match.symbols.at(-1)?.value.split(/[/-]/).map(Number) ?? []
  const isYearFirst = (parts[0] ?? 0) > 31
  const [first = 0, second = 0, year] = isYearFirst ? parts.toReversed() : parts
  if (second > 12) return resolveDayOfMonth(match, first, second, year)
  const isAmbiguous = !match.isArabic && !isYearFirst && first <= 12 && first !== second
  return isAmbiguous ? undefined : resolveDayOfMonth(match, second, first, year)
}

export function resolveBareDay(match: DateMatch) {
  const [day = 0] = listNumbers(match, 'NUMBER', 'ORDINAL', 'MIDDLE')
  const isNextMonth = hasSymbol(match, 'MONTHS') ? hasSymbol(match, 'NEXT') : day < match.today.day
  const date = match.today.add({ months: isNextMonth ? 1 : 0 }).set({ day })
  return date.day === day ? date : undefined
}

export function resolveWeekday(match: DateMatch) {
  const [weekday = 0] = listNumbers(match, 'WEEKDAY')
  const findFrom = (date: CalendarDate) =>
    date.add({ days: (weekday - getDayOfWeek(date, 'en-US') + 7) % 7 })
  const nextWeek = startOfWeek(match.today, match.isArabic ? 'en-US' : 'en-GB').add({ weeks: 1 })
  const isNext = hasSymbol(match, 'NEXT')
  if (isNext && hasSymbol(match, 'WEEKS')) return findFrom(nextWeek)
  const date = findFrom(match.today.add({ days: 1 }))
  // On a Monday, "next Friday" can mean either of two Fridays. "This coming Friday" cannot.
  const isAmbiguous = isNext && !match.isArabic && date.compare(nextWeek) < 0
  return isAmbiguous ? undefined : date
}

export function resolveDuration(match: DateMatch) {
  const [count = 1] = listNumbers(match, 'NUMBER', 'DAYS', 'WEEKS', 'MONTHS')
  if (count === 0) return undefined
  if (hasSymbol(match, 'MONTHS')) return match.today.add({ months: count })
  return match.today.add({ days: hasSymbol(match, 'WEEKS') ? count * 7 : count })
}

export function resolveHours(match: DateMatch) {
  const dayCount = (listNumbers(match, 'NUMBER')[0] ?? 0) / 24
  return Number.isInteger(dayCount) ? match.today.add({ days: dayCount }) : undefined
}

export function resolvePeriodEnd(match: DateMatch) {
  const offset = hasSymbol(match, 'NEXT') ? 1 : 0
  return hasSymbol(match, 'YEARS')
    ? endOfYear(match.today.add({ years: offset }))
    : endOfMonth(match.today.add({ months: offset }))
}

export function resolveOffset(match: DateMatch) {
  return match.today.add({ days: listNumbers(match, 'OFFSET')[0] ?? 0 })
}

/** The number is a day of the month when that day has the weekday, and otherwise an hour. */
export function resolveNumberedWeekday(match: DateMatch) {
  const date = resolveBareDay(match)
  const isDay = date && getDayOfWeek(date, 'en-US') === listNumbers(match, 'WEEKDAY')[0]
  return isDay || (listNumbers(match, 'NUMBER')[0] ?? 0) > 12 ? date : resolveWeekday(match)
}

/** "Two weeks on Monday", "Friday week", "a week tomorrow". */
export function resolveWeeksFromDay(match: DateMatch) {
  const [weeks = 1] = listNumbers(match, 'NUMBER', 'WEEKS')
  return (hasSymbol(match, 'WEEKDAY') ? resolveWeekday(match) : resolveOffset(match))?.add({
    weeks,
  })
}

/** "Within the fortnight" has a length, while "within the week" may end on Friday. */
export function resolveDefiniteDuration(match: DateMatch) {
  return listNumbers(match, 'WEEKS')[0] ? resolveDuration(match) : undefined
}
