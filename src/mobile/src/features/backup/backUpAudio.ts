import { MAX_BACKUP_BATCH_COUNT, statusResponseSchema } from '@tadween/domain/api/backup.ts'
import { ne } from 'drizzle-orm'
import { isPermanentRefusal } from '#src/api/errors.ts'
import { AudioMissingError, uploadAudio } from '#src/api/uploadAudio.ts'
import { findRecord } from '#src/db/records.ts'
import { recordings } from '#src/db/schema.ts'
import { listPendingAudio, listRecordingSizes, type PendingItem } from './pendingItems.ts'
import { saveRefusal, setRecordingStates } from './repository.ts'
import type { ProgressListener, SyncContext } from './syncContext.ts'

async function fetchSyncedStates({ api, database }: SyncContext, ids: string[]): Promise<void> {
  for (let offset = 0; offset < ids.length; offset += MAX_BACKUP_BATCH_COUNT) {
    const json = { recordingIds: ids.slice(offset, offset + MAX_BACKUP_BATCH_COUNT) }
    const { syncedRecordingIds } = await api.requestJson(
      { method: 'POST', path: '/backup/status', json },
      statusResponseSchema
    )
    await database.write((scope) => setRecordingStates(scope, syncedRecordingIds, 'synced'))
  }
}

async function uploadItem(
  context: SyncContext,
  item: PendingItem,
  onProgress: ProgressListener
): Promise<void> {
  const { api, database, files } = context
  const recording = await database.write(async (scope) => {
    await setRecordingStates(scope, [item.id], 'uploading')
    return findRecord(scope, 'recording', item.id)
  })
  if (!recording) return
  try {
    await uploadAudio({ api, files, recording, onProgress })
    await fetchSyncedStates(context, [item.id])
  } catch (error) {
    if (!isPermanentRefusal(error) && !(error instanceof AudioMissingError)) throw error
    const errorCode = isPermanentRefusal(error) ? error.code : 'audio_missing'
    await database.write(async (scope) => {
      await saveRefusal(scope, { ...item, errorCode })
      await setRecordingStates(scope, [item.id], 'local')
    })
  }
}

/** Finds the audio that another phone, or this phone's processing, has uploaded meanwhile. */
export async function refreshSyncedStates(context: SyncContext): Promise<void> {
  const unsyncedRows = await context.database.read((scope) =>
    listRecordingSizes(scope, ne(recordings.backupState, 'synced'))
  )
  await fetchSyncedStates(
    context,
    unsyncedRows.map((row) => row.id)
  )
}

/** Throwing from `onProgress` ends the work, which a later call resumes at the server's offset. */
export async function backUpAudio(
  context: SyncContext,
  onProgress: ProgressListener
): Promise<void> {
  await refreshSyncedStates(context)
  const items = (await context.database.read(listPendingAudio)).filter((item) => !item.errorCode)
  for (const [index, item] of items.entries()) {
    await uploadItem(context, item, (fraction) => onProgress((index + fraction) / items.length))
  }
}
