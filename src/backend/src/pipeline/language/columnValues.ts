import { listChoices, parseValue } from '@tadween/domain/minutes/values.ts'
import type { Choice, Column } from '@tadween/domain/templates/types.ts'
import { compilePhrases, findCues, hasCue } from './cues.ts'
import { parsePhrase, slicePhrase } from './phrase.ts'
import { NEGATION_CUES } from './procedureCues.ts'
import { collapseNumbers } from './spokenNumbers.ts'

/** The cues of a column or choice, with its label in both languages. */
export function compileLabelCues({ label, cues }: Pick<Choice, 'label' | 'cues'>): RegExp {
  return compilePhrases([label.ar, label.en, ...(cues?.ar ?? []), ...(cues?.en ?? [])])
}

/** Returns the values of the choices that `text` states without negation, in spoken order. */
export function findSpokenChoices(column: Column, text: string): string[] {
  const phrase = parsePhrase(text)
  const matches = listChoices(column).flatMap((choice) =>
    findCues(phrase, compileLabelCues(choice)).map((match) => ({ ...match, value: choice.value }))
  )
  return matches
    .filter(({ startIndex, endIndex }) => {
      const isInsideLongerMatch = matches.some(
        (other) =>
          other.startIndex <= startIndex &&
          other.endIndex >= endIndex &&
          other.endIndex - other.startIndex > endIndex - startIndex
      )
      const precedingWord = slicePhrase(phrase, startIndex - 1, startIndex)
      return !isInsideLongerMatch && !hasCue(precedingWord, NEGATION_CUES)
    })
    .sort((first, second) => first.startIndex - second.startIndex)
    .map((match) => match.value)
}

/** Returns each number of `text` as a canonical `money` value, with a currency only if spoken. */
export function findSpokenAmounts(text: string): string[] {
  const { tokens } = collapseNumbers(parsePhrase(text))
  const getText = (index: number) => text.slice(tokens[index]?.start ?? 0, tokens[index]?.end ?? 0)
  return tokens.flatMap(({ number }, index) => {
    if (number === undefined) return []
    const units = [
      `${getText(index + 1)} ${getText(index + 2)}`,
      getText(index + 1),
      getText(index - 1),
    ]
    const amounts = units
      .filter((unit) => /^\D+$/.test(unit.trim()))
      .map((unit) => parseValue({ type: 'money' }, `${number} ${unit}`))
    return amounts.find((amount) => 'value' in amount)?.value ?? String(number)
  })
}
