import { createServer, type IncomingHttpHeaders } from 'node:http'
import { json } from 'node:stream/consumers'
import type { ChatMessage } from '#src/ai/analysis/abstractive/languageModel.ts'
import { listenOnFreePort } from '../listenOnFreePort.ts'

export interface ChatRequest {
  url?: string
  headers: IncomingHttpHeaders
  body: {
    messages: ChatMessage[]
    response_format: { json_schema: { schema: { required: string[] } } }
  }
  /** The top-level keys of the requested answer. */
  keys: string[]
}

export interface ChatReply {
  /** Requested keys that are missing here are answered with empty lists. */
  answer?: Record<string, unknown>
  content?: string
  finishReason?: string
  promptTokenCount?: number
  status?: number
  /** Replaces the whole response body. */
  body?: unknown
}

/** A scripted chat completions server on a free loopback port. */
export async function startChatServer(
  respond: (request: ChatRequest) => ChatReply | Promise<ChatReply>
) {
  const requests: ChatRequest[] = []
  const server = createServer(async (incoming, response) => {
    const body = (await json(incoming)) as ChatRequest['body']
    const keys = body.response_format.json_schema.schema.required
    const request = { url: incoming.url, headers: incoming.headers, body, keys }
    requests.push(request)
    const reply = await respond(request)
    const answer = Object.fromEntries(keys.map((key) => [key, reply.answer?.[key] ?? []]))
    const message = { content: reply.content ?? JSON.stringify(answer) }
    const completion = {
      choices: [{ finish_reason: reply.finishReason ?? 'stop', message }],
      usage: { prompt_tokens: reply.promptTokenCount ?? JSON.stringify(body.messages).length },
    }
    response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.body ?? completion))
  })
  const port = await listenOnFreePort(server)
  return {
    url: `http://127.0.0.1:${port}/v1`,
    requests,
    async close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
