import { generateAudio } from '@tadween/backend/test/audio.ts'
import { fakeAnalyzer } from '@tadween/backend/test/fakeAnalyzer.ts'
import { SAMPLE_LINES } from '@tadween/backend/test/sampleMeeting.ts'
import type { SeedAudio } from '@tadween/dev/preview/seeding/seedDatabase.ts'
import { createProcessedRecords, createRecording } from '@tadween/dev/samples/createRecords.ts'
import type { Language } from '@tadween/domain/language.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'

export { createRecording }

/** The fake AI's meeting, already processed, as a batch for `Device.seedRecords`. */
export function createMeetingRecords(language: Language, fields: Partial<Recording> = {}) {
  const recording = createRecording(fields)
  const lines = Object.values(SAMPLE_LINES)
  const lineMs = Math.floor((recording.durationSec * 1000) / lines.length)
  const segments = lines.map((line, index) => ({
    startMs: index * lineMs,
    endMs: (index + 1) * lineMs,
    speaker: line.speaker[language],
    text: line[language],
  }))
  return createProcessedRecords(recording, segments, fakeAnalyzer)
}

export async function createSeedAudio(durationSec: number): Promise<SeedAudio> {
  return { base64: (await generateAudio(durationSec)).toString('base64'), extension: 'flac' }
}
