import {
  AlignmentType,
  BorderStyle,
  LineRuleType,
  ShadingType,
  type IBorderOptions,
  type IParagraphStyleOptions,
  type IStylesOptions,
  type ITableStyleOptions,
} from 'docx'
import type { MinutesDocument } from '../model.ts'
import {
  FILL_PADDING_PT,
  FONT_FAMILY,
  type Border,
  type ParagraphStyle,
  type TableStyle,
  type Theme,
} from '../theme.ts'

export const ALIGNMENTS = {
  center: AlignmentType.CENTER,
  end: AlignmentType.END,
  justify: AlignmentType.BOTH,
}

const BORDER_STYLES = {
  solid: BorderStyle.SINGLE,
  double: BorderStyle.DOUBLE,
  dotted: BorderStyle.DOTTED,
}
const OUTLINE_LEVELS: Record<string, number> = { heading1: 0, heading2: 1 }

/** Word recognises its built-in styles by these names, whatever the language of its interface. */
const BUILT_IN_STYLE_NAMES: Record<string, string> = {
  title: 'Title',
  subtitle: 'Subtitle',
  heading1: 'Heading 1',
  heading2: 'Heading 2',
  body: 'Body Text',
  listItem: 'List Paragraph',
  pageFooter: 'Footer',
}

export function toTwips(lengthPt: number): number {
  return Math.round(lengthPt * 20)
}

function getStyleName(key: string): string {
  const words = key.replace(/[A-Z]/g, ' $&').replace(/^./, (letter) => letter.toUpperCase())
  return BUILT_IN_STYLE_NAMES[key] ?? `Minutes ${words}`
}

export function getStyleId(key: string): string {
  return getStyleName(key).replace(/ /g, '')
}

export function createShading({ colors }: Theme) {
  return { type: ShadingType.CLEAR, color: 'auto', fill: colors.fill }
}

function createBorder(border: Border | undefined, { colors }: Theme, space = 0): IBorderOptions {
  if (!border) return { style: BorderStyle.NIL }
  return {
    style: BORDER_STYLES[border.pattern],
    size: border.widthPt * 8,
    color: colors[border.color],
    space,
  }
}

/** Word pads a shaded paragraph only inside a border, so this draws one in the fill's colour. */
function createFillProperties(theme: Theme): IParagraphStyleOptions['paragraph'] {
  const createSide = (spacePt: number) =>
    createBorder({ pattern: 'solid', widthPt: 0.5, color: 'fill' }, theme, spacePt)
  const { horizontal, vertical } = FILL_PADDING_PT
  return {
    shading: createShading(theme),
    border: {
      top: createSide(0),
      bottom: createSide(2 * vertical),
      left: createSide(horizontal),
      right: createSide(horizontal),
    },
    indent: { start: toTwips(horizontal), end: toTwips(horizontal) },
    keepLines: true,
  }
}

function createParagraphStyle(
  key: string,
  style: ParagraphStyle,
  { theme, language }: MinutesDocument
): IParagraphStyleOptions {
  const hangingIndent = style.hangingIndentPt && toTwips(style.hangingIndentPt)
  const rule = style.bottomBorder && createBorder(style.bottomBorder, theme)
  return {
    id: getStyleId(key),
    name: getStyleName(key),
    basedOn: 'Normal',
    next: style.keepsWithNext ? getStyleId('body') : undefined,
    quickFormat: true,
    run: {
      size: style.fontSizePt * 2,
      bold: style.isBold,
      color: theme.colors[style.color ?? 'text'],
    },
    paragraph: {
      bidirectional: language === 'ar' || undefined,
      alignment: style.alignment && ALIGNMENTS[style.alignment],
      keepNext: style.keepsWithNext,
      outlineLevel: OUTLINE_LEVELS[key],
      spacing: {
        before: toTwips(style.spaceBeforePt ?? 0),
        after: toTwips(style.spaceAfterPt ?? 0),
        line: toTwips(style.lineHeightPt),
        lineRule: LineRuleType.EXACT,
      },
      indent: hangingIndent ? { start: hangingIndent, hanging: hangingIndent } : undefined,
      border: rule && { bottom: rule, between: rule },
      ...(style.isFilled && createFillProperties(theme)),
    },
  }
}

export function createTableProperties(style: TableStyle, theme: Theme) {
  const horizontal = createBorder(style.horizontalBorder, theme)
  const vertical = createBorder(style.verticalBorder, theme)
  const sideMargin = toTwips(style.horizontalPaddingPt)
  // Word sets text lower in a line of fixed height than CSS does, so the padding shifts to match.
  const shiftPt = Math.min(2, style.verticalPaddingPt)
  return {
    borders: {
      top: horizontal,
      bottom: horizontal,
      insideHorizontal: horizontal,
      left: vertical,
      right: vertical,
      insideVertical: vertical,
    },
    margins: {
      top: toTwips(style.verticalPaddingPt - shiftPt),
      bottom: toTwips(style.verticalPaddingPt + shiftPt),
      left: sideMargin,
      right: sideMargin,
    },
  } satisfies ITableStyleOptions['table']
}

export function createStyles(document: MinutesDocument): IStylesOptions {
  const { theme, language } = document
  const { fontSizePt, lineHeightPt } = theme.paragraphs.body
  const normalStyle: IParagraphStyleOptions = {
    id: 'Normal',
    name: 'Normal',
    quickFormat: true,
    paragraph: {
      bidirectional: language === 'ar' || undefined,
      widowControl: true,
      spacing: { line: toTwips(lineHeightPt), lineRule: LineRuleType.EXACT },
    },
  }
  return {
    default: {
      document: {
        run: {
          font: FONT_FAMILY,
          size: fontSizePt * 2,
          language: { value: 'en-GB', bidirectional: 'ar-SA' },
        },
      },
    },
    paragraphStyles: [
      normalStyle,
      ...Object.entries(theme.paragraphs).map(([key, style]) =>
        createParagraphStyle(key, style, document)
      ),
    ],
    tableStyles: Object.entries(theme.tables).map(([key, style]) => ({
      id: getStyleId(key),
      name: getStyleName(key),
      table: createTableProperties(style, theme),
    })),
  }
}
