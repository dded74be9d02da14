import { requireNativeModule } from 'expo'

interface Subscription {
  remove(): void
}

/** Implemented in modules/record-requests. */
export interface RecordRequestsModule {
  /** Returns and clears the Unix time of the last widget, control or tile tap; 0 without one. */
  takeRequestTimeMs(): number
  addListener(eventName: 'onRequest', listener: () => void): Subscription
}

export interface StoreTransaction {
  transactionId: string
  receipt: string
}

/** Implemented in modules/store-billing. */
export interface StoreBillingModule {
  listProducts(productIds: string[]): Promise<{ productId: string; displayPrice: string }[]>
  purchaseProduct(
    productId: string,
    accountId: string
  ): Promise<({ status: 'purchased' } & StoreTransaction) | { status: 'pending' | 'cancelled' }>
  listTransactions(): Promise<StoreTransaction[]>
  restoreTransactions(): Promise<StoreTransaction[]>
  finishTransaction(transactionId: string): Promise<void>
  addListener(
    eventName: 'onTransaction',
    listener: (transaction: StoreTransaction) => void
  ): Subscription
}

export const loadRecordRequests = () => requireNativeModule<RecordRequestsModule>('RecordRequests')
export const loadStoreBilling = () => requireNativeModule<StoreBillingModule>('StoreBilling')
