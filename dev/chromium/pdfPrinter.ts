import type { PrintRequest } from '@tadween/mobile/platform/services/documents.ts'
import { chromium, type Browser } from 'playwright-core'
import { findChromium } from './findChromium.ts'

const POINTS_PER_INCH = 72
const LOAD_TIMEOUT_MS = 120_000

export interface PdfPrinter {
  /** Prints A4 pages with scripts and the network disabled. */
  printPdf(request: PrintRequest): Promise<Uint8Array<ArrayBuffer>>
  close(): Promise<void>
}

function formatInches(lengthPt: number): string {
  return `${lengthPt / POINTS_PER_INCH}in`
}

/** Launches Chromium on the first print, and again after it has exited. */
export function createPdfPrinter(): PdfPrinter {
  let browser: Browser | undefined
  let queueTail: Promise<unknown> = Promise.resolve()

  async function printPdf({ html, marginsPt }: PrintRequest) {
    if (!browser?.isConnected()) {
      // The caller owns shutdown: Playwright's SIGINT handler would exit the process first.
      browser = await chromium.launch({ executablePath: findChromium(), handleSIGINT: false })
    }
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
    try {
      await page.route('**', (route) => route.abort())
      await page.setContent(html, { timeout: LOAD_TIMEOUT_MS })
      const pdf = await page.pdf({
        format: 'A4',
        printBackground: true,
        margin: {
          top: formatInches(marginsPt.top),
          right: formatInches(marginsPt.right),
          bottom: formatInches(marginsPt.bottom),
          left: formatInches(marginsPt.left),
        },
      })
      return new Uint8Array(pdf)
    } finally {
      await page.close()
    }
  }

  return {
    printPdf(request) {
      const result = queueTail.then(() => printPdf(request))
      queueTail = result.catch(() => {})
      return result
    },
    async close() {
      await queueTail
      await browser?.close()
    },
  }
}
