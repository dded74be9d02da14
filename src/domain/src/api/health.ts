import { z } from 'zod'
import { generationMethodSchema } from '../minutes/schema.ts'

export const modelStatusSchema = z.object({
  state: z.enum(['downloading', 'ready', 'failed']),
  progressPercent: z.number().min(0).max(100).optional(),
})

export const healthSchema = z.object({
  status: z.literal('ok'),
  generationMethod: generationMethodSchema,
  canTranslate: z.boolean(),
})

export type ModelStatus = z.infer<typeof modelStatusSchema>
export type Health = z.infer<typeof healthSchema>
