import { expect, onTestFinished } from 'vitest'
import { startTestServer, type TestServer, type TestServerOptions } from './testServer.ts'

/** Starts a server that closes when the calling test ends. */
export async function startScopedServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options)
  onTestFinished(server.close)
  return server
}

export async function expectError(
  pendingResponse: Response | Promise<Response>,
  status: number,
  code: string,
  messagePart = ''
): Promise<void> {
  const response = await pendingResponse
  expect({ status: response.status, body: await response.json() }).toEqual({
    status,
    body: { error: { code, message: expect.stringContaining(messagePart) } },
  })
}
