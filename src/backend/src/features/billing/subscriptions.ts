import { hash } from 'node:crypto'
import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import { PLAN_ALLOWANCE_MIN } from '@tadween/domain/rules/allowance.ts'
import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { clamp } from 'date-fns/clamp'
import { min } from 'date-fns/min'
import { and, eq, isNotNull, isNull } from 'drizzle-orm'
import { acquireLock, type Transaction } from '#src/db/database.ts'
import { checkAccountExists, lockAccount } from '#src/features/account/service.ts'
import { clearAccountPlan, setAccountPlan } from '#src/features/entitlements/service.ts'
import { ledgerEntries } from '#src/features/entitlements/tables.ts'
import { ApiError } from '#src/http/ApiError.ts'
import type { StoreSubscription } from './StoreVerifier.ts'
import { subscriptions, type Subscription } from './tables.ts'

/** How long a plan outlasts its cycle while the store does not answer. Its minutes do not reset. */
const OUTAGE_GRACE_DAYS = 3

interface StoreAnswer {
  receipt: StoreReceipt
  subscription: StoreSubscription
  /** When the store was asked. */
  checkedAt: Date
}

function hashStoreId({ store }: StoreReceipt, id: string): string {
  return hash('sha256', `${store}:${id}`)
}

/** Gives the account the largest of its running subscriptions, or else the free plan. */
async function updateAccountPlan(transaction: Transaction, accountId: string): Promise<void> {
  const rows = await transaction
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.accountId, accountId), isNotNull(subscriptions.nextCheckAt)))
    .orderBy(subscriptions.idHash)
  const [largest] = rows.toSorted(
    (first, second) => PLAN_ALLOWANCE_MIN[second.plan] - PLAN_ALLOWANCE_MIN[first.plan]
  )
  if (!largest?.nextCheckAt) return clearAccountPlan(transaction, accountId)
  const { plan, cycleStart, cycleEnd, nextCheckAt } = largest
  // `nextCheckAt` is the later one only while the store cannot say whether the cycle was renewed.
  await setAccountPlan(transaction, {
    accountId,
    plan,
    cycleStart,
    cycleEnd: clamp(nextCheckAt, { start: cycleEnd, end: addDays(cycleEnd, OUTAGE_GRACE_DAYS) }),
  })
}

/** A null `nextCheckAt` ends the subscription. One that has already ended stays so. */
export async function scheduleCheck(
  transaction: Transaction,
  idHash: string,
  nextCheckAt: Date | null
): Promise<void> {
  const [row] = await transaction
    .update(subscriptions)
    .set({ nextCheckAt })
    .where(and(eq(subscriptions.idHash, idHash), isNotNull(subscriptions.nextCheckAt)))
    .returning()
  if (row?.accountId) await updateAccountPlan(transaction, row.accountId)
}

/** The minutes that a deleted account used in the cycle count for the account that claims it. */
async function claimCycleUsage(
  transaction: Transaction,
  accountId: string,
  { cycleStart }: Subscription
): Promise<void> {
  const isErased = and(isNull(ledgerEntries.accountId), isNull(ledgerEntries.recordingId))
  await transaction
    .update(ledgerEntries)
    .set({ accountId })
    .where(and(eq(ledgerEntries.cycleStart, cycleStart), isErased))
}

/** Returns whether the subscription is running. Throws 409 when it serves another account. */
export async function saveSubscription(
  transaction: Transaction,
  accountId: string,
  { receipt, subscription, checkedAt }: StoreAnswer
): Promise<boolean> {
  const idHash = hashStoreId(receipt, subscription.id)
  await lockAccount(transaction, accountId)
  await acquireLock(transaction, `subscription:${idHash}`)
  const [stored] = await transaction
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.idHash, idHash))
  const holderId = stored?.accountId ?? subscription.accountId?.toLowerCase() ?? accountId
  if (holderId !== accountId && (await checkAccountExists(transaction, holderId))) {
    throw new ApiError(
      409,
      'receipt_in_use',
      'The subscription of receipt belongs to another account'
    )
  }
  if (stored && stored.checkedAt > checkedAt) return stored.nextCheckAt !== null
  const isRunning = subscription.isActive && subscription.expiresAt > checkedAt
  if (!stored && !isRunning) return false
  if (stored && !stored.accountId) await claimCycleUsage(transaction, accountId, stored)

  const paymentHash = hashStoreId(receipt, subscription.paymentId)
  const paidAt = subscription.paidAt ?? checkedAt
  const isSameCycle = stored && (stored.paymentHash === paymentHash || paidAt < stored.cycleStart)
  const values = {
    accountId,
    receipt,
    plan: subscription.plan,
    paymentHash,
    cycleStart: isSameCycle ? stored.cycleStart : paidAt,
    cycleEnd: subscription.expiresAt,
    checkedAt,
    // The hourly check is what finds a refund.
    nextCheckAt: isRunning ? min([subscription.expiresAt, addHours(checkedAt, 1)]) : null,
  }
  await transaction
    .insert(subscriptions)
    .values({ idHash, ...values })
    .onConflictDoUpdate({ target: subscriptions.idHash, set: values })
  if (isRunning && subscription.replacedId) {
    await scheduleCheck(transaction, hashStoreId(receipt, subscription.replacedId), null)
  }
  await updateAccountPlan(transaction, accountId)
  return isRunning
}

/** Deleting an account does not cancel its subscriptions, so another account may claim them. */
export async function releaseSubscriptions(
  transaction: Transaction,
  accountId: string
): Promise<void> {
  await transaction
    .update(subscriptions)
    .set({ accountId: null, receipt: null })
    .where(eq(subscriptions.accountId, accountId))
}
