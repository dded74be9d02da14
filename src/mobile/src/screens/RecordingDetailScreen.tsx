import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen, ScreenToolbar } from '#src/components/Screen.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { MinutesTab } from '#src/features/minutes/MinutesTab.tsx'
import { PlayerBar } from '#src/features/player/PlayerBar.tsx'
import { PlayerProvider, usePlayer } from '#src/features/player/PlayerProvider.tsx'
import { RecordingFooter } from '#src/features/recordings/RecordingFooter.tsx'
import { RecordingGate } from '#src/features/recordings/RecordingGate.tsx'
import { RecordingMenu } from '#src/features/recordings/RecordingMenu.tsx'
import { formatRecordingStart, getRecordingTitle } from '#src/features/recordings/recordingText.ts'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { SummaryTab } from '#src/features/recordings/SummaryTab.tsx'
import { RecordingTasksTab } from '#src/features/tasks/RecordingTasksTab.tsx'
import { TranscriptTab } from '#src/features/transcript/TranscriptTab.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { DETAIL_TABS, type ScreenProps } from '#src/navigation/routes.ts'

type Props = ScreenProps<'RecordingDetail'>

function RecordingDetail({ recording, route, navigation }: Props & { recording: LocalRecording }) {
  const { t } = useTranslation()
  const player = usePlayer()
  const language = useLanguage()
  const { positionMs, query } = route.params
  const [initialTab] = useState(
    recording.status === 'ready' ? ('summary' as const) : ('transcript' as const)
  )
  const tab = DETAIL_TABS.find((candidate) => candidate === route.params.tab) ?? initialTab

  useEffect(() => {
    if (positionMs === undefined) return
    if (positionMs >= 0) player.playFrom(positionMs)
    navigation.setParams({ positionMs: undefined })
  }, [navigation, player, positionMs])

  return (
    <Screen
      title={getRecordingTitle(recording, t)}
      subtitle={formatRecordingStart(recording, language)}
      actions={<RecordingMenu recording={recording} />}
      footer={<RecordingFooter recording={recording} tab={tab} />}
    >
      <ScreenToolbar>
        <PlayerBar />
        <SegmentedControl
          role="tab"
          label={t('detail.title')}
          value={tab}
          options={DETAIL_TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
          onChange={(newTab) => navigation.setParams({ tab: newTab, query: undefined })}
        />
      </ScreenToolbar>
      {tab === 'transcript' && <TranscriptTab recording={recording} initialQuery={query} />}
      {tab === 'summary' && <SummaryTab recording={recording} />}
      {tab === 'minutes' && <MinutesTab recording={recording} />}
      {tab === 'tasks' && <RecordingTasksTab recordingId={recording.id} />}
    </Screen>
  )
}

export function RecordingDetailScreen(props: Props) {
  return (
    <RecordingGate recordingId={props.route.params.recordingId}>
      {(recording) => (
        <PlayerProvider key={recording.id} recording={recording}>
          <RecordingDetail {...props} recording={recording} />
        </PlayerProvider>
      )}
    </RecordingGate>
  )
}
