import { useNavigation } from '@react-navigation/native'
import {
  getRequestedOutputLanguage,
  resolveOutputLanguage,
} from '@tadween/domain/rules/outputLanguage.ts'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { ScrollContent } from '#src/components/Screen.tsx'
import { EmptyState } from '#src/components/StateViews.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { createMinutesByHand } from './repository.ts'

export function NoMinutes({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { database, settings } = useApp()
  const { id: recordingId, languageHint } = recording

  async function writeByHand() {
    const values = settings.getSettings()
    const spokenLanguage = languageHint === 'auto' ? values.uiLanguage : languageHint
    const language = resolveOutputLanguage(getRequestedOutputLanguage(values), spokenLanguage)
    await database.write((scope) =>
      createMinutesByHand(scope, recordingId, { templateId: values.defaultTemplateId, language })
    )
    navigation.navigate('MinutesEditor', { recordingId })
  }

  return (
    <ScrollContent>
      <EmptyState
        icon="file-text"
        title={t('minutes.emptyTitle')}
        message={t('minutes.emptyMessage')}
        action={{ icon: 'pencil-line', label: t('minutes.writeByHand'), onPress: writeByHand }}
      />
    </ScrollContent>
  )
}
