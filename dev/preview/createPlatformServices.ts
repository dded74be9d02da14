import type { PlatformServices } from '@tadween/mobile/platform/PlatformServices.ts'
import { fakeBilling } from './services/billing.ts'
import { calendar } from './services/calendar.ts'
import { device } from './services/device.ts'
import { documents } from './services/documents.ts'
import { files } from './services/files.ts'
import { createKeyValueStore } from './services/keyValueStore.ts'
import { links } from './services/links.ts'
import { network } from './services/network.ts'
import { createNotificationService } from './services/notifications.ts'
import { permissions } from './services/permissions.ts'
import { picker } from './services/picker.ts'
import { player } from './services/player.ts'
import { recorder } from './services/recorder.ts'
import { share } from './services/share.ts'
import { sqlite } from './services/sqlite.ts'

export function createPlatformServices(): PlatformServices {
  return {
    serverUrl: `${location.origin}/api`,
    device,
    network,
    permissions,
    links,
    sqlite,
    files,
    settingsStore: createKeyValueStore('settings'),
    keychain: createKeyValueStore('keychain'),
    recorder,
    player,
    notifications: createNotificationService(),
    calendar,
    documents,
    picker,
    share,
    billing: fakeBilling,
  }
}
