import type { Setting } from '@tadween/domain/records/settings.ts'
import { and, desc, eq, isNotNull, isNull, ne, type SQL } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'
import { backupOutbox, backupRefusals, recordings } from '#src/db/schema.ts'
import { findRecordTitle, TABLE_KINDS } from './localRecords.ts'
import { findExchangedVersion, type ChangeKey, type Refusal } from './repository.ts'

const MAX_LISTED_REFUSALS = 20
const ITEM_KINDS = ['audio', ...TABLE_KINDS, 'setting'] as const

type ItemKey = Omit<Refusal, 'errorCode'>

/** `errorCode` is set when the server rejected the item permanently. */
export type PendingItem<Key extends ItemKey = ItemKey> = Key & { errorCode?: string }

function formatVersionKey({ kind, id, updatedAt }: ItemKey): string {
  return `${kind}/${id}/${updatedAt}`
}

async function addRefusals<Key extends ItemKey>(
  scope: Scope,
  items: Key[]
): Promise<PendingItem<Key>[]> {
  const refusals = await scope.orm
    .select()
    .from(backupRefusals)
    .where(eq(backupRefusals.ownerId, scope.ownerId))
  const errorCodes = new Map(
    refusals.map((refusal) => [formatVersionKey(refusal), refusal.errorCode])
  )
  return items.map((item) => ({ ...item, errorCode: errorCodes.get(formatVersionKey(item)) }))
}

/** Newest first. */
export function listRecordingSizes(scope: Scope, ...conditions: SQL[]) {
  return scope.orm
    .select({
      id: recordings.id,
      createdAt: recordings.createdAt,
      byteCount: recordings.audioByteCount,
    })
    .from(recordings)
    .where(and(eq(recordings.ownerId, scope.ownerId), ...conditions))
    .orderBy(desc(recordings.createdAt))
}

export function sumMegabytes(files: { byteCount: number }[]): number {
  return Math.ceil(files.reduce((sum, file) => sum + file.byteCount, 0) / 1e6)
}

export function listServerOnlyAudio(scope: Scope) {
  return listRecordingSizes(
    scope,
    eq(recordings.backupState, 'synced'),
    isNull(recordings.audioPath)
  )
}

export async function listPendingChanges(
  scope: Scope,
  settings: Setting[]
): Promise<PendingItem<ChangeKey>[]> {
  const changes: ChangeKey[] = await scope.orm
    .select()
    .from(backupOutbox)
    .where(eq(backupOutbox.ownerId, scope.ownerId))
    .orderBy(backupOutbox.updatedAt)
  for (const { id, updatedAt } of settings) {
    const change = { kind: 'setting', id, updatedAt } as const
    if ((await findExchangedVersion(scope, change)) !== updatedAt) changes.push(change)
  }
  return addRefusals(scope, changes)
}

export async function listPendingAudio(scope: Scope): Promise<PendingItem[]> {
  const rows = await listRecordingSizes(
    scope,
    ne(recordings.backupState, 'synced'),
    isNotNull(recordings.audioPath)
  )
  // Audio never changes, so the recording's creation time is its version.
  return addRefusals(
    scope,
    rows.map(({ id, createdAt }) => ({ kind: 'audio', id, updatedAt: createdAt }))
  )
}

export async function listPendingItems(scope: Scope, settings: Setting[]): Promise<PendingItem[]> {
  return [...(await listPendingAudio(scope)), ...(await listPendingChanges(scope, settings))]
}

/** What the Backup screen shows of the items that the server does not hold. */
export async function summarizePendingItems(scope: Scope, settings: Setting[]) {
  const waitingCounts = new Map(ITEM_KINDS.map((kind) => [kind, 0]))
  const refusals: (Refusal & { title: string })[] = []
  const items = await listPendingItems(scope, settings)
  for (const { errorCode, ...item } of items) {
    const kind = item.kind === 'audio' ? 'recording' : item.kind
    if (!errorCode) {
      waitingCounts.set(item.kind, (waitingCounts.get(item.kind) ?? 0) + 1)
    } else if (refusals.length < MAX_LISTED_REFUSALS) {
      const record = kind === 'setting' ? null : await findRecord(scope, kind, item.id)
      refusals.push({ ...item, errorCode, title: await findRecordTitle(scope, record) })
    }
  }
  return {
    itemCount: items.length,
    waitingCounts: [...waitingCounts].filter(([, count]) => count > 0),
    refusals,
  }
}

export type PendingSummary = Awaited<ReturnType<typeof summarizePendingItems>>
