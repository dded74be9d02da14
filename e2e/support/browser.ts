import { chromium, type Browser, type LaunchOptions } from '@playwright/test'
import { findChromium } from '@tadween/dev/chromium/findChromium.ts'

export interface BrowserOptions {
  /** A WAV file that the fake microphone plays in a loop. Without it, the microphone beeps. */
  microphonePath?: string
}

export function getLaunchOptions({ microphonePath }: BrowserOptions = {}): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      ...(microphonePath ? [`--use-file-for-fake-audio-capture=${microphonePath}`] : []),
    ],
  }
}

export function launchBrowser(options?: BrowserOptions): Promise<Browser> {
  return chromium.launch(getLaunchOptions(options))
}
