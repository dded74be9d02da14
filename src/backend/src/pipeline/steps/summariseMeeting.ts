import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { toCalendarDate } from '@tadween/domain/time/zonedTime.ts'
import type { StepContext, StepOutputs } from '../analysisTypes.ts'
import { selectRecordedSpeech } from '../evidence/recordedSpeech.ts'
import { verifyCandidates } from '../evidence/verifyCandidates.ts'
import { withholdNames } from '../evidence/withholdNames.ts'

export async function summariseMeeting(context: StepContext): Promise<StepOutputs['summarise']> {
  const { input, analyzer, signal, answerStore, onProgress, getOutput } = context
  const template = getTemplate(input.templateId)
  const segments = selectRecordedSpeech(input.segments, template.excludedCues)
  const meetingDate = toCalendarDate(input.recordedAt, input.timeZone)
  const candidates = await analyzer.analyzeMeeting({
    segments,
    template,
    meetingDate,
    outputLanguage: getOutput('detect_language').outputLanguage,
    vocabulary: input.vocabulary,
    signal,
    answerStore,
    onProgress,
  })
  const verified = verifyCandidates(candidates, { segments, template, meetingDate })
  return template.withholdsNames ? withholdNames(verified, segments) : verified
}
