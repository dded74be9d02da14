import { once } from 'node:events'
import { createServer as createHttpServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { getRequestListener } from '@hono/node-server'
import { attributeFailure } from '#src/ConfigurationError.ts'
import { openConnections } from '#src/connections.ts'
import type { ServerContext, ServerDependencies } from '#src/dependencies.ts'
import { createApi } from '#src/http/createApi.ts'

const IDLE_SOCKET_TIMEOUT_MS = 5 * 60_000
/** Longer than the idle timeout of common proxies, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000
const SHUTDOWN_GRACE_MS = 10_000

export interface RunningServer {
  port: number
  context: ServerContext
  /** Stops accepting connections and gives running requests `graceMs` to finish. */
  close(graceMs?: number): Promise<void>
}

/** Migrates the database and serves the HTTP API. Jobs run in a worker; see `createWorker`. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const context = { ...dependencies, ...(await openConnections(dependencies)) }
  const httpServer = createHttpServer(
    // A large upload on a slow network has no deadline while bytes keep arriving.
    { requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(createApi(context).fetch)
  ).setTimeout(IDLE_SOCKET_TIMEOUT_MS)

  try {
    httpServer.listen(dependencies.port, dependencies.host)
    await attributeFailure('HOST or PORT', once(httpServer, 'listening'))
  } catch (error) {
    await context.database.$client.end()
    throw error
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close(graceMs = SHUTDOWN_GRACE_MS) {
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50)
      const graceTimer = setTimeout(() => httpServer.closeAllConnections(), graceMs)
      await new Promise((resolve) => httpServer.close(resolve))
      clearInterval(idleTimer)
      clearTimeout(graceTimer)
      await context.database.$client.end()
    },
  }
}
