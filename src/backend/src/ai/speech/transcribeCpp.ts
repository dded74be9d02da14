import { getOtherLanguage, languageSchema, type Language } from '@tadween/domain/language.ts'
import {
  OutputTruncated,
  setLogHandler,
  TranscribeModel,
  type Role,
  type TranscriptionResult,
} from 'transcribe-cpp'
import { getFullRange } from './ranges.ts'
import {
  SAMPLES_PER_MS,
  type Recognition,
  type RecognitionOptions,
  type SpeakerDetector,
  type SpeechDetector,
  type SpeechRecognizer,
} from './SpeechRecognizer.ts'

const TIMED_WINDOW_MS = 30_000
/** Without timestamps a window is one segment, so it is kept near the length of a sentence. */
const UNTIMED_WINDOW_MS = 12_000

export async function loadGgufModel(path: string, role: Role): Promise<TranscribeModel> {
  // The library's own log is unstructured, and its failures are also thrown.
  setLogHandler(() => undefined)
  const model = await TranscribeModel.load(path)
  if (!model.roles.includes(role)) {
    throw new Error(`The model's roles are [${model.roles.join(', ')}]; expected ${role}`)
  }
  return model
}

export function createGgufRecognizer(
  model: TranscribeModel,
  threadCount: number
): SpeechRecognizer {
  const { languages, maxAudioMs, maxTimestampKind, supportsLanguageDetect } = model.capabilities
  const findLanguageTag = (language: Language) =>
    languages.find((tag) => tag.split('-')[0] === language)
  if (!languageSchema.options.some(findLanguageTag)) {
    throw new Error(`The model's languages are [${languages.join(', ')}]; expected ar or en`)
  }
  const hasTimestamps = maxTimestampKind !== 'none'
  const session = model.createSession({ nThreads: threadCount })

  function runModel(samples: Float32Array, { languageHint, vocabulary }: RecognitionOptions) {
    return session
      .run(samples, {
        timestamps: hasTimestamps ? 'segment' : 'none',
        language:
          languageHint === 'auto'
            ? undefined
            : (findLanguageTag(languageHint) ?? findLanguageTag(getOtherLanguage(languageHint))),
        vocabulary: vocabulary.length > 0 && model.supports('vocabulary') ? vocabulary : undefined,
      })
      .catch((error: unknown): TranscriptionResult => {
        if (!(error instanceof OutputTruncated && error.partialResult)) throw error
        return { ...error.partialResult, truncated: true }
      })
  }

  async function recognizeWindow(
    samples: Float32Array,
    options: RecognitionOptions
  ): Promise<Recognition> {
    options.reportProgress?.()
    const arabicOptions = { ...options, languageHint: 'ar' } as const
    const needsLanguage = options.languageHint === 'auto' && !supportsLanguageDetect
    let result = await runModel(samples, needsLanguage ? arabicOptions : options)
    // Detection cannot be limited to two languages. Dialects are what it takes for a third.
    if (!/^(ar|en|$)/.test(result.language)) result = await runModel(samples, arabicOptions)
    const segments = hasTimestamps
      ? result.segments.map(({ t0Ms, t1Ms, text }) => ({ startMs: t0Ms, endMs: t1Ms, text }))
      : [{ ...getFullRange(samples), text: result.text }]
    return { segments, outcome: result.truncated ? 'truncated' : 'complete' }
  }

  return {
    maxWindowMs: Math.min(
      hasTimestamps ? TIMED_WINDOW_MS : UNTIMED_WINDOW_MS,
      maxAudioMs || Infinity
    ),
    async recognizeWindows(windows, options) {
      const recognitions: Recognition[] = []
      for (const samples of windows) recognitions.push(await recognizeWindow(samples, options))
      return recognitions
    },
  }
}

export function createGgufSpeechDetector(model: TranscribeModel): SpeechDetector {
  const session = model.createVadSession({ nThreads: 1 })
  return async (samples) => {
    const { segments } = await session.run(samples)
    return segments.map(({ startSample, endSample }) => ({
      startMs: Math.floor(startSample / SAMPLES_PER_MS),
      endMs: Math.floor(endSample / SAMPLES_PER_MS),
    }))
  }
}

/** One stream covers the whole recording, so that a speaker keeps one id throughout. */
export function createGgufSpeakerDetector(
  model: TranscribeModel,
  threadCount: number
): SpeakerDetector {
  if (!model.diarizeInfo.supportsStreaming) {
    throw new Error('The model does not support streaming diarization')
  }
  return async (blocks) => {
    const session = model.createDiarizeSession({ nThreads: threadCount })
    try {
      const stream = await session.stream()
      for await (const samples of blocks) await stream.feed(samples)
      const { segments } = await stream.flush()
      return segments.map(({ t0Ms, t1Ms, speakerId }) => ({
        startMs: t0Ms,
        endMs: t1Ms,
        speakerId,
      }))
    } finally {
      session.dispose()
    }
  }
}
