import { setTimeout as delay } from 'node:timers/promises'
import { and, eq, isNotNull, or } from 'drizzle-orm'
import { jobs } from '#src/features/jobs/tables.ts'
import type { TaskAttempt } from './context.ts'

const REPORT_INTERVAL_MS = 500

/** Shows the progress of a download on this job and on the audio jobs queued behind it. */
export async function waitForModels(attempt: TaskAttempt): Promise<void> {
  const { transcriber, database } = attempt.context
  const preparation = transcriber.prepareModels().then(() => true)
  const isQueuedOnAudio = and(eq(jobs.state, 'queued'), isNotNull(jobs.mediaId))
  let reportedPercent: number | null = null

  async function reportPercent(modelDownloadPercent: number | null): Promise<void> {
    reportedPercent = modelDownloadPercent
    attempt.restartStallTimeout()
    await database
      .update(jobs)
      .set({ modelDownloadPercent })
      .where(or(eq(jobs.id, attempt.job.id), isQueuedOnAudio))
  }

  try {
    while (!(await Promise.race([preparation, delay(REPORT_INTERVAL_MS, false)]))) {
      const { state, progressPercent = 0 } = transcriber.getModelStatus()
      const percent = state === 'downloading' ? Math.floor(progressPercent) : null
      attempt.signal.throwIfAborted()
      if (percent !== reportedPercent) await reportPercent(percent)
    }
  } finally {
    if (reportedPercent !== null) await reportPercent(null)
  }
}
