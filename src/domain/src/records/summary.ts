import { z } from 'zod'
import { languageSchema } from '../language.ts'
import {
  defineExtensibleObject,
  instantSchema,
  sourceRangeSchema,
  uuidSchema,
} from '../primitives.ts'

export const summarySchema = defineExtensibleObject({
  /** Equal to `recordingId`. */
  id: uuidSchema,
  recordingId: uuidSchema,
  language: languageSchema,
  insights: z.array(z.string()),
  /** Parallel to `insights`. */
  insightSourceRanges: z.array(sourceRangeSchema),
  decisions: z.array(z.string()),
  actionItems: z.array(z.string()),
  updatedAt: instantSchema,
})

export type Summary = z.infer<typeof summarySchema>
