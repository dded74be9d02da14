import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '#src/components/Screen.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import { useRecording } from './queries.ts'
import type { LocalRecording } from './repository.ts'

interface RecordingGateProps {
  recordingId: string
  children: (recording: LocalRecording) => ReactNode
}

/** Renders a whole screen in place of `children` while the recording loads, or when it is gone. */
export function RecordingGate({ recordingId, children }: RecordingGateProps) {
  const { t } = useTranslation()
  const query = useRecording(recordingId)
  if (query.data) return children(query.data)
  return (
    <Screen title={t('detail.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="file-x"
            title={t('detail.missingTitle')}
            message={t('detail.missingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  )
}
