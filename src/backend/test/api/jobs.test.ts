import { randomUUID } from 'node:crypto'
import { JOB_STEPS } from '@tadween/domain/api/jobs.ts'
import { eq } from 'drizzle-orm'
import { afterAll, expect, test } from 'vitest'
import { jobSteps } from '#src/features/jobs/tables.ts'
import { generateAudio } from '../audio.ts'
import { createUpload } from '../createUpload.ts'
import { SAMPLE_LINES, SAMPLE_PEOPLE, SAMPLE_PHRASES } from '../sampleMeeting.ts'
import { startTestServer } from '../testServer.ts'
import { expectError } from '../vitestHelpers.ts'

const server = await startTestServer()
const audio = await generateAudio(20)
afterAll(server.close)

function postJob(client, request) {
  return client.request('POST', '/jobs', { json: { languageHint: 'auto', ...request } })
}

test('a job with only a recording and a hint runs and stores every step', async () => {
  const { jobId, result } = await server.createClient().processAudio(audio)
  expect(result).toMatchObject({ durationSec: 20, minutesCharged: 1, detectedLanguage: 'en' })
  expect(result.transcript.segments.map((segment) => segment.text)).toEqual(
    Object.values(SAMPLE_LINES).map((line) => line.en)
  )
  const rows = await server.context.database
    .select()
    .from(jobSteps)
    .where(eq(jobSteps.jobId, jobId))
  expect(Object.fromEntries(rows.map((row) => [row.step, row.state]))).toEqual(
    Object.fromEntries(JOB_STEPS.map((step) => [step, 'done']))
  )
})

test.each([
  ['en', 'meeting', 'en'],
  ['ar', 'meeting', 'ar'],
  ['en', 'ar', 'ar'],
  ['ar', 'en', 'en'],
])('hint %s with output language %s gives %s', async (languageHint, outputLanguage, language) => {
  const { result } = await server.createClient().processAudio(audio, {
    languageHint,
    outputLanguage,
    // This is already 10 March in Riyadh.
    recordedAt: '2027-03-09T22:30:00.000Z',
    timeZone: 'Asia/Riyadh',
  })
  expect(result.minutes.language).toBe(language)
  expect(result.minutes.attendees).toHaveLength(3)
  expect(result.minutes.decisions).toHaveLength(2)
  expect(result.tasks).toMatchObject([
    {
      title: SAMPLE_PHRASES.budgetAction[language],
      owner: SAMPLE_PEOPLE.firstOwner[languageHint],
      due: '2027-03-11',
    },
    { owner: SAMPLE_PEOPLE.secondOwner[languageHint], due: '2027-03-13' },
  ])
  expect(result.events).toMatchObject([
    { kind: 'meeting' },
    { kind: 'follow_up', start: '2027-03-24T07:00:00.000Z' },
  ])
})

test('an edited transcript is analysed again at no charge, with its text intact', async () => {
  const client = server.createClient()
  const { recordingId, jobId, result } = await client.processAudio(audio)
  await client.requestJson('POST', `/jobs/${jobId}/acknowledge`)
  const segments = result.transcript.segments.map((segment) =>
    segment.text === SAMPLE_LINES.websiteAction.en
      ? { ...segment, text: "Pasted \u0000 \ud83d '); --", newerField: 1 }
      : segment
  )
  const job = await client.waitForJob(
    await client.createJob({ recordingId, transcript: { segments } })
  )
  expect(job.result).toMatchObject({ durationSec: 20, minutesCharged: 0, transcript: { segments } })
  expect(job.result.tasks).toHaveLength(1)
  expect((await client.getEntitlement()).usedMin).toBe(1)
})

test('minutes are translated at no charge, with the same item ids', async () => {
  const client = server.createClient()
  const { recordingId, result } = await client.processAudio(audio)
  const { minutes } = result
  const job = await client.waitForJob(await client.createJob({ recordingId, minutes }))
  expect(job.result.minutes.language).toBe('ar')
  expect(job.result.minutes.actions[0]).toMatchObject({
    id: minutes.actions[0].id,
    text: SAMPLE_PHRASES.budgetAction.ar,
  })
  expect((await client.getEntitlement()).usedMin).toBe(1)
})

test('concurrent requests with one id create one job', async () => {
  const client = server.createClient()
  const request = { id: randomUUID(), recordingId: await client.uploadAudio(audio) }
  const jobIds = await Promise.all(Array.from({ length: 5 }, () => client.createJob(request)))
  expect(new Set(jobIds)).toEqual(new Set([request.id]))
  await client.waitForJob(request.id)
  await client.requestJson('POST', `/jobs/${request.id}/acknowledge`)
  expect(await client.createJob(request)).toBe(request.id)
  expect((await client.getEntitlement()).usedMin).toBe(1)
})

test.each([
  ['an empty file', 'audio_empty', ''],
  ['a text file', 'audio_unreadable', 'These are not minutes.'],
])('%s is refused with %s, kept and not charged', async (_name, code, content) => {
  const client = server.createClient()
  const recordingId = await client.uploadAudio(Buffer.from(content))
  await expectError(postJob(client, { recordingId }), 422, code)
  expect(await (await client.request('GET', `/media/${recordingId}`)).text()).toBe(content)
  expect((await client.getEntitlement()).usedMin).toBe(0)
})

test("a playlist that names another owner's file is not followed", async () => {
  const { recordingId } = await server.createClient().processAudio(audio)
  const query = 'select id from media_files where recording_id = $1'
  const { rows } = await server.context.database.$client.query(query, [recordingId])
  const client = server.createClient()
  for (const playlist of [
    `ffconcat version 1.0\nfile ${rows[0].id}\n`,
    `#EXTM3U\n#EXT-X-TARGETDURATION:20\n#EXTINF:20,\n${rows[0].id}\n#EXT-X-ENDLIST\n`,
  ]) {
    const request = { recordingId: await client.uploadAudio(Buffer.from(playlist)) }
    await expectError(postJob(client, request), 422, 'audio_unreadable')
  }
})

test('silence fails with no_speech, is kept and is not charged', async () => {
  const client = server.createClient()
  const recordingId = await client.uploadAudio(await generateAudio(30, { isSilent: true }))
  const job = await client.waitForJob(await client.createJob({ recordingId, languageHint: 'ar' }))
  expect(job).toMatchObject({ state: 'failed', error: { code: 'no_speech' } })
  expect(job.result).toBeUndefined()
  expect((await client.request('HEAD', `/media/${recordingId}`)).status).toBe(200)
  expect((await client.getEntitlement()).usedMin).toBe(0)
})

test.each([
  [{ languageHint: 'fr' }, 400, 'invalid_request', 'languageHint'],
  [{ timeZone: 'Mars/Olympus' }, 400, 'invalid_request', 'timeZone'],
  [{ templateId: 'missing' }, 422, 'unknown_template', 'missing'],
  [{ transcript: { segments: [] } }, 422, 'recording_not_charged', 'transcript'],
  [{ recordingId: randomUUID() }, 404, 'not_found', 'no uploaded audio'],
  [{}, 409, 'upload_incomplete', '100 of'],
])('invalid request %# is refused', async (request, status, code, messagePart) => {
  const client = server.createClient()
  const recordingId = randomUUID()
  await createUpload(client, recordingId, audio).sendRange(0, 100)
  await expectError(postJob(client, { recordingId, ...request }), status, code, messagePart)
})

test("another device gets 404 for a device's job and recording", async () => {
  const { recordingId, jobId } = await server.createClient().processAudio(audio)
  const client = server.createClient()
  for (const response of [
    client.request('GET', `/jobs/${jobId}`),
    client.request('DELETE', `/jobs/${jobId}`),
    client.request('POST', `/jobs/${jobId}/acknowledge`),
    postJob(client, { recordingId }),
    postJob(client, { id: jobId, recordingId: await client.uploadAudio(audio) }),
  ]) {
    await expectError(response, 404, 'not_found')
  }
  expect((await client.getEntitlement()).usedMin).toBe(0)
})
