import type { Plan } from '@tadween/domain/api/entitlement.ts'
import { PLAN_ALLOWANCE_MIN } from '@tadween/domain/rules/allowance.ts'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'

interface PlanOptionProps {
  plan: Plan
  /** Absent for the free plan, and until the store has answered. */
  displayPrice?: string
  isPriceLoading: boolean
  isCurrent: boolean
  isSelected: boolean
  onSelect: () => void
}

export function PlanOption({
  plan,
  displayPrice,
  isPriceLoading,
  isCurrent,
  isSelected,
  onSelect,
}: PlanOptionProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={isSelected ? 'circle-check' : 'circle'}
        size={22}
        color={isSelected ? 'primary' : 'controlBorder'}
      />
      <Column isFlexible>
        <Row canWrap style={styles.name}>
          <AppText variant="rowTitle">{t(`plans.names.${plan}`)}</AppText>
          {isCurrent && <Chip label={t('plans.current')} />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {t('plans.monthlyMinutes', {
            minutes: t('common.minuteCount', { count: PLAN_ALLOWANCE_MIN[plan] }),
          })}
        </AppText>
      </Column>
      {isPriceLoading && plan !== 'free' && <View style={styles.pricePlaceholder} />}
      {displayPrice ? (
        <Column style={styles.price}>
          <AppText variant="bodyStrong" align="end">
            {displayPrice}
          </AppText>
          <AppText variant="caption" color="textMuted" align="end">
            {t('plans.perMonth')}
          </AppText>
        </Column>
      ) : null}
    </Pressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.lg,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.surfacePressed },
  name: { rowGap: 0 },
  price: { maxWidth: '45%' },
  pricePlaceholder: {
    width: 72,
    height: SPACING.lg,
    borderRadius: RADII.sm,
    backgroundColor: colors.border,
  },
}))
