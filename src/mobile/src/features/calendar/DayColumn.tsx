import { useNavigation } from '@react-navigation/native'
import { getMinuteOfDay, layOutEvents } from '@tadween/domain/calendar/calendarDays.ts'
import { padTwoDigits } from '@tadween/domain/time/format.ts'
import { toInstant } from '@tadween/domain/time/zonedTime.ts'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { useTimeZone } from '#src/app/deviceState.ts'
import { useClock } from '#src/app/useClock.ts'
import { AppText } from '#src/components/AppText.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { formatEventTimes, formatFullDate } from './calendarText.ts'
import { NarrowTitle } from './NarrowTitle.tsx'
import type { CalendarDay } from './repository.ts'

/** One point per minute. */
export const HOUR_HEIGHT = 60
const TITLE_LINE_HEIGHT = 19

function NowLine({ date }: { date: string }) {
  const timeZone = useTimeZone()
  const top = useClock((nowMs) => getMinuteOfDay(nowMs, date, timeZone))
  return <View style={[useStyles().nowLine, { top }]} />
}

/** One day of the time grid. A press on an empty hour creates an event there. */
export function DayColumn({
  day,
  isToday,
  isNarrow,
}: {
  day: CalendarDay
  isToday: boolean
  isNarrow: boolean
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const timeZone = useTimeZone()
  const styles = useStyles()
  const pressedHourRef = useRef(0)

  function createEvent() {
    const start = toInstant(day.date, `${padTwoDigits(pressedHourRef.current)}:00`, timeZone)
    navigation.navigate('EventEditor', { start: start.toISOString() })
  }

  return (
    <View role="group" aria-label={formatFullDate(day.date, language)} style={styles.column}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPressIn={({ nativeEvent }) =>
          (pressedHourRef.current = Math.min(23, Math.floor(nativeEvent.locationY / HOUR_HEIGHT)))
        }
        onPress={createEvent}
        style={StyleSheet.absoluteFill}
      />
      {layOutEvents(day.events, day.date, timeZone, MIN_TARGET_SIZE).map(
        ({ event, startMin, endMin, columnIndex, columnCount }) => {
          const height = endMin - startMin
          const lineCount = Math.floor((height - SPACING.xs) / TITLE_LINE_HEIGHT)
          const timeText = formatEventTimes(event, timeZone, language, t)
          const bounds = {
            top: startMin,
            height,
            start: `${(100 * columnIndex) / columnCount}%`,
            width: `${100 / columnCount}%`,
          } as const
          return (
            <Pressable
              key={event.id}
              role="button"
              aria-label={`${event.title}, ${timeText}`}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
              style={({ pressed }) => [
                styles.block,
                bounds,
                isNarrow && styles.narrowBlock,
                pressed && styles.pressed,
              ]}
            >
              {isNarrow ? (
                <NarrowTitle title={event.title} lineCount={lineCount} color="primary" />
              ) : (
                <>
                  <AppText
                    variant="small"
                    color="primary"
                    maxFontSizeMultiplier={1.2}
                    numberOfLines={lineCount - 1}
                  >
                    {event.title}
                  </AppText>
                  <AppText
                    variant="small"
                    color="textMuted"
                    maxFontSizeMultiplier={1.2}
                    numberOfLines={1}
                  >
                    {timeText}
                  </AppText>
                </>
              )}
            </Pressable>
          )
        }
      )}
      {isToday && <NowLine date={day.date} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, borderStartWidth: 1, borderStartColor: colors.border },
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 2,
    borderColor: colors.background,
    borderTopColor: colors.primary,
    borderBottomLeftRadius: RADII.sm,
    borderBottomRightRadius: RADII.sm,
    backgroundColor: colors.primaryTint,
  },
  narrowBlock: { paddingHorizontal: SPACING.xxs },
  pressed: { backgroundColor: colors.primaryTintPressed },
  nowLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: 2,
    pointerEvents: 'none',
    backgroundColor: colors.text,
  },
}))
