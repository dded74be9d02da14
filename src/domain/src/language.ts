import { z } from 'zod'

export const languageSchema = z.enum(['ar', 'en'])
export const languageHintSchema = z.enum(['auto', 'ar', 'en'])
export const detectedLanguageSchema = z.enum(['ar', 'en', 'mixed'])
export const outputLanguageSchema = z.enum(['meeting', 'ar', 'en'])

export type Language = z.infer<typeof languageSchema>
export type LanguageHint = z.infer<typeof languageHintSchema>
export type DetectedLanguage = z.infer<typeof detectedLanguageSchema>
export type OutputLanguage = z.infer<typeof outputLanguageSchema>
export type LocalizedText = Record<Language, string>

export function getOtherLanguage(language: Language): Language {
  return language === 'ar' ? 'en' : 'ar'
}
