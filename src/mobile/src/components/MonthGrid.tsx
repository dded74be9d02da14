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
/** A picker always draws six, so that the buttons around it stay in place from month to month. */
const WEEK_COUNT = 6
const MAX_FONT_SCALE = 1.3
/** Arabic does not abbreviate weekdays; its short form only drops the article. */
const WEEKDAY_PATTERNS = { ar: 'EEEEEE', en: 'EEE' }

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

interface DaySelectionProps {
  selectedDate: string | null
  today: string
  onSelect: (date: string) => void
  /** Drawn below a day's numbers. */
  renderMarker?: (date: string) => ReactNode
  /** Read after a day's date by screen readers. */
  describeMarker?: (date: string) => string | undefined
}

/** `monthDate` is any date in the month to show. */
export function MonthGrid({ monthDate, ...props }: DaySelectionProps & { monthDate: string }) {
  const monthStart = getMonthStart(monthDate)
  return (
    <DayGrid
      {...props}
      firstDate={monthStart}
      weekCount={WEEK_COUNT}
      isShown={(date) => getMonthStart(date) === monthStart}
    />
  )
}

export function WeekStrip({ weekDate, ...props }: DaySelectionProps & { weekDate: string }) {
  return <DayGrid {...props} firstDate={weekDate} weekCount={1} isShown={() => true} />
}

interface DayGridProps extends DaySelectionProps {
  firstDate: string
  weekCount: number
  isShown: (date: string) => boolean
}

/** Weeks of days, each day with its Hijri day below. */
function DayGrid({ firstDate, weekCount, isShown, ...props }: DayGridProps) {
  const { selectedDate, today, onSelect, renderMarker, describeMarker } = props
  const language = useLanguage()
  const styles = useStyles()
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(addCalendarDays(firstDate, index * WEEK_LENGTH), language)
  )
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_FONT_SCALE } as const

  function renderDay(date: string) {
    if (!isShown(date)) return <View key={date} style={styles.day} />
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
    <View role="radiogroup" aria-label={formatCalendarDate(firstDate, language, 'MMMM yyyy')}>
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
            {formatCalendarDate(date, language, WEEKDAY_PATTERNS[language])}
          </AppText>
        ))}
      </View>
      {weeks
        .filter((dates) => !renderMarker || dates.some(isShown))
        .map((dates, index) => (
          <View key={index} style={[styles.week, renderMarker && styles.ruledWeek]}>
            {dates.map(renderDay)}
          </View>
        ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  week: { flexDirection: 'row' },
  ruledWeek: {
    paddingVertical: SPACING.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.surfacePressed,
  },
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
