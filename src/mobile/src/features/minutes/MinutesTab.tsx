import { useIsFocused } from '@react-navigation/native'
import { QueryView } from '#src/components/StateViews.tsx'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { MinutesDocument } from './document/MinutesDocument.tsx'
import { SaveFailureBanner } from './editor/SaveFailureBanner.tsx'
import { NoMinutes } from './NoMinutes.tsx'
import { useMinutesView } from './useMinutesView.ts'

export function MinutesTab({ recording }: { recording: LocalRecording }) {
  const { query, view } = useMinutesView(recording)
  const isFocused = useIsFocused()
  if (view) return <MinutesDocument view={view} isCovered={!isFocused} Header={SaveFailureBanner} />
  return <QueryView query={query}>{() => <NoMinutes recording={recording} />}</QueryView>
}
