import { hasCue, type CueMatch } from '#src/pipeline/language/cues.ts'
import { isNamedSpeaker } from '#src/pipeline/language/names.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import * as cues from './cues/actions.ts'
import { CONDITION_CUES } from './cues/discourse.ts'
import { TOPIC_CUES, VOCATIVE_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import {
  countContentWords,
  countWordsOutside,
  followsPunctuation,
  listNames,
  matchCues,
  matchesAny,
} from './matching.ts'
import { findAsserted } from './modality.ts'
import type { Utterance } from './utterances.ts'

export interface Exchange {
  utterance: Utterance
  /** The nearest first. */
  preceding: Utterance[]
  following: Utterance[]
  meetingDate: string
}

export interface TaskStatement {
  /** The utterance that words the task, between these token indexes. */
  source: Utterance
  startIndex?: number
  endIndex?: number
  owners: string[]
  reply?: Utterance
}

const MAX_REPLY_DISTANCE = 3

function listSpeaker({ speaker }: Utterance): string[] {
  return isNamedSpeaker(speaker) ? [speaker] : []
}

/** The reply that takes the task on. A bare "yes" does so only when `acceptsAffirmation`. */
function findAcceptance(
  { utterance, following, meetingDate }: Exchange,
  acceptsAffirmation = false
) {
  const replies = following
    .filter((reply) => !reply.speaker || reply.speaker !== utterance.speaker)
    .slice(0, MAX_REPLY_DISTANCE)
  for (const [position, reply] of replies.entries()) {
    if (matchesAny(reply, cues.UNDERTAKING_CUES)) return reply
    if (matchesAny(reply, cues.REFUSAL_CUES, cues.ASSIGNMENT_CUES, TOPIC_CUES)) return undefined
    if (reply.isQuestion) continue
    const isAffirmed = matchesAny(reply, cues.AFFIRMATION_CUES)
    const isPromised = matchesAny(reply, cues.ENGLISH_PROMISE_CUES, cues.ARABIC_PROMISE_CUES)
    if (acceptsAffirmation && (isPromised || (isAffirmed && position === 0))) return reply
    if ((isAffirmed || isPromised || acceptsAffirmation) && findDeadline(reply, meetingDate))
      return reply
    if (matchesAny(reply, cues.REQUEST_CUES)) return undefined
  }
  return undefined
}

/** A name at either end of the utterance, after «يا», or set off by punctuation. */
function listAddressees(utterance: Utterance | undefined, cue?: CueMatch): string[] {
  if (!utterance) return []
  const { tokens, bodyIndex } = utterance
  const addressee = tokens.find(({ name }, index) => {
    if (!name || tokens[index + 1]?.value === "'s") return false
    const isBesideCue = cue && index >= cue.startIndex - 1 && index <= cue.endIndex
    const isSetOff = followsPunctuation(utterance, index) || tokens[index - 1]?.value === 'يا'
    return (
      index === bodyIndex ||
      isBesideCue ||
      isSetOff ||
      /^(you|انتي?)$/.test(tokens[index + 1]?.value ?? '')
    )
  })
  const [vocative] = matchCues(utterance, VOCATIVE_CUES)
  return addressee?.name ? [addressee.name] : vocative ? listNames(utterance, vocative) : []
}

function selectOwners(...alternatives: string[][]): string[] {
  return alternatives.find((names) => names.length > 0) ?? []
}

function readAssignment(exchange: Exchange): TaskStatement | undefined {
  const { utterance: source, meetingDate } = exchange
  if (!source.folded.includes('@')) return undefined
  const createStatement = (cue: CueMatch, startIndex?: number) => ({
    source,
    startIndex,
    owners: listNames(source, cue),
    reply: findAcceptance(exchange),
  })
  const assignment = findAsserted(source, cues.ASSIGNMENT_CUES)
  if (assignment) return createStatement(assignment, assignment.endIndex)
  const handover =
    findAsserted(source, cues.HANDOVER_CUES) ?? findAsserted(source, cues.VERB_FIRST_TASK_CUES)
  if (handover) return createStatement(handover)
  const future = findAsserted(source, cues.FUTURE_TASK_CUES)
  if (future) return createStatement(future, future.endIndex - 1)

  const present = findAsserted(source, cues.PRESENT_TASK_CUES)
  const weakCue = present ?? findAsserted(source, cues.WEAK_HANDOVER_CUES)
  if (!weakCue || matchesAny(source, cues.REQUEST_CUES)) return undefined
  const statement = createStatement(weakCue, present && present.endIndex - 1)
  const isConfirmed =
    statement.reply ??
    findDeadline(source, meetingDate) ??
    matchesAny(source, cues.REASSIGNMENT_CUES)
  return isConfirmed ? statement : undefined
}

function readAcceptedRequest(exchange: Exchange): TaskStatement | undefined {
  const { utterance: source, preceding, following, meetingDate } = exchange
  const requests = matchCues(source, cues.REQUEST_CUES)
  const [call] = source.isQuestion ? matchCues(source, cues.VOLUNTEER_CALL_CUES) : []
  const addressees = listAddressees(source, requests[0])
  if (!call && requests.length === 0 && addressees.length === 0) return undefined
  if (matchesAny(source, TOPIC_CUES)) return undefined

  const hasDeadline = findDeadline(source, meetingDate) !== undefined
  const isDirected = requests.length > 0 && addressees.length > 0
  const reply = findAcceptance(
    exchange,
    isDirected || (hasDeadline && (requests.length > 0 || !source.isQuestion))
  )
  const isInstruction =
    isDirected &&
    hasDeadline &&
    !matchesAny(following[0], cues.REFUSAL_CUES) &&
    !matchesAny(source, CONDITION_CUES)
  if (!reply && !isInstruction) return undefined

  const cue = requests.findLast((match) => countContentWords(source, match.endIndex) >= 2)
  const nearbyAddressees = call
    ? []
    : [following[following.indexOf(reply ?? source) + 1], ...preceding.slice(0, 2)].map(
        (neighbour) => listAddressees(neighbour)
      )
  return {
    source,
    startIndex: cue?.endIndex ?? (source.body.tokens[0]?.name ? source.bodyIndex + 1 : undefined),
    owners: selectOwners(
      addressees,
      reply ? listSpeaker(reply) : [],
      ...nearbyAddressees.slice(1),
      ...nearbyAddressees.slice(0, 1)
    ),
    reply,
  }
}

function readPromise({
  utterance: source,
  following,
  meetingDate,
}: Exchange): TaskStatement | undefined {
  const english = findAsserted(source, cues.ENGLISH_PROMISE_CUES)
  const cue = english ?? findAsserted(source, cues.ARABIC_PROMISE_CUES)
  if (!cue || matchesAny(source, cues.REFUSAL_CUES)) return undefined
  const startIndex = english ? cue.endIndex : cue.endIndex - 1
  const isFollowThrough = hasCue(slicePhrase(source, startIndex), cues.FOLLOW_THROUGH_CUES)
  if (!isFollowThrough && !findDeadline(source, meetingDate)) return undefined
  const [thanks] = matchCues(following[0], VOCATIVE_CUES)
  return {
    source,
    startIndex,
    owners: selectOwners(listSpeaker(source), thanks ? listNames(following[0], thanks) : []),
  }
}

function readUnownedTask({ utterance, preceding }: Exchange): TaskStatement | undefined {
  const unowned = findAsserted(utterance, cues.UNOWNED_TASK_CUES)
  const record = findAsserted(utterance, cues.RECORD_TASK_CUES)
  if (!unowned && !record) return undefined
  const isWordedHere =
    unowned ??
    (matchesAny(utterance, cues.OBLIGATION_CUES) ||
      countWordsOutside(utterance, cues.RECORD_TASK_CUES) >= 3)
  const source = isWordedHere ? utterance : preceding[0]
  if (!source) return undefined
  const startIndex = (unowned ?? matchCues(source, cues.OBLIGATION_CUES)[0])?.endIndex
  const endsAtRecord =
    source === utterance && record && countContentWords(source, startIndex, record.startIndex) >= 2
  return { source, startIndex, endIndex: endsAtRecord ? record.startIndex : undefined, owners: [] }
}

export function readTask(exchange: Exchange): TaskStatement | undefined {
  return (
    readAssignment(exchange) ??
    readAcceptedRequest(exchange) ??
    readPromise(exchange) ??
    readUnownedTask(exchange)
  )
}
