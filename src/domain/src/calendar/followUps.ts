import { deriveId } from '../ids.ts'
import { matchItems, type MatchCandidate } from '../minutes/matchItems.ts'
import type { CalendarEvent } from '../records/calendarEvent.ts'
import { toCalendarDate } from '../time/zonedTime.ts'

/**
 * A result has at most one follow-up per date. Its own ids derive from the index in the result,
 * which changes when a re-run drops or adds an earlier follow-up.
 */
export function getFollowUpDateId({ recordingId, start, timeZone }: CalendarEvent): string {
  return deriveId('event', recordingId ?? '', 'follow_up', toCalendarDate(start, timeZone))
}

function toMatchCandidate(event: CalendarEvent, id: string): MatchCandidate {
  // The date is one token, so only equal dates are similar.
  const text = toCalendarDate(event.start, event.timeZone).replace(/-/g, '')
  return { id, text, sourceRange: event.sourceRange ?? undefined }
}

/** Returns the stored counterpart of each of `generatedFollowUps`: by id, then source, then date. */
export function matchFollowUps(
  storedFollowUps: CalendarEvent[],
  generatedFollowUps: CalendarEvent[]
): (CalendarEvent | undefined)[] {
  const matches = matchItems(
    'events',
    storedFollowUps.map((event) => toMatchCandidate(event, event.id)),
    generatedFollowUps.map((event) => toMatchCandidate(event, getFollowUpDateId(event)))
  )
  return generatedFollowUps.map((_, index) => storedFollowUps[matches.get(index) ?? -1])
}
