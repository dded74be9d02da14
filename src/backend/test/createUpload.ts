import { request, type ClientRequest } from 'node:http'
import { uploadStatusSchema, type UploadStatus } from '@tadween/domain/api/media.ts'
import { computeSha256, type ApiClient } from './ApiClient.ts'

/** Uploads one file by ranges, as the app does. */
export function createUpload(client: ApiClient, recordingId: string, audio: Uint8Array) {
  const path = `/media/${recordingId}`
  const sha256 = computeSha256(audio)
  const createHeaders = (range: string) => ({
    'Content-Range': `bytes ${range}/${audio.length}`,
    'X-Content-Sha256': sha256,
  })

  function sendRange(startOffset: number, endOffset = audio.length): Promise<Response> {
    const headers = createHeaders(`${startOffset}-${endOffset - 1}`)
    return client.request('PUT', path, { headers, body: audio.subarray(startOffset, endOffset) })
  }

  async function getStatus(): Promise<UploadStatus> {
    const headers = createHeaders('*')
    return uploadStatusSchema.parse(await client.requestJson('PUT', path, { headers }))
  }

  /** Announces the whole file, sends its first `byteCount` bytes and leaves the request open. */
  function startStalledRequest(byteCount: number): ClientRequest {
    const headers = { ...createHeaders(`0-${audio.length - 1}`), 'X-Device-Id': client.deviceId }
    const stalledRequest = request(client.baseUrl + path, { method: 'PUT', headers })
    stalledRequest.on('error', () => {}).write(audio.subarray(0, byteCount))
    return stalledRequest
  }

  async function getStoredSha256(): Promise<string> {
    const response = await client.request('GET', path)
    return computeSha256(new Uint8Array(await response.arrayBuffer()))
  }

  return { path, sha256, sendRange, getStatus, startStalledRequest, getStoredSha256 }
}
