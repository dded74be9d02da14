import { LevelFormat, LevelSuffix, type ILevelsOptions, type INumberingOptions } from 'docx'
import type { ListFormat, MinutesDocument, Paragraph } from '../model.ts'
import { toTwips } from './styles.ts'

const LEVEL_FORMATS: Partial<Record<ListFormat, Pick<ILevelsOptions, 'format' | 'text'>>> = {
  bullet: { format: LevelFormat.BULLET, text: '•' },
  decimal: { format: LevelFormat.DECIMAL, text: '%1.' },
  serial: { format: LevelFormat.DECIMAL, text: '%1' },
  roman: { format: LevelFormat.UPPER_ROMAN, text: '%1.' },
}

/**
 * Word has no list format for Arabic ordinals, and takes the digits of a decimal list from the
 * reader's settings. Those markers are therefore typed as text.
 */
export function hasAutomaticNumbering(
  { marker }: Paragraph,
  { digitStyle }: MinutesDocument
): boolean {
  if (!marker || !LEVEL_FORMATS[marker.format]) return false
  return marker.format === 'bullet' || digitStyle === 'latin'
}

/** One definition per list, named by its `listId`, so that each list starts at 1. */
export function createNumbering(document: MinutesDocument): INumberingOptions {
  const paragraphs = document.body.flatMap((block) =>
    block.kind === 'table' ? (block.rows[0]?.cells[0]?.paragraphs ?? []) : block
  )
  const config = paragraphs.flatMap((paragraph) => {
    const { marker, style, spans } = paragraph
    if (marker?.number !== 1 || !hasAutomaticNumbering(paragraph, document)) return []
    const indent = toTwips(document.theme.paragraphs[style].hangingIndentPt ?? 0)
    const inlineSuffix = spans.length > 0 ? LevelSuffix.SPACE : LevelSuffix.NOTHING
    const level: ILevelsOptions = {
      ...LEVEL_FORMATS[marker.format],
      level: 0,
      suffix: indent ? LevelSuffix.TAB : inlineSuffix,
      style: { paragraph: { indent: { start: indent, hanging: indent } } },
    }
    return { reference: marker.listId, levels: [level] }
  })
  return { config }
}
