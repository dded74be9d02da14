import { findLoopStart } from '../findLoopStart.ts'
import type { Recognition, TimedText } from '../SpeechRecognizer.ts'
import { alignTokens } from './alignTokens.ts'
import { echoesPrompt } from './createPrompt.ts'
import type { Prediction } from './DecoderBatch.ts'
import { END_TOKEN, type WhisperTokenizer } from './WhisperTokenizer.ts'

const MIN_LOOP_TOKEN_COUNT = 32
/** A window is not speech when the model both suspects so and is unsure of the text. */
const MAX_NO_SPEECH_PROBABILITY = 0.4
const MIN_MEAN_LOG_PROBABILITY = -0.9

/** The greedy transcript of one window. */
export class Hypothesis {
  readonly tokens: number[] = []
  private readonly weightsByToken: Float32Array[] = []
  private logProbability = 0

  constructor(
    private readonly tokenizer: WhisperTokenizer,
    private readonly frameCount: number,
    private readonly noSpeechProbability: number
  ) {}

  get isFinished(): boolean {
    return this.tokens.at(-1) === END_TOKEN || findLoopStart(this.tokens, MIN_LOOP_TOKEN_COUNT) >= 0
  }

  appendBestToken({ logProbabilities, frameWeights }: Prediction): void {
    const endIndex = this.tokenizer.getOutputIndex(END_TOKEN)
    let bestIndex = endIndex
    let bestScore = -Infinity
    for (let index = 0; index <= endIndex; index++) {
      if (logProbabilities[index]! > bestScore) {
        bestIndex = index
        bestScore = logProbabilities[index]!
      }
    }
    this.tokens.push(this.tokenizer.outputTokenIds[bestIndex]!)
    this.weightsByToken.push(frameWeights)
    this.logProbability += bestScore
  }

  getRecognition(): Recognition {
    const isUncertain = this.logProbability / this.tokens.length < MIN_MEAN_LOG_PROBABILITY
    if (isUncertain && this.noSpeechProbability > MAX_NO_SPEECH_PROBABILITY) {
      return { segments: [], outcome: 'no_speech' }
    }
    const segments = this.listWords()
    if (echoesPrompt(segments.map(({ text }) => text).join(' '))) {
      return { segments: [], outcome: 'uncertain' }
    }
    if (this.tokens.at(-1) !== END_TOKEN) return { segments, outcome: 'truncated' }
    return { segments, outcome: isUncertain ? 'uncertain' : 'complete' }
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
      return { startMs: tokenRanges[startIndex]!.startMs, endMs, text }
    })
  }
}
