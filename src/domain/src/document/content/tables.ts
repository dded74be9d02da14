import {
  CONTENT_WIDTH_PT,
  type Block,
  type Cell,
  type Paragraph,
  type Row,
  type Table,
} from '../model.ts'
import type { TableStyleName, Theme } from '../theme.ts'
import { createParagraph } from './paragraphs.ts'
import { estimateHeightPt, estimateWidthsPt, getMaximum, sumValues } from './textMetrics.ts'

/** A table this short moves whole to the next page, leaving only a small gap behind. */
const SHORT_TABLE_HEIGHT_PT = 165
/** Fits on a page beside the tallest letterhead, a heading and the closing formula. */
const MAX_UNSPLIT_HEIGHT_PT = 540

export interface TableDefinition {
  style: TableStyleName
  columnWidthsPt: number[]
  headerCells?: Cell[]
  rows: Cell[][]
  minRowHeightPt?: number
  /** Keeps the table on one page unless it is taller than a page. */
  prefersOnePage?: boolean
}

export function createCell(...paragraphs: Paragraph[]): Cell {
  return { paragraphs: paragraphs.length > 0 ? paragraphs : [createParagraph('tableText')] }
}

export function createLabelCell(label: string, alignment?: Paragraph['alignment']): Cell {
  return { ...createCell(createParagraph('tableLabel', label, { alignment })), isLabel: true }
}

/** The width of a ruled column that wraps none of `cells`, except at `separator`. */
export function estimateColumnWidthPt(cells: Cell[], theme: Theme, separator = /\n/): number {
  const widthsPt = cells.flatMap(({ paragraphs }) =>
    paragraphs.map((paragraph) => getMaximum(estimateWidthsPt(paragraph, theme, separator)))
  )
  return getMaximum(widthsPt) + 2 * theme.tables.ruled.horizontalPaddingPt + 4
}

function getTableHeightPt({ headerRow, rows }: Pick<Table, 'headerRow' | 'rows'>): number {
  return sumValues([headerRow, ...rows].map((row) => row?.estimatedHeightPt ?? 0))
}

export function estimateBlocksHeightPt(blocks: Block[], theme: Theme): number {
  return sumValues(
    blocks.map((block) =>
      block.kind === 'table'
        ? getTableHeightPt(block)
        : estimateHeightPt(block, theme, CONTENT_WIDTH_PT)
    )
  )
}

export function createTable(definition: TableDefinition, theme: Theme): Table {
  const { style, columnWidthsPt, headerCells, minRowHeightPt, prefersOnePage } = definition
  const { horizontalPaddingPt, verticalPaddingPt } = theme.tables[style]

  function createRow(cells: Cell[], minHeightPt = 0): Row {
    let columnIndex = 0
    const heightsPt = cells.map(({ paragraphs, columnSpan = 1 }) => {
      const spannedWidthsPt = columnWidthsPt.slice(columnIndex, columnIndex + columnSpan)
      const widthPt = sumValues(spannedWidthsPt) - 2 * horizontalPaddingPt
      columnIndex += columnSpan
      return sumValues(paragraphs.map((paragraph) => estimateHeightPt(paragraph, theme, widthPt)))
    })
    const contentHeightPt = getMaximum(heightsPt) + 2 * verticalPaddingPt
    return { cells, estimatedHeightPt: Math.max(minHeightPt, contentHeightPt) }
  }

  const headerRow = headerCells && createRow(headerCells)
  const rows = definition.rows.map((cells) => createRow(cells, minRowHeightPt))
  const maxHeightPt = prefersOnePage ? MAX_UNSPLIT_HEIGHT_PT : SHORT_TABLE_HEIGHT_PT
  const isUnsplit = getTableHeightPt({ headerRow, rows }) <= maxHeightPt
  return { kind: 'table', style, columnWidthsPt, headerRow, rows, minRowHeightPt, isUnsplit }
}
