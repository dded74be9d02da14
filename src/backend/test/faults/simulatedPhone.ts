import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import type { Job } from '@tadween/domain/api/jobs.ts'
import { ApiClient, HttpError } from '../ApiClient.ts'
import { createUpload } from '../createUpload.ts'
import { waitUntil } from '../waitUntil.ts'

const RANGE_BYTES = 1024 ** 2

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>

/** Repeats a request after a network error or a 503, as the app does. Anything else is a defect. */
export async function retryRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  const { result } = await waitUntil(async () => {
    try {
      return { result: await sendRequest() }
    } catch (error) {
      const isNetworkError = error instanceof TypeError && error.cause !== undefined
      if (isNetworkError || (error instanceof HttpError && error.status === 503)) return null
      throw error
    }
  })
  return result
}

/** A new guest with one recording. Each method is safe to call again. */
export function createSimulatedPhone(baseUrl: string, audio: Uint8Array) {
  const client = new ApiClient(baseUrl)
  const request = { id: randomUUID(), recordingId: randomUUID() }
  const upload = createUpload(client, request.recordingId, audio)
  let confirmedBytes = 0

  async function getReceivedBytes(): Promise<number> {
    const { receivedBytes } = await retryRequest(upload.getStatus)
    assert(receivedBytes >= confirmedBytes, `The offset fell from ${confirmedBytes}`)
    return (confirmedBytes = receivedBytes)
  }

  async function submitJob(): Promise<void> {
    while ((await getReceivedBytes()) < audio.length) {
      const endOffset = Math.min(audio.length, confirmedBytes + RANGE_BYTES)
      const response = await retryRequest(() => upload.sendRange(confirmedBytes, endOffset))
      assert([200, 503].includes(response.status), `The upload returned ${response.status}`)
    }
    await retryRequest(() => client.createJob(request))
  }

  async function finishJob(): Promise<Job> {
    await submitJob()
    return retryRequest(() => client.waitForJob(request.id, { intervalMs: 100 }))
  }

  return { client, audio, upload, getReceivedBytes, submitJob, finishJob }
}
