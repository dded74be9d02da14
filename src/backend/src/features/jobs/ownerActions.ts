import { eq } from 'drizzle-orm'
import { runTransaction, type Transaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { purgeReleasedMedia, releaseUnreferencedMedia } from '#src/features/media/retention.ts'
import { mediaFiles } from '#src/features/media/tables.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { lockOwner } from '#src/http/caller.ts'
import { createMissingJobError, matchOwnedJob } from './queries.ts'
import { cancelJob, JOB_STATUS_COLUMNS } from './lifecycle.ts'
import { jobs } from './tables.ts'

async function lockOwnedJob(transaction: Transaction, ownerId: string, jobId: string) {
  await lockOwner(transaction, ownerId)
  const [job] = await transaction
    .select(JOB_STATUS_COLUMNS)
    .from(jobs)
    .where(matchOwnedJob(ownerId, jobId))
  if (!job) throw createMissingJobError(jobId)
  return job
}

export async function cancelOwnedJob(
  context: ServerContext,
  ownerId: string,
  jobId: string
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const job = await lockOwnedJob(transaction, ownerId, jobId)
    if (job.finishedAt) throw new ApiError(409, 'job_finished', `Job ${jobId} is ${job.state}`)
    await cancelJob(context, transaction, job)
  })
}

export async function acknowledgeJob(
  context: ServerContext,
  ownerId: string,
  jobId: string
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const job = await lockOwnedJob(transaction, ownerId, jobId)
    if (!job.finishedAt) throw new ApiError(409, 'job_unfinished', `Job ${jobId} is ${job.state}`)
    await transaction.update(jobs).set({ result: null, mediaId: null }).where(eq(jobs.id, jobId))
    if (job.mediaId) await releaseUnreferencedMedia(transaction, eq(mediaFiles.id, job.mediaId))
  })
  await purgeReleasedMedia(context)
}
