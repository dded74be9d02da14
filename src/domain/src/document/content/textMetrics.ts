import type { Paragraph } from '../model.ts'
import type { Theme } from '../theme.ts'

const BOLD_WIDTH_FACTOR = 1.12
/** A wrapped line ends at a word, short of its full width. */
const WRAPPED_LINE_FILL = 0.85
/** Stands in for a tick box and its gap. */
const TICK_BOX_TEXT = 'MM'

/** Amiri's advance widths by class of character, rounded up. No layout engine runs here. */
function getAdvanceEm(code: number): number {
  if (code === 0x20 || code === 0xa0) return 0.3
  if (code >= 0x30 && code <= 0x39) return 0.56
  if (code >= 0x41 && code <= 0x5a) return 0.68
  if (code === 0x6d || code === 0x77) return 0.76
  if (code >= 0x2c && code <= 0x3b) return 0.34
  if (code < 0x600) return 0.44
  if ((code >= 0x64b && code <= 0x652) || code === 0x200f) return 0
  if (code >= 0x633 && code <= 0x638) return 0.66
  if (code === 0x627 || code === 0x644) return 0.28
  return code < 0x700 ? 0.43 : 1
}

function estimateWidthEm(text: string): number {
  let widthEm = 0
  for (let index = 0; index < text.length; index++) widthEm += getAdvanceEm(text.charCodeAt(index))
  return widthEm
}

/** The width of each part of the paragraph's text, split at `separator`. */
export function estimateWidthsPt(paragraph: Paragraph, theme: Theme, separator: RegExp): number[] {
  const { fontSizePt, isBold } = theme.paragraphs[paragraph.style]
  const hasBold = isBold || paragraph.spans.some((span) => span.isBold)
  return paragraph.spans
    .map(({ text, isTicked }) => (isTicked === undefined ? text : TICK_BOX_TEXT + text))
    .concat(String(paragraph.marker?.number ?? ''))
    .join('')
    .split(separator)
    .map((part) => estimateWidthEm(part) * fontSizePt * (hasBold ? BOLD_WIDTH_FACTOR : 1))
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}

export function getMaximum(values: number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0)
}

export function estimateHeightPt(paragraph: Paragraph, theme: Theme, widthPt: number): number {
  if (paragraph.image) return paragraph.image.heightPt
  const { lineHeightPt, spaceBeforePt = 0, spaceAfterPt = 0 } = theme.paragraphs[paragraph.style]
  const lineCounts = estimateWidthsPt(paragraph, theme, /\n/).map((lineWidthPt) =>
    lineWidthPt <= widthPt ? 1 : Math.ceil(lineWidthPt / (widthPt * WRAPPED_LINE_FILL))
  )
  return spaceBeforePt + sumValues(lineCounts) * lineHeightPt + spaceAfterPt
}
