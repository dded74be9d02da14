// The fixture is sample data as the first release stored it. Never regenerate it: add a new one.
import { hash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { RECORD_SCHEMAS } from '@tadween/domain/records/kinds.ts'
import { expect, it } from 'vitest'
import { openDatabase } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'
import { backupOutbox, tombstones } from '#src/db/schema.ts'
import { listActiveJobs } from '#src/features/processing/jobOutbox.ts'
import { listCaptures } from '#src/features/recorder/captures.ts'
import { listRecordings } from '#src/features/recordings/repository.ts'
import { createMemorySqliteDriver } from './sqliteDriver.ts'

const readFixture = (path) => readFileSync(join(import.meta.dirname, 'fixtures', path))

it('opens a phone database of format 1 whole, with its audio and unfinished work', async () => {
  const entries = String(readFixture('samplePhone.v1.jsonl'))
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  const database = await openDatabase(
    await createMemorySqliteDriver(readFixture('samplePhone.v1.sqlite'))
  )
  await database.read(async (scope) => {
    for (const { kind, record } of entries) {
      expect(RECORD_SCHEMAS[kind].parse(await findRecord(scope, kind, record.id))).toMatchObject(
        record
      )
    }
    const [recording] = await listRecordings(scope, 'الدورات', 10)
    expect(hash('sha256', readFixture(recording.audioPath))).toBe(recording.audioSha256)
    expect(await listActiveJobs(scope)).toMatchObject([
      { recordingId: recording.id, jobKind: 'rerun' },
    ])
    expect(await listCaptures(scope)).toMatchObject([{ title: 'Interrupted' }])
    expect(await scope.orm.$count(tombstones)).toBe(1)
    expect(await scope.orm.$count(backupOutbox)).toBe(entries.length + 1)
  })
})
