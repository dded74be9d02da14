import { EventEmitter, once, setMaxListeners } from 'node:events'
import { setTimeout as delay } from 'node:timers/promises'
import { openConnections } from '#src/connections.ts'
import { QUEUE_NAMES, type QueueName } from '#src/queue/TaskQueue.ts'
import type { WorkerDependencies } from './context.ts'
import { forwardNotifications } from './forwardNotifications.ts'
import { runTask, SHUTDOWN_EVENT } from './runTask.ts'
import { SWEEP_INTERVAL_MS, sweepExpiredData } from './sweepExpiredData.ts'

/** New work wakes the worker by notification. Polling finds only retries and expired leases. */
const POLL_INTERVAL_MS = 1000

export interface RunningWorker {
  /** Returns running tasks to the queue at once. The caller closes the transcriber afterwards. */
  close(): Promise<void>
}

/** Migrates the database and runs jobs. Any number of workers may share the database. */
export async function createWorker(dependencies: WorkerDependencies): Promise<RunningWorker> {
  const context = { ...dependencies, ...(await openConnections(dependencies)) }
  const { queue, logger, options } = context
  const events = new EventEmitter()
  const shutdown = new AbortController()
  const { signal } = shutdown
  setMaxListeners(0, events, signal)

  async function repeatUntilShutdown(intervalMs: number, operation: () => Promise<void>) {
    while (!signal.aborted) {
      let delayMs = intervalMs
      try {
        await operation()
      } catch (error) {
        if (!signal.aborted) logger.error({ error }, 'worker operation failed')
        delayMs ||= POLL_INTERVAL_MS
      }
      if (delayMs > 0) await delay(delayMs, undefined, { signal }).catch(() => {})
    }
  }

  async function consumeNextTask(queueName: QueueName): Promise<void> {
    // Subscribing first keeps a notification that arrives during the query.
    const notification = once(events, queueName)
    const task = await queue.acquireTask(queueName, options.leaseDurationMs)
    await (task ? runTask(context, task, events, signal) : notification)
  }

  function wakeConsumers(): void {
    for (const queueName of QUEUE_NAMES) events.emit(queueName)
  }

  const consumerCounts: Record<QueueName, number> = {
    plan: 2,
    transcribe: options.transcriptionConcurrency,
    label_speakers: 2,
    analyse: options.analysisConcurrency,
  }
  const loops = [
    repeatUntilShutdown(0, () => forwardNotifications(context.databaseUrl, events, signal)),
    repeatUntilShutdown(SWEEP_INTERVAL_MS, () => sweepExpiredData(context)),
    repeatUntilShutdown(POLL_INTERVAL_MS, async () => {
      const taskCount = await queue.recoverExpiredLeases()
      if (taskCount > 0) logger.warn({ taskCount }, 'tasks with expired leases requeued')
      wakeConsumers()
    }),
    ...QUEUE_NAMES.flatMap((queueName) =>
      Array.from({ length: consumerCounts[queueName] }, () =>
        repeatUntilShutdown(0, () => consumeNextTask(queueName))
      )
    ),
  ]
  context.transcriber
    .prepareModels()
    .catch((error: unknown) => signal.aborted || logger.error({ error }, 'model loading failed'))

  return {
    async close() {
      shutdown.abort()
      events.emit(SHUTDOWN_EVENT)
      wakeConsumers()
      await Promise.all(loops)
      await context.database.$client.end()
    },
  }
}
