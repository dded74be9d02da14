import type { Page } from '@playwright/test'
import type { DocumentSource } from '@tadween/domain/document/options.ts'
import { extractText, getDocumentProxy } from 'unpdf'
import type { Device } from './Device.ts'
import { readDownload } from './files.ts'
import { createRecording } from './records.ts'
import { getButton } from './steps.ts'

/** Stores the minutes and branding of `source` with a recording, and opens its Export screen. */
export function openExportScreen(
  device: Device,
  { minutes, branding }: DocumentSource
): Promise<void> {
  const recording = createRecording({
    id: minutes.recordingId,
    status: 'ready',
    minutesLanguage: minutes.language,
  })
  return device.seedRecords(
    { recording: [recording], minutes: [minutes], branding: [branding] },
    `/recordings/${recording.id}/export`
  )
}

export function shareDocument({ page, t }: Device) {
  return readDownload(page, () => getButton(page, t('common.share')).click())
}

export function getDocumentPreview(page: Page) {
  return page.locator('iframe[srcdoc]:visible').contentFrame().locator('body')
}

export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes))
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 })
  const { text: pageTexts } = await extractText(pdf)
  return {
    pageTexts,
    text: pageTexts.join('\n'),
    sizeMm: [width, height].map((sidePt) => Math.round((sidePt / 72) * 25.4)),
  }
}
