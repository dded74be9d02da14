import { sql } from 'drizzle-orm'
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from '#src/logger.ts'

/** The pool or a transaction. */
export type QueryExecutor = Omit<NodePgDatabase, 'transaction'>
export type Database = QueryExecutor & { $client: pg.Pool }
export type Transaction = QueryExecutor & { $client: pg.PoolClient }

export const CONNECTION_OPTIONS = {
  application_name: 'tadween',
  connectionTimeoutMillis: 30_000,
  // A frozen or unreachable process must not keep its locks.
  idle_in_transaction_session_timeout: 30_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
} satisfies pg.ClientConfig

export function openDatabase(databaseUrl: string, logger: Logger, poolSize?: number): Database {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, connectionString: databaseUrl, max: poolSize })
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'))
  // A checked-out client emits `error` besides rejecting its query. Unhandled, it ends the process.
  pool.on('connect', (client) => client.on('error', () => {}))
  return drizzle(pool)
}

/**
 * Unlike Drizzle's pool transaction, this exposes the client, which the queue needs, and releases
 * it when `BEGIN` fails.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect()
  try {
    return await drizzle(client).transaction((transaction) =>
      operation(Object.assign(transaction, { $client: client }))
    )
  } finally {
    client.release()
  }
}

/** Holds an advisory lock on `key` until the transaction ends. */
export async function acquireLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
}
