import { createId } from '@tadween/domain/ids.ts'
import { createStore } from 'zustand'
import type { ServerClock } from '#src/api/serverClock.ts'
import { createTransport } from '#src/api/transport.ts'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import type { KeyValueStore } from '#src/platform/services/storage.ts'

const DEVICE_ID_KEY = 'deviceId'

async function loadDeviceId(keychain: KeyValueStore): Promise<string> {
  const storedId = await keychain.getItem(DEVICE_ID_KEY)
  if (storedId) return storedId
  const deviceId = createId()
  await keychain.setItem(DEVICE_ID_KEY, deviceId)
  return deviceId
}

export type Session = Awaited<ReturnType<typeof loadSession>>

export async function loadSession(platform: PlatformServices, clock: ServerClock) {
  return {
    /** The outboxes wait while `canSendRequests` is false. */
    store: createStore(() => ({ canSendRequests: true })),
    transport: createTransport(platform, await loadDeviceId(platform.keychain), clock),
  }
}
