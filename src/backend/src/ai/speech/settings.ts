import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'

/** The value of `VAD_MODEL` or `SPEAKER_MODEL` that turns the model off. */
export const NO_MODEL = 'none'

const MAX_DEFAULT_THREAD_COUNT = 8
const textSchema = z.string().trim().min(1)

/** The keys are environment variables. A model is `owner/name`, `owner/name/file` or a path. */
export const speechSettingsSchema = z.object({
  SPEECH_MODEL: textSchema.default(
    'handy-computer/cohere-transcribe-2.0-nano-gguf/cohere-transcribe-2.0-nano-Q8_0.gguf'
  ),
  VAD_MODEL: textSchema.default('handy-computer/silero-vad-v6.2-gguf/silero-vad-v6.2-F32.gguf'),
  SPEAKER_MODEL: textSchema.default(
    'handy-computer/Nemotron-3-Diarization-gguf/Nemotron-3-Diarization-Q8_0.gguf'
  ),
  SPEECH_THREAD_COUNT: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT)),
  MODEL_CACHE_DIRECTORY: textSchema.default(
    join(envPaths('tadween', { suffix: '' }).cache, 'models')
  ),
  MODEL_HUB_URL: z.url({ protocol: /^https?$/ }).default('https://huggingface.co'),
})

export type SpeechSettings = z.infer<typeof speechSettingsSchema>
export type ModelSettingName = 'SPEECH_MODEL' | 'VAD_MODEL' | 'SPEAKER_MODEL'
