import type { AgendaItem, Minutes } from '../../minutes/schema.ts'
import { hasText } from '../../minutes/sectionValues.ts'
import type { DecisionsSection } from '../../templates/types.ts'
import { formatArabicOrdinal } from '../listMarkers.ts'
import type { Block } from '../model.ts'
import type { DocumentContext } from './context.ts'
import { createDecisionParagraph } from './decisions.ts'
import { createBodyParagraphs, createParagraph } from './paragraphs.ts'

/** Any other business is always last. */
export function listAgendaItems(minutes: Minutes): AgendaItem[] {
  const items = minutes.agenda.filter(hasText)
  return [
    ...items.filter((item) => !item.isOtherBusiness),
    ...items.filter((item) => item.isOtherBusiness),
  ]
}

/** The items that name no agenda item, or one that was deleted. */
export function listUnlinkedItems<Item extends { text: string; agendaItemId?: string }>(
  items: Item[],
  minutes: Minutes
): Item[] {
  const agendaItemIds = new Set(listAgendaItems(minutes).map(({ id }) => id))
  return items.filter((item) => hasText(item) && !agendaItemIds.has(item.agendaItemId ?? ''))
}

function formatItemPrefix({ layout, formatWording }: DocumentContext, number: number): string {
  if (layout === 'brief') return ''
  return formatWording('agendaItem', {
    number: String(number),
    ordinal: formatArabicOrdinal(number),
  })
}

/**
 * Each agenda item with its discussion, and with its decisions when `inlineSection` is given.
 * Unlinked discussion comes first, where it cannot be mistaken for part of an item.
 */
export function buildTopics(context: DocumentContext, inlineSection?: DecisionsSection): Block[] {
  const { minutes } = context
  const unlinkedBlocks = listUnlinkedItems(minutes.discussions, minutes).flatMap(({ text }) =>
    createBodyParagraphs(text)
  )
  const itemBlocks = listAgendaItems(minutes).flatMap((agendaItem, index) => {
    const isLinked = (item: { text: string; agendaItemId?: string }) =>
      item.agendaItemId === agendaItem.id && hasText(item)
    const blocks = minutes.discussions
      .filter(isLinked)
      .flatMap(({ text }) => createBodyParagraphs(text))
    const decisions = minutes.decisions.filter(isLinked)
    if (inlineSection) {
      blocks.push(
        ...decisions.map((decision) => createDecisionParagraph(context, inlineSection, decision))
      )
    }
    if (blocks.length === 0) return []
    const heading = [
      { text: formatItemPrefix(context, index + 1) },
      { text: agendaItem.text.trim() },
    ]
    return [createParagraph('heading2', heading), ...blocks]
  })
  return [...unlinkedBlocks, ...itemBlocks]
}
