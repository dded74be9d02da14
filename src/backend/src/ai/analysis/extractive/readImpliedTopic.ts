import { hasCue } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { isArabic, parsePhrase, slicePhrase } from '#src/pipeline/language/phrase.ts'
import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import {
  ADOPTION_CUES,
  CLOSURE_CUES,
  CONSENT_CALL_CUES,
  DECISION_WORD_CUES,
  REVERSAL_CUES,
  RULING_CUES,
} from './cues/decisions.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import * as cues from './cues/meeting.ts'
import { hasFigure } from './discussions.ts'
import { containsName, matchCues, matchesAny, omitCues, sumWeights } from './matching.ts'
import { isConcise, isHesitant } from './modality.ts'
import { findCueEnd, quoteTitle, type Announcement } from './topicTitle.ts'
import type { Utterance } from './utterances.ts'

/** An utterance that may open a topic without announcing it. */
interface Transition {
  source: Utterance
  /** The last utterances of the previous topic, the nearest first. */
  preceding: readonly Utterance[]
  /** What is said next, up to an announced topic. */
  following: readonly Utterance[]
  /** The meeting has just begun, and has had no topic. */
  isOpening: boolean
  /** The speaker who opened the previous topic or the meeting. */
  chair?: string
  taskUtterances: ReadonlySet<Utterance>
}

/** Fitted like `MIN_DECISION_WEIGHT`, and likewise 2 above the sum at which the odds are even. */
const MIN_TOPIC_WEIGHT = 14
const MAX_TITLE_STEM_COUNT = 5
const MAX_HEADING_WORD_COUNT = 3
const MIN_DISCUSSION_LENGTH = 2
const OUTCOME_CUES = [RULING_CUES, CLOSURE_CUES, ADOPTION_CUES, CONSENT_CALL_CUES]
const LINK_PATTERN = /^(عندنا|لدينا|عنا|عدنا|معانا|لنا|لينا|الي|علي|عن|في|to|is)$/

function isOutcome(utterance: Utterance, { taskUtterances }: Transition): boolean {
  return taskUtterances.has(utterance) || matchesAny(utterance, ...OUTCOME_CUES)
}

/** A sentence that is only a short noun phrase, as in "Ticket prices." */
function isHeading(utterance: Utterance): boolean {
  const { tokens } = omitCues(utterance, cues.TRAILING_TRANSITION_CUES)
  return (
    tokens.length <= MAX_HEADING_WORD_COUNT &&
    tokens.every(({ value }) => value !== '@' && (value === 'the' || !isFunctionWord(value))) &&
    (!isArabic(utterance.folded) || tokens.slice(0, 2).some(({ value }) => value.startsWith('ال')))
  )
}

/** The index after a transition cue and a function word that follows it, as in «بقى عندنا». */
function findTitleIndex(source: Utterance): number | undefined {
  const cueEnd = findCueEnd(matchCues(source, cues.TRANSITION_CUES))
  return cueEnd && LINK_PATTERN.test(source.tokens[cueEnd]?.value ?? '') ? cueEnd + 1 : cueEnd
}

function scoreTransition(transition: Transition, title: string): number {
  const { source, preceding, following, taskUtterances } = transition
  const cueEnd = findTitleIndex(source)
  const stems = collectStems(title)
  const mentionsTitle = (utterance: Utterance) => countSharedStems(stems, utterance.stems) > 0
  const previous = preceding.find(
    (earlier) => earlier.stems.size > 2 || isOutcome(earlier, transition)
  )
  const isShort = source.body.tokens.length <= 3
  return sumWeights(
    [cueEnd, 6.5],
    [matchesAny(source, cues.STATUS_QUESTION_CUES), 2],
    [stems.size === collectStems(slicePhrase(source, cueEnd ?? source.bodyIndex)).size, 1.5],
    [!isArabic(title) || title.includes('ال'), 1.5],
    [following.some(mentionsTitle), 0.5],
    [previous && (previous.isRollCall || isOutcome(previous, transition)), 1.5],
    [following.slice(0, 2).some((report) => report.stems.size >= 4 && hasFigure(report)), 1.5],
    [following.slice(1).some((later) => isOutcome(later, transition)), 3.5],
    [isHeading(source), 2.5],
    [source.speaker && source.speaker === transition.chair, 1.5],
    [isHeading(source) && matchesAny(source, cues.TRAILING_TRANSITION_CUES), 3.5],
    [preceding.slice(0, 3).some((earlier) => taskUtterances.has(earlier)), 2],
    [following[0] && isOutcome(following[0], transition), -3],
    [(following[0]?.stems.size ?? 0) >= 4, 2.5],
    [following.length <= 3, -3.5],
    [taskUtterances.has(source) && !isShort, -4.5],
    [source.speaker !== transition.chair, -4.5]
  )
}

/** «هسه الكهربائيات», "So, the freezer": a new noun phrase at a break, on which the talk stays. */
export function readImpliedTopic(transition: Transition): Announcement | undefined {
  const { source, preceding, following, isOpening } = transition
  if (
    source.bodyIndex === 0 &&
    !isHeading(source) &&
    !matchesAny(source, cues.TRANSITION_CUES, cues.STATUS_QUESTION_CUES)
  )
    return
  const isAtBreak = isOpening || preceding.some((earlier) => isOutcome(earlier, transition))
  if (
    !isAtBreak ||
    following.length < MIN_DISCUSSION_LENGTH ||
    !isConcise(source) ||
    isHesitant(source)
  )
    return
  if (source.isRollCall && containsName(source)) return
  if (
    matchesAny(
      source,
      RULING_CUES,
      CLOSURE_CUES,
      DECISION_WORD_CUES,
      REVERSAL_CUES,
      cues.NEXT_MEETING_CUES
    )
  )
    return
  const cueEnd = findTitleIndex(source)
  const [question] = matchCues(source, cues.STATUS_QUESTION_CUES)
  const text = [cueEnd, source.bodyIndex, question?.endIndex]
    .map((startIndex) => (startIndex === undefined ? '' : quoteTitle(source, startIndex, true)))
    .find((title, index) => collectStems(title).size > 0 || (index === 0 && cueEnd))
  const stemCount = collectStems(text ?? '').size
  if (!text || stemCount === 0 || stemCount > MAX_TITLE_STEM_COUNT) return
  if (stemCount < 3 && hasCue(parsePhrase(text), HOUSEKEEPING_CUES)) return
  return scoreTransition(transition, text) >= MIN_TOPIC_WEIGHT ? { text, source } : undefined
}
