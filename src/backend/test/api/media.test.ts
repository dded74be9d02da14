import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, rm } from 'node:fs/promises'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { createUpload } from '../createUpload.ts'
import { startTestServer } from '../testServer.ts'
import { expectError } from '../vitestHelpers.ts'
import { waitUntil } from '../waitUntil.ts'

const server = await startTestServer({ workerCount: 0 })
const client = server.createClient()
const audio = randomBytes(1000)
afterAll(server.close)

test('ranges in any order, repeated or overlapping, store the same file', async () => {
  const range = fc.tuple(fc.nat(999), fc.integer({ min: 1, max: 600 }))
  const property = fc.asyncProperty(fc.array(range, { maxLength: 8 }), async (ranges) => {
    const upload = createUpload(client, randomUUID(), audio)
    let receivedBytes = 0
    for (const [startOffset, length] of [[0, 300], ...ranges, [0, 1000]]) {
      const endOffset = Math.min(1000, startOffset + length)
      const response = await upload.sendRange(startOffset, endOffset)
      if (startOffset > receivedBytes) await expectError(response, 409, 'upload_gap')
      else receivedBytes = Math.max(receivedBytes, endOffset)
      expect(await upload.getStatus()).toEqual({
        receivedBytes,
        isComplete: receivedBytes === 1000,
      })
    }
    expect(await upload.getStoredSha256()).toBe(upload.sha256)
  })
  await fc.assert(property, { seed: 1, numRuns: 12 })
})

test('an unknown upload has offset 0 and refuses a later range', async () => {
  const upload = createUpload(client, randomUUID(), audio)
  expect(await upload.getStatus()).toEqual({ receivedBytes: 0, isComplete: false })
  await expectError(upload.sendRange(1), 409, 'upload_gap', '0 bytes')
})

test('a 20 MB upload dropped at 40% continues from the stored offset', async () => {
  const upload = createUpload(client, randomUUID(), randomBytes(20e6))
  const request = upload.startStalledRequest(8e6)
  await waitUntil(async () => (await upload.getStatus()).receivedBytes > 6.9e6)
  request.destroy()
  const { receivedBytes } = await upload.getStatus()
  expect(receivedBytes).toBeLessThanOrEqual(8e6)
  const response = await upload.sendRange(receivedBytes)
  expect(await response.json()).toEqual({ receivedBytes: 20e6, isComplete: true })
  expect(await upload.getStoredSha256()).toBe(upload.sha256)
})

test('a stalled request cannot change a file that another request completed', async () => {
  const upload = createUpload(client, randomUUID(), randomBytes(3e6))
  const request = upload.startStalledRequest(2e6)
  await waitUntil(async () => (await upload.getStatus()).receivedBytes > 0)
  await Promise.all([upload.sendRange(0), upload.sendRange(0), upload.sendRange(0)])
  await once(request.end(randomBytes(1e6)), 'response')
  expect(await upload.getStoredSha256()).toBe(upload.sha256)
})

test('a file with the wrong checksum is discarded and can be sent again', async () => {
  const upload = createUpload(client, randomUUID(), audio)
  const headers = { 'X-Content-Sha256': upload.sha256.toUpperCase() }
  const sendFile = (body) => client.request('PUT', upload.path, { headers, body })
  await expectError(sendFile(randomBytes(1000)), 422, 'checksum_mismatch')
  expect(await upload.getStatus()).toEqual({ receivedBytes: 0, isComplete: false })
  expect(await (await sendFile(audio)).json()).toEqual({ receivedBytes: 1000, isComplete: true })
})

test('a file that the media volume has lost can be uploaded again', async () => {
  const upload = createUpload(client, await client.uploadAudio(audio), audio)
  await rm(server.context.mediaDirectory, { recursive: true })
  await mkdir(server.context.mediaDirectory)
  expect(await upload.getStatus()).toEqual({ receivedBytes: 0, isComplete: false })
  await upload.sendRange(0)
  expect(await upload.getStoredSha256()).toBe(upload.sha256)
})

test.each(['audio/mp4', 'application/json', 'application/x-www-form-urlencoded'])(
  'a whole file of type %s without a checksum replaces the previous one',
  async (contentType) => {
    const upload = createUpload(client, await client.uploadAudio(randomBytes(1000)), audio)
    const headers = { 'Content-Type': contentType }
    await client.requestJson('PUT', upload.path, { headers, body: audio })
    expect(await upload.getStoredSha256()).toBe(upload.sha256)
  }
)

test.each(['bytes 5-4/10', 'bytes 0-10/10', 'bytes 0-9/*', '0-9/10', 'bytes 0-4/10', 'bytes */10'])(
  'Content-Range "%s" with 10 bytes is refused',
  async (contentRange) => {
    const options = { headers: { 'Content-Range': contentRange }, body: randomBytes(10) }
    const response = client.request('PUT', `/media/${randomUUID()}`, options)
    await expectError(response, 400, 'invalid_request', 'Content-')
  }
)

test('a chunked body longer than its range is refused', async () => {
  const request = createUpload(client, randomUUID(), audio).startStalledRequest(1000)
  const [response] = await once(request.end('extra'), 'response')
  expect(response.statusCode).toBe(400)
})

test.each([
  ['bytes=10-19', 206, 10, 20],
  ['bytes=990-', 206, 990, 1000],
  ['bytes=-5', 206, 995, 1000],
  ['bytes=900-5000', 206, 900, 1000],
  ['bytes=0-1,500-501', 200, 0, 1000],
])('a download with Range "%s" gets %i', async (range, status, startOffset, endOffset) => {
  const path = `/media/${await client.uploadAudio(audio)}`
  const response = await client.request('GET', path, { headers: { Range: range } })
  expect(response.status).toBe(status)
  expect(response.headers.get('Content-Range')).toBe(
    status === 206 ? `bytes ${startOffset}-${endOffset - 1}/1000` : null
  )
  expect(Buffer.from(await response.arrayBuffer())).toEqual(audio.subarray(startOffset, endOffset))
})

test('a download past the end or of an incomplete upload is refused', async () => {
  const upload = createUpload(client, randomUUID(), audio)
  await upload.sendRange(0, 500)
  await expectError(client.request('GET', upload.path), 404, 'not_found')
  await upload.sendRange(500)
  const headers = { Range: 'bytes=1000-' }
  await expectError(client.request('GET', upload.path, { headers }), 416, 'invalid_request')
})

test("another device cannot read, replace or delete a device's audio", async () => {
  const recordingId = await client.uploadAudio(audio)
  const upload = createUpload(client, recordingId, audio)
  const otherClient = server.createClient()
  await expectError(otherClient.request('GET', upload.path), 404, 'not_found')
  await expectError(otherClient.request('DELETE', upload.path), 404, 'not_found')
  await otherClient.uploadAudio(randomBytes(10), recordingId)
  expect(await upload.getStoredSha256()).toBe(upload.sha256)
})
