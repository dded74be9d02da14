import * as fs from '@dr.pogodin/react-native-fs'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ComponentProps } from 'react'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'
import type { DocumentService } from '#src/platform/services/documents.ts'
import { parseFileUrl, toFileUrl } from './paths.ts'
import { printPdf } from './printPdf.ts'

const FONT_FILE_NAMES = { regular: 'Amiri_400Regular.ttf', bold: 'Amiri_700Bold.ttf' }
const JPEG_QUALITY = 0.9

/** The web view scales the page to fit from the document's viewport meta tag. */
function Preview({ html, accessibilityLabel }: ComponentProps<DocumentService['Preview']>) {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist would open in the browser without the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  )
}

export const documents: DocumentService = {
  printEngine: Platform.OS === 'ios' ? 'webkit' : 'chromium',
  printPdf,
  Preview,
  readFontBase64: (weight) =>
    Platform.OS === 'ios'
      ? fs.readFile(`${fs.MainBundlePath}/${FONT_FILE_NAMES[weight]}`, 'base64')
      : fs.readFileAssets(`fonts/${FONT_FILE_NAMES[weight]}`, 'base64'),
  async resizeImage(path, mediaType, maxSidePx) {
    const context = ImageManipulator.manipulate(toFileUrl(path))
    const original = await context.renderAsync()
    const scale = Math.min(1, maxSidePx / Math.max(original.width, original.height))
    const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale))
    const resized = await context
      .resize({ width: scaleSide(original.width), height: scaleSide(original.height) })
      .renderAsync()
    try {
      const { uri, width, height } = await resized.saveAsync({
        format: mediaType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      })
      return { mediaType, width, height, base64: await fs.readFile(parseFileUrl(uri), 'base64') }
    } finally {
      // A decoded photo holds tens of megabytes outside the JavaScript heap.
      for (const nativeObject of [context, original, resized]) nativeObject.release()
    }
  },
}
