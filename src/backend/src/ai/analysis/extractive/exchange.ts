import { isNamedSpeaker, keepHeardNameWords } from '#src/pipeline/language/names.ts'
import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/actions.ts'
import { ASSENT_CUES, CLOSURE_CUES, RULING_CUES } from './cues/decisions.ts'
import { NEXT_MEETING_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { TASK_WORDS, WORK_VERB_CUES } from './cues/work.ts'
import { findDeadline } from './deadlines.ts'
import { matchesAny } from './matching.ts'
import type { Utterance } from './utterances.ts'

/** An utterance with its neighbours. */
export interface Exchange {
  utterance: Utterance
  /** The nearest first. */
  preceding: Utterance[]
  following: Utterance[]
  meetingDate: string
  /** What was said since the last task, the nearest first. Absent when that task is not recent. */
  sinceLastTask?: Utterance[]
}

export interface Acceptance {
  reply: Utterance
  /** 1 for a bare "yes", 2 for words that take the task on. */
  weight: number
}

const MAX_REPLY_DISTANCE = 2
const MAX_REPLY_WORD_COUNT = 20
/** A longer reply has a subject of its own. */
export const MAX_REPLY_STEM_COUNT = 5
const TASK_STEMS = collectStems(TASK_WORDS)

export function mentionsWork(utterance: Utterance): boolean {
  return countSharedStems(utterance.stems, TASK_STEMS) > 0 || matchesAny(utterance, WORK_VERB_CUES)
}

/** "Today" is too common in speech to show that a task is being set. */
export function hasDeadline(utterance: Utterance, meetingDate: string): boolean {
  const deadline = findDeadline(utterance, meetingDate)
  return (
    deadline?.isToday === false &&
    (deadline.isResolved ||
      /next|قادم|مقبل|[جي]اي/i.test(deadline.spokenDate) ||
      deadline.weight > 1)
  )
}

export function listSpeaker(utterance?: Utterance): string[] {
  return isNamedSpeaker(utterance?.speaker) ? [utterance.speaker] : []
}

export function followsRefusal({ sinceLastTask = [] }: Exchange): boolean {
  return sinceLastTask.some((reply) => matchesAny(reply, cues.REFUSAL_CUES))
}

/** The last task was answered, not with an acceptance, but with the speaker's own circumstances. */
export function followsExcuse({ preceding, sinceLastTask = [] }: Exchange): boolean {
  const isUnanswered = preceding[sinceLastTask.length]?.folded.includes('@') === true
  return (
    isUnanswered &&
    sinceLastTask.length <= 2 &&
    matchesAny(sinceLastTask.at(-1), cues.CIRCUMSTANCE_CUES)
  )
}

export function findAcceptance(
  { utterance, following, meetingDate }: Exchange,
  isExpected: boolean,
  owners: string[]
): Acceptance | undefined {
  const decisionIndex = following.findIndex((next) => matchesAny(next, RULING_CUES, CLOSURE_CUES))
  const replies = following
    .slice(0, decisionIndex < 0 ? undefined : decisionIndex)
    .filter((reply) => !reply.speaker || reply.speaker !== utterance.speaker)
    .filter(
      (reply) =>
        (reply.segmentIndexes[0] ?? 0) - (utterance.segmentIndexes.at(-1) ?? 0) <=
        MAX_REPLY_DISTANCE
    )
  let affirmation: Acceptance | undefined
  for (const [position, reply] of replies.entries()) {
    if (reply.tokens.length > MAX_REPLY_WORD_COUNT) break
    const previous = replies[position - 1]
    const followsOtherMatter =
      previous?.segmentIndexes[0] !== replies[0]?.segmentIndexes[0] &&
      (previous?.stems.size ?? 0) >= 2
    if (followsOtherMatter || matchesAny(reply, cues.NEW_MATTER_CUES)) break
    const [speaker] = listSpeaker(reply)
    if (speaker && owners.length > 0 && !keepHeardNameWords(speaker, owners.join(' '))) continue
    if (matchesAny(reply, cues.UNDERTAKING_CUES)) return { reply, weight: 2 }
    const isNewMatter =
      reply.body.tokens[0]?.name !== undefined && reply.body.tokens.length > 3 && position > 0
    if (
      isNewMatter ||
      matchesAny(
        reply,
        cues.REFUSAL_CUES,
        cues.ASSIGNMENT_CUES,
        cues.HANDOVER_CUES,
        cues.FUTURE_TASK_CUES,
        TOPIC_CUES,
        NEXT_MEETING_CUES
      )
    )
      break
    const isAffirmed = matchesAny(reply, cues.AFFIRMATION_CUES)
    if (!isAffirmed && matchesAny(reply, cues.REQUEST_CUES)) break
    if (reply.isQuestion) continue
    const isFirstTurn =
      reply.segmentIndexes[0] === replies[0]?.segmentIndexes[0] ||
      matchesAny(replies[position - 1], cues.DEADLINE_QUESTION_CUES)
    const isUnrelated =
      reply.stems.size > MAX_REPLY_STEM_COUNT &&
      countSharedStems(reply.stems, utterance.stems) === 0
    const awaitsAnswer =
      utterance.isQuestion ||
      (matchesAny(utterance, cues.REQUEST_CUES) && !findDeadline(utterance, meetingDate))
    if (isUnrelated && !isAffirmed && !awaitsAnswer) break
    const isPromised = matchesAny(
      reply,
      cues.ENGLISH_PROMISE_CUES,
      cues.ARABIC_PROMISE_CUES,
      cues.IMPLICIT_PROMISE_CUES,
      cues.DELIVERY_CUES
    )
    // Without a yes, a day with an hour may be the next meeting, and replaces no spoken deadline.
    const isDated = isAffirmed
      ? findDeadline(reply, meetingDate)?.spokenDate.startsWith(' at') === false
      : isFirstTurn &&
        hasDeadline(reply, meetingDate) &&
        !findDeadline(reply, meetingDate)?.hasTime &&
        !hasDeadline(utterance, meetingDate)
    if ((isExpected || isAffirmed) && (isDated || (isFirstTurn && isPromised)))
      return { reply, weight: 2 }
    if (isFirstTurn && isAffirmed && !matchesAny(reply, ASSENT_CUES))
      affirmation ??= { reply, weight: 1 }
  }
  return affirmation
}
