import { PipelineError } from '#src/pipeline/PipelineError.ts'
import type { ModelSettingName, SpeechSettings } from '../speech/settings.ts'

/** The one message for a model that is missing, cannot be downloaded or cannot be loaded. */
export function createModelError(
  settings: SpeechSettings,
  settingName: ModelSettingName,
  cause: unknown
): PipelineError {
  const reason = (cause instanceof Error ? cause.message : String(cause)).replace(/\s+/g, ' ')
  const message = `Cannot load ${settingName}=${settings[settingName]}: ${reason}`
  return new PipelineError('model_unavailable', message)
}
