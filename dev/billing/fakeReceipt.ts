import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import { planSchema } from '@tadween/domain/api/entitlement.ts'
import { instantSchema } from '@tadween/domain/primitives.ts'
import { z } from 'zod'

const fakeSubscriptionSchema = z.object({
  /** Stays the same through renewals and plan changes. */
  subscriptionId: z.string(),
  plan: planSchema.exclude(['free']),
  accountId: z.string(),
  /** The start of the first monthly cycle on `plan`. */
  purchasedAt: instantSchema,
})

export type FakeSubscription = z.infer<typeof fakeSubscriptionSchema>

export function createFakeReceipt(subscription: FakeSubscription): StoreReceipt {
  return { store: 'app_store', receipt: JSON.stringify(subscription) }
}

/** Throws when `receipt` did not come from `createFakeReceipt`. */
export function parseFakeReceipt(receipt: string): FakeSubscription {
  return fakeSubscriptionSchema.parse(JSON.parse(receipt))
}
