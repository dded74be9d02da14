import type { Language } from '@tadween/domain/language.ts'
import { useSyncExternalStore } from 'react'

/** Sets the language of this document and, from inside the phone frame, of the page around it. */
export function applyDocumentLanguage(language: Language): void {
  for (const { documentElement } of [document, parent.document]) {
    documentElement.lang = language
    documentElement.dir = language === 'ar' ? 'rtl' : 'ltr'
  }
}

function subscribeToLanguage(listener: () => void) {
  const observer = new MutationObserver(listener)
  observer.observe(document.documentElement, { attributeFilter: ['lang'] })
  return () => observer.disconnect()
}

export function useDocumentLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () =>
    document.documentElement.lang === 'en' ? 'en' : 'ar'
  )
}
