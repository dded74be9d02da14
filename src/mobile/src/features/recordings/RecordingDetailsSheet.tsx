import { toCalendarDate, toClockTime, toInstant } from '@tadween/domain/time/zonedTime.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { DateField } from '#src/components/DateField.tsx'
import { FormSheet } from '#src/components/FormSheet.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { TimeField } from '#src/components/TimeField.tsx'
import { updateRecord } from '#src/db/records.ts'
import { updateMeetingTimes } from '#src/features/minutes/setup/repository.ts'
import type { LocalRecording } from './repository.ts'

export function RecordingDetailsSheet({
  recording,
  onClose,
}: {
  recording: LocalRecording
  onClose: () => void
}) {
  const { t } = useTranslation()
  const { database } = useApp()
  const { createdAt, endedAt, timeZone } = recording
  const [initialValues] = useState({
    title: recording.title,
    date: toCalendarDate(createdAt, timeZone),
    time: toClockTime(createdAt, timeZone),
  })
  const [values, setValues] = useState(initialValues)
  const title = values.title.trim()
  const isRenamed = title !== initialValues.title
  const isRescheduled = values.date !== initialValues.date || values.time !== initialValues.time

  function saveDetails() {
    const start = toInstant(values.date, values.time, timeZone)
    const end = new Date(start.getTime() + Date.parse(endedAt) - Date.parse(createdAt))
    return database.write(async (scope) => {
      const saved = await updateRecord(scope, 'recording', recording.id, {
        ...(isRenamed && { title, isTitleEdited: title !== '' }),
        ...(isRescheduled && { createdAt: start.toISOString(), endedAt: end.toISOString() }),
      })
      if (saved && isRescheduled) await updateMeetingTimes(scope, saved)
    })
  }

  return (
    <FormSheet
      title={t('detail.editDetails')}
      hasChanges={isRenamed || isRescheduled}
      onSave={saveDetails}
      onClose={onClose}
    >
      <TextField
        label={t('recorder.titleLabel')}
        value={values.title}
        onChangeText={(text) => setValues({ ...values, title: text })}
        autoFocus
      />
      <DateField
        label={t('detail.meetingDate')}
        hint={t('detail.meetingDateHint')}
        value={values.date}
        onChange={(date) => setValues({ ...values, date: date ?? values.date })}
      />
      <TimeField
        label={t('detail.meetingTime')}
        value={values.time}
        onChange={(time) => setValues({ ...values, time: time ?? values.time })}
      />
    </FormSheet>
  )
}
