import { statSync } from 'node:fs'
import { isDeepStrictEqual } from 'node:util'
import type { ModelSettingName, SpeechSettings } from '#src/ai/speech/settings.ts'
import type {
  SpeakerDetector,
  SpeechDetector,
  SpeechRecognizer,
} from '#src/ai/speech/SpeechRecognizer.ts'
import {
  createGgufRecognizer,
  createGgufSpeakerDetector,
  createGgufSpeechDetector,
  loadGgufModel,
} from '#src/ai/speech/transcribeCpp.ts'
import { createWebRtcDetector } from '#src/ai/speech/webRtcDetector.ts'
import { loadWhisperRecognizer } from '#src/ai/speech/whisper/WhisperRecognizer.ts'
import { streamAudio } from '../audio/streamAudio.ts'
import type { ChunkRequest } from '../Transcriber.ts'
import { findSpeechSpans } from './findSpeechSpans.ts'
import { groupIntoChunks, packWindows } from './packWindows.ts'
import { recognizeWithRecovery } from './recognizeWithRecovery.ts'
import { groupIntoSentences } from './groupIntoSentences.ts'
import { readWindows, toRecordingTime } from './windowAudio.ts'

interface LoadRequest {
  settingName: ModelSettingName
  path: string
  settings: SpeechSettings
}

export type SpeechOperations = ReturnType<typeof createSpeechOperations>

/**
 * The work of the speech process. `loadModel` comes first. `reportProgress` is called between units
 * of work, and throws to stop an operation that was cancelled.
 */
export function createSpeechOperations(reportProgress: () => void) {
  let recognizer: SpeechRecognizer
  let speechDetector: SpeechDetector | undefined
  let speakerDetector: SpeakerDetector
  /** Kept from planning for the first chunk, which usually follows at once. */
  let plannedAudio: { request: unknown; firstBlock?: Float32Array } | undefined

  async function* streamSamples(audioPath: string) {
    for await (const { samples } of streamAudio(audioPath)) {
      reportProgress()
      yield samples
    }
  }

  return {
    async loadModel({ settingName, path, settings }: LoadRequest) {
      const { SPEECH_THREAD_COUNT: threadCount, MODEL_CACHE_DIRECTORY: cacheDirectory } = settings
      if (settingName === 'VAD_MODEL') {
        speechDetector = createGgufSpeechDetector(await loadGgufModel(path, 'vad'))
      } else if (settingName === 'SPEAKER_MODEL') {
        speakerDetector = createGgufSpeakerDetector(
          await loadGgufModel(path, 'diarize'),
          threadCount
        )
      } else if (statSync(path).isDirectory()) {
        recognizer = await loadWhisperRecognizer(path, { threadCount, cacheDirectory })
      } else {
        recognizer = createGgufRecognizer(await loadGgufModel(path, 'asr'), threadCount)
      }
    },

    async planChunks(audioPath: string) {
      const detectSpeech = (speechDetector ??= await createWebRtcDetector())
      let firstBlock: Float32Array | undefined
      const spans = await findSpeechSpans(audioPath, (samples) => {
        reportProgress()
        firstBlock ??= samples
        return detectSpeech(samples)
      })
      const chunks = groupIntoChunks(packWindows(spans, recognizer.maxWindowMs))
      plannedAudio = { request: [audioPath, chunks[0]], firstBlock }
      return chunks
    },

    async transcribeChunk({ audioPath, chunk, ...options }: Omit<ChunkRequest, 'signal'>) {
      const isPlanned = isDeepStrictEqual(plannedAudio?.request, [audioPath, chunk])
      const firstBlock = isPlanned ? plannedAudio?.firstBlock : undefined
      plannedAudio = undefined
      const windows = await readWindows(audioPath, chunk.windows, firstBlock)
      const segmentsByWindow = await recognizeWithRecovery(recognizer, windows, {
        ...options,
        reportProgress,
      })
      const fragments = chunk.windows.flatMap((spans, index) =>
        segmentsByWindow[index]!.map((segment) => toRecordingTime(segment, spans))
      )
      return groupIntoSentences(fragments)
    },

    findSpeakerTurns: (audioPath: string) => speakerDetector(streamSamples(audioPath)),
  }
}
