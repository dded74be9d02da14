import { getLanguageDirection } from '../../text/direction.ts'
import {
  EDGE_MARGIN_PT,
  PAGE_HEIGHT_PT,
  PAGE_WIDTH_PT,
  SIDE_MARGIN_PT,
  type MinutesDocument,
} from '../model.ts'
import type { DocumentFonts } from '../theme.ts'
import { renderPagedBlocks, type PrintEngine } from './pagination.ts'
import { escapeHtml, renderBlocks } from './renderBlocks.ts'
import { createStylesheet } from './stylesheet.ts'

export const PREVIEW_WIDTH_PX = Math.round((PAGE_WIDTH_PT * 96) / 72)
/** Diacritics and swashes reach outside their line, and a printer clips at the page margin. */
export const INK_PADDING_PT = 6

const PRINT_STYLE = `<style>body{padding:${INK_PADDING_PT}pt;box-decoration-break:clone}</style>`
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"

function renderPage(
  document: MinutesDocument,
  fonts: DocumentFonts,
  body: string,
  extraHead = ''
): string {
  return `<!doctype html>
<html lang="${document.language}" dir="${getLanguageDirection(document.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(document.title)}</title>
<style>${createStylesheet(document.theme, fonts)}</style>
${extraHead}
</head>
<body>${body}</body>
</html>`
}

function renderWatermark({ watermark }: MinutesDocument): string {
  return watermark ? `<div class="watermark" aria-hidden="true">${watermark}</div>` : ''
}

/** One continuous sheet as wide as the page, with the header and footer printed once. */
export function renderPreviewHtml(document: MinutesDocument, fonts: DocumentFonts): string {
  const head = `<meta name="viewport" content="width=${PREVIEW_WIDTH_PX}">
<style>html{background:#fff}
body{box-sizing:border-box;display:flex;flex-direction:column;position:relative;min-height:${PAGE_HEIGHT_PT}pt;padding:${EDGE_MARGIN_PT}pt ${SIDE_MARGIN_PT}pt}
header{min-height:${document.topMarginPt - EDGE_MARGIN_PT}pt}
main{flex:1;padding-bottom:${EDGE_MARGIN_PT}pt}
.watermark{position:absolute;top:320pt;inset-inline:90pt;pointer-events:none}</style>`
  const body = `${renderWatermark(document)}
<header>${renderBlocks(document.header, document)}</header>
<main>${renderBlocks(document.body, document)}</main>
<footer>${renderBlocks(document.footer, document)}</footer>`
  return renderPage(document, fonts, body, head)
}

/** The body alone, for printing between the document's margins. */
export function renderBodyHtml(
  document: MinutesDocument,
  fonts: DocumentFonts,
  printEngine: PrintEngine
): string {
  return renderPage(
    document,
    fonts,
    renderPagedBlocks(document.body, document, printEngine),
    PRINT_STYLE
  )
}

/** A page with the header, a page with the watermark, then a page with each page's footer. */
export function renderFrameHtml(
  document: MinutesDocument,
  fonts: DocumentFonts,
  pageCount: number
): string {
  const footers = Array.from({ length: pageCount }, (_, index) =>
    renderBlocks(document.footer, {
      ...document,
      fieldValues: { pageNumber: index + 1, pageCount },
    })
  )
  const pages = [renderBlocks(document.header, document), renderWatermark(document), ...footers]
  const head = `<style>section{padding:${INK_PADDING_PT}pt}section+section{page-break-before:always}
.watermark{margin:290pt 30pt 0}</style>`
  return renderPage(
    document,
    fonts,
    pages.map((page) => `<section>${page}</section>`).join(''),
    head
  )
}
