import { z } from 'zod'

/** Spread `.shape` into a schema of environment variables. */
export const analyzerSettingsSchema = z.object({
  /** The base URL of an OpenAI-compatible API, or `none` for the extractive analyzer. */
  LANGUAGE_MODEL_URL: z.union([z.literal('none'), z.url({ protocol: /^https?$/ })], {
    error: 'must be "none" or an http(s) URL such as http://localhost:8080/v1',
  }),
  /** vLLM and Ollama select the model by this name. llama.cpp ignores it. */
  LANGUAGE_MODEL_NAME: z.string().optional(),
  /** Tokens available to one request, prompt and reply together. */
  LANGUAGE_MODEL_CONTEXT_SIZE: z.coerce.number().int().min(4096).default(16_384),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
})

export type AnalyzerSettings = z.infer<typeof analyzerSettingsSchema>
