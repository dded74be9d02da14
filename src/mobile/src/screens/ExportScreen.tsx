import { useTranslation } from 'react-i18next'
import { Screen } from '#src/components/Screen.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { ExportForm } from '#src/features/export/ExportForm.tsx'
import { findDocumentSource } from '#src/features/export/repository.ts'
import { RecordingGate } from '#src/features/recordings/RecordingGate.tsx'
import type { ScreenProps } from '#src/navigation/routes.ts'

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { t } = useTranslation()
  const { recordingId } = route.params
  const query = useDatabaseQuery(['documentSource', recordingId], (scope) =>
    findDocumentSource(scope, recordingId)
  )
  if (query.data) return <ExportForm storedSource={query.data} />

  const emptyState = (
    <EmptyState
      icon="file-text"
      title={t('export.noMinutesTitle')}
      message={t('export.noMinutesMessage')}
      action={{
        label: t('export.openRecording'),
        onPress: () => navigation.popTo('RecordingDetail', { recordingId, tab: 'minutes' }),
      }}
    />
  )
  return (
    <RecordingGate recordingId={recordingId}>
      {() => (
        <Screen title={t('export.title')}>
          <QueryView query={query}>{() => emptyState}</QueryView>
        </Screen>
      )}
    </RecordingGate>
  )
}
