import { APPROVAL_STATUS_LABELS } from '../templates/labels.ts'
import { createContext } from './content/context.ts'
import { buildFrontMatter } from './content/frontMatter.ts'
import { buildFooter, buildHeader } from './content/pageFrame.ts'
import { buildSections } from './content/sections.ts'
import { estimateBlocksHeightPt } from './content/tables.ts'
import { sanitizeText } from './directionalRuns.ts'
import { EDGE_MARGIN_PT, SIDE_MARGIN_PT, type Block, type MinutesDocument } from './model.ts'
import type { DocumentSource } from './options.ts'
import type { Theme } from './theme.ts'

/** Between the body and the header or footer. */
const FRAME_GAP_PT = 16

function computeMarginPt(frameBlocks: Block[], theme: Theme): number {
  const heightPt = estimateBlocksHeightPt(frameBlocks, theme)
  return Math.ceil(Math.max(SIDE_MARGIN_PT, EDGE_MARGIN_PT + heightPt + FRAME_GAP_PT))
}

export function buildDocument(source: DocumentSource): MinutesDocument {
  const context = createContext(source)
  const { language, theme, branding, options } = context
  const header = buildHeader(context)
  const footer = buildFooter(context)
  const organisationName = options.hasLetterhead ? branding.letterheadLines[0]?.trim() : ''
  return {
    title: sanitizeText(context.title),
    author: sanitizeText(organisationName || 'Tadween'),
    language,
    digitStyle: language === 'ar' ? branding.digitStyle : 'latin',
    theme,
    watermark: options.hasDraftMark ? APPROVAL_STATUS_LABELS.draft[language] : null,
    header,
    footer,
    body: [...buildFrontMatter(context), ...buildSections(context)],
    topMarginPt: computeMarginPt(header, theme),
    bottomMarginPt: computeMarginPt(footer, theme),
  }
}
