import type { Language } from '@tadween/domain/language.ts'

export type Unsubscribe = () => void

export interface DeviceService {
  /** The device's first preferred language, as a BCP 47 tag. */
  getLanguageTag(): string
  /** The current IANA time zone. It can change while the app runs. */
  getTimeZone(): string
  /** Sets the direction of the parts of the interface that the system draws. */
  applyLanguage(language: Language): void
  /** `listener` receives true when the app enters the foreground and false when it leaves. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe
}

export interface NetworkService {
  fetch(url: string, init: RequestInit): Promise<Response>
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export type PermissionName = 'microphone' | 'notifications' | 'calendar'
/** `denied` can be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked'

export interface PermissionService {
  check(name: PermissionName): Promise<PermissionStatus>
  request(name: PermissionName): Promise<PermissionStatus>
  openSystemSettings(): Promise<void>
}

/** The maximum age of a widget request that still starts a recording. */
export const RECORD_REQUEST_TIMEOUT_MS = 30_000

export interface LinkService {
  /** The `tadween://` link that launched the app. */
  getInitialUrl(): Promise<string | null>
  subscribeToUrls(listener: (url: string) => void): Unsubscribe
  /**
   * True once per tap on the widget, control or tile, within 30 seconds of it, and only while the
   * app is in the foreground. A link alone never makes it true, since any web page can open one.
   */
  consumeRecordRequest(): Promise<boolean>
  subscribeToRecordRequests(listener: () => void): Unsubscribe
}
