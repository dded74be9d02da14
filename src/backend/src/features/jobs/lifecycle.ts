import type { FailureCode } from '@tadween/domain/api/errors.ts'
import type { JobResult } from '@tadween/domain/api/jobs.ts'
import { eq, sql } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import type { SharedContext } from '#src/dependencies.ts'
import { settleReservation } from '#src/features/entitlements/ledger.ts'
import { lockOwner } from '#src/http/caller.ts'
import { jobAnswers, jobChunks, jobs, jobSteps, type JobRow } from './tables.ts'

export const JOB_STATUS_COLUMNS = {
  id: jobs.id,
  ownerId: jobs.ownerId,
  state: jobs.state,
  mediaId: jobs.mediaId,
  ledgerEntryId: jobs.ledgerEntryId,
  finishedAt: jobs.finishedAt,
}

export type JobStatus = Pick<JobRow, keyof typeof JOB_STATUS_COLUMNS>

/** Locks the job's owner, as every change to a job's state requires, and returns that state. */
export async function lockJob(
  transaction: Transaction,
  job: Pick<JobRow, 'id' | 'ownerId'>
): Promise<JobStatus | undefined> {
  await lockOwner(transaction, job.ownerId)
  const [status] = await transaction
    .select(JOB_STATUS_COLUMNS)
    .from(jobs)
    .where(eq(jobs.id, job.id))
  const isAdopted = status && status.ownerId !== job.ownerId
  return isAdopted ? lockJob(transaction, status) : status
}

/** Deletes the request and all intermediate content, and returns the minutes charged. */
async function endJob(
  context: SharedContext,
  transaction: Transaction,
  job: JobStatus,
  columns: Partial<JobRow> & { state: 'done' | 'failed' },
  ledgerState: 'charged' | 'released'
): Promise<number> {
  const finishedAt = context.getCurrentTime()
  const cleared = { request: null, availableSegmentCount: 0, modelDownloadPercent: null }
  await transaction
    .update(jobs)
    .set({ ...columns, ...cleared, finishedAt })
    .where(eq(jobs.id, job.id))
  await transaction
    .update(jobSteps)
    .set({
      output: null,
      state: sql`case ${jobSteps.state} when 'running' then ${columns.state} else 'done' end`,
      finishedAt: sql`coalesce(${jobSteps.finishedAt}, ${finishedAt})`,
    })
    .where(eq(jobSteps.jobId, job.id))
  await transaction.delete(jobChunks).where(eq(jobChunks.jobId, job.id))
  await transaction.delete(jobAnswers).where(eq(jobAnswers.jobId, job.id))
  if (columns.state === 'failed') await context.queue.notifyWorkers(transaction, job.id)
  return job.ledgerEntryId ? settleReservation(transaction, job.ledgerEntryId, ledgerState) : 0
}

export async function completeJob(
  context: SharedContext,
  transaction: Transaction,
  job: JobStatus,
  result: Partial<JobResult>
): Promise<void> {
  const columns = { state: 'done' as const, progressPercent: 100 }
  const minutesCharged = await endJob(context, transaction, job, columns, 'charged')
  await transaction
    .update(jobs)
    .set({ result: { ...result, minutesCharged } })
    .where(eq(jobs.id, job.id))
}

export async function failJob(
  context: SharedContext,
  transaction: Transaction,
  job: JobStatus,
  error: { code: FailureCode; message: string }
): Promise<void> {
  // A running job shows its transcript as it grows, so cancelling it does not refund the minutes.
  const isCharged = error.code === 'cancelled' && job.state === 'running'
  const columns = { state: 'failed' as const, errorCode: error.code, errorMessage: error.message }
  await endJob(context, transaction, job, columns, isCharged ? 'charged' : 'released')
}

export function cancelJob(
  context: SharedContext,
  transaction: Transaction,
  job: JobStatus
): Promise<void> {
  return failJob(context, transaction, job, { code: 'cancelled', message: 'The job was cancelled' })
}
