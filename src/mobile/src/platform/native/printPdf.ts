import { readFile, unlink } from '@dr.pogodin/react-native-fs'
import { createId } from '@tadween/domain/ids.ts'
import { toByteArray } from 'base64-js'
import pLimit from 'p-limit'
import { Platform } from 'react-native'
import { generatePDF, type PDFOptions, type PDFResult } from 'react-native-html-to-pdf'
import type { PrintRequest } from '#src/platform/services/documents.ts'
import { guardWrite } from './storageErrors.ts'

const A4_SIZE_PT = { width: 595, height: 842 }
const PRINT_TIMEOUT_MS = 60_000

/** Android rejects a second conversion, and iOS overwrites the first one's promise. */
const runExclusive = pLimit(1)

/** iOS takes margins from the padding options, which Android ignores. */
function applyMargins({ html, marginsPt: { top, right, bottom, left } }: PrintRequest): PDFOptions {
  if (Platform.OS === 'ios') {
    return { html, paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }
  }
  return { html: `${html}<style>@page{margin:${top}pt ${right}pt ${bottom}pt ${left}pt}</style>` }
}

/** iOS never settles the promise when the page fails to load. */
function generateWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF timed out after ${PRINT_TIMEOUT_MS} ms.`)),
      PRINT_TIMEOUT_MS
    )
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

export function printPdf(request: PrintRequest): Promise<Uint8Array> {
  return runExclusive(async () => {
    const { filePath } = await guardWrite(() =>
      generateWithTimeout({
        ...applyMargins(request),
        ...A4_SIZE_PT,
        fileName: createId(),
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
      })
    )
    return toByteArray(await readFile(filePath, 'base64').finally(() => unlink(filePath)))
  })
}
