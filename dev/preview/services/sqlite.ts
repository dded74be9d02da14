import type { SqliteDriver } from '@tadween/mobile/platform/services/storage.ts'
import { wrap } from 'comlink'
import { guardWrite } from '../storage/guardWrite.ts'

const ALLOCATING_STATEMENT = /^\s*(insert|update|replace)\b/i

const worker = wrap<SqliteDriver>(
  new Worker(new URL('../storage/sqliteWorker.ts', import.meta.url), { type: 'module' })
)

export const sqlite: SqliteDriver = {
  executeQuery(sql, params) {
    const executeInWorker = () => worker.executeQuery(sql, params)
    return ALLOCATING_STATEMENT.test(sql) ? guardWrite('full', executeInWorker) : executeInWorker()
  },
}
