import type { ErrorHandler } from 'hono'
import { HTTPException } from 'hono/http-exception'
import { getErrorCode, isDatabaseUnavailable } from '#src/db/errors.ts'
import type { Logger } from '#src/logger.ts'
import { ApiError } from './ApiError.ts'

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', error.message)
  }
  if (['ENOSPC', 'EDQUOT', 'EFBIG'].includes(getErrorCode(error))) {
    return new ApiError(507, 'server_storage_full', 'The media volume is full')
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable')
  }
  return new ApiError(500, 'internal_error', 'Internal server error')
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { status, code, message, headers } = toApiError(error)
    if (status >= 500) logger.error({ error }, 'request failed')
    return c.json({ error: { code, message } }, status, headers)
  }
}
