import { snapshotPageSchema, type SnapshotEntry } from '@tadween/domain/api/backup.ts'
import { getRecordingId } from '@tadween/domain/rules/conflict.ts'
import { eq } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { findDeletionTime } from '#src/db/records.ts'
import { backupDeferredRecords } from '#src/db/schema.ts'
import { applyEntry } from './applyEntry.ts'
import { isRecordKind } from './localRecords.ts'
import {
  getBackupCursor,
  resetBackup,
  saveExchangedVersions,
  setRecordingStates,
  updateBackupState,
  type ChangeKey,
} from './repository.ts'
import { TRANSFER_TIMEOUT_MS, type ProgressListener, type SyncContext } from './syncContext.ts'

async function deferEntry(scope: Scope, entry: SnapshotEntry): Promise<void> {
  const recordingId = getRecordingId(entry)
  if (recordingId && (await findDeletionTime(scope, 'recording', recordingId))) return
  const { ownerId, kind, id } = backupDeferredRecords
  await scope.orm
    .insert(backupDeferredRecords)
    .values({ ownerId: scope.ownerId, kind: entry.kind, id: entry.id, entry })
    .onConflictDoUpdate({ target: [ownerId, kind, id], set: { entry } })
}

async function applyEntries(
  context: SyncContext,
  scope: Scope,
  entries: SnapshotEntry[]
): Promise<void> {
  const appliedVersions: ChangeKey[] = []
  for (const entry of entries) {
    const outcome = await applyEntry(context, scope, entry)
    if (outcome === 'unreadable') await deferEntry(scope, entry)
    if (outcome === 'applied' && isRecordKind(entry.kind))
      appliedVersions.push({ ...entry, kind: entry.kind })
  }
  await saveExchangedVersions(scope, appliedVersions)
}

/** Applies the records that an earlier release of the app pulled and could not read. */
export function applyDeferredEntries(context: SyncContext): Promise<void> {
  return context.database.write(async (scope) => {
    const rows = await scope.orm
      .delete(backupDeferredRecords)
      .where(eq(backupDeferredRecords.ownerId, scope.ownerId))
      .returning()
    await applyEntries(
      context,
      scope,
      rows.map((row) => row.entry)
    )
  })
}

/** Each page commits with its cursor, so a pull that is killed continues where it stopped. */
export async function pullChanges(
  context: SyncContext,
  onProgress: ProgressListener
): Promise<void> {
  const { api, database } = context
  const firstCursor = await database.read(getBackupCursor)
  for (let cursor = firstCursor, hasMore = true; hasMore;) {
    const path = `/backup/snapshot?cursor=${cursor}`
    const page = await api.requestJson({ path, timeoutMs: TRANSFER_TIMEOUT_MS }, snapshotPageSchema)
    if (page.cursor === cursor) return
    if (page.cursor < cursor) {
      // The server's database was restored from an older backup, which requires a full resync.
      await database.write(resetBackup)
      return pullChanges(context, onProgress)
    }
    await database.write(async (scope) => {
      await applyEntries(context, scope, page.records)
      await setRecordingStates(scope, page.syncedRecordingIds, 'synced')
      await updateBackupState(scope, { backupCursor: page.cursor })
    })
    cursor = page.cursor
    hasMore = page.hasMore
    onProgress((cursor - firstCursor) / (page.latestRevision - firstCursor))
  }
}
