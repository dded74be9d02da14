import { toByteArray } from 'base64-js'
import { PDFDocument } from 'pdf-lib'
import { expect } from 'vitest'

const PNG_40_BY_20 = toByteArray(
  'iVBORw0KGgoAAAANSUhEUgAAACgAAAAUAQAAAADXPUIWAAAADElEQVQI12NgGBgAAAB4AAHa7aJXAAAAAElFTkSuQmCC'
)

export const PRINT_REQUEST = {
  html: '<!doctype html><html lang="ar" dir="rtl"><meta charset="utf-8"><p>محضر</p></html>',
  marginsPt: { top: 110, right: 57, bottom: 40, left: 0 },
}

export async function writeAttachment({ files }) {
  const path = 'exports/minutes.pdf'
  await files.writeBytes(path, new TextEncoder().encode('%PDF content'))
  return { path, fileName: 'محضر 1.2 #3 (50%).pdf', mediaType: 'application/pdf' }
}

export function testDocuments(test) {
  test('prints concurrent requests on A4', async ({ documents }) => {
    const outputs = await Promise.all([PRINT_REQUEST, PRINT_REQUEST].map(documents.printPdf))
    for (const bytes of outputs) {
      const { width, height } = (await PDFDocument.load(bytes)).getPage(0).getSize()
      expect(Math.hypot(width - 595, height - 842)).toBeLessThan(2)
    }
  })

  test('reads two weights of a TrueType font', async ({ documents }) => {
    const fonts = await Promise.all(['regular', 'bold'].map(documents.readFontBase64))
    expect(fonts.map((base64) => base64.slice(0, 5))).toEqual(['AAEAA', 'AAEAA'])
    expect(new Set(fonts).size).toBe(2)
  })

  test('scales an image down and never up', async ({ documents, files }) => {
    await files.writeBytes('imports/logo', PNG_40_BY_20)
    const resizeLogo = (maxSidePx) => documents.resizeImage('imports/logo', 'image/png', maxSidePx)
    expect(await resizeLogo(10)).toEqual({
      mediaType: 'image/png',
      base64: expect.stringMatching(/^iVBOR/),
      width: 10,
      height: 5,
    })
    expect(await resizeLogo(600)).toMatchObject({ width: 40, height: 20 })
  })

  test('rejects an image that it cannot decode', async ({ documents, files }) => {
    await files.writeBytes('imports/logo', Uint8Array.of(1, 2, 3))
    await expect(documents.resizeImage('imports/logo', 'image/png', 10)).rejects.toThrow()
  })
}

export function testPicker(test) {
  for (const kind of ['audio', 'image']) {
    test(`copies the picked ${kind} file under imports/`, async ({ picker, files }, harness) => {
      harness.selectFile({ fileName: 'ملف 100%.M4A', bytes: Uint8Array.of(7, 8) })
      const { path, fileName } = await picker.pickFile(kind)
      expect(fileName).toBe('ملف 100%.M4A')
      expect(path).toMatch(/^imports\/[\w.-]+$/)
      expect(await files.readBytes(path, 0, 9)).toEqual(Uint8Array.of(7, 8))
    })

    test(`resolves null when the ${kind} picker is cancelled`, async ({ picker }, harness) => {
      harness.selectFile(null)
      expect(await picker.pickFile(kind)).toBeNull()
    })
  }
}

export function testShare(test) {
  test('shares a file under its display name', async (services, harness) => {
    const file = await writeAttachment(services)
    await services.share.shareFile(file)
    const { fileName, content } = await harness.readSharedItem()
    expect([fileName, content]).toEqual([file.fileName, '%PDF content'])
  })

  test('shares text', async ({ share }, harness) => {
    await share.shareText({ subject: 'المهام', text: 'مراجعة العقد' })
    expect(await harness.readSharedItem()).toMatchObject({ content: 'مراجعة العقد' })
  })

  test('composes an email with an attachment', async (services, harness) => {
    const attachment = await writeAttachment(services)
    const message = { subject: 'محضر الاجتماع', body: 'مرفق <المحضر>' }
    await services.share.composeEmail({ ...message, attachment })
    expect(await harness.readMailDraft()).toMatchObject({
      ...message,
      fileName: attachment.fileName,
      content: '%PDF content',
    })
  })
}
