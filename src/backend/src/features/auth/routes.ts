import { createRoute } from '@hono/zod-openapi'
import {
  codeRequestSchema,
  refreshRequestSchema,
  signInSchema,
  tokenPairSchema,
  verifyRequestSchema,
} from '@tadween/domain/api/auth.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { getClientAddress } from '#src/http/clientAddress.ts'
import {
  COMMON_ERROR_RESPONSES,
  createRouter,
  describeError,
  describeJsonBody,
  describeJsonResponse,
} from '#src/http/router.ts'
import { sendSignInCode, verifySignInCode } from './codes.ts'
import { revokeSession, rotateTokens } from './sessions.ts'

const codeRoute = createRoute({
  method: 'post',
  path: '/auth/code',
  summary: 'Email a sign-in code',
  request: { body: describeJsonBody(codeRequestSchema) },
  responses: {
    ...COMMON_ERROR_RESPONSES,
    204: { description: 'Sent, whether or not the address has an account' },
    429: describeError('`rate_limited`'),
    503: describeError('`mail_unavailable`'),
  },
})

const verifyRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  summary: 'Exchange a sign-in code for tokens',
  request: { body: describeJsonBody(verifyRequestSchema) },
  responses: {
    ...COMMON_ERROR_RESPONSES,
    200: describeJsonResponse(signInSchema, 'The tokens and their account'),
    401: describeError('`unauthorized`, `invalid_code`'),
    429: describeError('`rate_limited`'),
  },
})

const refreshRoute = createRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Rotate the tokens. Send it from the device that signed in',
  request: { body: describeJsonBody(refreshRequestSchema) },
  responses: {
    ...COMMON_ERROR_RESPONSES,
    200: describeJsonResponse(
      tokenPairSchema,
      'A repeated call returns the same pair until it is used'
    ),
    401: describeError('`unauthorized`, `account_deleted`'),
  },
})

const logoutRoute = createRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'End the session of the access token or of the refresh token',
  request: { body: { ...describeJsonBody(refreshRequestSchema.partial()), required: false } },
  responses: { ...COMMON_ERROR_RESPONSES, 204: { description: 'Ended. Safe to repeat' } },
})

export function createAuthRoutes(context: ServerContext) {
  return createRouter()
    .openapi(codeRoute, async (c) => {
      const clientAddress = getClientAddress(c, context.trustedProxies)
      await sendSignInCode(context, { ...c.req.valid('json'), clientAddress })
      return c.body(null, 204)
    })
    .openapi(verifyRoute, async (c) => {
      const clientAddress = getClientAddress(c, context.trustedProxies)
      const request = { ...c.req.valid('json'), clientAddress, deviceHash: c.var.caller.deviceHash }
      return c.json(await verifySignInCode(context, request), 200)
    })
    .openapi(refreshRoute, async (c) => {
      const { refreshToken } = c.req.valid('json')
      return c.json(await rotateTokens(context, c.var.caller.deviceHash, refreshToken), 200)
    })
    .openapi(logoutRoute, async (c) => {
      await revokeSession(context.database, c.var.caller, c.req.valid('json').refreshToken)
      return c.body(null, 204)
    })
}
