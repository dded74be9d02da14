import { z } from 'zod'

export const uploadStatusSchema = z.object({
  receivedBytes: z.int().nonnegative(),
  isComplete: z.boolean(),
})

export type UploadStatus = z.infer<typeof uploadStatusSchema>
