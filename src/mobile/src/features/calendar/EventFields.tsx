import { getShiftedEnd, type EventForm } from '@tadween/domain/calendar/eventForm.ts'
import { useController, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useTimeZone } from '#src/app/deviceState.ts'
import { Banner } from '#src/components/Banner.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { DateField } from '#src/components/DateField.tsx'
import { SelectRow } from '#src/components/Select.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { TimeField } from '#src/components/TimeField.tsx'
import { formatLeadTime, listLeadTimeOptions } from '#src/features/reminders/leadTime.ts'
import { useSetting } from '#src/features/settings/useSetting.ts'

export function EventFields({
  control,
  getValues,
}: Pick<UseFormReturn<EventForm>, 'control' | 'getValues'>) {
  const { t } = useTranslation()
  const deviceTimeZone = useTimeZone()
  const defaultLeadTime = formatLeadTime(useSetting('reminderLeadMin'), t)
  const { field: title, fieldState: titleState } = useController({ control, name: 'title' })
  const { field: endDate, fieldState: endState } = useController({ control, name: 'endDate' })
  const { field: endTime } = useController({ control, name: 'endTime', rules: { deps: 'endDate' } })
  const { field: isAllDay } = useController({
    control,
    name: 'isAllDay',
    rules: { deps: 'endDate' },
  })
  const { field: startDate } = useController({ control, name: 'startDate' })
  const { field: startTime } = useController({ control, name: 'startTime' })
  const { field: location } = useController({ control, name: 'location' })
  const { field: reminderMin } = useController({ control, name: 'reminderMin' })
  const timeZone = getValues('timeZone')

  function changeStart(date: string | null, time: string | null) {
    if (!date || !time) return
    const shiftedEnd = getShiftedEnd(getValues(), { startDate: date, startTime: time })
    startDate.onChange(date)
    startTime.onChange(time)
    endDate.onChange(shiftedEnd.endDate)
    endTime.onChange(shiftedEnd.endTime)
  }

  return (
    <>
      <TextField
        label={t('calendar.titleLabel')}
        value={title.value}
        onChangeText={title.onChange}
        error={titleState.error && t('calendar.titleRequired')}
        autoFocus={title.value === ''}
      />
      {timeZone !== deviceTimeZone && (
        <Banner icon="globe" message={t('calendar.otherTimeZone', { timeZone })} />
      )}
      <DateField
        label={t('calendar.startDate')}
        value={startDate.value}
        onChange={(date) => changeStart(date, startTime.value)}
      />
      {!isAllDay.value && (
        <Row gap="md">
          <Column isFlexible>
            <TimeField
              label={t('calendar.startTime')}
              value={startTime.value}
              onChange={(time) => changeStart(startDate.value, time)}
            />
          </Column>
          <Column isFlexible>
            <TimeField
              label={t('calendar.endTime')}
              value={endTime.value}
              onChange={endTime.onChange}
            />
          </Column>
        </Row>
      )}
      <DateField
        label={t('calendar.endDate')}
        value={endDate.value}
        onChange={endDate.onChange}
        error={endState.error && t('calendar.endBeforeStart')}
      />
      <TextField
        label={t('calendar.location')}
        value={location.value}
        onChangeText={location.onChange}
      />
      <RowGroup>
        <SwitchRow
          icon="sun"
          title={t('calendar.allDay')}
          value={isAllDay.value}
          onChange={isAllDay.onChange}
        />
        <SelectRow<number | null>
          icon="bell"
          label={t('calendar.reminder')}
          value={reminderMin.value}
          options={[
            { value: null, label: t('calendar.defaultReminder', { leadTime: defaultLeadTime }) },
            ...listLeadTimeOptions(t),
          ]}
          onChange={reminderMin.onChange}
        />
      </RowGroup>
    </>
  )
}
