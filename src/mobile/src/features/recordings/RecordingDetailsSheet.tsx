import { toCalendarDate, toClockTime, toInstant } from '@tadween/domain/time/zonedTime.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { FormSheet } from '#src/components/FormSheet.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { updateRecord } from '#src/db/records.ts'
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
    return database.write((scope) =>
      updateRecord(scope, 'recording', recording.id, {
        ...(isRenamed && { title, isTitleEdited: title !== '' }),
        ...(isRescheduled && { createdAt: start.toISOString(), endedAt: end.toISOString() }),
      })
    )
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
    </FormSheet>
  )
}
