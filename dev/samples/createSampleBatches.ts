import { hash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { extname } from 'node:path'
import type { MeetingAnalyzer } from '@tadween/backend/ai/analysis/MeetingAnalyzer.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import { addCalendarDays, toCalendarDate, toInstant } from '@tadween/domain/time/zonedTime.ts'
import type { SeedBatch } from '../preview/seeding/seedDatabase.ts'
import { createProcessedRecords, createRecording } from './createRecords.ts'
import { readTranscribedSamples, readUnprocessedSamples } from './sampleMeetings.ts'

const UNPROCESSED_SPACING_MS = 20 * 60_000

async function createRecordingWithAudio(audioPath: string, fields: Partial<Recording>) {
  const bytes = await readFile(audioPath)
  return {
    recording: createRecording({ ...fields, audioSha256: hash('sha256', bytes) }),
    audio: { base64: bytes.toString('base64'), extension: extname(audioPath).slice(1) },
  }
}

/** One batch per sample, dated back from `now`. */
export async function createSampleBatches(
  { now, timeZone }: { now: string; timeZone: string },
  analyzer: MeetingAnalyzer
): Promise<SeedBatch[]> {
  const batches: SeedBatch[] = []
  for (const { sample, audioPath } of await readTranscribedSamples()) {
    const { title, language, templateId, daysAgo, startTime, segments } = sample
    const date = addCalendarDays(toCalendarDate(now, timeZone), -daysAgo)
    const { recording, audio } = await createRecordingWithAudio(audioPath, {
      title,
      languageHint: language,
      templateId,
      timeZone,
      createdAt: toInstant(date, startTime, timeZone).toISOString(),
      durationSec: Math.ceil((segments.at(-1)?.endMs ?? 0) / 1000),
    })
    batches.push({ ...(await createProcessedRecords(recording, segments, analyzer)), audio })
  }
  for (const [index, { sample, audioPath }] of (await readUnprocessedSamples()).entries()) {
    const { recording, audio } = await createRecordingWithAudio(audioPath, {
      title: sample.title,
      languageHint: sample.language,
      timeZone,
      createdAt: new Date(Date.parse(now) - (index + 1) * UNPROCESSED_SPACING_MS).toISOString(),
      durationSec: sample.durationSec,
    })
    batches.push({ recording: [recording], audio })
  }
  return batches
}
