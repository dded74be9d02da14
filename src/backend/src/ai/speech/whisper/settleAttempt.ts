import { getOtherLanguage } from '@tadween/domain/language.ts'
import { getFullRange, shiftRange } from '../ranges.ts'
import type { Recognition } from '../SpeechRecognizer.ts'
import { sliceClip, type Clip } from './clip.ts'
import { planSecondAttempt } from './planSecondAttempt.ts'
import {
  findSkippedClauses,
  moveWordsOutOfClauses,
  reviewClause,
  type ClipLanguage,
} from './skippedClauses.ts'

/** Adds a clip's final result to its window's, and returns the clips that remain to be decoded. */
export function settleAttempt(
  clip: Clip,
  attempt: Recognition,
  clipLanguage: ClipLanguage
): Clip[] {
  const reviewed = clip.skippedClause ? reviewClause(attempt, clipLanguage) : attempt
  const secondAttempt = planSecondAttempt(clip, reviewed, clipLanguage)
  if (secondAttempt) return [secondAttempt]

  const { segments, outcome } =
    reviewed.outcome === 'complete' ? reviewed : (clip.previousAttempt ?? reviewed)
  const durationMs = getFullRange(clip.samples).endMs
  // A clause's audio can include the word that follows it, which must not be recognised twice.
  const mayHoldClauses = outcome === 'complete' && !clip.skippedClause?.isFollowedByText
  const clauses = mayHoldClauses ? findSkippedClauses(segments, durationMs, clipLanguage) : []
  clip.recognitions.push({
    segments: moveWordsOutOfClauses(segments, clauses).map((word) =>
      shiftRange(word, clip.offsetMs)
    ),
    outcome,
  })
  return clauses.map((range) => ({
    ...sliceClip(clip, range, getOtherLanguage(clipLanguage.language)),
    skippedClause: { isFollowedByText: range.endMs < durationMs },
  }))
}
