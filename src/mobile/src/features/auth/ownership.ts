import type { Account } from '@tadween/domain/api/auth.ts'
import type { Setting } from '@tadween/domain/records/settings.ts'
import { getConflictWinner } from '@tadween/domain/rules/conflict.ts'
import { and, eq, ne } from 'drizzle-orm'
import { GUEST_OWNER_ID, type Scope } from '#src/db/database.ts'
import { matchRecord, RECORD_TABLES, type TableKind } from '#src/db/records.ts'
import * as schema from '#src/db/schema.ts'
import { storeConflict } from '#src/features/backup/conflicts.ts'
import { findLocalVersion, matchChange, TABLE_KINDS } from '#src/features/backup/localRecords.ts'
import { resetBackup, saveExchangedVersions } from '#src/features/backup/repository.ts'
import { listActiveJobs, queueJobCancellation } from '#src/features/processing/jobOutbox.ts'

const TRANSFERRED_TABLES = [
  ...Object.values(RECORD_TABLES),
  schema.tombstones,
  schema.jobOutbox,
  schema.backupConflicts,
]
const ACCOUNT_TABLES = [schema.accounts, schema.backupDeferredRecords]

async function listIds({ orm, ownerId }: Scope, kind: TableKind): Promise<string[]> {
  const { tombstones } = schema
  const table = RECORD_TABLES[kind]
  const isDeleted = and(eq(tombstones.ownerId, ownerId), eq(tombstones.kind, kind))
  const rows = [
    ...(await orm.select({ id: table.id }).from(table).where(eq(table.ownerId, ownerId))),
    ...(await orm.select({ id: tombstones.id }).from(tombstones).where(isDeleted)),
  ]
  return rows.map((row) => row.id)
}

/** Resolves a record id that exists under both owners, such as the branding. */
async function removeLosingVersion(
  source: Scope,
  target: Scope,
  kind: TableKind,
  id: string
): Promise<void> {
  const sourceVersion = await findLocalVersion(source, kind, id)
  const targetVersion = await findLocalVersion(target, kind, id)
  if (!sourceVersion || !targetVersion) return
  const [scope, losingVersion, winningVersion] =
    getConflictWinner(kind, sourceVersion, targetVersion) === 'device'
      ? [target, targetVersion, sourceVersion]
      : [source, sourceVersion, targetVersion]
  if (losingVersion.record)
    await storeConflict(scope, kind, losingVersion.record, winningVersion.record)
  await scope.orm.delete(RECORD_TABLES[kind]).where(matchRecord(scope, RECORD_TABLES[kind], id))
  await scope.orm
    .delete(schema.tombstones)
    .where(matchChange(scope, schema.tombstones, { kind, id }))
}

/** The moved records count as not backed up. */
async function transferData(scope: Scope, sourceId: string, targetId: string): Promise<void> {
  const source = { ...scope, ownerId: sourceId }
  const target = { ...scope, ownerId: targetId }
  for (const kind of TABLE_KINDS) {
    const sourceIds = new Set(await listIds(source, kind))
    if (sourceIds.size === 0) continue
    for (const id of await listIds(target, kind)) {
      if (sourceIds.has(id)) await removeLosingVersion(source, target, kind, id)
    }
  }
  if (sourceId !== GUEST_OWNER_ID) {
    // A deleted account's jobs are gone from the server, and sending them again would charge again.
    for (const { recordingId } of await listActiveJobs(source))
      await queueJobCancellation(source, recordingId)
  }
  await resetBackup(source, targetId)
  for (const table of TRANSFERRED_TABLES) {
    await scope.orm.update(table).set({ ownerId: targetId }).where(eq(table.ownerId, sourceId))
  }
  for (const table of ACCOUNT_TABLES)
    await scope.orm.delete(table).where(eq(table.ownerId, sourceId))
}

/** Hides the account's data until it signs in again. */
export async function activateGuest(scope: Scope): Promise<void> {
  await scope.orm.delete(schema.activeOwner)
}

/** Shows the account's data, which the guest's data joins. Its first sign-in starts a restore. */
export async function activateAccount(
  scope: Scope,
  { id, email }: Account,
  settings: Setting[]
): Promise<void> {
  const { accounts } = schema
  // The same address under another id is an account that was deleted from another phone.
  const deletedAccounts = await scope.orm
    .select()
    .from(accounts)
    .where(and(eq(accounts.email, email), ne(accounts.ownerId, id)))
  for (const { ownerId } of deletedAccounts) await transferData(scope, ownerId, id)
  await transferData(scope, GUEST_OWNER_ID, id)
  await scope.orm
    .insert(accounts)
    .values({ ownerId: id, email, isRestoring: true })
    .onConflictDoNothing()
  if ((await scope.orm.$count(accounts)) > 1) {
    // On a shared phone the settings may be another account's, so only later changes are backed up.
    await saveExchangedVersions(
      { ...scope, ownerId: id },
      settings.map((setting) => ({ ...setting, kind: 'setting' }))
    )
  }
  await activateGuest(scope)
  await scope.orm.insert(schema.activeOwner).values({ accountId: id })
}

export async function transferAccountToGuest(scope: Scope, accountId: string): Promise<void> {
  await transferData(scope, accountId, GUEST_OWNER_ID)
  await activateGuest(scope)
}
