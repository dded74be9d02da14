import { View } from 'react-native'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { RADII, type ColorRole } from '#src/theme/tokens.ts'

interface TrackProps {
  /** From 0 to 1. */
  fraction: number
  color?: ColorRole
}

export function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction || 0))
}

export function ProgressTrack({ fraction, color = 'primary' }: TrackProps) {
  const colors = useColors()
  return (
    <View style={useStyles().track}>
      <View
        style={{
          width: `${clampFraction(fraction) * 100}%`,
          borderRadius: RADII.full,
          backgroundColor: colors[color],
        }}
      />
    </View>
  )
}

export function ProgressBar({ label, ...trackProps }: TrackProps & { label: string }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampFraction(trackProps.fraction) * 100)}
    >
      <ProgressTrack {...trackProps} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: RADII.full,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}))
