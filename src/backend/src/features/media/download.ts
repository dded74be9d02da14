import { open } from 'node:fs/promises'
import { Readable } from 'node:stream'
import parseRange from 'range-parser'
import type { ServerContext } from '#src/dependencies.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { findMedia, type RecordingKey } from './repository.ts'
import { getMediaPath } from './storage.ts'

export function createMissingAudioError(recordingId: string): ApiError {
  return new ApiError(404, 'not_found', `Recording ${recordingId} has no uploaded audio`)
}

/** RFC 9110 lets a server ignore a malformed or multipart `Range` and send the whole file. */
function selectRange(totalBytes: number, header: string): parseRange.Range | undefined {
  const ranges = parseRange(totalBytes, header, { combine: true })
  if (ranges === -1) {
    throw new ApiError(416, 'invalid_request', `Range must start before byte ${totalBytes}`, {
      headers: { 'Content-Range': `bytes */${totalBytes}` },
    })
  }
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined
}

export async function openDownload(
  context: ServerContext,
  key: RecordingKey,
  request: { rangeHeader?: string; hasBody: boolean }
) {
  const media = await findMedia(context.database, key)
  if (!media?.sha256) throw createMissingAudioError(key.recordingId)
  const range = selectRange(media.totalBytes, request.rangeHeader ?? '')
  const file = request.hasBody ? await open(getMediaPath(context.mediaDirectory, media.id)) : null
  return {
    stream: file && (Readable.toWeb(file.createReadStream(range)) as ReadableStream),
    status: range ? (206 as const) : (200 as const),
    headers: {
      'Accept-Ranges': 'bytes',
      'Content-Type': 'application/octet-stream',
      'Content-Length': String(range ? range.end - range.start + 1 : media.totalBytes),
      'X-Content-Sha256': media.sha256,
      ...(range && { 'Content-Range': `bytes ${range.start}-${range.end}/${media.totalBytes}` }),
    },
  }
}
