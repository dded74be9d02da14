import { createMiddleware } from 'hono/factory'
import { requireAccountId, type ApiEnvironment } from '#src/http/caller.ts'
import { COMMON_ERROR_RESPONSES, describeError } from '#src/http/router.ts'

/** For a route that refuses guests, before it reads their request body. */
export const ACCOUNT_ROUTE_OPTIONS = {
  security: [{ deviceId: [], accessToken: [] }],
  middleware: createMiddleware<ApiEnvironment>((c, next) => {
    requireAccountId(c.var.caller)
    return next()
  }),
}

export const ACCOUNT_ERROR_RESPONSES = {
  ...COMMON_ERROR_RESPONSES,
  401: describeError('`unauthorized`, `sign_in_required`, `account_deleted`'),
}
