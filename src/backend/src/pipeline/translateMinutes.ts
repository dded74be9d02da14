import { getMinutesId } from '@tadween/domain/ids.ts'
import { getOtherLanguage } from '@tadween/domain/language.ts'
import type { IdentityKey, Minutes, Provenance } from '@tadween/domain/minutes/schema.ts'
import { getTemplate, TEMPLATES } from '@tadween/domain/templates/catalogue.ts'
import { detectTextDirection, getLanguageDirection } from '@tadween/domain/text/direction.ts'
import type { ExecutionContext, MeetingAnalyzer } from '#src/ai/analysis/MeetingAnalyzer.ts'
import { findNumbers } from './language/spokenNumbers.ts'
import { PipelineError } from './PipelineError.ts'

interface TranslateMinutesRequest extends ExecutionContext {
  minutes: Minutes
  analyzer: MeetingAnalyzer
}

interface TextReference {
  item: Provenance
  text: string
  setText(text: string): void
}

const TRANSLATED_IDENTITY_KEYS: IdentityKey[] = ['bodyName', 'venue']
/** Names of people, titles of theses and identifiers stay as written. */
const VERBATIM_COLUMN_KEY =
  /^(name|owner|student|candidate|supervisor|examiners?|thesisTitle|contact)$|(Id|Code|Number)$/

function listTextColumnKeys(templateId: string, sectionId: string): string[] {
  const section = [getTemplate(templateId), ...TEMPLATES]
    .flatMap((template) => template.sections)
    .find(({ id }) => id === sectionId)
  return (section && 'columns' in section ? section.columns : [])
    .filter(({ type, key }) => type === 'text' && !VERBATIM_COLUMN_KEY.test(key))
    .map((column) => column.key)
}

function listTextReferences(minutes: Minutes): TextReference[] {
  const references: TextReference[] = []
  function addTexts<Key extends string>(
    item: Provenance | undefined,
    texts: Partial<Record<NoInfer<Key>, string>> | undefined,
    keys: Key[]
  ) {
    for (const key of keys) {
      const text = texts?.[key]
      if (item && text) references.push({ item, text, setText: (value) => (texts[key] = value) })
    }
  }

  const { identity, attendees, agenda, discussions, decisions, actions, sections } = minutes
  for (const key of TRANSLATED_IDENTITY_KEYS) addTexts(identity[key], identity[key], ['value'])
  for (const item of attendees)
    addTexts(item, item, ['role', 'jobTitle', 'entity', 'absenceReason'])
  for (const item of [...agenda, ...discussions]) addTexts(item, item, ['text'])
  for (const item of decisions) addTexts(item, item, ['text', 'legalBasis', 'referredTo'])
  for (const item of actions) addTexts(item, item, ['text', 'entity'])
  for (const [sectionId, { items = [], rows = [], values = {} }] of Object.entries(sections)) {
    const columnKeys = listTextColumnKeys(minutes.templateId, sectionId)
    for (const item of items) addTexts(item, item, ['text'])
    for (const row of rows) addTexts(row, row.cells, columnKeys)
    for (const key of columnKeys) addTexts(values[key], values[key], ['value'])
  }
  return references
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
  const allReferences = listTextReferences(translated)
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
