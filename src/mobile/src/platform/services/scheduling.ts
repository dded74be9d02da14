import type { Unsubscribe } from './device.ts'

export interface LocalNotification {
  id: string
  title: string
  body: string
  /** The `tadween://` link that a tap opens. */
  url: string
  /** The name of the Android notification channel, in the interface language. */
  channelName: string
}

export interface ScheduledNotification extends LocalNotification {
  fireAtMs: number
}

export interface NotificationService {
  /** The notifications that have not fired yet. */
  listScheduled(): Promise<ScheduledNotification[]>
  /** Replaces a scheduled notification with the same id. One that is already due shows at once. */
  schedule(notification: ScheduledNotification): Promise<void>
  show(notification: LocalNotification): Promise<void>
  /** Removes the notification, whether scheduled or shown. */
  cancel(id: string): Promise<void>
  /** The `url` of the notification whose tap launched the app. */
  getInitialUrl(): Promise<string | null>
  subscribeToTaps(listener: (url: string) => void): Unsubscribe
  /** Android only. Until the user allows exact alarms, a scheduled notification can be late. */
  exactAlarms?: { checkIsAllowed(): Promise<boolean>; openSettings(): Promise<void> }
}

export interface DeviceCalendarEvent {
  /** The id from an earlier save. A new event is created when that one no longer exists. */
  deviceEventId: string | null
  title: string
  location: string | null
  start: string
  end: string
  timeZone: string
  isAllDay: boolean
}

export class NoWritableCalendarError extends Error {
  override name = 'NoWritableCalendarError'
}

export interface CalendarService {
  /** Needs the `calendar` permission. Resolves the device's id for the event. */
  saveEvent(event: DeviceCalendarEvent): Promise<string>
}
