import { randomUUID } from 'node:crypto'
import type { JobRequest } from '@tadween/domain/api/jobs.ts'
import { MAX_FREE_JOBS_PER_DAY } from '@tadween/domain/limits.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { findTemplate } from '@tadween/domain/templates/catalogue.ts'
import { and, eq } from 'drizzle-orm'
import { runTransaction, type Transaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { lockRecordingCharges, reserveMinutes } from '#src/features/entitlements/ledger.ts'
import { assertRecordingNotDeleted } from '#src/features/media/repository.ts'
import { consumeRateLimit, type RateLimit } from '#src/features/rateLimits/service.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { lockCaller, type Caller } from '#src/http/caller.ts'
import { createMissingJobError, matchOwnedJob } from './queries.ts'
import { getMeasuredAudio, measureAudio } from './measureAudio.ts'
import { jobs, type JobRow } from './tables.ts'

const FREE_JOB_LIMIT: RateLimit = {
  name: 'free jobs',
  maxCount: MAX_FREE_JOBS_PER_DAY,
  windowSec: 24 * 60 * 60,
  errorCode: 'free_job_limit',
}

/** About three times 4 hours of fast speech. It bounds the analysis that a free job can demand. */
const MAX_TRANSCRIPT_LENGTH = 750_000
const MAX_TRANSCRIPT_SEGMENTS = 20_000

function validateTranscriptSize(segments: Segment[]): void {
  const length = segments.reduce((total, segment) => total + segment.text.length, 0)
  if (length <= MAX_TRANSCRIPT_LENGTH && segments.length <= MAX_TRANSCRIPT_SEGMENTS) return
  const message = `transcript must have at most ${MAX_TRANSCRIPT_LENGTH} characters and ${MAX_TRANSCRIPT_SEGMENTS} segments, received ${length} and ${segments.length}`
  throw new ApiError(413, 'body_too_large', message)
}

function validateRequest({ recordingId, templateId, transcript, minutes }: JobRequest): void {
  if (templateId !== undefined && !findTemplate(templateId)) {
    throw new ApiError(422, 'unknown_template', `templateId "${templateId}" is not a template`)
  }
  if (transcript) validateTranscriptSize(transcript.segments)
  if (transcript && minutes) {
    throw new ApiError(400, 'invalid_request', 'transcript and minutes are mutually exclusive')
  }
  if (minutes && minutes.recordingId.toLowerCase() !== recordingId.toLowerCase()) {
    throw new ApiError(400, 'invalid_request', `minutes.recordingId must be ${recordingId}`)
  }
}

/** Reserves minutes or counts a free job, and returns the columns that depend on the job's kind. */
async function admitJob(
  transaction: Transaction,
  caller: Caller,
  { recordingId, transcript, minutes }: JobRequest,
  now: Date
): Promise<Pick<JobRow, 'step'> & Partial<JobRow>> {
  const { ownerId } = caller
  const countFreeJob = () => consumeRateLimit(transaction, FREE_JOB_LIMIT, ownerId, now)
  if (minutes) {
    await countFreeJob()
    return { step: 'minutes' }
  }

  const charges = await lockRecordingCharges(transaction, caller, recordingId)
  if (transcript) {
    const charge = charges.find((entry) => entry.state === 'charged')
    if (!charge) {
      const message = `transcript requires a charged job on the audio of recording ${recordingId}`
      throw new ApiError(422, 'recording_not_charged', message)
    }
    await countFreeJob()
    return { step: 'detect_language', durationSec: charge.durationSec ?? 0 }
  }

  const { mediaId, ...audio } = await getMeasuredAudio(transaction, { ownerId, recordingId })
  const charge = charges.find((entry) => entry.audioSha256 === audio.audioSha256)
  if (charge) await countFreeJob()
  const ledgerEntryId =
    charge?.id ?? (await reserveMinutes(transaction, caller, { ...audio, recordingId }, now))
  return { step: 'transcribe', mediaId, ledgerEntryId, durationSec: audio.durationSec }
}

/** Returns the id of the new job, or of the job that an earlier request with `request.id` made. */
export async function createJob(
  context: ServerContext,
  caller: Caller,
  request: JobRequest
): Promise<string> {
  validateRequest(request)
  const id = request.id ?? randomUUID()
  const key = { ownerId: caller.ownerId, recordingId: request.recordingId }
  if (!request.transcript && !request.minutes) await measureAudio(context, key)

  await runTransaction(context.database, async (transaction) => {
    await lockCaller(transaction, caller)
    await assertRecordingNotDeleted(transaction, key)
    const isRepeat = and(matchOwnedJob(key.ownerId, id), eq(jobs.recordingId, key.recordingId))
    if ((await transaction.$count(jobs, isRepeat)) > 0) return

    const createdAt = context.getCurrentTime()
    const columns = await admitJob(transaction, caller, request, createdAt)
    const { rowCount } = await transaction
      .insert(jobs)
      .values({ ...columns, ...key, id, request, createdAt })
      .onConflictDoNothing()
    if (rowCount === 0) throw createMissingJobError(id)
    await context.queue.enqueue(transaction, columns.mediaId ? 'plan' : 'analyse', { jobId: id })
  })
  return id
}
