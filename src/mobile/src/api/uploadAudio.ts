import { uploadStatusSchema } from '@tadween/domain/api/media.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import type { FileService } from '#src/platform/services/storage.ts'
import type { ApiClient } from './client.ts'
import { ApiError } from './errors.ts'

const CHUNK_BYTES = 1024 ** 2
const CHUNK_TIMEOUT_MS = 180_000

export class AudioMissingError extends Error {
  override name = 'AudioMissingError'
}

interface UploadOptions {
  api: ApiClient
  files: FileService
  recording: Pick<Recording, 'id' | 'audioByteCount' | 'audioSha256'> & { audioPath: string | null }
  /** Receives the fraction uploaded before each chunk. Throwing from it ends the upload. */
  onProgress?: (fraction: number) => unknown
}

/** Uploads from the server's offset, one chunk in memory at a time. Safe to repeat or to overlap. */
export async function uploadAudio({
  api,
  files,
  recording,
  onProgress,
}: UploadOptions): Promise<void> {
  const { id, audioByteCount, audioSha256, audioPath } = recording

  function putRange(range: string, bytes?: Uint8Array<ArrayBuffer>) {
    const headers = {
      'Content-Range': `bytes ${range}/${audioByteCount}`,
      'X-Content-Sha256': audioSha256,
    }
    return api.requestJson(
      { method: 'PUT', path: `/media/${id}`, headers, bytes, timeoutMs: CHUNK_TIMEOUT_MS },
      uploadStatusSchema
    )
  }

  let status = await putRange('*')
  while (!status.isComplete) {
    const offset = status.receivedBytes
    await onProgress?.(offset / audioByteCount)
    if (!audioPath || (await files.getByteCount(audioPath)) !== audioByteCount) {
      throw new AudioMissingError(`audioPath ${audioPath} does not hold ${audioByteCount} bytes`)
    }
    const bytes = await files.readBytes(audioPath, offset, CHUNK_BYTES)
    status = await putRange(`${offset}-${offset + bytes.length - 1}`, bytes).catch(
      (error: unknown) => {
        if (error instanceof ApiError && error.code === 'upload_gap') return putRange('*')
        throw error
      }
    )
  }
}
