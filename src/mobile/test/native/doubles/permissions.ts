import type * as Library from 'react-native-permissions'
import { phone, type Double } from './phone.ts'

export function requestPermission(name: string) {
  const status = phone.permissions.get(name) ?? 'granted'
  phone.permissions.set(name, status)
  return status
}

/** On Android only a request reveals that a permission is blocked. */
function checkPermission(name: string) {
  const status = phone.permissions.get(name)
  return !status || (status === 'blocked' && phone.os === 'android') ? 'denied' : status
}

const isAvailable = (permission: string) => permission.startsWith(phone.os)

export const permissions = {
  PERMISSIONS: {
    IOS: { MICROPHONE: 'ios.permission.MICROPHONE' },
    ANDROID: { RECORD_AUDIO: 'android.permission.RECORD_AUDIO' },
  },
  check: async (name) => (isAvailable(name) ? checkPermission('microphone') : 'unavailable'),
  request: async (name) => (isAvailable(name) ? requestPermission('microphone') : 'unavailable'),
  checkNotifications: async () => ({ status: checkPermission('notifications') }),
  requestNotifications: async () => ({ status: requestPermission('notifications') }),
} satisfies Double<typeof Library>
