import initializeSqlite from '@sqlite.org/sqlite-wasm'

let sqlitePromise

/** A `SqliteDriver` on a new in-memory database. */
export async function createMemorySqliteDriver() {
  const sqlite = await (sqlitePromise ??= initializeSqlite())
  const connection = new sqlite.oo1.DB(':memory:')
  return {
    async executeQuery(sql, params) {
      return connection.exec({ sql, bind: params, rowMode: 'array', returnValue: 'resultRows' })
    },
  }
}
