import * as cues from './cues/decisions.ts'
import * as discourse from './cues/discourse.ts'
import type { Deliberation } from './deliberation.ts'
import { matchCues, matchesAny } from './matching.ts'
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
const DECIDING_CUES = [cues.RULING_CUES, cues.CLOSURE_CUES, cues.DECISION_WORD_CUES]

/** A condition later in the sentence is one of the decision's terms. */
function startsWithCondition(statement: Utterance): boolean {
  const [condition] = matchCues(statement, discourse.CONDITION_CUES)
  return (
    condition !== undefined &&
    condition.startIndex <= statement.bodyIndex + 2 &&
    !startsWithTherefore(statement)
  )
}

function isProcedure({ statement, adoption }: Deliberation): boolean {
  const isFinal = adoption !== undefined || matchesAny(statement, cues.FINALITY_CUES)
  return (
    matchesAny(statement, discourse.HOUSEKEEPING_CUES) ||
    (matchesAny(statement, cues.PROCEDURE_CUES) &&
      (!isFinal || countSubjectWords(statement) <= MAX_PROCEDURE_WORD_COUNT))
  )
}

/** Without a formula of its own, no weight makes a decision of a statement that is not firm. */
export function isVoid(deliberation: Deliberation): boolean {
  const { statement, adoption, responses, meeting } = deliberation
  const matches = (...cueSets: RegExp[]) => matchesAny(statement, ...cueSets)
  if (hasFormula(statement) || findAsserted(statement, cues.REVERSAL_CUES)) return false
  if (statement.isRollCall && statement.folded.includes('@')) return true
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
