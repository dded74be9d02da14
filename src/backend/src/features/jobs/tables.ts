import type { FailureCode } from '@tadween/domain/api/errors.ts'
import type { Job, JobRequest, JobStep } from '@tadween/domain/api/jobs.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'
import type { TranscriptionChunk } from '#src/pipeline/Transcriber.ts'

// Content is `json`, not `jsonb`, which rejects the U+0000 and lone surrogates of pasted text.

export const jobs = pgTable(
  'jobs',
  {
    id: uuid('id').primaryKey(),
    ownerId: text('owner_id').notNull(),
    recordingId: uuid('recording_id').notNull(),
    state: text('state').$type<Job['state']>().notNull().default('queued'),
    step: text('step').$type<JobStep>().notNull(),
    progressPercent: integer('progress_percent').notNull().default(0),
    modelDownloadPercent: integer('model_download_percent'),
    /** The length of the transcript's contiguous beginning, which a poll may return. */
    availableSegmentCount: integer('available_segment_count').notNull().default(0),
    /** The next two are null for a job that does not transcribe. */
    mediaId: uuid('media_id'),
    ledgerEntryId: uuid('ledger_entry_id'),
    durationSec: integer('duration_sec').notNull().default(0),
    errorCode: text('error_code').$type<FailureCode>(),
    errorMessage: text('error_message'),
    /** Null once the job has ended. */
    request: json('request').$type<JobRequest>(),
    /** Null once acknowledged or expired. */
    result: json('result').$type<NonNullable<Job['result']>>(),
    createdAt: createTimestampColumn('created_at').notNull(),
    finishedAt: createTimestampColumn('finished_at'),
  },
  (table) => [
    index().on(table.ownerId, table.recordingId),
    index().on(table.mediaId),
    index().on(table.ledgerEntryId),
    index().on(table.finishedAt),
  ]
)

function defineJobReference() {
  return uuid('job_id')
    .notNull()
    .references(() => jobs.id, { onDelete: 'cascade' })
}

/** One row per step that has started. `output` is kept until the job ends, for resumption. */
export const jobSteps = pgTable(
  'job_steps',
  {
    jobId: defineJobReference(),
    step: text('step').$type<JobStep>().notNull(),
    state: text('state', { enum: ['running', 'done', 'failed'] }).notNull(),
    output: json('output'),
    startedAt: createTimestampColumn('started_at').notNull(),
    finishedAt: createTimestampColumn('finished_at'),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.step] })]
)

export const jobChunks = pgTable(
  'job_chunks',
  {
    jobId: defineJobReference(),
    chunkIndex: integer('chunk_index').notNull(),
    state: text('state', { enum: ['planned', 'queued', 'done'] }).notNull(),
    plan: json('plan').$type<TranscriptionChunk>().notNull(),
    segments: json('segments').$type<Segment[]>().notNull().default([]),
    segmentCount: integer('segment_count').notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.chunkIndex] })]
)

/** The language model's answers within a step. */
export const jobAnswers = pgTable(
  'job_answers',
  {
    jobId: defineJobReference(),
    key: text('key').notNull(),
    /** Wrapped, because Drizzle parses a top-level JSON string a second time. */
    answer: json('answer').$type<{ value: unknown }>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.key] })]
)

export type JobRow = typeof jobs.$inferSelect
