import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { DEFAULT_USAGE_LIMITS } from '#src/dependencies.ts'
import { generateAudio } from '../audio.ts'
import { startTestServer } from '../testServer.ts'
import { expectError } from '../vitestHelpers.ts'
import { createBackupClient, createChange } from './backupClient.ts'

const audio = await generateAudio(5)
let server

beforeAll(async () => {
  server = await startTestServer({
    workerCount: 0,
    usageLimits: { ...DEFAULT_USAGE_LIMITS, accountStorageBytes: 5_000_000 },
  })
})
afterAll(() => server.close())

test('the later updatedAt wins, a tie keeps the stored version, and a cursor gets only what changed', async () => {
  const client = await createBackupClient(server)
  await client.pushChanges([
    createChange('task', 'a', 5, { title: 'first' }),
    createChange('task', 'b', 5),
  ])
  const { cursor } = await client.getPage()
  const { outcomes } = await client.pushChanges(
    [4, 5, 6].map((second) => createChange('task', 'a', second, { second }))
  )
  expect(outcomes).toEqual(['superseded', 'superseded', 'stored'])
  expect((await client.getPage(cursor)).records).toMatchObject([{ id: 'a', data: { second: 6 } }])
})

test('a push advances the cursor only of a device that has seen every earlier change', async () => {
  const client = await createBackupClient(server)
  expect((await client.pushChanges([createChange('task', 'a', 1)], 0)).cursor).toBe(1)
  expect((await client.pushChanges([createChange('task', 'b', 1)], 0)).cursor).toBe(0)
})

test('a reader that follows its cursor during 40 concurrent pushes misses no record', async () => {
  const client = await createBackupClient(server)
  const ids = Array.from({ length: 40 }, () => randomUUID())
  let isPushing = true
  const pushes = Promise.all(
    ids.map((id) => client.pushChanges([createChange('task', id, 1)]))
  ).finally(() => (isPushing = false))
  const receivedIds = []
  let cursor = 0
  for (let isLastRead = false; !isLastRead;) {
    isLastRead = !isPushing
    const page = await client.getPage(cursor)
    receivedIds.push(...page.records.map(({ id }) => id))
    cursor = page.cursor
  }
  await pushes
  expect(receivedIds.sort()).toEqual(ids.sort())
  expect(cursor).toBe(40)
})

test('pages are bounded by bytes, and the quota refuses growth but not deletion', async () => {
  const client = await createBackupClient(server)
  const createLargeChange = (id) => createChange('transcript', id, 1, { text: 'ن'.repeat(350_000) })
  await client.pushChanges([...'abcdefg'].map(createLargeChange))
  const recordCounts = []
  for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
    page = await client.getPage(page.cursor)
    recordCounts.push(page.records.length)
  }
  expect(recordCounts).toEqual([2, 2, 2, 1])
  await expect(client.pushChanges([createLargeChange('h')])).rejects.toThrow(
    'storage_quota_exceeded'
  )
  const { outcomes } = await client.pushChanges([
    createChange('transcript', 'a', 2, null),
    createLargeChange('h'),
  ])
  expect(outcomes).toEqual(['stored', 'stored'])
})

test('unknown kinds, unknown fields and pasted control characters come back unchanged', async () => {
  const client = await createBackupClient(server)
  const changes = [
    createChange('bookmark', 'first', 1, { positionMs: 5, recordingId: 'not a uuid' }),
    createChange('task', randomUUID(), 1, { title: 'a\u0000b\ud800', labels: [{ color: 'red' }] }),
  ]
  await client.pushChanges(changes)
  expect((await client.getPage()).records).toMatchObject(changes)
})

test('a recording is synced only when both its record and its whole audio have arrived', async () => {
  const client = await createBackupClient(server)
  const [recordOnlyId, audioOnlyId, partialId, completeId] = Array.from({ length: 4 }, () =>
    randomUUID()
  )
  await client.pushChanges(
    [recordOnlyId, partialId, completeId].map((id) => createChange('recording', id, 1))
  )
  for (const id of [audioOnlyId, completeId]) await client.uploadAudio(audio, id)
  await client.requestJson('PUT', `/media/${partialId}`, {
    body: audio.subarray(0, 10),
    headers: { 'Content-Range': `bytes 0-9/${audio.length}` },
  })
  const json = { recordingIds: [recordOnlyId, audioOnlyId, partialId, completeId] }
  expect(await client.requestJson('POST', '/backup/status', { json })).toEqual({
    syncedRecordingIds: [completeId],
  })
  expect((await client.getPage()).syncedRecordingIds).toEqual([completeId])
})

test('deleting a recording is final whatever the timestamps, and its tasks stay unlinked', async () => {
  const client = await createBackupClient(server)
  const fileNames = await readdir(server.context.mediaDirectory)
  const recordingId = await client.uploadAudio(audio)
  const jobId = await client.createJob({ recordingId })
  const createChanges = (second) =>
    ['recording', 'transcript', 'minutes', 'task'].map((kind) =>
      createChange(kind, recordingId, second, { recordingId })
    )
  await client.pushChanges(createChanges(5))

  await client.pushChanges([createChange('recording', recordingId, 1, null)])
  const expectedRecords = [
    { kind: 'recording', data: null },
    { kind: 'task', data: { recordingId: null } },
  ]
  expect((await client.getPage()).records).toMatchObject(expectedRecords)
  expect((await client.pushChanges(createChanges(9))).outcomes).toEqual([
    ...Array(3).fill('recording_deleted'),
    'stored',
  ])
  expect((await client.getPage()).records).toMatchObject(expectedRecords)
  await expectError(
    client.request('PUT', `/media/${recordingId}`, { body: audio }),
    410,
    'recording_deleted'
  )
  await expect(client.createJob({ recordingId })).rejects.toThrow('410')
  await expectError(client.request('GET', `/jobs/${jobId}`), 404, 'not_found')
  expect(await readdir(server.context.mediaDirectory)).toEqual(fileNames)
  expect((await client.getEntitlement()).usedMin).toBe(0)
})

test.each([
  ['id', createChange('recording', 'not-a-uuid', 1)],
  ['updatedAt', { ...createChange('task', 'a', 1), updatedAt: 'yesterday' }],
  ['data', createChange('task', 'a', 1, 'text')],
])('a change with an invalid %s is refused by name', async (fieldName, change) => {
  const client = await createBackupClient(server)
  await expectError(
    client.request('POST', '/backup/changes', { json: { changes: [change] } }),
    400,
    'invalid_request',
    `changes.0.${fieldName}`
  )
})
