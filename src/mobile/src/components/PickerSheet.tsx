import { formatValue, parseValue } from '@tadween/domain/minutes/values.ts'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { Button } from './Button.tsx'
import type { FieldProps } from './Field.tsx'
import { Sheet } from './Sheet.tsx'
import { layoutStyles, Row } from './Stack.tsx'
import { TextField } from './TextField.tsx'

export interface PickerFieldProps extends FieldProps {
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null
  /** Receives null only when `isClearable` is true. */
  onChange: (value: string | null) => void
  isClearable?: boolean
}

export interface PickerState {
  /** The last valid value that was typed or picked. */
  draft: string | null
  setDraft: (value: string) => void
  /** Sets the value and closes the sheet. */
  submitValue: (value: string) => void
}

interface PickerSheetProps extends PickerFieldProps {
  type: 'date' | 'time'
  onClose: () => void
  children: (state: PickerState) => ReactNode
}

/** The sheet of a date or time field. The value can be typed as well as picked. */
export function PickerSheet({
  type,
  label,
  value,
  isClearable,
  onChange,
  onClose,
  children,
}: PickerSheetProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const createState = (draft: string | null) => ({
    draft,
    text: formatValue({ type }, draft ?? '', language),
  })
  const [state, setState] = useState<{ draft: string | null; text: string; error?: string }>(() =>
    createState(value)
  )

  function submitValue(newValue: string | null) {
    onClose()
    if (newValue !== value && (newValue || isClearable)) onChange(newValue)
  }

  function changeText(text: string) {
    const result = parseValue({ type }, text)
    setState({ text, draft: 'value' in result ? result.value || null : state.draft })
  }

  function submitText() {
    const result = parseValue({ type }, state.text)
    if ('value' in result) submitValue(result.value || null)
    else setState({ ...state, error: result.message[language] })
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Row>
          {isClearable && value !== null && (
            <Button variant="neutral" label={t('common.clear')} onPress={() => submitValue(null)} />
          )}
          <Button label={t('common.done')} onPress={submitText} style={layoutStyles.flexible} />
        </Row>
      }
    >
      <TextField
        label={t(`common.pickers.${type}Input`)}
        value={state.text}
        error={state.error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        autoCorrect={false}
        selectTextOnFocus
      />
      {children({
        draft: state.draft,
        setDraft: (draft) => setState(createState(draft)),
        submitValue,
      })}
    </Sheet>
  )
}
