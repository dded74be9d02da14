import { useNavigation } from '@react-navigation/native'
import { WORDING } from '@tadween/domain/document/wording.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { truncateText } from '@tadween/domain/text/truncate.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { useRecording } from '#src/features/recordings/queries.ts'
import { getRecordingTitle } from '#src/features/recordings/recordingText.ts'
import { useSetting } from '#src/features/settings/useSetting.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { PreviousMeetingSheet } from './setup/PreviousMeetingSheet.tsx'
import { VocabularySheet } from './setup/VocabularySheet.tsx'

const MAX_SUMMARY_LENGTH = 80

export function MeetingSetupRows({ recording }: { recording: Recording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const defaultTemplateId = useSetting('defaultTemplateId')
  const previousRecording = useRecording(recording.previousRecordingId ?? '').data
  const [openSheet, setOpenSheet] = useState<'previous' | 'vocabulary' | null>(null)
  const sheetProps = { recording, onClose: () => setOpenSheet(null) }
  const terms = recording.vocabulary.join(WORDING.comma[language])
  return (
    <>
      <RowGroup>
        <ListRow
          icon="layout-template"
          title={t('minutes.setup.template')}
          value={getTemplate(recording.templateId ?? defaultTemplateId).name[language]}
          onPress={() => navigation.navigate('TemplatePicker', { recordingId: recording.id })}
        />
        <ListRow
          icon="history"
          title={t('minutes.setup.previous')}
          subtitle={previousRecording ? getRecordingTitle(previousRecording, t) : undefined}
          onPress={() => setOpenSheet('previous')}
        />
        <ListRow
          icon="spell-check"
          title={t('minutes.setup.vocabulary')}
          subtitle={truncateText(terms, MAX_SUMMARY_LENGTH) || t('minutes.setup.vocabularySummary')}
          onPress={() => setOpenSheet('vocabulary')}
        />
      </RowGroup>
      {openSheet === 'previous' && <PreviousMeetingSheet {...sheetProps} />}
      {openSheet === 'vocabulary' && <VocabularySheet {...sheetProps} />}
    </>
  )
}
