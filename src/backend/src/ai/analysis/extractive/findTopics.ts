import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import type { TopicCandidate } from '../candidates.ts'
import { FINALITY_CUES, RULING_CUES, VOTE_CALL_CUES } from './cues/decisions.ts'
import * as cues from './cues/meeting.ts'
import { countContentWords, listPreceding, matchCues, matchesAny } from './matching.ts'
import { isConcise } from './modality.ts'
import { readImpliedTopic } from './readImpliedTopic.ts'
import { findCueEnd, quoteTitle, type Announcement } from './topicTitle.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

/** A topic is announced at the start of a turn, after at most this many content words. */
const MAX_PRECEDING_WORD_COUNT = 4
/** In utterances: the greetings, the small talk between two topics, and one topic. */
const OPENING_LENGTH = 14
const BREAK_LENGTH = 6
const TYPICAL_TOPIC_LENGTH = 20
const CLAUSE_START = /^(we|i|it|they|you|that|this|to|us|maybe|probably|about)\b/i

/** «البند الثاني، عقد الصيانة», "moving on to the budget". */
function readAnnouncedTopic(utterance: Utterance, next?: Utterance): Announcement | undefined {
  const matches = matchCues(utterance, cues.TOPIC_CUES)
  const [first] = matches
  if (!first || countContentWords(utterance, 0, first.startIndex) > MAX_PRECEDING_WORD_COUNT) return
  if (hasCue(slicePhrase(utterance, 0, first.startIndex), cues.MODAL_CUES)) return
  const isOtherItem =
    matchesAny(utterance, RULING_CUES, cues.NEXT_MEETING_CUES, VOTE_CALL_CUES) ||
    (matchesAny(utterance, FINALITY_CUES) && countContentWords(utterance, 0, first.startIndex) > 0)
  if (isOtherItem && !/بند|نقطه|فقره|item/.test(utterance.folded)) return
  const startIndex = findCueEnd(matches) ?? 0
  const hasTitle = countContentWords(utterance, startIndex) > 0
  const source = hasTitle ? utterance : next
  if (!source || !isConcise(source)) return
  if (!hasTitle && (source.isQuestion || countContentWords(utterance, 0, first.startIndex) > 1))
    return
  return { text: quoteTitle(source, hasTitle ? startIndex : 0), source }
}

/** `taskUtterances` state the actions. `openers` are the utterances that announce the topics. */
export function findTopics(
  utterances: readonly Utterance[],
  taskUtterances: ReadonlySet<Utterance>
) {
  const announcements = utterances.map((utterance, index) =>
    readAnnouncedTopic(utterance, utterances[index + 1])
  )
  const topics: TopicCandidate[] = []
  const openers = new Set<Utterance>()
  let lastIndex = -1
  utterances.forEach((utterance, index) => {
    const later = announcements.slice(index + 1, index + 1 + TYPICAL_TOPIC_LENGTH)
    const followingCount = later.some(Boolean) ? later.findIndex(Boolean) : later.length
    const topic =
      announcements[index] ??
      readImpliedTopic({
        source: utterance,
        preceding: listPreceding(utterances, index, Math.min(BREAK_LENGTH, index - lastIndex - 1)),
        following: utterances.slice(index + 1, index + 1 + followingCount),
        isOpening: lastIndex < 0 && index < OPENING_LENGTH,
        chair: utterances[Math.max(0, lastIndex)]?.speaker,
        taskUtterances,
      })
    if (!topic || CLAUSE_START.test(topic.text)) return
    lastIndex = index
    openers.add(utterance)
    topics.push({
      text: topic.text,
      isOtherBusiness: matchesAny(topic.source, cues.OTHER_BUSINESS_CUES) || undefined,
      segmentIndexes: listSegmentIndexes(utterance, topic.source),
    })
  })
  return { topics, openers }
}
