import { z } from 'zod'
import { uuidSchema } from '../primitives.ts'

export const mediaParametersSchema = z.object({ recordingId: uuidSchema })

export const uploadHeadersSchema = z.object({
  'content-range': z.string().optional(),
  'content-length': z.coerce.number().nonnegative().optional(),
  'x-content-sha256': z.hash('sha256').optional(),
})

export const downloadHeadersSchema = z.object({ range: z.string().optional() })

export const uploadStatusSchema = z.object({
  receivedBytes: z.int().nonnegative(),
  isComplete: z.boolean(),
})

export type UploadStatus = z.infer<typeof uploadStatusSchema>
