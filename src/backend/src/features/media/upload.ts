import { randomUUID } from 'node:crypto'
import type { UploadStatus } from '@tadween/domain/api/media.ts'
import { and, eq, isNotNull, sql } from 'drizzle-orm'
import { runTransaction, type Transaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { lockOwner, type Caller } from '#src/http/caller.ts'
import type { UploadRange } from './contentRange.ts'
import { readBlocks } from './readBlocks.ts'
import {
  assertRecordingNotDeleted,
  findMedia,
  getRecordingState,
  releaseMedia,
} from './repository.ts'
import { purgeReleasedMedia } from './retention.ts'
import { computeFileSha256, getMediaPath, writeBlock } from './storage.ts'
import { mediaFiles, type MediaFile } from './tables.ts'

/** Each file counts as at least this much, which bounds the number of files. */
const MIN_COUNTED_FILE_BYTES = 1024 ** 2

export interface UploadRequest extends UploadRange {
  caller: Caller
  recordingId: string
  expectedSha256: string | null
  /** The request has no `Content-Range`. */
  isWholeFile: boolean
  body: AsyncIterable<Uint8Array>
}

function isSameFile(media: MediaFile, request: UploadRequest): boolean {
  const knownSha256 = media.sha256 ?? media.expectedSha256
  return (
    media.totalBytes === request.totalBytes &&
    (request.expectedSha256 ? request.expectedSha256 === knownSha256 : !request.isWholeFile)
  )
}

function assertNoGap(startOffset: number, receivedBytes: number): void {
  if (startOffset <= receivedBytes) return
  const message = `The range starts at byte ${startOffset}, but ${receivedBytes} bytes have been received`
  throw new ApiError(409, 'upload_gap', message)
}

function createRemovedUploadError(): ApiError {
  return new ApiError(409, 'upload_gap', 'The upload was removed or replaced during the request')
}

async function assertWithinQuota(
  { usageLimits }: ServerContext,
  transaction: Transaction,
  { accountId, ownerId }: Caller
): Promise<void> {
  const quotaBytes = accountId ? usageLimits.accountStorageBytes : usageLimits.guestStorageBytes
  const [usage] = await transaction
    .select({ byteCount: sql`sum(greatest(${mediaFiles.totalBytes}, ${MIN_COUNTED_FILE_BYTES}))` })
    .from(mediaFiles)
    .where(eq(mediaFiles.ownerId, ownerId))
  if (Number(usage?.byteCount) <= quotaBytes) return
  const message = `Stored audio must total at most ${quotaBytes} bytes, and this upload makes it ${usage?.byteCount}`
  throw new ApiError(413, 'storage_quota_exceeded', message)
}

/** Returns the upload that the request continues, or starts one in place of any different file. */
async function openUpload(
  context: ServerContext,
  transaction: Transaction,
  request: UploadRequest
): Promise<MediaFile | undefined> {
  const { caller, recordingId, totalBytes, expectedSha256 } = request
  const key = { ownerId: caller.ownerId, recordingId }
  await lockOwner(transaction, caller.ownerId)
  await assertRecordingNotDeleted(transaction, key)
  const existing = await findMedia(transaction, key)
  if (existing && isSameFile(existing, request)) return existing
  if (request.endOffset === 0 && totalBytes > 0) return undefined
  assertNoGap(request.startOffset, 0)

  if (existing?.sha256 && (await getRecordingState(transaction, key)) === 'backed_up') {
    if (!expectedSha256 && existing.totalBytes === totalBytes) return existing
    const message = `Recording ${recordingId} is backed up with different audio, whose SHA-256 is ${existing.sha256}`
    throw new ApiError(422, 'checksum_mismatch', message)
  }
  if (existing) await releaseMedia(transaction, eq(mediaFiles.id, existing.id))
  const media: MediaFile = {
    ...key,
    id: randomUUID(),
    totalBytes,
    receivedBytes: 0,
    expectedSha256,
    sha256: null,
    durationSec: null,
    updatedAt: context.getCurrentTime(),
  }
  await transaction.insert(mediaFiles).values(media)
  await assertWithinQuota(context, transaction, caller)
  return media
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
