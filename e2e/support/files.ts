import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import PostalMime from 'postal-mime'

type Trigger = () => Promise<unknown>

export interface DownloadedFile {
  fileName: string
  bytes: Buffer
}

/** Runs `trigger`, which opens the file picker, and picks `file`: a path, or a name and bytes. */
export async function pickFile(page: Page, trigger: Trigger, file: string | DownloadedFile) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger()])
  await fileChooser.setFiles(
    typeof file === 'string' ? file : { name: file.fileName, mimeType: '', buffer: file.bytes }
  )
}

/** Runs `trigger`, and returns the file, text or calendar event that the app shares. */
export async function readDownload(page: Page, trigger: Trigger): Promise<DownloadedFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    trigger(),
  ])
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

/** Runs `trigger`, and returns the draft with which the app opens the mail composer. */
export async function readMailDraft(page: Page, trigger: Trigger) {
  const draft = await PostalMime.parse((await readDownload(page, trigger)).bytes)
  return {
    subject: draft.subject ?? '',
    body: draft.text ?? '',
    attachments: draft.attachments.map(({ filename, mimeType, content }) => ({
      fileName: filename ?? '',
      mediaType: mimeType,
      bytes: Buffer.from(content as ArrayBuffer),
    })),
  }
}
