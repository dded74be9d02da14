import type { Section, Template } from '../templates/types.ts'
import { editField, editItem, listReviewFlags, type ReviewFlag } from './edits.ts'
import { getCollection, getFields, IDENTITY_GROUP, listItems, type Item } from './items.ts'
import type { Minutes } from './schema.ts'

export type ReviewEntry = { flags: ReviewFlag[] } & (
  { section: Section; item: Item } | { group: string; key: string }
)

/** The marked items and fields that `template` shows, in print order. */
export function listReviewEntries(template: Template, minutes: Minutes): ReviewEntry[] {
  const listFieldEntries = (group: string) =>
    Object.entries(getFields(minutes, group)).map(([key, field]) => ({
      group,
      key,
      flags: listReviewFlags(field),
    }))
  const listItemEntries = (section: Section) =>
    listItems(minutes, getCollection(section)).map((item) => ({
      section,
      item,
      flags: listReviewFlags(item),
    }))
  return [
    ...listFieldEntries(IDENTITY_GROUP),
    ...template.sections.flatMap((section) => [
      ...listFieldEntries(section.id),
      ...listItemEntries(section),
    ]),
  ].filter(({ flags }) => flags.length > 0)
}

/** A confirmed value counts as typed, so no re-run marks it again. */
export function confirmReviewEntry(minutes: Minutes, entry: ReviewEntry): Minutes {
  return 'item' in entry
    ? editItem(minutes, getCollection(entry.section), entry.item)
    : editField(minutes, entry.group, entry.key)
}
