import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { Banner } from '#src/components/Banner.tsx'

/** Draws nothing while reminders can arrive on time. */
export function ReminderPermissionBanner() {
  const { t } = useTranslation()
  const { reminders, platform } = useApp()
  const { permission, hasExactAlarms } = useStore(reminders.store)

  async function allowNotifications() {
    if ((await reminders.requestPermission()) === 'blocked')
      await platform.permissions.openSystemSettings()
  }

  if (permission && permission !== 'granted') {
    return (
      <Banner
        icon="bell-off"
        message={t('reminders.notificationsOff')}
        action={{ label: t('reminders.allowNotifications'), onPress: allowNotifications }}
      />
    )
  }
  if (hasExactAlarms) return null
  return (
    <Banner
      icon="alarm-clock"
      message={t('reminders.mayBeLate')}
      action={{
        label: t('common.openSystemSettings'),
        onPress: () => platform.notifications.exactAlarms?.openSettings(),
      }}
    />
  )
}
