import { join } from 'node:path'
import { Tensor, type InferenceSession } from 'onnxruntime-node'
import { getFullRange } from '../ranges.ts'
import { type RecognitionOptions, type SpeechRecognizer } from '../SpeechRecognizer.ts'
import { buildGraphs } from './buildGraphs.ts'
import { openCheckpoint } from './checkpoint.ts'
import {
  countFrames,
  countPaddedFrames,
  LEADING_FRAME_COUNT,
  listProbeRanges,
  mergeRecognitions,
  padSamples,
  sliceClip,
  type Clip,
} from './clip.ts'
import { createPrompt } from './createPrompt.ts'
import { createSession } from './createSession.ts'
import { DecoderBatch, MAX_ROW_COUNT, swapRemove } from './DecoderBatch.ts'
import { HEAD_SIZE, MAX_TOKEN_COUNT, WINDOW_MS } from './dimensions.ts'
import { Hypothesis } from './Hypothesis.ts'
import { readLanguageProbe } from './languageProbe.ts'
import { findLanguageRuns } from './languageRuns.ts'
import { settleAttempt } from './settleAttempt.ts'
import { START_TOKEN, WhisperTokenizer } from './WhisperTokenizer.ts'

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

  /** Returns the clips that need another pass: parts, skipped clauses and second attempts. */
  private async recognizeClips(clips: Clip[], options: RecognitionOptions): Promise<Clip[]> {
    const { batch, tokenizer } = this
    const frameCapacity = Math.max(...clips.map(countPaddedFrames))
    batch.clearRows(frameCapacity)
    for (const clip of clips) {
      options.reportProgress?.()
      const samples = padSamples(clip)
      const state = await this.encoder.run({
        samples: new Tensor(samples, [1, 1, samples.length]),
        padding: new Tensor('int64', [0, frameCapacity - countPaddedFrames(clip)]),
      })
      batch.addRow(state, countPaddedFrames(clip))
    }

    const predictionsByClip = await batch.probeFrames(START_TOKEN, clips.map(listProbeRanges))
    const nextClips: Clip[] = []
    const rows = clips.map((clip, index) => {
      const probe = readLanguageProbe(tokenizer, predictionsByClip[index]!)
      const runs =
        clip.languageHint === 'auto'
          ? findLanguageRuns(clip.samples, probe.arabicLogOdds)
          : [{ ...getFullRange(clip.samples), language: clip.languageHint }]
      if (runs.length > 1) {
        nextClips.push(...runs.map((run) => sliceClip(clip, run, run.language)))
        return undefined
      }
      const { language } = runs[0]!
      const prompt = createPrompt(tokenizer, language, options.vocabulary, {
        hasStyleExample: !clip.previousAttempt,
      })
      const hypothesis = new Hypothesis(
        tokenizer,
        prompt,
        countFrames(clip),
        probe.noSpeechProbability
      )
      return { clip, hypothesis, clipLanguage: { ...probe, language } }
    })

    await this.decodeRows(rows.map((row) => row?.hypothesis))
    return nextClips.concat(
      rows.flatMap((row) =>
        row ? settleAttempt(row.clip, row.hypothesis.getRecognition(), row.clipLanguage) : []
      )
    )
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
      predictions.forEach(({ logProbabilities, frameWeights }, index) =>
        rows[index]!.appendBestToken({
          logProbabilities,
          frameWeights: frameWeights.subarray(LEADING_FRAME_COUNT),
        })
      )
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
  const encoder = await createSession(join(graphDirectory, 'encoder.onnx'), threadCount)
  const decoder = await createSession(join(graphDirectory, 'decoder.onnx'), threadCount)
  const batch = new DecoderBatch(decoder, checkpoint.config.d_model / HEAD_SIZE)
  return new WhisperRecognizer(tokenizer, encoder, batch)
}
