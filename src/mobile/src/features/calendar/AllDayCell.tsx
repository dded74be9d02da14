import { useNavigation } from '@react-navigation/native'
import { Pressable, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { layoutStyles } from '#src/components/Stack.tsx'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADII, SPACING, TONES } from '#src/theme/tokens.ts'
import { NarrowTitle } from './NarrowTitle.tsx'
import type { CalendarDay } from './repository.ts'

const MAX_NARROW_ITEM_COUNT = 2

/** A day's all-day events and due tasks. A narrow cell sums up the rest and opens the day for them. */
export function AllDayCell({
  day,
  isNarrow,
  onOpenDay,
}: {
  day: CalendarDay
  isNarrow: boolean
  onOpenDay: (date: string) => void
}) {
  const navigation = useNavigation()
  const colors = useColors()
  const styles = useStyles()
  const items = [
    ...day.events
      .filter((event) => event.isAllDay)
      .map(
        ({ id, title }) =>
          ({
            id,
            title,
            tone: 'primary',
            icon: 'calendar',
            onPress: () => navigation.navigate('EventDetail', { eventId: id }),
          }) as const
      ),
    ...day.tasks.map(
      ({ id, title, status }) =>
        ({
          id,
          title,
          tone: status === 'done' ? 'neutral' : 'warning',
          icon: status === 'done' ? 'circle-check' : 'circle',
          onPress: () => navigation.navigate('TaskEditor', { taskId: id }),
        }) as const
    ),
  ]
  const overflowItem = {
    id: 'overflow',
    title: `+${items.length - 1}`,
    tone: 'neutral',
    icon: 'ellipsis',
    onPress: () => onOpenDay(day.date),
  } as const
  const shownItems =
    isNarrow && items.length > MAX_NARROW_ITEM_COUNT ? [...items.slice(0, 1), overflowItem] : items

  return (
    <View style={styles.cell}>
      {shownItems.map(({ id, title, tone, icon, onPress }) => (
        <Pressable
          key={id}
          role="button"
          onPress={onPress}
          style={({ pressed }) => [
            styles.item,
            !isNarrow && styles.wideItem,
            { backgroundColor: colors[TONES[tone].background] },
            pressed && styles.pressed,
          ]}
        >
          {isNarrow ? (
            <NarrowTitle title={title} lineCount={2} color={TONES[tone].foreground} />
          ) : (
            <>
              <Icon name={icon} size={16} color={TONES[tone].foreground} />
              <AppText
                variant="label"
                color={TONES[tone].foreground}
                numberOfLines={1}
                style={layoutStyles.flexible}
              >
                {title}
              </AppText>
            </>
          )}
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    padding: 1,
    gap: SPACING.xxs,
    borderStartWidth: 1,
    borderStartColor: colors.border,
  },
  item: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.sm,
  },
  wideItem: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  pressed: { opacity: DISABLED_OPACITY },
}))
