import { z } from 'zod'
import { planSchema, type PaidPlan } from './entitlement.ts'

/** Subscription product ids, the same in App Store Connect and the Play Console. */
export const PLAN_PRODUCT_IDS: Record<PaidPlan, string> = {
  starter: 'app.tadween.starter.monthly',
  pro: 'app.tadween.pro.monthly',
  business: 'app.tadween.business.monthly',
}

export const storeReceiptSchema = z.object({
  store: z.enum(['app_store', 'google_play']),
  /** An App Store signed transaction (JWS), or a Google Play purchase token. */
  receipt: z.string().min(1).max(32_768),
})

export type StoreReceipt = z.infer<typeof storeReceiptSchema>

export function findProductPlan(productId: string | undefined): PaidPlan | undefined {
  return planSchema.exclude(['free']).options.find((plan) => PLAN_PRODUCT_IDS[plan] === productId)
}
