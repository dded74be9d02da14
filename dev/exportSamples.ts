import { EXPORT_FORMATS, exportMinutes } from '@tadween/domain/document/exportMinutes.ts'
import { languageSchema } from '@tadween/domain/language.ts'
import { findTemplate, TEMPLATES } from '@tadween/domain/templates/catalogue.ts'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { createPdfPrinter } from './chromium/pdfPrinter.ts'
import { readDocumentFonts } from './documents/readDocumentFonts.ts'
import { createSampleSource } from './documents/sampleSource.ts'

const printer = createPdfPrinter()

async function exportSamples(): Promise<void> {
  const { values } = parseArgs({
    options: { output: { type: 'string' }, template: { type: 'string', multiple: true } },
  })
  const { output: outputDirectory, template: templateIds = TEMPLATES.map(({ id }) => id) } = values
  if (!outputDirectory)
    throw new Error('Usage: npm run export:samples -- --output DIR [--template ID]...')
  const unknownId = templateIds.find((id) => !findTemplate(id))
  if (unknownId !== undefined)
    throw new Error(`--template must be a template id, received "${unknownId}"`)

  const fonts = await readDocumentFonts()
  await mkdir(outputDirectory, { recursive: true })
  let fileCount = 0
  for (const templateId of templateIds) {
    for (const language of languageSchema.options) {
      const source = createSampleSource(templateId, language)
      for (const format of EXPORT_FORMATS) {
        const { bytes } = await exportMinutes(source, format, fonts, {
          ...printer,
          printEngine: 'chromium',
        })
        await writeFile(join(outputDirectory, `${templateId}.${language}.${format}`), bytes)
        fileCount += 1
      }
    }
    console.log(templateId)
  }
  console.log(`Wrote ${fileCount} files to ${outputDirectory}`)
}

try {
  await exportSamples()
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
} finally {
  await printer.close()
}
