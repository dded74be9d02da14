import { isUnlinkableKind, UNLINKED_FIELDS } from '@tadween/domain/rules/conflict.ts'
import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import { backupRecords, type BackupRecord, type backups } from './tables.ts'

const COLUMNS = getTableColumns(backupRecords)

type BackupTotals = typeof backups.$inferSelect

export function serializeData(fields: object | null): Pick<BackupRecord, 'data' | 'byteCount'> {
  const data = fields && JSON.stringify(fields)
  return { data, byteCount: Buffer.byteLength(data ?? '') }
}

export async function upsertRecords(
  transaction: Transaction,
  records: BackupRecord[]
): Promise<void> {
  if (records.length === 0) return
  const newValues = Object.entries(COLUMNS).map(([key, { name }]) => [
    key,
    sql`excluded.${sql.identifier(name)}`,
  ])
  await transaction
    .insert(backupRecords)
    .values(records)
    .onConflictDoUpdate({
      target: [COLUMNS.accountId, COLUMNS.id, COLUMNS.kind],
      set: Object.fromEntries(newValues),
    })
}

/** Deletes the records that the recording owns, and unlinks the others without changing `updatedAt`. */
export async function detachRecords(
  transaction: Transaction,
  totals: BackupTotals,
  recordingId: string
): Promise<void> {
  const isAttached = and(
    eq(COLUMNS.accountId, totals.accountId),
    eq(COLUMNS.recordingId, recordingId)
  )
  const unlinkableKinds = Object.keys(UNLINKED_FIELDS)
  const deletedRecords = await transaction
    .delete(backupRecords)
    .where(and(isAttached, notInArray(COLUMNS.kind, ['recording', ...unlinkableKinds])))
    .returning({ byteCount: COLUMNS.byteCount })
  for (const { byteCount } of deletedRecords) totals.byteCount -= byteCount
  for (const record of await transaction.select().from(backupRecords).where(isAttached)) {
    if (!record.data || !isUnlinkableKind(record.kind)) continue
    const content = serializeData({ ...JSON.parse(record.data), ...UNLINKED_FIELDS[record.kind] })
    totals.byteCount += content.byteCount - record.byteCount
    await upsertRecords(transaction, [
      { ...record, ...content, recordingId: null, revision: ++totals.latestRevision },
    ])
  }
}
