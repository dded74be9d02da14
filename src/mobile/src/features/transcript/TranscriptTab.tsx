import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { Banner } from '#src/components/Banner.tsx'
import { ScrollContent } from '#src/components/Screen.tsx'
import { EmptyState, QueryView } from '#src/components/StateViews.tsx'
import { ProcessingOptions } from '#src/features/processing/ProcessingOptions.tsx'
import { useJobStatus } from '#src/features/processing/useJobStatus.ts'
import { useTranscript } from '#src/features/recordings/queries.ts'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { SegmentList } from './SegmentList.tsx'

export function TranscriptTab({
  recording,
  initialQuery,
}: {
  recording: LocalRecording
  initialQuery?: string
}) {
  const { t } = useTranslation()
  const { processing } = useApp()
  const jobStatus = useJobStatus(recording.id)
  return (
    <QueryView query={useTranscript(recording.id)}>
      {(transcript) => {
        const segments = transcript?.segments ?? jobStatus?.segments ?? []
        if (segments.length > 0) {
          return (
            <SegmentList
              recordingId={recording.id}
              segments={segments}
              isEditable={transcript !== null}
              initialQuery={initialQuery}
            >
              {transcript?.edited && !jobStatus && (
                <Banner
                  tone="primary"
                  icon="refresh-cw"
                  message={t('detail.editedNotice')}
                  action={{
                    label: t('processing.rerun'),
                    onPress: () => processing.enqueueRerun(recording.id),
                  }}
                />
              )}
            </SegmentList>
          )
        }
        return (
          <ScrollContent>
            {jobStatus ? (
              <EmptyState
                icon="audio-lines"
                title={t('detail.pendingTitle')}
                message={t('detail.pendingMessage')}
              />
            ) : (
              <ProcessingOptions recording={recording} />
            )}
          </ScrollContent>
        )
      }}
    </QueryView>
  )
}
