import type { Decision } from '../../minutes/schema.ts'
import { formatValue } from '../../minutes/values.ts'
import {
  DECISION_COLUMN_LABELS,
  DECISION_NOUN_LABELS,
  OUTCOME_LABELS,
  VOTE_COUNT_KEYS,
  VOTE_COUNT_LABELS,
  VOTE_RESULT_LABELS,
} from '../../templates/labels.ts'
import type { DecisionsSection } from '../../templates/types.ts'
import { normalizeText } from '../../text/normalize.ts'
import type { Block, Paragraph, Span } from '../model.ts'
import type { DocumentContext } from './context.ts'
import { createDataTable, type DataColumn } from './dataTable.ts'
import { createLabelledSpans, createParagraph, joinSpans } from './paragraphs.ts'

/** The openings, in `normalizeText` form, with which a decision states its own outcome. */
const OUTCOME_OPENINGS = {
  rejected: /^(عدم الموافقه|رفض|(to )?(reject|decline))/,
  deferred: /^(تاجيل|(to )?(defer|postpone))/,
  referred: /^(احاله|رفع|(to )?refer)/,
  noted: /^(الاحاطه|(to )?note)/,
}

/** A decision reads as approved, so any other outcome is spelt out unless its text does that. */
export function formatOutcome({ outcome, text }: Decision, { language }: DocumentContext): string {
  if (!outcome || outcome === 'approved') return ''
  return OUTCOME_OPENINGS[outcome].test(normalizeText(text))
    ? ''
    : OUTCOME_LABELS[outcome][language]
}

function formatVote({ vote }: Decision, { language, formatWording }: DocumentContext): string {
  const counts = VOTE_COUNT_KEYS.flatMap((key) => {
    if (vote?.[key] === undefined) return []
    const count = formatValue({ type: 'number' }, String(vote[key]), language)
    return `${VOTE_COUNT_LABELS[key][language].toLowerCase()}\u00A0${count}`
  })
  const result = vote?.result && VOTE_RESULT_LABELS[vote.result][language]
  return [result, counts.join(formatWording('comma'))].filter(Boolean).join(': ')
}

/** What a `decision` column prints for each decision id: its number and outcome. */
export function getDecisionLabels(context: DocumentContext): Map<string, string> {
  return new Map(
    context.minutes.decisions.map(({ id, outcome }) => {
      const number = context.decisionNumbers.get(id) ?? ''
      return [
        id,
        number && outcome ? `${OUTCOME_LABELS[outcome][context.language]} (${number})` : number,
      ]
    })
  )
}

export function createDecisionParagraph(
  context: DocumentContext,
  section: DecisionsSection,
  decision: Decision
): Paragraph {
  const { template, language, decisionNumbers, formatWording } = context
  const label = formatWording('decisionLabel', {
    noun: DECISION_NOUN_LABELS[template.decisionNoun].singular[language],
    number: decisionNumbers.get(decision.id) ?? '',
  })
  const statement: Span[] = [{ text: label, isBold: true }, { text: decision.text.trim() }]
  const result = [formatOutcome(decision, context), formatVote(decision, context)]
    .filter(Boolean)
    .join(formatWording('semicolon'))
  if (result) statement.push({ text: ` (${result})` })
  const details = section.optionalColumns.flatMap((key) =>
    decision[key]?.trim()
      ? [createLabelledSpans(DECISION_COLUMN_LABELS[key][language], decision[key])]
      : []
  )
  return createParagraph('decision', joinSpans([statement, ...details], '\n'))
}

export function buildDecisions(
  context: DocumentContext,
  section: DecisionsSection,
  decisions: Decision[]
): Block[] {
  const { template, language, layout, decisionNumbers } = context
  if (layout === 'council' || decisions.length === 0) {
    return decisions.map((decision) => createDecisionParagraph(context, section, decision))
  }
  const createColumn = (
    key: keyof typeof DECISION_COLUMN_LABELS,
    getValue: (decision: Decision) => string | undefined
  ): DataColumn => ({
    label: DECISION_COLUMN_LABELS[key][language],
    values: decisions.map(getValue),
  })
  return [
    createDataTable(context, [
      createColumn('number', ({ id }) => decisionNumbers.get(id)),
      {
        label: DECISION_NOUN_LABELS[template.decisionNoun].singular[language],
        values: decisions.map(({ text }) => text),
      },
      createColumn('outcome', (decision) => formatOutcome(decision, context)),
      createColumn('vote', (decision) => formatVote(decision, context)),
      ...section.optionalColumns.map((key) => createColumn(key, (decision) => decision[key])),
    ]),
  ]
}
