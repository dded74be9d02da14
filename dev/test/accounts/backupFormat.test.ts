import { readFile } from 'node:fs/promises'
import { createBackupClient } from '@tadween/backend/test/accounts/backupClient.ts'
import { waitUntil } from '@tadween/backend/test/waitUntil.ts'
import { RECORD_SCHEMAS } from '@tadween/domain/records/kinds.ts'
import { expect, test } from 'vitest'
import {
  editRecord,
  readAllRecords,
  readRecord,
  setUpPhoneTests,
  syncPhones,
} from './phoneActions.ts'

// Sample data in the first release's format. Users' backups stay in it, so never regenerate it.
const fixtureText = await readFile(new URL('sampleBackup.v1.jsonl', import.meta.url), 'utf8')
const fixtureAudio = await readFile(new URL('sampleBackup.v1.m4a', import.meta.url))
const fixtureChanges = fixtureText
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
const { server, launchPhone, launchAccountPhones } = await setUpPhoneTests()

const copyChange = (kind) => structuredClone(fixtureChanges.find((change) => change.kind === kind))

async function restoreChanges(changes) {
  const [phone] = await launchAccountPhones(1)
  const client = await createBackupClient(server, phone.session.store.getState().account.email)
  await client.uploadAudio(fixtureAudio, copyChange('recording').id)
  await client.pushChanges(changes)
  await phone.backup.restoreBackup()
  return { phone, client }
}

test('the committed backup restores whole', async () => {
  expect(new Set(fixtureChanges.map(({ kind }) => kind))).toEqual(
    new Set(Object.keys(RECORD_SCHEMAS))
  )
  const { phone } = await restoreChanges(fixtureChanges)
  const tableChanges = fixtureChanges.filter(({ kind, data }) => data && kind !== 'setting')
  expect(await readAllRecords(phone)).toEqual(
    Object.fromEntries(tableChanges.map(({ kind, id, data }) => [`${kind}/${id}`, data]))
  )
  expect(phone.settings.getSettings().reminderLeadMin).toBe(30)
  await phone.backup.downloadAudio(copyChange('recording').id, () => {})
  expect([...phone.storage.fileContents.values()]).toEqual([fixtureAudio])
})

test("a newer release's fields, settings and kinds survive this release's edits", async () => {
  const [task, minutes, setting] = ['task', 'minutes', 'setting'].map(copyChange)
  task.data.labels = ['finance']
  minutes.data.decisions[0].budgetCode = 'B-17'
  const newSetting = { ...setting, id: 'fontScale', data: { ...setting.data, id: 'fontScale' } }
  const bookmark = { ...task, kind: 'bookmark', data: { positionMs: 900 } }
  const { phone, client } = await restoreChanges([bookmark, newSetting, task, minutes])

  await editRecord(phone, 'task', task.id, { progress: 50 })
  await editRecord(phone, 'minutes', minutes.id, { isOutOfDate: true })
  await syncPhones(phone)

  const { records } = await client.getPage()
  const findData = ({ kind, id }) =>
    records.find((record) => record.kind === kind && record.id === id).data
  const updatedAt = expect.any(String)
  expect(findData(task)).toEqual({ ...task.data, progress: 50, updatedAt })
  expect(findData(minutes)).toEqual({ ...minutes.data, isOutOfDate: true, updatedAt })
  for (const change of [bookmark, newSetting]) expect(findData(change)).toEqual(change.data)
})

test('a record that this release cannot read blocks no other, and appears at a launch that can', async () => {
  const [task, event] = ['task', 'event'].map(copyChange)
  task.data.priority = 'urgent'
  const { phone } = await restoreChanges([task, event])
  expect(Object.keys(await readAllRecords(phone))).toEqual([`event/${event.id}`])
  await phone.killApp()

  // Making the stored value readable has the effect of an update that knows the value.
  await phone.storage.sqlite.executeQuery(
    "update backup_deferred_records set entry = replace(entry, 'urgent', 'high')",
    []
  )
  const updatedPhone = await launchPhone(phone.storage)
  expect(await waitUntil(() => readRecord(updatedPhone, 'task', task.id))).toMatchObject({
    priority: 'high',
  })
})
