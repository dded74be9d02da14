import { getFollowUpEventId } from '@tadween/domain/ids.ts'
import { createHeardItem } from '@tadween/domain/test/minutes.ts'
import {
  deleteRecord,
  listRecords,
  saveRecord,
  updateDeviceFields,
} from '@tadween/mobile/db/records.ts'
import { deleteEvent } from '@tadween/mobile/features/calendar/generatedEvents.ts'
import { beforeEach, describe, expect, test } from 'vitest'
import { createJobResult, runJob } from './jobResults.ts'
import { addMeeting, editRecord, setUpPhoneTests, syncPhones } from './phoneActions.ts'

const BUDGET = { title: 'Budget', date: '2027-02-01', segmentIndex: 1 }
const HIRING = { title: 'Hiring', date: '2027-02-08', segmentIndex: 3 }

const { launchAccountPhones } = await setUpPhoneTests()
let phone
let otherPhone
let recordingId

beforeEach(async () => {
  ;[phone, otherPhone] = await launchAccountPhones(2)
  recordingId = (await addMeeting(phone)).recordingId
})

/** The result has one follow-up and one action for each of `followUps`. */
function storeResult(followUps, device = phone) {
  const actions = followUps.map(({ title, segmentIndex }) =>
    createHeardItem(title, segmentIndex, { text: title, priority: 'low' })
  )
  return runJob(device, recordingId, { actions, followUps })
}

const readRecords = (kind, device = phone) =>
  device.database.read((scope) => listRecords(scope, kind))
const readTitles = async (kind, device = phone) =>
  (await readRecords(kind, device)).map(({ title }) => title).sort()

async function deleteAsUser(kind, title) {
  const record = (await readRecords(kind)).find((other) => other.title === title)
  expect(record).toBeDefined()
  await phone.database.write((scope) =>
    kind === 'event' ? deleteEvent(scope, record) : deleteRecord(scope, kind, record.id)
  )
}

describe.each(['event', 'task'])('a generated %s', (kind) => {
  test('returns when a re-run finds it again', async () => {
    for (const followUps of [[BUDGET], [], [BUDGET], [], [BUDGET]]) {
      await storeResult(followUps)
      expect(await readTitles(kind)).toEqual(followUps.map(({ title }) => title))
    }
  })

  test('returns when a re-run on another phone finds it again', async () => {
    await storeResult([BUDGET])
    await storeResult([])
    await syncPhones(phone, otherPhone)
    await storeResult([BUDGET], otherPhone)
    await syncPhones(otherPhone, phone)
    expect(await readTitles(kind)).toEqual(['Budget'])
  })

  test('that the user deleted stays deleted on each phone when dropped and found again', async () => {
    await storeResult([BUDGET])
    await deleteAsUser(kind, 'Budget')
    await storeResult([])
    await syncPhones(phone, otherPhone)
    for (const device of [phone, otherPhone]) {
      await storeResult([BUDGET], device)
      expect(await readTitles(kind, device)).toEqual([])
    }
  })

  test('that the user deleted after it returned stays deleted', async () => {
    for (const followUps of [[BUDGET], [], [BUDGET]]) await storeResult(followUps)
    await deleteAsUser(kind, 'Budget')
    await storeResult([BUDGET])
    expect(await readTitles(kind)).toEqual([])
  })

  test('that the user deleted stays deleted when its index in the result changes', async () => {
    await storeResult([BUDGET, HIRING])
    await storeResult([HIRING])
    await deleteAsUser(kind, 'Hiring')
    await storeResult([BUDGET, HIRING])
    expect(await readTitles(kind)).toEqual(['Budget'])
  })
})

test('an edited event is not duplicated when its index in the result changes', async () => {
  await storeResult([HIRING])
  const [{ id }] = await readRecords('event')
  await editRecord(phone, 'event', id, { title: 'Typed', isEdited: true })
  await storeResult([BUDGET, HIRING])
  expect(await readTitles('event')).toEqual(['Budget', 'Typed'])
})

test('a corrected date updates the stored event, whose deletion then holds', async () => {
  const corrected = { ...BUDGET, date: '2027-02-02' }
  await storeResult([BUDGET])
  const [{ id }] = await readRecords('event')
  await phone.database.write((scope) =>
    updateDeviceFields(scope, 'event', id, { deviceEventId: '7' })
  )
  await storeResult([corrected])
  expect(await readRecords('event')).toMatchObject([
    { id, deviceEventId: '7', start: '2027-02-02T07:00:00.000Z' },
  ])
  await deleteAsUser('event', 'Budget')
  await storeResult([corrected])
  expect(await readTitles('event')).toEqual([])
})

test('two follow-ups from one segment stay distinct', async () => {
  const followUps = [BUDGET, { ...HIRING, segmentIndex: BUDGET.segmentIndex }]
  await storeResult(followUps)
  await deleteAsUser('event', 'Budget')
  await storeResult(followUps)
  expect(await readTitles('event')).toEqual(['Hiring'])
  await storeResult([BUDGET])
  expect(await readTitles('event')).toEqual([])
})

test('an event whose deletion was undone survives a re-run', async () => {
  const corrected = { ...BUDGET, date: '2027-02-02' }
  await storeResult([BUDGET])
  await storeResult([corrected])
  const [event] = await readRecords('event')
  await deleteAsUser('event', 'Budget')
  await phone.database.write((scope) => saveRecord(scope, 'event', event))
  await storeResult([corrected])
  expect(await readRecords('event')).toMatchObject([{ id: event.id }])
})

test("events and tombstones stored under the server's ids are recognised", async () => {
  const followUps = [BUDGET, HIRING]
  await phone.database.write(async (scope) => {
    for (const event of createJobResult(recordingId, { followUps }).events)
      await saveRecord(scope, 'event', event)
    await deleteRecord(scope, 'event', getFollowUpEventId(recordingId, 0))
  })
  for (const result of [followUps, [HIRING]]) {
    await storeResult(result)
    expect(await readRecords('event')).toMatchObject([
      { id: getFollowUpEventId(recordingId, 1), title: 'Hiring' },
    ])
  }
})
