import * as cues from './cues/decisions.ts'
import * as discourse from './cues/discourse.ts'
import { CITATION_CUES, JOKE_CUES, OPINION_CUES } from './cues/nonDecisions.ts'
import type { Deliberation } from './deliberation.ts'
import { findRetraction } from './findRetraction.ts'
import { containsName, matchCues, matchesAny } from './matching.ts'
import { findAsserted, startsWithTherefore } from './modality.ts'
import {
  countSubjectWords,
  hasBodyAsSubject,
  hasFormula,
  hasVerb,
  isAssent,
  isCall,
} from './speechActs.ts'
import type { Utterance } from './utterances.ts'

const MAX_STATEMENT_WORD_COUNT = 32
/** «نبدأ بالميزانية» is a step of the meeting, and «خلاص نبدأ التسجيل من الأحد للجميع» is not. */
const MAX_PROCEDURE_WORD_COUNT = 3
/** A longer statement on the air conditioning or the coffee may be the meeting's business. */
const MAX_HOUSEKEEPING_WORD_COUNT = 6
const DECIDING_CUES = [cues.RULING_CUES, cues.CLOSURE_CUES, cues.DECISION_WORD_CUES]

/** A condition later in the sentence is one of the decision's terms. */
function startsWithCondition(statement: Utterance): boolean {
  const [condition] = matchCues(statement, discourse.CONDITION_CUES)
  return (
    condition !== undefined &&
    condition.startIndex <= statement.bodyIndex + 2 &&
    !startsWithTherefore(statement) &&
    !matchCues(statement, cues.RESTRICTION_CUES).some(
      ({ startIndex }) => startIndex < condition.startIndex
    )
  )
}

/** A rule that is read out, as opposed to a decision that cites a rule and then concludes. */
function isCitation(statement: Utterance): boolean {
  const [citation] = matchCues(statement, CITATION_CUES)
  return (
    citation !== undefined &&
    citation.startIndex <= statement.bodyIndex + 2 &&
    !findAsserted(statement, cues.RULING_CUES) &&
    !matchCues(statement, discourse.RESUMPTION_CUES).some(
      ({ startIndex }) => startIndex >= citation.endIndex
    )
  )
}

/** "We all agree that the roof is old" settles nothing. */
function isOpinion(statement: Utterance): boolean {
  const [agreement] = matchCues(statement, OPINION_CUES)
  return (
    agreement !== undefined &&
    ![...DECIDING_CUES, cues.JOINT_ACTION_CUES, cues.NEW_STATE_CUES].some((cueSet) =>
      matchCues(statement, cueSet).some(({ startIndex }) => startIndex >= agreement.endIndex)
    )
  )
}

function isProcedure({ statement, adoption }: Deliberation): boolean {
  const isFinal = adoption !== undefined || matchesAny(statement, cues.FINALITY_CUES)
  return (
    (matchesAny(statement, discourse.HOUSEKEEPING_CUES) &&
      countSubjectWords(statement) <= MAX_HOUSEKEEPING_WORD_COUNT) ||
    (matchesAny(statement, cues.PROCEDURE_CUES) &&
      (!isFinal || countSubjectWords(statement) <= MAX_PROCEDURE_WORD_COUNT))
  )
}

/** A report, a habit, a step of the meeting, an open matter or a proposal that nobody took up. */
function isInconclusive(deliberation: Deliberation): boolean {
  const { statement, adoption, responses, meeting } = deliberation
  const matches = (...cueSets: RegExp[]) => matchesAny(statement, ...cueSets)
  if (statement.isRollCall && containsName(statement)) return true
  if (statement.tokens.length > MAX_STATEMENT_WORD_COUNT) return true
  if (matches(discourse.RECALL_CUES, discourse.REPORT_CUES)) return true

  const isProposal = matches(cues.MOTION_CUES, cues.PROPOSAL_CUES)
  if (adoption && (isProposal || isCall(statement))) return false
  if (isProcedure(deliberation)) return true
  if (!adoption && findAsserted(statement, cues.PENDING_CUES)) return true
  const isAccepted = adoption !== undefined || responses.some(isAssent)
  if (isAccepted && (isProposal || isCall(statement) || matches(cues.DIRECTIVE_CUES))) return false
  if (!adoption && matchesAny(deliberation.following[0], cues.OBJECTION_CUES)) return true
  if (responses.length > 0 && matches(cues.CONSENT_CALL_CUES) && hasVerb(statement)) return false

  return (
    (matches(cues.DECIDING_VERB_CUES) && !hasBodyAsSubject(statement, meeting.opening)) ||
    (statement.isQuestion && !findAsserted(statement, ...DECIDING_CUES)) ||
    (isProposal && !matches(cues.CONCLUSION_CUES, ...DECIDING_CUES)) ||
    DECIDING_CUES.some((cueSet) => matches(cueSet) && !findAsserted(statement, cueSet)) ||
    (!adoption &&
      (startsWithCondition(statement) || matches(discourse.HEDGE_CUES, discourse.HABIT_CUES)))
  )
}

/** No weight makes a decision of a void statement. */
export function isVoid(deliberation: Deliberation): boolean {
  const { statement, following, responses } = deliberation
  if (isCitation(statement) || isOpinion(statement)) return true
  if ([statement, ...responses].some((remark) => matchesAny(remark, JOKE_CUES))) return true
  // A retraction after a task may withdraw only that task, so it is weighed instead.
  const retraction = findRetraction(deliberation)
  if (retraction && following.includes(retraction)) return true
  if (hasFormula(statement) || findAsserted(statement, cues.REVERSAL_CUES)) return false
  return isInconclusive(deliberation)
}
