import type { PermissionName, PermissionStatus } from '@tadween/mobile/platform/services/device.ts'
import type {
  LocalNotification,
  ScheduledNotification,
} from '@tadween/mobile/platform/services/scheduling.ts'
import { createStore } from 'zustand'
import { persist, subscribeWithSelector } from 'zustand/middleware'
import type { PurchaseOutcome } from '../../billing/fakeBilling.ts'
import type { StorageLevel } from './deviceOptions.ts'

/** What the operating system knows. It outlasts the app's process. */
export interface DeviceState {
  isAirplaneMode: boolean
  isInCall: boolean
  isScreenLocked: boolean
  isSystemSettingsOpen: boolean
  storageLevel: StorageLevel
  purchaseOutcome: PurchaseOutcome
  permissions: Record<PermissionName, PermissionStatus>
  widgetTappedAtMs: number | null
  scheduledNotifications: ScheduledNotification[]
  shownNotifications: LocalNotification[]
  /** The number of saves of each device calendar event, by its id. */
  calendarSaveCounts: Record<string, number>
}

export const FRESH_INSTALL_STATE = {
  permissions: { microphone: 'denied', notifications: 'denied', calendar: 'denied' },
  widgetTappedAtMs: null,
  scheduledNotifications: [],
  shownNotifications: [],
} satisfies Partial<DeviceState>

export const deviceStore = createStore<DeviceState>()(
  subscribeWithSelector(
    persist(
      (): DeviceState => ({
        isAirplaneMode: false,
        isInCall: false,
        isScreenLocked: false,
        isSystemSettingsOpen: false,
        storageLevel: 'available',
        purchaseOutcome: 'purchased',
        calendarSaveCounts: {},
        ...FRESH_INSTALL_STATE,
      }),
      {
        name: 'device',
        // The app always launches in the foreground.
        partialize: ({ isInCall, isScreenLocked, isSystemSettingsOpen, ...state }) => state,
      }
    )
  )
)

export function selectIsForeground(state: DeviceState): boolean {
  return !state.isScreenLocked && !state.isSystemSettingsOpen
}

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  deviceStore.setState((state) => ({ permissions: { ...state.permissions, [name]: status } }))
}
