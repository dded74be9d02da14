import type { LocalNotification } from '@tadween/mobile/platform/services/scheduling.ts'
import { createPortal } from 'react-dom'
import { useStore } from 'zustand'
import { ActionButton, Glyph, Section } from '../controls/controls.tsx'
import { PermissionsSection } from '../controls/PermissionsSection.tsx'
import { useText } from '../controls/text.ts'
import { useClockTime } from '../controls/useClockTime.ts'
import logoUrl from '@tadween/mobile/assets/icon.svg'
import { cancelNotification } from '../services/notifications.ts'
import { notificationTapEvents } from './deviceEvents.ts'
import { deviceStore, setPermission } from './deviceState.ts'
import './systemOverlay.css'

const MAX_BANNER_COUNT = 3

function returnToApp() {
  deviceStore.setState({ isScreenLocked: false, isSystemSettingsOpen: false })
}

function NotificationBanner({ notification }: { notification: LocalNotification }) {
  const t = useText()
  const dismissNotification = () => cancelNotification(notification.id)
  function openNotification() {
    dismissNotification()
    returnToApp()
    notificationTapEvents.emit(notification.url)
  }
  return (
    <div className="system-banner">
      <img src={logoUrl} alt="" width={38} height={38} />
      <button className="content" data-testid="system-notification" onClick={openNotification}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      <button aria-label={t('dismissNotification')} onClick={dismissNotification}>
        <Glyph name="x" />
      </button>
    </div>
  )
}

function CallBanner() {
  const t = useText()
  return (
    <div className="system-banner">
      <Glyph name="phone-call" />
      <strong className="content">{t('callInProgress')}</strong>
      <button
        className="end-call"
        aria-label={t('endCall')}
        onClick={() => deviceStore.setState({ isInCall: false })}
      >
        <Glyph name="phone-off" />
      </button>
    </div>
  )
}

function LockScreen() {
  return (
    <div className="system-screen lock-screen">
      <time>{useClockTime()}</time>
      <ActionButton icon="lock-open" textKey="unlock" onClick={returnToApp} />
    </div>
  )
}

function SystemSettings() {
  const t = useText()
  return (
    <div className="system-screen">
      <h1>{t('systemSettings')}</h1>
      <PermissionsSection deviceStore={deviceStore} setPermission={setPermission} />
      <Section textKey="subscriptions">
        <p>{t('subscriptionsHint')}</p>
      </Section>
      <ActionButton variant="primary" icon="check" textKey="returnToApp" onClick={returnToApp} />
    </div>
  )
}

/** What the operating system draws over the app. */
export function SystemOverlay() {
  const { isInCall, isScreenLocked, isSystemSettingsOpen, shownNotifications } =
    useStore(deviceStore)
  return createPortal(
    <>
      {isSystemSettingsOpen && <SystemSettings />}
      {isScreenLocked && <LockScreen />}
      <div className="system-banners" aria-live="polite">
        {isInCall && <CallBanner />}
        {shownNotifications.slice(0, MAX_BANNER_COUNT).map((notification) => (
          <NotificationBanner key={notification.id} notification={notification} />
        ))}
      </div>
    </>,
    document.body
  )
}
