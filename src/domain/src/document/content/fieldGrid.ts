import { CONTENT_WIDTH_PT, type Cell, type Span, type Table } from '../model.ts'
import type { Theme } from '../theme.ts'
import { createParagraph } from './paragraphs.ts'
import { createCell, createLabelCell, createTable, estimateColumnWidthPt } from './tables.ts'

/** The same in every grid, so that the grids of a document line up. */
const LABEL_WIDTH_PT = 100
const VALUE_WIDTH_PT = CONTENT_WIDTH_PT / 2 - LABEL_WIDTH_PT

export interface GridField {
  label: string
  /** Empty for a dotted line. */
  spans: Span[]
  startsRow?: boolean
}

/** Two fields to a row. A long value, or one left without a partner, takes the whole row. */
export function createFieldGrid(fields: GridField[], theme: Theme): Table[] {
  const rows: Cell[][] = []
  let unpairedCells: Cell[] | null = null
  for (const { label, spans, startsRow } of fields) {
    const labelCell = createLabelCell(label)
    const valueCell = createCell(
      createParagraph(spans.length > 0 ? 'tableText' : 'blankLine', spans)
    )
    const isShort = estimateColumnWidthPt([valueCell], theme) <= VALUE_WIDTH_PT * 1.1
    if (isShort && unpairedCells && !startsRow) {
      rows[rows.length - 1] = [...unpairedCells, labelCell, valueCell]
      unpairedCells = null
    } else {
      rows.push([labelCell, { ...valueCell, columnSpan: 3 }])
      unpairedCells = isShort ? [labelCell, valueCell] : null
    }
  }
  if (rows.length === 0) return []
  const columnWidthsPt = [LABEL_WIDTH_PT, VALUE_WIDTH_PT, LABEL_WIDTH_PT, VALUE_WIDTH_PT]
  return [createTable({ style: 'ruled', columnWidthsPt, rows, prefersOnePage: true }, theme)]
}
