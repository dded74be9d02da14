import { readdir } from 'node:fs/promises'
import { executeSql } from '@tadween/backend/test/postgres.ts'
import { waitUntil } from '@tadween/backend/test/waitUntil.ts'
import { sweepExpiredData } from '@tadween/backend/worker/sweepExpiredData.ts'
import { DEFAULT_USAGE_LIMITS } from '@tadween/backend/dependencies.ts'
import { deleteRecordingWithAudio } from '@tadween/mobile/features/recordings/audioStorage.ts'
import { expect, test } from 'vitest'
import { signInPhone } from './headlessPhone.ts'
import {
  addMeeting,
  editRecord,
  observeRequests,
  readAllRecords,
  readConflicts,
  readPendingItems,
  readRecord,
  setUpPhoneTests,
  syncPhones,
} from './phoneActions.ts'

const MEBIBYTE = 1024 ** 2
let serverOffsetMs = 0
const { server, launchPhone, launchAccountPhones } = await setUpPhoneTests({
  getCurrentTime: () => new Date(Date.now() + serverOffsetMs),
  usageLimits: { ...DEFAULT_USAGE_LIMITS, accountStorageBytes: 6 * MEBIBYTE },
})

const readBackupState = async (phone, recordingId) =>
  (await readRecord(phone, 'recording', recordingId))?.backupState
const listHeaderValues = (requests, name) =>
  requests.flatMap(({ init }) => init.headers[name] ?? [])

test('each change is backed up by itself, and one edited task uploads one record', async () => {
  const phone = await launchPhone()
  await signInPhone(phone)
  const { recordingId, taskId } = await addMeeting(phone)
  await waitUntil(
    async () =>
      (await readBackupState(phone, recordingId)) === 'synced' &&
      (await readPendingItems(phone)).length === 0
  )

  const requests = observeRequests(phone)
  await editRecord(phone, 'task', taskId, { progress: 40 })
  await waitUntil(async () => (await readPendingItems(phone)).length === 0)
  const pushes = requests.filter(({ route }) => route === 'POST /backup/changes')
  expect(pushes.flatMap(({ init }) => JSON.parse(init.body).changes)).toMatchObject([
    { kind: 'task', data: { progress: 40 } },
  ])
})

test('with automatic backup off a restore uploads nothing, and a deletion made offline still reaches the backup', async () => {
  const [phone, otherPhone] = await launchAccountPhones(2)
  const { recordingId, taskId } = await addMeeting(phone)
  await syncPhones(phone)
  await addMeeting(phone)
  await phone.backup.restoreBackup()
  phone.setOnline(false)
  await deleteRecordingWithAudio(phone, recordingId)
  phone.setOnline(true)
  await waitUntil(
    async () =>
      !(await readPendingItems(phone)).some(
        ({ kind, id }) => kind === 'recording' && id === recordingId
      )
  )
  await otherPhone.backup.restoreBackup()
  expect(Object.keys(await readAllRecords(otherPhone))).toEqual([`task/${taskId}`])
})

test('audio resumes from its offset after a kill, both up and down', async () => {
  const [phone, otherPhone] = await launchAccountPhones(2)
  const { recordingId, audio, audioPath } = await addMeeting(phone, {
    audioByteCount: 2.5 * MEBIBYTE,
  })
  observeRequests(
    phone,
    ({ init }) => init.headers['Content-Range']?.startsWith(`bytes ${MEBIBYTE}-`) && 'dropReply'
  )
  await expect(syncPhones(phone)).rejects.toThrow('PUT /media')
  expect(await readBackupState(phone, recordingId)).toBe('uploading')
  await phone.killApp()
  await syncPhones(otherPhone)
  expect(await readBackupState(otherPhone, recordingId)).toBe('local')

  const relaunchedPhone = await launchPhone(phone.storage)
  const uploads = observeRequests(relaunchedPhone)
  await syncPhones(relaunchedPhone)
  await otherPhone.backup.restoreBackup()
  expect(listHeaderValues(uploads, 'Content-Range')).toEqual([
    'bytes */2621440',
    'bytes 2097152-2621439/2621440',
  ])
  expect(await readRecord(otherPhone, 'recording', recordingId)).toMatchObject({
    backupState: 'synced',
    audioPath: null,
  })

  observeRequests(
    otherPhone,
    ({ init }) => init.headers.Range?.startsWith(`bytes=${2 * MEBIBYTE}`) && 'dropReply'
  )
  await expect(otherPhone.backup.downloadAudio(recordingId, () => {})).rejects.toThrow('GET /media')
  await otherPhone.killApp()
  const relaunchedOtherPhone = await launchPhone(otherPhone.storage)
  const downloads = observeRequests(relaunchedOtherPhone)
  await Promise.all(
    [1, 2].map(() => relaunchedOtherPhone.backup.downloadAudio(recordingId, () => {}))
  )
  expect(listHeaderValues(downloads, 'Range')).toEqual(['bytes=2097152-2621439'])
  expect([...otherPhone.storage.fileContents.keys()]).toEqual([audioPath])
  expect(audio.equals(otherPhone.storage.fileContents.get(audioPath))).toBe(true)
})

test('a damaged partial download is discarded, and the next attempt succeeds', async () => {
  const [phone, otherPhone] = await launchAccountPhones(2)
  const { recordingId, audio, audioPath } = await addMeeting(phone)
  await syncPhones(phone, otherPhone)
  await otherPhone.storage.files.writeBytes(`${audioPath}.partial`, new Uint8Array(20))
  await expect(otherPhone.backup.downloadAudio(recordingId, () => {})).rejects.toMatchObject({
    code: 'checksum_mismatch',
  })
  await otherPhone.backup.downloadAudio(recordingId, () => {})
  expect(otherPhone.storage.fileContents.get(audioPath)).toEqual(audio)
})

test('a restore that is killed inside a page resumes by itself, and merges with what is on the phone', async () => {
  const [phone, newPhone] = await launchAccountPhones(2)
  for (let index = 0; index < 4; index++) await addMeeting(phone, { text: 'كلمة '.repeat(70_000) })
  await syncPhones(phone)
  await addMeeting(newPhone)
  const expectedRecords = { ...(await readAllRecords(phone)), ...(await readAllRecords(newPhone)) }
  await newPhone.killApp()

  let transcriptCount = 0
  const sqlite = {
    async executeQuery(sql, params) {
      const rows = await newPhone.storage.sqlite.executeQuery(sql, params)
      if (sql.startsWith('insert into "transcripts"') && ++transcriptCount === 3)
        await killedPhone.killApp()
      return rows
    },
  }
  const killedPhone = await launchPhone({ ...newPhone.storage, sqlite })
  void killedPhone.backup.restoreBackup()
  await waitUntil(() => transcriptCount === 3)
  expect(killedPhone.backup.store.getState().progress).toEqual({
    phase: 'pulling',
    fraction: expect.closeTo(0.5, 0),
  })

  const conditions = {}
  const requests = observeRequests({ conditions })
  const relaunchedPhone = await launchPhone(newPhone.storage, conditions)
  await waitUntil(async () => Object.keys(await readAllRecords(relaunchedPhone)).length === 15)
  expect(await readAllRecords(relaunchedPhone)).toEqual(expectedRecords)
  expect(requests.map(({ route }) => route)).not.toContain('GET /backup/snapshot?cursor=0')
})

test('a phone that was offline for 120 days does not bring back a deleted recording', async () => {
  const fileNames = await readdir(server.context.mediaDirectory)
  const [phone, stalePhone, newPhone] = await launchAccountPhones(3)
  const { recordingId, taskId } = await addMeeting(stalePhone)
  await syncPhones(stalePhone, phone)
  await deleteRecordingWithAudio(phone, recordingId)
  await syncPhones(phone)

  serverOffsetMs += 120 * 86_400_000
  await sweepExpiredData(server.context)
  await editRecord(stalePhone, 'recording', recordingId, { title: 'Edited after the deletion' })
  await syncPhones(stalePhone, phone, newPhone)

  for (const device of [phone, stalePhone, newPhone]) {
    expect(await readAllRecords(device)).toEqual({
      [`task/${taskId}`]: expect.objectContaining({ recordingId: null }),
    })
    expect(device.storage.fileContents.size).toBe(0)
  }
  expect(fileNames).toEqual(expect.arrayContaining(await readdir(server.context.mediaDirectory)))
  expect(await readConflicts(stalePhone)).toMatchObject([
    { lostLines: ['Edited after the deletion'] },
  ])
})

test('a refused record or audio file is reported, blocks no other, and is tried again after an edit', async () => {
  const [phone] = await launchAccountPhones(1)
  const largeAudio = await addMeeting(phone, { audioByteCount: 7 * MEBIBYTE })
  const overQuota = await addMeeting(phone, { text: '.'.repeat(6.5 * MEBIBYTE) })
  const overLimit = await addMeeting(phone, { text: '.'.repeat(8 * MEBIBYTE) })
  const ordinary = await addMeeting(phone)
  await syncPhones(phone)
  expect(await readPendingItems(phone)).toMatchObject([
    { kind: 'audio', id: largeAudio.recordingId, errorCode: 'storage_quota_exceeded' },
    { kind: 'transcript', id: overQuota.recordingId, errorCode: 'storage_quota_exceeded' },
    { kind: 'transcript', id: overLimit.recordingId, errorCode: 'body_too_large' },
  ])
  expect(await readBackupState(phone, ordinary.recordingId)).toBe('synced')
  expect(await readRecord(phone, 'recording', largeAudio.recordingId)).toMatchObject({
    backupState: 'local',
    audioPath: largeAudio.audioPath,
  })

  const requests = observeRequests(phone)
  await editRecord(phone, 'transcript', overLimit.recordingId, { segments: [] })
  await phone.settings.updateSetting('autoBackup', true)
  await waitUntil(async () => (await readPendingItems(phone)).length === 2)
  expect(requests.filter(({ init }) => init.body?.length > 10_000)).toHaveLength(0)
})

test("a phone fills the backup again after the server's database went back to an older copy", async () => {
  const [phone, newPhone] = await launchAccountPhones(2)
  await addMeeting(phone)
  await syncPhones(phone)
  await executeSql(server.context.databaseUrl, 'truncate backups, backup_records, recording_states')
  await syncPhones(phone, newPhone)
  expect(Object.keys(await readAllRecords(newPhone))).toHaveLength(3)
})

test('an edit and a restore do not wait for a long audio upload', async () => {
  const [phone] = await launchAccountPhones(1)
  const { recordingId, taskId } = await addMeeting(phone, { audioByteCount: 3 * MEBIBYTE })
  const chunkResolvers = []
  observeRequests(
    phone,
    ({ init }) =>
      init.body instanceof Uint8Array && new Promise((resolve) => chunkResolvers.push(resolve))
  )
  void phone.backup.backUpNow()
  const sendFirstChunk = await waitUntil(() => chunkResolvers[0])
  const restore = phone.backup.restoreBackup()
  await editRecord(phone, 'task', taskId, { progress: 40 })
  sendFirstChunk()
  await restore
  await waitUntil(() => chunkResolvers[1])
  expect(await readPendingItems(phone)).toMatchObject([{ kind: 'audio', id: recordingId }])
})
