import { join } from 'node:path'
import type { LanguageHint } from '@tadween/domain/language.ts'
import { InferenceSession, Tensor } from 'onnxruntime-node'
import { getFullRange, shiftRange, sliceSamples } from '../ranges.ts'
import {
  type Recognition,
  type RecognitionOptions,
  type SpeechRecognizer,
} from '../SpeechRecognizer.ts'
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
import {
  DecoderBatch,
  MAX_ROW_COUNT,
  swapRemove,
  type FrameRange,
  type Prediction,
} from './DecoderBatch.ts'
import { HEAD_SIZE, MAX_TOKEN_COUNT, WINDOW_MS } from './dimensions.ts'
import { Hypothesis } from './Hypothesis.ts'
import { findLanguageRuns } from './languageRuns.ts'
import { LANGUAGE_TOKENS, START_TOKEN, WhisperTokenizer } from './WhisperTokenizer.ts'

interface Row {
  /** Absent for a clip that was divided by language. */
  hypothesis?: Hypothesis
  nextTokens: number[]
}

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

  /** Recognises the clips that hold one language, and returns the parts of the others. */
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
    const parts: Clip[] = []
    const rows = clips.map((clip, index): Row => {
      const [wholeProbe, ...sliceProbes] = probesByClip[index]!
      const arabicLogOdds = sliceProbes.map(
        (probe) => getScore(probe, LANGUAGE_TOKENS.ar) - getScore(probe, LANGUAGE_TOKENS.en)
      )
      const runs =
        clip.languageHint === 'auto'
          ? findLanguageRuns(clip.samples, arabicLogOdds)
          : [{ ...getFullRange(clip.samples), language: clip.languageHint }]
      if (runs.length > 1) {
        for (const run of runs) {
          const samples = sliceSamples(clip.samples, run)
          parts.push({ ...clip, samples, offsetMs: run.startMs, languageHint: run.language })
        }
        return { nextTokens: [] }
      }
      const noSpeechProbability = Math.exp(getScore(wholeProbe!, tokenizer.noSpeechToken))
      return {
        hypothesis: new Hypothesis(tokenizer, countFrames(clip), noSpeechProbability),
        nextTokens: createPrompt(tokenizer, runs[0]!.language, options.vocabulary),
      }
    })

    await this.decodeRows([...rows])
    clips.forEach(({ offsetMs, recognitions }, index) => {
      const recognition = rows[index]?.hypothesis?.getRecognition()
      if (!recognition) return
      const segments = recognition.segments.map((segment) => shiftRange(segment, offsetMs))
      recognitions.push({ ...recognition, segments })
    })
    return parts
  }

  /** Decodes the rows in lockstep, removing each from `activeRows` and the batch as it finishes. */
  private async decodeRows(activeRows: Row[]): Promise<void> {
    while (this.batch.tokenCount < MAX_TOKEN_COUNT) {
      for (let index = activeRows.length - 1; index >= 0; index--) {
        if (activeRows[index]?.hypothesis?.isFinished === false) continue
        this.batch.removeRow(index)
        swapRemove(activeRows, index)
      }
      if (activeRows.length === 0) return
      const predictions = await this.batch.appendTokens(activeRows.map((row) => row.nextTokens))
      activeRows.forEach((row, index) => {
        row.hypothesis!.appendBestToken(predictions[index]!)
        row.nextTokens = row.hypothesis!.tokens.slice(-1)
      })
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
      extra: { session: { intra_op: { allow_spinning: '0' }, set_denormal_as_zero: '1' } },
    })
  const batch = new DecoderBatch(
    await createSession('decoder.onnx'),
    checkpoint.config.d_model / HEAD_SIZE
  )
  return new WhisperRecognizer(tokenizer, await createSession('encoder.onnx'), batch)
}
