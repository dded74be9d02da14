import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { DEFAULT_USAGE_LIMITS } from '#src/dependencies.ts'
import { generateAudio } from '../audio.ts'
import { expectError, startScopedServer } from '../vitestHelpers.ts'

const usageLimits = { ...DEFAULT_USAGE_LIMITS, newDevicesPerAddress: 2, guestStorageBytes: 5e6 }

function uploadFrom(client, forwardedFor, body = Buffer.alloc(1)) {
  const headers = { 'X-Forwarded-For': forwardedFor }
  return client.request('PUT', `/media/${randomUUID()}`, { headers, body })
}

async function listNewDeviceStatuses(server, forwardedAddresses) {
  const statuses = []
  for (const address of forwardedAddresses) {
    statuses.push((await uploadFrom(server.createClient(), address)).status)
  }
  return statuses
}

test('new devices are limited per address and day, and known devices are not', async () => {
  let now = new Date()
  const server = await startScopedServer({ usageLimits, workerCount: 0, getCurrentTime: () => now })
  const [knownClient, lateClient] = [server.createClient(), server.createClient()]
  await uploadFrom(knownClient, '192.0.2.1')
  // No proxy is configured, so the forwarded addresses are ignored.
  expect(await listNewDeviceStatuses(server, ['192.0.2.2', '192.0.2.3'])).toEqual([200, 429])
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
    const response = await uploadFrom(lateClient, '192.0.2.4')
    expect(response.headers.get('Retry-After')).toBe('86400')
    await expectError(response, 429, 'rate_limited', '2 new guest devices')
  }
  expect((await lateClient.getEntitlement()).allowanceMin).toBe(30)
  expect((await uploadFrom(knownClient, '192.0.2.1')).status).toBe(200)

  now = new Date(now.getTime() + 24 * 3600_000)
  expect((await uploadFrom(lateClient, '192.0.2.4')).status).toBe(200)
})

test('behind a trusted proxy, only the address that the proxy appended counts', async () => {
  const trustedProxies = ['127.0.0.0/8']
  const server = await startScopedServer({ usageLimits, workerCount: 0, trustedProxies })
  const ipv4Addresses = ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']
  expect(await listNewDeviceStatuses(server, ipv4Addresses)).toEqual([200, 200, 429, 200])
  const ipv6Addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:0:1::1']
  expect(await listNewDeviceStatuses(server, ipv6Addresses)).toEqual([200, 200, 429, 200])
})

test('concurrent uploads cannot exceed the storage quota, and a deletion frees it', async () => {
  const client = (await startScopedServer({ usageLimits, workerCount: 0 })).createClient()
  const body = Buffer.alloc(2e6)
  const recordingId = await client.uploadAudio(body)
  const responses = await Promise.all([1, 2, 3].map(() => uploadFrom(client, '', body)))
  expect(responses.map((response) => response.status).sort()).toEqual([200, 413, 413])
  await expectError(uploadFrom(client, ''), 413, 'storage_quota_exceeded', '5000000 bytes')
  await client.requestJson('DELETE', `/media/${recordingId}`)
  expect((await uploadFrom(client, '', body)).status).toBe(200)
})

test('an owner has 50 free jobs a day', async () => {
  let now = new Date()
  const server = await startScopedServer({ workerCount: 0, getCurrentTime: () => now })
  const client = server.createClient()
  const json = { recordingId: await client.uploadAudio(await generateAudio(5)), languageHint: 'en' }
  await Promise.all(Array.from({ length: 51 }, () => client.createJob(json)))
  await expectError(
    client.request('POST', '/jobs', { json }),
    429,
    'free_job_limit',
    '50 free jobs'
  )
  now = new Date(now.getTime() + 24 * 3600_000)
  expect((await client.request('POST', '/jobs', { json })).status).toBe(200)
})
