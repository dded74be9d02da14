import type { Language } from '../../language.ts'
import type { SignatureRow } from '../../records/branding.ts'
import { ATTENDANCE_COLUMN_LABELS } from '../../templates/labels.ts'
import { CONTENT_WIDTH_PT, type Block, type Cell, type Table } from '../model.ts'
import { listSignatories } from '../signatories.ts'
import { DOTTED_LINE, fillFormula } from '../wording.ts'
import type { DocumentContext } from './context.ts'
import { createDataTable, type DataColumn } from './dataTable.ts'
import { createParagraph } from './paragraphs.ts'
import { createCell, createTable } from './tables.ts'

export const SIGNATURE_ROW_HEIGHT_PT = 32

export function createSignatureColumn(rowCount: number, language: Language): DataColumn {
  return {
    label: ATTENDANCE_COLUMN_LABELS.signature[language],
    values: Array.from({ length: rowCount }, () => ''),
    isHandwritten: true,
  }
}

function createRowTable(context: DocumentContext, signatories: SignatureRow[]): Table {
  const columns = (['name', 'role'] as const).map((key) => ({
    label: ATTENDANCE_COLUMN_LABELS[key][context.language],
    values: signatories.map((signatory) => signatory[key]),
    isHandwritten: true,
  }))
  return createDataTable(
    context,
    [...columns, createSignatureColumn(signatories.length, context.language)],
    {
      serialListId: 'signatures',
      minRowHeightPt: SIGNATURE_ROW_HEIGHT_PT,
      prefersOnePage: true,
    }
  )
}

function createSignatoryCell({ name, role }: SignatureRow): Cell {
  const centered = { alignment: 'center' } as const
  return createCell(
    createParagraph('tableLabel', role, centered),
    createParagraph('tableText', name.trim() || DOTTED_LINE, centered),
    createParagraph('tableText', [{ text: `\n${DOTTED_LINE.repeat(2)}`, color: 'muted' }], centered)
  )
}

function createSideBySideTable(context: DocumentContext, signatories: SignatureRow[]): Table {
  const columnCount = signatories.length === 4 ? 2 : Math.min(3, signatories.length)
  const columnWidthsPt = Array.from({ length: columnCount }, () => CONTENT_WIDTH_PT / columnCount)
  const cells = signatories.map(createSignatoryCell)
  const rows = Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    columnWidthsPt.map(
      (_, columnIndex) => cells[rowIndex * columnCount + columnIndex] ?? createCell()
    )
  )
  return createTable(
    { style: 'ruled', columnWidthsPt, rows, minRowHeightPt: 84, prefersOnePage: true },
    context.theme
  )
}

/** The closing formula and the signatures, kept on one page. Equal parties sign side by side. */
export function buildClosing(context: DocumentContext): Block[] {
  const { template, language, values, options } = context
  const signatories = options.hasSignatures ? listSignatories(context) : []
  const keepsWithNext = signatories.length > 0
  const blocks: Block[] = template.closing
    ? [
        createParagraph('formula', fillFormula(template.closing[language], values), {
          keepsWithNext,
        }),
      ]
    : []
  if (signatories.length === 0) return blocks
  const createSignatureTable =
    template.decisionNoun === 'agreement' ? createSideBySideTable : createRowTable
  return [
    ...blocks,
    createParagraph('heading1', context.formatWording('signatures')),
    createSignatureTable(context, signatories),
  ]
}
