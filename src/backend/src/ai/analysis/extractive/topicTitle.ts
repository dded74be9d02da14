import type { CueMatch } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { STATUS_QUESTION_CUES } from './cues/meeting.ts'
import { countContentWords, followsPunctuation, matchCues } from './matching.ts'
import { quoteWords, removePreposition } from './quote.ts'
import type { Utterance } from './utterances.ts'

const MAX_TITLE_WORD_COUNT = 12
const HANDOVER_WORD = /^(|ا?تفضلي?|you|your|go|can|this|that's|over|what|where|how|عندك|شو|وش|ايش)$/
const CLAUSE_WORD = /^(يا|ا?تفضلي?|وش|شو|ايش|شنو|شلون|احنا|انا|ترا|تري|i|we|we've|it's|what's)$/
/** The function words that a noun phrase may hold. */
const LINKING_WORD = /^(ال|في|ديال|بتاع|حق|مال|تبع|اللي|the|of|for|and|at|on|our)$/
/** The last word of a cue whose object takes «ب» or «ل». */
const PREPOSITIONAL_WORD =
  /^[ولسبهحم]{0,2}ن(?!قطه|شوف|د$|دنا|قطتنا|مره|مبر)|نسبه$|^(يتعلق|اعمالنا|الاعمال|الان|الحين|اولا|هلا|هلق|هسه|دلوقتي|دابا|توا|بقي)$/

export interface Announcement {
  text: string
  source: Utterance
}

/** The end of the first run of adjacent matches, as in «ننتقل إلى البند الثاني». */
export function findCueEnd(matches: readonly CueMatch[]): number | undefined {
  return matches.reduce(
    (endIndex, match) => (match.startIndex - (endIndex ?? 0) <= 1 ? match.endIndex : endIndex),
    matches[0]?.endIndex
  )
}

/**
 * The title ends at a handover to a speaker or at another clause. With `isNounPhrase` it also ends
 * at the first function word, since no cue shows that the words after it belong to the title.
 */
export function quoteTitle(utterance: Utterance, startIndex: number, isNounPhrase = false): string {
  const { tokens } = utterance
  const questionStarts = matchCues(utterance, STATUS_QUESTION_CUES).map((cue) => cue.startIndex)
  const endIndex = tokens.findIndex(({ name, value }, index) => {
    if (index < startIndex) return false
    if (isNounPhrase && (name ?? (isFunctionWord(value) && !LINKING_WORD.test(value)))) return true
    if (countContentWords(utterance, startIndex, index) === 0) return false
    return (
      (name !== undefined && HANDOVER_WORD.test(tokens[index + 1]?.value ?? '')) ||
      CLAUSE_WORD.test(value) ||
      questionStarts.includes(index) ||
      followsPunctuation(utterance, index) ||
      index - startIndex >= MAX_TITLE_WORD_COUNT
    )
  })
  const articleCount = tokens[startIndex]?.value === 'the' ? 1 : 0
  const title = quoteWords(
    utterance,
    startIndex + articleCount,
    endIndex < 0 ? undefined : endIndex
  )
  const followsVerb = PREPOSITIONAL_WORD.test(tokens[startIndex - 1]?.value ?? '')
  const hasPreposition = isNounPhrase
    ? title.startsWith('لل') || (followsVerb && /^[بع]ال/.test(title))
    : followsVerb
  return hasPreposition ? removePreposition(title).replace(/^ع(?=ال\S{3})/, '') : title
}
