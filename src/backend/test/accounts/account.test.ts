import { readdir } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { signIn } from '../accounts.ts'
import { generateAudio } from '../audio.ts'
import { fakeTranscriber } from '../fakeTranscriber.ts'
import { createPausableTranscriber } from '../pausableTranscriber.ts'
import { expectError, startScopedServer } from '../vitestHelpers.ts'
import { createBackupClient, createChange } from './backupClient.ts'
import { dumpTables } from '../postgres.ts'

const audio = await generateAudio(5)

test('adopt moves a running job with its audio and usage, and is safe to repeat', async () => {
  const { transcriber, waitForChunk } = createPausableTranscriber()
  const server = await startScopedServer({ transcriber })
  const guest = server.createClient()
  const recordingId = await guest.uploadAudio(audio)
  const jobId = await guest.createJob({ recordingId })
  const chunk = await waitForChunk()

  const client = server.createClient(guest.deviceId)
  const { account } = await signIn(client)
  await Promise.all([1, 2, 3].map(() => client.requestJson('POST', '/account/adopt')))
  transcriber.transcribeChunk = fakeTranscriber.transcribeChunk
  chunk.resume()

  const otherDevice = await createBackupClient(server, account.email)
  expect((await otherDevice.waitForJob(jobId)).state).toBe('done')
  for (const device of [guest, client, otherDevice])
    expect((await device.getEntitlement()).usedMin).toBe(1)
  await expectError(guest.request('GET', `/jobs/${jobId}`), 404, 'not_found')
  await expectError(guest.request('GET', `/media/${recordingId}`), 404, 'not_found')
})

test('deleting an account leaves only the minutes used by each device', async () => {
  const server = await startScopedServer()
  const client = await createBackupClient(server)
  const { account, refreshToken } = client
  const { recordingId } = await client.processAudio(audio)
  await client.pushChanges([
    createChange('recording', recordingId, 1, { title: 'Budget committee' }),
  ])

  await client.requestJson('DELETE', '/account')

  const databaseText = JSON.stringify(await dumpTables(server.context.databaseUrl))
  for (const text of [account.id, account.email, recordingId, 'Budget committee'])
    expect(databaseText).not.toContain(text)
  expect(await readdir(server.context.mediaDirectory)).toEqual([])
  await expectError(client.request('GET', '/entitlement'), 401, 'unauthorized')
  const guest = server.createClient(client.deviceId)
  await expectError(
    guest.request('POST', '/auth/refresh', { json: { refreshToken } }),
    401,
    'account_deleted'
  )
  expect((await guest.getEntitlement()).usedMin).toBe(1)

  expect((await signIn(client, account.email)).account.id).not.toBe(account.id)
  expect((await client.getPage()).records).toEqual([])
  expect((await client.getEntitlement()).usedMin).toBe(1)
})
