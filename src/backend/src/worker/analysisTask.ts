import { ANALYSIS_STEPS, type JobStep } from '@tadween/domain/api/jobs.ts'
import type { Minutes } from '@tadween/domain/minutes/schema.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { DEFAULT_TEMPLATE_ID } from '@tadween/domain/templates/types.ts'
import { and, eq } from 'drizzle-orm'
import type { ExecutionContext } from '#src/ai/analysis/MeetingAnalyzer.ts'
import { completeJob } from '#src/features/jobs/lifecycle.ts'
import { jobAnswers, jobSteps } from '#src/features/jobs/tables.ts'
import type { AnalysisInput, StepOutputs } from '#src/pipeline/analysisTypes.ts'
import { buildAnalysisResult, runAnalysisStep } from '#src/pipeline/runAnalysis.ts'
import { translateMinutes } from '#src/pipeline/translateMinutes.ts'
import type { JobUpdate, TaskAttempt } from './context.ts'
import { finishStep, saveProgress, startStep } from './steps.ts'

type StoredOutputs = Partial<StepOutputs> & { transcribe?: Segment[] }

function createExecutionContext(attempt: TaskAttempt, step: JobStep): ExecutionContext {
  const { database, logger } = attempt.context
  const jobId = attempt.job.id
  return {
    signal: attempt.signal,
    onProgress: (fraction) =>
      attempt
        .saveCheckpoint((transaction) => saveProgress(transaction, attempt, step, fraction))
        .catch((error: unknown) => logger.debug({ error, jobId }, 'progress not stored')),
    answerStore: {
      async get(key) {
        const isTarget = and(eq(jobAnswers.jobId, jobId), eq(jobAnswers.key, key))
        const [row] = await database.select().from(jobAnswers).where(isTarget)
        return row?.answer.value
      },
      set: (key, value) =>
        attempt.saveCheckpoint(async (transaction) => {
          const answer = { value }
          await transaction
            .insert(jobAnswers)
            .values({ jobId, key, answer })
            .onConflictDoUpdate({ target: [jobAnswers.jobId, jobAnswers.key], set: { answer } })
        }),
    },
  }
}

async function loadStepOutputs({ context, job }: TaskAttempt): Promise<StoredOutputs> {
  const rows = await context.database
    .select()
    .from(jobSteps)
    .where(and(eq(jobSteps.jobId, job.id), eq(jobSteps.state, 'done')))
  return Object.fromEntries(rows.map((row) => [row.step, row.output]))
}

function createAnalysisInput({ job }: TaskAttempt, segments: Segment[]): AnalysisInput {
  const { request, durationSec, createdAt } = job
  return {
    recordingId: request.recordingId,
    segments,
    templateId: request.templateId ?? DEFAULT_TEMPLATE_ID,
    outputLanguage: request.outputLanguage ?? 'meeting',
    recordedAt: request.recordedAt ?? createdAt.toISOString(),
    timeZone: request.timeZone ?? 'UTC',
    durationSec,
    vocabulary: request.vocabulary ?? [],
  }
}

async function runTranslation(attempt: TaskAttempt, minutes: Minutes) {
  const { analyzer } = attempt.context
  await attempt.saveCheckpoint((transaction) => startStep(transaction, attempt, 'minutes'))
  const execution = createExecutionContext(attempt, 'minutes')
  return { minutes: await translateMinutes({ ...execution, minutes, analyzer }) }
}

async function runRemainingSteps(attempt: TaskAttempt) {
  const { analyzer } = attempt.context
  const { transcribe: storedSegments = [], ...outputs } = await loadStepOutputs(attempt)
  const segments = attempt.job.request.transcript?.segments ?? storedSegments
  const input = createAnalysisInput(attempt, segments)

  // One transaction per step stores its predecessor's output; the job's completion ends the last.
  let finishPreviousStep: JobUpdate | undefined
  for (const step of ANALYSIS_STEPS.filter((name) => !(name in outputs))) {
    await attempt.saveCheckpoint(async (transaction) => {
      await finishPreviousStep?.(transaction)
      await startStep(transaction, attempt, step)
    })
    attempt.context.logger.debug({ jobId: attempt.job.id, step }, 'step started')
    const execution = createExecutionContext(attempt, step)
    const output = await runAnalysisStep(step, { ...execution, input, outputs, analyzer })
    Object.assign(outputs, { [step]: output })
    finishPreviousStep = (transaction) => finishStep(transaction, attempt, step, output)
  }
  const { durationSec } = input
  return { ...buildAnalysisResult(outputs), durationSec, transcript: { segments } }
}

export async function runAnalysisTask(attempt: TaskAttempt): Promise<JobUpdate> {
  const { minutes } = attempt.job.request
  const result = await (minutes ? runTranslation(attempt, minutes) : runRemainingSteps(attempt))
  return (transaction) => completeJob(attempt.context, transaction, attempt.job, result)
}
