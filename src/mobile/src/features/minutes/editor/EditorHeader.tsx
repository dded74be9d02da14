import { useNavigation } from '@react-navigation/native'
import { languageSchema } from '@tadween/domain/language.ts'
import { listValues } from '@tadween/domain/minutes/items.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '#src/components/Banner.tsx'
import { ChipButton } from '#src/components/Chip.tsx'
import { OptionSheet } from '#src/components/Select.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { useJobStatus } from '#src/features/processing/useJobStatus.ts'
import { listLanguageOptions } from '#src/i18n/languageOptions.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { SPACING } from '#src/theme/tokens.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { useLanguageVersions } from './useLanguageVersions.ts'

/** The template and the language of the minutes, and the state of their translation. */
export function EditorHeader({ view: { template, minutes, otherVersion } }: { view: MinutesView }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const uiLanguage = useLanguage()
  const { recordingId, language } = minutes
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false)
  const { canTranslate, switchLanguage, updateFromOtherVersion } = useLanguageVersions(minutes)
  const jobKind = useJobStatus(recordingId)?.kind
  const otherState = otherVersion && (otherVersion.isOutOfDate ? 'isOutOfDate' : 'exists')
  const canUpdate = Boolean(otherState) && !jobKind && minutes.approvalStatus === 'draft'
  const otherDescription = t(
    `minutes.language.${otherState ?? (canTranslate ? 'willTranslate' : 'willCopy')}`
  )
  const hasUntranslatedValues = listValues(minutes).some((value) => value.needsTranslation)

  return (
    <Column gap="xs" style={styles.header}>
      <Row canWrap style={styles.chips}>
        <ChipButton
          icon="chevron-down"
          label={template.name[uiLanguage]}
          onPress={() => navigation.navigate('TemplatePicker', { recordingId })}
        />
        <ChipButton
          icon="languages"
          label={t(`common.languages.${language}`)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Row>
      {canUpdate && minutes.isOutOfDate && (
        <Banner
          tone="warning"
          icon="history"
          title={t('minutes.language.outOfDateTitle')}
          message={t('minutes.language.outOfDateMessage')}
          action={{ label: t('minutes.language.update'), onPress: updateFromOtherVersion }}
        />
      )}
      {canUpdate && canTranslate && hasUntranslatedValues && !minutes.isOutOfDate && (
        <Banner
          icon="languages"
          message={t('minutes.language.untranslated')}
          action={{ label: t('minutes.language.translate'), onPress: updateFromOtherVersion }}
        />
      )}
      {isChoosingLanguage && (
        <OptionSheet
          label={t('minutes.language.title')}
          value={language}
          options={listLanguageOptions(languageSchema.options, t).map((option) => ({
            ...option,
            description: option.value === language ? undefined : otherDescription,
          }))}
          onChange={(value) =>
            value !== language && (otherState || jobKind !== 'translation') && switchLanguage()
          }
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  chips: { rowGap: 0 },
})
