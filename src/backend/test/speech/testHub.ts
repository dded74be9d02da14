import { createServer } from 'node:http'
import { onTestFinished } from 'vitest'
import { computeSha256 } from '../ApiClient.ts'
import { listenOnFreePort } from '../listenOnFreePort.ts'
import { waitUntil } from '../waitUntil.ts'

/** Serves `files` as the repository `owner/name`. Responses stall while `byteBudget` is spent. */
export async function startTestHub(files: Record<string, Buffer | string>) {
  const hub = { url: '', files, byteBudget: Infinity, sentByteCount: 0, requestCount: 0 }
  const server = createServer(async (request, response) => {
    hub.requestCount++
    const file = files[request.url!.replace('/owner/name/resolve/main/', '')]
    if (file === undefined) return response.writeHead(404).end()
    const content = Buffer.from(file)
    const range = /(\d+)-/.exec(request.headers.range ?? '')
    let body = content.subarray(Number(range?.[1] ?? 0))
    response.writeHead(range ? 206 : 200, {
      ETag: `"${computeSha256(content)}"`,
      'Content-Length': body.length,
      ...(range && { 'Content-Range': `bytes ${range[0]}${content.length - 1}/${content.length}` }),
    })
    while (body.length > 0) {
      await waitUntil(() => hub.byteBudget > 0 || response.destroyed)
      if (response.destroyed) return
      const part = body.subarray(0, hub.byteBudget)
      hub.byteBudget -= part.length
      hub.sentByteCount += part.length
      response.write(part)
      body = body.subarray(part.length)
    }
    response.end()
  })
  const port = await listenOnFreePort(server)
  onTestFinished(() => server.close().closeAllConnections())
  hub.url = `http://127.0.0.1:${port}`
  return Object.assign(hub, { server })
}
