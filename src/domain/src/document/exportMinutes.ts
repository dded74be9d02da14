import { buildDocument } from './buildDocument.ts'
import { createContext } from './content/context.ts'
import { createFileName } from './naming.ts'
import type { DocumentSource } from './options.ts'
import type { HtmlPrinter } from './renderPdf.ts'
import type { DocumentFonts } from './theme.ts'

export const EXPORT_FORMATS = ['pdf', 'docx'] as const

export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export interface ExportedFile {
  fileName: string
  mediaType: string
  bytes: Uint8Array
}

const MEDIA_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
}

export function getExportFileName(source: DocumentSource, format: ExportFormat): string {
  return createFileName(createContext(source), format)
}

/** Loads each renderer on first use, which keeps `docx` and `pdf-lib` out of the app's start-up. */
export async function exportMinutes(
  source: DocumentSource,
  format: ExportFormat,
  fonts: DocumentFonts,
  printer: HtmlPrinter
): Promise<ExportedFile> {
  const document = buildDocument(source)
  const bytes =
    format === 'pdf'
      ? await (await import('./renderPdf.ts')).renderPdf(document, fonts, printer)
      : await (await import('./docx/renderDocx.ts')).renderDocx(document, fonts)
  return { fileName: getExportFileName(source, format), mediaType: MEDIA_TYPES[format], bytes }
}
