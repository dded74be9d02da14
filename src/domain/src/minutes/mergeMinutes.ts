import { getTemplate } from '../templates/catalogue.ts'
import { isCustomSection } from '../templates/types.ts'
import { tokenizeText } from '../text/normalize.ts'
import {
  combineFields,
  getFields,
  getItemText,
  getSuggestionCollection,
  IDENTITY_GROUP,
  listItems,
  listValues,
  setFields,
  setItems,
  type Item,
} from './items.ts'
import { matchItems, type MatchCandidate } from './matchItems.ts'
import { CORE_COLLECTIONS, type FieldValue, type Minutes } from './schema.ts'

/** The stored id of each generated item that matched one. */
type IdMap = Map<string, string>

export function toMatchCandidates(collection: string, items: Item[]): MatchCandidate[] {
  return items.map((item) => ({ ...item, text: getItemText(collection, item) }))
}

/** Ids are UUIDs, so a cell that equals one is a link to a decision. */
function remapLinks(item: Item, idMap: IdMap): Item {
  const remappedItem = { ...item }
  for (const key of ['agendaItemId', 'decisionId'] as const) {
    if (item[key]) remappedItem[key] = idMap.get(item[key]) ?? item[key]
  }
  for (const [key, value] of Object.entries(item.cells ?? {})) {
    remappedItem.cells = { ...remappedItem.cells, [key]: idMap.get(value) ?? value }
  }
  return remappedItem
}

/** What the user's items and fields link to, which must survive although the AI withdrew it. */
function listLinkedIds(minutes: Minutes): Set<string | undefined> {
  const linkedIds = new Set(
    listValues(minutes)
      .filter(({ valueOrigin }) => valueOrigin === 'user')
      .flatMap(({ agendaItemId, decisionId, value, cells = {} }) => [
        agendaItemId,
        decisionId,
        value,
        ...Object.values(cells),
      ])
  )
  for (const { id, agendaItemId } of minutes.decisions) {
    if (linkedIds.has(id)) linkedIds.add(agendaItemId)
  }
  return linkedIds
}

/** Adds what was heard to a roster member or a follow-up row copied from the previous meeting. */
export function addHeardValues(copiedItem: Item, heardItem: Item): Item {
  const { sourceRange, needsReview, status, absenceReason, proxyName } = heardItem
  if (!copiedItem.cells) {
    return {
      ...heardItem,
      ...copiedItem,
      sourceRange,
      needsReview,
      status,
      absenceReason,
      proxyName,
    }
  }
  const update = heardItem.cells?.update
  return {
    ...copiedItem,
    sourceRange,
    needsReview: needsReview || copiedItem.needsReview,
    cells: { ...copiedItem.cells, ...(update && { update }) },
  }
}

function mergeItem(collection: string, stored: Item, generated: Item): Item {
  if (stored.valueOrigin === 'user') {
    return stored.sourceRange ? stored : { ...stored, sourceRange: generated.sourceRange }
  }
  // Its counterpart in the other language holds the user's change.
  if (stored.isOutOfDate) return stored
  if (stored.valueOrigin === 'computed') return addHeardValues(stored, generated)
  const isSameText = getItemText(collection, stored) === getItemText(collection, generated)
  return {
    ...generated,
    id: stored.id,
    ...(stored.needsTranslation && isSameText && { needsTranslation: true }),
  }
}

function mergeCollection(
  collection: string,
  stored: Minutes,
  generated: Minutes,
  idMap: IdMap,
  linkedIds: Set<string | undefined>
): Item[] {
  const storedItems = listItems(stored, collection)
  const generatedItems = listItems(generated, collection).map((item) => remapLinks(item, idMap))
  const deletedItems = stored.deletedItems.filter((item) => item.collection === collection)
  const knownCandidates = [...toMatchCandidates(collection, storedItems), ...deletedItems]
  const matches = matchItems(
    collection,
    knownCandidates,
    toMatchCandidates(collection, generatedItems)
  )
  const generatedIndexes = new Map([...matches].map(([index, knownIndex]) => [knownIndex, index]))

  const items = storedItems.flatMap((item, index) => {
    const generatedItem = generatedItems[generatedIndexes.get(index) ?? -1]
    if (generatedItem) return mergeItem(collection, item, generatedItem)
    if (item.valueOrigin === 'computed' && collection === 'attendees') {
      return { ...item, needsReview: true }
    }
    if (item.valueOrigin !== 'ai' || item.isOutOfDate) return item
    return linkedIds.has(item.id) ? { ...item, needsReview: true } : []
  })

  const getTextKey = (text: string) => tokenizeText(text).join(' ')
  const userItems = items.filter(({ valueOrigin }) => valueOrigin === 'user')
  const idsByTextKey = new Map(
    [...deletedItems, ...toMatchCandidates(collection, userItems)].map(({ id, text }) => [
      getTextKey(text),
      id,
    ])
  )
  // A new item goes after the one that precedes it in the generated minutes.
  let insertionIndex = matches.size > 0 ? 0 : items.length
  generatedItems.forEach((item, index) => {
    const knownId =
      knownCandidates[matches.get(index) ?? -1]?.id ??
      idsByTextKey.get(getTextKey(getItemText(collection, item)))
    if (knownId) {
      idMap.set(item.id, knownId)
      insertionIndex = items.findIndex(({ id }) => id === knownId) + 1 || insertionIndex
    } else items.splice(collection === 'attendees' ? items.length : insertionIndex++, 0, item)
  })
  return items
}

function mergeField(idMap: IdMap, stored?: FieldValue, generated?: FieldValue) {
  if (stored?.valueOrigin === 'user' || stored?.isOutOfDate) return stored
  if (!generated) return stored?.valueOrigin === 'computed' ? stored : undefined
  const value = idMap.get(generated.value) ?? generated.value
  const isUnchanged = stored?.valueOrigin === generated.valueOrigin && stored.value === value
  return { ...(isUnchanged && stored), needsReview: undefined, ...generated, value }
}

/**
 * Merges the result of a run into the stored minutes. Whatever the user typed, cleared, reordered,
 * confirmed or deleted stands; the AI's own items are replaced, and keep their ids.
 */
export function mergeMinutes(stored: Minutes, generated: Minutes): Minutes {
  if (stored.approvalStatus === 'approved') return stored
  const sectionIds = getTemplate(generated.templateId)
    .sections.filter(isCustomSection)
    .map(({ id }) => id)
  const isOpen = (sectionId: string) =>
    !stored.sections[sectionId]?.isConfirmedEmpty || listItems(stored, sectionId).length > 0
  const idMap: IdMap = new Map()
  const linkedIds = listLinkedIds(stored)
  let merged: Minutes = { ...stored, generationMethod: generated.generationMethod }

  // Links point only to collections earlier in this order.
  const collections = [...CORE_COLLECTIONS, ...sectionIds].filter(isOpen)
  for (const collection of [...collections, ...sectionIds.map(getSuggestionCollection)]) {
    const items = mergeCollection(collection, stored, generated, idMap, linkedIds)
    merged = setItems(merged, collection, items)
  }
  for (const group of [IDENTITY_GROUP, ...sectionIds].filter(isOpen)) {
    const fields = combineFields(getFields(stored, group), getFields(generated, group), (...pair) =>
      mergeField(idMap, ...pair)
    )
    merged = setFields(merged, group, fields)
  }
  return merged
}
