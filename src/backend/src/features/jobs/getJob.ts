import type { Job } from '@tadween/domain/api/jobs.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { and, eq, gt, lte, sql } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { jobChunks, jobs } from './tables.ts'

export function matchOwnedJob(ownerId: string, jobId: string) {
  return and(eq(jobs.id, jobId), eq(jobs.ownerId, ownerId))
}

export function createMissingJobError(jobId: string): ApiError {
  return new ApiError(404, 'not_found', `Job ${jobId} does not exist`)
}

/** Reads only the chunks that hold the requested segments. `endIndex` is a chunk boundary. */
export async function listSegments(
  executor: QueryExecutor,
  jobId: string,
  startIndex: number,
  endIndex: number
): Promise<Segment[]> {
  if (startIndex >= endIndex) return []
  const runningTotal = sql<number>`sum(${jobChunks.segmentCount}) over (order by ${jobChunks.chunkIndex})`
  const chunks = executor
    .select({
      segments: jobChunks.segments,
      endIndex: runningTotal.mapWith(Number).as('end_index'),
    })
    .from(jobChunks)
    .where(eq(jobChunks.jobId, jobId))
    .as('chunks')
  const rows = await executor
    .select()
    .from(chunks)
    .where(and(gt(chunks.endIndex, startIndex), lte(chunks.endIndex, endIndex)))
    .orderBy(chunks.endIndex)
  return rows.flatMap((row) => row.segments.slice(startIndex - row.endIndex))
}

export async function getJob(
  executor: QueryExecutor,
  ownerId: string,
  jobId: string,
  segmentOffset = 0
): Promise<Job> {
  const [row] = await executor
    .select({
      id: jobs.id,
      recordingId: jobs.recordingId,
      state: jobs.state,
      step: jobs.step,
      progressPercent: jobs.progressPercent,
      modelDownloadPercent: jobs.modelDownloadPercent,
      segmentCount: jobs.availableSegmentCount,
      errorCode: jobs.errorCode,
      errorMessage: jobs.errorMessage,
      result: jobs.result,
    })
    .from(jobs)
    .where(matchOwnedJob(ownerId, jobId))
  if (!row) throw createMissingJobError(jobId)

  const { segmentCount, errorCode, errorMessage, ...job } = row
  const segments = await listSegments(executor, jobId, segmentOffset, segmentCount)
  return {
    ...job,
    modelDownloadPercent: job.modelDownloadPercent ?? undefined,
    error: errorCode ? { code: errorCode, message: errorMessage ?? '' } : undefined,
    result: segmentCount > 0 ? { transcript: { segments } } : (job.result ?? undefined),
  }
}
