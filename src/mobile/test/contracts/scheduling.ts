import { expect } from 'vitest'
import { collectEvents } from './device.ts'

export const REMINDER = {
  id: 'task:1',
  title: 'مراجعة <b> R&D',
  body: 'موعدها غدًا',
  url: 'tadween://tasks',
  channelName: 'التذكيرات',
}

export const CALENDAR_EVENT = {
  deviceEventId: null,
  title: 'اجتماع اللجنة',
  location: null,
  start: '2027-03-15T07:00:00Z',
  end: '2027-03-15T08:00:00Z',
  timeZone: 'Asia/Riyadh',
  isAllDay: false,
}

export function testNotifications(test) {
  test('lists, replaces and cancels by id', async ({ notifications }) => {
    const fireAtMs = Date.now() + 3_600_000
    await notifications.schedule({ ...REMINDER, title: 'Old', fireAtMs: fireAtMs + 60_000 })
    await notifications.schedule({ ...REMINDER, fireAtMs })
    expect(await notifications.listScheduled()).toEqual([{ ...REMINDER, fireAtMs }])
    await notifications.cancel(REMINDER.id)
    expect(await notifications.listScheduled()).toEqual([])
  })

  for (const delayMs of [-60_000, 1500]) {
    test(`shows a notification due in ${delayMs} ms`, async (services, harness) => {
      const { notifications, permissions } = services
      await permissions.request('notifications')
      await notifications.schedule({ ...REMINDER, fireAtMs: Date.now() + 3_600_000 })
      await notifications.schedule({ ...REMINDER, fireAtMs: Date.now() + delayMs })
      await harness.waitUntil(() => expect(harness.listShownNotificationIds()).toEqual(['task:1']))
      expect(await notifications.listScheduled()).toEqual([])
    })
  }

  test('delivers the URL of a tap, and cancels a shown notification', async (services, harness) => {
    const { notifications, permissions } = services
    const urls = collectEvents(notifications.subscribeToTaps)
    await permissions.request('notifications')
    await notifications.show(REMINDER)
    harness.tapNotification(REMINDER.id)
    expect(urls).toEqual([REMINDER.url])
    expect(await notifications.getInitialUrl()).toBeNull()
    await notifications.cancel(REMINDER.id)
    expect(harness.listShownNotificationIds()).toEqual([])
  })
}

export function testCalendar(test) {
  test('needs the permission', async ({ calendar }) => {
    await expect(calendar.saveEvent(CALENDAR_EVENT)).rejects.toThrow()
  })

  test('updates the event that it saved', async ({ calendar, permissions }, harness) => {
    await permissions.request('calendar')
    const deviceEventId = await calendar.saveEvent({ ...CALENDAR_EVENT, title: 'Old' })
    expect(await calendar.saveEvent({ ...CALENDAR_EVENT, deviceEventId })).toBe(deviceEventId)
    expect(await harness.readCalendarEvent(deviceEventId)).toEqual({
      title: CALENDAR_EVENT.title,
      startMs: Date.parse(CALENDAR_EVENT.start),
    })
  })

  test('creates the event when the earlier one is gone', async (services, harness) => {
    await services.permissions.request('calendar')
    const id = await services.calendar.saveEvent({ ...CALENDAR_EVENT, deviceEventId: '404' })
    expect(await harness.readCalendarEvent(id)).toMatchObject({ title: CALENDAR_EVENT.title })
  })
}
