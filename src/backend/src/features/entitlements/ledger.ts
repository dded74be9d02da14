import { randomUUID } from 'node:crypto'
import { computeChargeMin, getRemainingMin } from '@tadween/domain/rules/allowance.ts'
import { and, eq, isNull } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import { jobs } from '#src/features/jobs/tables.ts'
import { ApiError } from '#src/http/ApiError.ts'
import type { Caller } from '#src/http/caller.ts'
import { getEntitlement, matchCountedEntries } from './service.ts'
import { ledgerEntries } from './tables.ts'

interface Reservation {
  recordingId: string
  audioSha256: string
  durationSec: number
}

/** Returns the recording's reserved and charged entries, in any cycle, locked against release. */
export function lockRecordingCharges(
  transaction: Transaction,
  caller: Caller,
  recordingId: string
) {
  return transaction
    .select()
    .from(ledgerEntries)
    .where(and(matchCountedEntries(caller), eq(ledgerEntries.recordingId, recordingId)))
    .for('update')
}

/** Returns the id of the new entry, or throws 402. The transaction must hold `lockCaller`. */
export async function reserveMinutes(
  transaction: Transaction,
  caller: Caller,
  reservation: Reservation,
  now: Date
): Promise<string> {
  const entitlement = await getEntitlement(transaction, caller, now)
  const chargeMin = computeChargeMin(reservation.durationSec)
  const remainingMin = getRemainingMin(entitlement)
  if (chargeMin > remainingMin) {
    const message = `The recording costs ${chargeMin} minutes, and ${remainingMin} of ${entitlement.allowanceMin} remain`
    throw new ApiError(402, 'allowance_exceeded', message)
  }
  const id = randomUUID()
  await transaction.insert(ledgerEntries).values({
    ...reservation,
    id,
    deviceHash: caller.deviceHash,
    accountId: caller.accountId,
    cycleStart: new Date(entitlement.cycleStart),
    chargeMin,
    state: 'reserved',
  })
  return id
}

/**
 * Settles the reservation of a job that has just ended, and returns the minutes that this charges.
 * Concurrent jobs on the same audio share a reservation, which only the last of them releases.
 */
export async function settleReservation(
  transaction: Transaction,
  entryId: string,
  state: 'charged' | 'released'
): Promise<number> {
  const isTarget = eq(ledgerEntries.id, entryId)
  const [entry] = await transaction.select().from(ledgerEntries).where(isTarget).for('update')
  if (entry?.state !== 'reserved') return 0
  const isSharingJob = and(eq(jobs.ledgerEntryId, entryId), isNull(jobs.finishedAt))
  if (state === 'released' && (await transaction.$count(jobs, isSharingJob)) > 0) return 0
  await transaction.update(ledgerEntries).set({ state }).where(isTarget)
  return state === 'charged' ? entry.chargeMin : 0
}
