import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Row } from '#src/components/Stack.tsx'
import { RADII } from '#src/theme/tokens.ts'
import { importAudio } from './importAudio.ts'

const BUTTON_HEIGHT = 56

/** Home's Record and Import buttons. */
export function RecordingActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const app = useApp()

  function startRecording() {
    navigation.navigate('Recorder')
    return app.recorder.startRecording()
  }

  async function importRecording() {
    const recordingId = await importAudio(app)
    if (recordingId) navigation.navigate('RecordingDetail', { recordingId })
  }

  return (
    <>
      <Row>
        <Button
          variant="danger"
          icon="mic"
          label={t('home.record')}
          onPress={startRecording}
          style={styles.recordButton}
        />
        <IconButton
          variant="tinted"
          icon="file-up"
          label={t('home.import')}
          onPress={importRecording}
          style={styles.importButton}
        />
      </Row>
      <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
        {t('home.consentReminder')}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  recordButton: { flex: 1, minHeight: BUTTON_HEIGHT, borderRadius: RADII.lg },
  importButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADII.lg },
})
