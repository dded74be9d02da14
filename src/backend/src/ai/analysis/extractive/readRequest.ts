import { hasCue, type CueMatch } from '#src/pipeline/language/cues.ts'
import { isArabic, slicePhrase } from '#src/pipeline/language/phrase.ts'
import { listAddressees, listVocatives } from './addressees.ts'
import * as cues from './cues/actions.ts'
import {
  CONCLUSION_CUES,
  MOTION_CUES,
  OBJECTION_CUES,
  PROCEDURE_CUES,
  RULING_CUES,
  VOTE_CALL_CUES,
} from './cues/decisions.ts'
import { CONDITION_CUES, HEDGE_CUES, RECALL_CUES, REPORT_CUES } from './cues/discourse.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import {
  followsExcuse,
  followsRefusal,
  hasDeadline,
  listSpeaker,
  mentionsWork,
  type Exchange,
} from './exchange.ts'
import { findAcceptance } from './findAcceptance.ts'
import {
  containsName,
  countContentWords,
  listNames,
  matchCues,
  matchesAny,
  startsInSameSegment,
  sumWeights,
} from './matching.ts'
import { findAsserted, isConcise } from './modality.ts'
import {
  followsDecision,
  MIN_TASK_WEIGHT,
  selectOwners,
  type TaskStatement,
} from './taskStatement.ts'
import type { Utterance } from './utterances.ts'

/** Whether words that are addressed to someone ask, report or lead up to the request itself. */
function isOtherSpeechAct({ utterance, following: [next] }: Exchange): boolean {
  const leadsToRequest = startsInSameSegment(utterance, next) && matchesAny(next, cues.REQUEST_CUES)
  return (
    leadsToRequest ||
    (utterance.isQuestion &&
      !(mentionsWork(utterance) && matchesAny(next, cues.UNDERTAKING_CUES))) ||
    (matchesAny(utterance, cues.COMPLETION_CUES) && !/^و?[يت]\S+ @/.test(utterance.body.folded)) ||
    matchesAny(utterance, cues.REFUSAL_CUES, cues.PERSONAL_CUES)
  )
}

function isTaskHandover(exchange: Exchange): boolean {
  const { utterance, sinceLastTask } = exchange
  if (!sinceLastTask) return false
  return (
    followsRefusal(exchange) ||
    (followsExcuse(exchange) && matchesAny(utterance, CONCLUSION_CUES)) ||
    matchesAny(utterance, cues.REASSIGNMENT_CUES)
  )
}

/** The token index at which the task's own words start, after the name and the courtesies. */
function findTaskStart(source: Utterance, call?: CueMatch, verb?: CueMatch): number | undefined {
  const request = matchCues(source, cues.REQUEST_CUES).findLast(
    ({ startIndex, endIndex }) =>
      countContentWords(source, endIndex) >= Math.max(1, countContentWords(source, 0, startIndex))
  )
  if (request) return request.endIndex
  if (call?.startIndex === source.bodyIndex)
    return call.endIndex - (isArabic(source.folded) ? 1 : 0)
  if (verb) return verb.endIndex - 1
  return source.body.tokens[0]?.name ? source.bodyIndex + 1 : undefined
}

/** A request or instruction in any wording, recognised by the signs around it. */
export function readRequest(exchange: Exchange): TaskStatement | undefined {
  const { utterance: source, preceding, following, meetingDate } = exchange
  const requests = matchCues(source, cues.REQUEST_CUES)
  const call = matchCues(source, cues.VOLUNTEER_CALL_CUES).find(
    () =>
      source.isQuestion ||
      matchesAny(
        following[0],
        cues.VOLUNTEER_CUES,
        cues.ARABIC_PROMISE_CUES,
        cues.IMPLICIT_PROMISE_CUES
      )
  )
  const isRequested = call !== undefined || requests.length > 0
  if (!isRequested && !containsName(source)) return undefined
  if (
    !isConcise(source) ||
    matchesAny(source, TOPIC_CUES, MOTION_CUES, PROCEDURE_CUES, VOTE_CALL_CUES)
  )
    return undefined
  if (!isRequested && isOtherSpeechAct(exchange)) return undefined

  const verb = findAsserted(source, cues.PRESENT_TASK_CUES, cues.IMPERATIVE_CUES)
  const imperative = findAsserted(source, cues.LEADING_IMPERATIVE_CUES)
  const holder = verb ?? imperative ?? findAsserted(source, cues.WEAK_HANDOVER_CUES)
  const names = selectOwners(
    holder ? listNames(source, holder) : [],
    listAddressees(source, requests[0])
  )
  if (names.length === 0 && (!isRequested || matchesAny(source, cues.END_DATE_QUESTION_CUES)))
    return undefined
  if (!isRequested && !holder && matchesAny(source, OBJECTION_CUES)) return undefined
  // "Anna, I'll send it" is the speaker's task.
  if (
    !isRequested &&
    !verb &&
    findAsserted(source, cues.ENGLISH_PROMISE_CUES, cues.ARABIC_PROMISE_CUES)
  )
    return undefined
  // A name and a reply alone are an ordinary conversation, unless the reply takes something on.
  const acceptance = findAcceptance(
    exchange,
    isRequested || verb !== undefined || mentionsWork(source),
    names
  )
  const deadline = findDeadline(source, meetingDate)
  const isDated = hasDeadline(source, meetingDate)
  const isHandover = names.length > 0 && isTaskHandover(exchange)
  const weight =
    (acceptance?.weight ?? 0) +
    sumWeights(
      [names.length > 0 || listSpeaker(acceptance?.reply).length > 0, 1],
      [isRequested || holder, 1],
      [deadline, Math.max(deadline?.weight ?? 0, isDated && (isRequested || holder) ? 1 : 0)],
      [mentionsWork(source), 1],
      [followsDecision(preceding), holder || isArabic(source.folded) ? 1 : 0],
      [isHandover, 2],
      [
        !isRequested &&
          matchesAny(source, CONDITION_CUES, HEDGE_CUES, RECALL_CUES, RULING_CUES, OBJECTION_CUES),
        -1,
      ],
      [!isRequested && matchesAny(source, REPORT_CUES), -3]
    )
  const reply = acceptance?.reply
  const afterReply = reply && following[following.indexOf(reply) + 1]
  const asksForWork = requests.some(
    ({ endIndex }) => !hasCue(slicePhrase(source, endIndex), cues.NON_TASK_CUES)
  )
  // "Anna, can you go on?" "Yes." runs the meeting: it has no object, and Anna then keeps talking.
  const isDeferred =
    asksForWork &&
    names.length > 0 &&
    countContentWords(source, requests[0]?.endIndex) >= 3 &&
    reply !== undefined &&
    countContentWords(reply) <= 3 &&
    !startsInSameSegment(reply, afterReply) &&
    !(reply.speaker && afterReply?.speaker === reply.speaker)
  const isAboutWork =
    isDeferred ||
    isDated ||
    isHandover ||
    (mentionsWork(source) && (isRequested || holder !== undefined || deadline !== undefined)) ||
    (acceptance?.weight === 2 &&
      (requests.length === 0 || asksForWork) &&
      (isRequested || countContentWords(source) >= 2) &&
      (names.length > 0 ||
        matchesAny(acceptance.reply, cues.VOLUNTEER_CUES) ||
        hasDeadline(acceptance.reply, meetingDate)))
  if (weight < MIN_TASK_WEIGHT || !isAboutWork || countContentWords(source) === 0) return undefined

  const [thanked] = matchCues(afterReply, cues.THANKED_CUES)
  const neighbours = [
    ...following.slice(0, 1).filter(({ stems }) => stems.size === 0 && following[0] !== reply),
    ...(call ? [] : (exchange.sinceLastTask ?? preceding).slice(0, 2)),
  ]
  return {
    kind: 'request',
    source,
    startIndex: findTaskStart(source, call, verb),
    owners: selectOwners(
      names,
      listSpeaker(reply),
      call ? listNames(reply) : [],
      thanked ? listNames(afterReply, thanked) : [],
      ...neighbours.map(listVocatives)
    ),
    reply,
  }
}
