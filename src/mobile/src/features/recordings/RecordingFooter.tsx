import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, IconButton } from '#src/components/Button.tsx'
import { Row } from '#src/components/Stack.tsx'
import { useEmailDraft } from '#src/features/export/useEmailDraft.ts'
import { JobProgressCard } from '#src/features/processing/JobProgressCard.tsx'
import { ProcessButton } from '#src/features/processing/ProcessButton.tsx'
import { useJobStatus } from '#src/features/processing/useJobStatus.ts'
import type { DetailTab } from '#src/navigation/routes.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import type { LocalRecording } from './repository.ts'

/** The next thing to do with a recording: process it, wait for its job, or send its minutes. */
export function RecordingFooter({ recording, tab }: { recording: LocalRecording; tab: DetailTab }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openEmailDraft = useEmailDraft()
  const recordingId = recording.id
  const hasJob = useJobStatus(recordingId) !== null
  const showsManualMinutes = tab === 'minutes' && recording.minutesLanguage !== null

  if (hasJob) return <JobProgressCard recordingId={recordingId} />
  if (recording.status !== 'ready' && !showsManualMinutes)
    return <ProcessButton recording={recording} />
  return (
    <Row style={styles.row}>
      <Button
        size="compact"
        icon="mail"
        label={t('detail.emailDraft')}
        onPress={() => openEmailDraft(recordingId)}
        style={styles.button}
      />
      <Button
        size="compact"
        variant="tinted"
        label={t('detail.editMinutes')}
        onPress={() => navigation.navigate('MinutesEditor', { recordingId })}
        style={styles.button}
      />
      <IconButton
        variant="tinted"
        icon="share"
        iconSize={20}
        label={t('detail.export')}
        onPress={() => navigation.navigate('Export', { recordingId })}
        style={styles.iconButton}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1, minHeight: 48, paddingHorizontal: SPACING.sm },
  iconButton: { width: 48, height: 'auto', borderRadius: RADII.md },
})
