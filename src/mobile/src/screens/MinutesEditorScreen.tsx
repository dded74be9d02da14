import type { Language } from '@tadween/domain/language.ts'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '#src/components/Screen.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { MinutesEditor } from '#src/features/minutes/editor/MinutesEditor.tsx'
import type { EditTarget } from '#src/features/minutes/editor/TargetSheet.tsx'
import { NoMinutes } from '#src/features/minutes/NoMinutes.tsx'
import { useMinutesView } from '#src/features/minutes/useMinutesView.ts'
import { PlayerProvider } from '#src/features/player/PlayerProvider.tsx'
import { RecordingGate } from '#src/features/recordings/RecordingGate.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import type { ScreenProps } from '#src/navigation/routes.ts'

function MinutesEditorContent({ recording }: { recording: LocalRecording }) {
  const { t } = useTranslation()
  // An open sheet keeps its language, although a translation that arrives becomes the current one.
  const [editing, setEditing] = useState<{ target: EditTarget; language?: Language } | null>(null)
  const { query, view } = useMinutesView(recording, editing?.language)
  const language = view?.minutes.language
  const changeTarget = useCallback(
    (target: EditTarget | null) => setEditing(target && { target, language }),
    [language]
  )
  if (view) {
    return (
      <MinutesEditor
        recording={recording}
        view={view}
        target={editing?.target ?? null}
        onChangeTarget={changeTarget}
      />
    )
  }
  return (
    <Screen title={t('minutes.title')}>
      <QueryView query={query}>{() => <NoMinutes recording={recording} />}</QueryView>
    </Screen>
  )
}

export function MinutesEditorScreen({ route }: ScreenProps<'MinutesEditor'>) {
  return (
    <RecordingGate recordingId={route.params.recordingId}>
      {(recording) => (
        <PlayerProvider key={recording.id} recording={recording}>
          <MinutesEditorContent recording={recording} />
        </PlayerProvider>
      )}
    </RecordingGate>
  )
}
