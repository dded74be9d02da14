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

interface DateRule {
  /** A regular expression over the symbols of `convertToDateSymbols`, each followed by a space. */
  pattern: string
  /** Absent when the words name a period and not a day. */
  resolve?: (match: DateMatch) => CalendarDate | undefined
}

/** A date spoken without a year is in the past when it is at most this many days ago. */
const MAX_PAST_DAY_COUNT = 90

const LINK = '(OF |THE )'
const LINKS = '(OF |THE |WITHIN )*'
const DAY = '(NUMBER |ORDINAL |MIDDLE )'
const WEEKDAY = `(WEEKDAY (NEXT )?(${LINK}|DAYS )*)?`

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

function resolveNamedMonth(match: DateMatch) {
  const [day] = listNumbers(match, 'NUMBER', 'ORDINAL', 'MIDDLE')
  return resolveDayOfMonth(match, listNumbers(match, 'MONTH', 'HIJRI')[0], day)
}

function resolveNumberedMonth(match: DateMatch) {
  // In "Tuesday three thirty" the numbers are a time of day.
  if (!match.isArabic) return hasSymbol(match, 'WEEKDAY') ? resolveWeekday(match) : undefined
  const numbers = listNumbers(match, 'NUMBER', 'ORDINAL', 'MIDDLE')
  return resolveDayOfMonth(match, numbers.at(-1), numbers.at(-2))
}

function resolveDigits(match: DateMatch) {
  const parts = match.symbols.at(-1)?.value.split(/[/-]/).map(Number) ?? []
  const isYearFirst = (parts[0] ?? 0) > 31
  const [first = 0, second = 0, year] = isYearFirst ? parts.toReversed() : parts
  if (second > 12) return resolveDayOfMonth(match, first, second, year)
  const isAmbiguous = !match.isArabic && !isYearFirst && first <= 12 && first !== second
  return isAmbiguous ? undefined : resolveDayOfMonth(match, second, first, year)
}

function resolveBareDay(match: DateMatch) {
  const [day = 0] = listNumbers(match, 'NUMBER', 'ORDINAL', 'MIDDLE')
  const isNextMonth = hasSymbol(match, 'MONTHS') ? hasSymbol(match, 'NEXT') : day < match.today.day
  const date = match.today.add({ months: isNextMonth ? 1 : 0 }).set({ day })
  return date.day === day ? date : undefined
}

function resolveWeekday(match: DateMatch) {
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

function resolveDuration(match: DateMatch) {
  const [count = 1] = listNumbers(match, 'NUMBER', 'DAYS', 'WEEKS', 'MONTHS')
  if (count === 0) return undefined
  if (hasSymbol(match, 'MONTHS')) return match.today.add({ months: count })
  return match.today.add({ days: hasSymbol(match, 'WEEKS') ? count * 7 : count })
}

function resolveHours(match: DateMatch) {
  const dayCount = (listNumbers(match, 'NUMBER')[0] ?? 0) / 24
  return Number.isInteger(dayCount) ? match.today.add({ days: dayCount }) : undefined
}

function resolvePeriodEnd(match: DateMatch) {
  const offset = hasSymbol(match, 'NEXT') ? 1 : 0
  return hasSymbol(match, 'YEARS')
    ? endOfYear(match.today.add({ years: offset }))
    : endOfMonth(match.today.add({ months: offset }))
}

function resolveOffset(match: DateMatch) {
  return match.today.add({ days: listNumbers(match, 'OFFSET')[0] ?? 0 })
}

/** The number is a day of the month when that day has the weekday, and otherwise an hour. */
function resolveNumberedWeekday(match: DateMatch) {
  const date = resolveBareDay(match)
  const isDay = date && getDayOfWeek(date, 'en-US') === listNumbers(match, 'WEEKDAY')[0]
  return isDay || (listNumbers(match, 'NUMBER')[0] ?? 0) > 12 ? date : resolveWeekday(match)
}

/** "Two weeks on Monday", "Friday week", "a week tomorrow". */
function resolveWeeksFromDay(match: DateMatch) {
  const [weeks = 1] = listNumbers(match, 'NUMBER', 'WEEKS')
  return (hasSymbol(match, 'WEEKDAY') ? resolveWeekday(match) : resolveOffset(match))?.add({
    weeks,
  })
}

const ANY_DATE = '(WEEKDAY|OFFSET|TODAY|MONTH|HIJRI|WEEKS|DAYS|ORDINAL|EVERY)'
const DURATION = `(NUMBER |a )?${LINK}?(DAYS |WEEKS |MONTHS )`

const DURATION_ANSWER_TAIL = `$|و[بهح]?[يتان](?!ل|حنا|نا |نت|ص)\\S|وب[^ا]|بالكتير|[بت]?[يت]كفي|كافي|كفايه|tops|max|at most|should|would do|and (i'll|it|you)`

/** In order of precedence: an earlier rule claims its words. */
export const DATE_RULES: readonly DateRule[] = [
  // Habits, ranges and days counted from another day contain a date that is not the one meant.
  { pattern: `(EVERY |following )WEEKDAY ` },
  { pattern: `WEEKS ORDINAL ${LINK}+(MONTHS (NEXT |NUMBER |MONTH |HIJRI )?|MONTH |HIJRI )` },
  { pattern: `${LINK}?ORDINAL WEEKDAY ${LINKS}(NEXT )?(MONTH |MONTHS )` },
  {
    pattern: `WITHIN ${DURATION}((or |او |ولا )(NUMBER |DAYS |WEEKS |MONTHS |so )|ونصف? |MIDDLE |and a half |NUMBER $)`,
  },
  { pattern: `(قبل |WITHIN )(DAYS )?WEEKDAY (NEXT )?(NUMBER )?(DAYS |WEEKS )(?!NUMBER |NEXT )` },
  { pattern: `${WEEKDAY}(\\d+/\\d+(/\\d+)?|\\d+-\\d+-\\d+) `, resolve: resolveDigits },
  {
    pattern: `${WEEKDAY}${DAY}${LINK}*(MONTHS )?(MONTH |HIJRI )((YEARS )?YEAR )?`,
    resolve: resolveNamedMonth,
  },
  { pattern: `${WEEKDAY}MONTH ${LINK}?${DAY}(YEAR )?`, resolve: resolveNamedMonth },
  { pattern: `END ${LINKS}(MONTHS ${LINK}?)?(MONTH |HIJRI )(YEAR )?`, resolve: resolveNamedMonth },
  { pattern: `${WEEKDAY}(${DAY}|END )${LINK}*MONTHS NUMBER `, resolve: resolveNumberedMonth },
  {
    pattern: `((NEXT )?WEEKDAY (NEXT )?|DAYS |ب?تاريخ |قبل |لغايه |لحد |اقصاه |حتي )NUMBER NUMBER `,
    resolve: resolveNumberedMonth,
  },
  {
    pattern: `(PAST (WEEKDAY |WEEKS |MONTHS )|(END ${LINKS})?(WEEKDAY |DAYS |WEEKS |MONTHS )PAST )`,
  },
  {
    pattern: `END ${LINKS}(NEXT )?(MONTHS |YEARS )(NEXT )?(?!الدراسي|المالي)`,
    resolve: resolvePeriodEnd,
  },
  {
    pattern: `(WEEKDAY ${LINKS}WEEKS |WEEKDAY |WEEKS )(after |before |WITHIN (?=NEXT )|اللي (WITHIN |بعد\\S* |قبل\\S* ))(NEXT |${LINK}|that )?(?!lunch |noon |NUMBER |we |close )`,
  },
  { pattern: `${WEEKDAY}${DAY}THIS_MONTH `, resolve: resolveBareDay },
  { pattern: `WEEKDAY NUMBER (?=الساعه |at )`, resolve: resolveBareDay },
  { pattern: `(?<!NEXT )WEEKDAY NUMBER $`, resolve: resolveNumberedWeekday },
  { pattern: `WITHIN (NUMBER |a )?WEEKS (DAYS )?WEEKDAY `, resolve: resolveDuration },
  { pattern: `WITHIN NUMBER HOURS `, resolve: resolveHours },
  { pattern: `(MONTHS END |MONTH_END )`, resolve: resolvePeriodEnd },
  { pattern: `(WITHIN )?(NUMBER )?WORKDAYS (FROM_NOW )?` },
  { pattern: `(WITHIN )?${DURATION}(NUMBER )?FROM_NOW `, resolve: resolveDuration },
  {
    pattern: `FROM_NOW (ل |الي |لحد )?${DURATION}(?!NEXT |WEEKDAY |NUMBER )`,
    resolve: resolveDuration,
  },
  // «أسبوعين وتكون جاهزة» answers "how long do you need?".
  {
    pattern: `^(NUMBER |a )?(DAYS |WEEKS |MONTHS )(?=${DURATION_ANSWER_TAIL})`,
    resolve: resolveDuration,
  },
  {
    pattern: `((NUMBER |a |^)WEEKS ((on |from )WEEKDAY |(from )?OFFSET |TODAY )|(?<=by |for )WEEKDAY WEEKS $)`,
    resolve: resolveWeeksFromDay,
  },
  {
    pattern: `(WITHIN ${DURATION}|(NUMBER |a )(DAYS |WEEKS ))(OF |from |after |before |on |قبل )(?!most |latest )\\S+ `,
  },
  {
    pattern: `WITHIN THE (WEEKS |MONTHS )`,
    resolve: (match) => (listNumbers(match, 'WEEKS')[0] ? resolveDuration(match) : undefined),
  },
  {
    pattern: `WITHIN (${LINK}NEXT (?=NUMBER ))?${DURATION}(?!NEXT |MONTH |HIJRI |WEEKDAY )`,
    resolve: resolveDuration,
  },
  {
    pattern: `${WEEKDAY}((ORDINAL |MIDDLE )(DAYS )?${LINK}*|NUMBER ${LINK}+)(NEXT )?MONTHS (NEXT )?`,
    resolve: resolveBareDay,
  },
  { pattern: `WEEKDAY (${LINK}${DAY}|ORDINAL (?!thing |شي|حاجه ))`, resolve: resolveBareDay },
  {
    pattern: `((?<=^|(by|on|before|until|till|for|due|than|deadline|say|that|that's|is|it) )${LINK}|(?<=(by|before|till) ))ORDINAL (?!(?!(at|please|then|and|so|if|latest|itself|okay|ok|yeah|but|sir|madam|thanks|i|i'll|we|we'll|you|to|for|with|without|works|suits|would|should) )[a-z])(?!WEEKS |MONTHS |DAYS |YEARS )`,
    resolve: resolveBareDay,
  },
  { pattern: `(?<!NUMBER )(DAYS |ب?تاريخ )NUMBER (MONTHS (NEXT )?)?`, resolve: resolveBareDay },
  { pattern: `WEEKDAY ${LINKS}(NEXT WEEKS |WEEKS NEXT )`, resolve: resolveWeekday },
  { pattern: `(NEXT WEEKS |WEEKS NEXT )(on |by |DAYS )?WEEKDAY `, resolve: resolveWeekday },
  { pattern: `OFFSET (WEEKDAY )?`, resolve: resolveOffset },
  { pattern: `(?<!TODAY )(NEXT )?WEEKDAY (NEXT )?`, resolve: resolveWeekday },
  { pattern: `TODAY (on )?WEEKDAY `, resolve: resolveWeekday },
  { pattern: `TODAY (?!OFFSET |ORDINAL )`, resolve: resolveOffset },
  { pattern: `SAME_DAY (?<!${ANY_DATE}.*)(?!.*${ANY_DATE})`, resolve: resolveOffset },
  { pattern: `(END ${LINKS})?(NEXT (WEEKS |MONTHS )|(WEEKS |MONTHS )NEXT )` },
  { pattern: `(END ${LINKS}|${LINK})WEEKS ` },
]
