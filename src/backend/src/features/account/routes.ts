import { createRoute } from '@hono/zod-openapi'
import { eq } from 'drizzle-orm'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { releaseSubscriptions } from '#src/features/billing/subscriptions.ts'
import { purgeReleasedMedia } from '#src/features/media/retention.ts'
import { adoptGuestData, deleteAccountData } from '#src/features/ownership/accounts.ts'
import { lockCaller, requireAccountId } from '#src/http/caller.ts'
import { createRouter } from '#src/http/router.ts'
import { ACCOUNT_ERROR_RESPONSES, ACCOUNT_ROUTE_OPTIONS } from './routeOptions.ts'
import { assertAccountExists, lockAccount } from './service.ts'
import { accounts } from './tables.ts'

const adoptRoute = createRoute({
  ...ACCOUNT_ROUTE_OPTIONS,
  method: 'post',
  path: '/account/adopt',
  summary: "Move the audio, jobs and usage of this device's guest to the account",
  responses: { ...ACCOUNT_ERROR_RESPONSES, 204: { description: 'Moved. Safe to repeat' } },
})

const deleteAccountRoute = createRoute({
  ...ACCOUNT_ROUTE_OPTIONS,
  method: 'delete',
  path: '/account',
  summary: 'Delete the account with its backup, audio, jobs and sessions',
  responses: { ...ACCOUNT_ERROR_RESPONSES, 204: { description: 'Deleted' } },
})

export function createAccountRoutes(context: ServerContext) {
  return createRouter()
    .openapi(adoptRoute, async (c) => {
      const { caller } = c.var
      await runTransaction(context.database, async (transaction) => {
        await lockCaller(transaction, caller)
        await assertAccountExists(transaction, requireAccountId(caller))
        await adoptGuestData(context, transaction, caller)
      })
      await purgeReleasedMedia(context)
      return c.body(null, 204)
    })
    .openapi(deleteAccountRoute, async (c) => {
      const accountId = requireAccountId(c.var.caller)
      await runTransaction(context.database, async (transaction) => {
        await lockAccount(transaction, accountId)
        await deleteAccountData(context, transaction, accountId)
        await releaseSubscriptions(transaction, accountId)
        await transaction.delete(accounts).where(eq(accounts.id, accountId))
      })
      await purgeReleasedMedia(context)
      return c.body(null, 204)
    })
}
