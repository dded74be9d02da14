import { MAX_BRANDING_TEXT_LENGTH, MAX_LETTERHEAD_LINES } from '@tadween/domain/limits.ts'
import { useTranslation } from 'react-i18next'
import { AppText } from '#src/components/AppText.tsx'
import { Column } from '#src/components/Stack.tsx'
import { TextField } from '#src/components/TextField.tsx'
import type { BrandingFieldsProps } from './brandingDraft.ts'

/** A blank line follows the last filled one, and blank lines do not print. */
export function LetterheadFields({ branding: { letterheadLines }, draft }: BrandingFieldsProps) {
  const { t } = useTranslation()
  const filledLineCount = letterheadLines.map((line) => line !== '').lastIndexOf(true) + 1
  const lineCount = filledLineCount + (filledLineCount < MAX_LETTERHEAD_LINES ? 1 : 0)
  const lines = Array.from(
    { length: Math.max(2, lineCount) },
    (_, index) => letterheadLines[index] ?? ''
  )

  function updateLine(changedIndex: number, text: string) {
    draft.applyTypedEdit({
      letterheadLines: lines.map((line, index) => (index === changedIndex ? text : line)),
    })
  }

  return (
    <Column gap="md">
      <AppText role="heading" variant="heading">
        {t('export.letterhead')}
      </AppText>
      {lines.map((line, index) => (
        <TextField
          key={index}
          label={
            index === 0 ? t('branding.organisationName') : t('branding.line', { number: index + 1 })
          }
          placeholder={index === 0 ? undefined : t('branding.linePlaceholder')}
          value={line}
          maxLength={MAX_BRANDING_TEXT_LENGTH}
          onChangeText={(text) => updateLine(index, text)}
          onBlur={draft.saveEdits}
        />
      ))}
    </Column>
  )
}
