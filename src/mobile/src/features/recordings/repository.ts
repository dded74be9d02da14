import { getMinutesId } from '@tadween/domain/ids.ts'
import { languageSchema } from '@tadween/domain/language.ts'
import { and, desc, eq } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { deleteRecord, findUpdatedAt, type LocalRecord } from '#src/db/records.ts'
import { recordings } from '#src/db/schema.ts'
import { matchSearchQuery } from '#src/db/searchIndex.ts'
import { unlinkRecordingItems } from '#src/features/backup/deletedRecordings.ts'
import { queueJobCancellation, queueMediaDeletion } from '#src/features/processing/jobOutbox.ts'

export type LocalRecording = LocalRecord<'recording'>

/** Newest first. An empty `query` matches every recording. */
export function listRecordings(
  scope: Scope,
  query: string,
  rowCount: number
): Promise<LocalRecording[]> {
  return scope.orm
    .select()
    .from(recordings)
    .where(and(eq(recordings.ownerId, scope.ownerId), matchSearchQuery(query)))
    .orderBy(desc(recordings.createdAt))
    .limit(rowCount)
}

/** Deletes the recording with its transcript, summary and minutes. Tasks and events stay, unlinked. */
export async function deleteRecording(scope: Scope, recordingId: string): Promise<void> {
  const ownedRecordKeys = [
    { kind: 'recording', id: recordingId },
    { kind: 'transcript', id: recordingId },
    { kind: 'summary', id: recordingId },
    ...languageSchema.options.map(
      (language) => ({ kind: 'minutes', id: getMinutesId(recordingId, language) }) as const
    ),
  ] as const
  for (const { kind, id } of ownedRecordKeys) {
    if (await findUpdatedAt(scope, kind, id)) await deleteRecord(scope, kind, id)
  }
  await unlinkRecordingItems(scope, recordingId)
  await queueJobCancellation(scope, recordingId)
  await queueMediaDeletion(scope, recordingId)
}
