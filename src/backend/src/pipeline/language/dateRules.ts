import type { CalendarDate } from '@internationalized/date'
import {
  resolveBareDay,
  resolveDefiniteDuration,
  resolveDigits,
  resolveDuration,
  resolveHours,
  resolveNamedMonth,
  resolveNumberedMonth,
  resolveNumberedWeekday,
  resolveOffset,
  resolvePeriodEnd,
  resolveWeekday,
  resolveWeeksFromDay,
  type DateMatch,
} from './dateResolvers.ts'

interface DateRule {
  /** A regular expression over the symbols of `convertToDateSymbols`, each followed by a space. */
  pattern: string
  /** Absent when the words name a period and not a day. */
  resolve?: (match: DateMatch) => CalendarDate | undefined
}

const LINK = '(OF |THE )'
const LINKS = '(OF |THE |WITHIN )*'
const DAY = '(NUMBER |ORDINAL |MIDDLE )'
const WEEKDAY = `(WEEKDAY (NEXT )?(${LINK}|DAYS )*)?`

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
    resolve: resolveDefiniteDuration,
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
    pattern: `((?<=^|(by|on|before|until|till|up to|for|due|than|deadline|say|that|that's|is|it) )${LINK}|(?<=(by|before|till) ))ORDINAL (?!(?!(at|please|then|and|so|if|latest|itself|okay|ok|yeah|but|sir|madam|thanks|i|i'll|we|we'll|you|to|for|with|without|works|suits|would|should) )[a-z])(?!WEEKS |MONTHS |DAYS |YEARS )`,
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
