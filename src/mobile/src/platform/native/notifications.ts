import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native'
import { Platform } from 'react-native'
import type { LocalNotification, NotificationService } from '#src/platform/services/scheduling.ts'

/** notifee throws for a timestamp that has passed by the time it validates the trigger. */
const MIN_TRIGGER_DELAY_MS = 1000

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
}

async function buildNotification({ id, title, body, url, channelName }: LocalNotification) {
  const channelId = await notifee.createChannel({
    id: channelName,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  })
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { title, body, url, channelName },
    android: { channelId, smallIcon: 'ic_mark', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  } satisfies Notification
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url
  return typeof url === 'string' ? url : null
}

async function checkExactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings()
  return android.alarm !== AndroidNotificationSetting.DISABLED
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.cancelTriggerNotification(notification.id)
  await notifee.displayNotification(await buildNotification(notification))
}

export function createNotificationService(): NotificationService {
  const listeners = new Set<(url: string) => void>()
  /** A tap that launches the app arrives before the navigator subscribes. */
  let pendingUrl: string | null = null

  async function handleEvent({ type, detail }: Event) {
    const url = type === EventType.PRESS ? getUrl(detail.notification) : null
    if (!url) return
    if (listeners.size === 0) pendingUrl = url
    listeners.forEach((listener) => listener(url))
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  function takePendingUrl(): string | null {
    const url = pendingUrl
    pendingUrl = null
    return url
  }

  return {
    async listScheduled() {
      return (await notifee.getTriggerNotifications()).map(({ notification, trigger }) => ({
        id: notification.id ?? '',
        title: String(notification.data?.title),
        body: String(notification.data?.body),
        url: String(notification.data?.url),
        channelName: String(notification.data?.channelName),
        fireAtMs: 'timestamp' in trigger ? trigger.timestamp : 0,
      }))
    },
    async schedule({ fireAtMs, ...notification }) {
      const request = await buildNotification(notification)
      // Without the permission, notifee drops an exact alarm and reports no error.
      const alarmType = (await checkExactAlarmsAllowed())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE
      if (fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS) return showNotification(notification)
      await notifee.createTriggerNotification(request, {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAtMs,
        alarmManager: { type: alarmType },
      })
    },
    show: showNotification,
    cancel: (id) => notifee.cancelNotification(id),
    async getInitialUrl() {
      const launch = await notifee.getInitialNotification()
      return takePendingUrl() ?? getUrl(launch?.notification)
    },
    subscribeToTaps(listener) {
      listeners.add(listener)
      const url = takePendingUrl()
      if (url) listener(url)
      return () => listeners.delete(listener)
    },
    ...(Platform.OS === 'android' && {
      exactAlarms: {
        checkIsAllowed: checkExactAlarmsAllowed,
        openSettings: () => notifee.openAlarmPermissionSettings(),
      },
    }),
  }
}
