import { z } from 'zod'
import { calendarDateSchema, clockTimeSchema } from '../primitives.ts'
import { calendarEventSchema, type CalendarEvent } from '../records/calendarEvent.ts'
import { addCalendarDays, toCalendarDate, toClockTime, toInstant } from '../time/zonedTime.ts'

const eventFieldsSchema = calendarEventSchema
  .pick({ timeZone: true, isAllDay: true, reminderMin: true })
  .extend({
    title: z.string().trim().min(1),
    location: z.string().trim(),
    startDate: calendarDateSchema,
    startTime: clockTimeSchema,
    /** Inclusive for an all-day event. */
    endDate: calendarDateSchema,
    endTime: clockTimeSchema,
  })

export type EventForm = z.infer<typeof eventFieldsSchema>

export const eventFormSchema = eventFieldsSchema.refine(
  (form) => {
    const { start, end } = getFormInterval(form)
    return start < end
  },
  { path: ['endDate'], message: 'end must be later than start' }
)

function getFormInterval({
  isAllDay,
  startDate,
  startTime,
  endDate,
  endTime,
  timeZone,
}: EventForm) {
  return {
    start: toInstant(startDate, isAllDay ? '00:00' : startTime, timeZone),
    end: isAllDay
      ? toInstant(addCalendarDays(endDate, 1), '00:00', timeZone)
      : toInstant(endDate, endTime, timeZone),
  }
}

export function toEventForm({
  title,
  location,
  start,
  end,
  timeZone,
  isAllDay,
  reminderMin,
}: CalendarEvent): EventForm {
  return {
    title,
    location: location ?? '',
    timeZone,
    isAllDay,
    reminderMin,
    startDate: toCalendarDate(start, timeZone),
    startTime: isAllDay ? '09:00' : toClockTime(start, timeZone),
    endDate: toCalendarDate(Date.parse(end) - (isAllDay ? 1 : 0), timeZone),
    endTime: isAllDay ? '10:00' : toClockTime(end, timeZone),
  }
}

export function applyEventForm(event: CalendarEvent, form: EventForm): CalendarEvent {
  const { title, location, isAllDay, reminderMin } = form
  const { start, end } = getFormInterval(form)
  return {
    ...event,
    title,
    location: location || null,
    isAllDay,
    reminderMin,
    start: start.toISOString(),
    end: end.toISOString(),
    isEdited: true,
  }
}

/** The end that keeps the event's length when its start changes. */
export function getShiftedEnd(
  form: EventForm,
  startChange: Partial<Pick<EventForm, 'startDate' | 'startTime'>>
) {
  const timedForm = { ...form, isAllDay: false }
  const { start, end } = getFormInterval(timedForm)
  const endMs =
    getFormInterval({ ...timedForm, ...startChange }).start.getTime() +
    Math.max(0, end.getTime() - start.getTime())
  return {
    endDate: toCalendarDate(endMs, form.timeZone),
    endTime: toClockTime(endMs, form.timeZone),
  }
}
