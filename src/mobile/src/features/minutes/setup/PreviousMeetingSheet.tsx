import type { Recording } from '@tadween/domain/records/recording.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { Column } from '#src/components/Stack.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import { SearchField } from '#src/components/TextField.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { formatRecordingStart, getRecordingTitle } from '#src/features/recordings/recordingText.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { findCurrentMinutes } from '../repository.ts'
import { offerSectionFill } from './offerSectionFill.ts'
import { listEarlierMeetings, setPreviousMeeting } from './repository.ts'

export function PreviousMeetingSheet({
  recording,
  onClose,
}: {
  recording: Recording
  onClose: () => void
}) {
  const { t } = useTranslation()
  const app = useApp()
  const { database, feedback } = app
  const language = useLanguage()
  const [search, setSearch] = useState('')
  const meetingsQuery = useDatabaseQuery(
    ['earlierMeetings', recording.id, recording.createdAt, search],
    (scope) => listEarlierMeetings(scope, recording, search),
    { keepsPreviousData: true }
  )

  async function selectMeeting(previousRecordingId: string | null) {
    const minutes = await database.read((scope) => findCurrentMinutes(scope, recording.id))
    const templateId = await database.write((scope) =>
      setPreviousMeeting(scope, recording.id, previousRecordingId)
    )
    onClose()
    if (!minutes || !templateId) return
    feedback.showToast(t('minutes.setup.continued'))
    await offerSectionFill(app, minutes, templateId)
  }

  function renderOption(id: string | null, title: string, subtitle?: string) {
    const isSelected = id === recording.previousRecordingId
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={isSelected}
        title={title}
        subtitle={subtitle}
        trailing={isSelected ? <Icon name="check" color="primary" /> : null}
        onPress={() => selectMeeting(id)}
      />
    )
  }

  return (
    <Sheet title={t('minutes.setup.previous')} hasPadding={false} onClose={onClose}>
      <Column gap="md" style={styles.header}>
        <AppText variant="caption" color="textMuted">
          {t('minutes.setup.previousHint')}
        </AppText>
        <SearchField
          label={t('minutes.setup.searchMeetings')}
          value={search}
          onChangeText={setSearch}
        />
      </Column>
      {recording.previousRecordingId && renderOption(null, t('minutes.setup.noPrevious'))}
      <QueryView query={meetingsQuery}>
        {(meetings) =>
          meetings.length > 0 ? (
            meetings.map((meeting) =>
              renderOption(
                meeting.id,
                getRecordingTitle(meeting, t),
                formatRecordingStart(meeting, language)
              )
            )
          ) : (
            <EmptyState
              icon="history"
              title={t('minutes.setup.noMeetingsTitle')}
              message={t('minutes.setup.noMeetingsMessage')}
            />
          )
        }
      </QueryView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
})
