import type { Action } from '../../minutes/schema.ts'
import { hasText } from '../../minutes/sectionValues.ts'
import { formatValue } from '../../minutes/values.ts'
import { ACTION_COLUMN_LABELS, PRIORITY_LABELS } from '../../templates/labels.ts'
import type { ActionsSection } from '../../templates/types.ts'
import { normalizeText } from '../../text/normalize.ts'
import type { Span, Table } from '../model.ts'
import type { DocumentContext } from './context.ts'
import { createDataTable } from './dataTable.ts'

const COLUMN_ORDER = ['text', 'entity', 'owner', 'due', 'dueTime', 'priority'] as const

function groupByEntity(actions: Action[]): Action[] {
  const entities = actions.map((action) => normalizeText(action.entity ?? ''))
  return [...new Set(entities)].flatMap((entity) =>
    actions.filter((_, index) => entities[index] === entity)
  )
}

function formatActionValue(
  action: Action,
  key: (typeof COLUMN_ORDER)[number],
  { language, layout }: DocumentContext
): string | Span | undefined {
  switch (key) {
    case 'due':
    case 'dueTime':
      return formatValue({ type: key === 'due' ? 'date' : 'time' }, action[key] ?? '', language)
    case 'priority': {
      const text = PRIORITY_LABELS[action.priority][language]
      const isEmphasised = layout === 'brief' && action.priority === 'high'
      return isEmphasised ? { text, isBold: true, color: 'negative' } : text
    }
    default:
      return action[key]
  }
}

export function buildActions(context: DocumentContext, section: ActionsSection): Table {
  const { template, minutes, language } = context
  const filledActions = minutes.actions.filter(hasText)
  // Between equal parties, each party's commitments stand together.
  const actions =
    template.decisionNoun === 'agreement' ? groupByEntity(filledActions) : filledActions
  const keys = ['text', 'owner', 'due', ...section.optionalColumns]
  const columns = COLUMN_ORDER.filter((key) => keys.includes(key)).map((key) => ({
    label: ACTION_COLUMN_LABELS[key][language],
    values: actions.map((action) => formatActionValue(action, key, context)),
    isSingleLine: key === 'due' || key === 'dueTime',
  }))
  return createDataTable(context, columns, { serialListId: section.id })
}
