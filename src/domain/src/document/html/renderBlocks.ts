import { getLanguageDirection, type Direction } from '../../text/direction.ts'
import { getParagraphDirection, splitDirectionalRuns } from '../directionalRuns.ts'
import { formatListMarker } from '../listMarkers.ts'
import {
  canSplitRow,
  CONTENT_WIDTH_PT,
  type Block,
  type MinutesDocument,
  type Paragraph,
  type Row,
  type Span,
  type Table,
} from '../model.ts'
import type { ParagraphStyleName } from '../theme.ts'

export interface HtmlContext extends Pick<MinutesDocument, 'language' | 'digitStyle' | 'theme'> {
  /** Without these, a paragraph that holds a field is left out. */
  fieldValues?: Record<NonNullable<Span['field']>, number>
}

const HEADING_TAGS: Partial<Record<ParagraphStyleName, string>> = {
  title: 'h1',
  heading1: 'h2',
  heading2: 'h3',
}
const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? '')
}

function formatClassAttribute(...classNames: (string | false | undefined)[]): string {
  const value = classNames.filter(Boolean).join(' ')
  return value && ` class="${value}"`
}

/** The language selects Amiri's Arabic or Latin punctuation. */
function formatDirectionAttributes(direction: Direction): string {
  return ` dir="${direction}" lang="${direction === 'rtl' ? 'ar' : 'en'}"`
}

function renderText(text: string, baseDirection: Direction, { digitStyle }: HtmlContext): string {
  return splitDirectionalRuns(text, baseDirection, digitStyle)
    .map((run) => {
      const html = escapeHtml(run.text).replace(/\n/g, '<br>')
      return run.direction === baseDirection
        ? html
        : `<bdi${formatDirectionAttributes(run.direction)}>${html}</bdi>`
    })
    .join('')
}

function renderSpan(span: Span, direction: Direction, context: HtmlContext): string {
  let html = renderText(
    span.field ? String(context.fieldValues?.[span.field]) : span.text,
    direction,
    context
  )
  if (span.isBold) html = `<b>${html}</b>`
  if (span.color) html = `<span class="${span.color}">${html}</span>`
  if (span.isTicked === undefined) return html
  const tick = span.isTicked ? '<path d="M2.5 6.2l2.5 2.6 4.5-5.6" stroke-width="1.8"/>' : ''
  return `<span class="choice"><svg viewBox="0 0 12 12"><path d="M.5.5h11v11H.5z"/>${tick}</svg>${html}</span>`
}

export function keepsWithNext(block: Block, { theme }: HtmlContext): boolean {
  return Boolean(
    block.keepsWithNext ??
    (block.kind === 'paragraph' && theme.paragraphs[block.style].keepsWithNext)
  )
}

function renderParagraph(paragraph: Paragraph, context: HtmlContext): string {
  const { style, spans, marker, alignment, image } = paragraph
  if (!context.fieldValues && spans.some((span) => span.field)) return ''
  const direction = getParagraphDirection(paragraph, context.language)
  let html = spans.map((span) => renderSpan(span, direction, context)).join('')
  if (marker) {
    const gap = context.theme.paragraphs[style].hangingIndentPt ? '' : ' '
    html = `<span class="marker">${renderText(formatListMarker(marker), direction, context)}</span>${gap}${html}`
  }
  if (image) {
    const source = escapeHtml(`data:${image.logo.mediaType};base64,${image.logo.base64}`)
    html = `<img src="${source}" alt="${image.description}" style="width:${image.widthPt}pt;height:${image.heightPt}pt">`
  }
  const tag = HEADING_TAGS[style] ?? 'p'
  const classAttribute = formatClassAttribute(
    style,
    alignment,
    keepsWithNext(paragraph, context) && 'keepsWithNext'
  )
  const directionAttributes =
    direction === getLanguageDirection(context.language) ? '' : formatDirectionAttributes(direction)
  return `<${tag}${classAttribute}${directionAttributes}>${html}</${tag}>`
}

function renderRow(row: Row, context: HtmlContext, minHeightPt?: number): string {
  const cells = row.cells.map(({ paragraphs, columnSpan, isLabel }) => {
    const tag = isLabel ? 'th' : 'td'
    const spanAttribute = columnSpan ? ` colspan="${columnSpan}"` : ''
    return `<${tag}${spanAttribute}>${renderBlocks(paragraphs, context)}</${tag}>`
  })
  const styleAttribute = minHeightPt ? ` style="height:${minHeightPt}pt"` : ''
  return `<tr${formatClassAttribute(!canSplitRow(row) && 'unsplit')}${styleAttribute}>${cells.join('')}</tr>`
}

function renderTable(table: Table, context: HtmlContext): string {
  const columns = table.columnWidthsPt.map(
    (widthPt) => `<col style="width:${((widthPt / CONTENT_WIDTH_PT) * 100).toFixed(2)}%">`
  )
  const head = table.headerRow ? `<thead>${renderRow(table.headerRow, context)}</thead>` : ''
  const rows = table.rows.map((row) => renderRow(row, context, table.minRowHeightPt))
  const classAttribute = formatClassAttribute(table.style, table.isUnsplit && 'unsplit')
  return `<table${classAttribute}><colgroup>${columns.join('')}</colgroup>${head}<tbody>${rows.join('')}</tbody></table>`
}

export function renderBlocks(blocks: Block[], context: HtmlContext): string {
  return blocks
    .map((block) =>
      block.kind === 'table' ? renderTable(block, context) : renderParagraph(block, context)
    )
    .join('\n')
}
