import { readdir } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { runTransaction } from '#src/db/database.ts'
import { markRecordingBackedUp } from '#src/features/ownership/recordings.ts'
import { getGuestOwnerId, hashDeviceId } from '#src/http/caller.ts'
import { sweepExpiredData } from '#src/worker/sweepExpiredData.ts'
import { DAY_MS } from '../accounts/testClock.ts'
import { generateAudio } from '../audio.ts'
import { createPausableTranscriber } from '../pausableTranscriber.ts'
import { dumpTables } from '../postgres.ts'
import { SAMPLE_PEOPLE } from '../sampleMeeting.ts'
import { expectError, startScopedServer } from '../vitestHelpers.ts'
import { waitUntil } from '../waitUntil.ts'

const audio = await generateAudio(20)

async function getStoredContent({ context }) {
  const dump = JSON.stringify(await dumpTables(context.databaseUrl))
  const fileNames = await readdir(context.mediaDirectory)
  return { hasText: dump.includes(SAMPLE_PEOPLE.chair.en), fileCount: fileNames.length }
}

function sweepAfterDays({ context }, dayCount) {
  const getCurrentTime = () => new Date(Date.now() + dayCount * DAY_MS)
  return sweepExpiredData({ ...context, getCurrentTime })
}

test('acknowledging the last job on a recording leaves no text, audio or device id', async () => {
  const server = await startScopedServer()
  const client = server.createClient()
  const vocabulary = [SAMPLE_PEOPLE.chair.en]
  const { recordingId, jobId } = await client.processAudio(audio, { vocabulary })
  const repeat = await client.processAudio(audio, { recordingId })
  await client.requestJson('POST', `/jobs/${jobId}/acknowledge`)
  await client.requestJson('POST', `/jobs/${jobId}/acknowledge`)
  expect(await getStoredContent(server)).toEqual({ hasText: true, fileCount: 1 })

  await client.requestJson('POST', `/jobs/${repeat.jobId}/acknowledge`)
  expect(await getStoredContent(server)).toEqual({ hasText: false, fileCount: 0 })
  expect(JSON.stringify(await dumpTables(server.context.databaseUrl))).not.toContain(
    client.deviceId
  )
})

test('uploads and results expire within 7 days, and a result is recomputed free', async () => {
  const server = await startScopedServer()
  const client = server.createClient()
  const { recordingId, jobId } = await client.processAudio(audio)
  await client.uploadAudio(audio)
  await sweepAfterDays(server, 6.9)
  expect(await getStoredContent(server)).toEqual({ hasText: true, fileCount: 2 })

  await sweepAfterDays(server, 7)
  expect(await getStoredContent(server)).toEqual({ hasText: false, fileCount: 0 })
  const { state, result } = await client.getJob(jobId)
  expect([state, result]).toEqual(['done', undefined])
  expect((await client.processAudio(audio, { recordingId })).result.minutesCharged).toBe(0)
})

test('backed-up audio survives acknowledgement, the sweep and a different upload', async () => {
  const server = await startScopedServer()
  const client = server.createClient()
  const { recordingId, jobId } = await client.processAudio(audio)
  const key = { ownerId: getGuestOwnerId(hashDeviceId(client.deviceId)), recordingId }
  await runTransaction(server.context.database, (transaction) =>
    markRecordingBackedUp(transaction, key)
  )
  await client.requestJson('POST', `/jobs/${jobId}/acknowledge`)
  await sweepAfterDays(server, 400)
  await expect(client.uploadAudio(Buffer.from('other'), recordingId)).rejects.toThrow('422')
  expect(await getStoredContent(server)).toEqual({ hasText: false, fileCount: 1 })
})

test('deleting the audio stops its job and deletes the partial transcript', async () => {
  const { transcriber, waitForChunk, resumeChunks } = createPausableTranscriber()
  const server = await startScopedServer({ transcriber })
  const client = server.createClient()
  const recordingId = await client.uploadAudio(audio)
  const jobId = await client.createJob({ recordingId })
  await resumeChunks(1)
  const { signal } = await waitForChunk()
  await client.requestJson('DELETE', `/media/${recordingId}`)
  await waitUntil(() => signal.aborted)
  expect(await getStoredContent(server)).toEqual({ hasText: false, fileCount: 0 })
  await expectError(client.request('GET', `/jobs/${jobId}`), 404, 'not_found')
})
