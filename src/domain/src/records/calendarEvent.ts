import { z } from 'zod'
import {
  defineExtensibleObject,
  instantSchema,
  sourceRangeSchema,
  timeZoneSchema,
  uuidSchema,
} from '../primitives.ts'

/** The fields that every device shares. `deviceEventId` exists only on a device. */
export const calendarEventSchema = defineExtensibleObject({
  id: uuidSchema,
  recordingId: uuidSchema.nullable(),
  kind: z.enum(['meeting', 'follow_up', 'manual']),
  sourceRange: sourceRangeSchema.nullable(),
  title: z.string(),
  location: z.string().nullable(),
  start: instantSchema,
  end: instantSchema,
  timeZone: timeZoneSchema,
  /** `start` and `end` are midnights in `timeZone`. A follow-up with no spoken time is all-day. */
  isAllDay: z.boolean(),
  /** Null selects the lead time in the settings. */
  reminderMin: z.int().nonnegative().nullable(),
  /** The user changed the event, so a re-run leaves it alone. */
  isEdited: z.boolean(),
  updatedAt: instantSchema,
})

export type CalendarEvent = z.infer<typeof calendarEventSchema>
