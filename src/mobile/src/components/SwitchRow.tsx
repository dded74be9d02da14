import { View } from 'react-native'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII } from '#src/theme/tokens.ts'
import { ListRow, type ListRowProps } from './ListRow.tsx'

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean
  onChange: (value: boolean) => unknown
}

/** Draws its own switch, because the built-in one does not follow a layout direction set at run time. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles()
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 48,
    padding: 3,
    flexDirection: 'row',
    borderRadius: RADII.full,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { justifyContent: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: colors.background },
}))
