import type { LocalizedText } from '../language.ts'
import type { ValueOrigin } from '../minutes/schema.ts'
import { DECISION_NOUN_LABELS } from './labels.ts'
import type {
  Choice,
  Column,
  ColumnSection,
  ColumnType,
  Cues,
  DecisionNoun,
  SignatureRole,
  Template,
  TextSection,
} from './types.ts'

export type TextPair = readonly [arabic: string, english: string]

/** Each language's phrases, separated by `|`. */
type CuePair = TextPair

export interface ChoiceDefinition {
  label: TextPair
  tone?: Choice['tone']
  cues?: CuePair
}

export interface ColumnDefinition {
  label: TextPair
  /** Defaults to `choice` when `choices` is given, else to `text`. */
  type?: ColumnType
  /** Defaults to the section's origin. */
  valueOrigin?: ValueOrigin
  /** By stored value. */
  choices?: Record<string, ChoiceDefinition>
  cues?: CuePair
}

interface TextSectionDefinition extends Pick<TextSection, 'isRequired' | 'isPrivate'> {
  heading: TextPair
  hint: TextPair
  /** Defaults to `ai`. */
  valueOrigin?: ValueOrigin
  cues?: CuePair
}

interface ColumnSectionDefinition extends TextSectionDefinition {
  /** By column key, in print order. A label alone defines a text column. */
  columns: Record<string, ColumnDefinition | TextPair>
}

interface TemplateDefinition extends Omit<
  Template,
  'name' | 'description' | 'title' | 'decisionNoun'
> {
  name: TextPair
  description: TextPair
  title?: TextPair
  decisionNoun?: DecisionNoun
}

export function toLocalizedText([ar, en]: TextPair): LocalizedText {
  return { ar, en }
}

function parseCues(cues: CuePair | undefined): Cues | undefined {
  return cues && { ar: cues[0].split('|'), en: cues[1].split('|') }
}

function buildColumn(
  key: string,
  definition: ColumnDefinition,
  sectionOrigin: ValueOrigin
): Column {
  const {
    label,
    choices,
    cues,
    type = choices ? 'choice' : 'text',
    valueOrigin = sectionOrigin,
  } = definition
  return {
    key,
    label: toLocalizedText(label),
    type,
    valueOrigin,
    cues: parseCues(cues),
    choices:
      choices &&
      Object.entries(choices).map(([value, choice]) => ({
        value,
        label: toLocalizedText(choice.label),
        tone: choice.tone,
        cues: parseCues(choice.cues),
      })),
  }
}

function buildSectionBase(
  id: string,
  definition: TextSectionDefinition
): Omit<TextSection, 'kind'> {
  const { heading, hint, cues, valueOrigin = 'ai', ...flags } = definition
  return {
    id,
    heading: toLocalizedText(heading),
    hint: toLocalizedText(hint),
    cues: parseCues(cues),
    valueOrigin,
    ...flags,
  }
}

export function defineParagraph(id: string, definition: TextSectionDefinition): TextSection {
  return { ...buildSectionBase(id, definition), kind: 'paragraph' }
}

export function defineList(id: string, definition: TextSectionDefinition): TextSection {
  return { ...buildSectionBase(id, definition), kind: 'list' }
}

export function defineTable(
  id: string,
  { columns, ...definition }: ColumnSectionDefinition
): ColumnSection {
  const base = buildSectionBase(id, definition)
  return {
    ...base,
    kind: 'table',
    columns: Object.entries(columns).map(([key, column]) =>
      buildColumn(key, 'label' in column ? column : { label: column }, base.valueOrigin)
    ),
  }
}

export function defineFields(id: string, definition: ColumnSectionDefinition): ColumnSection {
  return { ...defineTable(id, definition), kind: 'fields' }
}

export function defineRole(
  holder: SignatureRole['holder'],
  label: TextPair,
  feminineArabicLabel?: string
): SignatureRole {
  return { holder, label: toLocalizedText(label), feminineArabicLabel }
}

/** Sets the heading of the `decisions` section from `decisionNoun`. */
export function defineTemplate(definition: TemplateDefinition): Template {
  const { name, description, title, decisionNoun = 'decision', sections } = definition
  return {
    ...definition,
    name: toLocalizedText(name),
    description: toLocalizedText(description),
    title: title && toLocalizedText(title),
    decisionNoun,
    sections: sections.map((section) =>
      section.kind === 'decisions'
        ? { ...section, heading: DECISION_NOUN_LABELS[decisionNoun].plural }
        : section
    ),
  }
}
