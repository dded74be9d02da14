import { findLoopStart } from '../findLoopStart.ts'
import type { Recognition, TimedText } from '../SpeechRecognizer.ts'
import { alignTokens } from './alignTokens.ts'
import { echoesPrompt } from './createPrompt.ts'
import type { Prediction } from './prediction.ts'
import { END_TOKEN, LANGUAGE_TOKENS, type WhisperTokenizer } from './WhisperTokenizer.ts'

const MIN_LOOP_TOKEN_COUNT = 32
/** A word stretched over skipped speech would hide the gap from recovery. */
const MAX_WORD_MS = 1200
const MIN_MEAN_LOG_PROBABILITY = -0.9
/** The model's no-speech probability is unreliable alone, so it only rejects very little text. */
const MIN_DISTINCT_TOKEN_COUNT = 14
const MAX_NO_SPEECH_PROBABILITIES = { complete: 0.75, truncated: 0.6, uncertain: 0.4 }

/** The greedy transcript of one window. */
export class Hypothesis {
  private readonly tokens: number[] = []
  private readonly weightsByToken: Float32Array[] = []
  private logProbability = 0

  constructor(
    private readonly tokenizer: WhisperTokenizer,
    private readonly promptTokens: number[],
    private readonly frameCount: number,
    private readonly noSpeechProbability: number
  ) {}

  get isFinished(): boolean {
    return this.tokens.at(-1) === END_TOKEN || findLoopStart(this.tokens, MIN_LOOP_TOKEN_COUNT) >= 0
  }

  /** The tokens that the decoder has not seen yet. */
  get pendingTokens(): number[] {
    return this.tokens.length === 0 ? this.promptTokens : this.tokens.slice(-1)
  }

  appendBestToken({ logProbabilities, frameWeights }: Prediction): void {
    const { tokenizer } = this
    // An Arabic window that starts with an English word tends to go on as a translation.
    const excludesLatin = this.pendingTokens.includes(LANGUAGE_TOKENS.ar)
    const endIndex = tokenizer.getOutputIndex(END_TOKEN)
    let bestIndex = endIndex
    let bestScore = -Infinity
    for (let index = 0; index <= endIndex; index++) {
      if (logProbabilities[index]! <= bestScore) continue
      if (excludesLatin && tokenizer.hasLatinLetter(tokenizer.outputTokenIds[index]!)) continue
      bestIndex = index
      bestScore = logProbabilities[index]!
    }
    this.tokens.push(tokenizer.outputTokenIds[bestIndex]!)
    this.weightsByToken.push(frameWeights)
    this.logProbability += bestScore
  }

  getRecognition(): Recognition {
    const { tokens, promptTokens } = this
    const words = this.listWords()
    const isEcho = echoesPrompt(words.map(({ text }) => text).join(' '))
    const isUncertain = isEcho || this.logProbability / tokens.length < MIN_MEAN_LOG_PROBABILITY
    const ending = tokens.at(-1) === END_TOKEN ? 'complete' : 'truncated'
    const outcome = isUncertain ? 'uncertain' : ending
    const distinctTokens = new Set(tokens.filter((token) => !promptTokens.includes(token)))
    if (
      distinctTokens.size < MIN_DISTINCT_TOKEN_COUNT &&
      this.noSpeechProbability > MAX_NO_SPEECH_PROBABILITIES[outcome]
    ) {
      return { segments: [], outcome: 'no_speech' }
    }
    return { segments: isEcho ? [] : words, outcome }
  }

  /** The words before the end token or the loop. */
  private listWords(): TimedText[] {
    const { tokens, tokenizer } = this
    const tokenRanges = alignTokens(this.weightsByToken, this.frameCount)
    const loopStart = findLoopStart(tokens, MIN_LOOP_TOKEN_COUNT)
    const textTokens = tokens.slice(0, loopStart < 0 ? tokens.length - 1 : loopStart)
    const wordStarts = textTokens.flatMap((token, index) =>
      index === 0 || tokenizer.startsWord(token) ? [index] : []
    )
    return wordStarts.map((startIndex, wordIndex) => {
      const wordTokens = textTokens.slice(startIndex, wordStarts[wordIndex + 1])
      const text = tokenizer.decodeTokens(wordTokens)
      // Punctuation aligns with the pause after the word.
      const spokenCount = Math.max(1, wordTokens.length - (/\p{P}$/u.test(text) ? 1 : 0))
      const { endMs } = tokenRanges[startIndex + spokenCount - 1]!
      const { startMs } = tokenRanges[startIndex]!
      return { startMs, endMs: Math.min(endMs, startMs + MAX_WORD_MS), text }
    })
  }
}
