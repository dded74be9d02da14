import { APPROVAL_STATUS_LABELS } from '../../templates/labels.ts'
import { truncateText } from '../../text/truncate.ts'
import { CONTENT_WIDTH_PT, type Block, type Cell, type Paragraph } from '../model.ts'
import { hasLetterheadContent } from '../options.ts'
import type { DocumentContext } from './context.ts'
import { createParagraph, joinSpans } from './paragraphs.ts'
import { createCell, createTable } from './tables.ts'

const LOGO_BOX_PT = { width: 130, height: 56 }
const LOGO_GAP_PT = 12
const PAGE_NUMBER_WIDTH_PT = 90
const INITIALS_LABEL_WIDTH_PT = 90
const MAX_FOOTER_TITLE_LENGTH = 75

function createLogoImage({
  branding: { logo },
  formatWording,
}: DocumentContext): Paragraph['image'] {
  if (!logo) return undefined
  const scale = Math.min(LOGO_BOX_PT.width / logo.width, LOGO_BOX_PT.height / logo.height)
  return {
    logo,
    widthPt: Math.max(1, logo.width * scale),
    heightPt: Math.max(1, logo.height * scale),
    description: formatWording('logo'),
  }
}

/** Each cell with its width. A council centres its emblem between its name and the date. */
function arrangeLetterhead(context: DocumentContext, nameCell: Cell): [Cell, number][] {
  const { layout, formatWording } = context
  const image = createLogoImage(context)
  const logoWidthPt = image ? image.widthPt + LOGO_GAP_PT : 0
  const textWidthPt = CONTENT_WIDTH_PT - logoWidthPt
  const alignment = ({ council: 'center', form: 'end', brief: undefined } as const)[layout]
  const logoColumns: [Cell, number][] = image
    ? [[createCell(createParagraph('spacer', [], { image, alignment })), logoWidthPt]]
    : []
  if (layout === 'brief') return [...logoColumns, [nameCell, textWidthPt]]
  if (layout === 'form') return [[nameCell, textWidthPt], ...logoColumns]

  const dateLines = [formatWording('letterheadFirstDate'), formatWording('letterheadSecondDate')]
  const dateCell = createCell(
    ...dateLines.map((line) => createParagraph('letterheadLine', line, { alignment: 'end' }))
  )
  const nameWidthPt = textWidthPt * (image ? 0.5 : 0.66)
  return [[nameCell, nameWidthPt], ...logoColumns, [dateCell, textWidthPt - nameWidthPt]]
}

function buildLetterhead(context: DocumentContext): Block[] {
  const { branding, options, theme } = context
  const lines = branding.letterheadLines.filter((line) => line.trim())
  if (!options.hasLetterhead || !hasLetterheadContent(branding)) return []
  const nameCell = createCell(
    ...lines.map((line, index) =>
      createParagraph(index === 0 ? 'letterheadName' : 'letterheadLine', line)
    )
  )
  const columns = arrangeLetterhead(context, nameCell)
  const columnWidthsPt = columns.map(([, widthPt]) => widthPt)
  return [
    createTable(
      { style: 'borderless', columnWidthsPt, rows: [columns.map(([cell]) => cell)] },
      theme
    ),
    createParagraph('letterheadRule'),
  ]
}

export function buildHeader(context: DocumentContext): Block[] {
  const classification = context.formatWording('classification')
  const letterhead = buildLetterhead(context)
  return classification
    ? [createParagraph('classification', classification), ...letterhead]
    : letterhead
}

function buildInitialsBox({ theme, formatWording }: DocumentContext): Block[] {
  const labelCell = createCell(createParagraph('pageFooter', formatWording('initials')))
  const columnWidthsPt = [INITIALS_LABEL_WIDTH_PT, CONTENT_WIDTH_PT - INITIALS_LABEL_WIDTH_PT]
  const rows = [[labelCell, createCell()]]
  return [
    createTable({ style: 'ruled', columnWidthsPt, rows, minRowHeightPt: 28 }, theme),
    createParagraph('spacer'),
  ]
}

export function buildFooter(context: DocumentContext): Block[] {
  const { template, options, language, title, theme, formatWording } = context
  const captions = [[{ text: truncateText(title, MAX_FOOTER_TITLE_LENGTH) }]]
  // Phone viewers of Word files draw no watermark.
  if (options.hasDraftMark) captions.push([{ text: APPROVAL_STATUS_LABELS.draft[language] }])
  const pageNumber = createParagraph(
    'pageFooter',
    [
      { text: formatWording('page') },
      { text: '', field: 'pageNumber' },
      { text: formatWording('of') },
      { text: '', field: 'pageCount' },
    ],
    { alignment: 'end' }
  )
  const captionTable = createTable(
    {
      style: 'borderless',
      columnWidthsPt: [CONTENT_WIDTH_PT - PAGE_NUMBER_WIDTH_PT, PAGE_NUMBER_WIDTH_PT],
      rows: [
        [
          createCell(createParagraph('pageFooter', joinSpans(captions, ' – '))),
          createCell(pageNumber),
        ],
      ],
      minRowHeightPt: 20,
    },
    theme
  )
  return [...(template.hasInitialsBox ? buildInitialsBox(context) : []), captionTable]
}
