import type { Language } from '../language.ts'

export type Direction = 'ltr' | 'rtl'

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr'
}

export function countWordsByScript(text: string): Record<Language, number> {
  return {
    ar: text.match(/[\u0621-\u064A][\u0621-\u0652]*/g)?.length ?? 0,
    en: text.match(/[A-Za-z][A-Za-z'’]*/g)?.length ?? 0,
  }
}

/**
 * Returns null for text with no letters. Arabic sentences often start with, or mostly consist of,
 * English terms, so the first letter does not decide: a third of the words in Arabic is enough.
 */
export function detectTextDirection(text: string): Direction | null {
  const wordCounts = countWordsByScript(text)
  if (wordCounts.ar + wordCounts.en === 0) return null
  return wordCounts.ar * 2 >= wordCounts.en ? 'rtl' : 'ltr'
}

/** Keeps a value from reordering the sentence around it. For display only; never store the result. */
export function isolateText(text: string): string {
  return `${detectTextDirection(text) === 'rtl' ? '\u2067' : '\u2066'}${text}\u2069`
}
