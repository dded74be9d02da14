import type { SourceRange } from '@tadween/domain/primitives.ts'
import { formatDuration } from '@tadween/domain/time/format.ts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Button } from '#src/components/Button.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { useIsRangeCurrent, usePlayer, usePlayerState } from './PlayerProvider.tsx'

interface SourceProps {
  sourceRange: SourceRange | null | undefined
}

function useSourcePlayback(sourceRange: SourceProps['sourceRange']) {
  const { t } = useTranslation()
  const player = usePlayer()
  const isCurrent = useIsRangeCurrent(sourceRange)
  const isPlaying = usePlayerState((state) => isCurrent && state.isPlaying)
  if (!sourceRange) return null
  const time = formatDuration(sourceRange.startMs)
  return {
    time,
    icon: isPlaying ? 'pause' : 'play',
    description: isPlaying ? t('detail.pause') : t('detail.playFrom', { time }),
    togglePlayback: () => (isPlaying ? player.pause() : player.playFrom(sourceRange.startMs)),
  } as const
}

/** Plays the moment at which an item was said. Draws nothing for an item without a source. */
export function SourceButton({ sourceRange }: SourceProps) {
  const playback = useSourcePlayback(sourceRange)
  const styles = useStyles()
  if (!playback) return null
  return (
    <Button
      variant="plain"
      size="compact"
      icon={playback.icon}
      iconSize={14}
      label={playback.time}
      accessibilityLabel={playback.description}
      onPress={playback.togglePlayback}
      style={styles.button}
    />
  )
}

/** A row that plays its source when pressed anywhere. */
export function SourceLine({ sourceRange, children }: SourceProps & { children: ReactNode }) {
  const playback = useSourcePlayback(sourceRange)
  const styles = useStyles()
  if (!playback) return <View style={styles.line}>{children}</View>
  return (
    <Pressable
      role="button"
      accessibilityHint={playback.description}
      onPress={playback.togglePlayback}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      {children}
      <View style={styles.marker}>
        <Icon name={playback.icon} size={14} color="primary" />
        <AppText variant="small" color="primary">
          {playback.time}
        </AppText>
      </View>
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  marker: { alignItems: 'center' },
}))
