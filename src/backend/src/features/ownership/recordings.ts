import { and, eq, isNull } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import type { SharedContext } from '#src/dependencies.ts'
import { cancelJob, JOB_STATUS_COLUMNS } from '#src/features/jobs/lifecycle.ts'
import { jobs } from '#src/features/jobs/tables.ts'
import { releaseMedia, type RecordingKey } from '#src/features/media/repository.ts'
import { mediaFiles, recordingStates } from '#src/features/media/tables.ts'
import { lockOwner } from '#src/http/caller.ts'

/**
 * Cancels and deletes the jobs and releases the audio of one recording, or without `recordingId` of
 * all the owner's recordings. Returns whether there were any. Follow with `purgeReleasedMedia`.
 */
export async function deleteAudioAndJobs(
  context: SharedContext,
  transaction: Transaction,
  { ownerId, recordingId }: { ownerId: string; recordingId?: string }
): Promise<boolean> {
  const matchRows = (table: typeof jobs | typeof mediaFiles) =>
    and(eq(table.ownerId, ownerId), recordingId ? eq(table.recordingId, recordingId) : undefined)

  await lockOwner(transaction, ownerId)
  const unfinishedJobs = await transaction
    .select(JOB_STATUS_COLUMNS)
    .from(jobs)
    .where(and(matchRows(jobs), isNull(jobs.finishedAt)))
  for (const job of unfinishedJobs) await cancelJob(context, transaction, job)
  const { rowCount: jobCount } = await transaction.delete(jobs).where(matchRows(jobs))
  const fileCount = await releaseMedia(transaction, matchRows(mediaFiles))
  return Boolean(jobCount || fileCount)
}

/** Keeps the recording's audio, whether it arrives before or after. A deletion stays in force. */
export async function markRecordingBackedUp(
  transaction: Transaction,
  key: RecordingKey
): Promise<void> {
  await lockOwner(transaction, key.ownerId)
  await transaction
    .insert(recordingStates)
    .values({ ...key, state: 'backed_up' })
    .onConflictDoNothing()
}

/** Final: later uploads and jobs get 410. Follow with `purgeReleasedMedia`. */
export async function deleteRecording(
  context: SharedContext,
  transaction: Transaction,
  key: RecordingKey
): Promise<void> {
  await deleteAudioAndJobs(context, transaction, key)
  await transaction
    .insert(recordingStates)
    .values({ ...key, state: 'deleted' })
    .onConflictDoUpdate({
      target: [recordingStates.ownerId, recordingStates.recordingId],
      set: { state: 'deleted' },
    })
}
