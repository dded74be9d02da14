import { errorResponseSchema } from '@tadween/domain/api/errors.ts'
import type { PlatformServices } from '#src/platform/PlatformServices.ts'
import { ApiError, NetworkError } from './errors.ts'
import type { ServerClock } from './serverClock.ts'

const DEFAULT_TIMEOUT_MS = 30_000

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE'
  path: string
  json?: unknown
  bytes?: Uint8Array<ArrayBuffer>
  headers?: Record<string, string>
  timeoutMs?: number
}

/** Sends one request and reads its body. Rejects with `ApiError` or `NetworkError`. */
export type Transport = <Body>(
  request: ApiRequest,
  readBody: (response: Response) => Promise<Body>
) => Promise<Body>

export function createTransport(
  platform: Pick<PlatformServices, 'serverUrl' | 'network'>,
  deviceId: string,
  clock: ServerClock
): Transport {
  return async (
    { method = 'GET', path, json, bytes, headers, timeoutMs = DEFAULT_TIMEOUT_MS },
    readBody
  ) => {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), timeoutMs)
    try {
      const response = await platform.network.fetch(platform.serverUrl + path, {
        method,
        headers: {
          'X-Device-Id': deviceId,
          ...(json !== undefined && { 'Content-Type': 'application/json' }),
          ...(bytes && { 'Content-Type': 'application/octet-stream' }),
          ...headers,
        },
        body: json === undefined ? bytes : JSON.stringify(json),
        signal: controller.signal,
      })
      if (response.ok) {
        clock.synchronizeClock(response.headers.get('Date'))
        return await readBody(response)
      }
      // A body in any other format comes from a proxy or a captive portal: a `NetworkError`.
      const { error } = errorResponseSchema.parse(await response.json())
      throw new ApiError(response.status, error.code, error.message)
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new NetworkError(`${method} ${path} failed`, { cause: error })
    } finally {
      clearTimeout(timer)
    }
  }
}
