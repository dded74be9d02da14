import { describe, test } from 'vitest'
import { testBilling } from './billing.ts'
import { testDevice, testLinks, testNetwork, testPermissions } from './device.ts'
import { testDocuments, testPicker, testShare } from './documents.ts'
import { testPlayer } from './player.ts'
import { testRecorder } from './recorder.ts'
import { testCalendar, testNotifications } from './scheduling.ts'
import { testFiles, testKeyValueStores, testSqlite } from './storage.ts'

const SUITES = {
  BillingService: testBilling,
  CalendarService: testCalendar,
  DeviceService: testDevice,
  DocumentService: testDocuments,
  FileService: testFiles,
  KeyValueStore: testKeyValueStores,
  LinkService: testLinks,
  NetworkService: testNetwork,
  NotificationService: testNotifications,
  PermissionService: testPermissions,
  PickerService: testPicker,
  PlayerService: testPlayer,
  RecorderService: testRecorder,
  ShareService: testShare,
  SqliteDriver: testSqlite,
}

/**
 * Runs the contract of each service against one implementation of `PlatformServices`.
 * `createHarness` returns its `services` and the controls that stand for the user and the system.
 */
export function describeContracts(createHarness) {
  for (const [serviceName, defineTests] of Object.entries(SUITES)) {
    describe(serviceName, () => {
      defineTests((title, runTest) =>
        test(title, async () => {
          const harness = await createHarness()
          await runTest(harness.services, harness)
        })
      )
    })
  }
}
