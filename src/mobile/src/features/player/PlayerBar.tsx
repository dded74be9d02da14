import { formatDuration } from '@tadween/domain/time/format.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '#src/components/AppText.tsx'
import { Button, IconButton } from '#src/components/Button.tsx'
import { DirectionView } from '#src/components/DirectionView.tsx'
import { ProgressBar } from '#src/components/ProgressBar.tsx'
import { Slider } from '#src/components/Slider.tsx'
import { Column } from '#src/components/Stack.tsx'
import { useRecording } from '#src/features/recordings/queries.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { usePlayer, usePlayerState } from './PlayerProvider.tsx'

const RATES = [1, 1.25, 1.5, 2, 0.75]

function Timeline({ durationMs }: { durationMs: number }) {
  const { t } = useTranslation()
  const player = usePlayer()
  const styles = useStyles()
  const positionMs = usePlayerState((state) => state.positionMs)
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null)
  const timeProps = {
    variant: 'small',
    color: 'textMuted',
    maxFontSizeMultiplier: 1.2,
    style: styles.time,
  } as const
  return (
    <>
      <AppText {...timeProps}>{formatDuration(dragPositionMs ?? positionMs)}</AppText>
      <Column isFlexible>
        <Slider
          label={t('detail.position')}
          value={Math.min(positionMs, durationMs)}
          maximum={durationMs}
          valueText={formatDuration(positionMs)}
          onDrag={setDragPositionMs}
          onChange={(newPositionMs) => {
            player.seekTo(newPositionMs)
            setDragPositionMs(null)
          }}
        />
      </Column>
      <AppText {...timeProps}>{formatDuration(durationMs)}</AppText>
    </>
  )
}

/** Left-to-right in both languages, as media controls are on both platforms. */
export function PlayerBar() {
  const { t } = useTranslation()
  const player = usePlayer()
  const styles = useStyles()
  const durationSec = useRecording(player.recordingId).data?.durationSec ?? 0
  const isPlaying = usePlayerState((state) => state.isPlaying)
  const rate = usePlayerState((state) => state.rate)
  const downloadFraction = usePlayerState((state) => state.downloadFraction)
  return (
    <DirectionView direction="ltr" style={styles.bar}>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={20}
        label={t(isPlaying ? 'detail.pause' : 'detail.play')}
        onPress={isPlaying ? player.pause : player.play}
      />
      {downloadFraction === null ? (
        <Timeline durationMs={durationSec * 1000} />
      ) : (
        <Column isFlexible gap="xs">
          <AppText variant="small" color="textMuted" align="center">
            {t('detail.downloading')}
          </AppText>
          <ProgressBar label={t('detail.downloading')} fraction={downloadFraction} />
        </Column>
      )}
      <Button
        variant="plain"
        size="compact"
        label={`${rate}×`}
        accessibilityLabel={t('detail.speed', { rate })}
        onPress={() => player.setRate(RATES[RATES.indexOf(rate) + 1] ?? 1)}
        style={styles.rate}
      />
    </DirectionView>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  time: { fontVariant: ['tabular-nums'] },
  rate: { minWidth: 48, paddingHorizontal: SPACING.xxs, borderRadius: RADII.full },
}))
