import { getEventDates, type EventTimes } from '@tadween/domain/calendar/calendarDays.ts'
import type { Language } from '@tadween/domain/language.ts'
import { formatCalendarDate, formatClockTime } from '@tadween/domain/time/format.ts'
import { addCalendarDays, toClockTime } from '@tadween/domain/time/zonedTime.ts'
import type { TFunction } from 'i18next'

export function formatFullDate(date: string, language: Language): string {
  return formatCalendarDate(date, language, 'EEEE d MMMM yyyy')
}

export function formatRelativeDate(
  date: string,
  today: string,
  language: Language,
  t: TFunction
): string {
  if (date === today) return t('common.today')
  if (date === addCalendarDays(today, 1)) return t('common.tomorrow')
  if (date === addCalendarDays(today, -1)) return t('common.yesterday')
  return formatCalendarDate(
    date,
    language,
    date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'd MMMM yyyy'
  )
}

function formatRange(first: string, last: string): string {
  return first === last ? first : `${first} – ${last}`
}

export function formatEventDates(
  event: EventTimes,
  timeZone: string,
  formatDate: (date: string) => string
): string {
  const { firstDate, lastDate } = getEventDates(event, timeZone)
  return formatRange(formatDate(firstDate), formatDate(lastDate))
}

export function formatEventTimes(
  event: EventTimes,
  timeZone: string,
  language: Language,
  t: TFunction
): string {
  const formatTime = (instant: string) => formatClockTime(toClockTime(instant, timeZone), language)
  return event.isAllDay
    ? t('calendar.allDay')
    : formatRange(formatTime(event.start), formatTime(event.end))
}
