import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { runTransaction } from '#src/db/database.ts'
import { getEntitlement } from '#src/features/entitlements/service.ts'
import { createJobReader } from '#src/features/jobs/queries.ts'
import { purgeReleasedMedia } from '#src/features/media/retention.ts'
import { adoptGuestData, deleteAccountData } from '#src/features/ownership/accounts.ts'
import { hashDeviceId } from '#src/http/caller.ts'
import { generateAudio } from '../audio.ts'
import { createPausableTranscriber } from '../pausableTranscriber.ts'
import { dumpTables } from '../postgres.ts'
import { expectError, startScopedServer } from '../vitestHelpers.ts'
import { waitUntil } from '../waitUntil.ts'

test('a running job moves to an account, whose deletion keeps only the minutes used', async () => {
  const { transcriber, resumeChunks } = createPausableTranscriber()
  const { context, createClient } = await startScopedServer({ transcriber })
  const { database } = context
  const getJob = createJobReader(database)
  const guest = createClient()
  const recordingId = await guest.uploadAudio(await generateAudio(120))
  const jobId = await guest.createJob({ recordingId })
  const accountId = randomUUID()
  const caller = { deviceHash: hashDeviceId(guest.deviceId), accountId, ownerId: accountId }

  for (let chunkIndex = 0; chunkIndex < 2; chunkIndex++) {
    await runTransaction(database, (transaction) => adoptGuestData(context, transaction, caller))
    await resumeChunks(1)
  }
  await waitUntil(async () => (await getJob(accountId, jobId)).state === 'done')
  await expectError(guest.request('GET', `/jobs/${jobId}`), 404, 'not_found')
  await expectError(guest.request('GET', `/media/${recordingId}`), 404, 'not_found')
  const otherDevice = { ...caller, deviceHash: hashDeviceId(randomUUID()) }
  expect((await getEntitlement(database, otherDevice, new Date())).usedMin).toBe(2)

  await runTransaction(database, (transaction) =>
    deleteAccountData(context, transaction, accountId)
  )
  await purgeReleasedMedia(context)
  const dump = JSON.stringify(await dumpTables(context.databaseUrl))
  expect(dump).not.toMatch(new RegExp(`${accountId}|${recordingId}`))
  expect(await readdir(context.mediaDirectory)).toEqual([])
  expect((await guest.getEntitlement()).usedMin).toBe(2)
})
