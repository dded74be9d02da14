import { CONTENT_WIDTH_PT, type Cell, type Paragraph, type Span, type Table } from '../model.ts'
import type { Theme } from '../theme.ts'
import { EMPTY_CELL } from '../wording.ts'
import type { DocumentContext } from './context.ts'
import { createParagraph } from './paragraphs.ts'
import {
  createCell,
  createLabelCell,
  createTable,
  estimateColumnWidthPt,
  type TableDefinition,
} from './tables.ts'
import { sumValues } from './textMetrics.ts'

const BLANK_ROW_COUNT = 2
const HANDWRITING_WIDTH_PT = 120
const MIN_SERIAL_WIDTH_PT = 25
/** A longer word breaks inside its cell instead of widening the column. */
const MAX_WORD_WIDTH_PT = 130

export interface DataColumn {
  label: string
  /** One per row. */
  values: (string | Span | undefined)[]
  alignment?: Paragraph['alignment']
  /** The column is wide enough for each value to stay on one line. */
  isSingleLine?: boolean
  /** Prints even when empty, with room to write. */
  isHandwritten?: boolean
}

interface DataTableOptions extends Pick<TableDefinition, 'minRowHeightPt' | 'prefersOnePage'> {
  /** Adds a serial column, numbered as this list, in the layouts that have one. */
  serialListId?: string
  hasTotalRow?: boolean
}

function toSpan(value: DataColumn['values'][number]): Span {
  const span = typeof value === 'object' ? value : { text: value ?? '' }
  return { ...span, text: span.text.trim() }
}

/**
 * Gives every column its longest word, then lets narrow columns such as names and dates fit on one
 * line, and shares the rest among the columns of running text.
 */
function distributeWidthsPt(
  columns: { cells: Cell[]; minPt: number }[],
  totalPt: number,
  theme: Theme
) {
  const minimumsPt = columns.map(({ cells, minPt }) =>
    Math.max(minPt, Math.min(MAX_WORD_WIDTH_PT, estimateColumnWidthPt(cells, theme, /[ \n]/)))
  )
  const naturalsPt = columns.map(({ cells, minPt }) =>
    Math.max(minPt, Math.min(totalPt, estimateColumnWidthPt(cells, theme)))
  )
  let widthsPt = naturalsPt
  for (let limitPt = totalPt; sumValues(widthsPt) > totalPt && limitPt > 0; limitPt -= 2) {
    widthsPt = naturalsPt.map((naturalPt, index) => {
      const allowedPt = limitPt * (0.4 + (2 * naturalPt) / totalPt)
      return Math.max(minimumsPt[index] ?? 0, Math.min(naturalPt, allowedPt))
    })
  }
  const scale = totalPt / sumValues(widthsPt)
  return widthsPt.map((widthPt) => widthPt * scale)
}

function createValueCell(span: Span, { alignment, isHandwritten }: DataColumn): Cell {
  if (!span.text && isHandwritten) return createCell()
  const printedSpan: Span = span.text ? span : { text: EMPTY_CELL, color: 'muted' }
  return createCell(createParagraph('tableText', [printedSpan], { alignment }))
}

/** Drops the columns that are empty throughout. With no rows it prints lines for handwriting. */
export function createDataTable(
  context: DocumentContext,
  dataColumns: DataColumn[],
  { serialListId, hasTotalRow, ...tableOptions }: DataTableOptions = {}
): Table {
  const { theme, layout } = context
  const valueCount = dataColumns[0]?.values.length ?? 0
  const rowIndexes = Array.from({ length: valueCount || BLANK_ROW_COUNT }, (_, index) => index)
  const columns = dataColumns.flatMap((column) => {
    const spans = column.values.map(toSpan)
    if (valueCount > 0 && !column.isHandwritten && !spans.some((span) => span.text)) return []
    const valueCells = rowIndexes.map((index) =>
      spans[index]
        ? createValueCell(spans[index], column)
        : createCell(createParagraph('blankLine'))
    )
    const singleLinePt = column.isSingleLine ? estimateColumnWidthPt(valueCells, theme) : 0
    return {
      cells: [createLabelCell(column.label, column.alignment), ...valueCells],
      minPt:
        column.isHandwritten || valueCount === 0
          ? HANDWRITING_WIDTH_PT
          : Math.min(MAX_WORD_WIDTH_PT, singleLinePt),
    }
  })

  const cellsByColumn = columns.map((column) => column.cells)
  const serialWidthsPt: number[] = []
  if (serialListId && layout !== 'brief') {
    const serialCells = rowIndexes.map((index) => {
      if (hasTotalRow && index === valueCount - 1) return createCell()
      const marker = { listId: serialListId, format: 'serial', number: index + 1 } as const
      return createCell(createParagraph('tableText', [], { marker, alignment: 'center' }))
    })
    cellsByColumn.unshift([
      createLabelCell(context.formatWording('serial'), 'center'),
      ...serialCells,
    ])
    serialWidthsPt.push(Math.max(MIN_SERIAL_WIDTH_PT, estimateColumnWidthPt(serialCells, theme)))
  }

  const getRowCells = (index: number) => cellsByColumn.flatMap((cells) => cells[index] ?? [])
  const availableWidthPt = CONTENT_WIDTH_PT - sumValues(serialWidthsPt)
  return createTable(
    {
      ...tableOptions,
      style: 'ruled',
      columnWidthsPt: [...serialWidthsPt, ...distributeWidthsPt(columns, availableWidthPt, theme)],
      headerCells: getRowCells(0),
      rows: rowIndexes.map((index) => getRowCells(index + 1)),
    },
    theme
  )
}
