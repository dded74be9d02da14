import { deriveId } from '@tadween/domain/ids.ts'
import type { Scope } from './database.ts'
import { deleteRecord, findDeletionTime } from './records.ts'

type GeneratedKind = 'task' | 'event'

/**
 * A tombstone has no field for its cause, so a second tombstone marks an automatic deletion, and
 * reaches other phones like any other. `deletedAt` limits the marker to that one deletion of `id`.
 */
function getMarkerId(id: string, deletedAt: string): string {
  return deriveId('automatic_deletion', id, deletedAt)
}

/** Deletes a record whose source is gone, in a way that `isDeletedByUser` does not report. */
export async function deleteRecordAutomatically(
  scope: Scope,
  kind: GeneratedKind,
  id: string
): Promise<void> {
  const deletedAt = await deleteRecord(scope, kind, id)
  await deleteRecord(scope, kind, getMarkerId(id, deletedAt))
}

export async function isDeletedByUser(
  scope: Scope,
  kind: GeneratedKind,
  id: string
): Promise<boolean> {
  const deletedAt = await findDeletionTime(scope, kind, id)
  return deletedAt !== null && !(await findDeletionTime(scope, kind, getMarkerId(id, deletedAt)))
}
