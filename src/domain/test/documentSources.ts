import type { DocumentSource } from '../src/document/options.ts'
import type { Language } from '../src/language.ts'
import type { FieldValue, Minutes, TableRow } from '../src/minutes/schema.ts'
import { getTemplate } from '../src/templates/catalogue.ts'
import { createSampleBranding, createSampleMinutes } from '../src/templates/samples/createSample.ts'

export const EMPTY_CONTENT: Partial<Minutes> = {
  attendees: [],
  agenda: [],
  discussions: [],
  decisions: [],
  actions: [],
  sections: {},
}

/** The template's sample, with `changes` replacing whole properties of its minutes. */
export function createSource(
  templateId: string,
  language: Language,
  changes: Partial<Minutes> = {}
): DocumentSource {
  return {
    template: getTemplate(templateId),
    minutes: { ...createSampleMinutes(templateId, language), ...changes },
    branding: createSampleBranding(templateId, language),
  }
}

export function createItems<Fields extends object>(...items: Fields[]) {
  return items.map((fields, index) => ({
    id: `item-${index + 1}`,
    valueOrigin: 'user' as const,
    ...fields,
  }))
}

export function createFieldValues(values: Record<string, string>): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, { value, valueOrigin: 'user' }])
  )
}

export function createRows(...rows: TableRow['cells'][]): TableRow[] {
  return createItems(...rows.map((cells) => ({ cells })))
}

/** Repeats every agenda item with its discussion, decisions and actions. */
export function repeatTopics(minutes: Minutes, repeatCount: number): Minutes {
  function repeatItems<Item extends { id: string; text: string; agendaItemId?: string }>(
    items: Item[]
  ): Item[] {
    return Array.from({ length: repeatCount }, (_, index) =>
      items.map((item) => ({
        ...item,
        id: `${item.id}-${index}`,
        agendaItemId: item.agendaItemId && `${item.agendaItemId}-${index}`,
        text: `${item.text} (REF-${index + 1})`,
      }))
    ).flat()
  }
  return {
    ...minutes,
    agenda: repeatItems(minutes.agenda),
    discussions: repeatItems(minutes.discussions),
    decisions: repeatItems(minutes.decisions),
    actions: repeatItems(minutes.actions),
  }
}
