import { join } from 'node:path'
import { createTestStorage } from '../testServer.ts'
import { startServerProcess, type ProcessOptions, type ServerProcess } from './serverProcess.ts'
import { createTemporaryBundle } from '../temporaryBundle.ts'

export type Cluster = Awaited<ReturnType<typeof createCluster>>

/** A new database and media directory, on which any number of server processes can be started. */
export async function createCluster() {
  const bundle = await createTemporaryBundle(['test/faults/serverProcessEntry.ts'])
  const { databaseUrl, mediaDirectory, remove: removeStorage } = await createTestStorage()
  const processes: Promise<ServerProcess>[] = []
  return {
    databaseUrl,
    mediaDirectory,
    startProcess(role: ProcessOptions['role'], overrides: Partial<ProcessOptions> = {}) {
      const options = { role, databaseUrl, mediaDirectory, ...overrides }
      const started = startServerProcess(join(bundle.directory, 'serverProcessEntry.js'), options)
      processes.push(started)
      return started
    },
    async close() {
      await Promise.allSettled(processes.map(async (started) => (await started).kill()))
      await Promise.all([removeStorage(), bundle.remove()])
    },
  }
}
