import { formatCalendarDate, formatHijriDate } from '@tadween/domain/time/format.ts'
import { addCalendarMonths, toCalendarDate } from '@tadween/domain/time/zonedTime.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTimeZone } from '#src/app/deviceState.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { AppText } from './AppText.tsx'
import { IconButton } from './Button.tsx'
import { FieldButton } from './Field.tsx'
import { formatHijriMonths, MonthGrid } from './MonthGrid.tsx'
import { PickerSheet, type PickerFieldProps, type PickerState } from './PickerSheet.tsx'
import { Column, Row } from './Stack.tsx'

function DatePicker({ draft, submitValue }: PickerState) {
  const { t } = useTranslation()
  const language = useLanguage()
  const timeZone = useTimeZone()
  const [today] = useState(() => toCalendarDate(Date.now(), timeZone))
  const [monthDate, setMonthDate] = useState(draft ?? today)
  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.pickers.previousMonth')}
          onPress={() => setMonthDate(addCalendarMonths(monthDate, -1))}
        />
        <Column isFlexible aria-live="polite">
          <AppText variant="rowTitle" align="center">
            {formatCalendarDate(monthDate, language, 'MMMM yyyy')}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {formatHijriMonths(monthDate, language)}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('common.pickers.nextMonth')}
          onPress={() => setMonthDate(addCalendarMonths(monthDate, 1))}
        />
      </Row>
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
    hijriDate: formatHijriDate(value, language),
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
