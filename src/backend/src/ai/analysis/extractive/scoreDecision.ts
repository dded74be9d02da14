import { COMPLETION_CUES } from './cues/actions.ts'
import * as cues from './cues/decisions.ts'
import * as discourse from './cues/discourse.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import {
  countSubjectWords,
  hasFormula,
  isAssent,
  statesCourseOfAction,
  type Deliberation,
} from './deliberation.ts'
import { readTally } from './findVote.ts'
import { matchesAny, sumWeights } from './matching.ts'
import { findAsserted, isConcise, isHesitant } from './modality.ts'
import type { Utterance } from './utterances.ts'

/** The weights are roughly log odds, and at this sum a decision is as likely as not. */
export const MIN_DECISION_WEIGHT = 5
/** Below this weight, wording needs some reception, and reception some wording. */
const MIN_SOLE_EVIDENCE_WEIGHT = 6.5
/** In utterances. In longer talk on one topic, or with no agenda, weak signs occur by chance. */
const MAX_CHAIRED_TOPIC_LENGTH = 60
const MAX_STATEMENT_WORD_COUNT = 32

function isProposal(statement: Utterance): boolean {
  return matchesAny(statement, cues.MOTION_CUES, cues.PROPOSAL_CUES, cues.OBJECTION_CALL_CUES)
}

function scoreWording({ statement, preceding: [previous] }: Deliberation): number {
  const isAnnounced =
    previous &&
    countSubjectWords(previous) < 2 &&
    findAsserted(previous, cues.ANNOUNCEMENT_CUES, cues.REVERSAL_CUES)
  const isDirective = matchesAny(statement, cues.DIRECTIVE_CUES)
  const hasVerb =
    statesCourseOfAction(statement) ||
    matchesAny(statement, cues.IMPERSONAL_CUES, cues.DECISION_WORD_CUES)
  return sumWeights(
    [findAsserted(statement, cues.RULING_CUES), 9],
    [findAsserted(statement, cues.REVERSAL_CUES), 5.5],
    [findAsserted(statement, cues.CLOSURE_CUES), 5],
    [findAsserted(statement, cues.DECISION_WORD_CUES), 4],
    [findAsserted(statement, cues.BODY_ACTION_CUES), 4],
    [isAnnounced, 3],
    [hasVerb && matchesAny(statement, cues.FINALITY_CUES), 3],
    [findAsserted(statement, cues.ADOPTION_CUES), 2.5],
    [isDirective, 2],
    [matchesAny(statement, cues.POLICY_CUES), 2],
    [matchesAny(statement, cues.CONCLUSION_CUES), hasVerb ? 1.5 : 1],
    [matchesAny(statement, cues.IMPERSONAL_CUES), 1],
    [matchesAny(statement, cues.NEW_STATE_CUES), 1],
    [isProposal(statement), 1],
    [!isDirective && matchesAny(statement, cues.JOINT_ACTION_CUES), 0.5]
  )
}

function scoreReception(deliberation: Deliberation): number {
  const { statement, preceding, responses, adoption, remainingCount, precedesTask } = deliberation
  const hasOtherReply =
    !adoption &&
    responses.some((response) => countSubjectWords(response) > 0 && !isAssent(response))
  const hasVote = [statement, ...preceding.slice(0, 2), ...responses].some(
    (utterance) => matchesAny(utterance, cues.VOTE_CALL_CUES) || readTally(utterance)
  )
  return sumWeights(
    [adoption, 2],
    [adoption && adoption === responses[0] && countSubjectWords(adoption) <= 1, 2],
    [adoption && (isProposal(statement) || matchesAny(statement, cues.JOINT_ACTION_CUES)), 2.5],
    [!adoption && responses.some(isAssent), 3],
    [hasVote, 1],
    [remainingCount === 0, hasOtherReply ? 1 : 2.5],
    [remainingCount === 1, 1],
    [precedesTask, 0.5]
  )
}

function scoreCounterEvidence(deliberation: Deliberation): number {
  const { statement, complement, following, adoption, precedesTask } = deliberation
  const isImplicit = !adoption && !hasFormula(statement)
  const isChallenged = following
    .slice(0, 2)
    .some((reply) => matchesAny(reply, cues.OBJECTION_CUES, cues.SECOND_THOUGHT_CUES))
  const isUnchaired =
    deliberation.topicLength > MAX_CHAIRED_TOPIC_LENGTH &&
    !precedesTask &&
    !findAsserted(statement, cues.RULING_CUES, cues.CLOSURE_CUES) &&
    !matchesAny(statement, cues.MOTION_CUES)
  const isPast =
    matchesAny(statement, discourse.RECALL_CUES, discourse.PAST_CUES) &&
    !matchesAny(statement, cues.FINALITY_CUES)
  return sumWeights(
    [isUnchaired, 4],
    [isPast, 3],
    [isChallenged && !adoption, 2.5],
    [!isConcise(statement) || isHesitant(statement), 2.5],
    [matchesAny(statement, TOPIC_CUES), 2.5],
    [isImplicit && deliberation.followsTask, 2],
    [isImplicit && deliberation.hasCompetingRuling, 1.5],
    [matchesAny(statement, cues.RESERVATION_CUES), 1.5],
    [/^(و )?@|يا @/.test(statement.body.folded), 1],
    [matchesAny(statement, cues.DESCRIPTION_CUES, COMPLETION_CUES), 0.5],
    [!complement && countSubjectWords(statement) < 3, 0.5]
  )
}

/** Without a formula of its own, no weight makes a decision of a statement that is not firm. */
function isVoid({ statement, adoption, responses }: Deliberation): boolean {
  if (hasFormula(statement) || findAsserted(statement, cues.REVERSAL_CUES)) return false
  if (statement.isRollCall && statement.folded.includes('@')) return true
  if (statement.tokens.length > MAX_STATEMENT_WORD_COUNT) return true
  if (matchesAny(statement, discourse.RECALL_CUES, discourse.REPORT_CUES)) return true
  if (adoption && isProposal(statement)) return false
  if (matchesAny(statement, cues.PROCEDURE_CUES, discourse.HOUSEKEEPING_CUES)) return true
  if (!adoption && matchesAny(statement, cues.PENDING_CUES)) return true
  const isAccepted = adoption !== undefined || responses.some(isAssent)
  if (isAccepted && (isProposal(statement) || matchesAny(statement, cues.DIRECTIVE_CUES)))
    return false
  const decidingCues = [cues.RULING_CUES, cues.CLOSURE_CUES, cues.DECISION_WORD_CUES]
  return (
    statement.isQuestion ||
    (isProposal(statement) && !matchesAny(statement, cues.CONCLUSION_CUES, ...decidingCues)) ||
    (matchesAny(statement, ...decidingCues) && !findAsserted(statement, ...decidingCues)) ||
    (!adoption && matchesAny(statement, discourse.CONDITION_CUES, discourse.HEDGE_CUES))
  )
}

/** Adds up how the statement is worded and how the meeting received it. */
export function scoreDecision(deliberation: Deliberation): number {
  const { statement } = deliberation
  const wordingWeight = scoreWording(deliberation)
  const receptionWeight = scoreReception(deliberation)
  const isSupported =
    hasFormula(statement) ||
    Math.min(wordingWeight, receptionWeight) > 0 ||
    Math.max(wordingWeight, receptionWeight) >= MIN_SOLE_EVIDENCE_WEIGHT
  if (!isSupported || isVoid(deliberation)) return 0
  const leadInWeight =
    statement.bodyIndex > 0 && !/^(يعني|والله|بصراحه|بس|تري) /.test(statement.folded) ? 1 : 0
  return wordingWeight + leadInWeight + receptionWeight - scoreCounterEvidence(deliberation)
}
