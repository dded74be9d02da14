import { brandingSchema } from '@tadween/domain/records/branding.ts'
import { useTranslation } from 'react-i18next'
import { AppText } from '#src/components/AppText.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { SelectRow } from '#src/components/Select.tsx'
import { Column } from '#src/components/Stack.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import type { BrandingFieldsProps } from './brandingDraft.ts'

export function ConventionRows({ branding, draft }: BrandingFieldsProps) {
  const { t } = useTranslation()
  const { shape } = brandingSchema
  return (
    <Column gap="md">
      <AppText role="heading" variant="heading">
        {t('branding.conventions')}
      </AppText>
      <RowGroup>
        <SelectRow
          label={t('branding.digitStyle')}
          value={branding.digitStyle}
          options={shape.digitStyle.options.map((value) => ({
            value,
            label: t(`branding.digitStyles.${value}`),
          }))}
          onChange={(digitStyle) => draft.applyEdit({ digitStyle })}
        />
        <SelectRow
          label={t('branding.decisionYear')}
          value={branding.decisionYearCalendar}
          options={shape.decisionYearCalendar.options.map((value) => ({
            value,
            label: t(`branding.calendars.${value}`),
          }))}
          onChange={(decisionYearCalendar) => draft.applyEdit({ decisionYearCalendar })}
        />
        <SwitchRow
          title={t('branding.basmala')}
          value={branding.hasBasmala}
          onChange={(hasBasmala) => draft.applyEdit({ hasBasmala })}
        />
      </RowGroup>
    </Column>
  )
}
