import { and, eq, inArray, isNull } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import type { SharedContext } from '#src/dependencies.ts'
import { clearAccountPlan } from '#src/features/entitlements/service.ts'
import { allowanceGrants, ledgerEntries } from '#src/features/entitlements/tables.ts'
import { jobs } from '#src/features/jobs/tables.ts'
import { findMedia, getRecordingState, releaseMedia } from '#src/features/media/repository.ts'
import { mediaFiles, recordingStates } from '#src/features/media/tables.ts'
import { getGuestOwnerId, lockCaller, requireAccountId, type Caller } from '#src/http/caller.ts'
import { deleteAudioAndJobs } from './recordings.ts'

/**
 * Moves the audio, jobs and usage of the caller's device to the caller's account. It is safe to
 * repeat and while a job runs. Follow with `purgeReleasedMedia`.
 */
export async function adoptGuestData(
  context: SharedContext,
  transaction: Transaction,
  caller: Caller
): Promise<void> {
  const accountId = requireAccountId(caller)
  const guestId = getGuestOwnerId(caller.deviceHash)
  const isGuestFile = eq(mediaFiles.ownerId, guestId)
  await lockCaller(transaction, caller)

  const duplicateIds: string[] = []
  for (const { id, recordingId } of await transaction
    .select()
    .from(mediaFiles)
    .where(isGuestFile)) {
    const accountKey = { ownerId: accountId, recordingId }
    const accountFile = await findMedia(transaction, accountKey)
    if (accountFile) duplicateIds.push(accountFile.sha256 ? id : accountFile.id)
    if ((await getRecordingState(transaction, accountKey)) === 'deleted') {
      await deleteAudioAndJobs(context, transaction, { ownerId: guestId, recordingId })
    }
  }
  await releaseMedia(transaction, inArray(mediaFiles.id, duplicateIds))
  await transaction.update(mediaFiles).set({ ownerId: accountId }).where(isGuestFile)
  await transaction.update(jobs).set({ ownerId: accountId }).where(eq(jobs.ownerId, guestId))
  await transaction
    .update(ledgerEntries)
    .set({ accountId })
    .where(and(eq(ledgerEntries.deviceHash, caller.deviceHash), isNull(ledgerEntries.accountId)))
}

/**
 * Deletes the account's audio, jobs and plan. Of its usage, only the minutes by hashed device id
 * remain. Follow with `purgeReleasedMedia`.
 */
export async function deleteAccountData(
  context: SharedContext,
  transaction: Transaction,
  accountId: string
): Promise<void> {
  await deleteAudioAndJobs(context, transaction, { ownerId: accountId })
  await transaction.delete(recordingStates).where(eq(recordingStates.ownerId, accountId))
  await transaction.delete(allowanceGrants).where(eq(allowanceGrants.ownerId, accountId))
  await clearAccountPlan(transaction, accountId)
  await transaction
    .update(ledgerEntries)
    .set({ accountId: null, recordingId: null, audioSha256: null, durationSec: null })
    .where(eq(ledgerEntries.accountId, accountId))
}
