import { getRequestedOutputLanguage } from '@tadween/domain/rules/outputLanguage.ts'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useHealth } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { updateRecord } from '#src/db/records.ts'
import { MeetingSetupRows } from '#src/features/minutes/MeetingSetupRows.tsx'
import { LanguageHintField } from '#src/features/recorder/LanguageHintField.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'

/** What the user can set before pressing Process. */
export function ProcessingOptions({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation()
  const { database, settings } = useApp()
  const health = useHealth()
  const outputLanguage = useStore(settings.store, (state) =>
    getRequestedOutputLanguage(state.values)
  )
  const mayNeedTranslation =
    outputLanguage !== 'meeting' && outputLanguage !== recording.languageHint
  return (
    <>
      <AppText color="textMuted">{t('processing.introduction')}</AppText>
      <LanguageHintField
        value={recording.languageHint}
        onChange={(languageHint) =>
          database.write((scope) =>
            updateRecord(scope, 'recording', recording.id, { languageHint })
          )
        }
      />
      <MeetingSetupRows recording={recording} />
      {health?.canTranslate === false && mayNeedTranslation && (
        <Banner icon="languages" message={t('processing.cannotTranslate')} />
      )}
    </>
  )
}
