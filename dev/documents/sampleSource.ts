import type { DocumentSource } from '@tadween/domain/document/options.ts'
import type { Language } from '@tadween/domain/language.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import {
  createSampleBranding,
  createSampleMinutes,
} from '@tadween/domain/templates/samples/createSample.ts'
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

export const SAMPLE_LOGO_PATH = fileURLToPath(new URL('sample-logo.png', import.meta.url))

/** A template's sample meeting on its sample letterhead, with a logo. */
export function createSampleSource(templateId: string, language: Language): DocumentSource {
  const base64 = readFileSync(SAMPLE_LOGO_PATH, 'base64')
  return {
    template: getTemplate(templateId),
    minutes: createSampleMinutes(templateId, language),
    branding: {
      ...createSampleBranding(templateId, language),
      logo: { mediaType: 'image/png', base64, width: 320, height: 320 },
    },
  }
}
