import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import * as discourse from './cues/discourse.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import type { Deliberation } from './deliberation.ts'
import { hasFigure } from './discussions.ts'
import { readTally } from './findVote.ts'
import { isVoid } from './isVoid.ts'
import { matchesAny, sumWeights } from './matching.ts'
import { findAsserted, isConcise, isHesitant, startsWithTherefore } from './modality.ts'
import {
  countSubjectWords,
  hasBodyAsSubject,
  hasFormula,
  hasVerb,
  isAssent,
  isCall,
  isProposed,
  statesCourseOfAction,
} from './speechActs.ts'

/** The weights are about twice the log odds of a logistic regression, which are even at this sum. */
export const MIN_DECISION_WEIGHT = 10
/** In utterances. In longer talk on one topic, or with no agenda, weak signs occur by chance. */
const MAX_CHAIRED_TOPIC_LENGTH = 60
/** Every topic has a last remark, so position counts only beside this much other evidence. */
const MIN_DIRECT_WEIGHT = 2
const OPINION_LEAD_IN = /^(يعني|والله|بصراحه|بس|تري) /

/** Such a statement is a decision wherever it stands, unless there is evidence against it. */
function isExplicit({ statement, responses, adoption }: Deliberation): boolean {
  if (findAsserted(statement, cues.RULING_CUES, cues.CLOSURE_CUES, cues.REVERSAL_CUES)) return true
  if (!adoption) return false
  return responses.includes(adoption)
    ? isProposed(statement)
    : matchesAny(statement, cues.MOTION_CUES)
}

function scoreWording(deliberation: Deliberation): number {
  const { statement, preceding } = deliberation
  const [previous] = preceding
  const isAnnounced =
    findAsserted(statement, cues.ANNOUNCEMENT_CUES) ??
    (previous &&
      countSubjectWords(previous) < 2 &&
      findAsserted(previous, cues.ANNOUNCEMENT_CUES, cues.REVERSAL_CUES))
  const isConclusion = matchesAny(statement, cues.CONCLUSION_CUES) || startsWithTherefore(statement)
  return sumWeights(
    [isExplicit(deliberation), 11],
    [findAsserted(statement, cues.RULING_CUES), 3],
    [findAsserted(statement, cues.DECISION_WORD_CUES), 3],
    [hasBodyAsSubject(statement, deliberation.meeting.opening), 3.5],
    [isAnnounced, 4.5],
    [findAsserted(statement, cues.ADOPTION_CUES, cues.CHOICE_CUES), 2.5],
    [hasVerb(statement) && matchesAny(statement, cues.FINALITY_CUES), 2],
    [isConclusion, 1],
    [isConclusion && hasVerb(statement), 1.5],
    [matchesAny(statement, cues.DIRECTIVE_CUES), 1.5],
    [matchesAny(statement, cues.POLICY_CUES), 3.5],
    [hasVerb(statement) && matchesAny(statement, cues.TERM_CUES), 2.5],
    [matchesAny(statement, cues.NEW_STATE_CUES), 0.5],
    [matchesAny(statement, cues.IMPERSONAL_CUES), 0.5],
    [isCall(statement), 0.5],
    [statesCourseOfAction(statement), 0.5]
  )
}

function scoreReception(deliberation: Deliberation): number {
  const { statement, preceding, following, responses, adoption } = deliberation
  const [reply] = following
  const hasAssent = responses.some(isAssent) || (reply && findAsserted(reply, cues.ASSENT_CUES))
  const followsResult = preceding.some(
    (previous) =>
      previous.segmentIndexes.at(-1) === statement.segmentIndexes[0] &&
      countSubjectWords(previous) <= 2 &&
      (isCall(previous) ||
        hasFormula(previous) ||
        isAssent(previous) ||
        matchesAny(previous, cues.BALLOT_CUES))
  )
  const hasVote = [...preceding.slice(0, 2), ...responses].some(
    (utterance) => isCall(utterance) || readTally(utterance)
  )
  return sumWeights(
    [adoption && adoption === reply, 1],
    [adoption ?? responses.find((response) => findAsserted(response, cues.ASSENT_CUES)), 1.5],
    [(adoption ?? hasAssent) && statesCourseOfAction(statement), 2.5],
    [followsResult, 2],
    [hasVote, 0.5]
  )
}

/** A chaired topic runs from a report, through a debate, to an outcome and its tasks. */
function scorePosition(deliberation: Deliberation): number {
  const { statement, preceding, responses, adoption, remainingCount } = deliberation
  const hasOtherReply =
    !adoption &&
    responses.some((response) => countSubjectWords(response) > 0 && !isAssent(response))
  const isOnTopic = [...preceding, ...deliberation.topic.slice(0, 1)].some(
    (earlier) => earlier !== statement && countSharedStems(earlier.stems, statement.stems) > 0
  )
  return sumWeights(
    [remainingCount === 0 && !hasOtherReply, 1.5],
    [remainingCount !== undefined && remainingCount <= 2, 2.5],
    [deliberation.precedesTask, 1],
    [preceding.length >= 3, 1.5],
    [isOnTopic, 3.5],
    [statement.bodyIndex > 0 && !OPINION_LEAD_IN.test(statement.folded), 1],
    [hasFigure(statement), 1.5],
    [countSubjectWords(statement) >= 5 || deliberation.complement, 2]
  )
}

function scoreCounterEvidence(deliberation: Deliberation): number {
  const { statement, preceding, following, responses, adoption, topic } = deliberation
  const [previous] = preceding
  const isImplicit = !adoption && !hasFormula(statement)
  const isFromChair = statement.speaker === topic[0]?.speaker
  const isChallenged = following
    .slice(0, 2)
    .some((reply) => matchesAny(reply, cues.OBJECTION_CUES, cues.SECOND_THOUGHT_CUES))
  const isConfirmedByTask =
    deliberation.precedesTask &&
    (adoption ?? matchesAny(statement, cues.FINALITY_CUES, cues.DECISION_WORD_CUES))
  const isUnchaired =
    Math.max(topic.length, deliberation.meeting.meanTopicLength) > MAX_CHAIRED_TOPIC_LENGTH &&
    !isConfirmedByTask &&
    !findAsserted(statement, cues.RULING_CUES, cues.CLOSURE_CUES) &&
    !matchesAny(statement, cues.MOTION_CUES)
  const isPast =
    matchesAny(statement, discourse.RECALL_CUES, discourse.PAST_CUES) &&
    !matchesAny(statement, cues.FINALITY_CUES)
  const precedesRuling = following
    .slice(responses.length)
    .some((later) => later !== adoption && hasFormula(later))
  const opensDebate = preceding.length <= 2 && (deliberation.remainingCount ?? 0) >= 2
  const isComment =
    previous && isProposed(previous) && !hasVerb(statement) && !hasFormula(statement)
  return sumWeights(
    [isUnchaired, 5.5],
    [isPast, 3.5],
    [isChallenged && !adoption, 6],
    [!isConcise(statement) || isHesitant(statement), 5],
    [matchesAny(statement, TOPIC_CUES), 2],
    [isComment, 3],
    [isImplicit && !isFromChair && !responses.some(isAssent), 2.5],
    [previous?.isQuestion && !isCall(previous), 1.5],
    [!hasFormula(statement) && precedesRuling, 1],
    [isImplicit && preceding.some(hasFormula), 1],
    [matchesAny(statement, cues.RESERVATION_CUES), 2],
    [!hasFormula(statement) && statement.folded.includes('@'), 3.5],
    [opensDebate && !adoption && !isChallenged, 3.5]
  )
}

/** Adds up how the statement is worded, how the meeting received it and where it stands. */
export function scoreDecision(deliberation: Deliberation): number {
  const weight = scoreWording(deliberation) + scoreReception(deliberation)
  if (weight < MIN_DIRECT_WEIGHT || isVoid(deliberation)) return 0
  const positionWeight = isExplicit(deliberation) ? 0 : scorePosition(deliberation)
  return weight + positionWeight - scoreCounterEvidence(deliberation)
}
