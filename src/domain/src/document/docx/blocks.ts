import { toByteArray } from 'base64-js'
import * as docx from 'docx'
import { createParagraph } from '../content/paragraphs.ts'
import { getParagraphDirection } from '../directionalRuns.ts'
import { formatListMarker } from '../listMarkers.ts'
import {
  canSplitRow,
  type Block,
  type MinutesDocument,
  type Paragraph,
  type Row,
  type Table,
} from '../model.ts'
import { hasAutomaticNumbering } from './numbering.ts'
import { createRuns } from './runs.ts'
import { ALIGNMENTS, createShading, createTableProperties, getStyleId, toTwips } from './styles.ts'

const PIXELS_PER_POINT = 96 / 72

function createImageRun({ logo, widthPt, heightPt, description }: NonNullable<Paragraph['image']>) {
  return new docx.ImageRun({
    type: logo.mediaType === 'image/png' ? 'png' : 'jpg',
    data: toByteArray(logo.base64),
    transformation: { width: widthPt * PIXELS_PER_POINT, height: heightPt * PIXELS_PER_POINT },
    altText: { name: description, description },
  })
}

export function renderParagraph(
  paragraph: Paragraph,
  document: MinutesDocument,
  extraChildren: docx.ParagraphChild[] = []
): docx.Paragraph {
  const { style, spans, marker, alignment, keepsWithNext, image } = paragraph
  const direction = getParagraphDirection(paragraph, document.language)
  const isRtl = direction === 'rtl'
  const isNumbered = hasAutomaticNumbering(paragraph, document)
  const children = [...createRuns(spans, direction, document), ...extraChildren]
  if (marker && !isNumbered) {
    const gap = document.theme.paragraphs[style].hangingIndentPt ? new docx.Tab() : ' '
    if (spans.length > 0)
      children.unshift(new docx.TextRun({ children: [gap], rightToLeft: isRtl || undefined }))
    children.unshift(...createRuns([{ text: formatListMarker(marker) }], direction, document))
  }
  if (image) children.push(createImageRun(image))
  return new docx.Paragraph({
    children,
    style: getStyleId(style),
    bidirectional: document.language === 'ar' ? isRtl : isRtl || undefined,
    alignment: alignment && ALIGNMENTS[alignment],
    keepNext: keepsWithNext || undefined,
    numbering: marker && isNumbered ? { reference: marker.listId, level: 0 } : undefined,
    // A line of fixed height would crop the image.
    spacing: image && { line: 240, lineRule: docx.LineRuleType.AUTO },
  })
}

function renderTable(table: Table, document: MinutesDocument): docx.Table {
  const { theme, language } = document
  const { headerRow, minRowHeightPt } = table
  const rows = headerRow ? [headerRow, ...table.rows] : table.rows
  const columnWidths = table.columnWidthsPt.map(toTwips)

  function renderRow(row: Row, rowIndex: number): docx.TableRow {
    const isHeader = row === headerRow
    // Word keeps a table together only through the paragraphs of every row but the last.
    const keepsWithNext =
      isHeader || (rowIndex < rows.length - 1 ? table.isUnsplit : table.keepsWithNext)
    return new docx.TableRow({
      tableHeader: isHeader || undefined,
      cantSplit: !canSplitRow(row) || undefined,
      height:
        minRowHeightPt && !isHeader
          ? { value: toTwips(minRowHeightPt), rule: docx.HeightRule.ATLEAST }
          : undefined,
      children: row.cells.map(
        ({ paragraphs, columnSpan, isLabel }) =>
          new docx.TableCell({
            columnSpan,
            shading: isLabel ? createShading(theme) : undefined,
            verticalAlign: docx.VerticalAlignTable.CENTER,
            children: paragraphs.map((paragraph) =>
              renderParagraph({ ...paragraph, keepsWithNext }, document)
            ),
          })
      ),
    })
  }

  return new docx.Table({
    // Repeated from the style, which phone viewers ignore.
    ...createTableProperties(theme.tables[table.style], theme),
    style: getStyleId(table.style),
    visuallyRightToLeft: language === 'ar' || undefined,
    alignment: docx.AlignmentType.CENTER,
    layout: docx.TableLayoutType.FIXED,
    width: { type: docx.WidthType.DXA, size: columnWidths.reduce((sum, width) => sum + width) },
    columnWidths,
    rows: rows.map(renderRow),
  })
}

export function renderBlocks(
  blocks: Block[],
  document: MinutesDocument
): (docx.Paragraph | docx.Table)[] {
  return blocks.flatMap((block, index) => {
    if (block.kind === 'paragraph') return renderParagraph(block, document)
    // LibreOffice can strand a heading when tables and headings alternate with nothing between.
    const spacers =
      blocks[index + 1]?.style === 'heading1' && !block.keepsWithNext
        ? [createParagraph('spacer')]
        : []
    return [renderTable(block, document), ...renderBlocks(spacers, document)]
  })
}
