import { ApiError, isPermanentRefusal, NetworkError } from '#src/api/errors.ts'
import type { AppCore } from '#src/app/core.ts'
import { findRecord, updateDeviceFields } from '#src/db/records.ts'
import { getRecordingDirectory } from '#src/features/recordings/audioStorage.ts'
import { StorageFullError } from '#src/platform/services/storage.ts'
import { setRecordingStates } from './repository.ts'
import {
  createSyncContext,
  TRANSFER_TIMEOUT_MS,
  type ProgressListener,
  type SyncContext,
} from './syncContext.ts'

const CHUNK_BYTES = 1024 ** 2

async function fetchRange(
  { api, database }: SyncContext,
  recordingId: string,
  offset: number,
  length: number
): Promise<Uint8Array> {
  const headers = { Range: `bytes=${offset}-${offset + length - 1}` }
  try {
    const { status, bytes } = await api.requestBytes({
      path: `/media/${recordingId}`,
      headers,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    })
    if (status === 206 && bytes.length === length) return bytes
    throw new NetworkError(
      `Range ${headers.Range} returned status ${status} with ${bytes.length} bytes`
    )
  } catch (error) {
    if (isPermanentRefusal(error) && error.code === 'not_found') {
      await database.write((scope) => setRecordingStates(scope, [recordingId], 'local'))
    }
    throw error
  }
}

/** Continues a partial file, verifies it and sets `audioPath`. */
async function downloadAudio(
  context: SyncContext,
  recordingId: string,
  onProgress: ProgressListener
): Promise<void> {
  const { database, files } = context
  const recording = await database.read((scope) => findRecord(scope, 'recording', recordingId))
  if (!recording || recording.audioPath) return
  const { audioByteCount, audioExtension, audioSha256 } = recording
  const directory = getRecordingDirectory(recordingId)
  const audioPath = `${directory}/audio.${audioExtension}`
  const partialPath = `${audioPath}.partial`

  let offset = (await files.getByteCount(partialPath)) ?? 0
  if ((await files.getFreeByteCount()) < audioByteCount - offset) {
    throw new StorageFullError(`The audio needs ${audioByteCount - offset} more bytes`)
  }
  while (offset < audioByteCount) {
    onProgress(offset / audioByteCount)
    const bytes = await fetchRange(
      context,
      recordingId,
      offset,
      Math.min(CHUNK_BYTES, audioByteCount - offset)
    )
    await files.appendBytes(partialPath, bytes)
    offset += bytes.length
  }
  const sha256 = await files.computeSha256(partialPath)
  if (sha256 !== audioSha256) {
    await files.remove(partialPath)
    throw new ApiError(
      422,
      'checksum_mismatch',
      `audioSha256 is ${audioSha256}, but the download has ${sha256}`
    )
  }
  await files.move(partialPath, audioPath)
  await database.write(async (scope) => {
    await updateDeviceFields(scope, 'recording', recordingId, { audioPath })
    if (!(await findRecord(scope, 'recording', recordingId))) await files.remove(directory)
  })
  onProgress(1)
}

/** Overlapping calls for one recording share one download. */
export function createAudioDownloader(core: AppCore) {
  const activeDownloads = new Map<
    string,
    { promise: Promise<void>; listeners: ProgressListener[] }
  >()
  return async (recordingId: string, onProgress: ProgressListener): Promise<void> => {
    const activeDownload = activeDownloads.get(recordingId)
    activeDownload?.listeners.push(onProgress)
    if (activeDownload) return activeDownload.promise
    const listeners = [onProgress]
    const promise = downloadAudio(createSyncContext(core), recordingId, (fraction) =>
      listeners.forEach((listener) => listener(fraction))
    ).finally(() => activeDownloads.delete(recordingId))
    activeDownloads.set(recordingId, { promise, listeners })
    return promise
  }
}
