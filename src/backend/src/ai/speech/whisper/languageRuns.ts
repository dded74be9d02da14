import { getOtherLanguage, type Language } from '@tadween/domain/language.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { findPauseMs } from '../findPauseMs.ts'
import { getFullRange } from '../ranges.ts'
import type { TimedText } from '../SpeechRecognizer.ts'

/** In log odds. It keeps a borrowed term or a misjudged slice inside the surrounding run. */
const SWITCH_COST = 9
/** A shorter English phrase can share its slices with Arabic speech. */
const MIN_TRANSLATED_WORD_COUNT = 6

export interface LanguageRun extends SourceRange {
  language: Language
}

/**
 * Decoding as Arabic keeps English phrases, while decoding as English drops or translates Arabic.
 * Evidence of Arabic therefore counts more.
 */
function scoreEvidence(arabicLogOdds: number): number {
  const evidence = arabicLogOdds + 1
  return evidence > 0 ? 2 * evidence : evidence
}

/** The Viterbi path through the slices. */
function selectLanguages(arabicLogOdds: number[]): Language[] {
  const emptyPath = { score: 0, languages: [] as Language[] }
  let paths = { ar: emptyPath, en: emptyPath }
  for (const logOdds of arabicLogOdds) {
    const extendBestPath = (language: Language, gain: number) => {
      const other = paths[getOtherLanguage(language)]
      const switched = { ...other, score: other.score - SWITCH_COST }
      const bestPath = switched.score > paths[language].score ? switched : paths[language]
      return { score: bestPath.score + gain, languages: [...bestPath.languages, language] }
    }
    paths = { ar: extendBestPath('ar', scoreEvidence(logOdds)), en: extendBestPath('en', 0) }
  }
  return (paths.ar.score > paths.en.score ? paths.ar : paths.en).languages
}

/** True for a window that is Arabic only because Arabic evidence counts more. */
export function mayBeAccentedEnglish(arabicLogOdds: number[]): boolean {
  const totalLogOdds = arabicLogOdds.reduce((sum, logOdds) => sum + logOdds, 0)
  return totalLogOdds < 0 && !selectLanguages(arabicLogOdds).includes('en')
}

/** True if `words` holds a stretch of English where the audio of `samples` is Arabic. */
export function containsTranslation(
  words: TimedText[],
  samples: Float32Array,
  arabicLogOdds: number[]
): boolean {
  const sliceMs = getFullRange(samples).endMs / arabicLogOdds.length
  let wordCount = 0
  return words.some(({ text, startMs }) => {
    const isArabicAudio = (arabicLogOdds[Math.floor(startMs / sliceMs)] ?? 0) > 0
    wordCount = isArabicAudio && /[a-z]/i.test(text) ? wordCount + 1 : 0
    return wordCount >= MIN_TRANSLATED_WORD_COUNT
  })
}

/** Divides a window where its language changes. `arabicLogOdds` describes equal slices of it. */
export function findLanguageRuns(samples: Float32Array, arabicLogOdds: number[]): LanguageRun[] {
  const { endMs } = getFullRange(samples)
  const sliceMs = endMs / arabicLogOdds.length
  const runs: LanguageRun[] = []
  selectLanguages(arabicLogOdds).forEach((language, index) => {
    const previousRun = runs.at(-1)
    if (previousRun?.language === language) return
    if (previousRun) {
      const searchRange = { startMs: (index - 0.5) * sliceMs, endMs: (index + 0.5) * sliceMs }
      previousRun.endMs = findPauseMs(samples, searchRange)
    }
    runs.push({ startMs: previousRun?.endMs ?? 0, endMs, language })
  })
  return runs
}
