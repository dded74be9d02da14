import type { Language } from '@tadween/domain/language.ts'
import type { computeReminders, Reminder } from '@tadween/domain/rules/reminders.ts'
import type { TFunction } from 'i18next'
import {
  formatEventDates,
  formatEventTimes,
  formatFullDate,
} from '#src/features/calendar/calendarText.ts'
import { LINK_PREFIX } from '#src/navigation/linking.ts'
import type {
  NotificationService,
  ScheduledNotification,
} from '#src/platform/services/scheduling.ts'

interface TextContext {
  t: TFunction
  language: Language
  timeZone: string
}

function createNotification(
  reminder: Reminder,
  { t, language, timeZone }: TextContext
): ScheduledNotification {
  const { id, fireAtMs } = reminder
  const common = { id, fireAtMs, channelName: t('reminders.title') }
  const formatDate = (date: string) => formatFullDate(date, language)
  if ('task' in reminder) {
    const { title, due } = reminder.task
    return {
      ...common,
      title,
      body: due ? t('reminders.taskDue', { date: formatDate(due) }) : '',
      url: `${LINK_PREFIX}task/${id}`,
    }
  }
  const { event } = reminder
  const body = `${formatEventDates(event, timeZone, formatDate)} · ${formatEventTimes(event, timeZone, language, t)}`
  return { ...common, title: event.title, body, url: `${LINK_PREFIX}events/${id}` }
}

/** Changes only the notifications that differ, unless `replacesAll` is true. */
export async function reconcileNotifications(
  notifications: NotificationService,
  { upcoming, active }: ReturnType<typeof computeReminders>,
  textContext: TextContext,
  replacesAll: boolean
): Promise<void> {
  const scheduledNotifications = await notifications.listScheduled()
  for (const { id, fireAtMs } of scheduledNotifications) {
    // The system can deliver a notification late, so one that is already due is left to fire.
    const isAboutToFire = active.some(
      (reminder) => reminder.id === id && reminder.fireAtMs === fireAtMs
    )
    if (!isAboutToFire && !upcoming.some((reminder) => reminder.id === id))
      await notifications.cancel(id)
  }
  for (const reminder of upcoming) {
    const expected = createNotification(reminder, textContext)
    const isScheduled = scheduledNotifications.some((scheduled) =>
      (['id', 'fireAtMs', 'title', 'body'] as const).every(
        (key) => scheduled[key] === expected[key]
      )
    )
    if (replacesAll || !isScheduled) await notifications.schedule(expected)
  }
}
