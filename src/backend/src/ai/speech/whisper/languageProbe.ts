import type { Language } from '@tadween/domain/language.ts'
import type { Prediction } from './prediction.ts'
import { LANGUAGE_TOKENS, type WhisperTokenizer } from './WhisperTokenizer.ts'

const MIN_LOG_ODDS = 2
/** Music and noise lean towards English. They show as likely non-speech in no likely language. */
const MAX_NO_SPEECH_PROBABILITY = 0.5
const MIN_LANGUAGE_PROBABILITY = 0.2

/** What the model predicts before any text, for a clip and for equal slices of it. */
export interface LanguageProbe {
  noSpeechProbability: number
  arabicLogOdds: number[]
  /** Undefined for a slice without clear speech in either language. */
  sliceLanguages: (Language | undefined)[]
}

/** `predictions` follow the order of `listProbeRanges`. */
export function readLanguageProbe(
  tokenizer: WhisperTokenizer,
  predictions: Prediction[]
): LanguageProbe {
  const [wholeClip, ...slices] = predictions.map(({ logProbabilities }) => {
    const getScore = (token: number) => logProbabilities[tokenizer.getOutputIndex(token)]!
    const arabicLogOdds = getScore(LANGUAGE_TOKENS.ar) - getScore(LANGUAGE_TOKENS.en)
    const language: Language = arabicLogOdds > 0 ? 'ar' : 'en'
    const noSpeechProbability = Math.exp(getScore(tokenizer.noSpeechToken))
    const hasSpeech =
      noSpeechProbability <= MAX_NO_SPEECH_PROBABILITY ||
      Math.exp(getScore(LANGUAGE_TOKENS[language])) >= MIN_LANGUAGE_PROBABILITY
    const isClear = hasSpeech && Math.abs(arabicLogOdds) >= MIN_LOG_ODDS
    return { noSpeechProbability, arabicLogOdds, language: isClear ? language : undefined }
  })
  return {
    noSpeechProbability: wholeClip!.noSpeechProbability,
    arabicLogOdds: slices.map((slice) => slice.arabicLogOdds),
    sliceLanguages: slices.map((slice) => slice.language),
  }
}
