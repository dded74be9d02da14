import type { Language } from '../../language.ts'
import { applyComputedValues } from '../../minutes/computedValues.ts'
import { getDecisionNumbers } from '../../minutes/decisionNumbers.ts'
import type { Layout } from '../../templates/types.ts'
import { DIRECTIONAL_MARKS } from '../directionalRuns.ts'
import { getDocumentTitle, getMeetingValues, type MeetingValues } from '../meetingText.ts'
import { resolveOptions, type DocumentOptions, type DocumentSource } from '../options.ts'
import { createTheme, type Theme } from '../theme.ts'
import { fillFormula, WORDING } from '../wording.ts'

export interface DocumentContext extends DocumentSource {
  options: DocumentOptions
  language: Language
  layout: Layout
  theme: Theme
  title: string
  values: MeetingValues
  /** By decision id. */
  decisionNumbers: Map<string, string>
  /** Fills the wording from `values` and `extraValues`. */
  formatWording(key: keyof typeof WORDING, extraValues?: MeetingValues): string
}

export function createContext(source: DocumentSource): DocumentContext {
  const { template, branding } = source
  const minutes = applyComputedValues(template, source.minutes)
  const { language } = minutes
  const values = getMeetingValues(template, minutes)
  // The mark orders the parts of a number right to left, so that the index is read first.
  const numberSeparator = language === 'ar' ? `${DIRECTIONAL_MARKS.rtl}/` : '/'
  const decisionNumbers = [...getDecisionNumbers(minutes, branding.decisionYearCalendar)]
  return {
    template,
    minutes,
    branding,
    language,
    values,
    options: resolveOptions(source),
    layout: template.layout,
    theme: createTheme(template.layout, language),
    title: getDocumentTitle(template, minutes, source.meetingTitle),
    decisionNumbers: new Map(
      decisionNumbers.map(([id, number]) => [id, number.replace(/\//g, numberSeparator)])
    ),
    formatWording: (key, extraValues) =>
      fillFormula(WORDING[key][language], extraValues ? { ...values, ...extraValues } : values),
  }
}
