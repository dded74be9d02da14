import { z } from 'zod'
import { instantSchema, uuidSchema } from '../primitives.ts'

/** Bounds a push, a snapshot page and a status request. */
export const MAX_BACKUP_BATCH_COUNT = 500
/** A push or page ends with the record that reaches this size. */
export const BACKUP_BATCH_BYTES = 1024 ** 2

const keySchema = z.string().regex(/^[\w.:-]{1,64}$/)
const revisionSchema = z.int().nonnegative()
const recordingIdSchema = uuidSchema.lowercase()

const recordVersionSchema = z.object({
  /** A `RecordKind`, or a kind that a newer release added. */
  kind: keySchema,
  id: keySchema,
  updatedAt: instantSchema.max(40),
  /** The record's fields, or null for a deletion. */
  data: z.record(z.string(), z.unknown()).nullable(),
})

const backupChangeSchema = recordVersionSchema
  .extend({
    /** The `updatedAt` of the server's version that the device edited. */
    baseUpdatedAt: instantSchema.optional(),
  })
  .refine(({ kind, id }) => kind !== 'recording' || recordingIdSchema.safeParse(id).success, {
    path: ['id'],
    message: 'must be a lower-case UUID when kind is recording',
  })

export const pushRequestSchema = z.object({
  changes: z.array(backupChangeSchema).max(MAX_BACKUP_BATCH_COUNT),
  cursor: revisionSchema.default(0),
})

export const pushResponseSchema = z.object({
  /** Parallel to `changes`: `stored`, `superseded` or `recording_deleted`. */
  outcomes: z.array(z.string()),
  /** The request's cursor, moved past these changes when the device misses nothing by that. */
  cursor: revisionSchema,
})

const snapshotEntrySchema = recordVersionSchema.extend({
  /** The `updatedAt` of earlier versions that a device replaced without having seen them. */
  overwrittenVersions: z.array(z.string()),
})

export const snapshotQuerySchema = z.object({
  cursor: z.coerce.number().int().nonnegative().default(0),
})

export const statusRequestSchema = z.object({
  recordingIds: z.array(recordingIdSchema).max(MAX_BACKUP_BATCH_COUNT),
})

export const statusResponseSchema = z.object({
  /** The recordings of which the server holds both the record and the verified audio. */
  syncedRecordingIds: z.array(uuidSchema),
})

export const snapshotPageSchema = statusResponseSchema.extend({
  records: z.array(snapshotEntrySchema),
  cursor: revisionSchema,
  latestRevision: revisionSchema,
  hasMore: z.boolean(),
})

export type RecordVersion = z.infer<typeof recordVersionSchema>
export type RecordKey = Pick<RecordVersion, 'kind' | 'id'>
export type BackupChange = z.infer<typeof backupChangeSchema>
export type PushRequest = z.infer<typeof pushRequestSchema>
export type PushResponse = z.infer<typeof pushResponseSchema>
export type SnapshotEntry = z.infer<typeof snapshotEntrySchema>
export type SnapshotPage = z.infer<typeof snapshotPageSchema>
