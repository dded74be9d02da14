import { formatCalendarDate, formatHijriDate } from '@tadween/domain/time/format.ts'
import { addCalendarDays } from '@tadween/domain/time/zonedTime.ts'
import { useTranslation } from 'react-i18next'
import { listWeekDates } from '#src/components/MonthGrid.tsx'
import { PeriodHeader } from '#src/components/PeriodHeader.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { formatFullDate } from './calendarText.ts'

/** Drops the month and year from the first date where the last repeats them: "3 – 9 January 2027". */
function formatCompactRange(dates: string[], formatDate: (date: string) => string): string {
  const [firstDay, ...firstRest] = formatDate(dates[0] ?? '').split(' ')
  const lastText = formatDate(dates.at(-1) ?? '')
  const firstWords = lastText.endsWith(` ${firstRest.join(' ')}`)
    ? [firstDay]
    : [firstDay, ...firstRest.slice(0, -1)]
  return `${firstWords.join(' ')} – ${lastText}`
}

export function DayRangeHeader({
  date,
  view,
  onChange,
}: {
  date: string
  view: 'day' | 'week'
  onChange: (date: string) => void
}) {
  const { t } = useTranslation()
  const language = useLanguage()
  const isWeek = view === 'week'
  const dates = isWeek ? listWeekDates(date, language) : [date]
  return (
    <PeriodHeader
      title={
        isWeek
          ? formatCompactRange(dates, (day) => formatCalendarDate(day, language))
          : formatFullDate(date, language)
      }
      hijriTitle={
        isWeek
          ? formatCompactRange(dates, (day) => formatHijriDate(day, language))
          : formatHijriDate(date, language)
      }
      previousLabel={t(`calendar.previous.${view}`)}
      nextLabel={t(`calendar.next.${view}`)}
      onStep={(step) => onChange(addCalendarDays(date, step * dates.length))}
    />
  )
}
