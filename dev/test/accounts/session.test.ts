import { createEmailAddress } from '@tadween/backend/test/accounts.ts'
import { DAY_MS } from '@tadween/backend/test/accounts/testClock.ts'
import { generateAudio } from '@tadween/backend/test/audio.ts'
import { executeSql } from '@tadween/backend/test/postgres.ts'
import { waitUntil } from '@tadween/backend/test/waitUntil.ts'
import { listOutboxRecordingIds } from '@tadween/mobile/features/processing/jobOutbox.ts'
import { expect, test } from 'vitest'
import { signInPhone } from './headlessPhone.ts'
import {
  addMeeting,
  editRecord,
  observeRequests,
  readAllRecords,
  readConflicts,
  readRecord,
  saveLetterhead,
  setUpPhoneTests,
  syncPhones,
} from './phoneActions.ts'
import { createMemoryStore, createPhoneStorage } from './phoneStorage.ts'

let serverOffsetMs = 0
const { server, launchPhone, launchAccountPhones } = await setUpPhoneTests({
  getCurrentTime: () => new Date(Date.now() + serverOffsetMs),
})

const getSession = (phone) => phone.session.store.getState()
const listTitles = async (phone) =>
  Object.entries(await readAllRecords(phone))
    .flatMap(([key, { title }]) => (key.startsWith('recording/') ? title : []))
    .sort()

/** Returns the id of a recording whose job stays queued until a worker starts. */
async function submitJob(phone) {
  const { recordingId, audioPath } = await addMeeting(phone)
  const audio = await generateAudio(5)
  await phone.storage.files.writeBytes(audioPath, audio)
  await editRecord(phone, 'recording', recordingId, {
    audioByteCount: audio.length,
    audioSha256: await phone.storage.files.computeSha256(audioPath),
  })
  const requests = observeRequests(phone)
  await phone.processing.enqueueAudioJob(recordingId)
  await waitUntil(() => requests.some(({ route }) => route.startsWith('GET /jobs/')))
  return recordingId
}

test("a guest's running job waits for the adoption, then finishes in the account, charged once", async () => {
  const phone = await launchPhone()
  const recordingId = await submitJob(phone)

  observeRequests(phone, ({ route }) => route === 'POST /account/adopt' && 'dropReply')
  await expect(signInPhone(phone)).rejects.toThrow('POST /account/adopt')
  expect(getSession(phone)).toMatchObject({ status: 'adopting', canSendRequests: false })
  await phone.killApp()

  const relaunchedPhone = await launchPhone(phone.storage)
  const worker = await server.startWorker()
  await waitUntil(
    async () => (await readRecord(relaunchedPhone, 'recording', recordingId)).status === 'ready'
  )
  await worker.close()
  expect((await relaunchedPhone.entitlement.fetchValue()).usedMin).toBe(1)
  expect(await executeSql(server.context.databaseUrl, 'select owner_id from jobs')).toEqual([
    { owner_id: getSession(relaunchedPhone).account.id },
  ])
})

test('concurrent requests share one refresh, which survives a lost reply and a kill', async () => {
  const [phone] = await launchAccountPhones(1)
  serverOffsetMs += DAY_MS
  observeRequests(phone, ({ route }) => route === 'POST /auth/refresh' && 'dropReply')
  await expect(phone.entitlement.fetchValue()).rejects.toThrow('POST /auth/refresh')
  await phone.killApp()

  const relaunchedPhone = await launchPhone(phone.storage)
  const requests = observeRequests(relaunchedPhone)
  await Promise.all([1, 2, 3, 4].map(() => relaunchedPhone.entitlement.fetchValue()))
  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1)
})

test('an expired session hides nothing, and signing in again continues the backup', async () => {
  const [phone] = await launchAccountPhones(1)
  const { recordingId } = await addMeeting(phone)
  serverOffsetMs += 181 * DAY_MS
  await expect(syncPhones(phone)).rejects.toMatchObject({ status: 401 })
  expect(getSession(phone)).toMatchObject({ status: 'expired', canSendRequests: false })
  expect(await listTitles(phone)).toEqual(['Council'])
  await signInPhone(phone, getSession(phone).account.email)
  await waitUntil(
    async () => (await readRecord(phone, 'recording', recordingId)).backupState === 'synced'
  )
})

test("signing out hides the account's data, and a guest's later data joins the next account", async () => {
  const phone = await launchPhone()
  await addMeeting(phone, { title: 'first' })
  const firstEmail = await signInPhone(phone)
  await phone.account.signOut()
  expect(await readAllRecords(phone)).toEqual({})

  await addMeeting(phone, { title: 'second' })
  const secondEmail = await signInPhone(phone)
  await syncPhones(phone)
  await phone.account.signOut()
  await addMeeting(phone, { title: 'third' })
  await signInPhone(phone, firstEmail)
  expect(await listTitles(phone)).toEqual(['first', 'third'])

  const otherPhone = await launchPhone()
  await signInPhone(otherPhone, secondEmail)
  await syncPhones(otherPhone)
  expect(await listTitles(otherPhone)).toEqual(['second'])
})

test("a guest's branding that replaces the account's leaves the account's recoverable", async () => {
  const [phone] = await launchAccountPhones(1)
  const { email } = getSession(phone).account
  await saveLetterhead(phone, 'account')
  await phone.account.signOut()
  phone.conditions.clockSkewMs = 600_000
  await phone.entitlement.fetchValue()
  await saveLetterhead(phone, 'guest')
  await signInPhone(phone, email)
  expect((await readRecord(phone, 'branding', 'branding')).letterheadLines).toEqual(['guest'])
  expect(await readConflicts(phone)).toMatchObject([{ lostLines: ['account'] }])
})

test('a page that arrives after another account has signed in is not stored', async () => {
  const [phone, sharedPhone] = await launchAccountPhones(2)
  await addMeeting(phone)
  await syncPhones(phone)
  sharedPhone.conditions.interceptRequest = async (_request, sendRequest) => {
    sharedPhone.conditions.interceptRequest = undefined
    const response = await sendRequest()
    await sharedPhone.account.signOut()
    await signInPhone(sharedPhone, createEmailAddress())
    return response
  }
  await sharedPhone.backup.restoreBackup()
  expect(getSession(sharedPhone).account).not.toEqual(getSession(phone).account)
  expect(await readAllRecords(sharedPhone)).toEqual({})
})

test('a reinstall that keeps the keychain restores by itself', async () => {
  const phone = await launchPhone()
  await signInPhone(phone)
  await addMeeting(phone)
  await syncPhones(phone)
  const records = await readAllRecords(phone)
  await phone.killApp()
  const reinstalledPhone = await launchPhone({
    ...(await createPhoneStorage()),
    keychain: phone.storage.keychain,
  })
  await waitUntil(async () => (await listTitles(reinstalledPhone)).length > 0)
  expect(await readAllRecords(reinstalledPhone)).toEqual(records)
})

test('a database that arrives without its keychain stays visible and asks for a sign-in', async () => {
  const [phone] = await launchAccountPhones(1)
  await addMeeting(phone)
  await phone.killApp()
  const newPhone = await launchPhone({ ...phone.storage, keychain: createMemoryStore() })
  expect(getSession(newPhone)).toMatchObject({
    status: 'expired',
    account: getSession(phone).account,
  })
  expect(await listTitles(newPhone)).toEqual(['Council'])
})

test("deleting the account, through a lost reply, leaves every phone's data on it as not backed up", async () => {
  const [phone, otherPhone, signedOutPhone] = await launchAccountPhones(3)
  const { email } = getSession(phone).account
  const { recordingId } = await addMeeting(phone)
  await syncPhones(phone, otherPhone, signedOutPhone)
  await signedOutPhone.account.signOut()

  observeRequests(phone, ({ route }) => route === 'DELETE /account' && 'dropReply')
  await expect(phone.account.deleteAccount()).rejects.toThrow('DELETE /account')
  observeRequests(phone)
  await phone.account.deleteAccount()
  await otherPhone.entitlement.refreshValue()
  await waitUntil(() =>
    [phone, otherPhone].every((device) => getSession(device).status === 'guest')
  )
  await signInPhone(signedOutPhone, email)
  for (const device of [phone, otherPhone, signedOutPhone]) {
    expect(await readRecord(device, 'recording', recordingId)).toMatchObject({
      backupState: 'local',
    })
  }

  await signInPhone(phone, email)
  await syncPhones(phone)
  expect(await readRecord(phone, 'recording', recordingId)).toMatchObject({ backupState: 'synced' })
})

test("a deleted account's unfinished job is not submitted and charged again", async () => {
  const [phone, otherPhone] = await launchAccountPhones(2)
  await submitJob(phone)
  await otherPhone.account.deleteAccount()
  await waitUntil(() => getSession(phone).status === 'guest')
  await waitUntil(async () => (await phone.database.read(listOutboxRecordingIds)).length === 0)
  expect((await phone.entitlement.fetchValue()).usedMin).toBe(0)
})

test("one account's settings do not enter the backup of the next account on the phone", async () => {
  const ownPhone = await launchPhone()
  const email = await signInPhone(ownPhone)
  const [sharedPhone] = await launchAccountPhones(1)
  await sharedPhone.account.signOut()
  await signInPhone(sharedPhone, email)
  await sharedPhone.settings.updateSetting('reminderLeadMin', 60)
  await syncPhones(sharedPhone, ownPhone)
  expect(sharedPhone.settings.getSettings().autoBackup).toBe(false)
  expect(ownPhone.settings.getSettings()).toMatchObject({ autoBackup: true, reminderLeadMin: 60 })
})
