import { except } from 'hono/combine'
import { routePath } from 'hono/route'
import type { ServerContext } from '#src/dependencies.ts'
import { createAccountRoutes } from '#src/features/account/routes.ts'
import { createAuthRoutes } from '#src/features/auth/routes.ts'
import { createAccessTokenVerifier } from '#src/features/auth/sessions.ts'
import { createBackupRoutes } from '#src/features/backup/routes.ts'
import { createBillingRoutes } from '#src/features/billing/routes.ts'
import { checkDueSubscriptions } from '#src/features/billing/service.ts'
import { createEntitlementRoutes } from '#src/features/entitlements/routes.ts'
import { createHealthRoutes } from '#src/features/health/routes.ts'
import { createJobRoutes } from '#src/features/jobs/routes.ts'
import { createMediaRoutes } from '#src/features/media/routes.ts'
import { ApiError } from './ApiError.ts'
import { createCallerMiddleware } from './caller.ts'
import { createErrorHandler } from './handleError.ts'
import { limitJsonBody } from './jsonBodyLimit.ts'
import { createRouter } from './router.ts'

export function createApi(context: ServerContext) {
  const api = createRouter()
  api.onError(createErrorHandler(context.logger))
  api.notFound((c) => {
    throw new ApiError(404, 'not_found', `No route matches ${c.req.method} ${c.req.path}`)
  })

  api.use(async (c, next) => {
    const startMs = performance.now()
    c.header('Cache-Control', 'no-store')
    c.header('X-Content-Type-Options', 'nosniff')
    await next()
    const { method } = c.req
    const { status } = c.res
    const durationMs = Math.round(performance.now() - startMs)
    const level = method === 'GET' && status < 400 ? 'debug' : 'info'
    context.logger[level]({ method, route: routePath(c, -1), status, durationMs }, 'request')
  })

  api.openAPIRegistry.registerComponent('securitySchemes', 'deviceId', {
    type: 'apiKey',
    in: 'header',
    name: 'X-Device-Id',
  })
  api.openAPIRegistry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  })
  api.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Tadween API', version: '1.0.0' },
    security: [{ deviceId: [] }, { deviceId: [], accessToken: [] }],
  })
  api.route('/', createHealthRoutes(context))

  // The routes above are public. Every route below has a caller.
  api.use(createCallerMiddleware(createAccessTokenVerifier(context)))
  api.use(except('/media/*', limitJsonBody))
  api.route('/', createAuthRoutes(context))
  api.route('/', createAccountRoutes(context))
  api.route('/', createBackupRoutes(context))
  api.route('/', createBillingRoutes(context))
  api.route('/', createMediaRoutes(context))
  api.post('/jobs', checkDueSubscriptions(context))
  api.get('/entitlement', checkDueSubscriptions(context))
  api.route('/', createJobRoutes(context))
  api.route('/', createEntitlementRoutes(context))
  return api
}
