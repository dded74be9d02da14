import type { Task } from '@tadween/domain/records/task.ts'
import { createTaskFromAction } from '@tadween/domain/rules/taskFromAction.ts'
import { maskUnreviewedActions } from '@tadween/domain/rules/unreviewedActions.ts'
import type { StepContext } from '../analysisTypes.ts'

export function createTasks({ input, getOutput, endedAt }: StepContext): Task[] {
  return maskUnreviewedActions(getOutput('minutes')).map((action) =>
    createTaskFromAction(input.recordingId, action, endedAt)
  )
}
