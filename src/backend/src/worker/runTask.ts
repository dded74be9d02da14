import { once, type EventEmitter } from 'node:events'
import type { FailureCode } from '@tadween/domain/api/errors.ts'
import { eq } from 'drizzle-orm'
import { runTransaction } from '#src/db/database.ts'
import { failJob, lockJob } from '#src/features/jobs/lifecycle.ts'
import { jobs } from '#src/features/jobs/tables.ts'
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import type { LeasedTask, QueueName } from '#src/queue/TaskQueue.ts'
import { runAnalysisTask } from './analysisTask.ts'
import type { JobUpdate, TaskAttempt, TaskHandler, WorkerContext } from './context.ts'
import { labelSpeakers, planTranscription, transcribeChunk } from './transcriptionTasks.ts'

export const SHUTDOWN_EVENT = Symbol('shutdown')

const TASK_HANDLERS: Record<QueueName, TaskHandler> = {
  plan: planTranscription,
  transcribe: transcribeChunk,
  label_speakers: labelSpeakers,
  analyse: runAnalysisTask,
}

/** The worker is stopping, the job has ended or the lease is lost. It is not a failed attempt. */
class TaskInterruption extends Error {}

function getFailureCode({ queueName }: LeasedTask): FailureCode {
  return queueName === 'analyse' ? 'analysis_failed' : 'recognition_failed'
}

/** Renews the lease while the handler runs. It rejects on abort even if the handler hangs. */
async function runAttempt(
  context: WorkerContext,
  task: LeasedTask,
  job: TaskAttempt['job'],
  events: EventEmitter
): Promise<JobUpdate> {
  const { database, queue, logger } = context
  const { leaseDurationMs, stallTimeoutMs } = context.options
  const controller = new AbortController()
  const { signal } = controller
  const interruptAttempt = () => controller.abort(new TaskInterruption())

  function abortStalledAttempt(): void {
    const message = `The ${task.queueName} task made no progress for ${stallTimeoutMs} ms`
    controller.abort(new PipelineError(getFailureCode(task), message, { isRetryable: true }))
  }
  let stallTimer = setTimeout(abortStalledAttempt, stallTimeoutMs)
  function restartStallTimeout(): void {
    clearTimeout(stallTimer)
    stallTimer = setTimeout(abortStalledAttempt, stallTimeoutMs)
  }

  const heartbeatTimer = setInterval(() => {
    queue.renewLease(database, task, leaseDurationMs).then(
      (isHeld) => isHeld || interruptAttempt(),
      (error: unknown) => logger.warn({ error, jobId: job.id }, 'lease renewal failed')
    )
  }, leaseDurationMs / 6)
  events.on(job.id, interruptAttempt).on(SHUTDOWN_EVENT, interruptAttempt)

  const saveCheckpoint = (update: JobUpdate) =>
    runTransaction(database, async (transaction) => {
      const isUnfinished = (await lockJob(transaction, job))?.finishedAt === null
      const isHeld = await queue.renewLease(transaction, task, leaseDurationMs)
      if (!isUnfinished || !isHeld) interruptAttempt()
      signal.throwIfAborted()
      restartStallTimeout()
      await update(transaction)
    })

  try {
    const { payload, queueName } = task
    const attempt = { context, job, payload, signal, restartStallTimeout, saveCheckpoint }
    const abortRejection = once(signal, 'abort').then(() => Promise.reject(signal.reason))
    return await Promise.race([TASK_HANDLERS[queueName](attempt), abortRejection])
  } catch (error) {
    throw signal.aborted ? signal.reason : error
  } finally {
    // Stops whatever the handler left running, such as a checkpoint that it did not await.
    interruptAttempt()
    clearTimeout(stallTimer)
    clearInterval(heartbeatTimer)
    events.off(job.id, interruptAttempt).off(SHUTDOWN_EVENT, interruptAttempt)
  }
}

async function determineOutcome(
  context: WorkerContext,
  task: LeasedTask,
  job: TaskAttempt['job'],
  events: EventEmitter
): Promise<JobUpdate | 'retry' | 'requeue'> {
  const { maxAttemptCount } = context.options
  const attemptNumber = task.failedAttemptCount + 1
  try {
    if (attemptNumber > maxAttemptCount) {
      const message = `The ${task.queueName} task did not finish in ${maxAttemptCount} attempts`
      throw new PipelineError(getFailureCode(task), message)
    }
    return await runAttempt(context, task, job, events)
  } catch (error) {
    if (error instanceof TaskInterruption) return 'requeue'
    context.logger.warn({ error, ...task.payload, attemptNumber }, `${task.queueName} failed`)
    const failure =
      error instanceof PipelineError
        ? error
        : new PipelineError('internal_error', 'Internal worker error', { isRetryable: true })
    if (failure.isRetryable && attemptNumber < maxAttemptCount) return 'retry'
    return (transaction) => failJob(context, transaction, job, failure)
  }
}

/** When this rejects, the lease expires and the task is attempted again. */
export async function runTask(
  context: WorkerContext,
  task: LeasedTask,
  events: EventEmitter,
  shutdownSignal: AbortSignal
): Promise<void> {
  const { database, queue, logger } = context
  const startMs = performance.now()
  const [job] = await database.select().from(jobs).where(eq(jobs.id, task.payload.jobId))
  const outcome =
    job?.request && !shutdownSignal.aborted
      ? await determineOutcome(context, task, { ...job, request: job.request }, events)
      : 'requeue'

  await runTransaction(database, async (transaction) => {
    const isUnfinished = job && (await lockJob(transaction, job))?.finishedAt === null
    if (!isUnfinished) await queue.settleTask(transaction, task, 'complete')
    else if (typeof outcome === 'string') await queue.settleTask(transaction, task, outcome)
    else if (await queue.settleTask(transaction, task, 'complete')) await outcome(transaction)
  })
  const durationMs = Math.round(performance.now() - startMs)
  logger.info({ ...task.payload, queueName: task.queueName, durationMs }, 'task ended')
}
