import { findCues } from '#src/pipeline/language/cues.ts'
import { isArabic, slicePhrase, type Phrase } from '#src/pipeline/language/phrase.ts'
import { findNumbers } from '#src/pipeline/language/spokenNumbers.ts'
import { collectStems } from '#src/pipeline/language/stems.ts'
import { LEAD_IN_CUES, TRAILING_CUES } from './cues/discourse.ts'
import { countLeadingTokens } from './matching.ts'
import type { Utterance } from './utterances.ts'

const HESITATION_PATTERN =
  /[,،]? (?:u[mh]+|erm?|[mh]m+|يعني(?=[,،])|(?<= و )يعني|[اإ]?مم+)[,،]?(?= )/giu
const STUTTER_PATTERN = /(?<![^ ])(\p{L}+(?:['’ ]\p{L}+)?)(?:[,،]? \1)+(?![^ ,،.])/giu

/** As in "twenty twenty", and «بيت بيت» (house by house). */
function isMeaningfulRepetition(word: string): boolean {
  const isDistributive = /^(?!ال)[ء-ي]{3,5}$/.test(word) && collectStems(word).size > 0
  return isDistributive || findNumbers(word).length > 0
}

/** The index from which consecutive matches of `cues` cover the rest of `phrase`. */
export function findTrailingIndex(phrase: Phrase, cues: RegExp): number {
  return findCues(phrase, cues).reduceRight(
    (index, match) => (match.endIndex === index ? match.startIndex : index),
    phrase.tokens.length
  )
}

/** The words in their original spelling, without lead-ins, hesitations and closing courtesies. */
export function quoteWords(utterance: Utterance, startIndex = 0, endIndex?: number): string {
  const phrase = slicePhrase(utterance, startIndex, endIndex)
  const first = phrase.tokens[countLeadingTokens(phrase, LEAD_IN_CUES)]
  const last = phrase.tokens[findTrailingIndex(phrase, TRAILING_CUES) - 1]
  if (!first || !last) return ''
  return utterance.text
    .slice(first.start, last.end)
    .replace(/\s+/g, ' ')
    .replace(HESITATION_PATTERN, '')
    .replace(STUTTER_PATTERN, (stutter, word) => (isMeaningfulRepetition(word) ? stutter : word))
    .replace(
      /^و(?=ال(?!د)|[يتن]\S{3}|قرر|اتفق|وافق|لازم|مطلوب|عايز|محتاج|خاص|بدنا|بدها|عند|انا|أنا|في )(?!تير)/,
      ''
    )
    .replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase())
}

export function quoteSentence(utterance: Utterance, startIndex = 0, endIndex?: number): string {
  const words = quoteWords(utterance, startIndex, endIndex)
  const questionMark = isArabic(words) ? '؟' : '?'
  return (
    words && words + (utterance.isQuestion && startIndex === 0 && !endIndex ? questionMark : '.')
  )
}

/** Removes the preposition that ties a quote to its cue, as in «يكلف فهد بإعداد…». */
export function removePreposition(quote: string): string {
  return quote.replace(/^لل/, 'ال').replace(/^[بل]\p{M}*(?:ـ? |(?=\S{3}|ال))/u, '')
}
