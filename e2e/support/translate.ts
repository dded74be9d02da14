import type { Language } from '@tadween/domain/language.ts'
import { RESOURCES } from '@tadween/mobile/i18n/resources.ts'
import { createInstance, type TFunction } from 'i18next'

/** Translates with the app's own locale files. A missing key throws. */
export function createTranslator(language: Language): TFunction {
  const instance = createInstance()
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: RESOURCES[language] } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The ${language} locale has no key "${key}".`)
    },
  })
  return instance.t
}
