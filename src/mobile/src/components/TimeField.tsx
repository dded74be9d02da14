import { formatClockTime, padTwoDigits } from '@tadween/domain/time/format.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { Field, FieldButton } from './Field.tsx'
import { PickerSheet, type PickerFieldProps, type PickerState } from './PickerSheet.tsx'
import { SegmentedControl } from './SegmentedControl.tsx'

const DEFAULT_TIME = '09:00'
const HOURS_PER_PERIOD = 12
const MINUTE_STEP = 5
const COLUMN_COUNT = 6

function TimePicker({ draft, setDraft }: PickerState) {
  const { t } = useTranslation()
  const [hour = '', minute = ''] = (draft ?? DEFAULT_TIME).split(':')
  const periodHour = Number(hour) % HOURS_PER_PERIOD
  const hourOptions = Array.from({ length: HOURS_PER_PERIOD }, (_, index) => ({
    value: padTwoDigits(Number(hour) - periodHour + index),
    label: String(index || HOURS_PER_PERIOD),
  }))
  const minutes = Array.from({ length: 60 / MINUTE_STEP }, (_, index) =>
    padTwoDigits(index * MINUTE_STEP)
  )
  const hourProps = {
    value: draft ? hour : '',
    onChange: (value: string) => setDraft(`${value}:${minute}`),
  }
  return (
    <>
      <SegmentedControl
        {...hourProps}
        label={t('common.pickers.period')}
        options={[
          { value: padTwoDigits(periodHour), label: t('common.pickers.am') },
          { value: padTwoDigits(periodHour + HOURS_PER_PERIOD), label: t('common.pickers.pm') },
        ]}
      />
      <Field label={t('common.pickers.hour')}>
        <SegmentedControl
          {...hourProps}
          label={t('common.pickers.hour')}
          options={hourOptions}
          columnCount={COLUMN_COUNT}
        />
      </Field>
      <Field label={t('common.pickers.minute')}>
        <SegmentedControl
          label={t('common.pickers.minute')}
          value={draft ? minute : ''}
          options={minutes.map((value) => ({ value, label: value }))}
          onChange={(value) => setDraft(`${hour}:${value}`)}
          columnCount={COLUMN_COUNT}
        />
      </Field>
    </>
  )
}

export function TimeField(props: PickerFieldProps) {
  const { label, value, hint, error } = props
  const { t } = useTranslation()
  const language = useLanguage()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <FieldButton
        {...{ label, hint, error }}
        icon="clock"
        value={value ? formatClockTime(value, language) : undefined}
        placeholder={t('common.pickers.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet {...props} type="time" onClose={() => setIsOpen(false)}>
          {(state) => <TimePicker {...state} />}
        </PickerSheet>
      )}
    </>
  )
}
