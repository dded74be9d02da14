import { request as requestHttp, type IncomingMessage } from 'node:http'
import { request as requestHttps } from 'node:https'
import { text } from 'node:stream/consumers'
import { z } from 'zod'
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import type { AnalyzerSettings } from '../settings.ts'

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant'
  content: string
}

export interface CompletionRequest {
  messages: ChatMessage[]
  jsonSchema: z.core.JSONSchema.BaseSchema
  maxTokenCount: number
  signal: AbortSignal
}

export type Completion = { content: string } | { failure: 'context_exceeded' | 'cut_off' }

export interface LanguageModel {
  /** Tokens available to one request, prompt and reply together. */
  contextSize: number
  completeChat(request: CompletionRequest): Promise<Completion>
}

/** A 9B model on a CPU can take tens of minutes to read a full context. */
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000
/** How llama.cpp, vLLM and Ollama word a prompt that does not fit. */
const CONTEXT_ERROR_PATTERN = /context (size|length)/i

const responseSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    })
  ),
  usage: z.object({ prompt_tokens: z.int() }).nullish(),
})

export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json)
  } catch {
    return undefined
  }
}

/** Uses node:http, because `fetch` gives up when response headers take over five minutes. */
async function postJson(url: URL, body: object, apiKey: string | undefined, signal: AbortSignal) {
  const sendRequest = url.protocol === 'https:' ? requestHttps : requestHttp
  const request = sendRequest(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    },
    // A pooled connection may have been closed by the server during a long pause.
    agent: false,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  })
  request.on('timeout', () =>
    request.destroy(new Error(`no reply within ${REQUEST_TIMEOUT_MS} ms`))
  )
  request.on('socket', (socket) => socket.setKeepAlive(true, 60_000))
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request.on('response', resolve).on('error', reject).end(JSON.stringify(body))
  )
  return { status: response.statusCode ?? 0, body: await text(response) }
}

function createUnavailableError(problem: string, isRetryable: boolean, cause?: unknown) {
  return new PipelineError(
    'language_model_unavailable',
    `The server at LANGUAGE_MODEL_URL ${problem}.`,
    { isRetryable, cause }
  )
}

/** The response body is left out, since an error can quote the transcript. */
function createStatusError(status: number, body: string): PipelineError {
  if (status === 401 || status === 403) {
    return createUnavailableError(`refused LANGUAGE_MODEL_API_KEY with HTTP ${status}`, false)
  }
  if (status === 404 || (status === 400 && /model is required/.test(body))) {
    return createUnavailableError(
      `answered HTTP ${status}; check the URL's path, such as /v1, and LANGUAGE_MODEL_NAME`,
      false
    )
  }
  return createUnavailableError(
    `answered HTTP ${status}`,
    status >= 500 || status === 429 || status === 408
  )
}

/** A client for the chat completions API of llama.cpp, vLLM and Ollama. */
export function createLanguageModel(settings: AnalyzerSettings): LanguageModel {
  const url = new URL(settings.LANGUAGE_MODEL_URL)
  const basePath = url.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1'
  url.pathname = `${basePath}/chat/completions`

  return {
    contextSize: settings.LANGUAGE_MODEL_CONTEXT_SIZE,

    async completeChat({ messages, jsonSchema, maxTokenCount, signal }) {
      const requestBody = {
        model: settings.LANGUAGE_MODEL_NAME || undefined,
        messages,
        temperature: 0,
        max_tokens: maxTokenCount,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', strict: true, schema: jsonSchema },
        },
        // Ollama reads only the first switch, and older releases of llama.cpp only the second.
        reasoning_effort: 'none',
        chat_template_kwargs: { enable_thinking: false },
      }
      const { status, body } = await postJson(
        url,
        requestBody,
        settings.LANGUAGE_MODEL_API_KEY,
        signal
      ).catch((error: NodeJS.ErrnoException) => {
        signal.throwIfAborted()
        throw createUnavailableError(
          `cannot be reached (${error.code ?? error.message})`,
          true,
          error
        )
      })
      if (status !== 200) {
        if (CONTEXT_ERROR_PATTERN.test(body)) return { failure: 'context_exceeded' }
        throw createStatusError(status, body)
      }

      const { data } = responseSchema.safeParse(parseJson(body))
      const choice = data?.choices[0]
      if (!choice) throw createUnavailableError('did not answer with a chat completion', false)
      // Ollama drops messages that do not fit without an error. Every word is at least one token.
      const wordCount = messages.flatMap(({ content }) => content.match(/\S+/g) ?? []).length
      const promptTokenCount = data.usage?.prompt_tokens || Infinity
      if (promptTokenCount < wordCount) return { failure: 'context_exceeded' }
      if (choice.finish_reason === 'length') return { failure: 'cut_off' }
      return { content: choice.message.content ?? '' }
    },
  }
}
