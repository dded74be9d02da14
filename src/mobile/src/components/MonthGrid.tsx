import type { Language } from '@tadween/domain/language.ts'
import {
  DATE_LOCALES,
  formatCalendarDate,
  getHijriMonthName,
  toHijriDate,
} from '@tadween/domain/time/format.ts'
import {
  addCalendarDays,
  addCalendarMonths,
  getWeekdayIndex,
} from '@tadween/domain/time/zonedTime.ts'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { AppText } from './AppText.tsx'

const WEEK_LENGTH = 7
/** Always six, so that the buttons around the grid stay in place from month to month. */
const WEEK_COUNT = 6
const MAX_FONT_SCALE = 1.3

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`
}

/** The week that contains `date`, from the first weekday of `language`. */
export function listWeekDates(date: string, language: Language): string[] {
  const firstWeekdayIndex = DATE_LOCALES[language].options?.weekStartsOn ?? 0
  const offset = (getWeekdayIndex(date) - firstWeekdayIndex + WEEK_LENGTH) % WEEK_LENGTH
  return Array.from({ length: WEEK_LENGTH }, (_, index) => addCalendarDays(date, index - offset))
}

/** The Hijri months that the Gregorian month of `date` spans, such as "Rajab – Shaban 1448". */
export function formatHijriMonths(date: string, language: Language): string {
  const monthStart = getMonthStart(date)
  const first = toHijriDate(monthStart)
  const last = toHijriDate(addCalendarDays(addCalendarMonths(monthStart, 1), -1))
  const lastText = `${getHijriMonthName(last.month, language)} ${last.year}`
  if (first.month === last.month) return lastText
  const firstYear = first.year === last.year ? '' : ` ${first.year}`
  return `${getHijriMonthName(first.month, language)}${firstYear} – ${lastText}`
}

interface MonthGridProps {
  /** Any date in the month to show. */
  monthDate: string
  selectedDate: string | null
  today: string
  onSelect: (date: string) => void
  /** Drawn below a day's numbers. */
  renderMarker?: (date: string) => ReactNode
  /** Read after a day's date by screen readers. */
  describeMarker?: (date: string) => string | undefined
}

/** The days of one month, each with its Hijri day below. */
export function MonthGrid(props: MonthGridProps) {
  const { monthDate, selectedDate, today, onSelect, renderMarker, describeMarker } = props
  const language = useLanguage()
  const styles = useStyles()
  const monthStart = getMonthStart(monthDate)
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) =>
    listWeekDates(addCalendarDays(monthStart, index * WEEK_LENGTH), language)
  )
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE } as const

  function renderDay(date: string) {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.day} />
    const isSelected = date === selectedDate
    const labels = [formatCalendarDate(date, language, 'EEEE d MMMM yyyy'), describeMarker?.(date)]
    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={labels.filter(Boolean).join(', ')}
        onPress={() => onSelect(date)}
        style={({ pressed }) => [
          styles.day,
          date === today && styles.today,
          pressed && styles.pressed,
          isSelected && styles.selected,
        ]}
      >
        <AppText {...textProps} variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {String(Number(date.slice(8)))}
        </AppText>
        <AppText
          {...textProps}
          variant="caption"
          color={isSelected ? 'onPrimary' : 'textMuted'}
          style={styles.hijriDay}
        >
          {String(toHijriDate(date).day)}
        </AppText>
        {renderMarker?.(date)}
      </Pressable>
    )
  }

  return (
    <View role="radiogroup" aria-label={formatCalendarDate(monthStart, language, 'MMMM yyyy')}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            {...textProps}
            variant="small"
            color="textMuted"
            numberOfLines={1}
            style={styles.weekday}
          >
            {formatCalendarDate(date, language, 'EEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates, index) => (
        <View key={index} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  day: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.md,
  },
  hijriDay: { fontSize: 11, lineHeight: 14 },
  today: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfacePressed },
  selected: { backgroundColor: colors.primary },
}))
