import type { PlayerService, RecorderService } from './services/audio.ts'
import type { BillingService } from './services/billing.ts'
import type {
  DeviceService,
  LinkService,
  NetworkService,
  PermissionService,
} from './services/device.ts'
import type { DocumentService, PickerService, ShareService } from './services/documents.ts'
import type { CalendarService, NotificationService } from './services/scheduling.ts'
import type { FileService, KeyValueStore, SqliteDriver } from './services/storage.ts'

/** Everything the app needs from a device. An entry point hands an implementation to `createApp`. */
export interface PlatformServices {
  /** The backend's base URL, with no trailing slash. */
  serverUrl: string
  device: DeviceService
  network: NetworkService
  permissions: PermissionService
  links: LinkService
  sqlite: SqliteDriver
  files: FileService
  settingsStore: KeyValueStore
  keychain: KeyValueStore
  recorder: RecorderService
  player: PlayerService
  notifications: NotificationService
  calendar: CalendarService
  documents: DocumentService
  picker: PickerService
  share: ShareService
  billing: BillingService
}
