import { detectTextDirection } from '@tadween/domain/text/direction.ts'
import { isNamedSpeaker, isTitle, keepHeardNameWords } from '../language/names.ts'
import { isFunctionWord } from '../language/functionWords.ts'
import { isGivenName } from '../language/givenNames.ts'
import { parsePhrase } from '../language/phrase.ts'
import { findSpokenDates, resolveSpokenDate } from '../language/spokenDates.ts'
import { collapseNumbers } from '../language/spokenNumbers.ts'
import { findSpokenTimes } from '../language/spokenTimes.ts'
import { collectStems, countSharedStems } from '../language/stems.ts'
import type { Source } from './source.ts'

/** Formal Arabic written from dialect keeps few of the spoken words, so the bar is low. */
const MIN_SHARED_STEM_RATIO = 0.15

/** A number at either end could be part of a longer one in the source. */
function isQuoted(text: string, source: Source): boolean {
  return (
    source.contextText.toLowerCase().includes(text.toLowerCase().replace(/(?<=\D)\.$/, '')) &&
    !/^\p{N}|\p{N}$/u.test(text)
  )
}

/** Whether `text` is about what `source` says. A translation cannot be compared, and passes. */
export function isRelatedText(text: string, source: Source): boolean {
  if (!text.trim()) return false
  if (isQuoted(text, source)) return true
  if (detectTextDirection(text) !== detectTextDirection(source.contextText)) return true
  const stems = collectStems(text)
  const sharedCount = countSharedStems(stems, collectStems(source.contextText))
  return sharedCount > 0 && sharedCount >= stems.size * MIN_SHARED_STEM_RATIO
}

/** Includes the parts of a token such as `10:30` or `12/3`. */
function listNumbers(text: string): number[] {
  return collapseNumbers(parsePhrase(text)).tokens.flatMap(
    ({ number, value }) => number ?? (/^\d/.test(value) ? value.split(/\D+/).map(Number) : [])
  )
}

export function isNumberSpoken(number: number, source: Source): boolean {
  return source.contextText.split('\n').some((line) => listNumbers(line).includes(number))
}

/** Returns the words of `name` that were heard in, or are a speaker of, the context. */
export function keepSupportedName(name: string | undefined, source: Source): string | undefined {
  if (!name) return undefined
  const heardText = [source.contextText, ...source.contextSpeakers.filter(isNamedSpeaker)].join(' ')
  return keepHeardNameWords(name, heardText) || undefined
}

export function resolveSupportedDate(spokenDate: string, source: Source, meetingDate: string) {
  const date = resolveSpokenDate(spokenDate, meetingDate)
  const isSpoken = (text: string) =>
    findSpokenDates(text).some((heard) => heard.resolve(meetingDate) === date)
  return date && [source.text, ...source.contextText.split('\n')].some(isSpoken) ? date : undefined
}

export function resolveSupportedTime(spokenTime: string, source: Source): string | undefined {
  const time = findSpokenTimes(spokenTime).at(-1)
  return time && [source.text, source.contextText].flatMap(findSpokenTimes).includes(time)
    ? time
    : undefined
}

function listNameWords(text: string): string[] {
  const words = parsePhrase(text).tokens.map((token) => token.value)
  return words.filter(
    (word, index) =>
      isGivenName(word) ||
      (isTitle(words[index - 1] ?? '') && !isFunctionWord(word) && !/^(ال|[وبل])/.test(word))
  )
}

/** Whether every name, number and date in `text` is in or beside its source. */
export function hasSupportedFacts(text: string, source: Source, meetingDate: string): boolean {
  if (isQuoted(text, source)) return true
  return (
    // One and two are also written as an article or a dual ending.
    listNumbers(text).every(
      (number) => [1, 2].includes(number) || isNumberSpoken(number, source)
    ) &&
    listNameWords(text).every((word) => keepSupportedName(word, source)) &&
    findSpokenDates(text).every(
      (date) =>
        !date.resolve(meetingDate) ||
        resolveSupportedDate(text.slice(date.start, date.end), source, meetingDate)
    )
  )
}

/** Returns `value` when the source supports it. A field, unlike running text, is never guessed. */
export function keepSupportedField(value: string | undefined, source: Source, meetingDate: string) {
  return value && isRelatedText(value, source) && hasSupportedFacts(value, source, meetingDate)
    ? value.trim()
    : undefined
}
