import { ANALYSIS_STEPS, type AnalysisStep } from '@tadween/domain/api/jobs.ts'
import type { MeetingAnalyzer } from '#src/ai/analysis/MeetingAnalyzer.ts'
import type {
  AnalysisInput,
  AnalysisResult,
  StepContext,
  StepOutputs,
  StepRequest,
} from './analysisTypes.ts'
import { buildAgenda } from './steps/buildAgenda.ts'
import { buildMinutes } from './steps/buildMinutes.ts'
import { checkFormat } from './steps/checkFormat.ts'
import { createCalendarEvents } from './steps/createCalendarEvents.ts'
import { createTasks } from './steps/createTasks.ts'
import { createTitle } from './steps/createTitle.ts'
import { detectLanguage } from './steps/detectLanguage.ts'
import { extractActions } from './steps/extractActions.ts'
import { extractAttendees } from './steps/extractAttendees.ts'
import { extractDecisions } from './steps/extractDecisions.ts'
import { summariseMeeting } from './steps/summariseMeeting.ts'

const STEP_FUNCTIONS: {
  [Step in AnalysisStep]: (context: StepContext) => StepOutputs[Step] | Promise<StepOutputs[Step]>
} = {
  detect_language: detectLanguage,
  summarise: summariseMeeting,
  extract_actions: extractActions,
  extract_attendees: extractAttendees,
  agenda: buildAgenda,
  decisions: extractDecisions,
  minutes: buildMinutes,
  tasks: createTasks,
  calendar_events: createCalendarEvents,
  title: createTitle,
  format_check: checkFormat,
}

function getStepOutput<Step extends AnalysisStep>(outputs: Partial<StepOutputs>, step: Step) {
  const output: StepOutputs[Step] | undefined = outputs[step]
  if (output === undefined) throw new Error(`outputs has no entry for step "${step}"`)
  return output
}

export async function runAnalysisStep<Step extends AnalysisStep>(
  step: Step,
  { outputs, ...request }: StepRequest
): Promise<StepOutputs[Step]> {
  request.signal.throwIfAborted()
  const { recordedAt, durationSec } = request.input
  return STEP_FUNCTIONS[step]({
    ...request,
    endedAt: new Date(Date.parse(recordedAt) + durationSec * 1000).toISOString(),
    getOutput: (earlierStep) => getStepOutput(outputs, earlierStep),
  })
}

export function buildAnalysisResult(outputs: Partial<StepOutputs>): AnalysisResult {
  return getStepOutput(outputs, 'format_check')
}

/** Runs every step in memory. Outputs pass through JSON, as they do when the worker stores them. */
export async function runAnalysis(
  input: AnalysisInput,
  analyzer: MeetingAnalyzer
): Promise<AnalysisResult> {
  const outputs: Partial<StepOutputs> = {}
  const { signal } = new AbortController()
  const request = { input, outputs, analyzer, signal, answerStore: new Map<string, unknown>() }
  for (const step of ANALYSIS_STEPS) {
    outputs[step] = JSON.parse(JSON.stringify(await runAnalysisStep(step, request)))
  }
  return buildAnalysisResult(outputs)
}
