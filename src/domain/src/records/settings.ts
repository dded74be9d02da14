import { z } from 'zod'
import { languageSchema, type Language } from '../language.ts'
import { defineExtensibleObject, instantSchema } from '../primitives.ts'
import { DEFAULT_TEMPLATE_ID } from '../templates/types.ts'

export const settingsSchema = z.object({
  uiLanguage: languageSchema,
  colorScheme: z.enum(['system', 'light', 'dark']),
  preferredOutput: languageSchema,
  outputMode: z.enum(['meeting', 'preferred']),
  defaultTemplateId: z.string(),
  autoBackup: z.boolean(),
  reminderLeadMin: z.int().nonnegative(),
})

/** One setting that the user changed. `id` is its key in `Settings`. Defaults are never stored. */
export const settingSchema = defineExtensibleObject({
  id: z.string().min(1).max(64),
  value: z.unknown(),
  updatedAt: instantSchema,
})

export type Settings = z.infer<typeof settingsSchema>
export type Setting = z.infer<typeof settingSchema>

export function getDefaultSettings(deviceLanguageTag: string): Settings {
  const language: Language = /^en\b/i.test(deviceLanguageTag.replace('_', '-')) ? 'en' : 'ar'
  return {
    uiLanguage: language,
    colorScheme: 'system',
    preferredOutput: language,
    outputMode: 'meeting',
    defaultTemplateId: DEFAULT_TEMPLATE_ID,
    autoBackup: true,
    reminderLeadMin: 15,
  }
}
