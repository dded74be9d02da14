import { z } from 'zod'
import {
  calendarDateSchema,
  defineExtensibleObject,
  instantSchema,
  prioritySchema,
  sourceRangeSchema,
  uuidSchema,
} from '../primitives.ts'

export const taskStatusSchema = z.enum(['open', 'in_progress', 'done'])

export const taskSchema = defineExtensibleObject({
  id: uuidSchema,
  recordingId: uuidSchema.nullable(),
  /** The action in the recording's minutes that this task was created from. */
  actionId: z.string().nullable(),
  sourceRange: sourceRangeSchema.nullable(),
  title: z.string(),
  owner: z.string().nullable(),
  priority: prioritySchema,
  due: calendarDateSchema.nullable(),
  progress: z.int().min(0).max(100),
  status: taskStatusSchema,
  /** Overrides the reminder time that derives from `due` and the lead time setting. */
  reminderAt: instantSchema.nullable(),
  /** Names of the fields that the user changed on the task. The action no longer updates them. */
  editedFields: z.array(z.string()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})

export type Task = z.infer<typeof taskSchema>
export type TaskStatus = z.infer<typeof taskStatusSchema>

export function createEmptyTask(id: string, createdAt: string): Task {
  return {
    id,
    recordingId: null,
    actionId: null,
    sourceRange: null,
    title: '',
    owner: null,
    priority: 'medium',
    due: null,
    progress: 0,
    status: 'open',
    reminderAt: null,
    editedFields: [],
    createdAt,
    updatedAt: createdAt,
  }
}
