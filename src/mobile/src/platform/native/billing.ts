import { PLAN_PRODUCT_IDS, type StoreReceipt } from '@tadween/domain/api/billing.ts'
import { planSchema } from '@tadween/domain/api/entitlement.ts'
import { Linking, Platform } from 'react-native'
import type { BillingService } from '#src/platform/services/billing.ts'
import { loadStoreBilling, type StoreTransaction } from './localModules.ts'

const PAID_PLANS = planSchema.exclude(['free']).options
const SUBSCRIPTION_URLS: Record<StoreReceipt['store'], string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
}

export function createBillingService(): BillingService {
  const storeBilling = loadStoreBilling()
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play'
  /** StoreKit can sign one transaction several times, so a receipt does not identify it. */
  const transactionIdsByReceipt = new Map<string, string>()

  function registerTransaction({ transactionId, receipt }: StoreTransaction): StoreReceipt {
    transactionIdsByReceipt.set(receipt, transactionId)
    return { store, receipt }
  }

  return {
    async listPlans() {
      const products = await storeBilling.listProducts(Object.values(PLAN_PRODUCT_IDS))
      return PAID_PLANS.flatMap((plan) => {
        const product = products.find(({ productId }) => productId === PLAN_PRODUCT_IDS[plan])
        return product ? [{ plan, displayPrice: product.displayPrice }] : []
      })
    },
    async purchase(plan, accountId) {
      const result = await storeBilling.purchaseProduct(PLAN_PRODUCT_IDS[plan], accountId)
      if (result.status !== 'purchased') return { status: result.status }
      return { status: 'purchased', receipt: registerTransaction(result) }
    },
    restore: async () => (await storeBilling.restoreTransactions()).map(registerTransaction),
    listActiveReceipts: async () =>
      (await storeBilling.listTransactions()).map(registerTransaction),
    async finishPurchase({ receipt }) {
      const transactionId = transactionIdsByReceipt.get(receipt)
      if (transactionId) await storeBilling.finishTransaction(transactionId)
    },
    subscribeToReceipts(listener) {
      const subscription = storeBilling.addListener('onTransaction', (transaction) =>
        listener(registerTransaction(transaction))
      )
      return () => subscription.remove()
    },
    async openSubscriptionSettings() {
      await Linking.openURL(SUBSCRIPTION_URLS[store])
    },
  }
}
