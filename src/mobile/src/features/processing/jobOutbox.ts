import type { JobRequest } from '@tadween/domain/api/jobs.ts'
import { createId } from '@tadween/domain/ids.ts'
import { and, eq, inArray, type SQL } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { jobOutbox } from '#src/db/schema.ts'

export type OutboxRow = typeof jobOutbox.$inferSelect
export type JobKind = NonNullable<OutboxRow['jobKind']>

function matchActiveJobs(scope: Scope): SQL | undefined {
  return and(eq(jobOutbox.ownerId, scope.ownerId), inArray(jobOutbox.operation, ['submit', 'poll']))
}

/** The jobs that are waiting to be sent or are running, oldest first. */
export function listActiveJobs(scope: Scope) {
  return scope.orm
    .select({ recordingId: jobOutbox.recordingId, jobKind: jobOutbox.jobKind })
    .from(jobOutbox)
    .where(matchActiveJobs(scope))
    .orderBy(jobOutbox.sequence)
}

export async function listOutboxRecordingIds(scope: Scope): Promise<string[]> {
  const rows = await scope.orm
    .selectDistinct({ recordingId: jobOutbox.recordingId })
    .from(jobOutbox)
    .where(eq(jobOutbox.ownerId, scope.ownerId))
  return rows.map((row) => row.recordingId)
}

export function findNextOutboxRow(
  scope: Scope,
  recordingId: string
): Promise<OutboxRow | undefined> {
  return scope.orm
    .select()
    .from(jobOutbox)
    .where(and(eq(jobOutbox.ownerId, scope.ownerId), eq(jobOutbox.recordingId, recordingId)))
    .orderBy(jobOutbox.sequence)
    .limit(1)
    .get()
}

/** False once the job was cancelled, its recording deleted or its owner signed out. */
export async function isOutboxRowCurrent(scope: Scope, row: OutboxRow): Promise<boolean> {
  const condition = and(
    eq(jobOutbox.ownerId, scope.ownerId),
    eq(jobOutbox.sequence, row.sequence),
    eq(jobOutbox.operation, row.operation)
  )
  return (await scope.orm.$count(jobOutbox, condition)) > 0
}

export async function updateOutboxRow(
  scope: Scope,
  row: OutboxRow,
  changes: Partial<OutboxRow>
): Promise<void> {
  await scope.orm.update(jobOutbox).set(changes).where(eq(jobOutbox.sequence, row.sequence))
}

export async function deleteOutboxRow(scope: Scope, row: OutboxRow): Promise<void> {
  await scope.orm.delete(jobOutbox).where(eq(jobOutbox.sequence, row.sequence))
}

export async function queueJob(scope: Scope, jobKind: JobKind, request: JobRequest): Promise<void> {
  await scope.orm.insert(jobOutbox).values({
    ownerId: scope.ownerId,
    recordingId: request.recordingId,
    operation: 'submit',
    jobId: createId(),
    queuedAtMs: scope.serverAdjustedNowMs,
    jobKind,
    request,
  })
}

/** A job that was never confirmed is cancelled too, because only its reply may have been lost. */
export async function queueJobCancellation(scope: Scope, recordingId: string): Promise<void> {
  await scope.orm
    .update(jobOutbox)
    .set({ operation: 'cancel', request: null })
    .where(and(matchActiveJobs(scope), eq(jobOutbox.recordingId, recordingId)))
}

export async function queueMediaDeletion(scope: Scope, recordingId: string): Promise<void> {
  await scope.orm
    .insert(jobOutbox)
    .values({ ownerId: scope.ownerId, recordingId, operation: 'deleteMedia' })
}
