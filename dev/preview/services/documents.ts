import amiriRegularUrl from '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'
import amiriBoldUrl from '@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf'
import type { DocumentService } from '@tadween/mobile/platform/services/documents.ts'
import { fromByteArray } from 'base64-js'
import { callDevEndpoint } from '../devClient.ts'
import { openFile } from '../storage/opfs.ts'
import { DocumentPreview } from './DocumentPreview.tsx'

const FONT_URLS = { regular: amiriRegularUrl, bold: amiriBoldUrl }
const JPEG_QUALITY = 0.9

async function readBytes(source: Blob | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer())
}

export const documents: DocumentService = {
  printEngine: 'chromium',
  Preview: DocumentPreview,
  printPdf: async (request) => readBytes(await callDevEndpoint('pdf', JSON.stringify(request))),
  readFontBase64: async (weight) => fromByteArray(await readBytes(await fetch(FONT_URLS[weight]))),
  async resizeImage(path, mediaType, maxSidePx) {
    const image = await createImageBitmap(await openFile(path), { imageOrientation: 'from-image' })
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height))
    const width = Math.max(1, Math.round(image.width * scale))
    const height = Math.max(1, Math.round(image.height * scale))
    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d')
    if (!context) throw new Error('OffscreenCanvas has no 2d context.')
    context.imageSmoothingQuality = 'high'
    context.drawImage(image, 0, 0, width, height)
    image.close()
    const blob = await canvas.convertToBlob({ type: mediaType, quality: JPEG_QUALITY })
    return { mediaType, base64: fromByteArray(await readBytes(blob)), width, height }
  },
}
