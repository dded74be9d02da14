import { formatCalendarDate, formatHijriDate } from '@tadween/domain/time/format.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToday } from '#src/app/useClock.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { FieldButton } from './Field.tsx'
import { MonthGrid } from './MonthGrid.tsx'
import { MonthHeader } from './PeriodHeader.tsx'
import { PickerSheet, type PickerFieldProps, type PickerState } from './PickerSheet.tsx'
import { Column } from './Stack.tsx'

function DatePicker({ draft, submitValue }: PickerState) {
  const today = useToday()
  const [monthDate, setMonthDate] = useState(draft ?? today)
  return (
    <Column gap="sm">
      <MonthHeader date={monthDate} onChange={setMonthDate} />
      <MonthGrid monthDate={monthDate} selectedDate={draft} today={today} onSelect={submitValue} />
    </Column>
  )
}

export function DateField(props: PickerFieldProps) {
  const { label, value, hint, error } = props
  const { t } = useTranslation()
  const language = useLanguage()
  const [isOpen, setIsOpen] = useState(false)
  const dates = value && {
    date: formatCalendarDate(value, language),
    hijriDate: formatHijriDate(value, language).replace(/ /g, '\u00A0'),
  }
  return (
    <>
      <FieldButton
        {...{ label, hint, error }}
        icon="calendar"
        value={dates ? t('common.pickers.dateWithHijri', dates) : undefined}
        placeholder={t('common.pickers.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet {...props} type="date" onClose={() => setIsOpen(false)}>
          {(state) => <DatePicker key={state.draft} {...state} />}
        </PickerSheet>
      )}
    </>
  )
}
