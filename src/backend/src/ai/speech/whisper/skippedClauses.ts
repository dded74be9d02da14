// A clause in the other language can be too short to divide a window, and Whisper then leaves it
// out. The language probe still detects it, so the clause is decoded alone and inserted.
import { getOtherLanguage, type Language } from '@tadween/domain/language.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { findGaps, getOverlapMs } from '../ranges.ts'
import type { Recognition, TimedText } from '../SpeechRecognizer.ts'
import type { LanguageProbe } from './languageProbe.ts'

const MIN_CLAUSE_MS = 1500
const MIN_CLAUSE_WORD_COUNT = 2
/** The word after a skipped clause is often aligned inside it, this long before the next word. */
const MISALIGNED_WORD_MS = 1000
const LETTER_PATTERNS = { ar: /[ء-ي]/, en: /[a-z]/i }

export interface ClipLanguage extends LanguageProbe {
  /** The language that the clip was decoded in. */
  language: Language
}

function isWrittenIn(language: Language, { text }: TimedText): boolean {
  return LETTER_PATTERNS[language].test(text)
}

function findRangeAt(ranges: SourceRange[], timeMs: number): SourceRange | undefined {
  return ranges.find(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs)
}

/** Returns the gaps in `words` that hold speech in the other language, in order. */
export function findSkippedClauses(
  words: TimedText[],
  durationMs: number,
  { language, sliceLanguages }: ClipLanguage
): SourceRange[] {
  const clauseLanguage = getOtherLanguage(language)
  const sliceMs = durationMs / sliceLanguages.length
  const slices = sliceLanguages.flatMap((sliceLanguage, index) =>
    sliceLanguage === clauseLanguage
      ? { startMs: index * sliceMs, endMs: (index + 1) * sliceMs }
      : []
  )
  const alignedWords = words.filter(
    ({ text, startMs, endMs }, index) =>
      !findRangeAt(slices, (startMs + endMs) / 2) ||
      (words[index + 1]?.startMs ?? 0) - startMs < MISALIGNED_WORD_MS ||
      /\p{P}$/u.test(text)
  )
  // Digits take far longer to say than their alignment shows, so a gap beside them is no omission.
  const isTranscribed = (gap: SourceRange) =>
    words.some(
      (word) =>
        getOverlapMs(word, gap) >= 0 && (isWrittenIn(clauseLanguage, word) || /\d/.test(word.text))
    )
  return findGaps(alignedWords, durationMs, MIN_CLAUSE_MS).filter(
    (gap) =>
      slices.some((slice) => getOverlapMs(slice, gap) >= MIN_CLAUSE_MS / 2) && !isTranscribed(gap)
  )
}

/** Moves a word that was aligned inside a clause to the clause's end. */
export function moveWordsOutOfClauses(words: TimedText[], clauses: SourceRange[]): TimedText[] {
  return words.map((word) => {
    const clause = findRangeAt(clauses, word.startMs)
    return clause ? { ...word, startMs: clause.endMs, endMs: clause.endMs } : word
  })
}

/**
 * A clause counts only if the probe confirms its language when it is heard alone. Doubt about its
 * text marks the clause as unclear, and not the whole window.
 */
export function reviewClause(
  { segments, outcome }: Recognition,
  { language, sliceLanguages }: ClipLanguage
): Recognition {
  const wordCount = segments.filter((word) => isWrittenIn(language, word)).length
  if (wordCount < MIN_CLAUSE_WORD_COUNT || !sliceLanguages.includes(language)) {
    return { segments: [], outcome: 'no_speech' }
  }
  if (outcome === 'complete') return { segments, outcome }
  const text = segments.map((word) => word.text).join(' ')
  const range = { startMs: segments[0]!.startMs, endMs: segments.at(-1)!.endMs }
  return { segments: [{ ...range, text, isUnclear: true }], outcome: 'complete' }
}
