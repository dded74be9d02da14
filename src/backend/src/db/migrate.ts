import { fileURLToPath } from 'node:url'
import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { acquireLock, runTransaction, type Database } from './database.ts'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url))

/** Runs `installQueue` under the same lock, which serialises concurrent start-ups. */
export async function migrateDatabase(
  database: Database,
  installQueue: () => Promise<void>
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`set local idle_in_transaction_session_timeout = 0`)
    await acquireLock(transaction, 'migration')
    await migrate(drizzle(database.$client), { migrationsFolder: MIGRATIONS_DIRECTORY })
    await installQueue()
  })
}
