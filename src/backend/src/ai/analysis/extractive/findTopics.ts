import { hasCue, type CueMatch } from '#src/pipeline/language/cues.ts'
import { isArabic, parsePhrase, slicePhrase } from '#src/pipeline/language/phrase.ts'
import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import type { TopicCandidate } from '../candidates.ts'
import {
  ADOPTION_CUES,
  CLOSURE_CUES,
  DECISION_WORD_CUES,
  RULING_CUES,
  VOTE_CALL_CUES,
} from './cues/decisions.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import * as cues from './cues/meeting.ts'
import { countContentWords, listPreceding, matchCues, matchesAny, sumWeights } from './matching.ts'
import { isConcise, isHesitant } from './modality.ts'
import { quoteTitle } from './topicTitle.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

/** A topic is announced at the start of a turn, after at most this many content words. */
const MAX_PRECEDING_WORD_COUNT = 3
const MAX_IMPLIED_TITLE_STEM_COUNT = 5
const MIN_IMPLIED_TOPIC_WEIGHT = 3
/** In utterances: the greetings, the small talk between two topics, and one topic. */
const OPENING_LENGTH = 14
const BREAK_LENGTH = 6
const MIN_TOPIC_LENGTH = 4
const TYPICAL_TOPIC_LENGTH = 20
const CLAUSE_START = /^(we|i|it|they|you|that|this|to|us|maybe|probably|about)\b/i

interface Announcement {
  text: string
  source: Utterance
}

/** The end of the first run of adjacent matches, as in «ننتقل إلى البند الثاني». */
function findCueEnd(matches: readonly CueMatch[]): number | undefined {
  return matches.reduce(
    (endIndex, match) => (match.startIndex - (endIndex ?? 0) <= 1 ? match.endIndex : endIndex),
    matches[0]?.endIndex
  )
}

/** «البند الثاني، عقد الصيانة», "moving on to the budget". */
function readAnnouncedTopic(utterance: Utterance, next?: Utterance): Announcement | undefined {
  const matches = matchCues(utterance, cues.TOPIC_CUES)
  const [first] = matches
  if (!first || countContentWords(utterance, 0, first.startIndex) > MAX_PRECEDING_WORD_COUNT) return
  if (hasCue(slicePhrase(utterance, 0, first.startIndex), cues.MODAL_CUES)) return
  const isOtherItem = matchesAny(utterance, RULING_CUES, cues.NEXT_MEETING_CUES, VOTE_CALL_CUES)
  if (isOtherItem && !/بند|item/.test(utterance.folded)) return
  const startIndex = findCueEnd(matches) ?? 0
  const hasTitle = countContentWords(utterance, startIndex) > 0
  const source = hasTitle ? utterance : next
  if (!source || !isConcise(source) || (!hasTitle && source.isQuestion)) return
  return { text: quoteTitle(source, hasTitle ? startIndex : 0), source }
}

/** «هسه الكهربائيات», "So, the freezer": a new noun phrase at a break, on which the talk stays. */
function readImpliedTopic(
  source: Utterance,
  preceding: readonly Utterance[],
  following: readonly Utterance[]
): Announcement | undefined {
  if (!isConcise(source) || isHesitant(source)) return
  if (matchesAny(source, RULING_CUES, CLOSURE_CUES, DECISION_WORD_CUES, cues.NEXT_MEETING_CUES))
    return
  const cueEnd = findCueEnd(matchCues(source, cues.TRANSITION_CUES))
  const [question] = matchCues(source, cues.STATUS_QUESTION_CUES)
  if (source.isQuestion && !question) return
  const text = [cueEnd, source.bodyIndex, question?.endIndex]
    .map((startIndex) => (startIndex === undefined ? '' : quoteTitle(source, startIndex, true)))
    .find((title, position) => collectStems(title).size > 0 || (position === 0 && cueEnd))
  const stems = collectStems(text ?? '')
  if (!text || stems.size === 0 || stems.size > MAX_IMPLIED_TITLE_STEM_COUNT) return
  if (hasCue(parsePhrase(text), HOUSEKEEPING_CUES)) return
  const mentionsTitle = (utterance: Utterance) => countSharedStems(stems, utterance.stems) > 0
  const weight = sumWeights(
    [cueEnd, 2],
    [question, 1.5],
    [source.bodyIndex > 0, 0.5],
    [stems.size === collectStems(slicePhrase(source, cueEnd ?? source.bodyIndex)).size, 0.5],
    [source.bodyIndex > 0 && source.body.tokens.length <= 3, 0.5],
    [/^(و?ال|the )/.test(source.body.folded) && source.body.tokens.length <= 3, 0.5],
    [isArabic(text) && !text.includes('ال'), -0.5],
    [!preceding.some(mentionsTitle), 0.5],
    [following.some(mentionsTitle), 1]
  )
  return weight >= MIN_IMPLIED_TOPIC_WEIGHT ? { text, source } : undefined
}

/** `taskUtterances` state the actions. `openers` are the utterances that announce the topics. */
export function findTopics(
  utterances: readonly Utterance[],
  taskUtterances: ReadonlySet<Utterance>
) {
  const isOutcome = (utterance: Utterance) =>
    taskUtterances.has(utterance) || matchesAny(utterance, RULING_CUES, CLOSURE_CUES, ADOPTION_CUES)
  const announcements = utterances.map((utterance, index) =>
    readAnnouncedTopic(utterance, utterances[index + 1])
  )
  const topics: TopicCandidate[] = []
  const openers = new Set<Utterance>()
  let lastIndex = -1
  utterances.forEach((utterance, index) => {
    const preceding = listPreceding(
      utterances,
      index,
      Math.min(BREAK_LENGTH, index - lastIndex - 1)
    )
    const following = utterances.slice(index + 1, index + 1 + TYPICAL_TOPIC_LENGTH)
    const isAtBreak =
      !taskUtterances.has(utterance) &&
      (preceding.some(isOutcome) || (lastIndex < 0 && index < OPENING_LENGTH)) &&
      !announcements.slice(index, index + MIN_TOPIC_LENGTH).some(Boolean) &&
      following.slice(1).some(isOutcome)
    const topic = isAtBreak
      ? readImpliedTopic(utterance, preceding, following)
      : announcements[index]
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
