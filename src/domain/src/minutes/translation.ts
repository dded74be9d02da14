import { getMinutesId } from '../ids.ts'
import { getOtherLanguage } from '../language.ts'
import type { Column } from '../templates/types.ts'
import { detectTextDirection, getLanguageDirection } from '../text/direction.ts'
import { reopenMinutes, REVIEW_FLAGS, setConfirmedEmpty } from './edits.ts'
import {
  combineFields,
  getFields,
  listCollections,
  listFieldGroups,
  listItems,
  listValues,
  setFields,
  setItems,
} from './items.ts'
import type { Action, Minutes, Provenance } from './schema.ts'
import { cloneMinutes, isTranslatableKey, listTextReferences } from './textReferences.ts'

const METADATA_KEYS = new Set([
  'valueOrigin',
  'sourceRange',
  'frozenNumber',
  'generatedText',
  ...REVIEW_FLAGS,
])

function hasSameContent(first?: Provenance, second?: Provenance): boolean {
  const serializeContent = (value?: Provenance) =>
    JSON.stringify(
      Object.entries(value ?? {})
        .filter(([key, entry]) => entry !== undefined && !METADATA_KEYS.has(key))
        .sort()
    )
  return first === second || serializeContent(first) === serializeContent(second)
}

function indexById<Value extends { id: string }>(values: Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]))
}

/** The other language's draft, with the same ids and the untranslated items marked. */
export function copyForTranslation(source: Minutes): Minutes {
  const language = getOtherLanguage(source.language)
  const copy = cloneMinutes(reopenMinutes(source))
  for (const value of listValues(copy)) delete value.needsTranslation
  for (const { item, text, isTranslatable } of listTextReferences(copy)) {
    const isInSourceLanguage = detectTextDirection(text) === getLanguageDirection(source.language)
    if (isTranslatable && isInSourceLanguage) item.needsTranslation = true
  }
  return { ...copy, id: getMinutesId(source.recordingId, language), language, isOutOfDate: false }
}

/**
 * Marks `other`, and its counterparts of whatever changed from `before` to `after`, as out of date.
 * Returns `other` itself when it gains no mark.
 */
export function markOutOfDate(other: Minutes, before: Minutes, after: Minutes): Minutes {
  let marked = other
  let hasChanged = false
  const needsMark = (value?: Provenance) => value !== undefined && !value.isOutOfDate

  for (const collection of listCollections(before, after)) {
    const itemsBefore = indexById(listItems(before, collection))
    const itemsAfter = indexById(listItems(after, collection))
    const [idsBefore, idsAfter] = [[...itemsBefore.keys()], [...itemsAfter.keys()]]
    const changedIds = new Set(
      [...idsBefore, ...idsAfter].filter(
        (id) => !hasSameContent(itemsBefore.get(id), itemsAfter.get(id))
      )
    )
    hasChanged ||=
      changedIds.size > 0 ||
      idsBefore.join() !== idsAfter.join() ||
      before.sections[collection]?.isConfirmedEmpty !== after.sections[collection]?.isConfirmedEmpty
    const items = listItems(marked, collection)
    if (!items.some((item) => changedIds.has(item.id) && needsMark(item))) continue
    const markedItems = items.map((item) =>
      changedIds.has(item.id) ? { ...item, isOutOfDate: true } : item
    )
    marked = setItems(marked, collection, markedItems)
  }

  for (const group of listFieldGroups(before, after)) {
    const [fieldsBefore, fieldsAfter] = [getFields(before, group), getFields(after, group)]
    for (const key of Object.keys({ ...fieldsBefore, ...fieldsAfter })) {
      if (hasSameContent(fieldsBefore[key], fieldsAfter[key])) continue
      hasChanged = true
      const fields = getFields(marked, group)
      if (!fields[key] || !needsMark(fields[key])) continue
      marked = setFields(marked, group, { ...fields, [key]: { ...fields[key], isOutOfDate: true } })
    }
  }
  return hasChanged && !marked.isOutOfDate ? { ...marked, isOutOfDate: true } : marked
}

/**
 * Whether an edit to `column` of `value` only brings it level with the other version. A new date or
 * owner on an untranslated item does not, and the other version needs it too.
 */
export function isTranslationEdit(value: Provenance | undefined, { type, key }: Column): boolean {
  const isTranslatable = type === 'text' && isTranslatableKey(key)
  return Boolean(value?.isOutOfDate || (value?.needsTranslation && isTranslatable))
}

/** Whether `mergeTranslation` would replace something that the user wrote in `existing`. */
export function hasReplaceableEdits(existing: Minutes): boolean {
  return listValues(existing).some((value) => value.isOutOfDate && value.valueOrigin === 'user')
}

/**
 * Brings a new translation into the existing version of its language. Only what is out of date,
 * untranslated or missing is taken, so the user's own translations and additions stay.
 */
export function mergeTranslation(existing: Minutes | null, translation: Minutes): Minutes {
  const translated = cloneMinutes(reopenMinutes(translation))
  for (const value of listValues(translated)) delete value.isOutOfDate
  if (!existing) return translated
  if (existing.approvalStatus === 'approved') return existing

  function selectValue<Value extends Provenance>(own?: Value, incoming?: Value) {
    if (own?.isOutOfDate) return incoming
    return own?.needsTranslation ? (incoming ?? own) : (own ?? incoming)
  }

  let merged = translated
  const keptIds = new Set<string>()
  for (const collection of listCollections(existing, translated)) {
    const ownItems = indexById(listItems(existing, collection))
    const incomingItems = indexById(listItems(translated, collection))
    const deletedItems = indexById(
      existing.deletedItems.filter((item) => item.collection === collection)
    )
    const items = [...new Set([...incomingItems.keys(), ...ownItems.keys()])]
      .filter((id) => ownItems.has(id) || !deletedItems.has(id))
      .flatMap((id) => selectValue(ownItems.get(id), incomingItems.get(id)) ?? [])
    for (const { id } of items) keptIds.add(collection + id)
    merged = setItems(merged, collection, items)
    if (existing.sections[collection]?.isConfirmedEmpty && items.length === 0) {
      merged = setConfirmedEmpty(merged, collection, true)
    }
  }
  for (const group of listFieldGroups(existing, translated)) {
    const fields = combineFields(
      getFields(existing, group),
      getFields(translated, group),
      selectValue
    )
    merged = setFields(merged, group, fields)
  }
  const deletedItems = new Map(
    [...translated.deletedItems, ...existing.deletedItems].map((item) => [
      item.collection + item.id,
      item,
    ])
  )
  for (const key of keptIds) deletedItems.delete(key)
  return { ...merged, deletedItems: [...deletedItems.values()] }
}

/** The actions of both versions, each in its latest form, preferably in the language of `current`. */
export function listLatestActions(current: Minutes, other: Minutes | null): Action[] {
  const actions = current.actions.filter((action) => !other || !action.isOutOfDate)
  const ids = new Set(actions.map(({ id }) => id))
  const otherActions = other?.actions.filter(({ id, isOutOfDate }) => !isOutOfDate && !ids.has(id))
  return [...actions, ...(otherActions ?? [])]
}
