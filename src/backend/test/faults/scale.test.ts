import { randomUUID } from 'node:crypto'
import { expect, onTestFinished, test } from 'vitest'
import { ApiClient } from '../ApiClient.ts'
import { generateAudio } from '../audio.ts'
import { grantMinutes } from '../testServer.ts'
import { createCluster } from './cluster.ts'

async function startProcesses(roles) {
  const cluster = await createCluster()
  onTestFinished(cluster.close)
  // All at once, so that they race to migrate the empty database.
  return [cluster, ...(await Promise.all(roles.map((role) => cluster.startProcess(role))))]
}

test('50 concurrent jobs through two APIs and three workers spend exactly the allowance', async () => {
  const [, ...processes] = await startProcesses(['api', 'api', 'worker', 'worker', 'worker'])
  const deviceId = randomUUID()
  const getClient = (index) => new ApiClient(processes[index % 2].baseUrl, deviceId)
  const audio = await generateAudio(61)
  const recordingIds = await Promise.all(
    Array.from({ length: 50 }, (_, index) => getClient(index).uploadAudio(audio))
  )
  const responses = await Promise.all(
    recordingIds.map((recordingId, index) =>
      getClient(index + 1).request('POST', '/jobs', { json: { recordingId, languageHint: 'en' } })
    )
  )
  expect(responses.map((response) => response.status).sort()).toEqual([
    ...Array(15).fill(200),
    ...Array(35).fill(402),
  ])
  for (const response of responses.filter(({ ok }) => ok)) {
    const { result } = await getClient(0).waitForJob((await response.json()).id)
    expect([result.minutesCharged, result.transcript.segments.length]).toEqual([2, 10])
  }
  expect((await getClient(1).getEntitlement()).usedMin).toBe(30)
}, 180_000)

test('4 hours of audio take about as much memory as 10 minutes', async () => {
  const [cluster, api, worker] = await startProcesses(['api', 'worker'])
  const client = new ApiClient(api.baseUrl)
  await grantMinutes(cluster.databaseUrl, client)
  const getPeakBytes = async () =>
    (await api.getStatus()).peakMemoryBytes + (await worker.getStatus()).peakMemoryBytes

  await client.processAudio(await generateAudio(600, { extension: 'wav' }))
  const shortPeakBytes = await getPeakBytes()
  const durationSec = 4 * 3600 + 100
  const audio = await generateAudio(durationSec, { extension: 'wav' })
  const { result } = await client.processAudio(audio, {}, { timeoutMs: 150_000 })
  expect(result).toMatchObject({ durationSec, minutesCharged: 240 })
  expect(result.transcript.segments.at(-1).startMs).toBeGreaterThan((durationSec - 60) * 1000)
  expect((await getPeakBytes()) - shortPeakBytes).toBeLessThan(audio.length)
}, 180_000)
