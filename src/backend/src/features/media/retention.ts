import { and, eq, isNotNull, isNull, notExists, or, type SQL } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import type { SharedContext } from '#src/dependencies.ts'
import { jobs } from '#src/features/jobs/tables.ts'
import { releaseMedia } from './repository.ts'
import { deleteFile, getMediaPath } from './storage.ts'
import { mediaFiles, recordingStates } from './tables.ts'

function hasNoJob(executor: QueryExecutor, jobCondition: SQL | undefined) {
  const condition = and(eq(jobs.mediaId, mediaFiles.id), jobCondition)
  return notExists(executor.select({ id: jobs.id }).from(jobs).where(condition))
}

/** Releases the matching files that no backup, running job or unacknowledged result refers to. */
export async function releaseUnreferencedMedia(
  executor: QueryExecutor,
  condition: SQL
): Promise<void> {
  const isBackedUp = and(
    eq(recordingStates.ownerId, mediaFiles.ownerId),
    eq(recordingStates.recordingId, mediaFiles.recordingId),
    eq(recordingStates.state, 'backed_up')
  )
  await releaseMedia(
    executor,
    and(
      condition,
      notExists(executor.select().from(recordingStates).where(isBackedUp)),
      hasNoJob(executor, or(isNull(jobs.finishedAt), isNotNull(jobs.result)))
    )
  )
}

/**
 * Deletes released files. Call it after the releasing transaction commits. A row outlives its file,
 * so the retention sweep finishes whatever a crash or a failed deletion leaves.
 */
export async function purgeReleasedMedia(context: SharedContext): Promise<void> {
  const { database, mediaDirectory, logger } = context
  const releasedFiles = await database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(isNull(mediaFiles.ownerId), hasNoJob(database, isNull(jobs.finishedAt))))
  for (const { id } of releasedFiles) {
    try {
      await deleteFile(getMediaPath(mediaDirectory, id))
      await database.delete(mediaFiles).where(eq(mediaFiles.id, id))
    } catch (error) {
      logger.error({ error, mediaId: id }, 'media deletion failed')
    }
  }
}
