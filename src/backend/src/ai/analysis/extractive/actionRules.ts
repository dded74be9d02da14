import * as cues from './cues/actions.ts'
import { OBJECTION_CUES, RULING_CUES } from './cues/decisions.ts'
import { REPORT_CUES } from './cues/discourse.ts'
import { hasFormula } from './speechActs.ts'
import { hasDeadline, mentionsWork, type Exchange } from './exchange.ts'
import { findAcceptance } from './findAcceptance.ts'
import {
  containsName,
  countContentWords,
  countWordsOutside,
  listNames,
  matchesAny,
  sumWeights,
} from './matching.ts'
import { findAsserted, isConcise, isHesitant } from './modality.ts'
import { readPromise } from './readPromise.ts'
import { readRequest } from './readRequest.ts'
import { followsDecision, MIN_TASK_WEIGHT, type TaskStatement } from './taskStatement.ts'

/** «يكلف فهد بإعداد الجدول», "Priya will instruct the solicitors". */
function readAssignment(exchange: Exchange): TaskStatement | undefined {
  const { utterance: source } = exchange
  if (!containsName(source))
    return findAsserted(source, cues.OFFICE_TASK_CUES) && !matchesAny(source, cues.HABIT_CUES)
      ? { kind: 'assignment', source, owners: [] }
      : undefined
  const assignment = findAsserted(source, cues.ASSIGNMENT_CUES)
  const handover =
    findAsserted(source, cues.HANDOVER_CUES) ?? findAsserted(source, cues.VERB_FIRST_TASK_CUES)
  const future =
    handover || matchesAny(source, REPORT_CUES)
      ? undefined
      : findAsserted(source, cues.FUTURE_TASK_CUES)
  const cue = assignment ?? handover ?? future
  if (!cue || (matchesAny(source, cues.PERSONAL_CUES) && !mentionsWork(source))) return undefined
  if (isHesitant(source) && !mentionsWork(source) && !/ work/.test(source.folded)) return undefined
  const owners = listNames(source, cue)
  return {
    kind: 'assignment',
    source,
    startIndex: assignment?.endIndex ?? (future && future.endIndex - 1),
    owners,
    reply: findAcceptance(exchange, true, owners)?.reply,
  }
}

/** Work that must be done and that nobody is given. */
function readUnownedTask({
  utterance,
  preceding,
  following,
  sinceLastTask,
  meetingDate,
}: Exchange): TaskStatement | undefined {
  const unowned = findAsserted(utterance, cues.UNOWNED_TASK_CUES)
  const recordCue = findAsserted(utterance, cues.RECORD_TASK_CUES)
  const record = recordCue && !hasFormula(utterance) ? recordCue : undefined
  const obligation = findAsserted(utterance, cues.OBLIGATION_CUES)
  if (!(unowned ?? record ?? obligation) || !isConcise(utterance)) return undefined
  if (!unowned && !record) {
    const weight = sumWeights(
      [mentionsWork(utterance), 1],
      [hasDeadline(utterance, meetingDate), 2],
      [matchesAny(utterance, cues.PASSIVE_OBLIGATION_CUES), 1],
      [matchesAny(utterance, cues.ADDITION_CUES), sinceLastTask ? 1.5 : 0.5],
      [sinceLastTask ?? followsDecision(preceding), 1.5]
    )
    if (
      weight < MIN_TASK_WEIGHT ||
      matchesAny(utterance, cues.NEEDED_AMOUNT_CUES) ||
      matchesAny(following[0], OBJECTION_CUES) ||
      matchesAny(utterance, RULING_CUES)
    )
      return undefined
  }
  const containsTaskText =
    unowned ??
    countWordsOutside(utterance, cues.RECORD_TASK_CUES, cues.OBLIGATION_CUES) >=
      (obligation ? 1 : 2)
  const source = containsTaskText ? utterance : preceding[0]
  if (!source) return undefined
  // «ثبتيها» records a decision as often as a task.
  if (
    !unowned &&
    !obligation &&
    !mentionsWork(source) &&
    !matchesAny(source, cues.OBLIGATION_CUES, cues.PASSIVE_OBLIGATION_CUES)
  )
    return undefined
  const startIndex = unowned?.endIndex
  const endsAtRecord =
    source === utterance &&
    record &&
    countContentWords(source, startIndex, record.startIndex) >
      Math.max(1, countContentWords(source, record.endIndex))
  return {
    kind: 'unowned',
    source,
    startIndex,
    endIndex: endsAtRecord ? record.startIndex : undefined,
    owners: [],
  }
}

export function readTask(exchange: Exchange): TaskStatement | undefined {
  return (
    readAssignment(exchange) ??
    readRequest(exchange) ??
    readPromise(exchange) ??
    readUnownedTask(exchange)
  )
}
