import type { Transaction } from '#src/db/database.ts'
import type { Connections, SharedDependencies } from '#src/dependencies.ts'
import type { JobRow } from '#src/features/jobs/tables.ts'
import type { Transcriber } from '#src/pipeline/Transcriber.ts'
import type { TaskPayload } from '#src/queue/TaskQueue.ts'

export interface WorkerOptions {
  /** Chunks that this worker hands to its transcriber at once. */
  transcriptionConcurrency: number
  /** Jobs that this worker analyses at once. */
  analysisConcurrency: number
  /** How long after a worker dies its tasks return to the queue. */
  leaseDurationMs: number
  /** An attempt that reports no progress for this long is abandoned. */
  stallTimeoutMs: number
  maxAttemptCount: number
}

export const DEFAULT_WORKER_OPTIONS: WorkerOptions = {
  transcriptionConcurrency: 1,
  analysisConcurrency: 4,
  leaseDurationMs: 30_000,
  stallTimeoutMs: 60 * 60_000,
  maxAttemptCount: 4,
}

export interface WorkerDependencies extends SharedDependencies {
  transcriber: Transcriber
  options: WorkerOptions
}

export type WorkerContext = WorkerDependencies & Connections

/** Runs under the job's lock, and only while the job is unfinished. */
export type JobUpdate = (transaction: Transaction) => Promise<void>

/** One attempt at a queue task. */
export interface TaskAttempt {
  context: WorkerContext
  job: JobRow & { request: NonNullable<JobRow['request']> }
  payload: TaskPayload
  signal: AbortSignal
  restartStallTimeout(): void
  /** Stores progress and restarts the stall timeout. Rejects once the attempt has been aborted. */
  saveCheckpoint(update: JobUpdate): Promise<void>
}

/** The returned update commits in one transaction with the completion of the task. */
export type TaskHandler = (attempt: TaskAttempt) => Promise<JobUpdate>
