import type * as Library from 'react-native-calendar-events'
import { requestPermission } from './permissions.ts'
import { defineState, phone, type Double } from './phone.ts'

export const deviceCalendar = defineState(() => ({
  calendars: [
    { id: '1', allowsModifications: false, isPrimary: true },
    { id: '2', allowsModifications: true, isPrimary: false },
  ],
  events: new Map<string, Library.CalendarEventWritable & { title: string }>(),
}))

function getAuthorization(): Library.AuthorizationStatus {
  const status = phone.permissions.get('calendar')
  if (status === 'blocked') return phone.os === 'ios' ? 'denied' : 'restricted'
  return status ? 'authorized' : 'undetermined'
}

export const calendarEvents = {
  checkPermissions: async () => getAuthorization(),
  async requestPermissions() {
    requestPermission('calendar')
    return getAuthorization()
  },
  findCalendars: async () => deviceCalendar.calendars,
  findEventById: async (id) => (deviceCalendar.events.has(id) ? { id } : null),
  async saveEvent(title, details) {
    const { calendars, events } = deviceCalendar
    const calendar = calendars.find(({ id }) => id === (details.calendarId ?? '1'))
    if (getAuthorization() !== 'authorized') throw new Error('unauthorized to access calendar')
    if (!calendar?.allowsModifications) throw new Error('The calendar is read-only')
    if (!/\.\d{3}Z$/.test(details.startDate)) throw new Error('Unparseable date')
    if ('id' in details && !events.has(String(details.id))) throw new Error('No such event')
    const id = details.id ?? crypto.randomUUID()
    events.set(id, { ...details, title })
    return id
  },
} satisfies Double<Omit<typeof Library.default, 'prototype'>>
