import type { RecordOfKind } from '@tadween/domain/records/kinds.ts'
import { getSurvivingFields, isUnlinkableKind } from '@tadween/domain/rules/conflict.ts'
import { listLostText } from '@tadween/domain/rules/lostText.ts'
import { desc, eq } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import {
  findDeletionTime,
  findRecord,
  saveRecord,
  updateRecord,
  type TableKind,
} from '#src/db/records.ts'
import { backupConflicts } from '#src/db/schema.ts'
import { unlinkRecordingItems } from './deletedRecordings.ts'
import { findLocalVersion, findRecordTitle } from './localRecords.ts'

export type Conflict = typeof backupConflicts.$inferSelect

/** Keeps `losingVersion` on this phone when it has typed text that `winningVersion` lacks. */
export async function storeConflict(
  scope: Scope,
  kind: TableKind,
  losingVersion: RecordOfKind<TableKind>,
  winningVersion: RecordOfKind<TableKind> | null
): Promise<void> {
  const lostLines = listLostText(kind, losingVersion, winningVersion)
  if (lostLines.length === 0) return
  const title = await findRecordTitle(scope, losingVersion)
  await scope.orm
    .insert(backupConflicts)
    .values({ ownerId: scope.ownerId, kind, title, lostLines, record: losingVersion })
}

/** `winningVersion` must be the stored version. Returns it with the losing version's surviving fields. */
export async function mergeSurvivingFields(
  scope: Scope,
  losingVersion: RecordOfKind<TableKind>,
  winningVersion: RecordOfKind<TableKind> | null
): Promise<RecordOfKind<TableKind> | null> {
  if (!winningVersion || !('isTitleEdited' in winningVersion && 'isTitleEdited' in losingVersion))
    return winningVersion
  const fields = getSurvivingFields(losingVersion, winningVersion)
  return Object.keys(fields).length > 0
    ? updateRecord(scope, 'recording', winningVersion.id, fields)
    : winningVersion
}

export function listConflicts(scope: Scope): Promise<Conflict[]> {
  return scope.orm
    .select()
    .from(backupConflicts)
    .where(eq(backupConflicts.ownerId, scope.ownerId))
    .orderBy(desc(backupConflicts.sequence))
}

export async function discardConflict(scope: Scope, { sequence }: Conflict): Promise<void> {
  await scope.orm.delete(backupConflicts).where(eq(backupConflicts.sequence, sequence))
}

/** Returns why the kept version cannot replace the current one, or null when it can. */
export async function findReinstateBlocker(
  scope: Scope,
  { kind, record }: Conflict
): Promise<'deleted' | 'approved' | null> {
  const recordingId = ('recordingId' in record && record.recordingId) || record.id
  if (!isUnlinkableKind(kind) && (await findDeletionTime(scope, 'recording', recordingId)))
    return 'deleted'
  const minutes = await findRecord(scope, 'minutes', record.id)
  return minutes?.approvalStatus === 'approved' ? 'approved' : null
}

/** Makes the kept version current, and keeps the text that this replaces in turn. */
export async function reinstateVersion(scope: Scope, conflict: Conflict): Promise<void> {
  const { kind, record } = conflict
  if (await findReinstateBlocker(scope, conflict)) return
  const current = await findLocalVersion(scope, kind, record.id)
  if (current?.record) await storeConflict(scope, kind, current.record, record)
  if ('isTitleEdited' in record) {
    // The recording's other fields describe processing, which may have run since.
    const { title, isTitleEdited, vocabulary } = record
    await updateRecord(scope, 'recording', record.id, {
      vocabulary,
      ...(isTitleEdited && { title, isTitleEdited }),
    })
  } else {
    await saveRecord(scope, kind, record)
  }
  const recordingId = 'recordingId' in record && record.recordingId
  if (recordingId && (await findDeletionTime(scope, 'recording', recordingId)))
    await unlinkRecordingItems(scope, recordingId)
  await discardConflict(scope, conflict)
}
