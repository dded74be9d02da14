import { getFollowUpEventId, getMeetingEventId } from '@tadween/domain/ids.ts'
import type { LocalizedText } from '@tadween/domain/language.ts'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import { addCalendarDays, toInstant } from '@tadween/domain/time/zonedTime.ts'
import type { StepContext } from '../analysisTypes.ts'
import { createTitle } from './createTitle.ts'

const FOLLOW_UP_DURATION_MS = 60 * 60 * 1000
const FOLLOW_UP_LABEL: LocalizedText = { ar: 'متابعة', en: 'Follow-up' }

export function createCalendarEvents(context: StepContext): CalendarEvent[] {
  const { input, getOutput, endedAt } = context
  const { recordingId, timeZone } = input
  const { title } = createTitle(context)
  const { identity, language } = getOutput('minutes')
  const sharedFields = {
    recordingId,
    timeZone,
    reminderMin: null,
    isEdited: false,
    updatedAt: endedAt,
  }
  const meetingEvent: CalendarEvent = {
    ...sharedFields,
    id: getMeetingEventId(recordingId),
    kind: 'meeting',
    sourceRange: null,
    title,
    location: identity.venue?.value ?? null,
    start: new Date(input.recordedAt).toISOString(),
    end: endedAt,
    isAllDay: false,
  }
  const followUpsByDate = new Map(
    getOutput('summarise').followUps.map((followUp) => [followUp.date, followUp])
  )
  const followUpEvents = [...followUpsByDate.values()].map((followUp, index): CalendarEvent => {
    const start = toInstant(followUp.date, followUp.time ?? '00:00', timeZone)
    const end = followUp.time
      ? new Date(start.getTime() + FOLLOW_UP_DURATION_MS)
      : toInstant(addCalendarDays(followUp.date, 1), '00:00', timeZone)
    return {
      ...sharedFields,
      id: getFollowUpEventId(recordingId, index),
      kind: 'follow_up',
      sourceRange: followUp.sourceRange,
      title: `${FOLLOW_UP_LABEL[language]}: ${followUp.subject ?? title}`,
      location: followUp.venue ?? null,
      start: start.toISOString(),
      end: end.toISOString(),
      isAllDay: !followUp.time,
    }
  })
  return [meetingEvent, ...followUpEvents]
}
