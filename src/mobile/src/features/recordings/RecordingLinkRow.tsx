import { useNavigation } from '@react-navigation/native'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { formatDuration } from '@tadween/domain/time/format.ts'
import { useTranslation } from 'react-i18next'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { useRecording } from './queries.ts'
import { getRecordingTitle } from './recordingText.ts'

/** Opens the recording that a task or an event came from, at the moment it was said. */
export function RecordingLinkRow({
  recordingId,
  sourceRange,
}: {
  recordingId: string
  sourceRange: SourceRange | null
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const recording = useRecording(recordingId).data
  if (!recording) return null
  return (
    <RowGroup>
      <ListRow
        icon={sourceRange ? 'play' : 'audio-lines'}
        title={getRecordingTitle(recording, t)}
        subtitle={
          sourceRange
            ? t('detail.playFrom', { time: formatDuration(sourceRange.startMs) })
            : t('detail.open')
        }
        onPress={() =>
          navigation.navigate('RecordingDetail', { recordingId, positionMs: sourceRange?.startMs })
        }
      />
    </RowGroup>
  )
}
