import type { SourceRange } from '@tadween/domain/primitives.ts'
import { measureDurationSec } from '#src/pipeline/audio/measureDurationSec.ts'
import { runFfmpeg } from '#src/pipeline/audio/runFfmpeg.ts'
import type { Transcriber } from '#src/pipeline/Transcriber.ts'
import { SAMPLE_LINES } from './sampleMeeting.ts'

const LINES = Object.values(SAMPLE_LINES)
const MAX_LINE_MS = 30_000
const LINES_PER_CHUNK = 5
const SILENT_SAMPLE = 128

async function detectSound(audioPath: string, signal: AbortSignal): Promise<boolean> {
  const outputArguments = ['-ac', '1', '-f', 'u8', '-']
  for await (const samples of runFfmpeg({ audioPath, outputArguments, timeoutMs: 6e5, signal })) {
    if (samples.some((sample) => Math.abs(sample - SILENT_SAMPLE) > 1)) return true
  }
  return false
}

/**
 * Hears the sample meeting in any sound, in Arabic for the hint `ar` and otherwise in English. The
 * lines divide the duration equally, and the meeting repeats in audio longer than 5 minutes.
 */
export const fakeTranscriber: Transcriber = {
  getModelStatus: () => ({ state: 'ready' }),
  prepareModels: async () => {},

  async planChunks({ audioPath, signal }) {
    const [hasSound, durationSec] = await Promise.all([
      detectSound(audioPath, signal),
      measureDurationSec(audioPath, signal),
    ])
    if (!hasSound) return []
    const durationMs = Math.max(1, Math.floor(durationSec)) * 1000
    const lineCount = Math.ceil(durationMs / (MAX_LINE_MS * LINES.length)) * LINES.length
    const lineMs = Math.floor(durationMs / lineCount)
    const windows = Array.from({ length: lineCount }, (_, index): SourceRange[] => [
      { startMs: index * lineMs, endMs: (index + 1) * lineMs },
    ])
    return Array.from({ length: Math.ceil(lineCount / LINES_PER_CHUNK) }, (_, index) => ({
      windows: windows.slice(index * LINES_PER_CHUNK, (index + 1) * LINES_PER_CHUNK),
    }))
  },

  async transcribeChunk({ chunk, languageHint }) {
    const language = languageHint === 'ar' ? 'ar' : 'en'
    return chunk.windows.flat().flatMap(({ startMs, endMs }) => {
      const line = LINES[(startMs / (endMs - startMs)) % LINES.length]
      return line ? [{ startMs, endMs, speaker: line.speaker[language], text: line[language] }] : []
    })
  },

  labelSpeakers: async ({ segments }) => segments,
  close: async () => {},
}
