import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import type { PaidPlan } from '@tadween/domain/api/entitlement.ts'
import type { Unsubscribe } from './device.ts'

export interface StorePlan {
  plan: PaidPlan
  /** The monthly price as the store formats it. */
  displayPrice: string
}

export type PurchaseResult =
  { status: 'purchased'; receipt: StoreReceipt } | { status: 'pending' | 'cancelled' }

/** Each method rejects when the store fails or is unreachable. */
export interface BillingService {
  listPlans(): Promise<StorePlan[]>
  purchase(plan: PaidPlan, accountId: string): Promise<PurchaseResult>
  /** Synchronises with the store, which may ask for credentials, then lists active receipts. */
  restore(): Promise<StoreReceipt[]>
  /** The receipts of the active subscriptions, without any prompt. */
  listActiveReceipts(): Promise<StoreReceipt[]>
  /** Call only after the server has verified `receipt`. */
  finishPurchase(receipt: StoreReceipt): Promise<void>
  /** Renewals, refunds and pending purchases that complete while the app runs. */
  subscribeToReceipts(listener: (receipt: StoreReceipt) => void): Unsubscribe
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>
}
