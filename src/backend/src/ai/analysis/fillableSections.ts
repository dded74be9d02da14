import {
  isCustomSection,
  type Column,
  type CustomSection,
  type Template,
} from '@tadween/domain/templates/types.ts'

export const SUMMARY_SECTION_ID = 'summary'
/** Filled from the follow-up candidates, which also feed the calendar. */
export const NEXT_MEETING_SECTION_ID = 'next-meeting'

/** A `decision` column is linked by code, and is not proposed by an analyzer. */
export function listFillableColumns(section: CustomSection): Column[] {
  if (!('columns' in section)) return []
  return section.columns.filter(
    ({ valueOrigin, type }) => valueOrigin === 'ai' && type !== 'decision'
  )
}

/** The template's own sections for which an analyzer may propose content. */
export function listFillableSections(template: Template): CustomSection[] {
  return template.sections
    .filter(isCustomSection)
    .filter((section) => section.id !== NEXT_MEETING_SECTION_ID)
    .filter((section) => section.valueOrigin === 'ai' || listFillableColumns(section).length > 0)
}
