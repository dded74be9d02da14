import { join } from 'node:path'
import { InferenceSession, Tensor } from 'onnxruntime-node'
import { getFullRange, shiftRange, sliceSamples } from '../ranges.ts'
import { type RecognitionOptions, type SpeechRecognizer } from '../SpeechRecognizer.ts'
import { buildGraphs } from './buildGraphs.ts'
import { openCheckpoint } from './checkpoint.ts'
import {
  countFrames,
  countPaddedFrames,
  listProbeRanges,
  mergeRecognitions,
  padSamples,
  type Clip,
} from './clip.ts'
import { createPrompt } from './createPrompt.ts'
import { DecoderBatch, MAX_ROW_COUNT, swapRemove } from './DecoderBatch.ts'
import { HEAD_SIZE, MAX_TOKEN_COUNT, WINDOW_MS } from './dimensions.ts'
import { Hypothesis } from './Hypothesis.ts'
import { findLanguageRuns } from './languageRuns.ts'
import { planSecondAttempt } from './planSecondAttempt.ts'
import type { Prediction } from './prediction.ts'
import { LANGUAGE_TOKENS, START_TOKEN, WhisperTokenizer } from './WhisperTokenizer.ts'

class WhisperRecognizer implements SpeechRecognizer {
  /** Without some silence at the end, the model cuts the last word short. */
  readonly maxWindowMs = WINDOW_MS - 1000

  constructor(
    private readonly tokenizer: WhisperTokenizer,
    private readonly encoder: InferenceSession,
    private readonly batch: DecoderBatch
  ) {}

  async recognizeWindows(windows: Float32Array[], options: RecognitionOptions) {
    const { languageHint } = options
    const clips = windows.map((samples): Clip => ({
      samples,
      offsetMs: 0,
      languageHint,
      recognitions: [],
    }))
    const pendingClips = [...clips]
    while (pendingClips.length > 0) {
      pendingClips.push(
        ...(await this.recognizeClips(pendingClips.splice(0, MAX_ROW_COUNT), options))
      )
    }
    return clips.map(({ recognitions }) => mergeRecognitions(recognitions))
  }

  /** Returns the clips that need another pass: parts in one language, and second attempts. */
  private async recognizeClips(clips: Clip[], options: RecognitionOptions): Promise<Clip[]> {
    const { batch, tokenizer } = this
    batch.clearRows()
    for (const clip of clips) {
      options.reportProgress?.()
      const samples = padSamples(clip)
      const state = await this.encoder.run({ samples: new Tensor(samples, [1, 1, samples.length]) })
      batch.addRow(state, countPaddedFrames(clip))
    }

    const probesByClip = await batch.probeFrames(START_TOKEN, clips.map(listProbeRanges))
    const getScore = (prediction: Prediction, token: number) =>
      prediction.logProbabilities[tokenizer.getOutputIndex(token)]!
    const arabicLogOdds = probesByClip.map(([, ...sliceProbes]) =>
      sliceProbes.map(
        (probe) => getScore(probe, LANGUAGE_TOKENS.ar) - getScore(probe, LANGUAGE_TOKENS.en)
      )
    )
    const runsByClip = clips.map((clip, index) =>
      clip.languageHint === 'auto'
        ? findLanguageRuns(clip.samples, arabicLogOdds[index]!)
        : [{ ...getFullRange(clip.samples), language: clip.languageHint }]
    )
    const nextClips: Clip[] = []
    const hypotheses = clips.map((clip, index) => {
      const runs = runsByClip[index]!
      if (runs.length > 1) {
        for (const run of runs) {
          const samples = sliceSamples(clip.samples, run)
          nextClips.push({ ...clip, samples, offsetMs: run.startMs, languageHint: run.language })
        }
        return undefined
      }
      const prompt = createPrompt(tokenizer, runs[0]!.language, options.vocabulary, {
        hasStyleExample: !clip.previousAttempt,
      })
      const noSpeechProbability = Math.exp(
        getScore(probesByClip[index]![0]!, tokenizer.noSpeechToken)
      )
      return new Hypothesis(tokenizer, prompt, countFrames(clip), noSpeechProbability)
    })

    await this.decodeRows([...hypotheses])
    clips.forEach((clip, index) => {
      const attempt = hypotheses[index]?.getRecognition()
      if (!attempt) return
      const secondAttempt = planSecondAttempt(clip, attempt, {
        language: runsByClip[index]![0]!.language,
        arabicLogOdds: arabicLogOdds[index]!,
      })
      if (secondAttempt) {
        nextClips.push(secondAttempt)
        return
      }
      const recognition =
        attempt.outcome === 'complete' ? attempt : (clip.previousAttempt ?? attempt)
      const segments = recognition.segments.map((segment) => shiftRange(segment, clip.offsetMs))
      clip.recognitions.push({ ...recognition, segments })
    })
    return nextClips
  }

  /** Decodes in lockstep. An absent or finished row is removed from `rows` and from the batch. */
  private async decodeRows(rows: (Hypothesis | undefined)[]): Promise<void> {
    while (this.batch.tokenCount < MAX_TOKEN_COUNT) {
      for (let index = rows.length - 1; index >= 0; index--) {
        if (rows[index]?.isFinished === false) continue
        this.batch.removeRow(index)
        swapRemove(rows, index)
      }
      if (rows.length === 0) return
      const predictions = await this.batch.appendTokens(rows.map((row) => row!.pendingTokens))
      predictions.forEach((prediction, index) => rows[index]!.appendBestToken(prediction))
    }
  }
}

/** Loads a Transformers checkpoint. Its 8-bit graphs are built on first use. */
export async function loadWhisperRecognizer(
  directory: string,
  { threadCount, cacheDirectory }: { threadCount: number; cacheDirectory: string }
): Promise<SpeechRecognizer> {
  const checkpoint = openCheckpoint(directory)
  const tokenizer = new WhisperTokenizer(directory, checkpoint.config.vocab_size)
  const graphDirectory = buildGraphs(checkpoint, tokenizer.outputTokenIds, cacheDirectory)
  const createSession = (fileName: string) =>
    InferenceSession.create(join(graphDirectory, fileName), {
      intraOpNumThreads: threadCount,
      graphOptimizationLevel: 'basic',
      enableMemPattern: false,
      extra: {
        session: {
          // A decoder step is hundreds of small operations, so threads spin briefly between them.
          // Unbounded spinning is slower when other processes need the cores.
          intra_op: { spin_duration_us: '100' },
          // Smaller work blocks let the other threads cover for one that wakes late.
          dynamic_block_base: '4',
          set_denormal_as_zero: '1',
        },
      },
    })
  const batch = new DecoderBatch(
    await createSession('decoder.onnx'),
    checkpoint.config.d_model / HEAD_SIZE
  )
  return new WhisperRecognizer(tokenizer, await createSession('encoder.onnx'), batch)
}
