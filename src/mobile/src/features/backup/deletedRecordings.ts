import { UNLINKED_FIELDS } from '@tadween/domain/rules/conflict.ts'
import { and, eq } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { RECORD_TABLES } from '#src/db/records.ts'

/**
 * Every device and the server do this for themselves, without changing `updatedAt`. A new stamp
 * would overwrite another device's edit or deletion of the same task or event.
 */
export async function unlinkRecordingItems(scope: Scope, recordingId: string): Promise<void> {
  for (const kind of ['task', 'event'] as const) {
    const table = RECORD_TABLES[kind]
    await scope.orm
      .update(table)
      .set(UNLINKED_FIELDS[kind])
      .where(and(eq(table.ownerId, scope.ownerId), eq(table.recordingId, recordingId)))
  }
}
