import type {
  LocalNotification,
  NotificationService,
} from '@tadween/mobile/platform/services/scheduling.ts'
import { notificationTapEvents } from '../simulator/deviceEvents.ts'
import { deviceStore } from '../simulator/deviceState.ts'

/** Timers stop while the computer sleeps, and `setTimeout` overflows after 24 days. */
const MAX_TIMER_DELAY_MS = 10 * 60_000

let timerId: number | undefined

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id)
}

export function cancelNotification(id: string): void {
  deviceStore.setState((state) => ({
    scheduledNotifications: omitById(state.scheduledNotifications, id),
    shownNotifications: omitById(state.shownNotifications, id),
  }))
}

function showNotification(notification: LocalNotification) {
  cancelNotification(notification.id)
  const { permissions, shownNotifications } = deviceStore.getState()
  if (permissions.notifications !== 'granted') return
  deviceStore.setState({ shownNotifications: [notification, ...shownNotifications] })
}

function fireDueNotifications() {
  clearTimeout(timerId)
  let delayMs = MAX_TIMER_DELAY_MS
  for (const { fireAtMs, ...notification } of deviceStore.getState().scheduledNotifications) {
    if (fireAtMs <= Date.now()) showNotification(notification)
    else delayMs = Math.min(delayMs, fireAtMs - Date.now())
  }
  timerId = window.setTimeout(fireDueNotifications, delayMs)
}

/** Also fires the notifications that came due while the page was closed. */
export function createNotificationService(): NotificationService {
  fireDueNotifications()
  return {
    listScheduled: async () => deviceStore.getState().scheduledNotifications,
    async schedule(notification) {
      const others = omitById(deviceStore.getState().scheduledNotifications, notification.id)
      deviceStore.setState({ scheduledNotifications: [...others, notification] })
      fireDueNotifications()
    },
    show: async (notification) => showNotification(notification),
    cancel: async (id) => cancelNotification(id),
    // The banner is part of the page, so a tap never launches the app.
    getInitialUrl: async () => null,
    subscribeToTaps: notificationTapEvents.subscribe,
  }
}
