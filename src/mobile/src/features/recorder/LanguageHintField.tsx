import { languageHintSchema, type LanguageHint } from '@tadween/domain/language.ts'
import { useTranslation } from 'react-i18next'
import { Field } from '#src/components/Field.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { listLanguageOptions } from '#src/i18n/languageOptions.ts'

export function LanguageHintField(props: {
  value: LanguageHint
  onChange: (value: LanguageHint) => unknown
}) {
  const { t } = useTranslation()
  const label = t('recorder.languageLabel')
  const options = listLanguageOptions(languageHintSchema.options, t)
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} {...props} />
    </Field>
  )
}
