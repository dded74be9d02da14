import type { Block, ListFormat, Paragraph, Span } from '../model.ts'
import type { ParagraphStyleName } from '../theme.ts'

export function createParagraph(
  style: ParagraphStyleName,
  content: string | Span[] = [],
  properties?: Omit<Paragraph, 'kind' | 'style' | 'spans'>
): Paragraph {
  const spans = typeof content === 'string' ? [{ text: content.trim() }] : content
  return { kind: 'paragraph', style, spans, ...properties }
}

export function keepLastWithNext(blocks: Block[]): void {
  const lastBlock = blocks[blocks.length - 1]
  if (lastBlock) lastBlock.keepsWithNext = true
}

export function createLabelledSpans(label: string, value: string): Span[] {
  return [{ text: `${label}: `, isBold: true }, { text: value.trim() }]
}

export function joinSpans(groups: Span[][], separator: string): Span[] {
  return groups.flatMap((spans, index) => (index === 0 ? spans : [{ text: separator }, ...spans]))
}

/** One paragraph per typed line, since Word stretches a justified line that ends in a line break. */
export function createBodyParagraphs(text: string): Paragraph[] {
  return text
    .split(/[\n\v\f\r\u2028\u2029]/)
    .filter((line) => line.trim())
    .map((line) => createParagraph('body', line))
}

export function createList(
  listId: string,
  format: ListFormat,
  items: { text: string }[]
): Paragraph[] {
  return items.map(({ text }, index) =>
    createParagraph('listItem', text, {
      marker: { listId, format, number: index + 1 },
      // Neither the first item nor the last stands alone at a page break.
      keepsWithNext: items.length > 1 && (index === 0 || index === items.length - 2),
    })
  )
}
