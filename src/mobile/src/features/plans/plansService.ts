import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import { entitlementSchema, type PaidPlan, type Plan } from '@tadween/domain/api/entitlement.ts'
import { createStore } from 'zustand'
import { isPermanentRefusal } from '#src/api/errors.ts'
import { createRetryLoop } from '#src/api/retryLoop.ts'
import type { AppCore } from '#src/app/core.ts'
import { createSignedOutError } from '#src/features/auth/session.ts'
import { UserFacingError } from '#src/i18n/describeError.ts'

/** `unverified`: the store has been paid and the server has not confirmed it yet. */
export type PurchaseOutcome = 'verified' | 'unverified' | 'pending' | 'cancelled'

interface PlansState {
  unfinishedPurchase: 'unverified' | 'pending' | null
}

/** The store keeps each receipt, so one that the server has not seen is found again after a kill. */
export function startPlans({
  api,
  entitlement,
  i18n,
  platform,
  session,
  subscribeToReconnect,
}: AppCore) {
  const { billing } = platform
  const store = createStore<PlansState>(() => ({ unfinishedPurchase: null }))
  const queuedReceipts = new Map<string, StoreReceipt>()
  const settledReceipts = new Set<string>()

  async function callStore<Result>(
    request: Promise<Result>,
    messageKey: 'plans.purchaseFailed' | 'errors.store_unavailable'
  ) {
    return request.catch((cause: unknown) => {
      throw new UserFacingError(i18n.t(messageKey), { cause })
    })
  }

  function settleReceipt({ receipt }: StoreReceipt): void {
    settledReceipts.add(receipt)
    queuedReceipts.delete(receipt)
    if (queuedReceipts.size === 0) store.setState({ unfinishedPurchase: null })
  }

  async function verifyReceipt(receipt: StoreReceipt): Promise<void> {
    queuedReceipts.set(receipt.receipt, receipt)
    try {
      entitlement.setValue(
        await api.requestJson(
          { method: 'POST', path: '/billing/verify', json: receipt },
          entitlementSchema
        )
      )
    } catch (error) {
      if (isPermanentRefusal(error)) settleReceipt(receipt)
      throw error
    }
    await billing.finishPurchase(receipt)
    settleReceipt(receipt)
  }

  /** A phone without a store has no receipts. */
  function listActiveReceipts(): Promise<StoreReceipt[]> {
    return billing.listActiveReceipts().catch(() => [])
  }

  const loop = createRetryLoop(
    async () => {
      if (session.store.getState().status !== 'signedIn') return null
      for (const receipt of [...queuedReceipts.values(), ...(await listActiveReceipts())]) {
        if (settledReceipts.has(receipt.receipt)) continue
        await verifyReceipt(receipt).catch((error: unknown) => {
          if (!isPermanentRefusal(error)) throw error
        })
      }
      return null
    },
    () => {}
  )

  async function purchasePlan(plan: PaidPlan): Promise<PurchaseOutcome> {
    const accountId = session.store.getState().account?.id
    if (!accountId) throw createSignedOutError(accountId)
    // The store would charge for a change to a subscription that serves another account.
    for (const receipt of await listActiveReceipts()) {
      await verifyReceipt(receipt).catch((error: unknown) => {
        if (!isPermanentRefusal(error) || error.code === 'receipt_in_use') throw error
      })
    }
    const result = await callStore(billing.purchase(plan, accountId), 'plans.purchaseFailed')
    if (result.status === 'pending') store.setState({ unfinishedPurchase: 'pending' })
    if (result.status !== 'purchased') return result.status
    try {
      await verifyReceipt(result.receipt)
      return 'verified'
    } catch (error) {
      if (isPermanentRefusal(error)) throw error
      store.setState({ unfinishedPurchase: 'unverified' })
      void loop.requestRun()
      return 'unverified'
    }
  }

  /** Resolves the plan that the account has afterwards. */
  async function restorePurchases(): Promise<Plan> {
    for (const receipt of await callStore(billing.restore(), 'errors.store_unavailable'))
      await verifyReceipt(receipt)
    return (await entitlement.fetchValue()).plan
  }

  billing.subscribeToReceipts((receipt) => {
    queuedReceipts.set(receipt.receipt, receipt)
    settledReceipts.delete(receipt.receipt)
    void loop.requestRun()
  })
  session.store.subscribe((state, previousState) => {
    if (state.account?.id !== previousState.account?.id) settledReceipts.clear()
  })
  subscribeToReconnect(() => {
    // Google Play keeps the same token when a lapsed subscription is paid again.
    if (entitlement.store.getState().value?.plan === 'free') settledReceipts.clear()
    void loop.requestRun()
  })
  void loop.requestRun()

  return { store, purchasePlan, restorePurchases }
}
