import type { z } from 'zod'
import { minutesSchema } from '../minutes/schema.ts'
import { brandingSchema } from './branding.ts'
import { calendarEventSchema } from './calendarEvent.ts'
import { recordingSchema } from './recording.ts'
import { settingSchema } from './settings.ts'
import { summarySchema } from './summary.ts'
import { taskSchema } from './task.ts'
import { transcriptSchema } from './transcript.ts'

/** Every kind of record that is backed up. Each has `id` and `updatedAt`. */
export const RECORD_SCHEMAS = {
  recording: recordingSchema,
  transcript: transcriptSchema,
  summary: summarySchema,
  minutes: minutesSchema,
  task: taskSchema,
  event: calendarEventSchema,
  branding: brandingSchema,
  setting: settingSchema,
}

export type RecordKind = keyof typeof RECORD_SCHEMAS
export type RecordOfKind<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>
