import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import * as cues from './cues/actions.ts'
import { MOTION_CUES, OBJECTION_CUES, RULING_CUES } from './cues/decisions.ts'
import { REPORT_CUES } from './cues/discourse.ts'
import { SELF_INTRODUCTION_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import { hasFormula } from './deliberation.ts'
import {
  findAcceptance,
  hasDeadline,
  listSpeaker,
  mentionsWork,
  type Exchange,
} from './exchange.ts'
import {
  countContentWords,
  countWordsOutside,
  listNames,
  matchCues,
  matchesAny,
  sumWeights,
} from './matching.ts'
import { findAsserted, isConcise } from './modality.ts'
import { readRequest } from './readRequest.ts'
import {
  followsDecision,
  MIN_TASK_WEIGHT,
  selectOwners,
  type TaskStatement,
} from './taskStatement.ts'

/** «يكلف فهد بإعداد الجدول», "Priya will instruct the solicitors". */
function readAssignment(exchange: Exchange): TaskStatement | undefined {
  const { utterance: source } = exchange
  if (!/@|clerk|secretary|treasurer/.test(source.folded)) return undefined
  const assignment = findAsserted(source, cues.ASSIGNMENT_CUES)
  const handover =
    findAsserted(source, cues.HANDOVER_CUES) ?? findAsserted(source, cues.VERB_FIRST_TASK_CUES)
  const future =
    handover || matchesAny(source, REPORT_CUES, cues.PERSONAL_CUES)
      ? undefined
      : findAsserted(source, cues.FUTURE_TASK_CUES)
  const cue = assignment ?? handover ?? future
  if (!cue) return undefined
  return {
    source,
    startIndex: assignment?.endIndex ?? (future && future.endIndex - 1),
    owners: listNames(source, cue),
    reply: findAcceptance(exchange, true)?.reply,
  }
}

/** The speaker takes on a task. Without speaker names, the person thanked for it owns it. */
function readPromise({
  utterance: source,
  following,
  meetingDate,
}: Exchange): TaskStatement | undefined {
  const english = findAsserted(source, cues.ENGLISH_PROMISE_CUES)
  const cue =
    english ??
    findAsserted(source, cues.ARABIC_PROMISE_CUES) ??
    findAsserted(source, cues.VOLUNTEER_CUES)
  if (
    !cue ||
    !isConcise(source) ||
    matchesAny(source, cues.REFUSAL_CUES, cues.COMPLETION_CUES, MOTION_CUES)
  )
    return undefined
  const startIndex = english ? cue.endIndex : cue.endIndex - 1
  const [next] = following
  const isThanks =
    next?.folded.includes('@') &&
    (countContentWords(next) <= 2 || matchesAny(next, cues.THANKS_CUES))
  const weight = sumWeights(
    [hasCue(slicePhrase(source, startIndex), cues.FOLLOW_THROUGH_CUES), 3],
    [hasDeadline(source, meetingDate), 1],
    [findDeadline(source, meetingDate), 2],
    [mentionsWork(source), 1],
    [isThanks, matchesAny(next, cues.THANKS_CUES) ? 3 : 2],
    [matchesAny(source, cues.VOLUNTEER_CUES), 2]
  )
  if (weight < MIN_TASK_WEIGHT || countContentWords(source) < 2) return undefined
  const selfNames = matchCues(source, SELF_INTRODUCTION_CUES).flatMap((match) =>
    listNames(source, match)
  )
  const reply = isThanks ? next : undefined
  return {
    source,
    startIndex,
    reply,
    owners: selectOwners(listSpeaker(source), selfNames, listNames(reply).slice(0, 1)),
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
  const record = hasFormula(utterance) ? undefined : findAsserted(utterance, cues.RECORD_TASK_CUES)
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
  const startIndex = unowned?.endIndex
  const endsAtRecord =
    source === utterance &&
    record &&
    countContentWords(source, startIndex, record.startIndex) >
      Math.max(1, countContentWords(source, record.endIndex))
  return { source, startIndex, endIndex: endsAtRecord ? record.startIndex : undefined, owners: [] }
}

export function readTask(exchange: Exchange): TaskStatement | undefined {
  return (
    readAssignment(exchange) ??
    readRequest(exchange) ??
    readPromise(exchange) ??
    readUnownedTask(exchange)
  )
}
