import type {
  RecordRequestsModule,
  StoreBillingModule,
  StoreTransaction,
} from '#src/platform/native/localModules.ts'
import { addPhoneListener, defineState } from './phone.ts'

export const moduleState = defineState(() => ({
  requestTimeMs: 0,
  purchaseOutcome: 'purchased' as 'purchased' | 'pending' | 'cancelled' | 'failed',
  activeTransactionIds: [] as string[],
  finishedTransactionIds: [] as string[],
}))

const RecordRequests: RecordRequestsModule = {
  addListener: addPhoneListener,
  takeRequestTimeMs() {
    const { requestTimeMs } = moduleState
    moduleState.requestTimeMs = 0
    return requestTimeMs
  },
}

/** Each signature of one transaction differs. */
function signTransaction(transactionId: string): StoreTransaction {
  return { transactionId, receipt: crypto.randomUUID() }
}

export function completePurchase(): StoreTransaction {
  const transactionId = crypto.randomUUID()
  moduleState.activeTransactionIds = [transactionId]
  return signTransaction(transactionId)
}

const listTransactions = async () => moduleState.activeTransactionIds.map(signTransaction)

const StoreBilling: StoreBillingModule = {
  addListener: addPhoneListener,
  listTransactions,
  restoreTransactions: listTransactions,
  // The stores list products in no particular order.
  listProducts: async (productIds) =>
    productIds.map((productId) => ({ productId, displayPrice: '$4.99' })).reverse(),
  async purchaseProduct() {
    const status = moduleState.purchaseOutcome
    if (status === 'failed') throw new Error('The store is unreachable.')
    return status === 'purchased' ? { status, ...completePurchase() } : { status }
  },
  finishTransaction: async (id) => void moduleState.finishedTransactionIds.push(id),
}

const MODULES = { RecordRequests, StoreBilling }

export const expo = { requireNativeModule: (name: keyof typeof MODULES) => MODULES[name] }
