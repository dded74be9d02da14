import { isIPv6 } from 'node:net'
import { apiSettingsSchema, parseSettings } from '@tadween/backend/configuration.ts'
import {
  createServerDependencies,
  createSharedDependencies,
  createWorkerDependencies,
} from '@tadween/backend/createDependencies.ts'
import { createServer } from '@tadween/backend/createServer.ts'
import { fakeAnalyzer } from '@tadween/backend/test/fakeAnalyzer.ts'
import { fakeTranscriber } from '@tadween/backend/test/fakeTranscriber.ts'
import { createDatabaseIfMissing, findDatabaseUrl } from '@tadween/backend/test/postgres.ts'
import { createWorker } from '@tadween/backend/worker/createWorker.ts'
import { z } from 'zod'
import { createFakeStoreVerifiers } from '../billing/fakeStoreVerifier.ts'
import { createPdfPrinter } from '../chromium/pdfPrinter.ts'
import { createDevRoutes } from './devRoutes.ts'
import { applyEnvironmentDefaults } from './environment.ts'
import { startMailbox } from './mailbox.ts'
import { checkPortIsFree } from './prerequisites.ts'
import { startPreviewServer } from './previewServer.ts'

const { HOST, PORT } = apiSettingsSchema.shape
const addressSettingsSchema = z.object({ HOST, PORT, PREVIEW_PORT: PORT.unwrap().default(5173) })

function formatUrl(host: string, port: number): string {
  const hostName = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host
  return `http://${isIPv6(hostName) ? `[${hostName}]` : hostName}:${port}`
}

/** Starts the mailbox, the API, a worker and the preview in this process. */
export async function startStack({ isFakeAi }: { isFakeAi: boolean }) {
  applyEnvironmentDefaults()
  const { HOST: host, ...ports } = parseSettings(addressSettingsSchema)
  for (const [name, port] of Object.entries(ports)) await checkPortIsFree(name, host, port)

  process.env.DATABASE_URL = await findDatabaseUrl()
  await createDatabaseIfMissing(process.env.DATABASE_URL)
  const mailbox = process.env.SMTP_URL?.trim() ? null : await startMailbox()
  if (mailbox) process.env.SMTP_URL = mailbox.smtpUrl

  const shared = { ...createSharedDependencies(), ...(isFakeAi && { analyzer: fakeAnalyzer }) }
  const workerDependencies = createWorkerDependencies(shared)
  const transcriber = isFakeAi ? fakeTranscriber : workerDependencies.transcriber
  const server = await createServer({
    ...createServerDependencies(shared),
    storeVerifiers: createFakeStoreVerifiers(),
  })
  const worker = await createWorker({ ...workerDependencies, transcriber })

  const apiUrl = formatUrl(host, server.port)
  const pdfPrinter = createPdfPrinter()
  const previewServer = await startPreviewServer({
    host,
    port: ports.PREVIEW_PORT,
    apiUrl,
    devRoutes: createDevRoutes({
      pdfPrinter,
      transcriber,
      serverContext: server.context,
      messages: mailbox?.messages ?? null,
    }),
  })

  return {
    apiUrl,
    previewUrl: formatUrl(host, previewServer.port).replace('127.0.0.1', 'localhost'),
    transcriber,
    async close() {
      await Promise.all([server.close(0), worker.close(), pdfPrinter.close(), mailbox?.close()])
      await transcriber.close()
      await previewServer.close()
    },
  }
}
