import { useNavigation } from '@react-navigation/native'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import { formatHijriDate } from '@tadween/domain/time/format.ts'
import { addCalendarDays } from '@tadween/domain/time/zonedTime.ts'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useTimeZone } from '#src/app/deviceState.ts'
import { AppText } from '#src/components/AppText.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { MonthGrid } from '#src/components/MonthGrid.tsx'
import { Row } from '#src/components/Stack.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { TaskRow } from '#src/features/tasks/TaskRow.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII, SPACING } from '#src/theme/tokens.ts'
import { formatEventTimes, formatRelativeDate } from './calendarText.ts'
import { countCalendarItems } from './repository.ts'
import { useCalendarDays } from './useCalendarDays.ts'

const MAX_MONTH_LENGTH = 31

interface MonthViewProps {
  selectedDate: string
  today: string
  onSelect: (date: string) => void
}

function MarkedMonthGrid(props: MonthViewProps) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const styles = useStyles()
  const monthStart = `${props.selectedDate.slice(0, 7)}-01`
  const counts = useDatabaseQuery(['calendarCounts', monthStart, timeZone], (scope) =>
    countCalendarItems(
      scope,
      Array.from({ length: MAX_MONTH_LENGTH }, (_, index) => addCalendarDays(monthStart, index)),
      timeZone
    )
  ).data

  function describeMarker(date: string) {
    const { eventCount = 0, taskCount = 0 } = counts?.[date] ?? {}
    return [
      eventCount > 0 && t('calendar.eventCount', { count: eventCount }),
      taskCount > 0 && t('calendar.taskCount', { count: taskCount }),
    ]
      .filter(Boolean)
      .join(', ')
  }

  function renderMarker(date: string) {
    const selectedStyle = date === props.selectedDate && styles.selectedMarker
    return (
      <View style={styles.markers}>
        {Boolean(counts?.[date]?.eventCount) && (
          <View style={[styles.eventMarker, selectedStyle]} />
        )}
        {Boolean(counts?.[date]?.taskCount) && <View style={[styles.taskMarker, selectedStyle]} />}
      </View>
    )
  }

  return (
    <View style={styles.grid}>
      <MonthGrid
        {...props}
        monthDate={monthStart}
        renderMarker={renderMarker}
        describeMarker={describeMarker}
      />
    </View>
  )
}

function EventRow({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ListRow
      icon={event.kind === 'meeting' ? 'audio-lines' : 'calendar-clock'}
      title={event.title}
      subtitle={formatEventTimes(event, useTimeZone(), useLanguage(), t)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  )
}

/** The month, with the events and due tasks of the selected day below it. */
export function MonthView(props: MonthViewProps) {
  const { selectedDate, today } = props
  const { t } = useTranslation()
  const language = useLanguage()
  const styles = useStyles()
  const query = useCalendarDays([selectedDate])
  return (
    <FlatList
      data={query.data?.flatMap((day) => [...day.events, ...day.tasks])}
      renderItem={({ item }) =>
        'start' in item ? <EventRow event={item} /> : <TaskRow task={item} today={today} />
      }
      initialNumToRender={4}
      windowSize={3}
      ListHeaderComponent={
        <>
          <MarkedMonthGrid {...props} />
          <Row canWrap style={styles.dayHeading}>
            <AppText role="heading" variant="bodyStrong">
              {formatRelativeDate(selectedDate, today, language, t)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatHijriDate(selectedDate, language)}
            </AppText>
          </Row>
        </>
      }
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <AppText color="textMuted" align="center" style={styles.emptyText}>
              {t('calendar.emptyDay')}
            </AppText>
          )}
        </QueryView>
      }
    />
  )
}

const useStyles = createStylesHook((colors) => ({
  grid: { paddingHorizontal: 6, paddingBottom: SPACING.xs },
  markers: { height: 9, paddingTop: 1, flexDirection: 'row', gap: 3 },
  eventMarker: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: colors.primary },
  taskMarker: { width: 6, height: 6, borderRadius: 1, backgroundColor: colors.warning },
  selectedMarker: { backgroundColor: colors.onPrimary },
  dayHeading: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  emptyText: { padding: SPACING.xl },
}))
