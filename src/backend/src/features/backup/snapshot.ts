import {
  BACKUP_BATCH_BYTES,
  MAX_BACKUP_BATCH_COUNT,
  type SnapshotPage,
} from '@tadween/domain/api/backup.ts'
import { and, between, eq, getTableColumns, inArray, isNotNull, lt, sql } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import { mediaFiles, recordingStates } from '#src/features/media/tables.ts'
import { backupRecords, backups } from './tables.ts'

export async function getBackupTotals(executor: QueryExecutor, accountId: string) {
  const [backup] = await executor.select().from(backups).where(eq(backups.accountId, accountId))
  return backup ?? { accountId, latestRevision: 0, byteCount: 0 }
}

export async function listSyncedRecordingIds(
  executor: QueryExecutor,
  accountId: string,
  recordingIds: string[]
): Promise<string[]> {
  const rows = await executor
    .select({ id: mediaFiles.recordingId })
    .from(mediaFiles)
    .innerJoin(
      recordingStates,
      and(
        eq(recordingStates.ownerId, accountId),
        eq(recordingStates.recordingId, mediaFiles.recordingId)
      )
    )
    .where(
      and(
        eq(mediaFiles.ownerId, accountId),
        inArray(mediaFiles.recordingId, recordingIds),
        isNotNull(mediaFiles.sha256),
        eq(recordingStates.state, 'backed_up')
      )
    )
  return rows.map((row) => row.id)
}

/** Revisions commit in order, so every change up to `latestRevision` is visible once it is. */
export async function readSnapshotPage(
  executor: QueryExecutor,
  accountId: string,
  cursor: number
): Promise<SnapshotPage> {
  const { latestRevision } = await getBackupTotals(executor, accountId)
  const { byteCount, revision } = backupRecords
  const candidates = executor
    .select({
      ...getTableColumns(backupRecords),
      byteOffset: sql`sum(${byteCount}) over (order by ${revision}) - ${byteCount}`.as(
        'byte_offset'
      ),
    })
    .from(backupRecords)
    .where(
      and(eq(backupRecords.accountId, accountId), between(revision, cursor + 1, latestRevision))
    )
    .orderBy(revision)
    .limit(MAX_BACKUP_BATCH_COUNT)
    .as('candidates')
  const rows = await executor
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, BACKUP_BATCH_BYTES))
    .orderBy(candidates.revision)
  const nextCursor = rows.at(-1)?.revision ?? latestRevision
  const recordingIds = rows.filter((row) => row.kind === 'recording').map((row) => row.id)
  return {
    records: rows.map(({ kind, id, updatedAt, overwrittenVersions, data }) => ({
      kind,
      id,
      updatedAt,
      overwrittenVersions,
      data: JSON.parse(data ?? 'null'),
    })),
    syncedRecordingIds: await listSyncedRecordingIds(executor, accountId, recordingIds),
    cursor: nextCursor,
    latestRevision,
    hasMore: nextCursor < latestRevision,
  }
}
