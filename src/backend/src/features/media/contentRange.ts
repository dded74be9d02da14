import { MAX_AUDIO_BYTES } from '@tadween/domain/limits.ts'
import { ApiError } from '#src/http/ApiError.ts'

export interface UploadRange {
  startOffset: number
  /** Exclusive. Equal to `startOffset` when the request only asks for the offset. */
  endOffset: number
  totalBytes: number
}

interface RangeHeaders {
  'content-range'?: string
  'content-length'?: number
}

function createRangeError(message: string): ApiError {
  return new ApiError(400, 'invalid_request', message)
}

function parseContentRange(header: string): UploadRange {
  const [, start, end, total] = /^bytes +(?:(\d+)-(\d+)|\*)\/(\d+)$/i.exec(header) ?? []
  const totalBytes = Number(total)
  if (total && !start) return { startOffset: 0, endOffset: 0, totalBytes }
  if (Number(start) <= Number(end) && Number(end) < totalBytes) {
    return { startOffset: Number(start), endOffset: Number(end) + 1, totalBytes }
  }
  throw createRangeError(
    `Content-Range must be "bytes start-end/total" with start <= end < total, or "bytes */total", received "${header}"`
  )
}

export function getUploadRange(headers: RangeHeaders): UploadRange {
  const { 'content-range': contentRange, 'content-length': contentLength } = headers
  if (contentRange === undefined && contentLength === undefined) {
    throw new ApiError(411, 'invalid_request', 'Content-Length or Content-Range is required')
  }
  const range =
    contentRange === undefined
      ? { startOffset: 0, endOffset: contentLength ?? 0, totalBytes: contentLength ?? 0 }
      : parseContentRange(contentRange)
  if (range.totalBytes > MAX_AUDIO_BYTES) {
    const message = `The audio must be at most ${MAX_AUDIO_BYTES} bytes, received ${range.totalBytes}`
    throw new ApiError(413, 'audio_too_large', message)
  }
  const byteCount = range.endOffset - range.startOffset
  if (contentLength !== undefined && contentLength !== byteCount) {
    throw createRangeError(`Content-Length must be ${byteCount}, received ${contentLength}`)
  }
  return range
}
