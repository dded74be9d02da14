import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net'
import pg from 'pg'
import { listenOnFreePort } from '../listenOnFreePort.ts'

/** A loopback proxy that can cut its connections or lose the target's replies. */
export async function startTcpProxy(getTarget: () => NetConnectOpts) {
  const clientSockets = new Set<Socket>()
  let isOffline = false
  let shouldDropReply = () => false

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isOffline) return void clientSocket.resetAndDestroy()
    const targetSocket = connect(getTarget()).setNoDelay()
    clientSockets.add(clientSocket)
    clientSocket.pipe(targetSocket)
    clientSocket
      .on('error', () => {})
      .on('close', () => clientSockets.delete(clientSocket) && targetSocket.destroy())
    targetSocket
      .on('data', (bytes) =>
        shouldDropReply() ? clientSocket.destroy() : clientSocket.write(bytes)
      )
      .on('error', () => {})
      .on('close', () => clientSocket.destroySoon())
  })
  const port = await listenOnFreePort(server)

  function setOffline(value: boolean): void {
    isOffline = value
    if (isOffline) for (const socket of clientSockets) socket.destroy()
  }

  return {
    port,
    setOffline,
    dropRepliesWhen(predicate: () => boolean) {
      shouldDropReply = predicate
    },
    close() {
      setOffline(true)
      server.close()
    },
  }
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl)
  const proxy = await startTcpProxy(() =>
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  )
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':')
  return { ...proxy, databaseUrl: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` }
}
