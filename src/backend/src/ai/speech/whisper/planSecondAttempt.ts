import type { Language } from '@tadween/domain/language.ts'
import type { Recognition } from '../SpeechRecognizer.ts'
import type { Clip } from './clip.ts'
import { containsTranslation, mayBeAccentedEnglish } from './languageRuns.ts'

/** Returns the clip to decode again if decoding it as Arabic gave text in the wrong language. */
export function planSecondAttempt(
  clip: Clip,
  attempt: Recognition,
  { language, arabicLogOdds }: { language: Language; arabicLogOdds: number[] }
): Clip | undefined {
  if (clip.previousAttempt || language !== 'ar') return undefined
  const previousAttempt = { ...attempt, outcome: 'uncertain' } as const
  if (
    attempt.outcome === 'uncertain' &&
    clip.languageHint === 'auto' &&
    mayBeAccentedEnglish(arabicLogOdds)
  ) {
    return { ...clip, languageHint: 'en', previousAttempt }
  }
  if (containsTranslation(attempt.segments, clip.samples, arabicLogOdds)) {
    return { ...clip, languageHint: 'ar', previousAttempt }
  }
  return undefined
}
