import { join } from 'node:path'

const DEVELOPMENT_DEFAULTS = {
  MEDIA_DIRECTORY: join(import.meta.dirname, '../../.data/media'),
  LOG_LEVEL: 'warn',
  SPEECH_MODEL: 'openai/whisper-small',
  VAD_MODEL: 'none',
  SPEAKER_MODEL: 'none',
  LANGUAGE_MODEL_URL: 'none',
  MAIL_FROM: 'no-reply@tadween.test',
}

/** Sets each variable that is unset or blank. The server then reads its settings as in production. */
export function applyEnvironmentDefaults(): void {
  for (const [name, value] of Object.entries(DEVELOPMENT_DEFAULTS)) {
    if (!process.env[name]?.trim()) process.env[name] = value
  }
}
