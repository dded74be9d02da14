import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import { createId } from '@tadween/domain/ids.ts'
import type { BillingService, StorePlan } from '@tadween/mobile/platform/services/billing.ts'
import type { KeyValueStore } from '@tadween/mobile/platform/services/storage.ts'
import { createFakeReceipt, parseFakeReceipt, type FakeSubscription } from './fakeReceipt.ts'

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number]

const ACTIVE_KEY = 'fakeBilling.active'
const PENDING_KEY = 'fakeBilling.pending'
const STORE_PLANS: StorePlan[] = [
  { plan: 'starter', displayPrice: 'SAR 19.99' },
  { plan: 'pro', displayPrice: 'SAR 49.99' },
  { plan: 'business', displayPrice: 'SAR 129.99' },
]

interface FakeBillingOptions {
  /** Holds the store account's subscription, so it should outlast a reinstall. */
  storage: KeyValueStore
  getOutcome?: () => PurchaseOutcome
  openSubscriptionSettings: () => void
}

interface FakeBilling extends BillingService {
  /** Completes the pending purchase, if any, as a bank's or a parent's approval does. */
  approvePendingPurchase(): Promise<void>
}

/** A store that charges nothing. Runs in the browser and on Hermes. */
export function createFakeBilling({
  storage,
  getOutcome = () => 'purchased',
  openSubscriptionSettings,
}: FakeBillingOptions): FakeBilling {
  const listeners = new Set<(receipt: StoreReceipt) => void>()

  async function readSubscription(key: string) {
    const receipt = await storage.getItem(key)
    return receipt === null ? null : parseFakeReceipt(receipt)
  }

  async function saveSubscription(key: string, subscription: FakeSubscription) {
    const storeReceipt = createFakeReceipt(subscription)
    await storage.setItem(key, storeReceipt.receipt)
    return storeReceipt
  }

  async function listActiveReceipts() {
    const subscription = await readSubscription(ACTIVE_KEY)
    return subscription ? [createFakeReceipt(subscription)] : []
  }

  return {
    listPlans: async () => STORE_PLANS,
    async purchase(plan, accountId) {
      const status = getOutcome()
      if (status === 'failed') throw new Error(`The fake store failed the purchase of ${plan}.`)
      if (status === 'cancelled') return { status }
      const active = await readSubscription(ACTIVE_KEY)
      const receipt = await saveSubscription(status === 'pending' ? PENDING_KEY : ACTIVE_KEY, {
        subscriptionId: active?.accountId === accountId ? active.subscriptionId : createId(),
        plan,
        accountId,
        purchasedAt: new Date().toISOString(),
      })
      return status === 'pending' ? { status } : { status, receipt }
    },
    async approvePendingPurchase() {
      const pending = await readSubscription(PENDING_KEY)
      if (!pending) return
      const purchasedAt = new Date().toISOString()
      const receipt = await saveSubscription(ACTIVE_KEY, { ...pending, purchasedAt })
      await storage.removeItem(PENDING_KEY)
      listeners.forEach((listener) => listener(receipt))
    },
    restore: listActiveReceipts,
    listActiveReceipts,
    // The fake store never refunds an unfinished purchase, so it has nothing to record.
    finishPurchase: async () => {},
    subscribeToReceipts(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    openSubscriptionSettings: async () => openSubscriptionSettings(),
  }
}
