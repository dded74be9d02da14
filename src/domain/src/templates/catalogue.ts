import { teamMeeting } from './business/teamMeeting.ts'
import type { Template } from './types.ts'

/** In display order. */
export const TEMPLATES: readonly Template[] = [teamMeeting]

export function findTemplate(templateId: string): Template | undefined {
  return TEMPLATES.find((template) => template.id === templateId)
}

/** Returns the default template for an unknown `templateId`, such as one from a newer release. */
export function getTemplate(templateId: string): Template {
  return findTemplate(templateId) ?? teamMeeting
}
