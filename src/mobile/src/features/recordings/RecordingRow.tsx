import { useNavigation } from '@react-navigation/native'
import { formatDuration } from '@tadween/domain/time/format.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { TileRow } from '#src/components/TileRow.tsx'
import { createSearchMatcher } from '#src/db/searchIndex.ts'
import { useDisplayStatus, type DisplayStatus } from '#src/features/processing/useJobStatus.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { TONES, type Tone } from '#src/theme/tokens.ts'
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
    <TileRow icon={icon} tileColors={TONES[tone]} onPress={openRecording}>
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
    </TileRow>
  )
})
