import {
  BlendMode,
  PDFDocument,
  PDFName,
  PDFStream,
  ReadingDirection,
  type PDFEmbeddedPage,
} from 'pdf-lib'
import type { PrintEngine } from './html/pagination.ts'
import { INK_PADDING_PT, renderBodyHtml, renderFrameHtml } from './html/renderHtml.ts'
import { EDGE_MARGIN_PT, SIDE_MARGIN_PT, type MinutesDocument } from './model.ts'
import type { DocumentFonts } from './theme.ts'

/** From the last line that the body can use to the top of the footer. */
const FOOTER_GAP_PT = 12

export interface HtmlPrinter {
  printEngine: PrintEngine
  /** Prints A4 pages. */
  printPdf(request: {
    html: string
    marginsPt: { top: number; right: number; bottom: number; left: number }
  }): Promise<Uint8Array>
}

/** A printed page resets the blend mode, so ours applies only when the page is blended as a group. */
async function markTransparencyGroup(page: PDFEmbeddedPage): Promise<void> {
  await page.embed()
  const { context } = page.doc
  context
    .lookup(page.ref, PDFStream)
    .dict.set(PDFName.of('Group'), context.obj({ S: 'Transparency' }))
}

/**
 * WebKit repeats nothing across pages and pdf-lib cannot shape Arabic. So the header, watermark and
 * footers are printed as a second document and drawn onto each page of the body.
 */
export async function renderPdf(
  document: MinutesDocument,
  fonts: DocumentFonts,
  printer: HtmlPrinter
): Promise<Uint8Array> {
  async function printHtml(html: string, top: number, bottom: number): Promise<PDFDocument> {
    const side = SIDE_MARGIN_PT - INK_PADDING_PT
    const marginsPt = {
      top: top - INK_PADDING_PT,
      bottom: bottom - INK_PADDING_PT,
      left: side,
      right: side,
    }
    return PDFDocument.load(await printer.printPdf({ html, marginsPt }), { parseSpeed: Infinity })
  }

  const { topMarginPt, bottomMarginPt } = document
  const bodyHtml = renderBodyHtml(document, fonts, printer.printEngine)
  const pdf = await printHtml(bodyHtml, topMarginPt, bottomMarginPt)
  const pages = pdf.getPages()
  const frameHtml = renderFrameHtml(document, fonts, pages.length)
  const framePages = (await printHtml(frameHtml, EDGE_MARGIN_PT, EDGE_MARGIN_PT)).getPages()
  if (framePages.length < pages.length + 2) {
    throw new Error(
      `printPdf must return ${pages.length + 2} frame pages, received ${framePages.length}`
    )
  }

  // A printed page has an opaque background, so headers and footers are cropped to their margin.
  const footerHeightPt = bottomMarginPt - FOOTER_GAP_PT
  const cropBoxes = framePages.map((page, index) => {
    const { width, height } = page.getSize()
    const top = index < 2 ? height : height - EDGE_MARGIN_PT + 1
    const cropHeightPt = [topMarginPt - INK_PADDING_PT - 1, height][index] ?? footerHeightPt
    return { left: 0, right: width, top, bottom: top - cropHeightPt }
  })
  const [header, watermark, ...footers] = await pdf.embedPages(framePages, cropBoxes)
  if (watermark) await markTransparencyGroup(watermark)
  pages.forEach((page, index) => {
    if (header) page.drawPage(header, { y: page.getHeight() - header.height })
    if (footers[index]) page.drawPage(footers[index])
    if (watermark && document.watermark) {
      page.drawPage(watermark, { blendMode: BlendMode.Multiply })
    }
  })

  pdf.setTitle(document.title, { showInWindowTitleBar: true })
  pdf.setAuthor(document.author)
  pdf.setCreator('Tadween')
  pdf.setLanguage(document.language)
  if (document.language === 'ar') {
    pdf.catalog.getOrCreateViewerPreferences().setReadingDirection(ReadingDirection.R2L)
  }
  return pdf.save({ objectsPerTick: Infinity })
}
