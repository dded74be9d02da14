import type { SnapshotEntry } from '@tadween/domain/api/backup.ts'
import { getMinutesId } from '@tadween/domain/ids.ts'
import { languageSchema } from '@tadween/domain/language.ts'
import { RECORD_SCHEMAS } from '@tadween/domain/records/kinds.ts'
import { settingSchema } from '@tadween/domain/records/settings.ts'
import {
  getConflictWinner,
  getRecordingId,
  getVersionStamp,
  isUnlinkableKind,
} from '@tadween/domain/rules/conflict.ts'
import type { Scope } from '#src/db/database.ts'
import {
  findDeletionTime,
  removeRecordRow,
  writeRecordRow,
  type TableKind,
} from '#src/db/records.ts'
import { queueJobCancellation } from '#src/features/processing/jobOutbox.ts'
import { getRecordingDirectory } from '#src/features/recordings/audioStorage.ts'
import { storeConflict, mergeSurvivingFields } from './conflicts.ts'
import { unlinkRecordingItems } from './deletedRecordings.ts'
import { findLocalVersion, getUnknownFields, isTableKind } from './localRecords.ts'
import { checkChangePending, dequeueChange } from './repository.ts'
import type { SyncContext } from './syncContext.ts'

/** `unreadable` means a kind or a value that only a newer release knows. */
type EntryOutcome = 'applied' | 'superseded' | 'unreadable'

async function removeRecordingContent(
  { files }: SyncContext,
  scope: Scope,
  deletion: SnapshotEntry
): Promise<void> {
  const recordingId = deletion.id
  const ownedKeys: { kind: TableKind; id: string }[] = [
    { kind: 'transcript', id: recordingId },
    { kind: 'summary', id: recordingId },
    ...languageSchema.options.map((language) => ({
      kind: 'minutes' as const,
      id: getMinutesId(recordingId, language),
    })),
  ]
  for (const { kind, id } of ownedKeys) {
    const record = (await findLocalVersion(scope, kind, id))?.record
    if (!record) continue
    if (await checkChangePending(scope, { kind, id }))
      await storeConflict(scope, kind, record, null)
    await dequeueChange(scope, { kind, id, updatedAt: record.updatedAt })
    await removeRecordRow(scope, kind, id, deletion.updatedAt)
  }
  await unlinkRecordingItems(scope, recordingId)
  await queueJobCancellation(scope, recordingId)
  // Before the commit, so that a kill cannot leave audio that no row refers to.
  await files.remove(getRecordingDirectory(recordingId))
}

async function applyTableEntry(
  context: SyncContext,
  scope: Scope,
  kind: TableKind,
  entry: SnapshotEntry
): Promise<EntryOutcome> {
  const { id, updatedAt, data } = entry
  const record = data && RECORD_SCHEMAS[kind].safeParse({ ...data, id, updatedAt }).data
  if (record === undefined) return 'unreadable'
  const local = await findLocalVersion(scope, kind, id)
  if (local && getConflictWinner(kind, local, getVersionStamp(entry)) === 'device') {
    if (record) await mergeSurvivingFields(scope, record, local.record)
    // A new phone's first letterhead must not erase the only copy of the old phone's.
    if (record && kind === 'branding') await storeConflict(scope, kind, record, local.record)
    return 'superseded'
  }
  const recordingId = record && getRecordingId(entry)
  const isOrphan = recordingId && (await findDeletionTime(scope, 'recording', recordingId))
  if (isOrphan && !isUnlinkableKind(kind)) return 'superseded'

  if (record) {
    await writeRecordRow(scope, kind, record, getUnknownFields(kind, record))
    if (isOrphan) await unlinkRecordingItems(scope, recordingId)
  } else {
    if (kind === 'recording') await removeRecordingContent(context, scope, entry)
    await removeRecordRow(scope, kind, id, updatedAt)
  }
  if (!local) return 'applied'
  const hasLost =
    entry.overwrittenVersions.includes(local.updatedAt) || (await checkChangePending(scope, entry))
  await dequeueChange(scope, { kind, id, updatedAt: local.updatedAt })
  if (hasLost && local.record) {
    await storeConflict(
      scope,
      kind,
      local.record,
      await mergeSurvivingFields(scope, local.record, record)
    )
  }
  return 'applied'
}

async function applySettingEntry(
  { settings }: SyncContext,
  entry: SnapshotEntry
): Promise<EntryOutcome> {
  const { kind, id, updatedAt, data } = entry
  const setting = data && settingSchema.safeParse({ ...data, id, updatedAt }).data
  if (!setting) return 'unreadable'
  const local = settings.store.getState().records.find((record) => record.id === id)
  const localStamp = local && { updatedAt: local.updatedAt, isDeleted: false }
  if (localStamp && getConflictWinner(kind, localStamp, getVersionStamp(entry)) === 'device')
    return 'superseded'
  await settings.writeRecords([setting])
  return 'applied'
}

/** Merges one of the server's records into this phone. Safe to repeat. */
export async function applyEntry(
  context: SyncContext,
  scope: Scope,
  entry: SnapshotEntry
): Promise<EntryOutcome> {
  if (isTableKind(entry.kind)) return applyTableEntry(context, scope, entry.kind, entry)
  return entry.kind === 'setting' ? applySettingEntry(context, entry) : 'unreadable'
}
