import type { CalendarEvent } from '../records/calendarEvent.ts'
import { addCalendarDays, toCalendarDate, toClockTime, toInstant } from '../time/zonedTime.ts'

export const DAY_MINUTES = 24 * 60

export type EventTimes = Pick<CalendarEvent, 'start' | 'end' | 'timeZone' | 'isAllDay'>

/** A timed event falls on the viewer's days. An all-day event keeps its dates in every time zone. */
export function getEventDates(event: EventTimes, viewerTimeZone: string) {
  const timeZone = event.isAllDay ? event.timeZone : viewerTimeZone
  const startMs = Date.parse(event.start)
  return {
    firstDate: toCalendarDate(startMs, timeZone),
    lastDate: toCalendarDate(Math.max(startMs, Date.parse(event.end) - 1), timeZone),
  }
}

/** Returns the events of each of `dates`, in the same order. */
export function groupEventsByDate<Event extends EventTimes>(
  events: Event[],
  dates: string[],
  timeZone: string
): Event[][] {
  const allDayDates = events.map((event) =>
    event.isAllDay ? getEventDates(event, timeZone) : null
  )
  return dates.map((date) => {
    const dayStart = toInstant(date, '00:00', timeZone).toISOString()
    const dayEnd = toInstant(addCalendarDays(date, 1), '00:00', timeZone).toISOString()
    return events.filter(({ start, end }, index) => {
      const range = allDayDates[index]
      return range
        ? range.firstDate <= date && date <= range.lastDate
        : start < dayEnd && (end > dayStart || start === dayStart)
    })
  })
}

/** The wall-clock minute of `instant` on `date`, limited to that day. */
export function getMinuteOfDay(instant: string | number, date: string, timeZone: string): number {
  const instantDate = toCalendarDate(instant, timeZone)
  if (instantDate !== date) return instantDate < date ? 0 : DAY_MINUTES
  const [hour = 0, minute = 0] = toClockTime(instant, timeZone).split(':').map(Number)
  return hour * 60 + minute
}

export interface EventBlock<Event> {
  event: Event
  startMin: number
  endMin: number
  columnIndex: number
  columnCount: number
}

/** Positions one day's timed events so that those that overlap on screen stand side by side. */
export function layOutEvents<Event extends EventTimes>(
  events: Event[],
  date: string,
  timeZone: string,
  minLengthMin: number
): EventBlock<Event>[] {
  const blocks = events
    .filter((event) => !event.isAllDay)
    .map((event) => {
      const startMin = Math.min(
        getMinuteOfDay(event.start, date, timeZone),
        DAY_MINUTES - minLengthMin
      )
      const endMin = Math.max(getMinuteOfDay(event.end, date, timeZone), startMin + minLengthMin)
      return { event, startMin, endMin, columnIndex: 0, columnCount: 1 }
    })
    .sort((first, second) => first.startMin - second.startMin || second.endMin - first.endMin)

  let cluster: EventBlock<Event>[] = []
  let columnEndsMin: number[] = []
  for (const block of blocks) {
    if (columnEndsMin.every((endMin) => endMin <= block.startMin)) {
      cluster = []
      columnEndsMin = []
    }
    const freeColumnIndex = columnEndsMin.findIndex((endMin) => endMin <= block.startMin)
    block.columnIndex = freeColumnIndex === -1 ? columnEndsMin.length : freeColumnIndex
    columnEndsMin[block.columnIndex] = block.endMin
    cluster.push(block)
    for (const member of cluster) member.columnCount = columnEndsMin.length
  }
  return blocks
}
