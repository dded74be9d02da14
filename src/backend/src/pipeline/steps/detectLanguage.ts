import { resolveOutputLanguage } from '@tadween/domain/rules/outputLanguage.ts'
import { countWordsByScript } from '@tadween/domain/text/direction.ts'
import type { StepContext, StepOutputs } from '../analysisTypes.ts'
import { PipelineError } from '../PipelineError.ts'

const MIN_MIXED_SHARE = 0.15

export function detectLanguage({ input }: StepContext): StepOutputs['detect_language'] {
  const text = input.segments
    .flatMap((segment) => (segment.isUnclear ? [] : segment.text))
    .join(' ')
  if (!text.trim()) throw new PipelineError('no_speech', 'The transcript has no clear speech.')
  const { ar, en } = countWordsByScript(text)
  const dominantLanguage = ar >= en ? 'ar' : 'en'
  return {
    detectedLanguage: Math.min(ar, en) / (ar + en) >= MIN_MIXED_SHARE ? 'mixed' : dominantLanguage,
    outputLanguage: resolveOutputLanguage(input.outputLanguage, dominantLanguage),
  }
}
