import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import { createBillingService } from './billing.ts'
import { calendar } from './calendar.ts'
import { device } from './device.ts'
import { documents } from './documents.tsx'
import { files } from './files.ts'
import { keychain } from './keychain.ts'
import { createLinkService } from './links.ts'
import { createNetworkService } from './network.ts'
import { createNotificationService } from './notifications.ts'
import { permissions } from './permissions.ts'
import { picker } from './picker.ts'
import { player } from './player.tsx'
import { createRecorderService } from './recorder/recorder.ts'
import { createShareService } from './share.ts'
import { createSqliteDriver } from './sqlite.ts'

/** Call once, while the entry file is evaluated: notifee needs its background handler by then. */
export function createNativeServices(serverUrl: string | undefined): PlatformServices {
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled.')
  return {
    serverUrl: serverUrl.trim().replace(/\/+$/, ''),
    device,
    network: createNetworkService(),
    permissions,
    links: createLinkService(),
    sqlite: createSqliteDriver(),
    files,
    settingsStore: AsyncStorage,
    keychain,
    recorder: createRecorderService(),
    player,
    notifications: createNotificationService(),
    calendar,
    documents,
    picker,
    share: createShareService(),
    billing: createBillingService(),
  }
}
