import { createRoute } from '@hono/zod-openapi'
import { entitlementSchema } from '@tadween/domain/api/entitlement.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { COMMON_ERROR_RESPONSES, createRouter, describeJsonResponse } from '#src/http/router.ts'
import { getEntitlement } from './service.ts'

const getEntitlementRoute = createRoute({
  method: 'get',
  path: '/entitlement',
  summary: 'Get the plan and the minutes used in the current cycle',
  responses: {
    ...COMMON_ERROR_RESPONSES,
    200: describeJsonResponse(entitlementSchema, 'Reserved minutes count as used'),
  },
})

export function createEntitlementRoutes(context: ServerContext) {
  return createRouter().openapi(getEntitlementRoute, async (c) =>
    c.json(await getEntitlement(context.database, c.var.caller, context.getCurrentTime()), 200)
  )
}
