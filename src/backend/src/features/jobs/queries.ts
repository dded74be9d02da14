import type { Job } from '@tadween/domain/api/jobs.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { and, eq, gt, lte, sql, type Placeholder } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { jobChunks, jobs } from './tables.ts'

export function matchOwnedJob(ownerId: string | Placeholder, jobId: string | Placeholder) {
  return and(eq(jobs.id, jobId), eq(jobs.ownerId, ownerId))
}

export function createMissingJobError(jobId: string): ApiError {
  return new ApiError(404, 'not_found', `Job ${jobId} does not exist`)
}

/** The reader loads only the chunks that hold the requested segments. `endIndex` ends a chunk. */
export function createSegmentReader(executor: QueryExecutor) {
  const runningTotal = sql`sum(${jobChunks.segmentCount}) over (order by ${jobChunks.chunkIndex})`
  const chunks = executor
    .select({
      segments: jobChunks.segments,
      endIndex: runningTotal.mapWith(Number).as('end_index'),
    })
    .from(jobChunks)
    .where(eq(jobChunks.jobId, sql.placeholder('jobId')))
    .as('chunks')
  const query = executor
    .select()
    .from(chunks)
    .where(
      and(
        gt(chunks.endIndex, sql.placeholder('startIndex')),
        lte(chunks.endIndex, sql.placeholder('endIndex'))
      )
    )
    .orderBy(chunks.endIndex)
    .prepare('list_segments')

  return async (jobId: string, startIndex: number, endIndex: number): Promise<Segment[]> => {
    if (startIndex >= endIndex) return []
    const rows = await query.execute({ jobId, startIndex, endIndex })
    return rows.flatMap((row) => row.segments.slice(startIndex - row.endIndex))
  }
}

/** Polling is most of the API's load, so its queries are prepared once. */
export function createJobReader(executor: QueryExecutor) {
  const listSegments = createSegmentReader(executor)
  const query = executor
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
    .where(matchOwnedJob(sql.placeholder('ownerId'), sql.placeholder('jobId')))
    .prepare('get_job')

  return async (ownerId: string, jobId: string, segmentOffset = 0): Promise<Job> => {
    const [row] = await query.execute({ ownerId, jobId })
    if (!row) throw createMissingJobError(jobId)
    const { segmentCount, errorCode, errorMessage, ...job } = row
    const segments = await listSegments(jobId, segmentOffset, segmentCount)
    return {
      ...job,
      modelDownloadPercent: job.modelDownloadPercent ?? undefined,
      error: errorCode ? { code: errorCode, message: errorMessage ?? '' } : undefined,
      result: segmentCount > 0 ? { transcript: { segments } } : (job.result ?? undefined),
    }
  }
}
