import type { Section } from '../templates/types.ts'
import type { Minutes } from './schema.ts'

/** The canonical value of one column of a `fields` section, or ''. */
export function getFieldValue(minutes: Minutes, sectionId: string, columnKey: string): string {
  return minutes.sections[sectionId]?.values?.[columnKey]?.value.trim() ?? ''
}

/** The cells of the rows of a `table` section that hold any value. */
export function listRowCells(minutes: Minutes, sectionId: string): Record<string, string>[] {
  return (minutes.sections[sectionId]?.rows ?? [])
    .map((row) => row.cells)
    .filter((cells) => Object.values(cells).some((value) => value.trim()))
}

export function hasText(item: { text: string }): boolean {
  return item.text.trim() !== ''
}

/** Blank items and suggestions are not content. */
export function hasSectionContent(section: Section, minutes: Minutes): boolean {
  switch (section.kind) {
    case 'attendance':
      return minutes.attendees.some((attendee) => attendee.name.trim())
    case 'paragraph':
    case 'list':
      return minutes.sections[section.id]?.items?.some(hasText) ?? false
    case 'fields':
      return section.columns.some((column) => getFieldValue(minutes, section.id, column.key))
    case 'table':
      return listRowCells(minutes, section.id).length > 0
    default:
      return minutes[section.kind].some(hasText)
  }
}
