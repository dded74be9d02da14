import initializeSqlite from '@sqlite.org/sqlite-wasm'
import type { SqliteDriver } from '#src/platform/services/storage.ts'

let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined

/** A `SqliteDriver` on an in-memory database: a new one, or a copy of the file in `fileBytes`. */
export async function createMemorySqliteDriver(fileBytes?: Uint8Array): Promise<SqliteDriver> {
  const sqlite = await (sqlitePromise ??= initializeSqlite())
  const fileName = fileBytes ? `/${crypto.randomUUID()}.sqlite` : ':memory:'
  if (fileBytes) sqlite.capi.sqlite3_js_posix_create_file(fileName, new Uint8Array(fileBytes))
  const connection = new sqlite.oo1.DB(fileName)
  return {
    async executeQuery(sql, params) {
      return connection.exec({ sql, bind: params, rowMode: 'array', returnValue: 'resultRows' })
    },
  }
}
