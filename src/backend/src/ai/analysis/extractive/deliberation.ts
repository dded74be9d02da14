import { VOTE_RESULT_CUES } from '#src/pipeline/language/procedureCues.ts'
import * as cues from './cues/decisions.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import { readTally } from './findVote.ts'
import { countWordsOutside, matchesAny } from './matching.ts'
import type { Utterance } from './utterances.ts'

export interface Deliberation {
  utterance: Utterance
  /** What was said since the last decision or task, the nearest first. */
  preceding: Utterance[]
  next?: Utterance
  /** A task or the next topic follows, so the utterance is the last word on its subject. */
  isLastWord: boolean
}

export interface DecisionStatement {
  text: string
  sources: Utterance[]
}

const FORMULA_CUES = [
  cues.RULING_CUES,
  cues.CLOSURE_CUES,
  cues.ADOPTION_CUES,
  cues.ASSENT_CUES,
  cues.REVERSAL_CUES,
  cues.VOTE_CALL_CUES,
  cues.OBJECTION_CALL_CUES,
  ...VOTE_RESULT_CUES.map(([, resultCues]) => resultCues),
]

/** The content words that say what was decided, as opposed to that it was decided. */
export function countSubjectWords(utterance: Utterance): number {
  const isTally =
    readTally(utterance) && !matchesAny(utterance, cues.RULING_CUES, cues.CLOSURE_CUES)
  return isTally ? 0 : countWordsOutside(utterance, ...FORMULA_CUES)
}

export function isProcedural(utterance: Utterance): boolean {
  return matchesAny(utterance, cues.PROCEDURE_CUES, HOUSEKEEPING_CUES)
}
