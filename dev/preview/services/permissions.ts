import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@tadween/mobile/platform/services/device.ts'
import { deviceStore, setPermission } from '../simulator/deviceState.ts'

async function queryBrowserPermission(name: PermissionName): Promise<PermissionState> {
  return name === 'microphone' ? (await navigator.permissions.query({ name })).state : 'granted'
}

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  const isBlockedByBrowser = (await queryBrowserPermission(name)) === 'denied'
  return isBlockedByBrowser ? 'blocked' : deviceStore.getState().permissions[name]
}

/** A request is granted unless the simulated settings or the browser block the permission. */
export const permissions: PermissionService = {
  check: checkPermission,
  async request(name) {
    if ((await checkPermission(name)) === 'blocked') return 'blocked'
    if ((await queryBrowserPermission(name)) === 'prompt') {
      // A refusal shows in the check below. A missing microphone fails the recorder's start.
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null)
      stream?.getTracks().forEach((track) => track.stop())
    }
    setPermission(name, 'granted')
    return checkPermission(name)
  },
  async openSystemSettings() {
    deviceStore.setState({ isSystemSettingsOpen: true })
  },
}
