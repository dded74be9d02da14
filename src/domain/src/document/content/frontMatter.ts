import type { IdentityKey } from '../../minutes/schema.ts'
import { IDENTITY_COLUMNS } from '../../templates/labels.ts'
import type { Block, Span } from '../model.ts'
import { BASMALA, fillFormula } from '../wording.ts'
import type { DocumentContext } from './context.ts'
import { createFieldGrid } from './fieldGrid.ts'
import { createLabelledSpans, createParagraph, joinSpans } from './paragraphs.ts'

export const OFFICER_KEYS: IdentityKey[] = ['chairName', 'secretaryName']

// prettier-ignore
const GRID_KEYS: IdentityKey[] = ['bodyName', 'sessionNumber', 'venue', 'gregorianDate', 'hijriDate', 'startTime', 'endTime', ...OFFICER_KEYS]
const SEPARATOR = '\u00A0 · \u00A0'

export function createIdentitySpans(
  { values, language }: DocumentContext,
  keys: IdentityKey[]
): Span[] {
  const fields = keys.flatMap((key) =>
    values[key] ? [createLabelledSpans(IDENTITY_COLUMNS[key].label[language], values[key])] : []
  )
  return joinSpans(fields, SEPARATOR)
}

function buildIdentity(context: DocumentContext): Block[] {
  const { layout, language, values, theme, formatWording } = context
  if (layout === 'form') {
    const fields = GRID_KEYS.flatMap((key) =>
      values[key]
        ? {
            label: IDENTITY_COLUMNS[key].label[language],
            spans: [{ text: values[key] }],
            startsRow: ['sessionNumber', 'gregorianDate', 'startTime', 'chairName'].includes(key),
          }
        : []
    )
    return createFieldGrid(fields, theme)
  }
  if (layout === 'council') {
    return values.sessionNumber ? [createParagraph('subtitle', formatWording('session'))] : []
  }
  const facts = [
    formatWording('shortSession'),
    formatWording('dateLine'),
    [values.startTime, values.endTime].filter(Boolean).join(' – '),
  ].flatMap((text) => (text ? [[{ text }]] : []))
  return [joinSpans(facts, SEPARATOR), createIdentitySpans(context, ['venue', ...OFFICER_KEYS])]
    .filter((spans) => spans.length > 0)
    .map((spans) => createParagraph('subtitle', spans))
}

/** The basmala, title, meeting identity and opening formula. */
export function buildFrontMatter(context: DocumentContext): Block[] {
  const { template, branding, language, values, title } = context
  const hasBasmala = branding.hasBasmala && language === 'ar'
  const formula = template.opening?.[language] ?? ''
  const opening = fillFormula(
    values.bodyName ? formula : formula.replace(/^\{bodyName\}/, 'The'),
    values
  )
  return [
    ...(hasBasmala ? [createParagraph('basmala', BASMALA)] : []),
    createParagraph('title', title),
    ...buildIdentity(context),
    ...(opening ? [createParagraph('formula', opening)] : []),
  ]
}
