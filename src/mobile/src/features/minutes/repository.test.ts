import { approveMinutes, editItem } from '@tadween/domain/minutes/edits.ts'
import { createWordReplacer } from '@tadween/domain/minutes/replaceAll.ts'
import { copyForTranslation } from '@tadween/domain/minutes/translation.ts'
import {
  createHeardItem,
  createMinutes,
  editValue,
  listTexts,
  RECORDING_ID,
} from '@tadween/domain/test/minutes.ts'
import { beforeEach, expect, it, vi } from 'vitest'
import { openDatabase } from '#src/db/database.ts'
import { listRecords, saveRecord, updateRecord } from '#src/db/records.ts'
import { createMemorySqliteDriver } from '../../../test/sqliteDriver.ts'
import { startMinutesAutosave } from './autosaveService.ts'
import { replaceInRecording } from './replaceInRecording.ts'
import {
  createMinutesByHand,
  findCurrentMinutes,
  findMinutes,
  storeGeneratedMinutes,
  storeTranslatedMinutes,
} from './repository.ts'

const INSTANT = '2027-01-14T07:00:00.000Z'
const action = createHeardItem('plan', 1, { text: 'Call Omar', owner: 'Omar', priority: 'low' })
const generated = createMinutes({ actions: [action] })
const replaceName = createWordReplacer('Omar', 'Umar', () => true)
let database
let autosave

const storeResult = (minutes = generated) =>
  database.write((scope) => storeGeneratedMinutes(scope, RECORDING_ID, minutes))
const readMinutes = () => database.read((scope) => findCurrentMinutes(scope, RECORDING_ID))
const readRecords = (kind) => database.read((scope) => listRecords(scope, kind))

function saveEdit(edit, minutesId = generated.id) {
  autosave.queueEdit({ minutesId, edit })
  return autosave.flushEdits()
}

beforeEach(async () => {
  database = await openDatabase(await createMemorySqliteDriver())
  autosave = startMinutesAutosave({ database, feedback: { showError: vi.fn() } })
  await database.write((scope) =>
    saveRecord(scope, 'recording', {
      id: RECORDING_ID,
      title: 'Visit by Omar',
      isTitleEdited: false,
      createdAt: INSTANT,
      endedAt: INSTANT,
      timeZone: 'UTC',
      durationSec: 60,
      audioExtension: 'm4a',
      audioByteCount: 0,
      audioSha256: '',
      languageHint: 'auto',
      status: 'ready',
      minutesCharged: 1,
      vocabulary: [],
    })
  )
})

it('keeps an edit and a result that are written at the same time', async () => {
  await storeResult()
  await Promise.all([
    saveEdit((minutes) => editValue(minutes, 'actions', 'plan', 'Write to Omar')),
    storeResult({
      ...generated,
      actions: [action, { ...action, ...createHeardItem('hall', 5, 'Book the hall') }],
    }),
  ])
  expect(listTexts((await readMinutes()).actions)).toEqual(['Write to Omar', 'Book the hall'])
})

it('keeps what was written by hand when the result is in the other language', async () => {
  await database.write((scope) =>
    createMinutesByHand(scope, RECORDING_ID, { templateId: 'team-meeting', language: 'ar' })
  )
  await saveEdit(
    (minutes) => editValue(minutes, 'agenda', 'typed', 'الميزانية'),
    (await readMinutes()).id
  )
  await storeResult()
  expect(await readMinutes()).toMatchObject({
    language: 'en',
    agenda: [{ text: 'الميزانية', needsTranslation: true }],
    actions: [action],
  })
})

it('keeps a task’s progress when its action is retyped, deleted and restored', async () => {
  await storeResult()
  const [{ id }] = await readRecords('task')
  await database.write((scope) =>
    updateRecord(scope, 'task', id, { progress: 40, status: 'in_progress' })
  )
  await saveEdit((minutes) => editValue(minutes, 'actions', 'plan', ''))
  await saveEdit((minutes) => ({ ...minutes, actions: [] }))
  await saveEdit((minutes) => ({ ...minutes, actions: [{ ...action, text: 'Write to Omar' }] }))
  expect(await readRecords('task')).toMatchObject([{ id, title: 'Write to Omar', progress: 40 }])
})

it('replaces a name in the title, draft, tasks and events, but not in approved minutes', async () => {
  await storeResult(approveMinutes(generated, 'gregorian'))
  await database.write(async (scope) => {
    await storeTranslatedMinutes(scope, generated, copyForTranslation(generated))
    await saveRecord(scope, 'event', {
      id: 'event',
      recordingId: RECORDING_ID,
      kind: 'meeting',
      title: 'Omar',
      start: INSTANT,
      end: INSTANT,
      timeZone: 'UTC',
      isAllDay: false,
      isEdited: false,
    })
    await replaceInRecording(scope, RECORDING_ID, replaceName)
  })
  const records = await Promise.all(['recording', 'task', 'event'].map(readRecords))
  expect(records.flat().map(({ title }) => title)).toEqual(['Visit by Umar', 'Call Umar', 'Umar'])
  expect(listTexts((await readMinutes()).actions)).toEqual(['Call Umar'])
  expect((await database.read((scope) => findMinutes(scope, RECORDING_ID, 'en'))).actions).toEqual([
    action,
  ])
})

it('undoes a replacement without losing a later edit', async () => {
  await storeResult()
  const undo = await database.write((scope) => replaceInRecording(scope, RECORDING_ID, replaceName))
  await saveEdit((minutes) => editValue(minutes, 'agenda', 'typed', 'Budget'))
  await database.write(undo)
  expect(await readMinutes()).toMatchObject({
    agenda: [{ text: 'Budget' }],
    actions: [{ text: 'Call Omar' }],
  })
})

it.each([
  ['the action is confirmed', (minutes) => editItem(minutes, 'actions', action)],
  ['the minutes are approved', (minutes) => approveMinutes(minutes, 'gregorian')],
])("keeps a case conference's action text out of its task until %s", async (_, review) => {
  const templateId = 'student-case-conference'
  const [recording] = await readRecords('recording')
  await database.write((scope) => saveRecord(scope, 'recording', { ...recording, templateId }))
  await storeResult({ ...generated, templateId, actions: [{ ...action, needsReview: true }] })
  expect(await readRecords('task')).toMatchObject([
    { title: 'Task awaiting review in the minutes', owner: 'Omar' },
  ])
  await saveEdit(review)
  expect(await readRecords('task')).toMatchObject([{ title: 'Call Omar', owner: 'Omar' }])
})
