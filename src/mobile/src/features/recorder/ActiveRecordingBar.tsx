import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { layoutStyles } from '#src/components/Stack.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { RecorderTimer } from './RecorderTimer.tsx'
import { useRecorderState } from './useRecorderState.ts'

/** Leads back to the Recorder from any tab while a recording runs. */
export function ActiveRecordingBar() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const phase = useRecorderState('phase')
  if (phase === 'idle') return null
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Recorder')}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <Icon name={phase === 'paused' ? 'pause' : 'circle-dot'} color="danger" />
      <AppText variant="bodyStrong" color="danger" style={layoutStyles.flexible}>
        {t(`recorder.statuses.${phase}`)}
      </AppText>
      <RecorderTimer variant="bodyStrong" color="danger" />
      <Icon name="chevron-right" size={18} color="danger" />
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.dangerTint,
  },
  pressed: { backgroundColor: colors.dangerTintPressed },
}))
