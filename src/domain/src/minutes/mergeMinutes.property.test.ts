import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createHeardItem, createMinutes, editValue } from '../../test/minutes.ts'
import { deleteItem, editItem, swapItems } from './edits.ts'
import { listItems, setItems } from './items.ts'
import { mergeMinutes } from './mergeMinutes.ts'
import { minutesSchema } from './schema.ts'

const COLLECTIONS = ['agenda', 'decisions', 'actions', 'assembly-referrals', 'committee-reports']
const FACT_INDEXES = [0, 1, 2, 3, 4, 5]

/** A run reports some of the meeting's facts, each in one of several wordings. Two share a segment. */
function createRun(factIndexesByCollection, wordings) {
  const getId = (collection, factIndex) => `${collection}/${factIndex}/${wordings[factIndex]}`
  const findLink = (collection, factIndex) =>
    factIndexesByCollection[collection].includes(factIndex)
      ? getId(collection, factIndex)
      : undefined
  return COLLECTIONS.reduce((minutes, collection) => {
    const items = factIndexesByCollection[collection].map((factIndex) => {
      const text = `subject${factIndex} wording${factIndex}${wordings[factIndex]}`
      const decisionId = findLink('decisions', factIndex)
      const fields = {
        decisions: { text, agendaItemId: findLink('agenda', factIndex) },
        actions: { text, priority: 'medium', decisionId },
        'committee-reports': { cells: { text, ...(decisionId && { decision: decisionId }) } },
      }
      return createHeardItem(
        getId(collection, factIndex),
        Math.floor(factIndex / 2),
        fields[collection] ?? text
      )
    })
    return setItems(minutes, collection, items)
  }, createMinutes())
}

function applyOperation(minutes, { kind, collection, firstIndex, secondIndex }, operationIndex) {
  const items = listItems(minutes, collection)
  const [first, second] = [items[firstIndex % items.length], items[secondIndex % items.length]]
  const text = `typed${operationIndex}`
  if (kind === 'add' || !first) {
    const content =
      collection === 'committee-reports' ? { cells: { text } } : { text, priority: 'low' }
    return editItem(minutes, collection, { id: text, ...content })
  }
  if (kind === 'edit') return editValue(minutes, collection, first.id, text)
  return kind === 'delete'
    ? deleteItem(minutes, collection, first)
    : swapItems(minutes, collection, first.id, second.id)
}

const factIndexesArbitrary = fc
  .subarray([0, 1, 2])
  .map((segmentIndexes) =>
    FACT_INDEXES.filter((index) => segmentIndexes.includes(Math.floor(index / 2)))
  )
const runArbitrary = fc
  .tuple(
    fc.record(
      Object.fromEntries(COLLECTIONS.map((collection) => [collection, factIndexesArbitrary]))
    ),
    fc.tuple(...FACT_INDEXES.map(() => fc.nat(2)))
  )
  .map((parts) => createRun(...parts))
const operationArbitrary = fc.record({
  kind: fc.constantFrom('add', 'edit', 'delete', 'swap'),
  collection: fc.constantFrom(...COLLECTIONS),
  firstIndex: fc.nat(9),
  secondIndex: fc.nat(9),
})

/** Calls `check` for each collection of edited minutes that went through two later runs. */
function assertAfterMerge(check) {
  const property = fc.property(
    fc.tuple(runArbitrary, runArbitrary, runArbitrary),
    fc.array(operationArbitrary, { maxLength: 20, size: 'max' }),
    ([firstRun, secondRun, generated], operations) => {
      const edited = operations.reduce(applyOperation, firstRun)
      const stored = mergeMinutes(edited, secondRun)
      const merged = mergeMinutes(stored, generated)
      for (const collection of COLLECTIONS) {
        check({
          edited,
          stored,
          generated,
          merged,
          getItems: (minutes) => listItems(minutes, collection),
        })
      }
    }
  )
  fc.assert(property, { seed: 4, numRuns: 100 })
}

const getFactKey = ({ id }) => id.replace(/\/\d+$/, '')
const listIds = (items) => items.map(({ id }) => id)

it('keeps every item that the user typed or edited', () => {
  assertAfterMerge(({ edited, merged, getItems }) => {
    const isTyped = ({ valueOrigin }) => valueOrigin === 'user'
    expect(getItems(merged).filter(isTyped)).toEqual(getItems(edited).filter(isTyped))
  })
})

it('holds each generated fact once, and none that the user deleted', () => {
  assertAfterMerge(({ edited, generated, merged, getItems }) => {
    const deletedKeys = edited.deletedItems.map(getFactKey)
    const keys = getItems(merged).map(getFactKey)
    const expectedKeys = getItems(generated)
      .map(getFactKey)
      .filter((key) => !deletedKeys.includes(key))
    expect(keys).toEqual([...new Set(keys)].filter((key) => !deletedKeys.includes(key)))
    expect(keys).toEqual(expect.arrayContaining(expectedKeys))
  })
})

it('keeps the ids and the order of the facts that remain', () => {
  assertAfterMerge(({ stored, merged, getItems }) => {
    const listCommonIds = (first, second) =>
      listIds(
        getItems(first).filter((item) =>
          getItems(second).map(getFactKey).includes(getFactKey(item))
        )
      )
    expect(listCommonIds(merged, stored)).toEqual(listCommonIds(stored, merged))
  })
})

it('links only to items that exist or that the user deleted', () => {
  assertAfterMerge(({ merged, getItems }) => {
    const ids = listIds([...merged.agenda, ...merged.decisions, ...merged.deletedItems])
    const links = getItems(merged).flatMap(
      (item) => item.agendaItemId ?? item.decisionId ?? item.cells?.decision ?? []
    )
    expect(ids).toEqual(expect.arrayContaining(links))
  })
})

it('gives valid minutes that the same result does not change again', () => {
  assertAfterMerge(({ generated, merged, getItems }) => {
    expect(getItems(minutesSchema.parse(mergeMinutes(merged, generated)))).toEqual(getItems(merged))
  })
})
