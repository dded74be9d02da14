import type { Language, LocalizedText } from '../language.ts'
import type { ValueOrigin } from '../minutes/schema.ts'

export const DEFAULT_TEMPLATE_ID = 'team-meeting'
export const TEMPLATE_CATEGORIES = ['education', 'government', 'business'] as const

export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number]
export type Layout = 'council' | 'form' | 'brief'
export type QuorumRule = 'two_thirds' | 'half' | 'majority' | 'all' | 'shares'
export type Classification = 'public' | 'restricted' | 'secret' | 'top_secret'
export type DecisionNoun = 'decision' | 'resolution' | 'recommendation' | 'directive' | 'agreement'

/**
 * Every value is stored as a string in its type's canonical form:
 * - `number`, `percent`: ASCII decimal with no grouping or unit, such as `87.5`
 * - `money`: a number, then optionally a space and an ISO 4217 code, such as `1250000 SAR`
 * - `date`: `YYYY-MM-DD`; `time`: `HH:mm`; `boolean`: `true` or `false`
 * - `choice`: the `value` of one of the column's choices
 * - `decision`: the id of an item of `Minutes.decisions`
 */
export type ColumnType =
  'text' | 'number' | 'percent' | 'money' | 'date' | 'time' | 'boolean' | 'choice' | 'decision'

/** Spoken words or phrases, matched by the extractive analyzer after `normalizeText`. */
export type Cues = Record<Language, readonly string[]>

export interface Choice {
  value: string
  label: LocalizedText
  /** Colours the value in the `brief` layout. */
  tone?: 'positive' | 'warning' | 'negative'
  /** Spoken forms of this choice, besides its label. */
  cues?: Cues
}

export interface Column {
  key: string
  label: LocalizedText
  type: ColumnType
  /** The AI fills only columns whose origin is `ai`. */
  valueOrigin: ValueOrigin
  choices?: readonly Choice[]
  /** Spoken labels that directly precede this column's value, besides `label`. */
  cues?: Cues
}

interface SectionBase {
  id: string
  heading: LocalizedText
  /** Prints with lines for handwriting when empty. */
  isRequired?: boolean
  /** Stored and editable, and printed only on request. */
  isHidden?: boolean
  /** Guidance for the language model, also shown to the user in the editor. */
  hint?: LocalizedText
}

interface CustomSectionBase extends SectionBase {
  valueOrigin: ValueOrigin
  /** Never exported or emailed. */
  isPrivate?: boolean
  /** Phrases that mark a segment as belonging to this section. */
  cues?: Cues
}

export interface TextSection extends CustomSectionBase {
  kind: 'paragraph' | 'list'
}

export interface ColumnSection extends CustomSectionBase {
  kind: 'fields' | 'table'
  columns: readonly Column[]
}

export type AttendanceColumnKey = 'jobTitle' | 'entity' | 'absenceReason' | 'proxyName'
export type DecisionColumnKey = 'legalBasis' | 'referredTo'
export type ActionColumnKey = 'dueTime' | 'entity' | 'priority'

export interface AttendanceSection extends SectionBase {
  kind: 'attendance'
  optionalColumns: readonly AttendanceColumnKey[]
  hasSignatureColumn?: boolean
}

export interface TopicSection extends SectionBase {
  kind: 'agenda' | 'discussions'
}

export interface DecisionsSection extends SectionBase {
  kind: 'decisions'
  optionalColumns: readonly DecisionColumnKey[]
  /** Each decision prints under the discussion of its agenda item. */
  isInline?: boolean
}

export interface ActionsSection extends SectionBase {
  kind: 'actions'
  optionalColumns: readonly ActionColumnKey[]
}

/** Content lives in `Minutes.sections[id]`. */
export type CustomSection = TextSection | ColumnSection
/** Content lives in the core collections of `Minutes`. Every template has each kind once. */
export type CoreSection = AttendanceSection | TopicSection | DecisionsSection | ActionsSection
export type Section = CustomSection | CoreSection

export interface SignatureRole {
  label: LocalizedText
  feminineArabicLabel?: string
  /** Who fills the role when signatories come from the attendees. `member` repeats per person. */
  holder: 'chair' | 'secretary' | 'member' | 'other'
}

/**
 * `title`, `opening` and `closing` are formulas. `{key}` names an identity field, a column of a
 * `fields` section, `weekday` or `dateAndVenue`. A `[phrase]` is dropped when its key is empty.
 */
export interface Template {
  id: string
  category: TemplateCategory
  name: LocalizedText
  description: LocalizedText
  layout: Layout
  decisionNoun: DecisionNoun
  /** Replaces the default title, which names the body or else the template. */
  title?: LocalizedText
  opening?: LocalizedText
  closing?: LocalizedText
  quorum?: { rule: QuorumRule; countsProxies?: boolean }
  classification?: Classification
  /** Each page has a footer box for the members' initials. */
  hasInitialsBox?: boolean
  /** The sections from this id onward print after the signatures. */
  firstAnnexSectionId?: string
  /** Rules for the language model that apply to the whole document, in English. */
  instructions?: string
  /** The AI's text leaves out the names of people who did not attend. */
  withholdsNames?: boolean
  /** A sentence that holds one of these is hidden from the analyzer. */
  excludedCues?: Cues
  /** In print order. */
  sections: readonly Section[]
  signatureRoles: readonly SignatureRole[]
}

export function isCustomSection(section: Section): section is CustomSection {
  return 'valueOrigin' in section
}
