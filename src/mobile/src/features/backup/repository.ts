import type { RecordKey } from '@tadween/domain/api/backup.ts'
import type { BackupState } from '@tadween/domain/records/recording.ts'
import { and, eq, inArray, lte, sql } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { RECORD_TABLES } from '#src/db/records.ts'
import {
  accounts,
  backupOutbox,
  backupRefusals,
  backupVersions,
  recordings,
  tombstones,
} from '#src/db/schema.ts'
import { matchChange, TABLE_KINDS } from './localRecords.ts'

export type ChangeKey = Omit<typeof backupOutbox.$inferSelect, 'ownerId'>
export type Refusal = Omit<typeof backupRefusals.$inferSelect, 'ownerId'>

/** Undefined for the guest. */
export function findBackupState(scope: Scope) {
  return scope.orm.select().from(accounts).where(eq(accounts.ownerId, scope.ownerId)).get()
}

export async function getBackupCursor(scope: Scope): Promise<number> {
  return (await findBackupState(scope))?.backupCursor ?? 0
}

export async function updateBackupState(
  scope: Scope,
  changes: Partial<typeof accounts.$inferSelect>
): Promise<void> {
  await scope.orm.update(accounts).set(changes).where(eq(accounts.ownerId, scope.ownerId))
}

export async function setRecordingStates(
  scope: Scope,
  recordingIds: string[],
  backupState: BackupState
): Promise<void> {
  if (recordingIds.length === 0) return
  await scope.orm
    .update(recordings)
    .set({ backupState })
    .where(and(eq(recordings.ownerId, scope.ownerId), inArray(recordings.id, recordingIds)))
}

export async function findExchangedVersion(
  scope: Scope,
  key: RecordKey
): Promise<string | undefined> {
  const row = await scope.orm
    .select()
    .from(backupVersions)
    .where(matchChange(scope, backupVersions, key))
    .get()
  return row?.updatedAt
}

export async function saveExchangedVersions(
  { orm, ownerId }: Scope,
  versions: ChangeKey[]
): Promise<void> {
  if (versions.length === 0) return
  await orm
    .insert(backupVersions)
    .values(versions.map(({ kind, id, updatedAt }) => ({ ownerId, kind, id, updatedAt })))
    .onConflictDoUpdate({
      target: [backupVersions.ownerId, backupVersions.kind, backupVersions.id],
      set: { updatedAt: sql`excluded.updated_at` },
    })
}

export async function checkChangePending(scope: Scope, key: RecordKey): Promise<boolean> {
  return (await scope.orm.$count(backupOutbox, matchChange(scope, backupOutbox, key))) > 0
}

/** A later edit of the record stays queued. */
export async function dequeueChange(scope: Scope, change: ChangeKey): Promise<void> {
  await scope.orm
    .delete(backupOutbox)
    .where(
      and(matchChange(scope, backupOutbox, change), lte(backupOutbox.updatedAt, change.updatedAt))
    )
}

export async function saveRefusal(
  { orm, ownerId }: Scope,
  { kind, id, updatedAt, errorCode }: Refusal
): Promise<void> {
  await orm
    .insert(backupRefusals)
    .values({ ownerId, kind, id, updatedAt, errorCode })
    .onConflictDoUpdate({
      target: [backupRefusals.ownerId, backupRefusals.kind, backupRefusals.id],
      set: { updatedAt, errorCode },
    })
}

export async function clearRefusals(scope: Scope): Promise<void> {
  await scope.orm.delete(backupRefusals).where(eq(backupRefusals.ownerId, scope.ownerId))
}

/** Marks all the owner's data as not backed up, and queues it for the backup of `targetId`. */
export async function resetBackup(scope: Scope, targetId = scope.ownerId): Promise<void> {
  const { orm, ownerId } = scope
  for (const table of [backupOutbox, backupVersions, backupRefusals]) {
    await orm.delete(table).where(eq(table.ownerId, ownerId))
  }
  await orm.update(recordings).set({ backupState: 'local' }).where(eq(recordings.ownerId, ownerId))
  await updateBackupState(scope, { backupCursor: 0 })
  const sources = [
    ...TABLE_KINDS.map((kind) => ({ table: RECORD_TABLES[kind], kind })),
    { table: tombstones, kind: tombstones.kind },
  ]
  for (const { table, kind } of sources) {
    await orm.run(sql`insert or replace into ${backupOutbox} (owner_id, kind, id, updated_at)
      select ${targetId}, ${kind}, id, updated_at from ${table} where owner_id = ${ownerId}`)
  }
}
