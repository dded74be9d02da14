import type { Logo } from '@tadween/domain/records/branding.ts'
import type { ComponentType } from 'react'

export interface PrintRequest {
  /** A self-contained document. It sets no `@page` size or margin; the service does. */
  html: string
  marginsPt: { top: number; right: number; bottom: number; left: number }
}

export interface DocumentService {
  /** WebKit repeats no table header across pages, so the HTML for it splits long tables. */
  printEngine: 'chromium' | 'webkit'
  /** The bundled TrueType file of Amiri, the typeface of exported documents, in base64. */
  readFontBase64(weight: 'regular' | 'bold'): Promise<string>
  /** Prints A4 pages. Concurrent calls run one after another. */
  printPdf(request: PrintRequest): Promise<Uint8Array>
  /**
   * Fills its parent with `html`, with scripts and navigation disabled. The document is laid out
   * `contentWidthPx` wide, as its viewport meta tag also declares, and scaled to fit.
   */
  Preview: ComponentType<{ html: string; contentWidthPx: number; accessibilityLabel: string }>
  /**
   * Decodes the image at `path`, applies its EXIF orientation and scales it down to at most
   * `maxSidePx`. Rejects when the image cannot be decoded.
   */
  resizeImage(path: string, mediaType: Logo['mediaType'], maxSidePx: number): Promise<Logo>
}

export interface PickedFile {
  /** A copy under `imports/`. The caller moves or removes it. */
  path: string
  /** The original name, with its extension. */
  fileName: string
}

export interface PickerService {
  /** Resolves null when the user cancels. `audio` also offers video files. */
  pickFile(kind: 'audio' | 'image'): Promise<PickedFile | null>
}

export interface SharedFile {
  path: string
  /** The name that the recipient sees, with its extension. */
  fileName: string
  mediaType: string
}

/** Dismissing the share sheet or the composer is not an error. */
export interface ShareService {
  shareFile(file: SharedFile): Promise<void>
  shareText(message: { subject: string; text: string }): Promise<void>
  /** Opens the mail composer, or the share sheet when the device has no mail app. */
  composeEmail(draft: { subject: string; body: string; attachment: SharedFile }): Promise<void>
}
