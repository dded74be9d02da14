import { addCalendarDays } from '@tadween/domain/time/zonedTime.ts'
import { and, eq, gt, gte, isNotNull, isNull, lt, ne, or } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { events, tasks } from '#src/db/schema.ts'

/** Tasks that were due well before `now` are only counted, since their reminders have all passed. */
export async function readReminderSources({ orm, ownerId }: Scope, now: string) {
  const isPending = and(eq(tasks.ownerId, ownerId), ne(tasks.status, 'done'))
  const earliestDue = addCalendarDays(now.slice(0, 10), -1)
  return {
    earlierTaskCount: await orm.$count(
      tasks,
      and(isPending, lt(tasks.due, earliestDue), isNull(tasks.reminderAt))
    ),
    tasks: await orm
      .select({
        id: tasks.id,
        title: tasks.title,
        due: tasks.due,
        status: tasks.status,
        reminderAt: tasks.reminderAt,
      })
      .from(tasks)
      .where(and(isPending, or(gte(tasks.due, earliestDue), isNotNull(tasks.reminderAt)))),
    events: await orm
      .select({
        id: events.id,
        kind: events.kind,
        title: events.title,
        start: events.start,
        end: events.end,
        timeZone: events.timeZone,
        isAllDay: events.isAllDay,
        reminderMin: events.reminderMin,
      })
      .from(events)
      .where(and(eq(events.ownerId, ownerId), gt(events.end, now))),
  }
}
