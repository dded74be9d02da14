import { useNavigation } from '@react-navigation/native'
import {
  hasLetterheadContent,
  resolveOptions,
  type DocumentOptions,
  type DocumentSource,
} from '@tadween/domain/document/options.ts'
import { listSignatories } from '@tadween/domain/document/signatories.ts'
import { hasSectionContent } from '@tadween/domain/minutes/sectionValues.ts'
import { useTranslation } from 'react-i18next'
import { Divider } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { SelectRow } from '#src/components/Select.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'

interface ExportOptionsSheetProps {
  source: DocumentSource
  onChange: (changes: Partial<DocumentOptions>) => void
  onClose: () => void
}

export function ExportOptionsSheet({ source, onChange, onClose }: ExportOptionsSheetProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { template, minutes, branding } = source
  const options = resolveOptions(source)
  const lacksSignatories = options.hasSignatures && listSignatories(source).length === 0
  const hiddenHeadings = template.sections
    .filter((section) => section.isHidden && hasSectionContent(section, minutes))
    .map((section) => section.heading[minutes.language])
  return (
    <Sheet title={t('export.optionsTitle')} onClose={onClose} hasPadding={false}>
      <SwitchRow
        icon="panel-top"
        title={t('export.letterhead')}
        subtitle={hasLetterheadContent(branding) ? undefined : t('export.noLetterhead')}
        value={options.hasLetterhead}
        onChange={(hasLetterhead) => onChange({ hasLetterhead })}
      />
      <SwitchRow
        icon="signature"
        title={t('export.signatures')}
        subtitle={
          lacksSignatories ? t(`export.noSignatories.${options.signatorySource}`) : undefined
        }
        value={options.hasSignatures}
        onChange={(hasSignatures) => onChange({ hasSignatures })}
      />
      <SelectRow
        icon="users"
        label={t('export.signatories')}
        isDisabled={!options.hasSignatures}
        value={options.signatorySource}
        options={(['branding', 'attendees'] as const).map((value) => ({
          value,
          label: t(`export.signatorySources.${value}`),
        }))}
        onChange={(signatorySource) => onChange({ signatorySource })}
      />
      {minutes.approvalStatus === 'draft' && (
        <SwitchRow
          icon="stamp"
          title={t('export.draftMark')}
          subtitle={t('export.draftMarkHint')}
          value={options.hasDraftMark}
          onChange={(hasDraftMark) => onChange({ hasDraftMark })}
        />
      )}
      {hiddenHeadings.length > 0 && (
        <SwitchRow
          icon="eye"
          title={t('export.hiddenSections')}
          subtitle={hiddenHeadings.join(' · ')}
          value={options.includesHiddenSections}
          onChange={(includesHiddenSections) => onChange({ includesHiddenSections })}
        />
      )}
      <Divider />
      <ListRow
        icon="building-2"
        title={t('branding.title')}
        subtitle={t('export.brandingHint')}
        onPress={() => {
          onClose()
          navigation.navigate('Branding', { templateId: source.template.id })
        }}
      />
    </Sheet>
  )
}
