import { execFile } from 'node:child_process'
import { constants, getPriority, setPriority } from 'node:os'
import { promisify } from 'node:util'
import { parseSettings, sharedSettingsSchema } from '#src/configuration.ts'
import { attributeFailure, ConfigurationError } from '#src/ConfigurationError.ts'
import {
  createServerDependencies,
  createSharedDependencies,
  createWorkerDependencies,
} from '#src/createDependencies.ts'
import { createServer } from '#src/createServer.ts'
import { createWorker } from '#src/worker/createWorker.ts'

async function runUntilSignal(): Promise<void> {
  const settings = parseSettings(sharedSettingsSchema)
  // The speech process inherits this, and so yields to an API or database on the same machine.
  if (settings.ROLE === 'worker') {
    setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))
  }
  const shared = createSharedDependencies()
  const { logger } = shared
  const serverDependencies = settings.ROLE === 'worker' ? null : createServerDependencies(shared)
  const workerDependencies = settings.ROLE === 'api' ? null : createWorkerDependencies(shared)
  await attributeFailure('PATH', promisify(execFile)('ffmpeg', ['-version']))
  const server = serverDependencies && (await createServer(serverDependencies))
  const worker = workerDependencies && (await createWorker(workerDependencies))

  // Node's own report would print the error's message, which may quote a transcript.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception')
    process.exit(1)
  })
  const signal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  logger.info({ role: settings.ROLE, port: server?.port }, 'started')
  logger.info({ signal: await signal }, 'stopping')
  await Promise.all([server?.close(), worker?.close()])
  await workerDependencies?.transcriber.close()
}

try {
  await runUntilSignal()
  // A model download would otherwise keep the process alive. It resumes at the next start.
  process.exit(0)
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error
  console.error(`Tadween cannot start. See docs/configuration.md.\n${error.message}`)
  process.exit(1)
}
