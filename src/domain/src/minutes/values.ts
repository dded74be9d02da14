import type { Language } from '../language.ts'
import { BOOLEAN_LABELS, createChoices } from '../templates/labels.ts'
import type { Choice, Column } from '../templates/types.ts'
import { normalizeText } from '../text/normalize.ts'
import { formatCalendarDate, formatClockTime } from '../time/format.ts'
import { calendarDateSchema, clockTimeSchema } from '../primitives.ts'
import { CURRENCIES, getCurrencyName } from './currencies.ts'
import { parseDate, parseTime } from './parseDateTime.ts'
import { parseNumber } from './parseNumber.ts'
import { rejectInput, type ParseResult } from './parseResult.ts'

type ValueColumn = Pick<Column, 'type' | 'choices'>

const CANONICAL_NUMBER = /^(-?\d+)(\.\d+)?(?: ([A-Z]{3}))?$/

/** The values that a `choice` or `boolean` column allows. */
export function listChoices(column: ValueColumn): readonly Choice[] {
  return column.type === 'boolean' ? createChoices(BOOLEAN_LABELS) : (column.choices ?? [])
}

function formatNumber(value: string, suffix: string, language: Language): string {
  const match = CANONICAL_NUMBER.exec(value)
  if (!match) return value
  const [, integer = '', fraction = '', currencyCode] = match
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, ',')
  if (!currencyCode) return `${groupedInteger}${fraction}${suffix}`

  const currency = CURRENCIES[currencyCode]
  const paddedFraction = fraction && fraction.padEnd(1 + (currency?.fractionDigitCount ?? 2), '0')
  return language === 'ar'
    ? `${groupedInteger}${paddedFraction} ${getCurrencyName(currencyCode, language)}`
    : `${currencyCode}\u00A0${groupedInteger}${paddedFraction}`
}

/**
 * Formats a canonical value for reading. A value that is not canonical is returned unchanged.
 * `decisionLabels` maps decision ids to their text; a link to a deleted decision gives ''.
 */
export function formatValue(
  column: ValueColumn,
  value: string,
  language: Language,
  decisionLabels?: ReadonlyMap<string, string>
): string {
  switch (column.type) {
    case 'text':
      return value
    case 'number':
    case 'money':
      return formatNumber(value, '', language)
    case 'percent':
      return formatNumber(value, '%', language)
    case 'date':
      return calendarDateSchema.safeParse(value).success
        ? formatCalendarDate(value, language)
        : value
    case 'time':
      return clockTimeSchema.safeParse(value).success ? formatClockTime(value, language) : value
    case 'boolean':
    case 'choice':
      return listChoices(column).find((choice) => choice.value === value)?.label[language] ?? value
    case 'decision':
      return decisionLabels?.get(value) ?? ''
  }
}

/** Converts typed input to the column's canonical form. Blank input gives the empty value. */
export function parseValue(column: ValueColumn, input: string): ParseResult {
  if (column.type === 'text' || column.type === 'decision') return { value: input.trim() }
  const text = normalizeText(input)
  if (text === '') return { value: '' }
  switch (column.type) {
    case 'number':
    case 'percent':
    case 'money':
      return parseNumber(text, column.type)
    case 'date':
      return parseDate(text)
    case 'time':
      return parseTime(text)
    case 'boolean':
    case 'choice': {
      const choice = listChoices(column).find(({ value, label }) =>
        [value, label.ar, label.en].some((name) => normalizeText(name) === text)
      )
      return choice ? { value: choice.value } : rejectInput('unknown_choice')
    }
  }
}
