import { jobResultSchema } from '@tadween/domain/api/jobs.ts'
import { detectTextDirection, getLanguageDirection } from '@tadween/domain/text/direction.ts'
import type { AnalysisResult, StepContext } from '../analysisTypes.ts'
import { PipelineError } from '../PipelineError.ts'

const MAX_INSIGHT_COUNT = 7

const analysisResultSchema = jobResultSchema.omit({
  durationSec: true,
  minutesCharged: true,
  transcript: true,
})

function selectEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.max(1, items.length / maxCount)
  return items.filter((_, index) => Math.floor(index / stride) > Math.floor((index - 1) / stride))
}

/** Assembles the result, and fails when it breaks the API schema or is in the wrong language. */
export function checkFormat({ input, analyzer, getOutput, endedAt }: StepContext): AnalysisResult {
  const minutes = getOutput('minutes')
  const { agenda, discussions, decisions, actions, language } = minutes
  const listTexts = (items: readonly { text: string }[]) => items.map((item) => item.text)

  const direction = detectTextDirection(
    listTexts([...agenda, ...discussions, ...decisions, ...actions]).join(' ')
  )
  const isWritten = analyzer.generationMethod === 'abstractive'
  if (isWritten && direction && direction !== getLanguageDirection(language)) {
    throw new PipelineError(
      'analysis_failed',
      `The minutes are not in the output language "${language}".`
    )
  }

  const { points } = getOutput('summarise')
  // The summary has no review mark, so it takes nothing that needs review.
  const isSupported = (item: { needsReview?: boolean }) => !item.needsReview
  const supportedPoints = points.filter(isSupported)
  const keyPoints = supportedPoints.filter((point) => point.isKey)
  const insights = selectEvenly(
    keyPoints.length > 0 ? keyPoints : supportedPoints,
    MAX_INSIGHT_COUNT
  )
  const result: AnalysisResult = {
    detectedLanguage: getOutput('detect_language').detectedLanguage,
    generationMethod: analyzer.generationMethod,
    title: getOutput('title').title,
    summary: {
      id: input.recordingId,
      recordingId: input.recordingId,
      language,
      insights: listTexts(insights),
      insightSourceRanges: insights.map((insight) => insight.sourceRange),
      decisions: listTexts(decisions.filter(isSupported)),
      actionItems: listTexts(actions.filter(isSupported)),
      updatedAt: endedAt,
    },
    minutes,
    tasks: getOutput('tasks'),
    events: getOutput('calendar_events'),
  }
  const { error } = analysisResultSchema.safeParse(result)
  if (error) {
    const paths = error.issues.map((issue) => issue.path.join('.')).join(', ')
    throw new PipelineError('analysis_failed', `The result has invalid values at ${paths}.`)
  }
  return result
}
