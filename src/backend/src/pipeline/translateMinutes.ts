import { getMinutesId } from '@tadween/domain/ids.ts'
import { getOtherLanguage } from '@tadween/domain/language.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import { listTextReferences } from '@tadween/domain/minutes/textReferences.ts'
import { detectTextDirection, getLanguageDirection } from '@tadween/domain/text/direction.ts'
import type { ExecutionContext, MeetingAnalyzer } from '#src/ai/analysis/MeetingAnalyzer.ts'
import { findNumbers } from './language/spokenNumbers.ts'
import { PipelineError } from './PipelineError.ts'

interface TranslateMinutesRequest extends ExecutionContext {
  minutes: Minutes
  analyzer: MeetingAnalyzer
}

function hasSameNumbers(original: string, translation: string): boolean {
  // One and two are also written as an article or a dual ending.
  const listNumbers = (text: string) =>
    findNumbers(text).filter((number) => ![1, 2].includes(number))
  return listNumbers(original).sort().join() === listNumbers(translation).sort().join()
}

/** Returns a draft of `minutes` in the other language, with the same item ids. */
export async function translateMinutes(request: TranslateMinutesRequest): Promise<Minutes> {
  const { minutes, analyzer, ...context } = request
  if (!analyzer.translateTexts) {
    throw new PipelineError(
      'translation_unavailable',
      'Translation needs a language model, and LANGUAGE_MODEL_URL is "none".'
    )
  }
  const targetLanguage = getOtherLanguage(minutes.language)
  const translated: Minutes = {
    ...structuredClone(minutes),
    id: getMinutesId(minutes.recordingId, targetLanguage),
    language: targetLanguage,
    approvalStatus: 'draft',
    isOutOfDate: false,
  }
  const allReferences = listTextReferences(translated).filter(
    ({ isTranslatable }) => isTranslatable
  )
  for (const { item } of allReferences) delete item.needsTranslation
  const references = allReferences.filter(
    ({ text }) => detectTextDirection(text) === getLanguageDirection(minutes.language)
  )
  const texts = [...new Set(references.map((reference) => reference.text))]
  const translations = await analyzer.translateTexts({ ...context, texts, targetLanguage })
  const translationsByText = new Map(texts.map((text, index) => [text, translations[index]]))
  for (const { item, text, setText } of references) {
    const translation = translationsByText.get(text)?.trim()
    if (!translation)
      throw new PipelineError('analysis_failed', 'A translation is empty or missing.')
    setText(translation)
    if (!hasSameNumbers(text, translation)) item.needsReview = true
  }
  return translated
}
