import type * as Manipulator from 'expo-image-manipulator'
import { PDFDocument } from 'pdf-lib'
import type * as HtmlToPdf from 'react-native-html-to-pdf'
import { readPhoneFile, writePhoneFile } from './fileSystem.ts'
import { defineState, type Double } from './phone.ts'

export const printer = defineState(() => ({
  isBusy: false,
  doesPageLoad: true,
  requests: [] as HtmlToPdf.PDFOptions[],
}))

export const htmlToPdf = {
  async generatePDF(options) {
    const { width = 612, height = 792, fileName } = options
    if (!printer.doesPageLoad) return new Promise<never>(() => {})
    if (printer.isBusy) throw new Error('Another conversion is in progress')
    printer.isBusy = true
    printer.requests.push(options)
    const pdf = await PDFDocument.create()
    pdf.addPage([width, height])
    const filePath = `/caches/${fileName}-suffix.pdf`
    writePhoneFile(filePath, Buffer.from(await pdf.save()))
    printer.isBusy = false
    return { filePath }
  },
} satisfies Double<typeof HtmlToPdf>

function readPngSize(url: string) {
  const png = readPhoneFile(url.replace('file://', ''))
  if (png.toString('latin1', 1, 4) !== 'PNG') throw new Error('Could not load the image')
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) }
}

function createContext(url: string): Double<Manipulator.ImageManipulatorContext> {
  let targetSize = {}
  return {
    release() {},
    resize(size) {
      targetSize = size
      return this
    },
    async renderAsync() {
      const size = { ...readPngSize(url), ...targetSize }
      return { ...size, release() {}, saveAsync: async () => ({ ...size, uri: url }) }
    },
  }
}

export const imageManipulator = {
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  ImageManipulator: { manipulate: (source) => createContext(String(source)) },
} satisfies Double<typeof Manipulator>
