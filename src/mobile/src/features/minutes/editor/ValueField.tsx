import type { ItemColumn } from '@tadween/domain/minutes/itemColumns.ts'
import { listChoices } from '@tadween/domain/minutes/values.ts'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet } from 'react-native'
import { RowGroup } from '#src/components/Card.tsx'
import { DateField } from '#src/components/DateField.tsx'
import { Field } from '#src/components/Field.tsx'
import { SelectField } from '#src/components/Select.tsx'
import { Column } from '#src/components/Stack.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { TimeField } from '#src/components/TimeField.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { ChoiceChips } from './ChoiceChips.tsx'
import type { ValueForm } from './useValueForm.ts'
import { listLinkOptions, listRoleLabels, listSuggestedNames } from './valueOptions.ts'

const MAX_CHIP_COUNT = 5
const MAX_CHIP_LABEL_LENGTH = 28
const CHARACTERS_PER_LINE = 38
const MAX_LINE_COUNT = 8
const LINE_HEIGHT = 25

interface ValueFieldProps {
  column: ItemColumn
  form: ValueForm
  view: MinutesView
  hasFocus?: boolean
  placeholder?: string
  hint?: string
}

/** Grows with the text, on the web too, where a multiline input does not do so by itself. */
function getInputHeight(text: string, minLineCount: number): number {
  const lineCount = text
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / CHARACTERS_PER_LINE) || 1), 0)
  return (
    (Math.min(MAX_LINE_COUNT, Math.max(minLineCount, lineCount)) + 0.8) *
    LINE_HEIGHT *
    PixelRatio.getFontScale()
  )
}

/** The control for one value, selected by its column's type. */
export function ValueField({ column, form, view, hasFocus, placeholder, hint }: ValueFieldProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { key, type, subtype, isRequired } = column
  const label = column.label[language]
  const value = form.getInput(column)
  const onChange = (input: string | null) => form.setInput(column, input ?? '')
  const fieldProps = { label, value, onChange }
  const emptyOptions = isRequired ? [] : [{ value: '', label: t('minutes.notSet') }]

  if (subtype === 'flag') {
    return (
      <RowGroup>
        <SwitchRow
          title={label}
          value={value !== ''}
          onChange={(isOn) => onChange(isOn ? 'true' : '')}
        />
      </RowGroup>
    )
  }
  if (type === 'date' || type === 'time') {
    const PickerField = type === 'date' ? DateField : TimeField
    return <PickerField {...fieldProps} value={value || null} isClearable={!isRequired} />
  }
  if (type === 'decision' || subtype === 'agendaItem') {
    const options = [...emptyOptions, ...listLinkOptions(column, view)]
    return <SelectField {...fieldProps} options={options} placeholder={t('minutes.notSet')} />
  }
  if (type === 'choice' || type === 'boolean') {
    const options = listChoices(column).map((choice) => ({
      ...choice,
      label: choice.label[language],
    }))
    const fitsChips =
      options.length <= MAX_CHIP_COUNT &&
      options.every((option) => option.label.length <= MAX_CHIP_LABEL_LENGTH)
    if (!fitsChips) return <SelectField {...fieldProps} options={[...emptyOptions, ...options]} />
    return (
      <Field label={label}>
        <ChoiceChips {...fieldProps} options={options} isRequired={isRequired} />
      </Field>
    )
  }

  const isFeminine = form.getInput({ ...column, key: 'isFeminine' }) !== ''
  const suggestions = [
    ...(subtype === 'person' || key === 'owner' ? listSuggestedNames(view, value) : []),
    ...(subtype === 'role' ? listRoleLabels(view, isFeminine) : []),
  ]
  const isMultiline = subtype === 'paragraph' || (type === 'text' && !subtype)
  return (
    <Column>
      <TextField
        label={label}
        hint={hint}
        error={form.getError(key)}
        value={value}
        placeholder={placeholder}
        onChangeText={onChange}
        onBlur={form.endTyping}
        autoFocus={hasFocus}
        // Other numbers can have a sign, a unit or a currency, which the numeric keypads lack.
        inputMode={subtype === 'count' ? 'numeric' : 'text'}
        multiline={isMultiline}
        style={
          isMultiline && [styles.multiline, { height: getInputHeight(value, subtype ? 2 : 1) }]
        }
      />
      {suggestions.length > 0 && (
        <ChoiceChips
          {...fieldProps}
          options={suggestions.map((text) => ({ value: text, label: text }))}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ multiline: { minHeight: 0 } })
