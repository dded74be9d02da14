import { openDatabase } from '@tadween/mobile/db/database.ts'
import { listRecords } from '@tadween/mobile/db/records.ts'
import { callDevEndpoint } from '../devClient.ts'
import { device } from '../services/device.ts'
import { sqlite } from '../services/sqlite.ts'
import { seedDatabase, type SeedBatch } from './seedDatabase.ts'

/** Skips each sample that the phone already has, which it recognises by the audio's checksum. */
export async function loadSamples(): Promise<void> {
  const request = { now: new Date().toISOString(), timeZone: device.getTimeZone() }
  const response = await callDevEndpoint('samples', JSON.stringify(request))
  const batches: SeedBatch[] = await response.json()
  const database = await openDatabase(sqlite)
  const recordings = await database.read((scope) => listRecords(scope, 'recording'))
  const checksums = new Set(recordings.map(({ audioSha256 }) => audioSha256))
  for (const batch of batches) {
    const isLoaded = batch.recording?.some(({ audioSha256 }) => checksums.has(audioSha256))
    if (!isLoaded) await seedDatabase(batch)
  }
}
