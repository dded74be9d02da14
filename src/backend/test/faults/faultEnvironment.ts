import { SMTPServer } from 'smtp-server'
import type { WorkerOptions } from '#src/worker/context.ts'
import { listenOnFreePort } from '../listenOnFreePort.ts'
import { createCluster } from './cluster.ts'
import type { ProcessOptions } from './serverProcess.ts'
import { startDatabaseProxy, startTcpProxy } from './tcpProxy.ts'

/** Short enough for a run to recover in seconds. */
const WORKER_OPTIONS: Partial<WorkerOptions> = { leaseDurationMs: 1500, stallTimeoutMs: 4000 }

export type FaultEnvironment = Awaited<ReturnType<typeof startFaultEnvironment>>

/** An API process and a worker process, with proxies before the API, PostgreSQL and SMTP. */
export async function startFaultEnvironment() {
  const cluster = await createCluster()
  const databaseProxy = await startDatabaseProxy(cluster.databaseUrl)
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
  })
  smtpServer.on('error', () => {})
  const smtpPort = await listenOnFreePort(smtpServer.server)
  const smtpProxy = await startTcpProxy(() => ({ host: '127.0.0.1', port: smtpPort }))

  function startProcess(role: ProcessOptions['role'], overrides?: Partial<ProcessOptions>) {
    const { databaseUrl } = databaseProxy
    const smtpUrl = `smtp://127.0.0.1:${smtpProxy.port}`
    const options = { databaseUrl, smtpUrl, workerOptions: WORKER_OPTIONS, modelDelayMs: 20 }
    return cluster.startProcess(role, { ...options, ...overrides })
  }

  const [api, worker] = await Promise.all([startProcess('api'), startProcess('worker')])
  const processes = { api, worker }
  const apiProxy = await startTcpProxy(() => ({ host: '127.0.0.1', port: processes.api.port }))

  return {
    cluster,
    processes,
    apiProxy,
    databaseProxy,
    smtpProxy,
    baseUrl: `http://127.0.0.1:${apiProxy.port}`,
    startProcess,
    async restartProcess(role: ProcessOptions['role'], overrides?: Partial<ProcessOptions>) {
      await processes[role].kill()
      processes[role] = await startProcess(role, overrides)
    },
    async close() {
      for (const server of [apiProxy, databaseProxy, smtpProxy, smtpServer]) server.close()
      await cluster.close()
    },
  }
}
