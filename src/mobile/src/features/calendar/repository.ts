import type { CalendarEvent } from '@tadween/domain/records/calendarEvent.ts'
import type { Scope } from '#src/db/database.ts'
import { findDeletionTime, findRecord, saveRecord } from '#src/db/records.ts'

/** An event that the user edited or deleted is left as it is. */
export async function storeGeneratedEvents(
  scope: Scope,
  recordingId: string,
  generatedEvents: CalendarEvent[]
): Promise<void> {
  for (const event of generatedEvents) {
    const storedEvent = await findRecord(scope, 'event', event.id)
    if (storedEvent?.isEdited || (await findDeletionTime(scope, 'event', event.id))) continue
    await saveRecord(scope, 'event', { ...event, recordingId })
  }
}
