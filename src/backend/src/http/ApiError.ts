import type { ErrorCode } from '@tadween/domain/api/errors.ts'
import type { ContentfulStatusCode } from 'hono/utils/http-status'

/** A refusal. `message` is technical English that names the parameter and its value. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode
  readonly code: ErrorCode
  readonly headers: Record<string, string>

  constructor(
    status: ContentfulStatusCode,
    code: ErrorCode,
    message: string,
    options: { headers?: Record<string, string>; cause?: unknown } = {}
  ) {
    super(message, { cause: options.cause })
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.headers = options.headers ?? {}
  }
}
