import { tokenizeText } from '@tadween/domain/text/normalize.ts'

const FILLER = /^(u+[hm]+|m+h*m+|h+m+|erm?|ah|eh|huh)$/

export interface WordErrors {
  errorCount: number
  referenceWordCount: number
}

/** Folds case, punctuation, fillers, Arabic letter variants and AMI's spelled letters (`T_V_`). */
function listScoredWords(text: string): string[] {
  return tokenizeText(text.replaceAll('_', '')).filter((word) => !FILLER.test(word))
}

/** Counts the substitutions, deletions and insertions of the cheapest word alignment. */
export function countWordErrors(reference: string, hypothesis: string): WordErrors {
  const referenceWords = listScoredWords(reference)
  const hypothesisWords = listScoredWords(hypothesis)
  const distances = Int32Array.from({ length: hypothesisWords.length + 1 }, (_, index) => index)
  for (const referenceWord of referenceWords) {
    let diagonal = distances[0]!
    distances[0] = diagonal + 1
    for (let index = 1; index < distances.length; index++) {
      const substitution = diagonal + (referenceWord === hypothesisWords[index - 1] ? 0 : 1)
      diagonal = distances[index]!
      distances[index] = Math.min(substitution, diagonal + 1, distances[index - 1]! + 1)
    }
  }
  return { errorCount: distances.at(-1)!, referenceWordCount: referenceWords.length }
}

/** The pooled rate: all errors over all reference words. */
export function getWordErrorPercent(items: readonly WordErrors[]): number {
  const errorCount = items.reduce((sum, item) => sum + item.errorCount, 0)
  return (100 * errorCount) / items.reduce((sum, item) => sum + item.referenceWordCount, 0)
}

export function joinSegmentTexts(segments: readonly { text: string }[]): string {
  return segments.map(({ text }) => text).join(' ')
}

export function measureWordErrorPercent(
  reference: string,
  segments: readonly { text: string }[]
): number {
  return getWordErrorPercent([countWordErrors(reference, joinSegmentTexts(segments))])
}
