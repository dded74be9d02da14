import { join } from 'node:path'
import type { LanguageHint } from '@tadween/domain/language.ts'
import { InferenceSession, Tensor } from 'onnxruntime-node'
import { getFullRange, shiftRange, sliceSamples } from '../ranges.ts'
import {
  SAMPLES_PER_MS,
  type Recognition,
  type RecognitionOptions,
  type SpeechRecognizer,
} from '../SpeechRecognizer.ts'
import { buildGraphs } from './buildGraphs.ts'
import { openCheckpoint } from './checkpoint.ts'
import { createPrompt } from './createPrompt.ts'
import {
  DecoderBatch,
  MAX_ROW_COUNT,
  swapRemove,
  type FrameRange,
  type Prediction,
} from './DecoderBatch.ts'
import { FRAME_MS, HEAD_SIZE, MAX_FRAME_COUNT, MAX_TOKEN_COUNT, WINDOW_MS } from './dimensions.ts'
import { Hypothesis } from './Hypothesis.ts'
import { findLanguageRuns } from './languageRuns.ts'
import { LANGUAGE_TOKENS, START_TOKEN, WhisperTokenizer } from './WhisperTokenizer.ts'

const FRAME_SIZE = FRAME_MS * SAMPLES_PER_MS
/** The encoder's cost follows its input, so silence pads a window only as far as accuracy needs. */
const TRAILING_FRAME_COUNT = 2000 / FRAME_MS
const MIN_FRAME_COUNT = 16_000 / FRAME_MS
const LANGUAGE_SLICE_FRAME_COUNT = 2000 / FRAME_MS

/** A window, or the part of a window that is in one language. */
interface Clip {
  samples: Float32Array
  offsetMs: number
  languageHint: LanguageHint
  /** Collects the results of the window's clips. */
  recognitions: Recognition[]
}

interface Row {
  hypothesis?: Hypothesis
  nextTokens: number[]
}

function countFrames({ samples }: Clip): number {
  return Math.ceil(samples.length / FRAME_SIZE)
}

/** The whole clip, then equal slices of it. */
function listProbeRanges(clip: Clip): FrameRange[] {
  const frameCount = countFrames(clip)
  const sliceCount =
    clip.languageHint === 'auto' ? Math.ceil(frameCount / LANGUAGE_SLICE_FRAME_COUNT) : 0
  const getBoundary = (index: number) => Math.round((frameCount * index) / sliceCount)
  const slices = Array.from({ length: sliceCount }, (_, index): FrameRange => [
    getBoundary(index),
    getBoundary(index + 1),
  ])
  return [[0, countPaddedFrames(clip)], ...slices]
}

function countPaddedFrames(clip: Clip): number {
  return Math.min(
    Math.max(countFrames(clip) + TRAILING_FRAME_COUNT, MIN_FRAME_COUNT),
    MAX_FRAME_COUNT
  )
}

function mergeRecognitions(recognitions: Recognition[]): Recognition {
  const outcomes = recognitions.map(({ outcome }) => outcome)
  return {
    segments: recognitions.flatMap(({ segments }) => segments),
    outcome:
      (['truncated', 'complete'] as const).find((outcome) => outcomes.includes(outcome)) ??
      'no_speech',
  }
}

class WhisperRecognizer implements SpeechRecognizer {
  readonly maxWindowMs = WINDOW_MS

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
      const samples = new Float32Array(countPaddedFrames(clip) * FRAME_SIZE)
      samples.set(clip.samples)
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
