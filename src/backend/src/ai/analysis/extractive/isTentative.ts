import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import {
  AFFIRMATION_CUES,
  FOLLOW_THROUGH_CUES,
  NEW_MATTER_CUES,
  REFUSAL_CUES,
  REQUEST_CUES,
  THANKS_CUES,
  VOLUNTEER_CUES,
} from './cues/actions.ts'
import { EXTENSION_CUES } from './cues/deadlines.ts'
import { OBJECTION_CUES } from './cues/decisions.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import { LAUGHTER_CUES, PROHIBITION_CUES } from './cues/nonTasks.ts'
import * as cues from './cues/responses.ts'
import { findDeadline } from './deadlines.ts'
import { isExcuse, mentionsOwner, mentionsWork, type Exchange } from './exchange.ts'
import type { Due } from './findDue.ts'
import { isSameSegment, matchesAny } from './matching.ts'
import { followsDecision, type TaskStatement } from './taskStatement.ts'
import type { Utterance } from './utterances.ts'

/** The first two utterances of the next segment, unless the task's speaker continues on another matter. */
function listResponses({ utterance, following }: Exchange): Utterance[] {
  const segmentIndex = utterance.segmentIndexes.at(-1) ?? 0
  const listInSegment = (index: number) =>
    following.filter(({ segmentIndexes }) => segmentIndexes[0] === index)
  if (listInSegment(segmentIndex).some(({ stems }) => stems.size > 2)) return []
  return listInSegment(segmentIndex + 1)
    .filter(({ speaker }) => !speaker || speaker !== utterance.speaker)
    .slice(0, 2)
}

/** Whether a later remark on the same topic takes the task back, even after an acceptance. */
function isWithdrawn({ following }: Exchange, { source, reply, owners }: TaskStatement): boolean {
  const topicIndex = following.findIndex((remark) => matchesAny(remark, TOPIC_CUES))
  return following.slice(0, topicIndex < 0 ? undefined : topicIndex).some((remark) => {
    if (remark === reply || remark.isQuestion) return false
    const isSelfCorrection =
      remark === following[0] && isSameSegment(source, remark) && remark.stems.size <= 3
    const namesOwner = mentionsOwner(remark, owners)
    if (matchesAny(remark, PROHIBITION_CUES)) return namesOwner && remark.stems.size <= 2
    return (
      matchesAny(remark, cues.WITHDRAWAL_CUES) &&
      (isSelfCorrection || namesOwner || countSharedStems(remark.stems, source.stems) > 0)
    )
  })
}

/** Whether the next turn refuses the task, turns the offer down or laughs at it. */
function isRejected(exchange: Exchange, task: TaskStatement, responses: Utterance[]): boolean {
  const { kind, source, startIndex = 0, reply, owners } = task
  const isDelegated = kind === 'request' || kind === 'assignment'
  const hasRunOnRefusal =
    !/[,،]/.test(source.text) &&
    hasCue(slicePhrase(source, startIndex + 2), cues.RUN_ON_REFUSAL_CUES)
  if (isDelegated && hasRunOnRefusal) return true
  const [response] = responses
  if (!response) return false
  if (response.stems.size <= 1 && matchesAny(response, LAUGHTER_CUES)) return true
  if (response.stems.size <= 3 && matchesAny(response, cues.ALREADY_DONE_CUES)) return true
  // «ولا» opens an acceptance, as in «ولا يهمك».
  const isDeclined =
    responses.some((next) => matchesAny(next, cues.DECLINE_CUES, cues.WITHDRAWAL_CUES)) ||
    (matchesAny(response, cues.NEGATIVE_REPLY_CUES) && !response.folded.startsWith('و'))
  if (kind === 'promise') return isDeclined
  if (reply || !isDelegated) return false
  if (findDeadline(response, exchange.meetingDate) && matchesAny(response, EXTENSION_CUES))
    return false
  const isTakenOver = exchange.following.some((next) =>
    matchesAny(next, VOLUNTEER_CUES, cues.WITHDRAWAL_CUES)
  )
  return (
    isDeclined ||
    matchesAny(response, REFUSAL_CUES) ||
    (isExcuse(response) && (kind === 'request' || isTakenOver)) ||
    (kind === 'request' && response.stems.size >= 2 && mentionsOwner(response, owners)) ||
    (matchesAny(response, cues.DISPUTE_CUES) && countSharedStems(response.stems, source.stems) > 0)
  )
}

function isDisputed({ kind, source }: TaskStatement, response?: Utterance): boolean {
  if (!response || matchesAny(response, AFFIRMATION_CUES, NEW_MATTER_CUES)) return false
  return (
    matchesAny(response, cues.DISPUTE_CUES, OBJECTION_CUES) ||
    (kind === 'request' && countSharedStems(response.stems, source.stems) > 0)
  )
}

/** Whether the wording suffices for a task that has neither a deadline nor an acceptance. */
function hasFirmWording(
  { preceding, chair }: Exchange,
  task: TaskStatement,
  response?: Utterance
): boolean {
  const { kind, source, startIndex = 0 } = task
  const namesWork = mentionsWork(source)
  switch (kind) {
    case 'unowned':
      return true
    case 'promise':
      return (
        namesWork ||
        matchesAny(source, VOLUNTEER_CUES) ||
        hasCue(slicePhrase(source, startIndex), FOLLOW_THROUGH_CUES)
      )
    case 'request':
      // A person who is asked directly normally answers.
      return matchesAny(source, cues.THIRD_PERSON_CUES) ? namesWork : !response
    case 'assignment':
      if (source.speaker)
        return source.speaker === chair || (namesWork && !matchesAny(source, cues.RETORT_CUES))
      return (
        namesWork ||
        !response ||
        followsDecision(preceding) ||
        matchesAny(source, cues.FORMAL_ASSIGNMENT_CUES)
      )
  }
}

/** Whether the meeting did not take the task up. It then counts only if it moves to another person. */
export function isTentative(
  exchange: Exchange,
  task: TaskStatement,
  due: Due | undefined,
  isCorrection: boolean
): boolean {
  const responses = listResponses(exchange)
  const [response] = responses
  if (isRejected(exchange, task, responses) || isWithdrawn(exchange, task)) return true
  // Thanks follow any remark, so they accept no promise.
  const isAccepted = task.reply && (task.kind !== 'promise' || task.reply === exchange.utterance)
  if (isAccepted || isCorrection) return false
  const isOffer =
    matchesAny(task.source, cues.CONDITIONAL_OFFER_CUES) ||
    (!due?.isResolved && matchesAny(task.source, cues.OFFER_CUES))
  if (
    task.kind === 'promise' &&
    isOffer &&
    !matchesAny(response, AFFIRMATION_CUES, THANKS_CUES, REQUEST_CUES)
  )
    return true
  if (due?.isResolved) return false
  return isDisputed(task, response) || (!due && !hasFirmWording(exchange, task, response))
}
