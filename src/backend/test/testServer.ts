import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createServer } from '#src/createServer.ts'
import { DEFAULT_USAGE_LIMITS, type ServerDependencies } from '#src/dependencies.ts'
import { getGuestOwnerId, hashDeviceId } from '#src/http/caller.ts'
import { createLogger } from '#src/logger.ts'
import type { Transcriber } from '#src/pipeline/Transcriber.ts'
import {
  DEFAULT_WORKER_OPTIONS,
  type WorkerDependencies,
  type WorkerOptions,
} from '#src/worker/context.ts'
import { createWorker, type RunningWorker } from '#src/worker/createWorker.ts'
import { collectMail } from './accounts.ts'
import { ApiClient } from './ApiClient.ts'
import { fakeAnalyzer } from './fakeAnalyzer.ts'
import { fakeTranscriber } from './fakeTranscriber.ts'
import { createTestDatabase, executeSql } from './postgres.ts'

type Storage = Pick<ServerDependencies, 'databaseUrl' | 'mediaDirectory'>

export interface TestServerOptions extends Partial<ServerDependencies> {
  transcriber?: Transcriber
  workerOptions?: Partial<WorkerOptions>
  /** With 0, jobs stay queued until `startWorker` is called. Defaults to 1. */
  workerCount?: number
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

export async function createTestStorage(): Promise<Storage & { remove(): Promise<void> }> {
  const { databaseUrl, drop } = await createTestDatabase()
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'tadween-media-'))
  return {
    databaseUrl,
    mediaDirectory,
    async remove() {
      await Promise.all([drop(), rm(mediaDirectory, { recursive: true, force: true })])
    },
  }
}

/** Dependencies for `createServer` and `createWorker`: the fake AI on a free loopback port. */
export function createTestDependencies(
  options: TestServerOptions & Storage
): ServerDependencies & WorkerDependencies {
  return {
    host: '127.0.0.1',
    port: 0,
    trustedProxies: [],
    // Test files run in parallel, and PostgreSQL allows 100 connections by default.
    databasePoolSize: 3,
    usageLimits: { ...DEFAULT_USAGE_LIMITS, newDevicesPerAddress: 1_000_000 },
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    getCurrentTime: () => new Date(),
    sendMail: collectMail,
    storeVerifiers: {},
    analyzer: fakeAnalyzer,
    transcriber: fakeTranscriber,
    ...options,
    options: { ...DEFAULT_WORKER_OPTIONS, ...options.workerOptions },
  }
}

/** Adds minutes to the allowance of a guest's device or of an account. */
export async function grantMinutes(
  databaseUrl: string,
  owner: { deviceId: string } | { accountId: string },
  extraMin = 1_000_000
): Promise<void> {
  const ownerId =
    'accountId' in owner ? owner.accountId : getGuestOwnerId(hashDeviceId(owner.deviceId))
  await executeSql(
    databaseUrl,
    'insert into allowance_grants values ($1, $2) on conflict (owner_id) do update set extra_min = $2',
    [ownerId, extraMin]
  )
}

/** Starts the API and a worker in this process, on a new database and media directory. */
export async function startTestServer(options: TestServerOptions = {}) {
  const storage = await createTestStorage()
  const dependencies = createTestDependencies({ ...storage, ...options })
  const server = await createServer(dependencies)
  const baseUrl = `http://${dependencies.host}:${server.port}`
  const workers = new Set<RunningWorker>()

  async function startWorker(overrides: Partial<WorkerDependencies> = {}): Promise<RunningWorker> {
    const worker = await createWorker({ ...dependencies, ...overrides })
    workers.add(worker)
    return { close: async () => void (workers.delete(worker) && (await worker.close())) }
  }
  while (workers.size < (options.workerCount ?? 1)) await startWorker()

  return {
    baseUrl,
    context: server.context,
    startWorker,
    createClient: (deviceId?: string) => new ApiClient(baseUrl, deviceId),
    grantMinutes: grantMinutes.bind(null, dependencies.databaseUrl),
    /** Also closes the transcriber, and removes the database and the media directory. */
    async close() {
      await Promise.all([server.close(0), ...[...workers].map((worker) => worker.close())])
      await dependencies.transcriber.close()
      await storage.remove()
    },
  }
}
