import type { Language, OutputLanguage } from '../language.ts'
import type { Settings } from '../records/settings.ts'

export function getRequestedOutputLanguage(
  settings: Pick<Settings, 'outputMode' | 'preferredOutput'>
): OutputLanguage {
  return settings.outputMode === 'preferred' ? settings.preferredOutput : 'meeting'
}

export function resolveOutputLanguage(
  requested: OutputLanguage,
  dominantLanguage: Language
): Language {
  return requested === 'meeting' ? dominantLanguage : requested
}
