import { millisecondsInDay } from 'date-fns/constants'
import { and, isNotNull, lt } from 'drizzle-orm'
import type { SharedContext } from '#src/dependencies.ts'
import { deleteExpiredCredentials } from '#src/features/auth/sessions.ts'
import { jobs } from '#src/features/jobs/tables.ts'
import { purgeReleasedMedia, releaseUnreferencedMedia } from '#src/features/media/retention.ts'
import { mediaFiles } from '#src/features/media/tables.ts'
import { deleteExpiredCounters } from '#src/features/rateLimits/service.ts'

export const SWEEP_INTERVAL_MS = 10 * 60_000

/** Shortened so that content is gone within 7 days wherever the sweeps fall. */
const CONTENT_RETENTION_MS = 7 * millisecondsInDay - 2 * SWEEP_INTERVAL_MS
/** An ended job has no content. Its row tells a phone that was long offline what happened. */
const JOB_RETENTION_MS = 365 * millisecondsInDay

export async function sweepExpiredData(context: SharedContext): Promise<void> {
  const { database } = context
  const now = context.getCurrentTime()
  const contentCutoff = new Date(now.getTime() - CONTENT_RETENTION_MS)
  await database
    .update(jobs)
    .set({ result: null })
    .where(and(isNotNull(jobs.result), lt(jobs.finishedAt, contentCutoff)))
  await database.delete(jobs).where(lt(jobs.finishedAt, new Date(now.getTime() - JOB_RETENTION_MS)))
  await releaseUnreferencedMedia(database, lt(mediaFiles.updatedAt, contentCutoff))
  await purgeReleasedMedia(context)
  await deleteExpiredCounters(database, now)
  await deleteExpiredCredentials(database, now)
  await context.queue.deleteFinishedTasks()
}
