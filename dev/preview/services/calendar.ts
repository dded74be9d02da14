import { createId } from '@tadween/domain/ids.ts'
import { toCalendarDate } from '@tadween/domain/time/zonedTime.ts'
import type {
  CalendarService,
  DeviceCalendarEvent,
} from '@tadween/mobile/platform/services/scheduling.ts'
import type { DateTime } from 'ics'
import { downloadFile } from '../downloadFile.ts'
import { deviceStore } from '../simulator/deviceState.ts'

function toIcsDateTime(instant: string, { isAllDay, timeZone }: DeviceCalendarEvent): DateTime {
  if (!isAllDay) return Date.parse(instant)
  const date = new Date(toCalendarDate(instant, timeZone))
  return [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()]
}

/** Downloads an .ics file. The same UID with a higher SEQUENCE updates the imported event. */
export const calendar: CalendarService = {
  async saveEvent(event) {
    const { createEvent } = await import('ics')
    const { permissions, calendarSaveCounts } = deviceStore.getState()
    if (permissions.calendar !== 'granted') {
      throw new Error(`The calendar permission is "${permissions.calendar}".`)
    }
    const uid = event.deviceEventId ?? createId()
    const sequence = calendarSaveCounts[uid] ?? 0
    const { error, value } = createEvent({
      productId: 'Tadween',
      uid,
      sequence,
      title: event.title,
      location: event.location ?? undefined,
      start: toIcsDateTime(event.start, event),
      end: toIcsDateTime(event.end, event),
    })
    if (value === null) throw error
    downloadFile(value, `${event.title}.ics`, 'text/calendar')
    deviceStore.setState({ calendarSaveCounts: { ...calendarSaveCounts, [uid]: sequence + 1 } })
    return uid
  },
}
