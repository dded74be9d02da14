import { useNavigation } from '@react-navigation/native'
import { hasFlaggedItem, type DocumentSource } from '@tadween/domain/document/options.ts'
import { listWarnings } from '@tadween/domain/minutes/warnings.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'

/** One line that opens the list of warnings. Draws nothing when there are none. */
export function ExportWarnings({ source }: { source: DocumentSource }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const styles = useStyles()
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
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
      >
        <Icon name="triangle-alert" size={18} color="warning" />
        <AppText variant="label" color="warning" style={layoutStyles.flexible}>
          {t('export.warningCount', { count: messages.length })}
        </AppText>
        <Icon name="chevron-right" size={18} color="warning" />
      </Pressable>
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

const useStyles = createStylesHook((colors) => ({
  strip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.warningTint,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}))
