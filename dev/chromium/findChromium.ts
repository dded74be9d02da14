import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const APPLICATION_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
]

/** Returns `CHROMIUM_PATH`, or the first Chromium or Chrome executable in a usual location. */
export function findChromium(environment = process.env): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = environment
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath
    throw new Error(`CHROMIUM_PATH is ${configuredPath}, which does not exist.`)
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    searchPath.split(delimiter).map((directory) => join(directory, name))
  )
    .concat(APPLICATION_PATHS)
    .find((path) => existsSync(path))
  if (executablePath) return executablePath
  throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH.')
}
