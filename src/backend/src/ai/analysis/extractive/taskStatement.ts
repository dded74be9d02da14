import { ADOPTION_CUES, CLOSURE_CUES, RULING_CUES } from './cues/decisions.ts'
import { matchesAny } from './matching.ts'
import type { Utterance } from './utterances.ts'

export interface TaskStatement {
  kind: 'assignment' | 'request' | 'promise' | 'unowned'
  /** The utterance that words the task, between these token indexes. */
  source: Utterance
  startIndex?: number
  endIndex?: number
  owners: string[]
  reply?: Utterance
}

/** No single sign, such as a name or a date, makes a task. */
export const MIN_TASK_WEIGHT = 3

export function followsDecision([previous]: Utterance[]): boolean {
  return matchesAny(previous, RULING_CUES, CLOSURE_CUES, ADOPTION_CUES)
}

export function selectOwners(...alternatives: string[][]): string[] {
  return alternatives.find((names) => names.length > 0) ?? []
}
