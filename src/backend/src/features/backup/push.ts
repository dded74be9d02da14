import type {
  BackupChange,
  PushRequest,
  PushResponse,
  RecordKey,
} from '@tadween/domain/api/backup.ts'
import { uuidSchema } from '@tadween/domain/primitives.ts'
import {
  getConflictWinner,
  getRecordingId,
  getVersionStamp,
  isUnlinkableKind,
  UNLINKED_FIELDS,
} from '@tadween/domain/rules/conflict.ts'
import { and, eq, getTableColumns, inArray } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { lockAccount } from '#src/features/account/service.ts'
import { recordingStates } from '#src/features/media/tables.ts'
import { deleteRecording, markRecordingBackedUp } from '#src/features/ownership/recordings.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { requireAccountId, type Caller } from '#src/http/caller.ts'
import { detachRecords, serializeData, upsertRecords } from './recordWrites.ts'
import { getBackupTotals } from './snapshot.ts'
import { backupRecords, backups, type BackupRecord } from './tables.ts'

const MAX_OVERWRITTEN_VERSIONS = 20
const { data: _data, ...METADATA_COLUMNS } = getTableColumns(backupRecords)

type RecordMetadata = Omit<BackupRecord, 'data'>

function formatKey({ kind, id }: RecordKey): string {
  return `${kind}/${id}`
}

function parseRecordingId(change: BackupChange): string | null {
  return uuidSchema.safeParse(getRecordingId(change)).data?.toLowerCase() ?? null
}

async function loadStoredState(
  transaction: Transaction,
  accountId: string,
  changes: BackupChange[]
) {
  const ids = changes.map((change) => change.id)
  const recordingIds = new Set(changes.flatMap((change) => parseRecordingId(change) ?? []))
  const records = await transaction
    .select(METADATA_COLUMNS)
    .from(backupRecords)
    .where(and(eq(backupRecords.accountId, accountId), inArray(backupRecords.id, ids)))
  const states = await transaction
    .select()
    .from(recordingStates)
    .where(
      and(
        eq(recordingStates.ownerId, accountId),
        inArray(recordingStates.recordingId, [...recordingIds])
      )
    )
  return {
    storedRecords: new Map<string, RecordMetadata>(
      records.map((record) => [formatKey(record), record])
    ),
    deletedRecordingIds: new Set(
      states.filter((row) => row.state === 'deleted').map((row) => row.recordingId)
    ),
  }
}

function listOverwrittenVersions(
  stored: RecordMetadata | undefined,
  change: BackupChange,
  deviceHash: string
): string[] {
  if (!stored) return []
  // After a lost reply, a device's base is older than the version that it wrote itself.
  const wasSeen = stored.updatedAt === change.baseUpdatedAt || stored.deviceHash === deviceHash
  return [...stored.overwrittenVersions, ...(wasSeen ? [] : [stored.updatedAt])].slice(
    -MAX_OVERWRITTEN_VERSIONS
  )
}

/** The account's lock makes revisions commit in order. Follow with `purgeReleasedMedia`. */
export async function storeChanges(
  context: ServerContext,
  transaction: Transaction,
  caller: Caller,
  { changes, cursor }: PushRequest
): Promise<PushResponse> {
  const accountId = requireAccountId(caller)
  const { deviceHash } = caller
  await lockAccount(transaction, accountId)
  const initialTotals = await getBackupTotals(transaction, accountId)
  const totals = { ...initialTotals }
  const { storedRecords, deletedRecordingIds } = await loadStoredState(
    transaction,
    accountId,
    changes
  )
  const newRecords = new Map<string, BackupRecord>()
  let isStoredAsSent = true

  const outcomes = changes.map((change) => {
    const { kind, id, updatedAt } = change
    let { data } = change
    let recordingId = parseRecordingId(change)
    if (data && recordingId && deletedRecordingIds.has(recordingId)) {
      if (!isUnlinkableKind(kind)) return 'recording_deleted'
      data = { ...data, ...UNLINKED_FIELDS[kind] }
      recordingId = null
      isStoredAsSent = false
    }
    const stored = storedRecords.get(formatKey(change))
    const storedStamp = stored && { updatedAt: stored.updatedAt, isDeleted: stored.byteCount === 0 }
    if (storedStamp && getConflictWinner(kind, getVersionStamp(change), storedStamp) === 'server')
      return 'superseded'
    const record = {
      ...serializeData(data),
      accountId,
      kind,
      id,
      updatedAt,
      recordingId,
      deviceHash,
      revision: ++totals.latestRevision,
      overwrittenVersions: listOverwrittenVersions(stored, change, deviceHash),
    }
    totals.byteCount += record.byteCount - (stored?.byteCount ?? 0)
    storedRecords.set(formatKey(change), record)
    newRecords.set(formatKey(change), record)
    return 'stored'
  })

  await upsertRecords(transaction, [...newRecords.values()])
  const nextCursor =
    isStoredAsSent && cursor === initialTotals.latestRevision ? totals.latestRevision : cursor
  for (const { kind, id, data } of newRecords.values()) {
    if (kind !== 'recording') continue
    const key = { ownerId: accountId, recordingId: id }
    if (data) {
      await markRecordingBackedUp(transaction, key)
    } else {
      await deleteRecording(context, transaction, key)
      await detachRecords(transaction, totals, id)
    }
  }

  const quotaBytes = context.usageLimits.accountStorageBytes
  if (totals.byteCount > Math.max(quotaBytes, initialTotals.byteCount)) {
    const message = `Backed-up records must total at most ${quotaBytes} bytes, and these changes make it ${totals.byteCount}`
    throw new ApiError(413, 'storage_quota_exceeded', message)
  }
  await transaction
    .insert(backups)
    .values(totals)
    .onConflictDoUpdate({ target: backups.accountId, set: totals })
  return { outcomes, cursor: nextCursor }
}
