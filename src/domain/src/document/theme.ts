import type { Language } from '../language.ts'
import type { Layout } from '../templates/types.ts'

export const FONT_FAMILY = 'Amiri'

/** The TrueType files of `FONT_FAMILY`, in base64. */
export type DocumentFonts = Record<'regular' | 'bold', string>

const STATUS_COLORS = { positive: '17663A', warning: '8A5200', negative: 'A8202A' }

/** Hexadecimal RGB. */
const PALETTES = {
  council: { text: '000000', accent: '000000', muted: '4A4A4A', rule: '000000', fill: 'F1F1F1' },
  form: { text: '111820', accent: '1E3850', muted: '4C5966', rule: '8795A3', fill: 'EBF0F4' },
  brief: { text: '14201C', accent: '0B6B57', muted: '52615C', rule: 'CBD7D3', fill: 'EDF5F2' },
} satisfies Record<Layout, unknown>

export type ColorName = keyof typeof STATUS_COLORS | keyof (typeof PALETTES)[Layout]

export interface Border {
  pattern: 'solid' | 'double' | 'dotted'
  widthPt: number
  color: ColorName
}

export interface ParagraphStyle {
  fontSizePt: number
  /** Fixed, because Amiri's own line height is meant for fully vocalised text. */
  lineHeightPt: number
  isBold?: boolean
  color?: ColorName
  alignment?: 'center' | 'justify'
  spaceBeforePt?: number
  spaceAfterPt?: number
  /** The room for a list marker. */
  hangingIndentPt?: number
  bottomBorder?: Border
  isFilled?: boolean
  keepsWithNext?: boolean
}

export interface TableStyle {
  horizontalBorder?: Border
  verticalBorder?: Border
  horizontalPaddingPt: number
  verticalPaddingPt: number
}

export type ParagraphStyleName = keyof ReturnType<typeof createParagraphStyles>
export type TableStyleName = 'ruled' | 'borderless'

export interface Theme {
  colors: Record<ColorName, string>
  paragraphs: Record<ParagraphStyleName, ParagraphStyle>
  tables: Record<TableStyleName, TableStyle>
}

/** The padding of a paragraph whose style `isFilled`. */
export const FILL_PADDING_PT = { horizontal: 7, vertical: 3 }

const HAIRLINE: Border = { pattern: 'solid', widthPt: 0.5, color: 'rule' }

const LETTERHEAD_RULES: Record<Layout, Border> = {
  council: { pattern: 'double', widthPt: 0.75, color: 'rule' },
  form: { pattern: 'solid', widthPt: 1.5, color: 'accent' },
  brief: HAIRLINE,
}

/** Font size and line height. Amiri's Arabic letters are small beside its Latin ones. */
const TYPE_SCALES = {
  ar: {
    display: [24, 38],
    title: [19, 32],
    heading: [14, 22],
    body: [13, 21],
    table: [11.5, 18],
    small: [10, 15],
  },
  en: {
    display: [23, 29],
    title: [17, 23],
    heading: [12.5, 18],
    body: [11.5, 16],
    table: [10, 13.5],
    small: [9, 13],
  },
} as const

function createParagraphStyles(layout: Layout, language: Language) {
  function defineStyle(
    step: keyof (typeof TYPE_SCALES)[Language],
    properties?: Partial<ParagraphStyle>
  ): ParagraphStyle {
    const [fontSizePt, lineHeightPt] = TYPE_SCALES[language][step]
    return { fontSizePt, lineHeightPt, ...properties }
  }
  const isBrief = layout === 'brief'
  const alignment = isBrief ? undefined : 'center'
  const heading = { isBold: true, color: 'accent', keepsWithNext: true } as const
  const minimalLine = { fontSizePt: 1, lineHeightPt: 1 }
  return {
    basmala: defineStyle('heading', { alignment: 'center', spaceAfterPt: 2 }),
    title: defineStyle(isBrief ? 'display' : 'title', {
      ...heading,
      alignment,
      spaceAfterPt: layout === 'form' ? 10 : 2,
    }),
    subtitle: isBrief
      ? defineStyle('table', { color: 'muted' })
      : defineStyle('heading', { alignment, spaceAfterPt: 10 }),
    heading1: defineStyle('heading', { ...heading, spaceBeforePt: 12, spaceAfterPt: 4 }),
    heading2: defineStyle('body', { ...heading, color: 'text', spaceBeforePt: 9 }),
    body: defineStyle('body', {
      alignment: layout === 'council' ? 'justify' : undefined,
      spaceBeforePt: 2,
      spaceAfterPt: 4,
    }),
    formula: defineStyle('body', { alignment: 'justify', spaceBeforePt: 10, spaceAfterPt: 4 }),
    listItem: defineStyle('body', { hangingIndentPt: 22, spaceAfterPt: 2 }),
    decision: defineStyle('body', { isFilled: true, spaceBeforePt: 5, spaceAfterPt: 5 }),
    blankLine: defineStyle('table', {
      lineHeightPt: 20,
      spaceAfterPt: 3,
      bottomBorder: { pattern: 'dotted', widthPt: 0.75, color: 'muted' },
    }),
    tableText: defineStyle('table'),
    tableLabel: defineStyle('table', { isBold: true, color: 'accent' }),
    letterheadName: defineStyle('heading', { isBold: true, color: 'accent' }),
    letterheadLine: defineStyle('table', { color: 'muted' }),
    letterheadRule: { ...minimalLine, spaceBeforePt: 5, bottomBorder: LETTERHEAD_RULES[layout] },
    classification: defineStyle('table', { isBold: true, color: 'negative', alignment: 'center' }),
    pageFooter: defineStyle('small', { color: 'muted' }),
    spacer: minimalLine,
  }
}

export function createTheme(layout: Layout, language: Language): Theme {
  return {
    colors: { ...STATUS_COLORS, ...PALETTES[layout] },
    paragraphs: createParagraphStyles(layout, language),
    tables: {
      ruled: {
        horizontalBorder: HAIRLINE,
        verticalBorder: layout === 'brief' ? undefined : HAIRLINE,
        horizontalPaddingPt: 5.5,
        verticalPaddingPt: language === 'ar' ? 2 : 3.5,
      },
      borderless: { horizontalPaddingPt: 0, verticalPaddingPt: 0 },
    },
  }
}
