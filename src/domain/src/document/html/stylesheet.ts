import {
  FILL_PADDING_PT,
  FONT_FAMILY,
  type Border,
  type DocumentFonts,
  type ParagraphStyle,
  type TableStyle,
  type Theme,
} from '../theme.ts'

function formatBorder(border: Border | undefined, { colors }: Theme): string {
  if (!border) return 'none'
  // CSS measures a double border across both lines and their gap.
  const widthPt = border.pattern === 'double' ? border.widthPt * 3 : border.widthPt
  return `${widthPt}pt ${border.pattern} #${colors[border.color]}`
}

function formatParagraphRule(name: string, style: ParagraphStyle, theme: Theme): string {
  const { hangingIndentPt } = style
  const declarations = [
    `font-size:${style.fontSizePt}pt`,
    `line-height:${style.lineHeightPt}pt`,
    `min-height:${style.lineHeightPt}pt`,
    `font-weight:${style.isBold ? 700 : 400}`,
    `color:#${theme.colors[style.color ?? 'text']}`,
    `text-align:${style.alignment ?? 'start'}`,
    `margin:${style.spaceBeforePt ?? 0}pt 0 ${style.spaceAfterPt ?? 0}pt`,
    `border-bottom:${formatBorder(style.bottomBorder, theme)}`,
  ]
  if (style.isFilled) {
    declarations.push(
      `background:#${theme.colors.fill}`,
      `padding:${FILL_PADDING_PT.vertical}pt ${FILL_PADDING_PT.horizontal}pt`,
      'break-inside:avoid'
    )
  }
  if (!hangingIndentPt) return `.${name}{${declarations.join(';')}}`
  return `.${name}{${declarations.join(';')};padding-inline-start:${hangingIndentPt}pt}
.${name} .marker{display:inline-block;min-width:${hangingIndentPt}pt;margin-inline-start:-${hangingIndentPt}pt}`
}

function formatTableRule(name: string, style: TableStyle, theme: Theme): string {
  return `.${name} td,.${name} th{padding:${style.verticalPaddingPt}pt ${style.horizontalPaddingPt}pt;
border-block:${formatBorder(style.horizontalBorder, theme)};border-inline:${formatBorder(style.verticalBorder, theme)}}`
}

function formatFontFace(weight: number, base64: string): string {
  return `@font-face{font-family:${FONT_FAMILY};font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`
}

export function createStylesheet(theme: Theme, fonts: DocumentFonts): string {
  return [
    formatFontFace(400, fonts.regular),
    formatFontFace(700, fonts.bold),
    `html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none}
body{margin:0;font-family:${FONT_FAMILY},"Geeza Pro","Noto Naskh Arabic",serif;overflow-wrap:break-word}
table{width:calc(100% - 1px);margin:0 auto;table-layout:fixed;border-collapse:collapse}
th{background:#${theme.colors.fill}}
img{vertical-align:top}
.choice{display:inline-block}
.choice svg{width:9pt;height:9pt;margin-inline-end:4pt;vertical-align:-1pt;fill:none;stroke:currentColor}`,
    ...Object.entries(theme.paragraphs).map(([name, style]) =>
      formatParagraphRule(name, style, theme)
    ),
    ...Object.entries(theme.tables).map(([name, style]) => formatTableRule(name, style, theme)),
    ...Object.entries(theme.colors).map(([name, color]) => `.${name}{color:#${color}}`),
    `.center{text-align:center}
.end{text-align:end}
.unsplit{break-inside:avoid}
.keepsWithNext{break-after:avoid}
.watermark{opacity:.07;font-size:130pt;line-height:200pt;text-align:center;white-space:nowrap;transform:rotate(-35deg)}`,
  ].join('\n')
}
