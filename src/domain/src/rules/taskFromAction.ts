import { getTaskId } from '../ids.ts'
import type { Action } from '../minutes/schema.ts'
import type { Task } from '../records/task.ts'

export function createTaskFromAction(recordingId: string, action: Action, createdAt: string): Task {
  return {
    id: getTaskId(recordingId, action.id),
    recordingId,
    actionId: action.id,
    sourceRange: action.sourceRange ?? null,
    title: action.text,
    owner: action.owner || null,
    priority: action.priority,
    due: action.due ?? null,
    progress: 0,
    status: 'open',
    reminderAt: null,
    editedFields: [],
    createdAt,
    updatedAt: createdAt,
  }
}
