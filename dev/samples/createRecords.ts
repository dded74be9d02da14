import type { MeetingAnalyzer } from '@tadween/backend/ai/analysis/MeetingAnalyzer.ts'
import { runAnalysis } from '@tadween/backend/pipeline/runAnalysis.ts'
import { createId } from '@tadween/domain/ids.ts'
import type { Recording } from '@tadween/domain/records/recording.ts'
import type { Segment } from '@tadween/domain/records/transcript.ts'
import { DEFAULT_TEMPLATE_ID } from '@tadween/domain/templates/types.ts'
import type { SeedBatch } from '../preview/seeding/seedDatabase.ts'

/** An unprocessed recording, made now unless `fields` says otherwise. */
export function createRecording(fields: Partial<Recording> = {}): Recording {
  const { createdAt = new Date().toISOString(), durationSec = 180, title = '' } = fields
  return {
    id: createId(),
    title,
    isTitleEdited: title !== '',
    createdAt,
    endedAt: new Date(Date.parse(createdAt) + durationSec * 1000).toISOString(),
    timeZone: 'Asia/Riyadh',
    durationSec,
    audioExtension: 'm4a',
    audioByteCount: 0,
    audioSha256: '0'.repeat(64),
    languageHint: 'auto',
    detectedLanguage: null,
    status: 'recorded',
    failReason: null,
    minutesCharged: 0,
    templateId: null,
    minutesLanguage: null,
    vocabulary: [],
    previousRecordingId: null,
    updatedAt: createdAt,
    ...fields,
  }
}

/** Runs the analysis steps on `segments`, and returns the records that processing would store. */
export async function createProcessedRecords(
  recording: Recording,
  segments: Segment[],
  analyzer: MeetingAnalyzer
) {
  const { id: recordingId, createdAt, timeZone, durationSec, vocabulary, updatedAt } = recording
  const { title, detectedLanguage, summary, minutes, tasks, events } = await runAnalysis(
    {
      recordingId,
      segments,
      templateId: recording.templateId ?? DEFAULT_TEMPLATE_ID,
      outputLanguage: 'meeting',
      recordedAt: createdAt,
      timeZone,
      durationSec,
      vocabulary,
    },
    analyzer
  )
  const processedRecording: Recording = {
    ...recording,
    title: recording.title || title,
    status: 'ready',
    detectedLanguage,
    minutesLanguage: minutes.language,
  }
  return {
    recording: [processedRecording],
    transcript: [{ id: recordingId, recordingId, segments, edited: false, updatedAt }],
    summary: [summary],
    minutes: [minutes],
    task: tasks,
    event: events,
  } satisfies SeedBatch
}
