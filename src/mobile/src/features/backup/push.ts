import {
  BACKUP_BATCH_BYTES,
  MAX_BACKUP_BATCH_COUNT,
  pushResponseSchema,
  type BackupChange,
} from '@tadween/domain/api/backup.ts'
import { MAX_JSON_BODY_BYTES } from '@tadween/domain/limits.ts'
import { getRecordingId, isUnlinkableKind } from '@tadween/domain/rules/conflict.ts'
import { isPermanentRefusal } from '#src/api/errors.ts'
import type { Scope } from '#src/db/database.ts'
import { findDeletionTime } from '#src/db/records.ts'
import { findLocalVersion } from './localRecords.ts'
import { listPendingChanges } from './pendingItems.ts'
import {
  dequeueChange,
  findExchangedVersion,
  getBackupCursor,
  saveExchangedVersions,
  saveRefusal,
  updateBackupState,
  type ChangeKey,
} from './repository.ts'
import { TRANSFER_TIMEOUT_MS, type ProgressListener, type SyncContext } from './syncContext.ts'

type OutgoingChange = BackupChange & ChangeKey

async function loadChange(
  { settings }: SyncContext,
  scope: Scope,
  { kind, id }: ChangeKey
): Promise<OutgoingChange | null> {
  const key = { kind, id, baseUpdatedAt: await findExchangedVersion(scope, { kind, id }) }
  if (kind === 'setting') {
    const setting = settings.store.getState().records.find((record) => record.id === id)
    return setting ? { ...key, updatedAt: setting.updatedAt, data: setting } : null
  }
  const version = await findLocalVersion(scope, kind, id)
  if (!version) return null
  const change = { ...key, updatedAt: version.updatedAt, data: version.record }
  // The server would refuse a deleted recording's content at every sync.
  const ownerRecordingId = change.data && !isUnlinkableKind(kind) && getRecordingId(change)
  return ownerRecordingId && (await findDeletionTime(scope, 'recording', ownerRecordingId))
    ? null
    : change
}

/** Takes keys from the front of `queue` until their records fill one request. */
async function takeBatch(
  context: SyncContext,
  scope: Scope,
  queue: ChangeKey[]
): Promise<OutgoingChange[]> {
  const changes: OutgoingChange[] = []
  let batchByteCount = 0
  while (batchByteCount < BACKUP_BATCH_BYTES && changes.length < MAX_BACKUP_BATCH_COUNT) {
    const key = queue.shift()
    if (!key) break
    const change = await loadChange(context, scope, key)
    const byteCount = new TextEncoder().encode(JSON.stringify(change)).length
    if (!change) {
      await dequeueChange(scope, key)
    } else if (byteCount > MAX_JSON_BODY_BYTES) {
      await saveRefusal(scope, { ...change, errorCode: 'body_too_large' })
    } else if (batchByteCount + byteCount > MAX_JSON_BODY_BYTES) {
      queue.unshift(key)
      break
    } else {
      changes.push(change)
      batchByteCount += byteCount
    }
  }
  return changes
}

/** Resolves whether the server had a version that wins over one of `changes`. */
async function sendBatch(context: SyncContext, changes: OutgoingChange[]): Promise<boolean> {
  const { api, database } = context
  const [firstChange] = changes
  if (!firstChange) return false
  const json = { changes, cursor: await database.read(getBackupCursor) }
  try {
    const { outcomes, cursor } = await api.requestJson(
      { method: 'POST', path: '/backup/changes', json, timeoutMs: TRANSFER_TIMEOUT_MS },
      pushResponseSchema
    )
    const storedChanges = changes.filter((_, index) => outcomes[index] === 'stored')
    // An edit that lost stays queued, so that the next pull keeps its text.
    const settledChanges = changes.filter(
      ({ data }, index) => !data || outcomes[index] === 'stored'
    )
    await database.write(async (scope) => {
      for (const change of settledChanges) await dequeueChange(scope, change)
      await saveExchangedVersions(scope, storedChanges)
      await updateBackupState(scope, { backupCursor: cursor })
    })
    return storedChanges.length < changes.length
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error
    if (changes.length === 1) {
      await database.write((scope) => saveRefusal(scope, { ...firstChange, errorCode: error.code }))
      return false
    }
    // Bisection isolates the rejected change, so that it blocks no other.
    const middleIndex = Math.ceil(changes.length / 2)
    const hasLostChange = await sendBatch(context, changes.slice(0, middleIndex))
    return (await sendBatch(context, changes.slice(middleIndex))) || hasLostChange
  }
}

export async function listSendableChanges({
  database,
  settings,
}: SyncContext): Promise<ChangeKey[]> {
  const changes = await database.read((scope) =>
    listPendingChanges(scope, settings.store.getState().records)
  )
  return changes.filter((change) => !change.errorCode)
}

export async function listRecordingDeletions(context: SyncContext): Promise<ChangeKey[]> {
  const changes = await listSendableChanges(context)
  return context.database.read(async (scope) => {
    const deletions: ChangeKey[] = []
    for (const change of changes) {
      if (change.kind === 'recording' && (await findDeletionTime(scope, change.kind, change.id)))
        deletions.push(change)
    }
    return deletions
  })
}

/** Resolves whether a change lost to a version that this phone has not pulled yet. */
export async function pushChanges(
  context: SyncContext,
  keys: ChangeKey[],
  onProgress: ProgressListener
): Promise<boolean> {
  const queue = [...keys]
  let hasLostChange = false
  while (queue.length > 0) {
    onProgress(1 - queue.length / keys.length)
    const changes = await context.database.write((scope) => takeBatch(context, scope, queue))
    if (await sendBatch(context, changes)) hasLostChange = true
  }
  return hasLostChange
}
