import { z } from 'zod'
import { detectedLanguageSchema, languageHintSchema, languageSchema } from '../language.ts'
import { defineExtensibleObject, instantSchema, timeZoneSchema, uuidSchema } from '../primitives.ts'

const recordingStatusSchema = z.enum(['recorded', 'processing', 'ready', 'failed'])

/** The fields that every device shares. `audioPath` and `backupState` exist only on a device. */
export const recordingSchema = defineExtensibleObject({
  id: uuidSchema,
  /** Empty until the user types a title or processing proposes one. */
  title: z.string(),
  isTitleEdited: z.boolean(),
  createdAt: instantSchema,
  /** Wall-clock end of the meeting, pauses included. */
  endedAt: instantSchema,
  timeZone: timeZoneSchema,
  durationSec: z.int().nonnegative(),
  audioExtension: z.string().regex(/^[a-z0-9]{1,8}$/),
  audioByteCount: z.int().nonnegative(),
  audioSha256: z.hash('sha256'),
  languageHint: languageHintSchema,
  detectedLanguage: detectedLanguageSchema.nullable(),
  status: recordingStatusSchema,
  /** An `ErrorCode`, or a code that a newer release added. */
  failReason: z.string().nullable(),
  minutesCharged: z.int().nonnegative(),
  /** Null selects the default template in the settings. */
  templateId: z.string().nullable(),
  /** The language of the minutes that the screens show. Null until the recording has minutes. */
  minutesLanguage: languageSchema.nullable(),
  vocabulary: z.array(z.string()),
  previousRecordingId: uuidSchema.nullable(),
  updatedAt: instantSchema,
})

export type Recording = z.infer<typeof recordingSchema>
export type RecordingStatus = z.infer<typeof recordingStatusSchema>
export type BackupState = 'local' | 'uploading' | 'synced'
