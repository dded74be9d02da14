import type { Language } from '@tadween/domain/language.ts'
import { useSetting } from '#src/features/settings/useSetting.ts'

export function useLanguage(): Language {
  return useSetting('uiLanguage')
}
