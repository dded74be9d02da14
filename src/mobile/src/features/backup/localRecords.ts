import type { RecordKey } from '@tadween/domain/api/backup.ts'
import {
  RECORD_SCHEMAS,
  type RecordKind,
  type RecordOfKind,
} from '@tadween/domain/records/kinds.ts'
import type { VersionStamp } from '@tadween/domain/rules/conflict.ts'
import { and, eq, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import type { Scope } from '#src/db/database.ts'
import { findDeletionTime, findRecord, RECORD_TABLES, type TableKind } from '#src/db/records.ts'

export interface LocalVersion extends VersionStamp {
  /** The shared fields with any unknown ones, as the server stores them. */
  record: RecordOfKind<TableKind> | null
}

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(RECORD_SCHEMAS, kind)
}

export function isTableKind(kind: string): kind is TableKind {
  return Object.hasOwn(RECORD_TABLES, kind)
}

export const TABLE_KINDS = Object.keys(RECORD_TABLES).filter(isTableKind)

export function matchChange(
  scope: Scope,
  table: Record<'ownerId' | 'kind' | 'id', SQLiteColumn>,
  { kind, id }: RecordKey
): SQL | undefined {
  return and(eq(table.ownerId, scope.ownerId), eq(table.kind, kind), eq(table.id, id))
}

export function getUnknownFields(kind: TableKind, record: object): Record<string, unknown> | null {
  const entries = Object.entries(record).filter(
    ([key]) => !Object.hasOwn(RECORD_SCHEMAS[kind].shape, key)
  )
  return entries.length > 0 ? Object.fromEntries(entries) : null
}

/** Returns the record or its tombstone. */
export async function findLocalVersion(
  scope: Scope,
  kind: TableKind,
  id: string
): Promise<LocalVersion | null> {
  const row = await findRecord(scope, kind, id)
  if (!row) {
    const updatedAt = await findDeletionTime(scope, kind, id)
    return updatedAt ? { updatedAt, isDeleted: true, record: null } : null
  }
  const entries = Object.entries(row).flatMap(([key, value]) => {
    if (key === 'unknownFields') return Object.entries(value ?? {})
    return Object.hasOwn(RECORD_SCHEMAS[kind].shape, key) ? [[key, value]] : []
  })
  return { updatedAt: row.updatedAt, isDeleted: false, record: Object.fromEntries(entries) }
}

/** The record's own title, or that of its recording. Empty when it has neither. */
export async function findRecordTitle(
  scope: Scope,
  record: RecordOfKind<TableKind> | null
): Promise<string> {
  if (record && 'title' in record) return record.title
  if (!record || !('recordingId' in record)) return ''
  return (await findRecord(scope, 'recording', record.recordingId))?.title ?? ''
}
