import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { updateDeviceFields, type LocalRecord } from '#src/db/records.ts'
import { UserFacingError } from '#src/i18n/describeError.ts'
import { NoWritableCalendarError } from '#src/platform/services/scheduling.ts'

export function DeviceCalendarButton({ event }: { event: LocalRecord<'event'> }) {
  const { t } = useTranslation()
  const { database, feedback, platform } = useApp()

  async function explainRefusal() {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('calendar.permissionTitle'),
      message: t('calendar.permissionMessage'),
      confirmLabel: t('common.openSystemSettings'),
    })
    if (isConfirmed) await platform.permissions.openSystemSettings()
  }

  async function copyToDevice() {
    if ((await platform.permissions.request('calendar')) !== 'granted') return explainRefusal()
    const deviceEventId = await platform.calendar.saveEvent(event).catch((error: unknown) => {
      throw error instanceof NoWritableCalendarError
        ? new UserFacingError(t('calendar.noWritableCalendar'))
        : error
    })
    await database.write((scope) => updateDeviceFields(scope, 'event', event.id, { deviceEventId }))
    feedback.showToast(t('calendar.savedToDevice'))
  }

  return (
    <Button
      variant="tinted"
      icon="calendar-plus"
      label={t(event.deviceEventId ? 'calendar.updateOnDevice' : 'calendar.addToDevice')}
      onPress={copyToDevice}
    />
  )
}
