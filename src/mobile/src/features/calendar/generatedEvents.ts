import { getFollowUpDateId, matchFollowUps } from '@tadween/domain/calendar/followUps.ts'
import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import { eq } from 'drizzle-orm'
import { deleteRecordAutomatically, isDeletedByUser } from '#src/db/automaticDeletions.ts'
import type { Scope } from '#src/db/database.ts'
import { deleteRecord, findRecord, listRecords, saveRecord } from '#src/db/records.ts'
import { events } from '#src/db/schema.ts'

function isFollowUp({ kind }: CalendarEvent): boolean {
  return kind === 'follow_up'
}

/** Returns `generatedFollowUps` under their ids on the phone, without those that the user deleted. */
async function resolveFollowUps(
  scope: Scope,
  storedFollowUps: CalendarEvent[],
  generatedFollowUps: CalendarEvent[]
): Promise<CalendarEvent[]> {
  const storedDateIds = new Set(storedFollowUps.map(getFollowUpDateId))
  const candidates: CalendarEvent[] = []
  for (const event of generatedFollowUps) {
    const dateId = getFollowUpDateId(event)
    // Undoing `deleteEvent` restores the event but leaves its second tombstone.
    if (storedDateIds.has(dateId) || !(await isDeletedByUser(scope, 'event', dateId)))
      candidates.push(event)
  }

  const matches = matchFollowUps(storedFollowUps, candidates)
  const followUps: CalendarEvent[] = []
  for (const [index, event] of candidates.entries()) {
    const storedId = matches[index]?.id
    // Stored data can hold a follow-up's tombstone under the id from the result.
    if (storedId || !(await isDeletedByUser(scope, 'event', event.id)))
      followUps.push({ ...event, id: storedId ?? getFollowUpDateId(event) })
  }
  return followUps
}

/** Replaces a recording's events, except those that the user edited or deleted. */
export async function storeGeneratedEvents(
  scope: Scope,
  recordingId: string,
  generatedEvents: CalendarEvent[]
): Promise<void> {
  const storedEvents = await listRecords(scope, 'event', eq(events.recordingId, recordingId))
  const currentEvents = await resolveFollowUps(
    scope,
    storedEvents.filter(isFollowUp),
    generatedEvents.filter(isFollowUp)
  )
  for (const event of generatedEvents) {
    if (!isFollowUp(event) && !(await isDeletedByUser(scope, 'event', event.id)))
      currentEvents.push(event)
  }

  for (const event of currentEvents) {
    if (!storedEvents.some(({ id, isEdited }) => id === event.id && isEdited))
      await saveRecord(scope, 'event', event)
  }
  for (const { id, isEdited } of storedEvents) {
    if (!isEdited && !currentEvents.some((event) => event.id === id))
      await deleteRecordAutomatically(scope, 'event', id)
  }
}

/** A follow-up keeps its id when its date changes, so its current date gets a tombstone too. */
export async function deleteEvent(scope: Scope, event: CalendarEvent): Promise<void> {
  await deleteRecord(scope, 'event', event.id)
  if (!isFollowUp(event) || !event.recordingId) return
  const dateId = getFollowUpDateId(event)
  if (dateId !== event.id && !(await findRecord(scope, 'event', dateId)))
    await deleteRecord(scope, 'event', dateId)
}
