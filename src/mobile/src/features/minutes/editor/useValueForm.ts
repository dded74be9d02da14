import type { Language } from '@tadween/domain/language.ts'
import type { ItemColumn } from '@tadween/domain/minutes/itemColumns.ts'
import { formatValue, parseValue } from '@tadween/domain/minutes/values.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiscardGuard } from '#src/components/useDiscardGuard.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'

interface Entry {
  input: string
  /** The stored value before the first change. */
  initialValue: string
  error?: string
}

export type ValueForm = ReturnType<typeof useValueForm>

function isNumeric({ type }: ItemColumn): boolean {
  return type === 'number' || type === 'percent' || type === 'money'
}

/**
 * A form with no submit step: each valid change is saved at once, and a field that the user has not
 * touched follows the stored value.
 */
export function useValueForm(
  minutesLanguage: Language,
  getValue: (key: string) => string,
  saveValue: (column: ItemColumn, value: string) => void
) {
  const { t } = useTranslation()
  const uiLanguage = useLanguage()
  const [entries, setEntries] = useState<Record<string, Entry>>({})
  // A number is often invalid halfway through, so its error waits until typing ends.
  const [typingKey, setTypingKey] = useState<string | null>(null)
  const hasErrors = Object.values(entries).some(({ error }) => error)
  const guardDiscard = useDiscardGuard(hasErrors)

  function parseInput(column: ItemColumn, input: string): { value?: string; error?: string } {
    if (!isNumeric(column)) return { value: input.trim() }
    const result = parseValue(column, input)
    if (column.subtype === 'count' && !('value' in result && /^\d*$/.test(result.value))) {
      return { error: t('minutes.wholeNumber') }
    }
    return 'value' in result ? result : { error: result.message[uiLanguage] }
  }

  function setInput(column: ItemColumn, input: string): void {
    const { key } = column
    const initialValue = entries[key]?.initialValue ?? getValue(key)
    const { value, error } = parseInput(column, input)
    setEntries((current) => ({ ...current, [key]: { input, initialValue, error } }))
    setTypingKey(key)
    // Otherwise the valid beginning of an invalid number would stay in the minutes.
    saveValue(column, value ?? initialValue)
  }

  function getInput(column: ItemColumn): string {
    const value = getValue(column.key)
    return (
      entries[column.key]?.input ??
      (isNumeric(column) ? formatValue(column, value, minutesLanguage) : value)
    )
  }

  return {
    isTouched: Object.keys(entries).length > 0,
    getInput,
    setInput,
    getError: (key: string) => (key === typingKey ? undefined : entries[key]?.error),
    endTyping: () => setTypingKey(null),
    guardDiscard,
    /** Shows the errors, and calls `proceed` when there are none. */
    proceedIfValid(proceed: () => void) {
      setTypingKey(null)
      if (!hasErrors) proceed()
    },
  }
}
