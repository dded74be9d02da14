import type { Scope } from '#src/db/database.ts'
import { findRecord } from '#src/db/records.ts'
import { useDatabaseQuery } from '#src/db/useDatabaseQuery.ts'
import { findCurrentMinutes } from '#src/features/minutes/repository.ts'
import { listSummaryGroups } from './recordingText.ts'

export function useRecording(recordingId: string) {
  return useDatabaseQuery(['recording', recordingId], (scope) =>
    findRecord(scope, 'recording', recordingId)
  )
}

export function useTranscript(recordingId: string) {
  return useDatabaseQuery(['transcript', recordingId], (scope) =>
    findRecord(scope, 'transcript', recordingId)
  )
}

export async function readSummary(scope: Scope, recordingId: string) {
  const summary = await findRecord(scope, 'summary', recordingId)
  const minutes = await findCurrentMinutes(scope, recordingId)
  return {
    groups: listSummaryGroups(summary, minutes),
    language: minutes?.language ?? summary?.language ?? 'ar',
    isQuoted: minutes?.generationMethod === 'extractive',
  }
}

export function useSummary(recordingId: string) {
  return useDatabaseQuery(['summaryGroups', recordingId], (scope) =>
    readSummary(scope, recordingId)
  )
}
