import { availableParallelism } from 'node:os'
import { eq } from 'drizzle-orm'
import createConcurrencyLimit from 'p-limit'
import type { QueryExecutor } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { createMissingAudioError } from '#src/features/media/download.ts'
import { findMedia, type RecordingKey } from '#src/features/media/repository.ts'
import { getMediaPath } from '#src/features/media/storage.ts'
import { mediaFiles } from '#src/features/media/tables.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { measureDurationSec } from '#src/pipeline/audio/measureDurationSec.ts'
import { PipelineError } from '#src/pipeline/PipelineError.ts'

const limitFfmpegConcurrency = createConcurrencyLimit(availableParallelism())

/** Stores the duration of a complete upload, or throws 422. It is too slow for a transaction. */
export async function measureAudio(context: ServerContext, key: RecordingKey): Promise<void> {
  const media = await findMedia(context.database, key)
  if (!media?.sha256 || media.durationSec !== null) return
  try {
    const audioPath = getMediaPath(context.mediaDirectory, media.id)
    const durationSec = Math.round(await limitFfmpegConcurrency(measureDurationSec, audioPath))
    await context.database
      .update(mediaFiles)
      .set({ durationSec })
      .where(eq(mediaFiles.id, media.id))
  } catch (error) {
    if (!(error instanceof PipelineError) || error.code === 'internal_error') throw error
    throw new ApiError(422, error.code, error.message)
  }
}

export async function getMeasuredAudio(executor: QueryExecutor, key: RecordingKey) {
  const media = await findMedia(executor, key)
  if (!media) throw createMissingAudioError(key.recordingId)
  if (!media.sha256 || media.durationSec === null) {
    const message = `The upload is not complete: ${media.receivedBytes} of ${media.totalBytes} bytes have been received`
    throw new ApiError(409, 'upload_incomplete', message)
  }
  return { mediaId: media.id, audioSha256: media.sha256, durationSec: media.durationSec }
}
