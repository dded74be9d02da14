import { createMeetingAnalyzer } from '#src/ai/analysis/createMeetingAnalyzer.ts'
import {
  apiSettingsSchema,
  parseSettings,
  sharedSettingsSchema,
  workerSettingsSchema,
} from '#src/configuration.ts'
import type { ServerDependencies, SharedDependencies } from '#src/dependencies.ts'
import { createSmtpSender } from '#src/features/auth/mail.ts'
import { loadStoreVerifiers } from '#src/features/billing/settings.ts'
import { createLogger } from '#src/logger.ts'
import { createTranscriber } from '#src/pipeline/transcribe/createTranscriber.ts'
import { DEFAULT_WORKER_OPTIONS, type WorkerDependencies } from '#src/worker/context.ts'

export function createSharedDependencies(): SharedDependencies {
  const settings = parseSettings(sharedSettingsSchema)
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    analyzer: createMeetingAnalyzer(settings),
    logger: createLogger(settings.LOG_LEVEL),
    getCurrentTime: () => new Date(),
  }
}

export function createServerDependencies(shared: SharedDependencies): ServerDependencies {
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

export function createWorkerDependencies(shared: SharedDependencies): WorkerDependencies {
  const settings = parseSettings(workerSettingsSchema)
  return {
    ...shared,
    transcriber: createTranscriber(settings),
    options: { ...DEFAULT_WORKER_OPTIONS, analysisConcurrency: settings.ANALYSIS_CONCURRENCY },
  }
}
