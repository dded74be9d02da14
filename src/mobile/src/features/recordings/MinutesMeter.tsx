import { useNavigation } from '@react-navigation/native'
import { getRemainingMin } from '@tadween/domain/rules/allowance.ts'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useEntitlement } from '#src/api/useServerState.ts'
import { AppText } from '#src/components/AppText.tsx'
import { ProgressTrack } from '#src/components/ProgressBar.tsx'
import { Row } from '#src/components/Stack.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'

const LOW_BALANCE_FRACTION = 0.9

export function MinutesMeter() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  const entitlement = useEntitlement()
  const { usedMin, allowanceMin } = entitlement
  const usedFraction = usedMin / allowanceMin
  return (
    <Pressable
      role="button"
      accessibilityHint={t('processing.remaining', {
        minutes: t('common.minuteCount', { count: getRemainingMin(entitlement) }),
      })}
      onPress={() => navigation.navigate('Plans')}
      style={({ pressed }) => [styles.meter, pressed && styles.pressed]}
    >
      <Row>
        <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.2}>
          {t('home.aiMinutes')}
        </AppText>
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.2}
        >{`${usedMin}/${allowanceMin}`}</AppText>
      </Row>
      <ProgressTrack
        fraction={usedFraction}
        color={usedFraction >= LOW_BALANCE_FRACTION ? 'warning' : 'primary'}
      />
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  meter: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}))
