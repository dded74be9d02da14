import { groupEventsByDate } from '@tadween/domain/calendar/calendarDays.ts'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import type { Task } from '@tadween/domain/records/task.ts'
import { addCalendarDays } from '@tadween/domain/time/zonedTime.ts'
import { and, count, eq, gt, inArray, lt } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { listRecords } from '#src/db/records.ts'
import { events, tasks } from '#src/db/schema.ts'

export interface CalendarDay {
  date: string
  events: CalendarEvent[]
  tasks: Task[]
}

/** The bounds are in UTC and a day wider on each side, which covers every time zone. */
function matchEventsNear({ ownerId }: Scope, dates: string[]) {
  const [firstDate = '', lastDate = firstDate] = [dates[0], dates.at(-1)]
  return and(
    eq(events.ownerId, ownerId),
    gt(events.end, addCalendarDays(firstDate, -1)),
    lt(events.start, addCalendarDays(lastDate, 2))
  )
}

/** `dates` are consecutive. */
export async function listCalendarDays(
  scope: Scope,
  dates: string[],
  timeZone: string
): Promise<CalendarDay[]> {
  const nearbyEvents = await scope.orm
    .select()
    .from(events)
    .where(matchEventsNear(scope, dates))
    .orderBy(events.start)
  const dueTasks = await listRecords(scope, 'task', inArray(tasks.due, dates))
  const eventsByDay = groupEventsByDate(nearbyEvents, dates, timeZone)
  return dates.map((date, index) => ({
    date,
    events: eventsByDay[index] ?? [],
    tasks: dueTasks.filter((task) => task.due === date),
  }))
}

export async function countCalendarItems(scope: Scope, dates: string[], timeZone: string) {
  const eventTimes = await scope.orm
    .select({
      start: events.start,
      end: events.end,
      timeZone: events.timeZone,
      isAllDay: events.isAllDay,
    })
    .from(events)
    .where(matchEventsNear(scope, dates))
  const taskCounts = await scope.orm
    .select({ due: tasks.due, taskCount: count() })
    .from(tasks)
    .where(and(eq(tasks.ownerId, scope.ownerId), inArray(tasks.due, dates)))
    .groupBy(tasks.due)
  const eventsByDay = groupEventsByDate(eventTimes, dates, timeZone)
  return Object.fromEntries(
    dates.map((date, index) => [
      date,
      {
        eventCount: eventsByDay[index]?.length ?? 0,
        taskCount: taskCounts.find(({ due }) => due === date)?.taskCount ?? 0,
      },
    ])
  )
}
