import { randomUUID } from 'node:crypto'
import { eq, sql } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { lockOwner, type Caller } from '#src/http/caller.ts'
import type { UploadRange } from './contentRange.ts'
import {
  assertRecordingNotDeleted,
  findMedia,
  getRecordingState,
  releaseMedia,
} from './repository.ts'
import { getMediaPath, getStoredByteCount } from './storage.ts'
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

export function assertNoGap(startOffset: number, receivedBytes: number): void {
  if (startOffset <= receivedBytes) return
  const message = `The range starts at byte ${startOffset}, but ${receivedBytes} bytes have been received`
  throw new ApiError(409, 'upload_gap', message)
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

/** A media volume restored from an older backup than the database may lack bytes that a row counts. */
async function restartIfTruncated(
  { mediaDirectory }: ServerContext,
  transaction: Transaction,
  media: MediaFile
): Promise<MediaFile> {
  const storedBytes = await getStoredByteCount(getMediaPath(mediaDirectory, media.id))
  if (storedBytes >= media.receivedBytes) return media
  const expectedSha256 = media.sha256 ?? media.expectedSha256
  const columns = { receivedBytes: 0, sha256: null, expectedSha256 }
  await transaction.update(mediaFiles).set(columns).where(eq(mediaFiles.id, media.id))
  return { ...media, ...columns }
}

/** Returns the upload that the request continues, or starts one in place of any different file. */
export async function openUpload(
  context: ServerContext,
  transaction: Transaction,
  request: UploadRequest
): Promise<MediaFile | undefined> {
  const { caller, recordingId, totalBytes, expectedSha256 } = request
  const key = { ownerId: caller.ownerId, recordingId }
  await lockOwner(transaction, caller.ownerId)
  await assertRecordingNotDeleted(transaction, key)
  const existing = await findMedia(transaction, key)
  if (existing && isSameFile(existing, request))
    return restartIfTruncated(context, transaction, existing)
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
