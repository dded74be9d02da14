import type { Entitlement, Plan } from '../api/entitlement.ts'
import { MAX_RECORDING_SEC } from '../limits.ts'

export const PLAN_ALLOWANCE_MIN: Record<Plan, number> = {
  free: 30,
  starter: 120,
  pro: 400,
  business: 1200,
}

/** Rounding to whole seconds first keeps encoder padding from costing a minute. */
export function computeChargeMin(durationSec: number): number {
  return Math.max(1, Math.ceil(Math.min(Math.round(durationSec), MAX_RECORDING_SEC) / 60))
}

export function getRemainingMin(
  entitlement: Pick<Entitlement, 'allowanceMin' | 'usedMin'>
): number {
  return Math.max(0, entitlement.allowanceMin - entitlement.usedMin)
}

/** The free plan's cycle is the calendar month in UTC. */
export function getFreeCycle(now: Date): { cycleStart: Date; cycleEnd: Date } {
  return {
    cycleStart: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth())),
    cycleEnd: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)),
  }
}

/** The balance that the app assumes, given the server's last answer. */
export function getCurrentEntitlement(
  cachedEntitlement: Entitlement | null,
  now: Date
): Entitlement {
  if (cachedEntitlement && Date.parse(cachedEntitlement.cycleEnd) > now.getTime())
    return cachedEntitlement
  if (cachedEntitlement && cachedEntitlement.plan !== 'free')
    return { ...cachedEntitlement, usedMin: 0 }
  const { cycleStart, cycleEnd } = getFreeCycle(now)
  return {
    plan: 'free',
    allowanceMin: PLAN_ALLOWANCE_MIN.free,
    usedMin: 0,
    cycleStart: cycleStart.toISOString(),
    cycleEnd: cycleEnd.toISOString(),
  }
}
