import { View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { Column } from '#src/components/Stack.tsx'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { RADII, SPACING, TONES, type Tone } from '#src/theme/tokens.ts'

export interface FeatureIntroProps {
  icon: IconName
  title: string
  message: string
  tone?: Tone
}

/** The centred heading of the account and backup screens. */
export function FeatureIntro({ icon, title, message, tone = 'primary' }: FeatureIntroProps) {
  const colors = useColors()
  const styles = useStyles()
  const { foreground, background } = TONES[tone]
  return (
    <Column gap="xs" style={styles.intro}>
      <View style={[styles.iconBackground, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Column>
  )
}

const useStyles = createStylesHook(() => ({
  intro: { paddingVertical: SPACING.sm },
  iconBackground: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADII.full,
  },
}))
