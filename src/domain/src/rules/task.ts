import { z } from 'zod'
import { taskSchema, type Task, type TaskStatus } from '../records/task.ts'
import { ACTION_FIELDS } from './taskFromAction.ts'

/** The progress that a task gets when it is marked as started. */
const STARTED_PROGRESS = 10

export const taskFormSchema = taskSchema
  .pick({ priority: true, due: true, progress: true })
  .extend({ title: z.string().trim().min(1), owner: z.string().trim() })

export type TaskForm = z.infer<typeof taskFormSchema>
export type TaskChanges = Partial<Pick<Task, keyof TaskForm>>

export function getStatusForProgress(progress: number): TaskStatus {
  if (progress === 100) return 'done'
  return progress === 0 ? 'open' : 'in_progress'
}

export function getProgressForStatus(status: TaskStatus, currentProgress: number): number {
  if (getStatusForProgress(currentProgress) === status) return currentProgress
  return { open: 0, in_progress: STARTED_PROGRESS, done: 100 }[status]
}

/** `today` is the calendar date where the user is. */
export function isTaskOverdue(task: Pick<Task, 'due' | 'status'>, today: string): boolean {
  return task.status !== 'done' && task.due !== null && task.due < today
}

/** Applies the user's changes, derives the status and notes which fields the action may no longer set. */
export function applyTaskChanges(task: Task, changes: TaskChanges): Task {
  const changedTask = { ...task, ...changes }
  const changedFields = ACTION_FIELDS.filter((field) => changedTask[field] !== task[field])
  return {
    ...changedTask,
    status: getStatusForProgress(changedTask.progress),
    editedFields: [...new Set([...task.editedFields, ...changedFields])],
  }
}
