import { JOB_STEPS, type JobStep } from '@tadween/domain/api/jobs.ts'
import { and, eq, sql } from 'drizzle-orm'
import type { Transaction } from '#src/db/database.ts'
import { jobs, jobSteps } from '#src/features/jobs/tables.ts'
import type { TaskAttempt } from './context.ts'

/** The step's rough share of the job's running time. */
function getStepWeight({ context, job }: TaskAttempt, step: JobStep): number {
  if (job.request.minutes) return step === 'minutes' ? 1 : 0
  if (step === 'transcribe') return job.mediaId ? 200 : 0
  return step === 'summarise' && context.analyzer.generationMethod === 'abstractive' ? 100 : 1
}

/** `fraction` is the completed part of `step`. The job's progress never decreases. */
export async function saveProgress(
  transaction: Transaction,
  attempt: TaskAttempt,
  step: JobStep,
  fraction: number
): Promise<void> {
  const sumWeights = (steps: readonly JobStep[]) =>
    steps.reduce((total, name) => total + getStepWeight(attempt, name), 0)
  const completedWeight =
    sumWeights(JOB_STEPS.slice(0, JOB_STEPS.indexOf(step))) + fraction * sumWeights([step])
  const percent = Math.min(99, Math.floor((100 * completedWeight) / sumWeights(JOB_STEPS)))
  const progressPercent = sql`greatest(${jobs.progressPercent}, ${percent})`
  await transaction
    .update(jobs)
    .set({ state: 'running', step, progressPercent, modelDownloadPercent: null })
    .where(eq(jobs.id, attempt.job.id))
}

export async function insertStep(
  transaction: Transaction,
  attempt: TaskAttempt,
  step: JobStep
): Promise<void> {
  const startedAt = attempt.context.getCurrentTime()
  await transaction
    .insert(jobSteps)
    .values({ jobId: attempt.job.id, step, state: 'running', startedAt })
    .onConflictDoNothing()
}

export async function startStep(
  transaction: Transaction,
  attempt: TaskAttempt,
  step: JobStep
): Promise<void> {
  await insertStep(transaction, attempt, step)
  await saveProgress(transaction, attempt, step, 0)
}

export async function finishStep(
  transaction: Transaction,
  { context, job }: TaskAttempt,
  step: JobStep,
  output: unknown
): Promise<void> {
  await transaction
    .update(jobSteps)
    .set({ state: 'done', output, finishedAt: context.getCurrentTime() })
    .where(and(eq(jobSteps.jobId, job.id), eq(jobSteps.step, step)))
}
