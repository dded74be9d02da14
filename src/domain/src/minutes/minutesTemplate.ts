import { getTemplate } from '../templates/catalogue.ts'
import { SECTIONS } from '../templates/shared/sections.ts'
import type { Template } from '../templates/types.ts'
import { FOLLOW_UP_SECTION_ID, listItems } from './items.ts'
import type { Minutes } from './schema.ts'

/** The template of `minutes`. Any meeting can continue another, and then gains a follow-up section. */
export function getMinutesTemplate(minutes: Minutes): Template {
  const template = getTemplate(minutes.templateId)
  const needsSection =
    !template.sections.some(({ id }) => id === FOLLOW_UP_SECTION_ID) &&
    listItems(minutes, FOLLOW_UP_SECTION_ID).some((row) => row.valueOrigin !== 'ai')
  if (!needsSection) return template
  return {
    ...template,
    sections: template.sections.flatMap((section) =>
      section.kind === 'agenda' ? [section, SECTIONS.followUp] : section
    ),
  }
}
