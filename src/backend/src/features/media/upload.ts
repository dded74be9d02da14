import type { UploadStatus } from '@tadween/domain/api/media.ts'
import { and, eq, isNotNull } from 'drizzle-orm'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { assertNoGap, openUpload, type UploadRequest } from './openUpload.ts'
import { readBlocks } from './readBlocks.ts'
import { releaseMedia } from './repository.ts'
import { purgeReleasedMedia } from './retention.ts'
import { computeFileSha256, getMediaPath, writeBlock } from './storage.ts'
import { mediaFiles, type MediaFile } from './tables.ts'

function createRemovedUploadError(): ApiError {
  return new ApiError(409, 'upload_gap', 'The upload was removed or replaced during the request')
}

/**
 * Stores the part of `block` that lies past the received bytes. The row lock is held for one block,
 * never while waiting for the network, and keeps concurrent requests from changing stored bytes.
 */
function appendBlock(
  context: ServerContext,
  mediaId: string,
  block: Uint8Array,
  blockOffset: number
): Promise<MediaFile> {
  return runTransaction(context.database, async (transaction) => {
    const isTarget = eq(mediaFiles.id, mediaId)
    const [media] = await transaction.select().from(mediaFiles).where(isTarget).for('update')
    if (!media?.ownerId) throw createRemovedUploadError()
    if (media.sha256) return media
    assertNoGap(blockOffset, media.receivedBytes)
    const newBytes = block.subarray(media.receivedBytes - blockOffset)
    await writeBlock(getMediaPath(context.mediaDirectory, mediaId), newBytes, media.receivedBytes)
    const receivedBytes = media.receivedBytes + newBytes.length
    const updatedAt = context.getCurrentTime()
    await transaction.update(mediaFiles).set({ receivedBytes, updatedAt }).where(isTarget)
    return { ...media, receivedBytes }
  })
}

async function completeUpload(context: ServerContext, media: MediaFile): Promise<void> {
  const isTarget = and(eq(mediaFiles.id, media.id), isNotNull(mediaFiles.ownerId))
  const sha256 = await computeFileSha256(getMediaPath(context.mediaDirectory, media.id))
  if (media.expectedSha256 && media.expectedSha256 !== sha256) {
    await releaseMedia(context.database, isTarget)
    await purgeReleasedMedia(context)
    const message = `X-Content-Sha256 is ${media.expectedSha256}, but the received file has ${sha256} and was discarded`
    throw new ApiError(422, 'checksum_mismatch', message)
  }
  const { rowCount } = await context.database.update(mediaFiles).set({ sha256 }).where(isTarget)
  if (rowCount === 0) throw createRemovedUploadError()
}

export async function receiveUpload(
  context: ServerContext,
  request: UploadRequest
): Promise<UploadStatus> {
  let media = await runTransaction(context.database, (transaction) =>
    openUpload(context, transaction, request)
  )
  if (!media) return { receivedBytes: 0, isComplete: false }
  assertNoGap(request.startOffset, media.receivedBytes)
  if (media.receivedBytes === 0) await purgeReleasedMedia(context)

  let offset = request.startOffset
  for await (const block of readBlocks(request.body, request.endOffset - request.startOffset)) {
    media = await appendBlock(context, media.id, block, offset)
    offset += block.length
  }
  const isComplete = media.receivedBytes === media.totalBytes
  if (isComplete && !media.sha256) await completeUpload(context, media)
  return { receivedBytes: media.receivedBytes, isComplete }
}
