import { execFileSync } from 'node:child_process'
import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import type { Page } from '@playwright/test'
import { readUnprocessedSamples } from '@tadween/dev/samples/sampleMeetings.ts'
import { languageSchema } from '@tadween/domain/language.ts'
import { launchBrowser } from '../support/browser.ts'
import { openDevice } from '../support/openDevice.ts'
import { startTestStack } from '../support/stack.ts'
import { visitScreens } from './visitScreens.ts'

const { values: options } = parseArgs({
  options: {
    output: { type: 'string', default: 'build/screenshots' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'text-scale': { type: 'string', default: '1' },
  },
})

/** Browsers have no system text size, so this enlarges the text that is on the page. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([aria-hidden], [data-scaled])'
    )) {
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.style.fontSize = `calc(${fontSize} * ${scale})`
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`
      element.dataset.scaled = ''
    }
  }, textScale)
}

/** The document preview is a frame, whose fonts start loading only after its first layout. */
async function waitForFonts(page: Page) {
  for (const frame of page.frames()) {
    await frame.getByText(/\S/).filter({ visible: true }).first().waitFor()
    await frame.evaluate(async () => void (await document.fonts.ready))
  }
}

async function captureBothThemes(page: Page, basePath: string) {
  await waitForFonts(page)
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100)))
    )
    await scaleText(page, Number(options['text-scale']))
    await page.screenshot({ path: `${basePath}.${colorScheme}.png` })
  }
}

await mkdir(options.output, { recursive: true })
const temporaryDirectory = await mkdtemp(join(tmpdir(), 'tadween-screenshots-'))
const microphonePath = join(temporaryDirectory, 'microphone.wav')
const [{ audioPath }] = await readUnprocessedSamples()
execFileSync('ffmpeg', ['-v', 'error', '-i', audioPath, microphonePath])

const stack = await startTestStack()
const browser = await launchBrowser({ microphonePath })
try {
  await Promise.all(
    languageSchema.options.map(async (language) => {
      const device = await openDevice(browser, stack, {
        language,
        width: Number(options.width),
        height: Number(options.height),
        deviceScaleFactor: 2,
      })
      await visitScreens({
        device,
        stack,
        language,
        onScreen: (screenName) =>
          captureBothThemes(device.page, join(options.output, `${screenName}.${language}`)),
      })
    })
  )
  console.log(`Wrote the screenshots to ${options.output}`)
} finally {
  await browser.close()
  await stack.close()
  await rm(temporaryDirectory, { recursive: true })
}
