import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { EmptyState } from '#src/components/StateViews.tsx'
import { LevelMeter } from './LevelMeter.tsx'
import { RecorderTimer } from './RecorderTimer.tsx'
import { useRecorderState } from './useRecorderState.ts'

const PHASE_ICONS = {
  idle: 'mic',
  starting: 'mic',
  recording: 'circle-dot',
  paused: 'pause',
  saving: 'save',
} as const

export function RecorderStatus() {
  const { t } = useTranslation()
  const { permissions } = useApp().platform
  const phase = useRecorderState('phase')
  const pauseReason = useRecorderState('pauseReason')
  const startFailure = useRecorderState('startFailure')
  const isRecording = phase === 'recording'
  const statusColor = isRecording ? 'danger' : 'textMuted'

  if (startFailure) {
    return (
      <EmptyState
        icon={startFailure === 'storage' ? 'hard-drive' : 'mic-off'}
        title={t(`recorder.startFailures.${startFailure}.title`)}
        message={t(`recorder.startFailures.${startFailure}.message`)}
        action={
          startFailure === 'permission'
            ? {
                label: t('common.openSystemSettings'),
                onPress: () => permissions.openSystemSettings(),
              }
            : undefined
        }
      />
    )
  }
  return (
    <Column gap="sm" style={styles.container}>
      <Row role="status" aria-live="polite" style={styles.status}>
        <Icon name={PHASE_ICONS[phase]} size={18} color={statusColor} />
        <AppText variant="bodyStrong" color={statusColor}>
          {t(`recorder.statuses.${phase}`)}
        </AppText>
      </Row>
      <RecorderTimer variant="display" align="center" color={isRecording ? 'text' : 'textMuted'} />
      <LevelMeter isActive={isRecording} />
      <AppText
        variant="caption"
        color={pauseReason && pauseReason !== 'user' ? 'warning' : 'textMuted'}
        align="center"
      >
        {pauseReason ? t(`recorder.pauseReasons.${pauseReason}`) : t('recorder.backgroundHint')}
      </AppText>
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  status: { justifyContent: 'center' },
})
