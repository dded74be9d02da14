import { Platform } from 'react-native'
import CalendarEvents, { type AuthorizationStatus } from 'react-native-calendar-events'
import * as Permissions from 'react-native-permissions'
import type { PermissionService, PermissionStatus } from '#src/platform/services/device.ts'

const STATUSES: Record<Permissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
}

function getMicrophonePermission() {
  const { IOS, ANDROID } = Permissions.PERMISSIONS
  return Platform.OS === 'ios' ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO
}

function toCalendarStatus(status: AuthorizationStatus): PermissionStatus {
  if (status === 'authorized') return 'granted'
  // iOS asks once. Android asks again until it reports `restricted`.
  const canRequest = status === 'undetermined' || (status === 'denied' && Platform.OS === 'android')
  return canRequest ? 'denied' : 'blocked'
}

export const permissions: PermissionService = {
  async check(name) {
    if (name === 'calendar') return toCalendarStatus(await CalendarEvents.checkPermissions())
    if (name === 'microphone') return STATUSES[await Permissions.check(getMicrophonePermission())]
    return STATUSES[(await Permissions.checkNotifications()).status]
  },
  async request(name) {
    // The calendar library's event store sees a grant at once only if it made the request.
    if (name === 'calendar') return toCalendarStatus(await CalendarEvents.requestPermissions())
    if (name === 'microphone') return STATUSES[await Permissions.request(getMicrophonePermission())]
    return STATUSES[(await Permissions.requestNotifications(['alert', 'sound', 'badge'])).status]
  },
  openSystemSettings: () => Permissions.openSettings(),
}
