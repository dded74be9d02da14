import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { REQUEST_CUES, UNDERTAKING_CUES } from './cues/actions.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import * as cues from './cues/nonTasks.ts'
import { PROMISE_CUES } from './exchange.ts'
import type { Due } from './findDue.ts'
import { matchesAny } from './matching.ts'
import type { TaskStatement } from './taskStatement.ts'

const NON_TASK_CUES = [
  cues.LAUGHTER_CUES,
  cues.RELEASE_CUES,
  cues.REBUTTAL_CUES,
  cues.PROHIBITION_CUES,
  cues.QUOTATION_CUES,
  cues.PERSONAL_EVENT_CUES,
]

/** Whether the statement only has the form of a task, as a joke, a habit or a step of the meeting does. */
export function isOutOfScope({ source, startIndex = 0, reply }: TaskStatement, due?: Due): boolean {
  if (matchesAny(source, ...NON_TASK_CUES)) return true
  if (matchesAny(source, cues.STANDING_DUTY_CUES) && !matchesAny(source, REQUEST_CUES)) return true
  const isUndertaken = matchesAny(reply, UNDERTAKING_CUES, ...PROMISE_CUES)
  if (matchesAny(source, cues.THIRD_PARTY_CUES) && !isUndertaken) return true

  const laterDue = due?.isResolved && !due.isToday ? due : undefined
  const hasOwnDue = laterDue?.source === source
  // A condition after the deadline is an aside, while a date after "if" belongs to the condition.
  const isConditional = hasCue(
    slicePhrase(source, startIndex, hasOwnDue ? laterDue.startIndex : undefined),
    cues.TRAILING_CONDITION_CUES
  )
  if (isConditional && !(laterDue && reply)) return true
  if (hasOwnDue) return false
  return (
    source.isRollCall ||
    (matchesAny(source, HOUSEKEEPING_CUES, cues.MEETING_STEP_CUES, cues.WISH_CUES) &&
      !(laterDue && isUndertaken))
  )
}
