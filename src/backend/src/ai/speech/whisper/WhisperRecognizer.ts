import { join } from 'node:path'
import type { Language } from '@tadween/domain/language.ts'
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
import { FRAME_STRIDES } from './frameStride.ts'
import { Hypothesis } from './Hypothesis.ts'
import { readLanguageProbe, type LanguageProbe } from './languageProbe.ts'
import { findLanguageRuns, type LanguageRun } from './languageRuns.ts'
import { settleAttempt } from './settleAttempt.ts'
import type { ClipLanguage } from './skippedClauses.ts'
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
    const nextClips: Clip[] = []
    const rows: { clip: Clip; hypothesis: Hypothesis; clipLanguage: ClipLanguage }[] = []
    // A clip's language is known only after encoding, so it is expected to be the previous clip's.
    let previousLanguage: Language = 'ar'
    const getFrameStride = ({ languageHint }: Clip) =>
      FRAME_STRIDES[languageHint === 'auto' ? previousLanguage : languageHint]
    batch.clearRows(
      Math.max(...clips.map((clip) => countPaddedFrames(clip) / getFrameStride(clip)))
    )

    for (const clip of clips) {
      options.reportProgress?.()
      const { probe, runs } = await this.addClipRow(clip, getFrameStride(clip))
      const { language } = runs.at(-1)!
      previousLanguage = language
      if (runs.length > 1) {
        batch.removeRow()
        nextClips.push(...runs.map((run) => sliceClip(clip, run, run.language)))
        continue
      }
      const prompt = createPrompt(tokenizer, language, options.vocabulary, {
        hasStyleExample: !clip.previousAttempt,
      })
      const hypothesis = new Hypothesis(
        tokenizer,
        prompt,
        countFrames(clip),
        probe.noSpeechProbability
      )
      rows.push({ clip, hypothesis, clipLanguage: { ...probe, language } })
    }

    await this.decodeRows(rows.map(({ hypothesis }) => hypothesis))
    for (const { clip, hypothesis, clipLanguage } of rows) {
      nextClips.push(...settleAttempt(clip, hypothesis.getRecognition(), clipLanguage))
    }
    return nextClips
  }

  /** Encodes `clip` into a new row of the batch, and probes its language. */
  private async addClipRow(
    clip: Clip,
    frameStride: number
  ): Promise<{ probe: LanguageProbe; runs: LanguageRun[] }> {
    const { batch, tokenizer } = this
    const samples = padSamples(clip)
    const frameCount = countPaddedFrames(clip)
    const state = await this.encoder.run({
      samples: new Tensor(samples, [1, 1, samples.length]),
      frameStride: new Tensor('int64', [frameStride]),
      padding: new Tensor('int64', [0, batch.positionCapacity - frameCount / frameStride]),
    })
    batch.addRow(state, frameCount, frameStride)
    const probe = readLanguageProbe(
      tokenizer,
      await batch.probeLastRow(START_TOKEN, listProbeRanges(clip))
    )
    const runs =
      clip.languageHint === 'auto'
        ? findLanguageRuns(clip.samples, probe.arabicLogOdds)
        : [{ ...getFullRange(clip.samples), language: clip.languageHint }]
    const maxFrameStride = FRAME_STRIDES[runs[0]!.language]
    if (runs.length > 1 || frameStride <= maxFrameStride) return { probe, runs }
    batch.removeRow()
    return this.addClipRow(clip, maxFrameStride)
  }

  /** Decodes in lockstep. A finished row is removed from `rows` and from the batch. */
  private async decodeRows(rows: Hypothesis[]): Promise<void> {
    while (this.batch.tokenCount < MAX_TOKEN_COUNT) {
      for (let index = rows.length - 1; index >= 0; index--) {
        if (!rows[index]!.isFinished) continue
        this.batch.removeRow(index)
        swapRemove(rows, index)
      }
      if (rows.length === 0) return
      const predictions = await this.batch.appendTokens(rows.map((row) => row.pendingTokens))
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
