import { deleteRecord } from '@tadween/mobile/db/records.ts'
import { deleteRecordingWithAudio } from '@tadween/mobile/features/recordings/audioStorage.ts'
import fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'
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

const { launchAccountPhones } = await setUpPhoneTests()

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'addMeeting',
    'editTask',
    'editTask',
    'editTask',
    'editTitle',
    'editTranscript',
    'editSetting',
    'deleteTask',
    'deleteRecording',
    'sync',
    'sync',
    'sync',
    'sync'
  ),
  phoneIndex: fc.nat(1),
  meetingIndex: fc.nat(1),
  // A clock that stands still produces equal timestamps on the two phones.
  delayMs: fc.constantFrom(0, 0, 1, 60_000),
  clockSkewMs: fc.constantFrom(0, 0, -86_400_000, 600_000),
  faults: fc.array(
    fc.constantFrom(undefined, undefined, 'dropRequest', 'dropReply', 'otherPhoneSyncs'),
    { maxLength: 4 }
  ),
})

async function runScenario(steps) {
  const [newPhone, ...phones] = await launchAccountPhones(3)
  const meetings = [await addMeeting(phones[0])]
  await syncPhones(...phones)
  const deletedRecordingIds = new Set()
  const taskVersions = []
  /** Titles that no user has seen and then replaced or deleted. */
  const typedTitles = new Set()

  for (const [stepIndex, step] of steps.entries()) {
    vi.setSystemTime(Date.now() + step.delayMs)
    const phone = phones[step.phoneIndex]
    const { recordingId, taskId } = meetings.at(-1 - step.meetingIndex) ?? meetings[0]
    const text = `text ${stepIndex}`
    const task = await readRecord(phone, 'task', taskId)
    const actions = {
      addMeeting: async () => meetings.push(await addMeeting(phone)),
      editTitle: () => editRecord(phone, 'recording', recordingId, { title: text }),
      editTranscript: () =>
        editRecord(phone, 'transcript', recordingId, {
          edited: true,
          segments: [{ startMs: 0, endMs: 1, text }],
        }),
      editSetting: () => phone.settings.updateSetting('reminderLeadMin', stepIndex),
      async editTask() {
        if (!task) return
        taskVersions.push(await editRecord(phone, 'task', taskId, { title: text }))
        typedTitles.add(text).delete(task.title)
      },
      async deleteTask() {
        if (!task) return
        await phone.database.write((scope) => deleteRecord(scope, 'task', taskId))
        taskVersions.push((await readPendingItems(phone)).find(({ id }) => id === taskId))
        typedTitles.delete(task.title)
      },
      async deleteRecording() {
        if (!(await readRecord(phone, 'recording', recordingId))) return
        await deleteRecordingWithAudio(phone, recordingId)
        deletedRecordingIds.add(recordingId)
      },
      async sync() {
        const faults = [...step.faults]
        phone.conditions.clockSkewMs = step.clockSkewMs
        observeRequests(phone, () => {
          const fault = faults.shift()
          return fault === 'otherPhoneSyncs' ? syncPhones(phones[1 - step.phoneIndex]) : fault
        })
        await syncPhones(phone).catch((error) => expect(error.name).toBe('NetworkError'))
        faults.length = 0
      },
    }
    await actions[step.action]()
  }

  await syncPhones(...phones, phones[0])
  await newPhone.backup.restoreBackup()
  const records = await readAllRecords(newPhone)
  for (const phone of phones) {
    expect(await readAllRecords(phone)).toEqual(records)
    expect(phone.settings.getSettings()).toEqual(newPhone.settings.getSettings())
    expect(await readPendingItems(phone)).toEqual([])
  }
  for (const { recordingId, taskId, audioPath } of meetings) {
    const isDeleted = deletedRecordingIds.has(recordingId)
    expect(JSON.stringify(records).includes(recordingId)).toBe(!isDeleted)
    expect((await readRecord(newPhone, 'recording', recordingId))?.backupState).toBe(
      isDeleted ? undefined : 'synced'
    )
    expect(phones.some(({ storage }) => storage.fileContents.has(audioPath))).toBe(!isDeleted)
    // A deletion has no title, so a task whose latest version is a deletion must be absent.
    const versions = taskVersions.filter(({ id }) => id === taskId)
    const latestVersions = versions.filter(({ updatedAt }) =>
      versions.every((other) => other.updatedAt <= updatedAt)
    )
    const expectedTitles =
      versions.length > 0 ? latestVersions.map(({ title }) => title) : ['Send the budget']
    expect(expectedTitles).toContain(records[`task/${taskId}`]?.title)
  }
  const conflicts = (await Promise.all(phones.map(readConflicts))).flat()
  const recoverableTitles = [
    ...Object.values(records).map(({ title }) => title),
    ...conflicts.flatMap(({ lostLines }) => lostLines),
  ]
  expect(recoverableTitles).toEqual(expect.arrayContaining([...typedTitles]))
  for (const phone of [newPhone, ...phones]) await phone.killApp()
}

test(
  'two phones converge through edits, deletions, clock skew and dropped replies, with nothing resurrected or lost',
  { timeout: 600_000 },
  async () => {
    vi.useFakeTimers({ toFake: ['Date'] })
    onTestFinished(() => vi.useRealTimers())
    const numRuns = Number(process.env.SYNC_RUN_COUNT ?? 15)
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 30 }), runScenario),
      { seed: 7, numRuns, endOnFailure: true }
    )
  }
)
