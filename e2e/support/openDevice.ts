import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test'
import type { Language } from '@tadween/domain/language.ts'
import { getLaunchOptions } from './browser.ts'
import { Device } from './Device.ts'
import type { TestStack } from './stack.ts'
import { createTranslator } from './translate.ts'

const LOCALES = { ar: 'ar-SA', en: 'en-GB' }

export interface DeviceOptions {
  /** The device's language, which the interface follows. English by default. */
  language?: Language
  colorScheme?: BrowserContextOptions['colorScheme']
  timeZone?: string
  width?: number
  height?: number
  deviceScaleFactor?: number
  /** Installs Playwright's clock, running from this instant. `page.clock` then controls it. */
  startTime?: string
  /** Where the app launches. Null leaves it closed. */
  launchPath?: string | null
}

function getContextOptions(stack: TestStack, options: DeviceOptions): BrowserContextOptions {
  const {
    language = 'en',
    colorScheme,
    timeZone = 'Asia/Riyadh',
    width = 390,
    height = 844,
  } = options
  return {
    baseURL: stack.previewUrl,
    locale: LOCALES[language],
    colorScheme,
    timezoneId: timeZone,
    viewport: { width, height },
    deviceScaleFactor: options.deviceScaleFactor,
    permissions: ['microphone'],
  }
}

async function createDevice(context: BrowserContext, options: DeviceOptions): Promise<Device> {
  const { language = 'en', startTime, launchPath = '/' } = options
  if (startTime) await context.clock.install({ time: startTime })
  const device = new Device(await context.newPage(), createTranslator(language))
  if (launchPath !== null) await device.launchApp(launchPath)
  return device
}

/** Opens the app on a new phone, whose storage Chromium keeps in memory. */
export async function openDevice(browser: Browser, stack: TestStack, options: DeviceOptions = {}) {
  return createDevice(await browser.newContext(getContextOptions(stack, options)), options)
}

/** For benchmarks: a phone in a Chromium of its own, with storage in a temporary profile on disk. */
export async function openDeviceOnDisk(stack: TestStack, options: DeviceOptions = {}) {
  const contextOptions = { ...getLaunchOptions(), ...getContextOptions(stack, options) }
  return createDevice(await chromium.launchPersistentContext('', contextOptions), options)
}
