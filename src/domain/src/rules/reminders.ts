import { millisecondsInMinute } from 'date-fns/constants'
import type { CalendarEvent } from '../records/calendarEvent.ts'
import type { Task } from '../records/task.ts'
import { toCalendarDate, toInstant } from '../time/zonedTime.ts'

/** Android allows 50 pending notifications and iOS 64. */
const MAX_SCHEDULED_REMINDERS = 50
/** The local time from which the reminder of a due date or an all-day event counts back. */
const DAY_START_TIME = '09:00'

export type ReminderTask = Pick<Task, 'id' | 'title' | 'due' | 'status' | 'reminderAt'>
export type ReminderEvent = Pick<
  CalendarEvent,
  'id' | 'kind' | 'title' | 'start' | 'end' | 'timeZone' | 'isAllDay' | 'reminderMin'
>
export type Reminder = { id: string; fireAtMs: number } & (
  { task: ReminderTask } | { event: ReminderEvent }
)

export interface ReminderInput {
  tasks: ReminderTask[]
  events: ReminderEvent[]
  reminderLeadMin: number
  /** Where the user is now. */
  timeZone: string
  nowMs: number
}

/**
 * `upcoming` is what the device should have scheduled, earliest first. `active` is the reminders
 * whose time has come for a task that is not done or an event that has not ended.
 */
export function computeReminders({
  tasks,
  events,
  reminderLeadMin,
  timeZone,
  nowMs,
}: ReminderInput) {
  // Time zone conversion is slow, and many tasks share a date.
  const dayStartsMs = new Map<string, number>()
  function getDayStartMs(date: string): number {
    const dayStartMs = dayStartsMs.get(date) ?? toInstant(date, DAY_START_TIME, timeZone).getTime()
    dayStartsMs.set(date, dayStartMs)
    return dayStartMs
  }

  const reminders: Reminder[] = []
  for (const task of tasks) {
    const { id, due, status, reminderAt } = task
    if (status === 'done') continue
    if (reminderAt) reminders.push({ id, task, fireAtMs: Date.parse(reminderAt) })
    else if (due)
      reminders.push({
        id,
        task,
        fireAtMs: getDayStartMs(due) - reminderLeadMin * millisecondsInMinute,
      })
  }
  for (const event of events) {
    // A `meeting` event is a recording, so it has already taken place.
    if (event.kind === 'meeting' || Date.parse(event.end) <= nowMs) continue
    const startMs = event.isAllDay
      ? getDayStartMs(toCalendarDate(event.start, event.timeZone))
      : Date.parse(event.start)
    reminders.push({
      id: event.id,
      event,
      fireAtMs: startMs - (event.reminderMin ?? reminderLeadMin) * millisecondsInMinute,
    })
  }

  reminders.sort(
    (first, second) => first.fireAtMs - second.fireAtMs || (first.id < second.id ? -1 : 1)
  )
  return {
    upcoming: reminders
      .filter(({ fireAtMs }) => fireAtMs > nowMs)
      .slice(0, MAX_SCHEDULED_REMINDERS),
    active: reminders.filter(({ fireAtMs }) => fireAtMs <= nowMs),
  }
}
