import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { Button } from '#src/components/Button.tsx'
import { Row } from '#src/components/Stack.tsx'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { useRecorderState } from './useRecorderState.ts'

export function RecorderControls() {
  const { t } = useTranslation()
  const { recorder } = useApp()
  const phase = useRecorderState('phase')
  const buttonProps = {
    isDisabled: phase === 'starting' || phase === 'saving',
    style: styles.button,
  }
  return (
    <Row gap="md" style={styles.row}>
      {phase === 'idle' && (
        <Button
          {...buttonProps}
          variant="danger"
          icon="mic"
          label={t('recorder.start')}
          onPress={recorder.startRecording}
        />
      )}
      {phase === 'paused' && (
        <Button
          {...buttonProps}
          variant="dangerTinted"
          icon="mic"
          label={t('recorder.resume')}
          onPress={recorder.resumeRecording}
        />
      )}
      {phase !== 'idle' && phase !== 'paused' && (
        <Button
          {...buttonProps}
          variant="neutral"
          icon="pause"
          label={t('recorder.pause')}
          onPress={recorder.pauseRecording}
        />
      )}
      {phase !== 'idle' && (
        <Button
          {...buttonProps}
          variant="danger"
          icon="square"
          label={t('recorder.stop')}
          onPress={recorder.stopRecording}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1, minHeight: 56, paddingHorizontal: SPACING.sm, borderRadius: RADII.lg },
})
