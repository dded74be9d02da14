import { getTableName } from 'drizzle-orm'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import pLimit from 'p-limit'
import type { Unsubscribe } from '#src/platform/services/device.ts'
import type { SqliteDriver } from '#src/platform/services/storage.ts'
import { migrateDatabase, runInTransaction } from './migrate.ts'
import { activeOwner } from './schema.ts'

export const GUEST_OWNER_ID = 'guest'

const READ_TABLE = /\b(?:from|join) "(\w+)"/g
const WRITTEN_TABLE = /^(?:insert into|update|delete from) "(\w+)"/g
const ACTIVE_OWNER_TABLE = getTableName(activeOwner)

/** What every repository function receives. Queries must filter by `ownerId`. */
export interface Scope {
  orm: Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>
  ownerId: string
  /** The device's time, corrected by its last known offset from the server's. */
  serverAdjustedNowMs: number
}

/** Callbacks run one at a time, so calling `read` or `write` inside one of them deadlocks. */
export interface Database {
  /** Adds the tables that the callback reads to `tableNames`. */
  read<Result>(
    callback: (scope: Scope) => PromiseLike<Result>,
    tableNames?: Set<string>
  ): Promise<Result>
  /** Runs the callback in one transaction. */
  write<Result>(callback: (scope: Scope) => PromiseLike<Result>): Promise<Result>
  /** `listener` receives the names of the tables that each committed transaction wrote. */
  subscribe(listener: (tableNames: ReadonlySet<string>) => void): Unsubscribe
}

export async function openDatabase(
  driver: SqliteDriver,
  getServerAdjustedNowMs: () => number = () => Date.now()
): Promise<Database> {
  const runExclusive = pLimit(1)
  const listeners = new Set<(tableNames: ReadonlySet<string>) => void>()

  function createOrm(tablePattern: RegExp, tableNames: Set<string>) {
    return drizzle(
      async (sql, params, method) => {
        for (const [, tableName = ''] of sql.matchAll(tablePattern)) tableNames.add(tableName)
        const rows = await driver.executeQuery(sql, params)
        // Drizzle expects `undefined` for a `get` that finds no row, although its type excludes that.
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
      },
      // The proxy driver reads `casing` only from its third argument.
      undefined,
      { casing: 'snake_case' }
    )
  }

  async function loadOwnerId(): Promise<string> {
    const row = await createOrm(READ_TABLE, new Set()).select().from(activeOwner).get()
    return row?.accountId ?? GUEST_OWNER_ID
  }

  await migrateDatabase(driver)
  let ownerId = await loadOwnerId()

  function createScope(tablePattern: RegExp, tableNames: Set<string>): Scope {
    return {
      orm: createOrm(tablePattern, tableNames),
      ownerId,
      serverAdjustedNowMs: getServerAdjustedNowMs(),
    }
  }

  return {
    read: (callback, tableNames = new Set()) =>
      runExclusive(async () =>
        callback(createScope(READ_TABLE, tableNames.add(ACTIVE_OWNER_TABLE)))
      ),

    async write(callback) {
      const tableNames = new Set<string>()
      const result = await runExclusive(async () => {
        const value = await runInTransaction(driver, () =>
          callback(createScope(WRITTEN_TABLE, tableNames))
        )
        if (tableNames.has(ACTIVE_OWNER_TABLE)) ownerId = await loadOwnerId()
        return value
      })
      if (tableNames.size > 0) listeners.forEach((listener) => listener(tableNames))
      return result
    },

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
