import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import type { TopicCandidate } from '../candidates.ts'
import { RULING_CUES, VOTE_CALL_CUES } from './cues/decisions.ts'
import { MODAL_CUES, NEXT_MEETING_CUES, OTHER_BUSINESS_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { countContentWords, followsPunctuation, matchCues, matchesAny } from './matching.ts'
import { isConcise } from './modality.ts'
import { quoteWords, removePreposition } from './quote.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

const MAX_TOPIC_WORD_COUNT = 12
/** A topic is announced at the start of a turn, after at most this many content words. */
const MAX_PRECEDING_WORD_COUNT = 3

/** The topic ends where the chair hands over to a speaker or starts another clause. */
function quoteTopic(utterance: Utterance, startIndex: number): string {
  const { tokens } = utterance
  const endIndex = tokens.findIndex((token, index) => {
    if (index <= startIndex || countContentWords(utterance, startIndex, index) === 0) return false
    const isHandover =
      token.name &&
      /^(|ا?تفضلي?|you|your|go|can|this|that's|over|what|where|how|عندك|شو|وش|ايش)$/.test(
        tokens[index + 1]?.value ?? ''
      )
    return (
      isHandover ||
      /^(يا|ا?تفضلي?)$/.test(token.value) ||
      followsPunctuation(utterance, index) ||
      index - startIndex >= MAX_TOPIC_WORD_COUNT
    )
  })
  const articleCount = tokens[startIndex]?.value === 'the' ? 1 : 0
  return quoteWords(utterance, startIndex + articleCount, endIndex < 0 ? undefined : endIndex)
}

export function findTopics(utterances: readonly Utterance[]): TopicCandidate[] {
  return utterances.flatMap((utterance, index) => {
    const [first, ...others] = matchCues(utterance, TOPIC_CUES)
    if (!first || countContentWords(utterance, 0, first.startIndex) > MAX_PRECEDING_WORD_COUNT)
      return []
    if (hasCue(slicePhrase(utterance, 0, first.startIndex), MODAL_CUES)) return []
    if (
      matchesAny(utterance, RULING_CUES, NEXT_MEETING_CUES, VOTE_CALL_CUES) &&
      !/بند|item/.test(utterance.folded)
    )
      return []
    const { endIndex } = others.reduce(
      (last, match) => (match.startIndex - last.endIndex <= 1 ? match : last),
      first
    )
    const hasTopic = countContentWords(utterance, endIndex) > 0
    const source = hasTopic ? utterance : utterances[index + 1]
    if (!source || !isConcise(source) || (!hasTopic && source.isQuestion)) return []
    const quote = quoteTopic(source, hasTopic ? endIndex : 0)
    const followsVerb =
      hasTopic &&
      /^[ولسبهحم]?ن(?!قطه)|نسبه$|^(يتعلق|اعمالنا|الان|الحين|اولا|هلا|هلق|هسه|دلوقتي|دابا|توا|بقي)$/.test(
        utterance.tokens[endIndex - 1]?.value ?? ''
      )
    return {
      text: followsVerb ? removePreposition(quote) : quote,
      isOtherBusiness: matchesAny(source, OTHER_BUSINESS_CUES) || undefined,
      segmentIndexes: listSegmentIndexes(utterance, source),
    }
  })
}
