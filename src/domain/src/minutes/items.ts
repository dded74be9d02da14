import type { Section } from '../templates/types.ts'
import {
  CORE_COLLECTIONS,
  type Action,
  type AgendaItem,
  type Attendee,
  type CoreCollection,
  type Decision,
  type FieldValue,
  type Minutes,
  type MinutesItem,
  type Provenance,
  type SectionContent,
  type TableRow,
  type TextItem,
} from './schema.ts'

// A collection is a `CoreCollection`, the id of a template-specific section, or the suggestions of
// such a section. A field group is `IDENTITY_GROUP` or the id of a `fields` section.

/** An item of any collection. */
export type Item = MinutesItem & Partial<Attendee & AgendaItem & Decision & Action & TableRow>
export type Fields = Record<string, FieldValue>

export const IDENTITY_GROUP = 'identity'
export const FOLLOW_UP_SECTION_ID = 'follow-up'
const SUGGESTIONS_SUFFIX = '/suggestions'

function isCoreCollection(collection: string): collection is CoreCollection {
  return CORE_COLLECTIONS.some((name) => name === collection)
}

export function getCollection(section: Section): string {
  return section.kind === 'attendance' ? 'attendees' : section.id
}

export function getSuggestionCollection(sectionId: string): string {
  return sectionId + SUGGESTIONS_SUFFIX
}

/** The collections that hold content in any of `versions`, without suggestions. */
export function listCollections(...versions: Minutes[]): string[] {
  const sectionIds = versions.flatMap(({ sections }) => Object.keys(sections))
  return [...new Set([...CORE_COLLECTIONS, ...sectionIds])]
}

export function listFieldGroups(...versions: Minutes[]): string[] {
  return [IDENTITY_GROUP, ...listCollections(...versions).filter((id) => !isCoreCollection(id))]
}

export function updateSection(
  minutes: Minutes,
  sectionId: string,
  changes: SectionContent
): Minutes {
  const content = { ...minutes.sections[sectionId], ...changes }
  return { ...minutes, sections: { ...minutes.sections, [sectionId]: content } }
}

export function listItems(minutes: Minutes, collection: string): Item[] {
  if (isCoreCollection(collection)) return minutes[collection]
  const sectionId = collection.replace(SUGGESTIONS_SUFFIX, '')
  const { items = [], rows = [], suggestions = [] } = minutes.sections[sectionId] ?? {}
  return sectionId === collection ? [...items, ...rows] : suggestions
}

export function setItems(minutes: Minutes, collection: string, items: Item[]): Minutes {
  if (isCoreCollection(collection)) return { ...minutes, [collection]: items }
  const [firstItem] = [...items, ...listItems(minutes, collection)]
  if (!firstItem) return minutes
  const sectionId = collection.replace(SUGGESTIONS_SUFFIX, '')
  if (firstItem.cells) return updateSection(minutes, sectionId, { rows: items as TableRow[] })
  const property = sectionId === collection ? 'items' : 'suggestions'
  return updateSection(minutes, sectionId, { [property]: items as TextItem[] })
}

export function getFields(minutes: Minutes, group: string): Fields {
  return group === IDENTITY_GROUP ? minutes.identity : (minutes.sections[group]?.values ?? {})
}

export function setFields(minutes: Minutes, group: string, fields: Fields): Minutes {
  if (group === IDENTITY_GROUP) return { ...minutes, identity: fields }
  const isEmpty = Object.keys({ ...getFields(minutes, group), ...fields }).length === 0
  return isEmpty ? minutes : updateSection(minutes, group, { values: fields })
}

/** Calls `combine` for each key of either group, and leaves out the keys for which it returns nothing. */
export function combineFields(
  first: Fields,
  second: Fields,
  combine: (first?: FieldValue, second?: FieldValue) => FieldValue | undefined
): Fields {
  return Object.fromEntries(
    Object.keys({ ...first, ...second }).flatMap((key) => {
      const field = combine(first[key], second[key])
      return field ? [[key, field]] : []
    })
  )
}

/** The text that identifies an item. Two actions can differ in their owner alone. */
export function getItemText(collection: string, { name, text, owner, cells }: Item): string {
  if (!cells) return name ?? [text, owner].filter(Boolean).join(' ')
  return (collection === FOLLOW_UP_SECTION_ID && cells.decision) || Object.values(cells).join(' ')
}

/** Every item and field, including those of earlier templates. */
export function listValues(minutes: Minutes): (Provenance & Partial<Item & FieldValue>)[] {
  return [
    ...listCollections(minutes).flatMap((collection) => listItems(minutes, collection)),
    ...listFieldGroups(minutes).flatMap((group) => Object.values(getFields(minutes, group))),
  ]
}
