import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { useIsOnline } from '#src/app/deviceState.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { useSession } from '#src/features/auth/useSession.ts'
import type { SyncPhase } from './backupService.ts'
import { summarizePendingItems } from './pendingItems.ts'
import { findBackupState } from './repository.ts'

export type BackupStatus =
  SyncPhase | 'paused' | 'offline' | 'failed' | 'refused' | 'pending' | 'complete'

/** `status` is null until `query` has loaded. */
export function useBackupStatus() {
  const { backup, settings } = useApp()
  const { progress, error } = useStore(backup.store)
  const settingRecords = useStore(settings.store, (state) => state.records)
  const session = useSession()
  const isOnline = useIsOnline()
  const query = useDatabaseQuery(
    ['backupStatus', settingRecords],
    async (scope) => ({
      ...(await findBackupState(scope)),
      pending: await summarizePendingItems(scope, settingRecords),
    }),
    { keepsPreviousData: true }
  )

  function getStatus(): BackupStatus | null {
    if (!query.data) return null
    const { pending, isRestoring } = query.data
    if (session.status === 'expired') return 'paused'
    if (!isOnline && (isRestoring || pending.waitingCounts.length > 0)) return 'offline'
    if (progress) return progress.phase
    if (error && isOnline) return 'failed'
    if (isRestoring) return 'pulling'
    if (pending.refusals.length > 0) return 'refused'
    return pending.itemCount > 0 ? 'pending' : 'complete'
  }

  return { query, status: getStatus(), fraction: progress?.fraction ?? 0, error }
}
