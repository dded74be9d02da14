import { z } from 'zod'
import { instantSchema } from '../primitives.ts'

export const planSchema = z.enum(['free', 'starter', 'pro', 'business'])

export const entitlementSchema = z.object({
  plan: planSchema,
  allowanceMin: z.int().nonnegative(),
  usedMin: z.int().nonnegative(),
  cycleStart: instantSchema,
  cycleEnd: instantSchema,
})

export type Plan = z.infer<typeof planSchema>
export type PaidPlan = Exclude<Plan, 'free'>
export type Entitlement = z.infer<typeof entitlementSchema>
