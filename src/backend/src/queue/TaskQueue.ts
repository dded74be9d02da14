import { randomUUID } from 'node:crypto'
import { eq, lt, sql } from 'drizzle-orm'
import PgBoss from 'pg-boss'
import {
  runTransaction,
  type Database,
  type QueryExecutor,
  type Transaction,
} from '#src/db/database.ts'
import { taskLeases } from './tables.ts'

export const QUEUE_NAMES = ['plan', 'transcribe', 'label_speakers', 'analyse'] as const
export const NOTIFICATION_CHANNEL = 'tadween_queue'

export type QueueName = (typeof QUEUE_NAMES)[number]

export interface TaskPayload {
  jobId: string
  chunkIndex?: number
}

export interface LeasedTask {
  id: string
  leaseId: string
  queueName: QueueName
  payload: TaskPayload
  failedAttemptCount: number
}

/** The worker counts attempts and enforces timeouts, so pg-boss's own limits are set too high to trigger. */
const TASK_OPTIONS = {
  retryLimit: 1000,
  retryBackoff: true,
  expireInHours: 23,
  retentionDays: 36_500,
}

function toQueueConnection({ $client }: Database | Transaction): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) }
}

function getExpiry(leaseDurationMs: number) {
  return sql`now() + ${leaseDurationMs} * interval '1 millisecond'`
}

/**
 * pg-boss with leases. Version 10 has no heartbeat, so on its own it cannot tell a killed worker
 * from a slow model, and it lets a superseded attempt complete a task.
 */
export class TaskQueue {
  readonly #database: Database
  readonly #boss: PgBoss

  constructor(database: Database) {
    this.#database = database
    this.#boss = new PgBoss({ db: toQueueConnection(database), supervise: false, schedule: false })
  }

  async install(): Promise<void> {
    await this.#boss.start()
    for (const queueName of QUEUE_NAMES) await this.#boss.createQueue(queueName)
  }

  async enqueue(
    transaction: Transaction,
    queueName: QueueName,
    payload: TaskPayload
  ): Promise<void> {
    const db = toQueueConnection(transaction)
    await this.#boss.send(queueName, payload, { ...TASK_OPTIONS, db })
    await this.notifyWorkers(transaction, queueName)
  }

  /** `message` is the name of a queue with new work, or the id of a job that has ended. */
  async notifyWorkers(transaction: Transaction, message: string): Promise<void> {
    await transaction.execute(sql`select pg_notify(${NOTIFICATION_CHANNEL}, ${message})`)
  }

  async acquireTask(queueName: QueueName, leaseDurationMs: number): Promise<LeasedTask | null> {
    return runTransaction(this.#database, async (transaction) => {
      const db = toQueueConnection(transaction)
      const [task] = await this.#boss.fetch<TaskPayload>(queueName, { includeMetadata: true, db })
      if (!task) return null
      const leaseId = randomUUID()
      await transaction
        .insert(taskLeases)
        .values({ id: leaseId, queueName, taskId: task.id, expiresAt: getExpiry(leaseDurationMs) })
      const { id, data: payload, retryCount: failedAttemptCount } = task
      return { id, leaseId, queueName, payload, failedAttemptCount }
    })
  }

  /** Returns false when the lease expired and the task went back to the queue. */
  async renewLease(
    executor: QueryExecutor,
    task: LeasedTask,
    leaseDurationMs: number
  ): Promise<boolean> {
    const { rowCount } = await executor
      .update(taskLeases)
      .set({ expiresAt: getExpiry(leaseDurationMs) })
      .where(eq(taskLeases.id, task.leaseId))
    return rowCount === 1
  }

  /**
   * `retry` counts a failed attempt and backs off; `requeue` does neither. Returns false, having
   * changed nothing, when the lease is no longer held.
   */
  async settleTask(
    transaction: Transaction,
    task: LeasedTask,
    outcome: 'complete' | 'retry' | 'requeue'
  ): Promise<boolean> {
    const { rowCount } = await transaction.delete(taskLeases).where(eq(taskLeases.id, task.leaseId))
    if (rowCount === 0) return false
    const options = { db: toQueueConnection(transaction) }
    if (outcome === 'retry') await this.#boss.fail(task.queueName, task.id, {}, options)
    else await this.#boss.complete(task.queueName, task.id, {}, options)
    if (outcome === 'requeue') {
      await this.enqueue(transaction, task.queueName, task.payload)
    }
    return true
  }

  /** Returns the tasks of dead workers to their queues. */
  async recoverExpiredLeases(): Promise<number> {
    return runTransaction(this.#database, async (transaction) => {
      const leases = await transaction
        .delete(taskLeases)
        .where(lt(taskLeases.expiresAt, sql`now()`))
        .returning()
      for (const { queueName, taskId } of leases) {
        await this.#boss.fail(queueName, taskId, {}, { db: toQueueConnection(transaction) })
      }
      return leases.length
    })
  }

  async deleteFinishedTasks(): Promise<void> {
    await this.#boss.maintain()
  }
}
