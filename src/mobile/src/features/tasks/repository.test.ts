import { createId } from '@tadween/domain/ids.ts'
import { beforeEach, expect, it } from 'vitest'
import { openDatabase } from '#src/db/database.ts'
import { deleteRecord, listRecords } from '#src/db/records.ts'
import { createMemorySqliteDriver } from '../../../test/sqliteDriver.ts'
import { saveTaskChanges, syncTasksWithActions } from './repository.ts'

const RECORDING_ID = createId()
const ACTION = {
  id: 'action',
  text: 'Draft the plan',
  owner: 'Omar',
  due: '2027-01-14',
  priority: 'medium',
}
let database
let task

function syncTasks(actions) {
  return database.write(async (scope) => {
    await syncTasksWithActions(scope, RECORDING_ID, actions)
    return listRecords(scope, 'task')
  })
}

beforeEach(async () => {
  database = await openDatabase(await createMemorySqliteDriver())
  task = (await syncTasks([ACTION, { ...ACTION, id: 'blank', text: ' ' }]))[0]
})

it('creates one task per action with text, and rewrites nothing on a repeat', async () => {
  expect(task).toMatchObject({ title: ACTION.text, owner: 'Omar', due: '2027-01-14' })
  expect(await syncTasks([ACTION])).toEqual([task])
})

it('passes a correction on, except to a field that was changed on the task', async () => {
  await database.write((scope) => saveTaskChanges(scope, task, { due: '2027-02-01', progress: 40 }))
  expect(await syncTasks([{ ...ACTION, owner: 'Amr', due: '2027-01-20' }])).toMatchObject([
    { owner: 'Amr', due: '2027-02-01', progress: 40 },
  ])
})

it('removes an untouched task with its action, and restores it on undo', async () => {
  expect(await syncTasks([])).toEqual([])
  expect(await syncTasks([ACTION])).toMatchObject([{ id: task.id }])
})

it('keeps a started task when its action is deleted', async () => {
  await database.write((scope) => saveTaskChanges(scope, task, { progress: 40 }))
  expect(await syncTasks([])).toMatchObject([{ id: task.id }])
})

it('does not bring back a task that the user deleted', async () => {
  await database.write((scope) => deleteRecord(scope, 'task', task.id))
  expect(await syncTasks([{ ...ACTION, text: 'Draft the budget' }])).toEqual([])
})
