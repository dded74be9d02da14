import { getMinutesId, getTaskId } from '@tadween/domain/ids.ts'
import { createHeardItem } from '@tadween/domain/test/minutes.ts'
import { listRecords } from '@tadween/mobile/db/records.ts'
import { reinstateVersion } from '@tadween/mobile/features/backup/conflicts.ts'
import { deleteRecordingWithAudio } from '@tadween/mobile/features/recordings/audioStorage.ts'
import { expect, test } from 'vitest'
import { runJob } from './jobResults.ts'
import {
  addMeeting,
  editRecord,
  observeRequests,
  readConflicts,
  readPendingItems,
  readRecord,
  saveLetterhead,
  setUpPhoneTests,
  syncPhones,
} from './phoneActions.ts'

const { launchAccountPhones } = await setUpPhoneTests()

/** The second phone's clock is ahead, so its concurrent edits win. */
async function shareMeeting() {
  const [phone, laterPhone] = await launchAccountPhones(2)
  laterPhone.conditions.clockSkewMs = 600_000
  const { recordingId, taskId } = await addMeeting(phone)
  await syncPhones(phone, laterPhone)
  return { phone, laterPhone, recordingId, taskId }
}

test.each([true, false])(
  'text that loses stays on its phone and can be reinstated (already backed up: %s)',
  async (isBackedUp) => {
    const { phone, laterPhone, taskId } = await shareMeeting()
    await editRecord(phone, 'task', taskId, { title: 'إرسال الميزانية' })
    await editRecord(laterPhone, 'task', taskId, { title: 'Review the budget' })
    if (isBackedUp) await syncPhones(phone)
    await syncPhones(laterPhone, phone)
    expect((await readRecord(phone, 'task', taskId)).title).toBe('Review the budget')
    const conflicts = await readConflicts(phone)
    expect(conflicts).toMatchObject([{ kind: 'task', lostLines: ['إرسال الميزانية'] }])

    await phone.database.write((scope) => reinstateVersion(scope, conflicts[0]))
    await syncPhones(phone, laterPhone)
    expect((await readRecord(laterPhone, 'task', taskId)).title).toBe('إرسال الميزانية')
    expect(await readConflicts(phone)).toMatchObject([{ lostLines: ['Review the budget'] }])
    expect(await readConflicts(laterPhone)).toEqual([])
  }
)

test('edits made in turn are no conflict, also after a lost reply', async () => {
  const { phone, laterPhone, taskId } = await shareMeeting()
  await editRecord(phone, 'task', taskId, { title: 'first' })
  observeRequests(phone, ({ route }) => route === 'POST /backup/changes' && 'dropReply')
  await expect(syncPhones(phone)).rejects.toThrow('POST /backup/changes')
  observeRequests(phone)
  await editRecord(phone, 'task', taskId, { title: 'second' })
  await syncPhones(phone, laterPhone)
  await editRecord(laterPhone, 'task', taskId, { title: 'third' })
  await syncPhones(laterPhone, phone)
  expect((await readRecord(phone, 'task', taskId)).title).toBe('third')
  expect([...(await readConflicts(phone)), ...(await readConflicts(laterPhone))]).toEqual([])
})

test("a lost phone's letterhead stays recoverable on the new phone whose own replaced it", async () => {
  const { phone, laterPhone } = await shareMeeting()
  await saveLetterhead(phone, 'جامعة المثال')
  await syncPhones(phone)
  await saveLetterhead(laterPhone, 'Draft')
  await syncPhones(laterPhone)
  expect(await readConflicts(laterPhone)).toMatchObject([
    { kind: 'branding', lostLines: ['جامعة المثال'] },
  ])
})

test.each([
  { isRenameLater: true, isEarlierSyncedFirst: true },
  { isRenameLater: true, isEarlierSyncedFirst: false },
  { isRenameLater: false, isEarlierSyncedFirst: true },
  { isRenameLater: false, isEarlierSyncedFirst: false },
])(
  'a recording renamed on one phone and processed on another keeps both: %j',
  async ({ isRenameLater, isEarlierSyncedFirst }) => {
    const { phone, laterPhone, recordingId } = await shareMeeting()
    await editRecord(phone, 'recording', recordingId, { title: '', isTitleEdited: false })
    await syncPhones(phone, laterPhone)
    const rename = { title: 'Typed', isTitleEdited: true }
    const result = {
      title: 'Generated',
      status: 'ready',
      detectedLanguage: 'ar',
      minutesLanguage: 'ar',
    }
    await editRecord(phone, 'recording', recordingId, isRenameLater ? result : rename)
    await editRecord(laterPhone, 'recording', recordingId, isRenameLater ? rename : result)
    if (isEarlierSyncedFirst) await syncPhones(phone)
    await syncPhones(laterPhone, phone, laterPhone)
    for (const device of [phone, laterPhone]) {
      expect(await readRecord(device, 'recording', recordingId)).toMatchObject({
        ...result,
        ...rename,
      })
      expect(await readConflicts(device)).toEqual([])
    }
  }
)

test("a job's late result loses to edits made on another phone after its request", async () => {
  const { phone, laterPhone, recordingId } = await shareMeeting()
  const createContent = (text) => ({
    actions: [createHeardItem('plan', 1, { text, priority: 'low' })],
    followUps: [{ title: text, date: '2027-02-01', segmentIndex: 2 }],
  })
  await runJob(phone, recordingId, createContent('First result'))
  await syncPhones(phone, laterPhone)
  const [event] = await phone.database.read((scope) => listRecords(scope, 'event'))
  const edits = [
    ['summary', recordingId, { insights: ['Typed'] }],
    ['minutes', getMinutesId(recordingId, 'en'), { actions: createContent('Typed').actions }],
    ['task', getTaskId(recordingId, 'plan'), { title: 'Typed' }],
    ['event', event.id, { title: 'Typed' }],
  ]

  const delayMs = 2 * laterPhone.conditions.clockSkewMs
  await runJob(phone, recordingId, createContent('Late result'), delayMs)
  for (const [kind, id, changes] of edits) await editRecord(laterPhone, kind, id, changes)
  await syncPhones(laterPhone, phone, laterPhone)
  for (const device of [phone, laterPhone]) {
    for (const [kind, id, changes] of edits)
      expect.soft(await readRecord(device, kind, id), kind).toMatchObject(changes)
  }
})

test('deleting a recording whose transcript has a later edit leaves nothing pending', async () => {
  const { phone, laterPhone, recordingId } = await shareMeeting()
  await editRecord(laterPhone, 'transcript', recordingId, { edited: true })
  await syncPhones(laterPhone)
  await deleteRecordingWithAudio(phone, recordingId)
  await syncPhones(phone)
  expect(await readPendingItems(phone)).toEqual([])
})
