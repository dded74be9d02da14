import { access, constants, mkdir } from 'node:fs/promises'
import { attributeFailure } from '#src/ConfigurationError.ts'
import { openDatabase } from '#src/db/database.ts'
import { migrateDatabase } from '#src/db/migrate.ts'
import type { Connections, SharedDependencies } from '#src/dependencies.ts'
import { TaskQueue } from '#src/queue/TaskQueue.ts'

async function prepareDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 })
  await access(directory, constants.W_OK)
}

/** Prepares the media directory, the database and the queue. End with `database.$client.end()`. */
export async function openConnections(dependencies: SharedDependencies): Promise<Connections> {
  await attributeFailure('MEDIA_DIRECTORY', prepareDirectory(dependencies.mediaDirectory))
  const { databaseUrl, logger, databasePoolSize } = dependencies
  const database = openDatabase(databaseUrl, logger, databasePoolSize)
  const queue = new TaskQueue(database)
  try {
    await attributeFailure('DATABASE_URL', database.$client.query('select'))
    await migrateDatabase(database, () => queue.install())
  } catch (error) {
    await database.$client.end()
    throw error
  }
  return { database, queue }
}
