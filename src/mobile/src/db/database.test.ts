import { createId } from '@tadween/domain/ids.ts'
import { beforeEach, describe, expect, it } from 'vitest'
import { deleteRecording, listRecordings } from '#src/features/recordings/repository.ts'
import { createMemorySqliteDriver } from '../../test/sqliteDriver.ts'
import { openDatabase } from './database.ts'
import { findRecord, saveRecord, updateDeviceFields, updateRecord } from './records.ts'
import { activeOwner, backupOutbox } from './schema.ts'

const CREATED_AT = '2027-01-07T07:00:00.000Z'
let database

beforeEach(async () => {
  database = await openDatabase(await createMemorySqliteDriver(), () => Date.parse(CREATED_AT))
})

async function saveMeeting(scope, title, text = '') {
  const id = createId()
  await saveRecord(scope, 'recording', {
    id,
    title,
    isTitleEdited: true,
    createdAt: CREATED_AT,
    endedAt: CREATED_AT,
    timeZone: 'Asia/Riyadh',
    durationSec: 60,
    audioExtension: 'm4a',
    audioByteCount: 1,
    audioSha256: '0'.repeat(64),
    languageHint: 'auto',
    status: 'ready',
    minutesCharged: 1,
    vocabulary: [],
  })
  await saveRecord(scope, 'transcript', {
    id,
    recordingId: id,
    edited: false,
    segments: [{ startMs: 0, endMs: 1000, text }],
  })
  return id
}

async function searchTitles(query) {
  const recordings = await database.read((scope) => listRecordings(scope, query, 50))
  return recordings.map((recording) => recording.title).sort()
}

describe('search', () => {
  beforeEach(() =>
    database.write(async (scope) => {
      await saveMeeting(scope, 'اللجنة', 'أَحْمَد راجع ميزانيّة إدارة المستشفى والخطة لعام ٢٠٢٧')
      await saveMeeting(scope, 'Board', 'HR doesn’t approve the Café budget')
    })
  )

  it.each(['احمد', 'ميزانيه', 'اداره', 'المستشفي', 'خطة', 'ميـزانية', '2027', '\u200Fلجنه  احمد '])(
    'finds Arabic text by "%s"',
    async (query) => {
      expect(await searchTitles(query)).toEqual(['اللجنة'])
    }
  )

  it.each(['BOARD', 'hr', 'b', 'cafe', "doesn't", '"budget" (hr*'])(
    'finds English text by "%s"',
    async (query) => {
      expect(await searchTitles(query)).toEqual(['Board'])
    }
  )

  it.each(['budget OR احمد', 'title_words:board', 'NOT budget'])(
    'reads "%s" as words and not as operators',
    async (query) => {
      expect(await searchTitles(query)).toEqual([])
    }
  )

  it('follows a rename and a deletion', async () => {
    const id = await database.write((scope) => saveMeeting(scope, 'Tender'))
    await database.write((scope) => updateRecord(scope, 'recording', id, { title: 'Audit' }))
    expect([await searchTitles('tender'), await searchTitles('audit')]).toEqual([[], ['Audit']])
    await database.write((scope) => deleteRecording(scope, id))
    expect(await searchTitles('audit')).toEqual([])
  })

  it("finds nothing of another owner's", async () => {
    await database.write(({ orm }) => orm.insert(activeOwner).values({ accountId: createId() }))
    expect(await searchTitles('board')).toEqual([])
  })
})

it('rolls back only the failing one of overlapping transactions, with its backup rows', async () => {
  await Promise.allSettled(
    ['first', 'failing', 'third'].map((title) =>
      database.write(async (scope) => {
        await saveMeeting(scope, title)
        if (title === 'failing') throw new Error('rolled back')
      })
    )
  )
  expect(await searchTitles('')).toEqual(['first', 'third'])
  expect(await database.read(({ orm }) => orm.$count(backupOutbox))).toBe(4)
})

it('advances updatedAt while the clock stands still, and keeps device fields', async () => {
  const recording = await database.write(async (scope) => {
    const id = await saveMeeting(scope, 'Board')
    await updateDeviceFields(scope, 'recording', id, { audioPath: 'audio.m4a' })
    await updateRecord(scope, 'recording', id, { title: 'Audit', audioPath: null })
    return findRecord(scope, 'recording', id)
  })
  expect(recording).toMatchObject({ updatedAt: '2027-01-07T07:00:00.001Z', audioPath: 'audio.m4a' })
})
