import { hasCue } from '#src/pipeline/language/cues.ts'
import { isArabic, slicePhrase } from '#src/pipeline/language/phrase.ts'
import * as cues from './cues/actions.ts'
import {
  ADOPTION_CUES,
  CLOSURE_CUES,
  CONCLUSION_CUES,
  MOTION_CUES,
  OBJECTION_CUES,
  PROCEDURE_CUES,
  RULING_CUES,
} from './cues/decisions.ts'
import { CONDITION_CUES, RECALL_CUES, REPORT_CUES } from './cues/discourse.ts'
import { SELF_INTRODUCTION_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import {
  findAcceptance,
  followsExcuse,
  followsRefusal,
  hasDeadline,
  listAddressees,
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
import type { Utterance } from './utterances.ts'

export interface TaskStatement {
  /** The utterance that words the task, between these token indexes. */
  source: Utterance
  startIndex?: number
  endIndex?: number
  owners: string[]
  reply?: Utterance
}

/** No single sign, such as a name or a date, makes a task. */
const MIN_TASK_WEIGHT = 3

function followsDecision([previous]: Utterance[]): boolean {
  return matchesAny(previous, RULING_CUES, CLOSURE_CUES, ADOPTION_CUES)
}

function selectOwners(...alternatives: string[][]): string[] {
  return alternatives.find((names) => names.length > 0) ?? []
}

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

/** A request or instruction in any wording, recognised by the signs around it. */
function readRequest(exchange: Exchange): TaskStatement | undefined {
  const { utterance: source, preceding, following, meetingDate } = exchange
  const requests = matchCues(source, cues.REQUEST_CUES)
  const isAsking = source.isQuestion || matchesAny(following[0], cues.VOLUNTEER_CUES)
  const [call] = isAsking ? matchCues(source, cues.VOLUNTEER_CALL_CUES) : []
  const isRequested = call !== undefined || requests.length > 0
  if (!isRequested && !source.folded.includes('@')) return undefined
  if (!isConcise(source) || matchesAny(source, TOPIC_CUES, MOTION_CUES, PROCEDURE_CUES))
    return undefined
  const isOtherAct = () =>
    source.isQuestion ||
    matchesAny(
      source,
      CONDITION_CUES,
      RECALL_CUES,
      REPORT_CUES,
      RULING_CUES,
      cues.COMPLETION_CUES,
      cues.REFUSAL_CUES,
      cues.PERSONAL_CUES
    )
  const leadsToRequest =
    following[0]?.segmentIndexes[0] === source.segmentIndexes[0] &&
    matchesAny(following[0], cues.REQUEST_CUES)
  if (!isRequested && (leadsToRequest || isOtherAct())) return undefined

  const verb = findAsserted(source, cues.PRESENT_TASK_CUES)
  const holder = verb ?? findAsserted(source, cues.WEAK_HANDOVER_CUES)
  const names = selectOwners(
    holder ? listNames(source, holder) : [],
    listAddressees(source, requests[0])
  )
  if (!isRequested && names.length === 0) return undefined
  // A name and a reply alone are an ordinary conversation, unless the reply takes something on.
  const acceptance = findAcceptance(
    exchange,
    isRequested || verb !== undefined || mentionsWork(source)
  )
  const deadline = findDeadline(source, meetingDate)
  const isDated = hasDeadline(source, meetingDate)
  const isHandedOn =
    names.length > 0 &&
    exchange.sinceLastTask &&
    (followsRefusal(exchange) ||
      (followsExcuse(exchange) && matchesAny(source, CONCLUSION_CUES)) ||
      matchesAny(source, cues.REASSIGNMENT_CUES))
  const weight =
    (acceptance?.weight ?? 0) +
    sumWeights(
      [names.length > 0 || listSpeaker(acceptance?.reply).length > 0, 1],
      [isRequested || holder, 1],
      [deadline, Math.max(deadline?.weight ?? 0, isDated && (isRequested || holder) ? 1 : 0)],
      [mentionsWork(source), 1],
      [followsDecision(preceding), holder || isArabic(source.folded) ? 1 : 0],
      [isHandedOn, 2]
    )
  // "Anna, can you go on?" "Yes." runs the meeting and sets no task.
  const isAboutWork =
    isDated ||
    isHandedOn ||
    mentionsWork(source) ||
    (acceptance?.weight === 2 &&
      (isRequested || countContentWords(source) >= 2) &&
      (names.length > 0 ||
        matchesAny(acceptance.reply, cues.VOLUNTEER_CUES) ||
        hasDeadline(acceptance.reply, meetingDate)))
  if (weight < MIN_TASK_WEIGHT || !isAboutWork || countContentWords(source) === 0) return undefined

  const reply = acceptance?.reply
  const cue = requests.findLast(
    (match) =>
      countContentWords(source, match.endIndex) >= 1 &&
      countContentWords(source, 0, match.startIndex) <= countContentWords(source, match.endIndex)
  )
  const neighbours = [
    ...(call ? [] : preceding.slice(0, 2)),
    reply && following[following.indexOf(reply) + 1],
  ]
  return {
    source,
    startIndex:
      cue?.endIndex ??
      (call?.startIndex === source.bodyIndex
        ? call.endIndex - (isArabic(source.folded) ? 1 : 0)
        : undefined) ??
      (verb ? verb.endIndex - 1 : source.body.tokens[0]?.name ? source.bodyIndex + 1 : undefined),
    owners: selectOwners(
      names,
      listSpeaker(reply),
      call ? listNames(reply) : [],
      ...neighbours.map((neighbour) => listAddressees(neighbour))
    ),
    reply,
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
}: Exchange): TaskStatement | undefined {
  const unowned = findAsserted(utterance, cues.UNOWNED_TASK_CUES)
  const record = findAsserted(utterance, cues.RECORD_TASK_CUES)
  const obligation = findAsserted(utterance, cues.OBLIGATION_CUES)
  if (!(unowned ?? record ?? obligation) || !isConcise(utterance)) return undefined
  if (!unowned && !record) {
    const weight = sumWeights(
      [mentionsWork(utterance), 1],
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
  const isWordedHere =
    unowned ??
    countWordsOutside(utterance, cues.RECORD_TASK_CUES, cues.OBLIGATION_CUES) >=
      (obligation ? 1 : 2)
  const source = isWordedHere ? utterance : preceding[0]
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
