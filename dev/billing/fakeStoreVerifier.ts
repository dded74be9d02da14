import {
  createReceiptError,
  type StoreVerifiers,
} from '@tadween/backend/features/billing/StoreVerifier.ts'
import { addMonths } from 'date-fns/addMonths'
import { parseFakeReceipt, type FakeSubscription } from './fakeReceipt.ts'

function readSubscription(receipt: string): FakeSubscription {
  try {
    return parseFakeReceipt(receipt)
  } catch (cause) {
    throw createReceiptError('it did not come from the fake store', cause)
  }
}

/** Accepts the fake store's unsigned receipts, which renew every month without end. */
export function createFakeStoreVerifiers(getCurrentTime = () => new Date()): StoreVerifiers {
  return {
    async app_store(receipt) {
      const { subscriptionId, plan, accountId, purchasedAt } = readSubscription(receipt)
      let renewalCount = 0
      while (addMonths(purchasedAt, renewalCount + 1) <= getCurrentTime()) renewalCount++
      const paidAt = addMonths(purchasedAt, renewalCount)
      return {
        id: subscriptionId,
        plan,
        accountId,
        paymentId: paidAt.toISOString(),
        paidAt,
        expiresAt: addMonths(purchasedAt, renewalCount + 1),
        isActive: true,
      }
    },
  }
}
