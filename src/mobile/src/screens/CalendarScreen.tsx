import { useNavigation } from '@react-navigation/native'
import { toInstant } from '@tadween/domain/time/zonedTime.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTimeZone } from '#src/app/deviceState.ts'
import { useToday } from '#src/app/useClock.ts'
import { Button, IconButton } from '#src/components/Button.tsx'
import { MonthHeader } from '#src/components/PeriodHeader.tsx'
import { Screen, ScreenToolbar } from '#src/components/Screen.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { DayRangeHeader } from '#src/features/calendar/DayRangeHeader.tsx'
import { MonthView } from '#src/features/calendar/MonthView.tsx'
import { TimeGridView } from '#src/features/calendar/TimeGridView.tsx'

const VIEWS = ['day', 'week', 'month'] as const

export function CalendarScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeZone = useTimeZone()
  const today = useToday()
  const [view, setView] = useState<(typeof VIEWS)[number]>('month')
  /** Null follows today. */
  const [chosenDate, setChosenDate] = useState<string | null>(null)
  const date = chosenDate ?? today

  function openDay(day: string) {
    setChosenDate(day)
    setView('day')
  }

  function createEvent() {
    navigation.navigate(
      'EventEditor',
      date === today ? undefined : { start: toInstant(date, '09:00', timeZone).toISOString() }
    )
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.Calendar')}
      actions={
        <>
          <Button
            variant="plain"
            size="compact"
            label={t('common.today')}
            onPress={() => setChosenDate(null)}
          />
          <IconButton
            variant="primary"
            icon="plus"
            label={t('calendar.add')}
            onPress={createEvent}
          />
        </>
      }
    >
      <ScreenToolbar>
        <SegmentedControl
          role="tab"
          label={t('common.tabs.Calendar')}
          value={view}
          options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          onChange={setView}
        />
        {view === 'month' ? (
          <MonthHeader date={date} onChange={setChosenDate} />
        ) : (
          <DayRangeHeader date={date} view={view} onChange={setChosenDate} />
        )}
      </ScreenToolbar>
      {view === 'month' ? (
        <MonthView selectedDate={date} today={today} onSelect={setChosenDate} />
      ) : (
        <TimeGridView
          selectedDate={date}
          today={today}
          isWeek={view === 'week'}
          onOpenDay={openDay}
        />
      )}
    </Screen>
  )
}
