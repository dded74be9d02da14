import { formatClockTime, padTwoDigits } from '@tadween/domain/time/format.ts'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { listWeekDates, WeekStrip } from '#src/components/MonthGrid.tsx'
import { layoutStyles } from '#src/components/Stack.tsx'
import { ErrorState } from '#src/components/StateViews.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { AllDayCell } from './AllDayCell.tsx'
import { DayColumn, HOUR_HEIGHT } from './DayColumn.tsx'
import { useCalendarDays } from './useCalendarDays.ts'

const GUTTER_WIDTH = 44
const FIRST_VISIBLE_HOUR = 8
const HOURS = Array.from({ length: 24 }, (_, hour) => `${padTwoDigits(hour)}:00`)

interface TimeGridViewProps {
  selectedDate: string
  today: string
  isWeek: boolean
  onOpenDay: (date: string) => void
}

export function TimeGridView({ selectedDate, today, isWeek, onOpenDay }: TimeGridViewProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const styles = useStyles()
  const scrollRef = useRef<ScrollView>(null)
  const hasScrolledRef = useRef(false)
  const query = useCalendarDays(isWeek ? listWeekDates(selectedDate, language) : [selectedDate])
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />

  const days = query.data ?? []
  const isNarrow = days.length > 1
  const gutterProps = {
    variant: 'small',
    color: 'textMuted',
    align: 'center',
    maxFontSizeMultiplier: 1.1,
    style: styles.gutter,
  } as const

  function scrollToWorkingHours() {
    if (!hasScrolledRef.current)
      scrollRef.current?.scrollTo({ y: FIRST_VISIBLE_HOUR * HOUR_HEIGHT, animated: false })
    hasScrolledRef.current = true
  }

  return (
    <>
      <View style={styles.strip}>
        <WeekStrip
          weekDate={selectedDate}
          selectedDate={isWeek ? null : selectedDate}
          today={today}
          onSelect={onOpenDay}
        />
      </View>
      <ScrollView style={styles.allDayRow} contentContainerStyle={styles.columns}>
        <AppText {...gutterProps}>{t('calendar.allDayShort')}</AppText>
        {days.map((day) => (
          <AllDayCell key={day.date} day={day} isNarrow={isNarrow} onOpenDay={onOpenDay} />
        ))}
      </ScrollView>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onContentSizeChange={scrollToWorkingHours}
        style={layoutStyles.flexible}
      >
        {HOURS.map((time) => (
          <View key={time} style={styles.hour}>
            <AppText {...gutterProps}>{formatClockTime(time, language).replace(':00', '')}</AppText>
          </View>
        ))}
        <View style={[styles.columns, styles.dayColumns]}>
          {days.map((day) => (
            <DayColumn key={day.date} day={day} isToday={day.date === today} isNarrow={isNarrow} />
          ))}
        </View>
      </ScrollView>
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  strip: { paddingStart: GUTTER_WIDTH, paddingEnd: SPACING.xs, paddingBottom: SPACING.xs },
  allDayRow: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 120,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  columns: { flexDirection: 'row', paddingEnd: SPACING.xs },
  dayColumns: { position: 'absolute', top: 0, bottom: 0, start: GUTTER_WIDTH, end: 0 },
  gutter: { width: GUTTER_WIDTH, paddingVertical: SPACING.xxs, fontSize: 11 },
  hour: { height: HOUR_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.border },
}))
