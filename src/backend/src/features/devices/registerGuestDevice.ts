import { createMiddleware } from 'hono/factory'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { consumeRateLimit } from '#src/features/rateLimits/service.ts'
import type { ApiEnvironment } from '#src/http/caller.ts'
import { getClientAddress } from '#src/http/clientAddress.ts'
import { guestDevices } from './tables.ts'

/**
 * Bounds the free allowances that one address can obtain by inventing device ids. Known devices and
 * signed-in users are never counted, so reaching the limit does not lock an office out.
 */
export function registerGuestDevice(context: ServerContext) {
  const limit = {
    name: 'new guest devices per address',
    maxCount: context.usageLimits.newDevicesPerAddress,
    windowSec: 24 * 60 * 60,
  }
  return createMiddleware<ApiEnvironment>(async (c, next) => {
    const { accountId, deviceHash } = c.var.caller
    if (accountId) return next()
    const address = getClientAddress(c, context.trustedProxies)
    const now = context.getCurrentTime()
    await runTransaction(context.database, async (transaction) => {
      const { rowCount } = await transaction
        .insert(guestDevices)
        .values({ deviceHash, createdAt: now })
        .onConflictDoNothing()
      if (rowCount === 1) await consumeRateLimit(transaction, limit, address, now)
    })
    return next()
  })
}
