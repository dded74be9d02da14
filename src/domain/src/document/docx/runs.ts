import { PageNumber, TextRun, type ParagraphChild } from 'docx'
import type { Direction } from '../../text/direction.ts'
import { DIRECTIONAL_MARKS, splitDirectionalRuns, type DirectionalRun } from '../directionalRuns.ts'
import type { MinutesDocument, Span } from '../model.ts'

const FIELD_CODES = { pageNumber: PageNumber.CURRENT, pageCount: PageNumber.TOTAL_PAGES }
const PLAIN_NUMBER = /^\p{N}+([.,:/]\p{N}+)*$/u

/**
 * Word orders punctuation by each run's `w:rtl`, while LibreOffice applies the plain Unicode
 * algorithm. A mark goes only where the two would differ, since marks get in the way of searching.
 */
function addDirectionalMarks(
  run: DirectionalRun,
  previousDirection: Direction,
  baseDirection: Direction
): string {
  const { text, direction } = run
  const mark = DIRECTIONAL_MARKS[direction]
  if (direction === baseDirection) {
    const startsWithLetter = /^[^\p{L}\p{N}]*\p{L}/u.test(text)
    return previousDirection === direction || startsWithLetter ? text : mark + text
  }
  if (PLAIN_NUMBER.test(text)) return text
  return `${/^\p{L}/u.test(text) ? '' : mark}${text}${/[\p{L}\d]$/u.test(text) ? '' : mark}`
}

export function createRuns(
  spans: Span[],
  baseDirection: Direction,
  { digitStyle, theme }: MinutesDocument
): ParagraphChild[] {
  const children: ParagraphChild[] = []
  let previousDirection = baseDirection
  for (const { text, isBold, color, isTicked, field } of spans) {
    const format = { bold: isBold || undefined, color: color && theme.colors[color] }
    if (field) {
      // With its Numeral option on Context, Word shows Arabic-Indic digits in a right-to-left run.
      const rightToLeft = digitStyle === 'arabic_indic' || undefined
      children.push(new TextRun({ ...format, rightToLeft, children: [FIELD_CODES[field]] }))
      continue
    }
    if (isTicked !== undefined) {
      // A character shows in every viewer, which a content control does not.
      children.push(new TextRun({ text: isTicked ? '☒' : '☐', font: 'Segoe UI Symbol' }))
    }
    const spacedText = isTicked === undefined ? text : `\u00A0${text}`
    for (const run of splitDirectionalRuns(spacedText, baseDirection, digitStyle)) {
      children.push(
        new TextRun({
          ...format,
          text: addDirectionalMarks(run, previousDirection, baseDirection),
          rightToLeft: run.direction === 'rtl' || undefined,
        })
      )
      previousDirection = run.direction
    }
  }
  return children
}
