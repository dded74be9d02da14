import { z } from 'zod'
import { detectedLanguageSchema, languageHintSchema, outputLanguageSchema } from '../language.ts'
import { MAX_VOCABULARY_TERM_LENGTH, MAX_VOCABULARY_TERMS } from '../limits.ts'
import { generationMethodSchema, minutesSchema } from '../minutes/schema.ts'
import { instantSchema, timeZoneSchema, uuidSchema } from '../primitives.ts'
import { calendarEventSchema } from '../records/calendarEvent.ts'
import { summarySchema } from '../records/summary.ts'
import { taskSchema } from '../records/task.ts'
import { segmentSchema } from '../records/transcript.ts'
import { isValidTimeZone } from '../time/zonedTime.ts'
import { errorDetailSchema } from './errors.ts'

export const ANALYSIS_STEPS = [
  'detect_language',
  'summarise',
  'extract_actions',
  'extract_attendees',
  'agenda',
  'decisions',
  'minutes',
  'tasks',
  'calendar_events',
  'title',
  'format_check',
] as const

export const JOB_STEPS = ['transcribe', ...ANALYSIS_STEPS] as const

const jobTranscriptSchema = z.object({ segments: z.array(segmentSchema) })

export const jobRequestSchema = z.object({
  /** Idempotency key: a repeated id returns the existing job. */
  id: uuidSchema.optional(),
  recordingId: uuidSchema,
  languageHint: languageHintSchema,
  outputLanguage: outputLanguageSchema.optional(),
  templateId: z.string().max(64).optional(),
  recordedAt: instantSchema.optional(),
  timeZone: timeZoneSchema.refine(isValidTimeZone, 'must be an IANA time zone').optional(),
  vocabulary: z
    .array(z.string().max(MAX_VOCABULARY_TERM_LENGTH))
    .max(MAX_VOCABULARY_TERMS)
    .optional(),
  /** Runs only the steps after transcription, at no charge. */
  transcript: jobTranscriptSchema.optional(),
  /** Translates these minutes into the other language, at no charge. */
  minutes: minutesSchema.optional(),
})

export const jobParametersSchema = z.object({ id: uuidSchema })

export const jobCreatedSchema = z.object({ id: uuidSchema })

export const jobResultSchema = z.object({
  durationSec: z.int().nonnegative(),
  minutesCharged: z.int().nonnegative(),
  detectedLanguage: detectedLanguageSchema,
  generationMethod: generationMethodSchema,
  title: z.string(),
  transcript: jobTranscriptSchema,
  summary: summarySchema,
  minutes: minutesSchema,
  tasks: z.array(taskSchema),
  events: z.array(calendarEventSchema),
})

export const jobQuerySchema = z.object({
  /** An unfinished job omits this many leading segments. A finished job returns them all. */
  segmentOffset: z.coerce.number().int().nonnegative().optional(),
})

export const jobSchema = z.object({
  id: uuidSchema,
  recordingId: uuidSchema,
  state: z.enum(['queued', 'running', 'done', 'failed']),
  /** A `JobStep`, or a step that a newer server added. */
  step: z.string(),
  progressPercent: z.number().min(0).max(100),
  /** Present while the job waits for the worker to download an audio model. */
  modelDownloadPercent: z.number().min(0).max(100).optional(),
  error: errorDetailSchema.optional(),
  /**
   * Complete when `state` is `done`, except that a translation has only `minutes`. An unfinished
   * job has the transcript so far, which grows only at its end. Absent once acknowledged or expired.
   */
  result: jobResultSchema.partial().optional(),
})

export type AnalysisStep = (typeof ANALYSIS_STEPS)[number]
export type JobStep = (typeof JOB_STEPS)[number]
export type JobRequest = z.infer<typeof jobRequestSchema>
export type JobResult = z.infer<typeof jobResultSchema>
export type Job = z.infer<typeof jobSchema>
