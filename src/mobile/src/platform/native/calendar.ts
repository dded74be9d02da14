import { toCalendarDate, toInstant } from '@tadween/domain/time/zonedTime.ts'
import { Platform } from 'react-native'
import CalendarEvents from 'react-native-calendar-events'
import {
  NoWritableCalendarError,
  type CalendarService,
  type DeviceCalendarEvent,
} from '#src/platform/services/scheduling.ts'
import { device } from './device.ts'

function getInterval({ start, end, timeZone, isAllDay }: DeviceCalendarEvent) {
  if (!isAllDay) return { startMs: Date.parse(start), endMs: Date.parse(end), timeZone }
  // Android stores all-day events between UTC midnights. EventKit reads them in the device's zone,
  // and includes the day on which the end falls.
  const isIos = Platform.OS === 'ios'
  const storedTimeZone = isIos ? device.getTimeZone() : 'UTC'
  const toMidnightMs = (instant: string) =>
    toInstant(toCalendarDate(instant, timeZone), '00:00', storedTimeZone).getTime()
  const startMs = toMidnightMs(start)
  const endMs = Math.max(startMs, toMidnightMs(end) - (isIos ? 1000 : 0))
  return { startMs, endMs, timeZone: storedTimeZone }
}

/** Without a `calendarId`, Android writes to calendar 1, which may be absent or read-only. */
async function findWritableCalendarId(): Promise<string> {
  const calendars = await CalendarEvents.findCalendars()
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications)
  const target = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0]
  if (target) return target.id
  throw new NoWritableCalendarError(`None of the ${calendars.length} calendars is writable.`)
}

export const calendar: CalendarService = {
  async saveEvent(event) {
    const existingEvent = event.deviceEventId
      ? await CalendarEvents.findEventById(event.deviceEventId)
      : null
    const { startMs, endMs, timeZone } = getInterval(event)
    return CalendarEvents.saveEvent(event.title, {
      ...(existingEvent && { id: existingEvent.id }),
      calendarId: existingEvent?.calendar?.id ?? (await findWritableCalendarId()),
      startDate: new Date(startMs).toISOString(),
      endDate: new Date(endMs).toISOString(),
      timeZone,
      allDay: event.isAllDay,
      location: event.location ?? '',
    })
  },
}
