import { bigint, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'

export const mediaFiles = pgTable(
  'media_files',
  {
    /** Also the file's name, so that no path depends on a client's input or on the owner. */
    id: uuid('id').primaryKey(),
    /** Null once released: the file is then deleted as soon as no job reads it. */
    ownerId: text('owner_id'),
    recordingId: uuid('recording_id').notNull(),
    totalBytes: bigint('total_bytes', { mode: 'number' }).notNull(),
    receivedBytes: bigint('received_bytes', { mode: 'number' }).notNull(),
    expectedSha256: text('expected_sha256'),
    /** Set when the upload is complete and verified. */
    sha256: text('sha256'),
    /** Measured by the first job request. */
    durationSec: integer('duration_sec'),
    updatedAt: createTimestampColumn('updated_at').notNull(),
  },
  (table) => [unique().on(table.ownerId, table.recordingId)]
)

/** What the backup says of a recording. A recording that is not in a backup has no row. */
export const recordingStates = pgTable(
  'recording_states',
  {
    ownerId: text('owner_id').notNull(),
    recordingId: uuid('recording_id').notNull(),
    state: text('state', { enum: ['backed_up', 'deleted'] }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.recordingId] })]
)

export type MediaFile = typeof mediaFiles.$inferSelect
export type RecordingState = (typeof recordingStates.$inferSelect)['state']
