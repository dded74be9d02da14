import { z } from 'zod'
import { generationMethodSchema } from '../minutes/schema.ts'

export const healthSchema = z.object({
  status: z.literal('ok'),
  generationMethod: generationMethodSchema,
  canTranslate: z.boolean(),
})

export interface ModelStatus {
  state: 'downloading' | 'ready' | 'failed'
  progressPercent?: number
}

export type Health = z.infer<typeof healthSchema>
