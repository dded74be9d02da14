import * as cues from './cues/decisions.ts'
import * as discourse from './cues/discourse.ts'
import {
  containsName,
  countContentWords,
  countWordsOutside,
  isSameSegment,
  matchesAny,
} from './matching.ts'
import { findAsserted, isConcise } from './modality.ts'
import type { Utterance } from './utterances.ts'

const MAX_FRAGMENT_WORD_COUNT = 3
const MAX_OBJECT_WORD_COUNT = 7
const PREPOSITION =
  /^(for|with|to|in|at|on|starting|الي|علي|عن|مع|بال\S+|لل\S+|ل(?!ا |و |ي[شهس]|كن|ازم|ما |م |ن |س[ها]|عد )\S{3,}|ب[^يتنعسكقد]\S{3,}|بدون|ضمن|داخل|قبل|يوم) /
const CONJUNCTION = /^(و|and )/
const NEW_SENTENCE_CUES = [
  cues.DESCRIPTION_CUES,
  cues.MOTION_CUES,
  cues.PROPOSAL_CUES,
  cues.OBJECTION_CUES,
  cues.RESERVATION_CUES,
  cues.SECOND_THOUGHT_CUES,
  cues.RULING_CUES,
  cues.REVERSAL_CUES,
  discourse.CONDITION_CUES,
  discourse.HEDGE_CUES,
  discourse.RECALL_CUES,
  discourse.PAST_CUES,
  discourse.HOUSEKEEPING_CUES,
]

/**
 * Whether `next` is the rest of a decision that an unpunctuated transcript cuts in two: it has no
 * sign of a sentence of its own, and either starts with a preposition or `isLast` on the subject.
 */
export function isComplement(statement: Utterance, next: Utterance, isLast: boolean): boolean {
  const isCut =
    next.speaker === statement.speaker &&
    !isSameSegment(statement, next) &&
    !/[.!?؟]\s*$/.test(statement.text)
  if (!isCut || next.isQuestion || next.bodyIndex > 0 || containsName(next)) return false
  const formula = findAsserted(
    statement,
    cues.RULING_CUES,
    cues.REVERSAL_CUES,
    cues.CLOSURE_CUES,
    cues.BODY_ACTION_CUES
  )
  if (!isConcise(next) || matchesAny(next, ...NEW_SENTENCE_CUES)) return false
  if (!formula) {
    const isCourseOfAction = matchesAny(
      statement,
      cues.DIRECTIVE_CUES,
      cues.MOTION_CUES,
      cues.PROPOSAL_CUES,
      cues.CONCLUSION_CUES
    )
    return isCourseOfAction && countContentWords(statement) > 1 && PREPOSITION.test(next.folded)
  }
  const wordCount = countWordsOutside(
    statement,
    cues.RULING_CUES,
    cues.REVERSAL_CUES,
    cues.CLOSURE_CUES,
    cues.VOTE_CALL_CUES
  )
  if (wordCount === 0) return false
  const isObject =
    countContentWords(statement, formula.endIndex) <= MAX_FRAGMENT_WORD_COUNT &&
    (next.tokens.length <= MAX_OBJECT_WORD_COUNT || formula.endIndex === statement.tokens.length) &&
    !matchesAny(statement, cues.CLOSURE_CUES)
  const isCoordinated =
    CONJUNCTION.test(next.folded) &&
    matchesAny(next, cues.JOINT_ACTION_CUES, cues.NEW_STATE_CUES, cues.TERM_CUES)
  return PREPOSITION.test(next.folded) || (isLast && (isObject || isCoordinated))
}
