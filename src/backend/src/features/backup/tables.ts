import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { defineAccountReference } from '#src/features/account/tables.ts'

export const backups = pgTable('backups', {
  accountId: defineAccountReference().primaryKey(),
  latestRevision: bigint('latest_revision', { mode: 'number' }).notNull(),
  byteCount: bigint('byte_count', { mode: 'number' }).notNull(),
})

/** The latest version of each record. */
export const backupRecords = pgTable(
  'backup_records',
  {
    accountId: defineAccountReference(),
    id: text('id').notNull(),
    kind: text('kind').notNull(),
    revision: bigint('revision', { mode: 'number' }).notNull(),
    /** As the device wrote it. */
    updatedAt: text('updated_at').notNull(),
    recordingId: uuid('recording_id'),
    /** The device that wrote this version. */
    deviceHash: text('device_hash').notNull(),
    overwrittenVersions: text('overwritten_versions').array().notNull(),
    byteCount: integer('byte_count').notNull(),
    /** JSON text. Null marks a tombstone, which never expires. */
    data: text('data'),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id, table.kind] }),
    index().on(table.accountId, table.revision),
    index().on(table.recordingId),
  ]
)

export type BackupRecord = typeof backupRecords.$inferSelect
