import { speechSettingsSchema, type SpeechSettings } from '#src/ai/speech/settings.ts'
import { createTranscriber } from '#src/pipeline/transcribe/createTranscriber.ts'

/** Lets the speech process run from TypeScript source under any test runner. */
export const SOURCE_PROCESS_OPTIONS = { execArgv: ['--import', 'tsx'] }

export const WHISPER_SMALL_SETTINGS = {
  SPEECH_MODEL: 'openai/whisper-small',
  VAD_MODEL: 'none',
  SPEAKER_MODEL: 'none',
}

export function createSpeechSettings(overrides: Record<string, unknown> = {}): SpeechSettings {
  return speechSettingsSchema.parse({
    ...WHISPER_SMALL_SETTINGS,
    MODEL_CACHE_DIRECTORY: process.env.MODEL_CACHE_DIRECTORY,
    MODEL_HUB_URL: process.env.MODEL_HUB_URL,
    ...overrides,
  })
}

/** The production transcriber, on whisper-small unless `overrides` names other models. */
export function createRealTranscriber(overrides: Record<string, unknown> = {}) {
  return createTranscriber(createSpeechSettings(overrides), SOURCE_PROCESS_OPTIONS)
}
