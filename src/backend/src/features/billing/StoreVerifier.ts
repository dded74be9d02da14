import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import type { PaidPlan } from '@tadween/domain/api/entitlement.ts'
import type { z } from 'zod'
import { ApiError } from '#src/http/ApiError.ts'

const STORE_TIMEOUT_MS = 8000

/** A subscription's current state, as reported by the store. */
export interface StoreSubscription {
  /** Stays the same through renewals. */
  id: string
  plan: PaidPlan
  /** The account id that the app gave the store at purchase. */
  accountId?: string
  /** Identifies the latest payment. A new value starts a cycle. */
  paymentId: string
  /** Absent when the store does not report it. The cycle then starts when the server sees it. */
  paidAt?: Date
  expiresAt: Date
  /** False when pending, on hold, expired or refunded. */
  isActive: boolean
  /** The subscription that a plan change replaced with this one. */
  replacedId?: string
  /** Present while the purchase is unacknowledged. */
  acknowledgePurchase?: () => Promise<void>
}

/** Rejects with `invalid_receipt` or `store_unavailable`. */
export type StoreVerifier = (receipt: string) => Promise<StoreSubscription>
export type StoreVerifiers = Partial<Record<StoreReceipt['store'], StoreVerifier>>

export function createReceiptError(reason: string, cause?: unknown): ApiError {
  return new ApiError(422, 'invalid_receipt', `receipt is not valid: ${reason}`, { cause })
}

/** `refusalStatuses` indicate an invalid receipt. Any other failure is a store or configuration error. */
export async function requestStore<Body>(
  url: string,
  init: RequestInit,
  schema: z.ZodType<Body>,
  refusalStatuses: number[] = []
): Promise<Body> {
  let status: number | undefined
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) })
    const text = await response.text()
    status = response.status
    if (!response.ok) throw Object.assign(new Error('Store request failed'), { code: status })
    return schema.parse(JSON.parse(text || 'null'))
  } catch (cause) {
    if (status && refusalStatuses.includes(status))
      throw createReceiptError(`the store answered ${status}`)
    const message = `The request to ${new URL(url).host} failed with status ${status ?? 'none'}`
    throw new ApiError(503, 'store_unavailable', message, { cause })
  }
}
