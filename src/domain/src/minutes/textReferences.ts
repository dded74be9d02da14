import { getTemplate, TEMPLATES } from '../templates/catalogue.ts'
import { getFields, IDENTITY_GROUP, listCollections, listFieldGroups, listItems } from './items.ts'
import type { Minutes, Provenance } from './schema.ts'

/** One piece of free text in the minutes. */
export interface TextReference {
  item: Provenance
  text: string
  /** False for names of people, titles of theses and identifiers, which stay as written. */
  isTranslatable: boolean
  /** Changes the minutes in place. */
  setText(text: string): void
}

const IDENTITY_TEXT_KEYS = ['bodyName', 'venue', 'chairName', 'secretaryName']
// prettier-ignore
const ITEM_TEXT_KEYS = [
  'name', 'text', 'owner', 'role', 'jobTitle', 'entity', 'absenceReason', 'proxyName', 'legalBasis', 'referredTo',
] as const
const VERBATIM_KEY =
  /^(name|owner|student|candidate|supervisor|examiners?|thesisTitle|contact|(chair|secretary|proxy)Name)$|(Id|Code|Number)$/

function listTextColumnKeys(templateId: string, sectionId: string): string[] {
  const section = [getTemplate(templateId), ...TEMPLATES]
    .flatMap((template) => template.sections)
    .find(({ id }) => id === sectionId)
  return (section && 'columns' in section ? section.columns : [])
    .filter(({ type }) => type === 'text')
    .map(({ key }) => key)
}

export function isTranslatableKey(key: string): boolean {
  return !VERBATIM_KEY.test(key)
}

export function cloneMinutes(minutes: Minutes): Minutes {
  return JSON.parse(JSON.stringify(minutes))
}

/** Includes the sections of earlier templates. Suggestions are quotes, and are left out. */
export function listTextReferences(minutes: Minutes): TextReference[] {
  const references: TextReference[] = []
  function addTexts<Key extends string>(
    item: Provenance,
    texts: Partial<Record<NoInfer<Key>, string>>,
    keys: readonly Key[],
    columnKey?: string
  ) {
    for (const key of keys) {
      const text = texts[key]
      const isTranslatable = isTranslatableKey(columnKey ?? key)
      if (text)
        references.push({ item, text, isTranslatable, setText: (value) => (texts[key] = value) })
    }
  }

  for (const collection of listCollections(minutes)) {
    const columnKeys = listTextColumnKeys(minutes.templateId, collection)
    for (const item of listItems(minutes, collection)) {
      if (item.cells) addTexts(item, item.cells, columnKeys)
      else addTexts(item, item, ITEM_TEXT_KEYS)
    }
  }
  for (const group of listFieldGroups(minutes)) {
    const keys =
      group === IDENTITY_GROUP ? IDENTITY_TEXT_KEYS : listTextColumnKeys(minutes.templateId, group)
    for (const [key, field] of Object.entries(getFields(minutes, group))) {
      if (keys.includes(key)) addTexts(field, field, ['value'], key)
    }
  }
  return references
}
