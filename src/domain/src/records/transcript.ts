import { z } from 'zod'
import { defineExtensibleObject, instantSchema, uuidSchema } from '../primitives.ts'

export const segmentSchema = defineExtensibleObject({
  startMs: z.int().nonnegative(),
  endMs: z.int().nonnegative(),
  /** A name, or a label from `createSpeakerLabel` until the user names the speaker. */
  speaker: z.string().nullish(),
  text: z.string(),
  /** The recogniser could not decode this speech reliably. Analysis ignores the segment. */
  isUnclear: z.boolean().optional(),
})

export const transcriptSchema = defineExtensibleObject({
  /** Equal to `recordingId`. */
  id: uuidSchema,
  recordingId: uuidSchema,
  segments: z.array(segmentSchema),
  /** True from an edit until the later steps have run on the edited text. */
  edited: z.boolean(),
  updatedAt: instantSchema,
})

export type Segment = z.infer<typeof segmentSchema>

/** `speakerNumber` starts at 1. */
export function createSpeakerLabel(speakerNumber: number): string {
  return `speaker:${speakerNumber}`
}

/** Returns the speaker number of a model-assigned label, or null when `speaker` is a name. */
export function parseSpeakerLabel(speaker: string): number | null {
  const match = /^speaker:(\d+)$/.exec(speaker)
  return match ? Number(match[1]) : null
}
