import { test as baseTest, expect } from '@playwright/test'
import type { TFunction } from 'i18next'
import { getLaunchOptions, type BrowserOptions } from './browser.ts'
import type { Device } from './Device.ts'
import { openDevice, type DeviceOptions } from './openDevice.ts'
import { startTestStack, type TestStack, type TestStackOptions } from './stack.ts'

interface Fixtures {
  deviceOptions: DeviceOptions
  stackOptions: TestStackOptions
  /** The test's own database, API, worker, mailbox and preview server. */
  stack: TestStack
  /** A new phone with the app running. `page` is its page and `t` its translator. */
  device: Device
  t: TFunction
  /** Opens another phone on the same stack. */
  openDevice(options?: DeviceOptions): Promise<Device>
}

export const test = baseTest.extend<Fixtures, BrowserOptions>({
  deviceOptions: [{}, { option: true }],
  stackOptions: [{}, { option: true }],
  microphonePath: [undefined, { option: true, scope: 'worker' }],
  launchOptions: ({ microphonePath }, use) => use(getLaunchOptions({ microphonePath })),

  async stack({ stackOptions }, use) {
    const stack = await startTestStack(stackOptions)
    await use(stack)
    await stack.close()
  },

  async openDevice({ browser, stack, deviceOptions }, use) {
    const devices: Device[] = []
    await use(async (options) => {
      const device = await openDevice(browser, stack, { ...deviceOptions, ...options })
      devices.push(device)
      return device
    })
    await Promise.all(devices.map((device) => device.close()))
    const pageErrors = devices.flatMap((device) => device.pageErrors)
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors'
    ).toEqual([])
  },

  device: async ({ openDevice }, use) => use(await openDevice()),
  context: ({ device }, use) => use(device.context),
  page: ({ device }, use) => use(device.page),
  t: ({ device }, use) => use(device.t),
})

export { expect }
