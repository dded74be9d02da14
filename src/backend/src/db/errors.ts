/** Socket errors, and the SQLSTATE classes for connections, resources and server shutdown. */
const CONNECTION_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|(08|53)...|57P..)$/
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/

export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : ''
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof Error &&
    (CONNECTION_ERROR_CODE.test(getErrorCode(error)) ||
      CONNECTION_ERROR_MESSAGE.test(error.message) ||
      isDatabaseUnavailable(error.cause))
  )
}
