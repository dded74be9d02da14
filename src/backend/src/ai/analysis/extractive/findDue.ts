import { NEW_MATTER_CUES, REFUSAL_CUES } from './cues/actions.ts'
import {
  DEADLINE_QUESTION_CUES,
  EXTENSION_CUES,
  FIRST_STEP_CUES,
  TIME_LIMIT_CUES,
} from './cues/deadlines.ts'
import { OBJECTION_CUES } from './cues/decisions.ts'
import { NEXT_MEETING_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { findDeadline, type Deadline } from './deadlines.ts'
import { MAX_REPLY_STEM_COUNT, type Exchange } from './exchange.ts'
import { containsName, countContentWords, isSameSegment, matchesAny } from './matching.ts'
import type { TaskStatement } from './taskStatement.ts'
import type { Utterance } from './utterances.ts'

export interface Due extends Deadline {
  source: Utterance
}

type TaskUtterances = Pick<TaskStatement, 'source' | 'reply'>

const MAX_DATE_REMARK_STEM_COUNT = 3

/** The rest of the turn, and a date that is said alone right after the task. */
function listRemarks({ following, meetingDate }: Exchange, { source, reply }: TaskUtterances) {
  const replyIndex = reply ? following.indexOf(reply) : -1
  const remarks: Utterance[] = []
  for (const remark of following.slice(replyIndex + 1, replyIndex + 3)) {
    if (
      containsName(remark) ||
      (remark.isQuestion && !reply && !matchesAny(remark, DEADLINE_QUESTION_CUES)) ||
      matchesAny(remark, NEXT_MEETING_CUES, TOPIC_CUES, REFUSAL_CUES, NEW_MATTER_CUES)
    )
      break
    const continuesTurn =
      isSameSegment(reply ?? source, remark) &&
      (reply !== undefined || remark.stems.size <= MAX_DATE_REMARK_STEM_COUNT)
    const { cutIndex, isToday } = findDeadline(remark, meetingDate) ?? {}
    const isBareDate =
      !isToday &&
      !findDeadline(source, meetingDate) &&
      cutIndex !== undefined &&
      countContentWords(remark, 0, cutIndex) <= 1
    if (continuesTurn || isBareDate) remarks.push(remark)
  }
  return remarks
}

/** The owner's request for another day replaces the deadline, unless the answer rejects it. */
function findExtension({ following, meetingDate }: Exchange): Utterance | undefined {
  const index = following
    .slice(0, 2)
    .findIndex((remark) => findDeadline(remark, meetingDate) && matchesAny(remark, EXTENSION_CUES))
  const isInterrupted = following
    .slice(0, index + 1)
    .some((remark) => matchesAny(remark, NEXT_MEETING_CUES, TOPIC_CUES))
  if (index < 0 || isInterrupted) return undefined
  const answer = following[index + 1]
  if (answer && answer.stems.size <= 3 && findDeadline(answer, meetingDate)) return answer
  return matchesAny(answer, OBJECTION_CUES) ? undefined : following[index]
}

export function findDue(exchange: Exchange, task: TaskUtterances): Due | undefined {
  // A date in a long reply, or for a first step, does not replace the one that the task sets.
  const isDigression =
    (task.reply?.stems.size ?? 0) > MAX_REPLY_STEM_COUNT || matchesAny(task.reply, FIRST_STEP_CUES)
  const reply = isDigression ? undefined : task.reply
  const sources = [
    findExtension(exchange),
    reply,
    task.source,
    exchange.utterance,
    findDeadline(task.source, exchange.meetingDate)?.isResolved ? undefined : task.reply,
    ...listRemarks(exchange, task),
  ]
  const dues = sources.flatMap((source) => {
    const deadline = source && findDeadline(source, exchange.meetingDate)
    // A day with an hour, late in a reply, is usually the next meeting.
    const isMeetingDate =
      deadline?.hasTime &&
      source === task.reply &&
      isDigression &&
      !matchesAny(source, TIME_LIMIT_CUES)
    return deadline && !isMeetingDate ? [{ ...deadline, source }] : []
  })
  // A limit that the task sets outranks a "today" in the reply, which may be about a first step.
  return (
    dues.find((due) => due.isResolved && !due.isToday) ??
    dues.find((due) => due.isResolved) ??
    dues[0]
  )
}
