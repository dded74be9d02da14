import { and, eq, type SQL } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { mediaFiles, recordingStates, type MediaFile, type RecordingState } from './tables.ts'

export interface RecordingKey {
  ownerId: string
  recordingId: string
}

function matchMedia({ ownerId, recordingId }: RecordingKey) {
  return and(eq(mediaFiles.ownerId, ownerId), eq(mediaFiles.recordingId, recordingId))
}

export async function findMedia(
  executor: QueryExecutor,
  key: RecordingKey
): Promise<MediaFile | undefined> {
  const [media] = await executor.select().from(mediaFiles).where(matchMedia(key))
  return media
}

/** Takes the matching files from their owners and returns their count. See `purgeReleasedMedia`. */
export async function releaseMedia(
  executor: QueryExecutor,
  condition: SQL | undefined
): Promise<number> {
  const { rowCount } = await executor.update(mediaFiles).set({ ownerId: null }).where(condition)
  return rowCount ?? 0
}

export async function getRecordingState(
  executor: QueryExecutor,
  { ownerId, recordingId }: RecordingKey
): Promise<RecordingState | undefined> {
  const [row] = await executor
    .select()
    .from(recordingStates)
    .where(and(eq(recordingStates.ownerId, ownerId), eq(recordingStates.recordingId, recordingId)))
  return row?.state
}

export async function assertRecordingNotDeleted(
  executor: QueryExecutor,
  key: RecordingKey
): Promise<void> {
  if ((await getRecordingState(executor, key)) === 'deleted') {
    throw new ApiError(410, 'recording_deleted', `Recording ${key.recordingId} has been deleted`)
  }
}
