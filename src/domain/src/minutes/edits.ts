import { createId } from '../ids.ts'
import type { Branding } from '../records/branding.ts'
import type { Section } from '../templates/types.ts'
import { getDecisionNumbers } from './decisionNumbers.ts'
import {
  getFields,
  getItemText,
  getSuggestionCollection,
  listItems,
  setFields,
  setItems,
  updateSection,
  type Item,
} from './items.ts'
import type { Minutes, Provenance } from './schema.ts'

export type MinutesEdit = (minutes: Minutes) => Minutes

export const REVIEW_FLAGS = ['needsReview', 'needsTranslation', 'isOutOfDate'] as const
export type ReviewFlag = (typeof REVIEW_FLAGS)[number]

export function listReviewFlags(value: Provenance | undefined): ReviewFlag[] {
  return REVIEW_FLAGS.filter((flag) => value?.[flag])
}

function markAsEdited<Value extends Provenance>(value: Value): Value {
  const editedValue: Value = { ...value, valueOrigin: 'user' }
  for (const flag of REVIEW_FLAGS) delete editedValue[flag]
  return editedValue
}

export function createItem({ kind }: Section): Item {
  const item: Item = { id: createId(), valueOrigin: 'user' }
  if (kind === 'attendance') return { ...item, name: '', status: 'present' }
  if (kind === 'table') return { ...item, cells: {} }
  return kind === 'actions' ? { ...item, text: '', priority: 'medium' } : { ...item, text: '' }
}

export function setConfirmedEmpty(minutes: Minutes, sectionId: string, isEmpty: boolean): Minutes {
  if (isEmpty === Boolean(minutes.sections[sectionId]?.isConfirmedEmpty)) return minutes
  return updateSection(minutes, sectionId, { isConfirmedEmpty: isEmpty || undefined })
}

/**
 * Applies `change` to the stored item with the id of `item`, and clears its review flags. Appends
 * `item` when it is new, or when a re-run removed it while the user had it open.
 */
export function editItem(
  minutes: Minutes,
  collection: string,
  item: Item,
  change: (item: Item) => Item = (storedItem) => storedItem
): Minutes {
  const storedItems = listItems(minutes, collection)
  const items = storedItems.some(({ id }) => id === item.id) ? storedItems : [...storedItems, item]
  function applyChange(storedItem: Item): Item {
    const editedItem = change(markAsEdited(storedItem))
    if (storedItem.valueOrigin !== 'ai') return editedItem
    return { ...editedItem, generatedText: getItemText(collection, storedItem) }
  }
  return setItems(
    setConfirmedEmpty(minutes, collection, false),
    collection,
    items.map((other) => (other.id === item.id ? applyChange(other) : other))
  )
}

export function deleteItem(minutes: Minutes, collection: string, item: Item): Minutes {
  const { id, sourceRange } = item
  const text = item.generatedText ?? getItemText(collection, item)
  const items = listItems(minutes, collection).filter((other) => other.id !== id)
  const deletedItems = text || sourceRange ? [{ id, collection, text, sourceRange }] : []
  return {
    ...setItems(minutes, collection, items),
    deletedItems: [...minutes.deletedItems, ...deletedItems],
  }
}

/** Undoes `deleteItem`. `index` is where the item was. */
export function restoreItem(
  minutes: Minutes,
  collection: string,
  item: Item,
  index: number
): Minutes {
  const items = listItems(minutes, collection).filter(({ id }) => id !== item.id)
  items.splice(index, 0, item)
  return {
    ...setItems(minutes, collection, items),
    deletedItems: minutes.deletedItems.filter(
      (deleted) => deleted.id !== item.id || deleted.collection !== collection
    ),
  }
}

export function swapItems(
  minutes: Minutes,
  collection: string,
  firstId: string,
  secondId: string
): Minutes {
  const items = listItems(minutes, collection)
  const first = items.find(({ id }) => id === firstId)
  const second = items.find(({ id }) => id === secondId)
  if (!first || !second) return minutes
  const replacements = new Map([
    [first, second],
    [second, first],
  ])
  return setItems(
    minutes,
    collection,
    items.map((item) => replacements.get(item) ?? item)
  )
}

/** Sets a field, or without `value` confirms it. A cleared field is stored, so no re-run refills it. */
export function editField(minutes: Minutes, group: string, key: string, value?: string): Minutes {
  const fields = getFields(minutes, group)
  const field = markAsEdited({
    ...fields[key],
    valueOrigin: 'user',
    value: value ?? fields[key]?.value ?? '',
  })
  return setFields(setConfirmedEmpty(minutes, group, false), group, { ...fields, [key]: field })
}

/** Moves a suggested quote into its `paragraph` or `list` section. */
export function acceptSuggestion(minutes: Minutes, sectionId: string, suggestion: Item): Minutes {
  const remainingMinutes = deleteItem(minutes, getSuggestionCollection(sectionId), suggestion)
  return editItem(remainingMinutes, sectionId, suggestion)
}

export function approveMinutes(
  minutes: Minutes,
  yearCalendar: Branding['decisionYearCalendar']
): Minutes {
  const numbers = getDecisionNumbers(minutes, yearCalendar)
  const decisions = minutes.decisions.map((item) => ({
    ...item,
    frozenNumber: numbers.get(item.id),
  }))
  return { ...minutes, approvalStatus: 'approved', decisions }
}

export function reopenMinutes(minutes: Minutes): Minutes {
  const decisions = minutes.decisions.map(({ frozenNumber: _, ...decision }) => decision)
  return { ...minutes, approvalStatus: 'draft', decisions }
}
