import { eq, getTableName } from 'drizzle-orm'
import { createStore } from 'zustand'
import { NetworkError } from '#src/api/errors.ts'
import { createRetryLoop } from '#src/api/retryLoop.ts'
import type { AppCore } from '#src/app/core.ts'
import type { Scope } from '#src/db/database.ts'
import { RECORD_TABLES } from '#src/db/records.ts'
import { backupOutbox, recordings } from '#src/db/schema.ts'
import { createSignedOutError } from '#src/features/auth/session.ts'
import { backUpAudio, refreshSyncedStates } from './backUpAudio.ts'
import { createAudioDownloader } from './downloadAudio.ts'
import { listRecordingSizes } from './pendingItems.ts'
import { applyDeferredEntries, pullChanges } from './pull.ts'
import { listRecordingDeletions, listSendableChanges, pushChanges } from './push.ts'
import {
  clearRefusals,
  findBackupState,
  setRecordingStates,
  updateBackupState,
} from './repository.ts'
import { createSyncContext, type SyncContext } from './syncContext.ts'

/** Collects a burst of edits into one request. */
const CHANGE_DELAY_MS = 1500
const RECORD_TABLE_NAMES = Object.values(RECORD_TABLES).map(getTableName)

export type SyncPhase = 'pulling' | 'pushing' | 'uploadingAudio'

interface SyncState {
  progress: { phase: SyncPhase; fraction: number } | null
  /** Why the last sync failed, while a retry is pending. */
  error: unknown
}

class SyncInterruptedError extends Error {}

/** An upload that will not resume must not keep the audio from being removed from the phone. */
async function abandonUploads(scope: Scope): Promise<void> {
  const rows = await listRecordingSizes(scope, eq(recordings.backupState, 'uploading'))
  await setRecordingStates(
    scope,
    rows.map((row) => row.id),
    'local'
  )
}

export function startBackup(core: AppCore) {
  const { database, deviceState, session, settings } = core
  const store = createStore<SyncState>(() => ({ progress: null, error: null }))
  const restoreResolvers: (() => void)[] = []
  let changeTimer: ReturnType<typeof setTimeout> | undefined
  let hasAppliedDeferredEntries = false
  let isBackupRequested = false
  let hasNewRequest = false

  const isBackupEnabled = () => isBackupRequested || settings.getSettings().autoBackup
  const reportProgress = (phase: SyncPhase, fraction: number) =>
    store.setState({ progress: { phase, fraction } })
  const pullRecords = (context: SyncContext) =>
    pullChanges(context, (fraction) => reportProgress('pulling', fraction))

  async function backUpData(context: SyncContext): Promise<void> {
    const hasLostChange = await pushChanges(
      context,
      await listSendableChanges(context),
      (fraction) => {
        if (!isBackupEnabled()) throw new SyncInterruptedError()
        reportProgress('pushing', fraction)
      }
    )
    if (hasLostChange) await pullRecords(context)
    let chunkCount = 0
    await backUpAudio(context, (fraction) => {
      // New edits go ahead of a long upload, which still advances by one chunk in each sync.
      if (!isBackupEnabled() || (chunkCount++ > 0 && hasNewRequest))
        throw new SyncInterruptedError()
      reportProgress('uploadingAudio', fraction)
    })
    await context.database.write((scope) =>
      updateBackupState(scope, { lastBackupAt: new Date(scope.serverAdjustedNowMs).toISOString() })
    )
    if (!hasNewRequest) isBackupRequested = false
  }

  async function syncAccount(context: SyncContext): Promise<void> {
    if (!hasAppliedDeferredEntries) await applyDeferredEntries(context)
    hasAppliedDeferredEntries = true
    const servedResolvers = restoreResolvers.splice(0)
    const isRestoring = (await context.database.read(findBackupState))?.isRestoring
    if (isRestoring || isBackupEnabled()) await pullRecords(context)
    if (isRestoring) {
      await refreshSyncedStates(context)
      // A restore that was requested during the pull needs a pull of its own.
      await context.database.write((scope) =>
        updateBackupState(scope, { isRestoring: restoreResolvers.length > 0 })
      )
      servedResolvers.forEach((resolve) => resolve())
    }
    // The pull may have brought the setting that turns automatic backup off.
    if (isBackupEnabled()) return backUpData(context)
    await context.database.write(abandonUploads)
    // A deleted recording leaves the backup even when automatic backup is off.
    if (await pushChanges(context, await listRecordingDeletions(context), () => {}))
      await pullRecords(context)
  }

  const loop = createRetryLoop(
    async () => {
      hasNewRequest = false
      try {
        if (session.store.getState().status === 'signedIn' && deviceState.getState().isOnline) {
          await syncAccount(createSyncContext(core))
        }
      } catch (error) {
        if (error instanceof SyncInterruptedError) return 0
        throw error
      }
      store.setState({ progress: null, error: null })
      return null
    },
    (error) => store.setState({ progress: null, error })
  )

  function requestSync(): Promise<void> {
    clearTimeout(changeTimer)
    changeTimer = undefined
    hasNewRequest = true
    return loop.requestRun()
  }

  function scheduleSync(): void {
    changeTimer ??= setTimeout(requestSync, CHANGE_DELAY_MS)
  }

  /** Rejects when the first attempt fails. The request then stays in force and is retried. */
  async function runRequestedSync(): Promise<void> {
    await session.completeAdoption()
    await requestSync()
    const { status, account } = session.store.getState()
    if (store.getState().error) throw store.getState().error
    if (status !== 'signedIn') throw createSignedOutError(account?.id)
    if (!deviceState.getState().isOnline) throw new NetworkError('The device is offline')
  }

  database.subscribe((tableNames) => {
    const hasEdit = RECORD_TABLE_NAMES.some((name) => tableNames.has(name))
    if (hasEdit && tableNames.has(getTableName(backupOutbox))) scheduleSync()
  })
  settings.store.subscribe(scheduleSync)
  session.store.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) isBackupRequested = false
  })
  core.subscribeToReconnect(requestSync)
  void requestSync()

  return {
    store,
    downloadAudio: createAudioDownloader(core),

    async backUpNow(): Promise<void> {
      await database.write(clearRefusals)
      isBackupRequested = hasNewRequest = true
      await runRequestedSync()
    },

    /** Merges the backup's records into this phone. Audio stays on the server until it is played. */
    async restoreBackup(): Promise<void> {
      await database.write((scope) => updateBackupState(scope, { isRestoring: true }))
      // The sync goes on to upload, which the restore does not wait for.
      await Promise.race([
        new Promise<void>((resolve) => restoreResolvers.push(resolve)),
        runRequestedSync(),
      ])
    },
  }
}
