import type { Entitlement } from '@tadween/domain/api/entitlement.ts'
import { getFreeCycle, PLAN_ALLOWANCE_MIN } from '@tadween/domain/rules/allowance.ts'
import { and, eq, gt, ne, or, sum } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import type { Caller } from '#src/http/caller.ts'
import { accountPlans, allowanceGrants, ledgerEntries, type AccountPlan } from './tables.ts'

/** Entries count by device and by account, so that signing out or in does not reset usage. */
export function matchCountedEntries({ deviceHash, accountId }: Caller) {
  return and(
    ne(ledgerEntries.state, 'released'),
    or(
      eq(ledgerEntries.deviceHash, deviceHash),
      accountId ? eq(ledgerEntries.accountId, accountId) : undefined
    )
  )
}

/** Usage is summed by `cycleStart`: a new value resets the minutes, and the same value keeps them. */
export async function setAccountPlan(executor: QueryExecutor, plan: AccountPlan): Promise<void> {
  await executor
    .insert(accountPlans)
    .values(plan)
    .onConflictDoUpdate({ target: accountPlans.accountId, set: plan })
}

export async function clearAccountPlan(executor: QueryExecutor, accountId: string): Promise<void> {
  await executor.delete(accountPlans).where(eq(accountPlans.accountId, accountId))
}

async function getCurrentCycle(executor: QueryExecutor, accountId: string | null, now: Date) {
  const [paidCycle] = accountId
    ? await executor
        .select()
        .from(accountPlans)
        .where(and(eq(accountPlans.accountId, accountId), gt(accountPlans.cycleEnd, now)))
    : []
  return paidCycle ?? { plan: 'free' as const, ...getFreeCycle(now) }
}

export async function getEntitlement(
  executor: QueryExecutor,
  caller: Caller,
  now: Date
): Promise<Entitlement> {
  const { plan, cycleStart, cycleEnd } = await getCurrentCycle(executor, caller.accountId, now)
  const [grant] = await executor
    .select()
    .from(allowanceGrants)
    .where(eq(allowanceGrants.ownerId, caller.ownerId))
  const [usage] = await executor
    .select({ usedMin: sum(ledgerEntries.chargeMin) })
    .from(ledgerEntries)
    .where(and(matchCountedEntries(caller), eq(ledgerEntries.cycleStart, cycleStart)))
  return {
    plan,
    allowanceMin: PLAN_ALLOWANCE_MIN[plan] + (grant?.extraMin ?? 0),
    usedMin: Number(usage?.usedMin ?? 0),
    cycleStart: cycleStart.toISOString(),
    cycleEnd: cycleEnd.toISOString(),
  }
}
