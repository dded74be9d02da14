import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import { computeChargeMin } from '@tadween/domain/rules/allowance.ts'
import { getTableName } from 'drizzle-orm'
import { createStore } from 'zustand'
import { createRetryLoop, type RetryLoop } from '#src/api/retryLoop.ts'
import type { AppCore } from '#src/app/core.ts'
import { findRecord, saveRecord } from '#src/db/records.ts'
import { activeOwner, jobOutbox } from '#src/db/schema.ts'
import { findNextOutboxRow, listOutboxRecordingIds, queueJobCancellation } from './jobOutbox.ts'
import { queueAudioJob, queueRerun, queueTranslation } from './jobRequests.ts'
import { sendOutboxRow, type JobProgress } from './outboxSender.ts'

const POLL_INTERVAL_MS = 2000
/** The first polls come sooner, because a re-run often takes a fraction of a second. */
const FIRST_POLL_DELAY_MS = 250
const WATCHED_TABLE_NAMES = [jobOutbox, activeOwner].map(getTableName)

interface SendState {
  progress?: JobProgress
  /** Why the last attempt failed, while a retry is pending. */
  error?: unknown
}

/** Drains the job outbox. Each recording has its own loop, so that none waits behind another. */
export function startProcessing(core: AppCore) {
  const { database, settings, deviceState, session, entitlement } = core
  const store = createStore<Record<string, SendState | undefined>>(() => ({}))
  const loops = new Map<string, RetryLoop>()

  function createOutboxLoop(recordingId: string): RetryLoop {
    const getState = () => store.getState()[recordingId]
    const setState = (state: SendState | undefined) => store.setState({ [recordingId]: state })
    let pollCount = 0

    async function sendNextRow(): Promise<number | null> {
      const row = await database.read((scope) => findNextOutboxRow(scope, recordingId))
      if (row?.operation !== 'poll') setState(row && { error: getState()?.error })
      if (!row || !deviceState.getState().isOnline || !session.store.getState().canSendRequests)
        return null

      const knownSegments = getState()?.progress?.segments ?? []
      const hasAdvanced = await sendOutboxRow({
        core,
        row,
        knownSegments,
        onProgress: (progress) => setState({ progress }),
      })
      if (!hasAdvanced) return Math.min(POLL_INTERVAL_MS, FIRST_POLL_DELAY_MS * 2 ** pollCount++)
      pollCount = 0
      if (row.jobKind === 'audio' && row.operation !== 'acknowledge')
        void entitlement.refreshValue()
      return 0
    }

    return createRetryLoop(sendNextRow, (error) => setState({ ...getState(), error }))
  }

  async function resumeSending(): Promise<void> {
    for (const recordingId of await database.read(listOutboxRecordingIds)) {
      const loop = loops.get(recordingId) ?? createOutboxLoop(recordingId)
      loops.set(recordingId, loop)
      void loop.requestRun()
    }
  }

  function cancelJobs(recordingId: string): Promise<void> {
    const hasStarted = store.getState()[recordingId]?.progress?.phase === 'running'
    return database.write(async (scope) => {
      await queueJobCancellation(scope, recordingId)
      const recording = await findRecord(scope, 'recording', recordingId)
      if (recording?.status !== 'processing') return
      // The server keeps the charge once transcription has started, and then never charges again.
      const minutesCharged = hasStarted
        ? computeChargeMin(recording.durationSec)
        : recording.minutesCharged
      await saveRecord(scope, 'recording', {
        ...recording,
        status: 'recorded',
        failReason: 'cancelled',
        minutesCharged,
      })
    })
  }

  database.subscribe((tableNames) => {
    if (WATCHED_TABLE_NAMES.some((tableName) => tableNames.has(tableName))) void resumeSending()
  })
  core.subscribeToReconnect(resumeSending)
  void resumeSending()

  return {
    store,
    enqueueAudioJob: (recordingId: string) =>
      database.write((scope) => queueAudioJob(scope, recordingId, settings.getSettings())),
    enqueueRerun: (recordingId: string) =>
      database.write((scope) => queueRerun(scope, recordingId, settings.getSettings())),
    enqueueTranslation: (minutes: Minutes) =>
      database.write((scope) => queueTranslation(scope, minutes, settings.getSettings())),
    cancelJobs,
    resumeSending,
  }
}
