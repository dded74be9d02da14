import { useTranslation } from 'react-i18next'
import { ScrollContent } from '#src/components/Screen.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { MinutesDocument } from './document/MinutesDocument.tsx'
import { useMinutesView } from './useMinutesView.ts'

export function MinutesTab({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation()
  const { query, view } = useMinutesView(recording.id)
  if (view) return <MinutesDocument view={view} />
  return (
    <QueryView query={query}>
      {() => (
        <ScrollContent>
          <EmptyState
            icon="file-text"
            title={t('minutes.emptyTitle')}
            message={t('minutes.emptyMessage')}
          />
        </ScrollContent>
      )}
    </QueryView>
  )
}
