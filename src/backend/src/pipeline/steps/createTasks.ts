import type { Task } from '@tadween/domain/records/task.ts'
import { createTaskFromAction } from '@tadween/domain/rules/taskFromAction.ts'
import type { StepContext } from '../analysisTypes.ts'

export function createTasks({ input, getOutput, endedAt }: StepContext): Task[] {
  return getOutput('minutes').actions.map((action) =>
    createTaskFromAction(input.recordingId, action, endedAt)
  )
}
