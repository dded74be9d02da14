import { computeTotalCells } from '../../minutes/computedValues.ts'
import { getCurrencyName, splitMoney } from '../../minutes/currencies.ts'
import { getFieldValue, hasText, listRowCells } from '../../minutes/sectionValues.ts'
import { formatValue, listChoices } from '../../minutes/values.ts'
import { ATTENDANCE_COLUMN_LABELS, DECISION_NOUN_LABELS } from '../../templates/labels.ts'
import type { Column, ColumnSection, ColumnType, CustomSection } from '../../templates/types.ts'
import type { Block, Span } from '../model.ts'
import type { DocumentContext } from './context.ts'
import { createDataTable, type DataColumn } from './dataTable.ts'
import { getDecisionLabels } from './decisions.ts'
import { createFieldGrid, type GridField } from './fieldGrid.ts'
import { createBodyParagraphs, createList, createParagraph, joinSpans } from './paragraphs.ts'

const CENTERED_TYPES: ColumnType[] = ['number', 'percent', 'boolean']
const SINGLE_LINE_TYPES: ColumnType[] = ['date', 'time', 'decision', 'choice']
const TICK_BOX_SEPARATOR = '\u2003 '

/** A required section leaves room for handwriting, except in the brief layout. */
export function isPrintedWhenEmpty(
  context: DocumentContext,
  section: { isRequired?: boolean }
): boolean {
  return Boolean(section.isRequired) && context.layout !== 'brief'
}

function getColumnLabel({ template, language }: DocumentContext, column: Column): string {
  const { singular } = DECISION_NOUN_LABELS[template.decisionNoun]
  return (column.type === 'decision' ? singular : column.label)[language]
}

function createValueSpan(context: DocumentContext, column: Column, value: string): Span {
  const decisionLabels = column.type === 'decision' ? getDecisionLabels(context) : undefined
  const text = formatValue(column, value, context.language, decisionLabels)
  const tone = column.choices?.find((choice) => choice.value === value)?.tone
  return tone && context.layout === 'brief' ? { text, color: tone, isBold: true } : { text }
}

function buildFields(context: DocumentContext, section: ColumnSection): Block[] {
  const { minutes, language, layout, theme } = context
  const fields = section.columns.flatMap((column): GridField | [] => {
    const label = getColumnLabel(context, column)
    const value = getFieldValue(minutes, section.id, column.key)
    const span = createValueSpan(context, column, value)
    if (!span.text && !isPrintedWhenEmpty(context, section)) return []

    const boxes = listChoices(column).map((choice) => ({
      text: choice.label[language],
      isTicked: choice.value === value,
      isBold: choice.value === value,
    }))
    if (value && !(layout === 'form' && boxes.some((box) => box.isTicked)))
      return { label, spans: [span] }
    const isLong = boxes.map((box) => box.text).join('').length > 50
    return {
      label,
      spans: joinSpans(
        boxes.map((box) => [box]),
        isLong ? '\n' : TICK_BOX_SEPARATOR
      ),
    }
  })
  // The approving authority signs here, apart from the body's own signatures.
  if (section.id === 'endorsement') {
    const dateField = fields[fields.length - 1]
    if (dateField) dateField.startsRow = true
    fields.push({ label: ATTENDANCE_COLUMN_LABELS.signature[language], spans: [] })
  }
  return createFieldGrid(fields, theme)
}

/** A currency that the whole column shares is named once, in its title. */
function createMoneyColumn(
  { language }: DocumentContext,
  column: Column,
  values: string[]
): DataColumn {
  const currencyCodes = new Set(
    values.filter(Boolean).map((value) => splitMoney(value).currencyCode)
  )
  const [sharedCode] = currencyCodes.size === 1 ? currencyCodes : []
  const unit = sharedCode
    ? ` (${getCurrencyName(sharedCode, language).replace(' ', '\u00A0')})`
    : ''
  return {
    label: column.label[language] + unit,
    values: values.map((value) =>
      formatValue(column, sharedCode ? value.replace(` ${sharedCode}`, '') : value, language)
    ),
    alignment: 'center',
  }
}

function buildTable(context: DocumentContext, section: ColumnSection): Block {
  const rows = listRowCells(context.minutes, section.id)
  const totalCells = computeTotalCells(section.id, context.minutes)
  const columns = section.columns.map((column, index): DataColumn => {
    const rawValues = rows.map((cells) => cells[column.key] ?? '')
    if (column.type === 'money') return createMoneyColumn(context, column, rawValues)
    const values = rawValues.map((value) => createValueSpan(context, column, value))
    if (totalCells) {
      const total = index === 0 ? context.formatWording('total') : (totalCells[column.key] ?? '')
      values.push({ ...createValueSpan(context, column, total), isBold: true })
    }
    return {
      label: getColumnLabel(context, column),
      values,
      alignment: CENTERED_TYPES.includes(column.type) ? 'center' : undefined,
      isSingleLine: SINGLE_LINE_TYPES.includes(column.type),
    }
  })
  return createDataTable(context, columns, {
    serialListId: section.id,
    hasTotalRow: totalCells !== null,
  })
}

export function buildCustomSection(context: DocumentContext, section: CustomSection): Block[] {
  switch (section.kind) {
    case 'fields':
      return buildFields(context, section)
    case 'table':
      return [buildTable(context, section)]
    default: {
      const items = context.minutes.sections[section.id]?.items?.filter(hasText) ?? []
      if (items.length === 0) return [1, 2, 3].map(() => createParagraph('blankLine'))
      if (section.kind === 'list') return createList(section.id, 'bullet', items)
      // An item with no final punctuation ends its paragraph, or it would run into the next one.
      const sentences = items.map(
        ({ text }) => text.trim() + (/[.!?؟…]\s*$/.test(text) ? ' ' : '\n')
      )
      return createBodyParagraphs(sentences.join(''))
    }
  }
}
