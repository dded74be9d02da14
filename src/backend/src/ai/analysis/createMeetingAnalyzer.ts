import { createAbstractiveAnalyzer } from './abstractive/abstractiveAnalyzer.ts'
import { createLanguageModel } from './abstractive/languageModel.ts'
import { extractiveAnalyzer } from './extractive/extractiveAnalyzer.ts'
import type { MeetingAnalyzer } from './MeetingAnalyzer.ts'
import type { AnalyzerSettings } from './settings.ts'

export function createMeetingAnalyzer(settings: AnalyzerSettings): MeetingAnalyzer {
  return settings.LANGUAGE_MODEL_URL === 'none'
    ? extractiveAnalyzer
    : createAbstractiveAnalyzer(createLanguageModel(settings))
}
