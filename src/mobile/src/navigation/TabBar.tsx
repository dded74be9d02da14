import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Icon, type IconName } from '#src/components/Icon.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import type { TabParams } from './routes.ts'

const MAX_BADGE_COUNT = 99
const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'house',
  Tasks: 'square-check-big',
  Calendar: 'calendar-days',
  Settings: 'settings',
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'textMuted'
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0)
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.indicator,
                    isSelected && styles.selected,
                    pressed && styles.pressed,
                  ]}
                >
                  <Icon name={TAB_ICONS[name]} size={22} color={color} />
                </View>
                <AppText
                  variant="small"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`common.tabs.${name}`)}
                </AppText>
                {badgeCount > 0 && (
                  <View style={styles.badge}>
                    <AppText
                      variant="small"
                      color="background"
                      align="center"
                      allowFontScaling={false}
                    >
                      {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </AppText>
                  </View>
                )}
              </>
            )}
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  selected: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.primaryTintPressed },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    start: '55%',
    minWidth: 19,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.warning,
  },
}))
