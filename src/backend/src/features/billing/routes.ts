import { createRoute } from '@hono/zod-openapi'
import { storeReceiptSchema } from '@tadween/domain/api/billing.ts'
import { entitlementSchema } from '@tadween/domain/api/entitlement.ts'
import type { ServerContext } from '#src/dependencies.ts'
import {
  ACCOUNT_ERROR_RESPONSES,
  ACCOUNT_ROUTE_OPTIONS,
} from '#src/features/account/routeOptions.ts'
import { getEntitlement } from '#src/features/entitlements/service.ts'
import { requireAccountId } from '#src/http/caller.ts'
import {
  createRouter,
  describeError,
  describeJsonBody,
  describeJsonResponse,
} from '#src/http/router.ts'
import { verifyReceipt } from './service.ts'

const verifyRoute = createRoute({
  ...ACCOUNT_ROUTE_OPTIONS,
  method: 'post',
  path: '/billing/verify',
  summary: "Apply the current state of a store subscription to the account's plan",
  request: { body: describeJsonBody(storeReceiptSchema) },
  responses: {
    ...ACCOUNT_ERROR_RESPONSES,
    200: describeJsonResponse(entitlementSchema, 'The resulting entitlement. Safe to repeat'),
    409: describeError('`receipt_in_use`'),
    422: describeError('`invalid_receipt`'),
    503: describeError('`store_unavailable`'),
  },
})

export function createBillingRoutes(context: ServerContext) {
  return createRouter().openapi(verifyRoute, async (c) => {
    await verifyReceipt(context, requireAccountId(c.var.caller), c.req.valid('json'))
    return c.json(
      await getEntitlement(context.database, c.var.caller, context.getCurrentTime()),
      200
    )
  })
}
