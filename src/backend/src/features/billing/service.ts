import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, lte } from 'drizzle-orm'
import { createMiddleware } from 'hono/factory'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { lockAccount } from '#src/features/account/service.ts'
import { ApiError } from '#src/http/ApiError.ts'
import type { ApiEnvironment } from '#src/http/caller.ts'
import { saveSubscription, scheduleCheck } from './subscriptions.ts'
import { subscriptions, type Subscription } from './tables.ts'

const OUTAGE_RETRY_MIN = 5

/** Asks the store about the receipt's subscription and applies the answer to the account. */
export async function verifyReceipt(
  context: ServerContext,
  accountId: string,
  receipt: StoreReceipt
): Promise<void> {
  const fetchSubscription = context.storeVerifiers[receipt.store]
  if (!fetchSubscription) {
    throw new ApiError(
      503,
      'store_unavailable',
      `This server has no settings for store ${receipt.store}`
    )
  }
  const checkedAt = context.getCurrentTime()
  const subscription = await fetchSubscription(receipt.receipt)
  const isRunning = await runTransaction(context.database, (transaction) =>
    saveSubscription(transaction, accountId, { receipt, subscription, checkedAt })
  )
  if (isRunning) await subscription.acknowledgePurchase?.()
}

async function checkSubscription(
  context: ServerContext,
  accountId: string,
  { idHash, receipt }: Subscription
): Promise<void> {
  try {
    if (receipt) await verifyReceipt(context, accountId, receipt)
  } catch (error) {
    context.logger.warn({ error }, 'subscription check failed')
    const now = context.getCurrentTime()
    const isRefused = error instanceof ApiError && error.code === 'invalid_receipt'
    await runTransaction(context.database, async (transaction) => {
      await lockAccount(transaction, accountId)
      await scheduleCheck(transaction, idHash, isRefused ? null : addMinutes(now, OUTAGE_RETRY_MIN))
    })
  }
}

/** Finds renewals, expiries and refunds before a route reads the caller's allowance. */
export function checkDueSubscriptions(context: ServerContext) {
  return createMiddleware<ApiEnvironment>(async (c, next) => {
    const { accountId } = c.var.caller
    if (!accountId) return next()
    const isDue = lte(subscriptions.nextCheckAt, context.getCurrentTime())
    const dueRows = await context.database
      .select()
      .from(subscriptions)
      .where(and(eq(subscriptions.accountId, accountId), isDue))
    for (const row of dueRows) await checkSubscription(context, accountId, row)
    return next()
  })
}
