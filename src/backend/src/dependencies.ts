import type { MeetingAnalyzer } from '#src/ai/analysis/MeetingAnalyzer.ts'
import type { Database } from '#src/db/database.ts'
import type { MailSender } from '#src/features/auth/mail.ts'
import type { StoreVerifiers } from '#src/features/billing/StoreVerifier.ts'
import type { Logger } from '#src/logger.ts'
import type { TaskQueue } from '#src/queue/TaskQueue.ts'

export interface UsageLimits {
  guestStorageBytes: number
  accountStorageBytes: number
  /** Guest device ids that may start uploading or processing from one address in a day. */
  newDevicesPerAddress: number
}

export const DEFAULT_USAGE_LIMITS: UsageLimits = {
  guestStorageBytes: 3 * 1024 ** 3,
  accountStorageBytes: 50 * 1024 ** 3,
  newDevicesPerAddress: 200,
}

/** What the API and the worker both need. */
export interface SharedDependencies {
  databaseUrl: string
  /** At least 2, which migration needs. Defaults to 10. */
  databasePoolSize?: number
  mediaDirectory: string
  analyzer: MeetingAnalyzer
  logger: Logger
  getCurrentTime(): Date
}

export interface ServerDependencies extends SharedDependencies {
  host: string
  /** 0 selects a free port. */
  port: number
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[]
  usageLimits: UsageLimits
  sendMail: MailSender
  storeVerifiers: StoreVerifiers
}

export interface Connections {
  database: Database
  queue: TaskQueue
}

export type SharedContext = SharedDependencies & Connections
export type ServerContext = ServerDependencies & Connections
