import type { BrowserContext, Page } from '@playwright/test'
import { generateAudio } from '@tadween/backend/test/audio.ts'
import type { SeedBatch } from '@tadween/dev/preview/seeding/seedDatabase.ts'
import type {} from '@tadween/dev/preview/simulator/createSimulator.ts'
import type { DeviceState } from '@tadween/dev/preview/simulator/deviceState.ts'
import type { LaunchTaskName } from '@tadween/dev/preview/simulator/launchTasks.ts'
import type { PermissionName, PermissionStatus } from '@tadween/mobile/platform/services/device.ts'
import type { TFunction } from 'i18next'
import { pickFile } from './files.ts'

const LAUNCH_TIMEOUT_MS = 120_000

/** A simulated phone with its own storage. `page` stays the same through kills and reinstalls. */
export class Device {
  readonly page: Page
  readonly context: BrowserContext
  /** Translates into the device's language. */
  readonly t: TFunction
  /** Uncaught exceptions and unhandled rejections. */
  readonly pageErrors: Error[] = []

  constructor(page: Page, t: TFunction) {
    this.page = page
    this.context = page.context()
    this.t = t
    page.on('pageerror', (error) => this.pageErrors.push(error))
  }

  /** Cold-starts the app with the link `tadween:/<path>`. */
  async launchApp(path = '/'): Promise<void> {
    await this.page.goto(path, { timeout: LAUNCH_TIMEOUT_MS })
    await this.waitForSimulator()
  }

  /** Leaves the page without telling the app, so it gets no chance to save anything. */
  async killApp(): Promise<void> {
    await this.page.evaluate(() =>
      addEventListener('visibilitychange', (event) => event.stopPropagation(), { capture: true })
    )
    await this.page.goto('about:blank')
  }

  async relaunchApp(path = '/'): Promise<void> {
    await this.killApp()
    await this.launchApp(path)
  }

  /** By default as on Android, which also clears the keychain. */
  reinstallApp({ keepsKeychain = false } = {}): Promise<void> {
    return this.relaunchWithTask(keepsKeychain ? 'reinstallKeepingKeychain' : 'reinstall')
  }

  loadSamples(): Promise<void> {
    return this.relaunchWithTask('loadSamples')
  }

  /** Stops the app, writes each batch in one transaction, and launches the app at `path`. */
  async seedRecords(batches: SeedBatch | Iterable<SeedBatch>, path = '/'): Promise<void> {
    await this.launchApp('/?stopped')
    for (const batch of Symbol.iterator in batches ? batches : [batches]) {
      // JSON is much faster than Playwright's own serialisation.
      await this.page.evaluate(
        (json) => window.simulator.seedDatabase(JSON.parse(json)),
        JSON.stringify(batch)
      )
    }
    await this.launchApp(path)
  }

  /** Imports a generated tone from Home, which then opens the recording. */
  async importAudio(durationSec: number, options: Parameters<typeof generateAudio>[1] = {}) {
    const importButton = this.page.getByRole('button', { name: this.t('home.import') }).first()
    await pickFile(this.page, () => importButton.click(), {
      fileName: `audio.${options.extension ?? 'flac'}`,
      bytes: await generateAudio(durationSec, options),
    })
  }

  /** Sets airplane mode, a call, the screen lock, the storage level or the purchase outcome. */
  async setState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate((state) => void window.simulator.deviceStore.setState(state), changes)
  }

  /** Includes `scheduledNotifications`, `shownNotifications` and `permissions`. */
  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.simulator.deviceStore.getState())
  }

  setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    return this.page.evaluate((args) => window.simulator.setPermission(...args), [
      name,
      status,
    ] as const)
  }

  /** Cold-starts the app when it is not running. */
  async tapWidget(): Promise<void> {
    const isRunning = this.page.url() !== 'about:blank'
    if (!isRunning) await this.launchApp('/?stopped')
    await this.page.evaluate(() => window.simulator.tapWidget())
    if (!isRunning) await this.launchApp('/record')
  }

  /** Opens a `tadween://` link in the running app. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate((link) => window.simulator.openLink(link), url)
  }

  failCapture(): Promise<void> {
    return this.page.evaluate(() => window.simulator.failCapture())
  }

  /** Presses a button of the recording notification. */
  sendRecorderCommand(command: 'pause' | 'resume' | 'stop'): Promise<void> {
    return this.page.evaluate((name) => window.simulator.sendRecorderCommand(name), command)
  }

  approvePendingPurchase(): Promise<void> {
    return this.page.evaluate(() => window.simulator.approvePendingPurchase())
  }

  /** The banners of the notifications that have fired, newest first. Clicking one taps it. */
  getNotificationBanners() {
    return this.page.getByTestId('system-notification')
  }

  close(): Promise<void> {
    return this.context.close()
  }

  private async waitForSimulator(): Promise<void> {
    await this.page.waitForFunction(() => 'simulator' in window, null, {
      timeout: LAUNCH_TIMEOUT_MS,
    })
  }

  private async relaunchWithTask(taskName: LaunchTaskName): Promise<void> {
    await this.launchApp('/?stopped')
    await Promise.all([
      this.page.waitForEvent('load'),
      this.page.evaluate((name) => window.simulator.relaunchWithTask(name), taskName),
    ])
    await this.waitForSimulator()
  }
}
