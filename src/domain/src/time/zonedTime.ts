import { parseDate, parseDateTime } from '@internationalized/date'
import { millisecondsInDay } from 'date-fns/constants'
import { getUtcOffsetMs } from './utcOffset.ts'

type Instant = Date | string | number

function formatWallClock(instant: Instant, timeZone: string): string {
  const instantMs = new Date(instant).getTime()
  return new Date(instantMs + getUtcOffsetMs(instantMs, timeZone)).toISOString()
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toCalendarDate(instant: Instant, timeZone: string): string {
  return formatWallClock(instant, timeZone).slice(0, 10)
}

/** The `HH:mm` time of `instant` in `timeZone`. */
export function toClockTime(instant: Instant, timeZone: string): string {
  return formatWallClock(instant, timeZone).slice(11, 16)
}

/** A time that a daylight-saving change skips moves forward; a repeated one takes the earlier. */
export function toInstant(calendarDate: string, clockTime: string, timeZone: string): Date {
  const wallClockMs = parseDateTime(`${calendarDate}T${clockTime}`).toDate('UTC').getTime()
  const previousOffsetMs = getUtcOffsetMs(wallClockMs - millisecondsInDay, timeZone)
  const isValidOffset = (offsetMs: number) =>
    getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs
  if (isValidOffset(previousOffsetMs)) return new Date(wallClockMs - previousOffsetMs)
  const nextOffsetMs = getUtcOffsetMs(wallClockMs + millisecondsInDay, timeZone)
  return new Date(wallClockMs - (isValidOffset(nextOffsetMs) ? nextOffsetMs : previousOffsetMs))
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return parseDate(calendarDate).add({ days: dayCount }).toString()
}

/** A day that the resulting month lacks becomes its last day. */
export function addCalendarMonths(calendarDate: string, monthCount: number): string {
  return parseDate(calendarDate).add({ months: monthCount }).toString()
}

/** 0 is Sunday. */
export function getWeekdayIndex(calendarDate: string): number {
  return new Date(`${calendarDate}T00:00:00Z`).getUTCDay()
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone })
    return true
  } catch {
    return false
  }
}
