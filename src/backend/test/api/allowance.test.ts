import { expect, test } from 'vitest'
import { generateAudio } from '../audio.ts'
import { createPausableTranscriber } from '../pausableTranscriber.ts'
import { expectError, startScopedServer } from '../vitestHelpers.ts'

const fiveMinuteAudio = await generateAudio(300)

async function submitAudio(client, audio) {
  return client.createJob({ recordingId: await client.uploadAudio(audio) })
}

async function getUsedMin(client) {
  return (await client.getEntitlement()).usedMin
}

test('the charge is the duration in whole seconds, rounded up to minutes', async () => {
  const server = await startScopedServer({ workerCount: 0 })
  for (const [durationSec, extension, expectedMin] of [
    [180, 'm4a', 3],
    [60.3, 'wav', 1],
    [61, 'wav', 2],
    [2, 'flac', 1],
  ]) {
    const client = server.createClient()
    await submitAudio(client, await generateAudio(durationSec, { extension }))
    expect(await getUsedMin(client)).toBe(expectedMin)
  }
})

test('a job past the allowance gets 402 until the first of the next month in UTC', async () => {
  let now = new Date('2027-01-31T23:59:59Z')
  const server = await startScopedServer({ workerCount: 0, getCurrentTime: () => now })
  const client = server.createClient()
  const januaryJobId = await submitAudio(client, await generateAudio(28 * 60))
  const json = { recordingId: await client.uploadAudio(fiveMinuteAudio), languageHint: 'auto' }
  await expectError(client.request('POST', '/jobs', { json }), 402, 'allowance_exceeded', '2 of 30')
  await submitAudio(client, await generateAudio(120))
  expect(await getUsedMin(client)).toBe(30)

  now = new Date('2027-02-01T00:00:00Z')
  await client.createJob(json)
  await client.requestJson('DELETE', `/jobs/${januaryJobId}`)
  expect(await client.getEntitlement()).toEqual({
    plan: 'free',
    allowanceMin: 30,
    usedMin: 5,
    cycleStart: '2027-02-01T00:00:00.000Z',
    cycleEnd: '2027-03-01T00:00:00.000Z',
  })
})

test('audio is charged once per recording and checksum', async () => {
  const client = (await startScopedServer()).createClient()
  const { recordingId } = await client.processAudio(fiveMinuteAudio)
  const repeat = await client.processAudio(fiveMinuteAudio, { recordingId })
  expect([repeat.result.minutesCharged, await getUsedMin(client)]).toEqual([0, 5])
  const replacement = await client.processAudio(await generateAudio(100), { recordingId })
  expect([replacement.result.minutesCharged, await getUsedMin(client)]).toEqual([2, 7])
})

test('cancelling one of two jobs on the same audio leaves the other charged', async () => {
  const server = await startScopedServer({ workerCount: 0 })
  const client = server.createClient()
  const request = { recordingId: await client.uploadAudio(fiveMinuteAudio) }
  await client.requestJson('DELETE', `/jobs/${await client.createJob(request)}`)
  expect(await getUsedMin(client)).toBe(0)

  const firstJobId = await client.createJob(request)
  const secondJobId = await client.createJob(request)
  await client.requestJson('DELETE', `/jobs/${firstJobId}`)
  expect(await getUsedMin(client)).toBe(5)
  const worker = await server.startWorker()
  expect((await client.waitForJob(secondJobId)).result.minutesCharged).toBe(5)
  await expectError(client.request('DELETE', `/jobs/${secondJobId}`), 409, 'job_finished')

  await worker.close()
  await client.requestJson('DELETE', `/jobs/${await client.createJob(request)}`)
  expect(await getUsedMin(client)).toBe(5)
})

test('cancelling during transcription stops the model, keeps the charge and retries free', async () => {
  const { transcriber, waitForChunk, resumeChunks } = createPausableTranscriber()
  const client = (await startScopedServer({ transcriber })).createClient()
  const jobId = await submitAudio(client, fiveMinuteAudio)
  const { signal } = await waitForChunk()
  await client.requestJson('DELETE', `/jobs/${jobId}`)
  const { recordingId, ...job } = await client.getJob(jobId)
  expect(job).toMatchObject({ state: 'failed', error: { code: 'cancelled' } })
  expect(await getUsedMin(client)).toBe(5)

  const retryJobId = await client.createJob({ recordingId })
  await resumeChunks(2)
  expect(signal.aborted).toBe(true)
  expect((await client.waitForJob(retryJobId)).state).toBe('done')
  expect(await getUsedMin(client)).toBe(5)
})
