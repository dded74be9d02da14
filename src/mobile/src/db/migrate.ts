import type { SqliteDriver } from '#src/platform/services/storage.ts'
import { MIGRATIONS } from './migrations/index.ts'

export async function runInTransaction<Result>(
  driver: SqliteDriver,
  callback: () => PromiseLike<Result>
): Promise<Result> {
  await driver.executeQuery('begin immediate', [])
  try {
    const result = await callback()
    await driver.executeQuery('commit', [])
    return result
  } catch (error) {
    // SQLite has already rolled back after SQLITE_FULL, and the second rollback must not hide that error.
    await driver.executeQuery('rollback', []).catch(() => {})
    throw error
  }
}

/** `PRAGMA user_version` holds the number of migrations applied. */
export async function migrateDatabase(driver: SqliteDriver): Promise<void> {
  const [versionRow] = await driver.executeQuery('pragma user_version', [])
  const appliedCount = Number(versionRow?.[0])
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue
    await runInTransaction(driver, async () => {
      for (const statement of statements) await driver.executeQuery(statement, [])
      await driver.executeQuery(`pragma user_version = ${index + 1}`, [])
    })
  }
}
