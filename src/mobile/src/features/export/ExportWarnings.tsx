import { useNavigation } from '@react-navigation/native'
import { hasFlaggedItem, type DocumentSource } from '@tadween/domain/document/options.ts'
import { listWarnings } from '@tadween/domain/minutes/warnings.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { WarningStrip } from '#src/components/WarningStrip.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'

/** One line that opens the list of warnings. Draws nothing when there are none. */
export function ExportWarnings({ source }: { source: DocumentSource }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const [isOpen, setIsOpen] = useState(false)
  const { template, minutes } = source
  const messages = [
    ...(minutes.isOutOfDate ? [t('export.outOfDate')] : []),
    ...(['needsReview', 'needsTranslation'] as const)
      .filter((flag) => hasFlaggedItem(source, flag))
      .map((flag) => t(`export.${flag}`)),
    ...listWarnings(template, minutes).map(({ message }) => message[language]),
  ]
  if (messages.length === 0) return null

  function openEditor() {
    setIsOpen(false)
    navigation.navigate('MinutesEditor', { recordingId: minutes.recordingId }, { pop: true })
  }

  return (
    <>
      <WarningStrip
        label={t('export.warningCount', { count: messages.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('export.warningsTitle')}
          onClose={() => setIsOpen(false)}
          footer={<Button variant="tinted" label={t('export.editMinutes')} onPress={openEditor} />}
        >
          {messages.map((message, index) => (
            <Row key={index} gap="md">
              <Icon name="circle-alert" size={18} color="warning" />
              <AppText style={layoutStyles.flexible}>{message}</AppText>
            </Row>
          ))}
          <AppText variant="caption" color="textMuted">
            {t('export.warningsHint')}
          </AppText>
        </Sheet>
      )}
    </>
  )
}
