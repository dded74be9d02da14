/** The server answered with an error status. */
export class ApiError extends Error {
  override name = 'ApiError'
  readonly status: number
  /** An `ErrorCode`, or a code that a newer server added. */
  readonly code: string

  constructor(status: number, code: string, message: string) {
    super(message)
    this.status = status
    this.code = code
  }
}

/** No API response was received. The server may still have executed the request. */
export class NetworkError extends Error {
  override name = 'NetworkError'
}

const RETRYABLE_CODES = ['rate_limited', 'upload_gap', 'upload_incomplete']

/** True for a refusal that sending the same request again cannot change. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false
  return (
    error.status < 500 &&
    error.status !== 401 &&
    error.status !== 408 &&
    !RETRYABLE_CODES.includes(error.code)
  )
}
