import { computeReminders } from '@tadween/domain/rules/reminders.ts'
import { addCalendarDays } from '@tadween/domain/time/zonedTime.ts'
import { beforeEach, expect, it, vi } from 'vitest'
import { reconcileNotifications } from './reconcileNotifications.ts'

const EVENT = {
  id: 'event',
  kind: 'manual',
  title: 'Council',
  start: '2027-03-15T07:00:00.000Z',
  end: '2027-03-15T08:00:00.000Z',
  timeZone: 'Asia/Riyadh',
  isAllDay: false,
  reminderMin: null,
}
const TASK = { id: 'task', title: 'Report', due: '2027-03-15', status: 'open', reminderAt: null }
let scheduled
let notifications

beforeEach(() => {
  scheduled = new Map()
  notifications = {
    listScheduled: async () => [...scheduled.values()],
    schedule: vi.fn(async (notification) => scheduled.set(notification.id, notification)),
    cancel: async (id) => scheduled.delete(id),
  }
})

async function runReconciliation({
  tasks = [],
  events = [],
  timeZone = 'Asia/Riyadh',
  now = '2027-03-01',
}) {
  const reminders = computeReminders({
    tasks,
    events,
    reminderLeadMin: 15,
    timeZone,
    nowMs: Date.parse(now),
  })
  await reconcileNotifications(
    notifications,
    reminders,
    { t: (key) => key, language: 'en', timeZone },
    false
  )
  return Object.fromEntries(
    [...scheduled].map(([id, { fireAtMs }]) => [id, new Date(fireAtMs).toISOString()])
  )
}

it("keeps an event's instant and moves a task's to local time after travel", async () => {
  await runReconciliation({ tasks: [TASK], events: [EVENT] })
  expect(
    await runReconciliation({ tasks: [TASK], events: [EVENT], timeZone: 'America/Chicago' })
  ).toEqual({ event: '2027-03-15T06:45:00.000Z', task: '2027-03-15T13:45:00.000Z' })
})

it('schedules the earliest 50 of 100 reminders, and later ones as those fire', async () => {
  const dues = Array.from({ length: 100 }, (_, index) => addCalendarDays('2027-03-15', index))
  const tasks = dues.map((due) => ({ ...TASK, id: due, due })).reverse()
  expect(Object.keys(await runReconciliation({ tasks }))).toEqual(dues.slice(0, 50))

  dues.slice(0, 10).forEach((id) => scheduled.delete(id))
  expect(Object.keys(await runReconciliation({ tasks, now: dues[10] }))).toEqual(dues.slice(10, 60))
  expect(notifications.schedule).toHaveBeenCalledTimes(60)
})

it('cancels the reminder of a completed task and leaves a late one to fire', async () => {
  await runReconciliation({ tasks: [TASK], events: [EVENT] })
  const result = await runReconciliation({
    tasks: [{ ...TASK, status: 'done' }],
    events: [EVENT],
    now: '2027-03-15T06:46:00Z',
  })
  expect(Object.keys(result)).toEqual(['event'])
})
