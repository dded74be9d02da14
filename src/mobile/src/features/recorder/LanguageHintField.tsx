import { languageHintSchema, type LanguageHint } from '@tadween/domain/language.ts'
import { useTranslation } from 'react-i18next'
import { Field } from '#src/components/Field.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'

export function LanguageHintField(props: {
  value: LanguageHint
  onChange: (value: LanguageHint) => unknown
}) {
  const { t } = useTranslation()
  const label = t('recorder.languageLabel')
  const options = languageHintSchema.options.map((value) => ({
    value,
    label: t(`common.languages.${value}`),
  }))
  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} {...props} />
    </Field>
  )
}
