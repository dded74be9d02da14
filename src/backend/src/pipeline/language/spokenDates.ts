import { getDayOfWeek, parseDate } from '@internationalized/date'
import { findCues } from './cues.ts'
import { DATE_RULES } from './dateRules.ts'
import { convertToDateSymbols, mayHoldDate } from './dateSymbols.ts'
import { isArabic, parsePhrase, type TextSpan } from './phrase.ts'

export interface SpokenDate extends TextSpan {
  /** False for a period such as "next week". */
  isSpecific: boolean
  isPast: boolean
  isBareWeekday: boolean
  /** Returns `YYYY-MM-DD`, or undefined when the words are ambiguous or contradict each other. */
  resolve(meetingDate: string): string | undefined
}

const COMPILED_RULES = DATE_RULES.map(({ pattern, resolve }) => ({
  pattern: new RegExp(`(?<![^ ])${pattern}`, 'g'),
  resolve,
}))

/** Returns the date expressions of `text` in spoken order. */
export function findSpokenDates(text: string): SpokenDate[] {
  const phrase = parsePhrase(text)
  if (!mayHoldDate(phrase)) return []
  const { tokens, folded } = convertToDateSymbols(phrase)
  const symbolPhrase = { tokens, folded: `${folded} ` }
  const claimedTokens = new Set<TextSpan>()
  const dates: SpokenDate[] = []
  for (const { pattern, resolve } of COMPILED_RULES) {
    for (const { startIndex, endIndex } of findCues(symbolPhrase, pattern)) {
      const symbols = tokens.slice(startIndex, endIndex)
      if (symbols.some((symbol) => claimedTokens.has(symbol))) continue
      symbols.forEach((symbol) => claimedTokens.add(symbol))
      const weekday = symbols.find((symbol) => symbol.value === 'WEEKDAY')?.number
      dates.push({
        start: symbols[0]?.start ?? 0,
        end: symbols.at(-1)?.end ?? 0,
        isSpecific: resolve !== undefined,
        isPast: symbols.some((symbol) => symbol.value === 'PAST'),
        isBareWeekday: weekday !== undefined && symbols.length === 1,
        resolve(meetingDate) {
          const date = resolve?.({
            symbols,
            today: parseDate(meetingDate),
            isArabic: isArabic(text),
          })
          if (date && weekday !== undefined && getDayOfWeek(date, 'en-US') !== weekday) return
          return date?.toString()
        },
      })
    }
  }
  return dates.sort((first, second) => first.start - second.start)
}

/** Returns the one day that `text` names, or undefined when it names none or several. */
export function resolveSpokenDate(text: string, meetingDate: string): string | undefined {
  const specificDates = findSpokenDates(text).filter((date) => date.isSpecific)
  const dates = new Set(specificDates.map((date) => date.resolve(meetingDate)))
  return dates.size === 1 ? [...dates][0] : undefined
}
