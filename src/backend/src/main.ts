import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { createMeetingAnalyzer } from '#src/ai/analysis/createMeetingAnalyzer.ts'
import {
  apiSettingsSchema,
  parseSettings,
  sharedSettingsSchema,
  workerSettingsSchema,
} from '#src/configuration.ts'
import { attributeFailure, ConfigurationError } from '#src/ConfigurationError.ts'
import { createServer } from '#src/createServer.ts'
import type { ServerDependencies, SharedDependencies } from '#src/dependencies.ts'
import { createSmtpSender } from '#src/features/auth/mail.ts'
import { loadStoreVerifiers } from '#src/features/billing/settings.ts'
import { createLogger } from '#src/logger.ts'
import { createTranscriber } from '#src/pipeline/transcribe/createTranscriber.ts'
import { DEFAULT_WORKER_OPTIONS, type WorkerDependencies } from '#src/worker/context.ts'
import { createWorker } from '#src/worker/createWorker.ts'

function createServerDependencies(shared: SharedDependencies): ServerDependencies {
  const settings = parseSettings(apiSettingsSchema)
  return {
    ...shared,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    sendMail: createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    storeVerifiers: loadStoreVerifiers(),
    usageLimits: {
      guestStorageBytes: settings.GUEST_STORAGE_BYTES,
      accountStorageBytes: settings.ACCOUNT_STORAGE_BYTES,
      newDevicesPerAddress: settings.NEW_DEVICES_PER_ADDRESS,
    },
  }
}

function createWorkerDependencies(shared: SharedDependencies): WorkerDependencies {
  const settings = parseSettings(workerSettingsSchema)
  return {
    ...shared,
    transcriber: createTranscriber(settings),
    options: { ...DEFAULT_WORKER_OPTIONS, analysisConcurrency: settings.ANALYSIS_CONCURRENCY },
  }
}

async function runUntilSignal(): Promise<void> {
  const settings = parseSettings(sharedSettingsSchema)
  const logger = createLogger(settings.LOG_LEVEL)
  const shared: SharedDependencies = {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    analyzer: createMeetingAnalyzer(settings),
    logger,
    getCurrentTime: () => new Date(),
  }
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
