import { parseValue } from '@tadween/domain/minutes/values.ts'
import type { Column } from '@tadween/domain/templates/types.ts'
import { findSpokenAmounts } from '../language/columnValues.ts'
import { findNumbers } from '../language/spokenNumbers.ts'
import type { Source } from './source.ts'
import {
  isNumberSpoken,
  keepSupportedField,
  resolveSupportedDate,
  resolveSupportedTime,
} from './support.ts'

/** Returns `value` in the canonical form of `column`, or undefined when it was not said. */
export function verifyCell(
  column: Column,
  value: string,
  source: Source,
  meetingDate: string
): string | undefined {
  const [number] = findNumbers(value)
  const sign = value.trimStart().startsWith('-') ? '-' : ''
  switch (column.type) {
    case 'text':
      return keepSupportedField(value, source, meetingDate)
    case 'number':
    case 'percent':
      return number !== undefined && isNumberSpoken(number, source) ? sign + number : undefined
    case 'money': {
      const amounts = source.contextText
        .split('\n')
        .flatMap(findSpokenAmounts)
        .filter((amount) => parseFloat(amount) === number)
      const amount = amounts.find((spoken) => spoken.includes(' ')) ?? amounts[0]
      return amount && sign + amount
    }
    case 'date':
      return resolveSupportedDate(value, source, meetingDate)
    case 'time':
      return resolveSupportedTime(value, source)
    case 'boolean':
    case 'choice': {
      const parsed = parseValue(column, value)
      return 'value' in parsed ? parsed.value : undefined
    }
    case 'decision':
      return undefined
  }
}
