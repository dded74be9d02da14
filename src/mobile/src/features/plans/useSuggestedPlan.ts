import { planSchema, type Plan } from '@tadween/domain/api/entitlement.ts'
import { computeChargeMin, PLAN_ALLOWANCE_MIN } from '@tadween/domain/rules/allowance.ts'
import { findRecord } from '#src/db/records.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'

/** The smallest upgrade that covers the recording. A subscriber with no recording keeps the plan. */
export function useSuggestedPlan(currentPlan: Plan, recordingId = ''): Plan {
  const recording = useDatabaseQuery(['plansRecording', recordingId], (scope) =>
    findRecord(scope, 'recording', recordingId)
  ).data
  if (!recordingId && currentPlan !== 'free') return currentPlan
  const requiredMin = Math.max(
    PLAN_ALLOWANCE_MIN[currentPlan] + 1,
    computeChargeMin(recording?.durationSec ?? 0)
  )
  return planSchema.options.find((plan) => PLAN_ALLOWANCE_MIN[plan] >= requiredMin) ?? currentPlan
}
