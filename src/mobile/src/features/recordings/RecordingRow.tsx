import { useNavigation } from '@react-navigation/native'
import { formatDuration } from '@tadween/domain/time/format.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { createSearchMatcher } from '#src/db/searchIndex.ts'
import { useDisplayStatus, type DisplayStatus } from '#src/features/processing/useJobStatus.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { RADII, SPACING, TONES, type Tone } from '#src/theme/tokens.ts'
import { formatRecordingStart, getRecordingTitle } from './recordingText.ts'
import type { LocalRecording } from './repository.ts'

const STATUS_APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  recorded: { icon: 'audio-lines', tone: 'neutral' },
  waiting: { icon: 'wifi-off', tone: 'warning' },
  processing: { icon: 'hourglass', tone: 'primary' },
  ready: { icon: 'file-check', tone: 'primary' },
  failed: { icon: 'triangle-alert', tone: 'warning' },
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  query,
}: {
  recording: LocalRecording
  query: string
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const colors = useColors()
  const styles = useStyles()
  const status = useDisplayStatus(recording)
  const { icon, tone } = STATUS_APPEARANCES[status]
  const spokenLanguage = recording.detectedLanguage ?? recording.languageHint
  const facts = [
    recording.durationSec > 0 && formatDuration(recording.durationSec * 1000),
    spokenLanguage !== 'auto' && t(`common.languages.${spokenLanguage}`),
  ]

  function openRecording() {
    const isTranscriptMatch = query !== '' && !createSearchMatcher(query)(recording.title)
    navigation.navigate('RecordingDetail', {
      recordingId: recording.id,
      ...(isTranscriptMatch && { tab: 'transcript', query }),
    })
  }

  return (
    <Pressable
      role="button"
      onPress={openRecording}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.iconBackground, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={icon} size={22} color={TONES[tone].foreground} />
      </View>
      <Column isFlexible gap="xxs">
        <AppText variant="rowTitle" numberOfLines={2}>
          {getRecordingTitle(recording, t)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatRecordingStart(recording, language)}
        </AppText>
        <Row canWrap>
          <Chip tone={tone} label={t(`home.statuses.${status}`)} />
          <AppText variant="caption" color="textMuted">
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          {recording.backupState === 'synced' && (
            <View role="img" aria-label={t('home.backedUp')}>
              <Icon name="cloud-check" size={16} color="textMuted" />
            </View>
          )}
        </Row>
      </Column>
    </Pressable>
  )
})

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.surface },
  iconBackground: { marginTop: SPACING.xxs, padding: 11, borderRadius: RADII.md },
}))
