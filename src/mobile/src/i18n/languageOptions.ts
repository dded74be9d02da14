import type { LanguageHint } from '@tadween/domain/language.ts'
import type { TFunction } from 'i18next'

/** With `hasNativeLabels`, each label is in its option's language instead of the interface's. */
export function listLanguageOptions<Value extends LanguageHint>(
  values: readonly Value[],
  t: TFunction,
  { hasNativeLabels = false } = {}
) {
  const getLabel = (value: LanguageHint) =>
    t(`common.languages.${value}`, hasNativeLabels ? { lng: value } : {})
  return values.map((value) => ({ value, label: getLabel(value) }))
}
