import { createId } from '@tadween/domain/ids.ts'
import type { RecordOfKind } from '@tadween/domain/records/kinds.ts'
import { openDatabase, type Scope } from '@tadween/mobile/db/database.ts'
import {
  RECORD_TABLES,
  saveRecord,
  updateDeviceFields,
  updateRecord,
  type TableKind,
} from '@tadween/mobile/db/records.ts'
import { toByteArray } from 'base64-js'
import { callDevEndpoint } from '../devClient.ts'
import { files } from '../services/files.ts'
import { createKeyValueStore } from '../services/keyValueStore.ts'
import { sqlite } from '../services/sqlite.ts'

export interface SeedAudio {
  base64: string
  extension: string
}

/** Records by kind. `audio` becomes the audio file of every recording in the batch. */
export type SeedBatch = { [Kind in TableKind]?: RecordOfKind<Kind>[] } & { audio?: SeedAudio }

async function attachAudio(scope: Scope, recordingId: string, { base64, extension }: SeedAudio) {
  const audioPath = `recordings/${recordingId}/audio.${extension}`
  const bytes = toByteArray(base64)
  await files.writeBytes(audioPath, bytes)
  await updateRecord(scope, 'recording', recordingId, {
    audioExtension: extension,
    audioByteCount: bytes.length,
    audioSha256: await files.computeSha256(audioPath),
  })
  await updateDeviceFields(scope, 'recording', recordingId, { audioPath })
}

async function registerCharges(batch: SeedBatch) {
  const recordings = batch.recording?.filter(({ status }) => status === 'ready')
  if (!recordings?.length) return
  const keychain = createKeyValueStore('keychain')
  const deviceId = (await keychain.getItem('deviceId')) ?? createId()
  await keychain.setItem('deviceId', deviceId)
  await callDevEndpoint('charges', JSON.stringify({ deviceId, recordings }))
}

/** Writes `batch` in one transaction. The app must not be running. */
export async function seedDatabase(batch: SeedBatch): Promise<void> {
  await registerCharges(batch)
  const database = await openDatabase(sqlite)
  await database.write(async (scope) => {
    for (const kind of Object.keys(RECORD_TABLES) as TableKind[]) {
      for (const record of batch[kind] ?? []) await saveRecord(scope, kind, record)
    }
    if (!batch.audio) return
    for (const { id } of batch.recording ?? []) await attachAudio(scope, id, batch.audio)
  })
}
