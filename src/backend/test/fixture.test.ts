import { cp, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { signIn } from './accounts.ts'
import { computeSha256 } from './ApiClient.ts'
import expected from './fixtures/v1/expected.json'
import { createTestDatabase, executeSql } from './postgres.ts'
import { startScopedServer } from './vitestHelpers.ts'

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures/v1')

test('the database and media of release 1.0 open whole through the migrations', async () => {
  const { databaseUrl, drop } = await createTestDatabase()
  onTestFinished(drop)
  await executeSql(databaseUrl, await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'))
  const getCurrentTime = () => new Date(expected.dumpedAt)
  const server = await startScopedServer({ databaseUrl, getCurrentTime, workerCount: 0 })
  await cp(join(FIXTURE_DIRECTORY, 'media'), server.context.mediaDirectory, { recursive: true })
  await server.startWorker()

  const client = server.createClient()
  await signIn(client, expected.email)
  expect(await client.getEntitlement()).toMatchObject({ plan: 'starter', usedMin: 1 })
  expect(await client.requestJson('GET', '/backup/snapshot')).toMatchObject({
    records: expected.records,
    syncedRecordingIds: [expected.recordingId],
  })
  const download = await client.request('GET', `/media/${expected.recordingId}`)
  expect(computeSha256(Buffer.from(await download.arrayBuffer()))).toBe(expected.audioSha256)
  expect((await client.getJob(expected.finishedJobId)).result.title).toBe(expected.title)

  const guest = server.createClient(expected.guestDeviceId)
  expect((await guest.waitForJob(expected.queuedJobId)).result.minutesCharged).toBe(1)
})
