import { jobCreatedSchema, jobSchema, type Job } from '@tadween/domain/api/jobs.ts'
import { createId } from '@tadween/domain/ids.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { isPermanentRefusal } from '#src/api/errors.ts'
import type { ApiRequest } from '#src/api/transport.ts'
import { AudioMissingError, uploadAudio } from '#src/api/uploadAudio.ts'
import type { AppCore } from '#src/app/core.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'
import { describeErrorCode } from '#src/i18n/describeError.ts'
import {
  deleteOutboxRow,
  isOutboxRowCurrent,
  updateOutboxRow,
  type OutboxRow,
} from './jobOutbox.ts'
import { storeAudioJobFailure, storeJobResult } from './jobResults.ts'

/** The server measures the audio's duration before it answers. */
const SUBMIT_TIMEOUT_MS = 120_000

export interface JobProgress {
  phase: 'uploading' | 'queued' | 'downloadingModel' | 'running'
  /** Of the current phase, from 0 to 1. */
  fraction: number
  step?: string
  /** The transcript so far. */
  segments?: Segment[]
}

interface SenderContext {
  core: AppCore
  row: OutboxRow
  /** The segments that earlier polls returned. */
  knownSegments: Segment[]
  onProgress: (progress: JobProgress) => void
}

class RowSupersededError extends Error {}

/** Runs `change` only if nothing cancelled the row while its request was in flight. */
function advanceRow(
  { core, row }: SenderContext,
  change: (scope: Scope) => Promise<void>
): Promise<boolean> {
  return core.database.write(async (scope) => {
    const isCurrent = await isOutboxRowCurrent(scope, row)
    if (isCurrent) await change(scope)
    return isCurrent
  })
}

async function failJob(context: SenderContext, errorCode: string): Promise<void> {
  const { core, row } = context
  const isCurrent = await advanceRow(context, async (scope) => {
    if (row.jobKind === 'audio') await storeAudioJobFailure(scope, row.recordingId, errorCode)
    await deleteOutboxRow(scope, row)
  })
  if (isCurrent && row.jobKind !== 'audio') {
    const { t } = core.i18n
    void core.feedback.requestConfirmation({
      title: t(row.jobKind === 'rerun' ? 'processing.rerunFailed' : 'processing.translationFailed'),
      message: `${describeErrorCode(errorCode, t)} ${t('processing.minutesUnchanged')}`,
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    })
  }
}

async function submitJob(context: SenderContext): Promise<void> {
  const { core, row, onProgress } = context
  const { api, database, platform } = core
  const recording = await database.read((scope) => findRecord(scope, 'recording', row.recordingId))
  if (!recording) return void (await advanceRow(context, (scope) => deleteOutboxRow(scope, row)))

  async function reportProgress(progress: JobProgress) {
    if (!(await database.read((scope) => isOutboxRowCurrent(scope, row))))
      throw new RowSupersededError()
    onProgress(progress)
  }

  if (row.jobKind === 'audio') {
    await uploadAudio({
      api,
      files: platform.files,
      recording,
      onProgress: (fraction) => reportProgress({ phase: 'uploading', fraction }),
    })
  }
  await reportProgress({ phase: 'queued', fraction: 0 })
  await api.requestJson(
    {
      method: 'POST',
      path: '/jobs',
      json: { ...row.request, id: row.jobId },
      timeoutMs: SUBMIT_TIMEOUT_MS,
    },
    jobCreatedSchema
  )
  await advanceRow(context, (scope) => updateOutboxRow(scope, row, { operation: 'poll' }))
}

function getJobProgress(job: Job, knownSegments: Segment[]): JobProgress {
  const newSegments = job.result?.transcript?.segments ?? []
  const segments = newSegments.length > 0 ? [...knownSegments, ...newSegments] : knownSegments
  if (job.modelDownloadPercent !== undefined)
    return { phase: 'downloadingModel', fraction: job.modelDownloadPercent / 100, segments }
  return {
    phase: job.state === 'queued' ? 'queued' : 'running',
    fraction: job.progressPercent / 100,
    step: job.step,
    segments,
  }
}

/** Resolves false while the job is unfinished. */
async function pollJob(context: SenderContext): Promise<boolean> {
  const { core, row, knownSegments, onProgress } = context
  const job = await core.api
    .requestJson({ path: `/jobs/${row.jobId}?segmentOffset=${knownSegments.length}` }, jobSchema)
    .catch((error: unknown) => {
      if (isPermanentRefusal(error) && error.code === 'not_found') return null
      throw error
    })
  if (job?.state === 'queued' || job?.state === 'running') {
    onProgress(getJobProgress(job, knownSegments))
    return false
  }
  const result = job?.result
  if (job?.state === 'failed') {
    await failJob(context, job.error?.code ?? 'internal_error')
  } else if (result) {
    await advanceRow(context, async (scope) => {
      await storeJobResult(scope, row, result)
      await updateOutboxRow(scope, row, { operation: 'acknowledge', request: null })
    })
  } else {
    // The result expired before this phone fetched it. The server computes it again at no charge.
    await advanceRow(context, (scope) =>
      updateOutboxRow(scope, row, { operation: 'submit', jobId: createId() })
    )
  }
  return true
}

async function sendFinalRequest(context: SenderContext, request: ApiRequest): Promise<void> {
  await context.core.api.sendRequest(request).catch((error: unknown) => {
    // The job or the audio is already gone, which is what the request was for.
    if (!isPermanentRefusal(error)) throw error
  })
  await advanceRow(context, (scope) => deleteOutboxRow(scope, context.row))
}

/**
 * Carries out the row's operation, which is safe to repeat. Resolves true when the row has moved on
 * and false when it must be polled again. Rejects with an error that a retry may overcome.
 */
export async function sendOutboxRow(context: SenderContext): Promise<boolean> {
  const { operation, jobId, recordingId } = context.row
  try {
    if (operation === 'poll') return await pollJob(context)
    if (operation === 'submit') await submitJob(context)
    if (operation === 'cancel')
      await sendFinalRequest(context, { method: 'DELETE', path: `/jobs/${jobId}` })
    if (operation === 'acknowledge')
      await sendFinalRequest(context, { method: 'POST', path: `/jobs/${jobId}/acknowledge` })
    if (operation === 'deleteMedia')
      await sendFinalRequest(context, { method: 'DELETE', path: `/media/${recordingId}` })
  } catch (error) {
    if (isPermanentRefusal(error)) await failJob(context, error.code)
    else if (error instanceof AudioMissingError) await failJob(context, 'audio_missing')
    else if (!(error instanceof RowSupersededError)) throw error
  }
  return true
}
