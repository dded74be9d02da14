import { and, eq } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import { createSegmentReader } from '#src/features/jobs/queries.ts'
import { jobChunks, jobs } from '#src/features/jobs/tables.ts'
import { getMediaPath } from '#src/features/media/storage.ts'
import { PipelineError } from '#src/pipeline/PipelineError.ts'
import type { JobUpdate, TaskAttempt } from './context.ts'
import { finishStep, insertStep, saveProgress } from './steps.ts'
import { waitForModels } from './waitForModels.ts'

/** The charge comes from the container's timestamps, which decoding must roughly confirm. */
const MAX_UNCHARGED_SEC = 60

async function prepareAudioRequest(attempt: TaskAttempt) {
  const { context, job, signal } = attempt
  if (!job.mediaId) throw new Error(`Job ${job.id} has no mediaId`)
  await waitForModels(attempt)
  return { audioPath: getMediaPath(context.mediaDirectory, job.mediaId), signal }
}

function matchChunk(jobId: string, chunkIndex: number) {
  return and(eq(jobChunks.jobId, jobId), eq(jobChunks.chunkIndex, chunkIndex))
}

/**
 * A chunk enters the queue when the one before it starts. Each job therefore has one waiting chunk:
 * jobs take turns, and idle workers still share a long recording.
 */
async function enqueueChunk(
  transaction: Transaction,
  { context, job }: TaskAttempt,
  chunkIndex: number
): Promise<void> {
  const { rowCount } = await transaction
    .update(jobChunks)
    .set({ state: 'queued' })
    .where(and(matchChunk(job.id, chunkIndex), eq(jobChunks.state, 'planned')))
  if (rowCount)
    await context.queue.enqueue(transaction, 'transcribe', { jobId: job.id, chunkIndex })
}

function createNoSpeechError(): PipelineError {
  return new PipelineError('no_speech', 'The recording contains no speech')
}

export async function planTranscription(attempt: TaskAttempt): Promise<JobUpdate> {
  const { context, job } = attempt
  const request = await prepareAudioRequest(attempt)
  // The job stays queued, and free to cancel, until a worker takes its first chunk.
  await attempt.saveCheckpoint((transaction) => insertStep(transaction, attempt, 'transcribe'))
  const chunks = await context.transcriber.planChunks(request)
  const speechEndMs = chunks.at(-1)?.windows.at(-1)?.at(-1)?.endMs
  if (speechEndMs === undefined) throw createNoSpeechError()
  if (speechEndMs > (job.durationSec + MAX_UNCHARGED_SEC) * 1000) {
    const message = `The file's timestamps cover ${job.durationSec} seconds, but it decodes to at least ${Math.floor(speechEndMs / 1000)}`
    throw new PipelineError('audio_unreadable', message)
  }
  return async (transaction) => {
    const state = 'planned' as const
    await transaction
      .insert(jobChunks)
      .values(chunks.map((plan, chunkIndex) => ({ jobId: job.id, chunkIndex, plan, state })))
    await enqueueChunk(transaction, attempt, 0)
  }
}

async function saveTranscriptionProgress(
  transaction: Transaction,
  attempt: TaskAttempt
): Promise<void> {
  const jobId = attempt.job.id
  const chunks = await transaction
    .select({ state: jobChunks.state, segmentCount: jobChunks.segmentCount })
    .from(jobChunks)
    .where(eq(jobChunks.jobId, jobId))
    .orderBy(jobChunks.chunkIndex)
  const firstPendingIndex = chunks.findIndex((chunk) => chunk.state !== 'done')
  const availableChunks = firstPendingIndex < 0 ? chunks : chunks.slice(0, firstPendingIndex)
  const availableSegmentCount = availableChunks.reduce((sum, chunk) => sum + chunk.segmentCount, 0)
  const doneCount = chunks.filter((chunk) => chunk.state === 'done').length
  await transaction.update(jobs).set({ availableSegmentCount }).where(eq(jobs.id, jobId))
  await saveProgress(transaction, attempt, 'transcribe', doneCount / chunks.length)
  if (doneCount === chunks.length) {
    await attempt.context.queue.enqueue(transaction, 'label_speakers', { jobId })
  }
}

export async function transcribeChunk(attempt: TaskAttempt): Promise<JobUpdate> {
  const { context, job } = attempt
  const { chunkIndex = 0 } = attempt.payload
  const isTarget = matchChunk(job.id, chunkIndex)
  const request = await prepareAudioRequest(attempt)
  await attempt.saveCheckpoint(async (transaction) => {
    await saveProgress(transaction, attempt, 'transcribe', 0)
    await enqueueChunk(transaction, attempt, chunkIndex + 1)
  })
  const [row] = await context.database.select().from(jobChunks).where(isTarget)
  if (!row) throw new Error(`Job ${job.id} has no chunk ${chunkIndex}`)
  const segments = await context.transcriber.transcribeChunk({
    ...request,
    chunk: row.plan,
    languageHint: job.request.languageHint,
    vocabulary: job.request.vocabulary ?? [],
  })
  return async (transaction) => {
    await transaction
      .update(jobChunks)
      .set({ state: 'done', segments, segmentCount: segments.length })
      .where(isTarget)
    await saveTranscriptionProgress(transaction, attempt)
  }
}

export async function labelSpeakers(attempt: TaskAttempt): Promise<JobUpdate> {
  const { context, job } = attempt
  const listSegments = createSegmentReader(context.database)
  const segments = await listSegments(job.id, 0, job.availableSegmentCount)
  if (!segments.some((segment) => segment.text.trim())) throw createNoSpeechError()
  const request = await prepareAudioRequest(attempt)
  const labelledSegments = await context.transcriber.labelSpeakers({ ...request, segments })
  return async (transaction) => {
    await finishStep(transaction, attempt, 'transcribe', labelledSegments)
    await context.queue.enqueue(transaction, 'analyse', { jobId: job.id })
  }
}
