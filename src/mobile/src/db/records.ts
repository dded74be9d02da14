import { RECORD_SCHEMAS, type RecordOfKind } from '@tadween/domain/records/kinds.ts'
import type { BackupState } from '@tadween/domain/records/recording.ts'
import { getNextUpdatedAt } from '@tadween/domain/rules/updatedAt.ts'
import { and, eq, type SQL } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Scope } from './database.ts'
import * as schema from './schema.ts'
import { indexRecord } from './searchIndex.ts'

type RecordTable = SQLiteTable & Record<'ownerId' | 'id' | 'updatedAt', SQLiteColumn>

export const RECORD_TABLES = {
  recording: schema.recordings,
  transcript: schema.transcripts,
  summary: schema.summaries,
  minutes: schema.minutes,
  task: schema.tasks,
  event: schema.events,
  branding: schema.brandings,
}

export type TableKind = keyof typeof RECORD_TABLES

interface DeviceFields {
  recording: { audioPath: string | null; backupState: BackupState }
  event: { deviceEventId: string | null }
}

/** A record with the fields that exist only on this device. */
export type LocalRecord<Kind extends TableKind> = RecordOfKind<Kind> &
  (Kind extends keyof DeviceFields ? DeviceFields[Kind] : unknown)

export function matchRecord(scope: Scope, table: RecordTable, id: string): SQL | undefined {
  return and(eq(table.ownerId, scope.ownerId), eq(table.id, id))
}

function matchTombstone(scope: Scope, kind: TableKind, id: string): SQL | undefined {
  return and(matchRecord(scope, schema.tombstones, id), eq(schema.tombstones.kind, kind))
}

export async function listRecords<Kind extends TableKind>(
  scope: Scope,
  kind: Kind,
  condition?: SQL
): Promise<LocalRecord<Kind>[]> {
  const table: RecordTable = RECORD_TABLES[kind]
  const rows = await scope.orm
    .select()
    .from(table)
    .where(and(eq(table.ownerId, scope.ownerId), condition))
  return rows as LocalRecord<Kind>[]
}

export async function findRecord<Kind extends TableKind>(
  scope: Scope,
  kind: Kind,
  id: string
): Promise<LocalRecord<Kind> | null> {
  const [record] = await listRecords(scope, kind, eq(RECORD_TABLES[kind].id, id))
  return record ?? null
}

/** Returns the time at which the record was deleted, or null when it was not. */
export async function findDeletionTime(
  scope: Scope,
  kind: TableKind,
  id: string
): Promise<string | null> {
  const tombstone = await scope.orm
    .select()
    .from(schema.tombstones)
    .where(matchTombstone(scope, kind, id))
    .get()
  return tombstone?.updatedAt ?? null
}

/** Returns the `updatedAt` of the record or of its tombstone. */
export async function findUpdatedAt(
  scope: Scope,
  kind: TableKind,
  id: string
): Promise<string | null> {
  const table: RecordTable = RECORD_TABLES[kind]
  const row = await scope.orm
    .select({ updatedAt: table.updatedAt })
    .from(table)
    .where(matchRecord(scope, table, id))
    .get()
  return row ? String(row.updatedAt) : findDeletionTime(scope, kind, id)
}

async function writeChange(
  scope: Scope,
  table: typeof schema.tombstones,
  kind: TableKind,
  id: string,
  updatedAt: string
): Promise<void> {
  await scope.orm
    .insert(table)
    .values({ ownerId: scope.ownerId, kind, id, updatedAt })
    .onConflictDoUpdate({ target: [table.ownerId, table.kind, table.id], set: { updatedAt } })
}

/**
 * Writes the shared fields as given, without queueing a backup. The row's device fields stay as
 * they are, and so do its unknown fields unless `unknownFields` is passed.
 */
export async function writeRecordRow<Kind extends TableKind>(
  scope: Scope,
  kind: Kind,
  record: RecordOfKind<Kind>,
  unknownFields?: Record<string, unknown> | null
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind]
  const sharedEntries = Object.entries(record).filter(([key]) =>
    Object.hasOwn(RECORD_SCHEMAS[kind].shape, key)
  )
  const values = { ...Object.fromEntries(sharedEntries), unknownFields }
  // An upsert would send a transcript's text to SQLite twice.
  const updatedRows = await scope.orm
    .update(table)
    .set(values)
    .where(matchRecord(scope, table, record.id))
    .returning({ id: table.id })
  if (updatedRows.length === 0) {
    await scope.orm.insert(table).values({ ...values, ownerId: scope.ownerId })
    await scope.orm.delete(schema.tombstones).where(matchTombstone(scope, kind, record.id))
  }
  await indexRecord(scope, record)
}

/** Replaces the row with a tombstone, without queueing a backup. */
export async function removeRecordRow(
  scope: Scope,
  kind: TableKind,
  id: string,
  deletedAt: string
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind]
  await scope.orm.delete(table).where(matchRecord(scope, table, id))
  await writeChange(scope, schema.tombstones, kind, id, deletedAt)
  if (kind === 'recording')
    await scope.orm.delete(schema.searchDocuments).where(eq(schema.searchDocuments.recordingId, id))
}

async function queueBackup(scope: Scope, kind: TableKind, id: string): Promise<string> {
  const updatedAt = getNextUpdatedAt(
    scope.serverAdjustedNowMs,
    (await findUpdatedAt(scope, kind, id)) ?? undefined
  )
  await writeChange(scope, schema.backupOutbox, kind, id, updatedAt)
  return updatedAt
}

/** Creates or replaces a record: stamps `updatedAt` and queues it for backup. */
export async function saveRecord<Kind extends TableKind>(
  scope: Scope,
  kind: Kind,
  record: Omit<RecordOfKind<Kind>, 'updatedAt'> & { id: string }
): Promise<RecordOfKind<Kind>> {
  const stampedRecord = {
    ...record,
    updatedAt: await queueBackup(scope, kind, record.id),
  } as RecordOfKind<Kind>
  await writeRecordRow(scope, kind, stampedRecord)
  return stampedRecord
}

/** Applies `changes` to the stored record. Returns null when the record no longer exists. */
export async function updateRecord<Kind extends TableKind>(
  scope: Scope,
  kind: Kind,
  id: string,
  changes: Partial<RecordOfKind<Kind>>
): Promise<RecordOfKind<Kind> | null> {
  const record: RecordOfKind<Kind> | null = await findRecord(scope, kind, id)
  return record && saveRecord(scope, kind, { ...record, ...changes, id })
}

/** Returns the `updatedAt` of the tombstone. */
export async function deleteRecord(scope: Scope, kind: TableKind, id: string): Promise<string> {
  const deletedAt = await queueBackup(scope, kind, id)
  await removeRecordRow(scope, kind, id, deletedAt)
  return deletedAt
}

/** Device fields are not backed up, so `updatedAt` does not change. */
export async function updateDeviceFields<Kind extends keyof DeviceFields>(
  scope: Scope,
  kind: Kind,
  id: string,
  changes: Partial<DeviceFields[Kind]>
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind]
  await scope.orm
    .update(table)
    .set(changes)
    .where(matchRecord(scope, table, id))
}
