import { keepHeardNameWords } from '#src/pipeline/language/names.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/actions.ts'
import { DEADLINE_QUESTION_CUES } from './cues/deadlines.ts'
import { ASSENT_CUES, CLOSURE_CUES, RULING_CUES } from './cues/decisions.ts'
import { NEXT_MEETING_CUES, TOPIC_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import {
  hasDeadline,
  isExcuse,
  listSpeaker,
  MAX_REPLY_STEM_COUNT,
  mentionsOwner,
  PROMISE_CUES,
  type Exchange,
} from './exchange.ts'
import { containsName, matchesAny, startsInSameSegment } from './matching.ts'
import type { Utterance } from './utterances.ts'

export interface Acceptance {
  reply: Utterance
  /** 1 for a bare "yes", 2 for words that take the task on. */
  weight: number
}

const MAX_REPLY_DISTANCE = 2
const MAX_REPLY_WORD_COUNT = 20
const OTHER_SPEECH_ACT_CUES = [
  cues.REFUSAL_CUES,
  cues.ASSIGNMENT_CUES,
  cues.HANDOVER_CUES,
  cues.FUTURE_TASK_CUES,
  TOPIC_CUES,
  NEXT_MEETING_CUES,
]

/** The following utterances that may come from one of `owners`, up to the first on another matter. */
function listReplies({ utterance, following }: Exchange, owners: string[]): Utterance[] {
  const decisionIndex = following.findIndex((next) => matchesAny(next, RULING_CUES, CLOSURE_CUES))
  const maxSegmentIndex = (utterance.segmentIndexes.at(-1) ?? 0) + MAX_REPLY_DISTANCE
  const replies = following
    .slice(0, decisionIndex < 0 ? undefined : decisionIndex)
    .filter(({ speaker }) => !speaker || speaker !== utterance.speaker)
    .filter(({ segmentIndexes }) => (segmentIndexes[0] ?? 0) <= maxSegmentIndex)
  const endIndex = replies.findIndex((reply, index) => {
    const previous = replies[index - 1]
    const startsLaterTurn = previous !== undefined && !startsInSameSegment(previous, reply)
    const followsExcuse =
      startsLaterTurn &&
      isExcuse(previous) &&
      (!reply.speaker || reply.speaker !== previous.speaker)
    const followsOtherMatter =
      !startsInSameSegment(previous, replies[0]) && (previous?.stems.size ?? 0) >= 2
    const namesPerson = mentionsOwner(reply, owners) || (startsLaterTurn && containsName(reply))
    return (
      reply.tokens.length > MAX_REPLY_WORD_COUNT ||
      followsExcuse ||
      followsOtherMatter ||
      (namesPerson && reply.stems.size >= 2) ||
      matchesAny(reply, cues.NEW_MATTER_CUES)
    )
  })
  return endIndex < 0 ? replies : replies.slice(0, endIndex)
}

/** When `isExpected`, a promise or a date accepts the task without a "yes". */
export function findAcceptance(
  exchange: Exchange,
  isExpected: boolean,
  owners: string[]
): Acceptance | undefined {
  const { utterance, meetingDate } = exchange
  const replies = listReplies(exchange, owners)
  const awaitsAnswer =
    utterance.isQuestion ||
    (matchesAny(utterance, cues.REQUEST_CUES) && !findDeadline(utterance, meetingDate))
  let affirmation: Acceptance | undefined
  for (const [index, reply] of replies.entries()) {
    const [speaker] = listSpeaker(reply)
    if (speaker && owners.length > 0 && !keepHeardNameWords(speaker, owners.join(' '))) continue
    if (matchesAny(reply, cues.UNDERTAKING_CUES)) return { reply, weight: 2 }
    const opensWithName = index > 0 && reply.body.tokens[0]?.name && reply.body.tokens.length > 3
    if (opensWithName || matchesAny(reply, ...OTHER_SPEECH_ACT_CUES)) break
    const isAffirmed = matchesAny(reply, cues.AFFIRMATION_CUES)
    if (!isAffirmed && matchesAny(reply, cues.REQUEST_CUES)) break
    if (reply.isQuestion) continue
    const isUnrelated =
      reply.stems.size > MAX_REPLY_STEM_COUNT &&
      countSharedStems(reply.stems, utterance.stems) === 0
    if (isUnrelated && !isAffirmed && !awaitsAnswer) break

    const isFirstTurn =
      startsInSameSegment(reply, replies[0]) ||
      matchesAny(replies[index - 1], DEADLINE_QUESTION_CUES)
    const deadline = findDeadline(reply, meetingDate)
    // Without a yes, a day with an hour may be the next meeting, and replaces no spoken deadline.
    const isDated = isAffirmed
      ? deadline?.spokenDate.startsWith(' at') === false
      : isFirstTurn &&
        hasDeadline(reply, meetingDate) &&
        !deadline?.hasTime &&
        !hasDeadline(utterance, meetingDate)
    const isPromised = isFirstTurn && matchesAny(reply, ...PROMISE_CUES)
    if ((isExpected || isAffirmed) && (isDated || isPromised)) return { reply, weight: 2 }
    if (isFirstTurn && isAffirmed && !matchesAny(reply, ASSENT_CUES))
      affirmation ??= { reply, weight: 1 }
  }
  return affirmation
}
