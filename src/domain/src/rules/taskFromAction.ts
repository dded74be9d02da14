import { getTaskId } from '../ids.ts'
import type { Action } from '../minutes/schema.ts'
import { createEmptyTask, type Task } from '../records/task.ts'

export function createTaskFromAction(recordingId: string, action: Action, createdAt: string): Task {
  return {
    ...createEmptyTask(getTaskId(recordingId, action.id), createdAt),
    recordingId,
    actionId: action.id,
    sourceRange: action.sourceRange ?? null,
    title: action.text,
    owner: action.owner || null,
    priority: action.priority,
    due: action.due ?? null,
  }
}

export const ACTION_FIELDS = ['title', 'owner', 'priority', 'due'] as const

/** Copies the fields that the user has not changed on the task. Returns `task` itself when none differs. */
export function updateTaskFromAction(task: Task, actionTask: Task): Task {
  const staleFields = ACTION_FIELDS.filter(
    (field) => !task.editedFields.includes(field) && task[field] !== actionTask[field]
  )
  return staleFields.reduce((result, field) => ({ ...result, [field]: actionTask[field] }), task)
}

/** Such a task holds nothing of the user's, so it is deleted with its action. */
export function isTaskUntouched(task: Task): boolean {
  return task.progress === 0 && task.editedFields.length === 0
}
