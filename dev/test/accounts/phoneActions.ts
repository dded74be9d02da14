import { randomBytes } from 'node:crypto'
import { createEmailAddress } from '@tadween/backend/test/accounts.ts'
import { startTestServer } from '@tadween/backend/test/testServer.ts'
import { createId } from '@tadween/domain/ids.ts'
import { DEFAULT_BRANDING } from '@tadween/domain/records/branding.ts'
import { createTaskFromAction } from '@tadween/domain/rules/taskFromAction.ts'
import { findRecord, listRecords, saveRecord, updateRecord } from '@tadween/mobile/db/records.ts'
import { listConflicts } from '@tadween/mobile/features/backup/conflicts.ts'
import { findLocalVersion, TABLE_KINDS } from '@tadween/mobile/features/backup/localRecords.ts'
import { listPendingItems } from '@tadween/mobile/features/backup/pendingItems.ts'
import { addRecording } from '@tadween/mobile/features/recordings/audioStorage.ts'
import { afterAll, afterEach } from 'vitest'
import { createFakeStoreVerifiers } from '../../billing/fakeStoreVerifier.ts'
import { signInPhone, startHeadlessPhone } from './headlessPhone.ts'

/** Starts a server for the calling test file. Each test's phones are killed when it ends. */
export async function setUpPhoneTests(serverOptions = {}) {
  const server = await startTestServer({
    workerCount: 0,
    storeVerifiers: createFakeStoreVerifiers(),
    ...serverOptions,
  })
  const phones = []
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.killApp())))
  afterAll(() => server.close())

  async function launchPhone(storage?, conditions?) {
    const phone = await startHeadlessPhone(server.baseUrl, storage, conditions)
    phones.push(phone)
    return phone
  }

  /** Phones of one new account, which sync only when told to. */
  async function launchAccountPhones(phoneCount) {
    const email = createEmailAddress()
    const accountPhones = []
    while (accountPhones.length < phoneCount) {
      const phone = await launchPhone()
      await phone.settings.updateSetting('autoBackup', false)
      await signInPhone(phone, email)
      await phone.backup.restoreBackup()
      accountPhones.push(phone)
    }
    return accountPhones
  }

  return { server, launchPhone, launchAccountPhones }
}

export async function syncPhones(...phones) {
  for (const phone of phones) await phone.backup.backUpNow()
}

/** Adds a recording with audio, a transcript and a linked task. */
export async function addMeeting(
  phone,
  { title = 'Council', audioByteCount = 64, text = 'نبدأ الاجتماع' } = {}
) {
  const recordingId = createId()
  const createdAt = new Date().toISOString()
  const path = `recordings/${recordingId}/audio.m4a`
  const audio = randomBytes(audioByteCount)
  const task = createTaskFromAction(
    recordingId,
    { id: 'action', text: 'Send the budget', priority: 'high' },
    createdAt
  )
  await phone.platform.files.writeBytes(path, audio)
  await addRecording(phone, {
    id: recordingId,
    title,
    isTitleEdited: true,
    createdAt,
    timeZone: 'Asia/Riyadh',
    languageHint: 'auto',
    audio: { path, durationMs: 5000 },
  })
  await phone.database.write(async (scope) => {
    await saveRecord(scope, 'transcript', {
      id: recordingId,
      recordingId,
      edited: false,
      segments: [{ startMs: 0, endMs: 5000, text }],
    })
    await saveRecord(scope, 'task', task)
  })
  return { recordingId, taskId: task.id, audio, audioPath: path }
}

export const readRecord = (phone, kind, id) =>
  phone.database.read((scope) => findRecord(scope, kind, id))
export const editRecord = (phone, kind, id, changes) =>
  phone.database.write((scope) => updateRecord(scope, kind, id, changes))
export const saveLetterhead = (phone, line) =>
  phone.database.write((scope) =>
    saveRecord(scope, 'branding', { ...DEFAULT_BRANDING, letterheadLines: [line] })
  )
export const readConflicts = (phone) => phone.database.read(listConflicts)
export const readPendingItems = (phone) =>
  phone.database.read((scope) => listPendingItems(scope, phone.settings.store.getState().records))

/** The shared fields of every visible record, by `kind/id`. */
export function readAllRecords(phone) {
  return phone.database.read(async (scope) => {
    const records = {}
    for (const kind of TABLE_KINDS) {
      for (const { id } of await listRecords(scope, kind))
        records[`${kind}/${id}`] = (await findLocalVersion(scope, kind, id)).record
    }
    return records
  })
}

/** Logs the phone's requests from now on. `getFault` may return `dropRequest` or `dropReply` for one. */
export function observeRequests(phone, getFault = (_request) => undefined) {
  const requests = []
  phone.conditions.interceptRequest = async (request, sendRequest) => {
    requests.push(request)
    const fault = await getFault(request)
    if (!fault) return sendRequest()
    if (fault === 'dropReply') await (await sendRequest()).arrayBuffer()
    throw new TypeError('Network request failed')
  }
  return requests
}
