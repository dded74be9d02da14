import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppMark } from '#src/components/AppMark.tsx'
import { OfflineBanner } from '#src/components/OfflineBanner.tsx'
import { Screen, ScreenToolbar } from '#src/components/Screen.tsx'
import { SearchField } from '#src/components/TextField.tsx'
import { SessionExpiredBanner } from '#src/features/auth/SessionExpiredBanner.tsx'
import { UnsavedCaptureBanner } from '#src/features/recorder/UnsavedCaptureBanner.tsx'
import { useRecorderState } from '#src/features/recorder/useRecorderState.ts'
import { MinutesMeter } from '#src/features/recordings/MinutesMeter.tsx'
import { RecordingActions } from '#src/features/recordings/RecordingActions.tsx'
import { RecordingList } from '#src/features/recordings/RecordingList.tsx'

export function HomeScreen() {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const isIdle = useRecorderState('phase') === 'idle'
  return (
    <Screen
      isTab
      title={t('common.appName')}
      leading={<AppMark />}
      actions={<MinutesMeter />}
      footer={isIdle && query === '' && <RecordingActions />}
    >
      <ScreenToolbar>
        <OfflineBanner message={t('home.offline')} />
        <SessionExpiredBanner />
        <UnsavedCaptureBanner />
        <SearchField label={t('home.search')} value={query} onChangeText={setQuery} />
      </ScreenToolbar>
      <RecordingList query={query.trim()} />
    </Screen>
  )
}
