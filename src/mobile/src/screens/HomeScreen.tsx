import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppMark } from '#src/components/AppMark.tsx'
import { OfflineBanner } from '#src/components/OfflineBanner.tsx'
import { Screen } from '#src/components/Screen.tsx'
import { Column } from '#src/components/Stack.tsx'
import { SearchField } from '#src/components/TextField.tsx'
import { SessionExpiredBanner } from '#src/features/auth/SessionExpiredBanner.tsx'
import { UnsavedCaptureBanner } from '#src/features/recorder/UnsavedCaptureBanner.tsx'
import { useRecorderState } from '#src/features/recorder/useRecorderState.ts'
import { MinutesMeter } from '#src/features/recordings/MinutesMeter.tsx'
import { RecordingActions } from '#src/features/recordings/RecordingActions.tsx'
import { RecordingList } from '#src/features/recordings/RecordingList.tsx'
import { SPACING } from '#src/theme/tokens.ts'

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
      <Column gap="sm" style={styles.header}>
        <OfflineBanner message={t('home.offline')} />
        <SessionExpiredBanner />
        <UnsavedCaptureBanner />
        <SearchField label={t('home.search')} value={query} onChangeText={setQuery} />
      </Column>
      <RecordingList query={query.trim()} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
})
