import type { DocumentFonts } from '@tadween/domain/document/theme.ts'
import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

function readFontBase64(face: string): Promise<string> {
  const { resolve } = createRequire(import.meta.url)
  return readFile(resolve(`@expo-google-fonts/amiri/${face}/Amiri_${face}.ttf`), 'base64')
}

export async function readDocumentFonts(): Promise<DocumentFonts> {
  return { regular: await readFontBase64('400Regular'), bold: await readFontBase64('700Bold') }
}
