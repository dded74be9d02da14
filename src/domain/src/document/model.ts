import type { Language } from '../language.ts'
import type { Branding, Logo } from '../records/branding.ts'
import type { ColorName, ParagraphStyleName, TableStyleName, Theme } from './theme.ts'

export const PAGE_WIDTH_PT = 595.3
export const PAGE_HEIGHT_PT = 841.9
export const SIDE_MARGIN_PT = 56.7
export const CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * SIDE_MARGIN_PT
/** From the edge of the paper to the header, and to the footer. */
export const EDGE_MARGIN_PT = 30

export interface Span {
  text: string
  isBold?: boolean
  color?: ColorName
  /** When defined, a tick box precedes the text. */
  isTicked?: boolean
  /** The renderer replaces `text` with this value. */
  field?: 'pageNumber' | 'pageCount'
}

export type ListFormat = 'bullet' | 'decimal' | 'serial' | 'roman' | 'arabicOrdinal'

export interface ListMarker {
  /** Paragraphs with the same `listId` are numbered in one sequence. */
  listId: string
  format: ListFormat
  /** Starts at 1. */
  number: number
}

export interface Paragraph {
  kind: 'paragraph'
  style: ParagraphStyleName
  spans: Span[]
  marker?: ListMarker
  alignment?: 'center' | 'end'
  keepsWithNext?: boolean
  image?: { logo: Logo; widthPt: number; heightPt: number; description: string }
}

export interface Cell {
  paragraphs: Paragraph[]
  columnSpan?: number
  /** A column title or a field label. */
  isLabel?: boolean
}

export interface Row {
  cells: Cell[]
  estimatedHeightPt: number
}

/** Columns are in reading order. */
export interface Table {
  kind: 'table'
  style: TableStyleName
  columnWidthsPt: number[]
  headerRow?: Row
  rows: Row[]
  minRowHeightPt?: number
  /** The whole table stays on one page. */
  isUnsplit: boolean
  keepsWithNext?: boolean
}

export type Block = Paragraph | Table

/** Everything that prints, in order. Renderers add no wording and decide no visibility. */
export interface MinutesDocument {
  title: string
  author: string
  language: Language
  digitStyle: Branding['digitStyle']
  theme: Theme
  watermark: string | null
  header: Block[]
  footer: Block[]
  body: Block[]
  topMarginPt: number
  bottomMarginPt: number
}

/** Word clips a row that may not split and is taller than the page. */
export function canSplitRow(row: Row): boolean {
  return row.estimatedHeightPt > PAGE_HEIGHT_PT / 3
}
