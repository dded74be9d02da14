import type * as Library from '@notifee/react-native'
import { addPhoneListener, defineState, phone, type Double } from './phone.ts'

const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 } as const

export const notificationCenter = defineState(() => ({
  areExactAlarmsAllowed: false,
  shown: new Map<string | undefined, Library.Notification>(),
  scheduled: new Map<string | undefined, Library.TriggerNotification>(),
}))

async function displayNotification(notification: Library.Notification) {
  notificationCenter.shown.set(notification.id, notification)
  return String(notification.id)
}

export function tapNotification(id: string): void {
  const notification = notificationCenter.shown.get(id)
  if (phone.os === 'android' && !notification?.android?.pressAction) return
  phone.events.emit(`notifee:${phone.appState}`, { type: 1, detail: { notification } })
}

export const notifee = {
  AlarmType,
  AndroidImportance: { HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    displayNotification,
    createChannel: async ({ id }) => id,
    getNotificationSettings: async () => ({
      android: { alarm: phone.os === 'ios' || notificationCenter.areExactAlarmsAllowed ? 1 : 0 },
    }),
    async createTriggerNotification(notification, trigger) {
      const { scheduled, areExactAlarmsAllowed } = notificationCenter
      if (!('timestamp' in trigger) || trigger.timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.")
      }
      const isExact = Object(trigger.alarmManager).type === AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      if (phone.os === 'android' && isExact && !areExactAlarmsAllowed) return ''
      const entry = { notification, trigger }
      scheduled.set(notification.id, entry)
      setTimeout(() => {
        if (scheduled.get(notification.id) !== entry) return
        scheduled.delete(notification.id)
        displayNotification(notification)
      }, trigger.timestamp - Date.now())
      return String(notification.id)
    },
    getTriggerNotifications: async () => [...notificationCenter.scheduled.values()],
    cancelTriggerNotification: async (id) => void notificationCenter.scheduled.delete(id),
    async cancelNotification(id) {
      notificationCenter.scheduled.delete(id)
      notificationCenter.shown.delete(id)
    },
    getInitialNotification: async () => null,
    onForegroundEvent: (listener) => addPhoneListener('notifee:active', listener).remove,
    onBackgroundEvent: (listener) => void addPhoneListener('notifee:background', listener),
  },
} satisfies Double<typeof Library>
