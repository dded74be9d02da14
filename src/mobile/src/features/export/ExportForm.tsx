import { useNavigation } from '@react-navigation/native'
import { EXPORT_FORMATS, type ExportFormat } from '@tadween/domain/document/exportMinutes.ts'
import { getDocumentTitle } from '@tadween/domain/document/meetingText.ts'
import {
  hasLetterheadContent,
  type DocumentOptions,
  type DocumentSource,
} from '@tadween/domain/document/options.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '#src/components/Button.tsx'
import { Screen } from '#src/components/Screen.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { ExportOptionsSheet } from './ExportOptionsSheet.tsx'
import { ExportWarnings } from './ExportWarnings.tsx'
import { MinutesPreview } from './MinutesPreview.tsx'
import { useExportActions } from './useExportActions.ts'

export function ExportForm({ storedSource }: { storedSource: DocumentSource }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const { shareDocument, openEmailDraft } = useExportActions()
  const [format, setFormat] = useState<ExportFormat>('pdf')
  const [options, setOptions] = useState<Partial<DocumentOptions>>({})
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false)
  const source = { ...storedSource, options }

  const footer = (
    <Row canWrap>
      <Button
        icon="mail"
        label={t('export.emailDraft')}
        onPress={() => openEmailDraft(source, format)}
        style={styles.button}
      />
      <Button
        variant="tinted"
        icon="share"
        label={t('common.share')}
        onPress={() => shareDocument(source, format)}
        style={styles.button}
      />
    </Row>
  )
  return (
    <Screen
      title={t('export.title')}
      subtitle={getDocumentTitle(source.template, source.minutes, source.meetingTitle)}
      footer={footer}
    >
      <Column gap="sm" style={styles.controls}>
        <Row>
          <Column isFlexible>
            <SegmentedControl
              label={t('export.format')}
              value={format}
              options={EXPORT_FORMATS.map((value) => ({
                value,
                label: t(`export.formats.${value}`),
              }))}
              onChange={setFormat}
            />
          </Column>
          <Button
            size="compact"
            variant="plain"
            icon="sliders-horizontal"
            label={t('export.options')}
            onPress={() => setIsOptionsSheetOpen(true)}
          />
        </Row>
        <ExportWarnings source={source} />
      </Column>
      <Column isFlexible gap="sm" style={styles.previewPane}>
        {!hasLetterheadContent(source.branding) && options.hasLetterhead !== false && (
          <Button
            size="compact"
            variant="tinted"
            icon="image-plus"
            label={t('export.addLetterhead')}
            onPress={() => navigation.navigate('Branding', { templateId: source.template.id })}
          />
        )}
        <MinutesPreview {...source} />
      </Column>
      {isOptionsSheetOpen && (
        <ExportOptionsSheet
          source={source}
          onChange={(changes) => setOptions({ ...options, ...changes })}
          onClose={() => setIsOptionsSheetOpen(false)}
        />
      )}
    </Screen>
  )
}

const useStyles = createStylesHook((colors) => ({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  previewPane: { padding: SPACING.sm, backgroundColor: colors.surface },
  button: { flexGrow: 1 },
}))
