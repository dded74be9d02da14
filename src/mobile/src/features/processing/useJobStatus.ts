import type { Recording, RecordingStatus } from '@tadween/domain/records/recording.ts'
import { useStore } from 'zustand'
import { NetworkError } from '#src/api/errors.ts'
import { useApp } from '#src/app/AppContext.ts'
import { useIsOnline } from '#src/app/deviceState.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { listActiveJobs, type JobKind } from './jobOutbox.ts'
import type { JobProgress } from './outboxSender.ts'

export interface JobStatus extends JobProgress {
  kind: JobKind
  /** What the job is waiting for before the app can send or poll it. */
  blocker: 'connection' | 'signIn' | 'error' | null
  error: unknown
}

export type DisplayStatus = RecordingStatus | 'waiting'

/** Null when the recording has no job that is waiting or running. */
export function useJobStatus(recordingId: string): JobStatus | null {
  const { processing, session } = useApp()
  const activeJobs = useDatabaseQuery(['activeJobs'], listActiveJobs).data
  const { progress, error } = useStore(processing.store, (state) => state[recordingId]) ?? {}
  const canSendRequests = useStore(session.store, (state) => state.canSendRequests)
  const isOnline = useIsOnline()
  const kind = activeJobs?.find((job) => job.recordingId === recordingId)?.jobKind
  if (!kind) return null

  function getBlocker(): JobStatus['blocker'] {
    if (!isOnline || error instanceof NetworkError) return 'connection'
    if (!canSendRequests) return 'signIn'
    return error ? 'error' : null
  }
  return { phase: 'queued', fraction: 0, ...progress, kind, blocker: getBlocker(), error }
}

export function useDisplayStatus(recording: Recording): DisplayStatus {
  const jobStatus = useJobStatus(recording.id)
  if (jobStatus) return jobStatus.blocker === 'connection' ? 'waiting' : 'processing'
  // The job belongs to another device, which may be lost, so this one may process the recording too.
  return recording.status === 'processing' ? 'recorded' : recording.status
}
