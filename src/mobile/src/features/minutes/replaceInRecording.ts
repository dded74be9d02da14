import {
  createWordMatcher,
  replaceInMinutes,
  type TextMapper,
} from '@tadween/domain/minutes/replaceAll.ts'
import type { RecordOfKind } from '@tadween/domain/records/kinds.ts'
import { parseSpeakerLabel } from '@tadween/domain/records/transcript.ts'
import { eq } from 'drizzle-orm'
import type { Scope } from '#src/db/database.ts'
import { findRecord, listRecords, RECORD_TABLES, saveRecord } from '#src/db/records.ts'

const KINDS = ['recording', 'transcript', 'summary', 'minutes', 'task', 'event'] as const
type Kind = (typeof KINDS)[number]
type UndoStep = (scope: Scope) => Promise<unknown>

const RECORD_MAPPERS: {
  [Key in Kind]: (record: RecordOfKind<Key>, mapText: TextMapper) => RecordOfKind<Key>
} = {
  recording: (recording, mapText) => ({ ...recording, title: mapText(recording.title) }),
  transcript: (transcript, mapText) => ({
    ...transcript,
    segments: transcript.segments.map((segment) => {
      const { text, speaker } = segment
      const isName = speaker && parseSpeakerLabel(speaker) === null
      return { ...segment, text: mapText(text), speaker: isName ? mapText(speaker) : speaker }
    }),
  }),
  summary: (summary, mapText) => ({
    ...summary,
    insights: summary.insights.map(mapText),
    decisions: summary.decisions.map(mapText),
    actionItems: summary.actionItems.map(mapText),
  }),
  minutes: replaceInMinutes,
  task: (task, mapText) => ({
    ...task,
    title: mapText(task.title),
    owner: task.owner && mapText(task.owner),
  }),
  event: (event, mapText) => ({
    ...event,
    title: mapText(event.title),
    location: event.location && mapText(event.location),
  }),
}

function listOwnRecords<Key extends Kind>(
  scope: Scope,
  kind: Key,
  recordingId: string
): Promise<RecordOfKind<Key>[]> {
  const table: (typeof RECORD_TABLES)[Kind] = RECORD_TABLES[kind]
  return listRecords(
    scope,
    kind,
    eq('recordingId' in table ? table.recordingId : table.id, recordingId)
  )
}

/** Every text that `replaceInRecording` can change. */
export async function listRecordingTexts(scope: Scope, recordingId: string) {
  const texts: string[] = []
  async function collectTexts<Key extends Kind>(kind: Key) {
    for (const record of await listOwnRecords(scope, kind, recordingId)) {
      RECORD_MAPPERS[kind](record, (text) => {
        texts.push(text)
        return text
      })
    }
  }
  for (const kind of KINDS) await collectTexts(kind)
  const versions = await listOwnRecords(scope, 'minutes', recordingId)
  return {
    texts,
    hasApprovedMinutes: versions.some((minutes) => minutes.approvalStatus === 'approved'),
  }
}

/** The number of matches of `query` by spelling, the most frequent first. */
export function countSpellings(texts: readonly string[], query: string): [string, number][] {
  const counts = new Map<string, number>()
  for (const { spelling } of texts.flatMap(createWordMatcher(query))) {
    counts.set(spelling, (counts.get(spelling) ?? 0) + 1)
  }
  return [...counts].sort((first, second) => second[1] - first[1])
}

async function replaceInRecords<Key extends Kind>(
  scope: Scope,
  kind: Key,
  recordingId: string,
  mapText: TextMapper
): Promise<UndoStep[]> {
  const mapRecord = RECORD_MAPPERS[kind]
  const undoSteps: UndoStep[] = []
  for (const original of await listOwnRecords(scope, kind, recordingId)) {
    const originalTexts = new Map<string, string>()
    const replaced = mapRecord(original, (text) => {
      const newText = mapText(text)
      if (newText !== text) originalTexts.set(newText, text)
      return newText
    })
    if (originalTexts.size === 0) continue
    const { updatedAt } = await saveRecord(scope, kind, replaced)
    undoSteps.push(async (undoScope) => {
      const current: RecordOfKind<Key> | null = await findRecord(undoScope, kind, original.id)
      if (!current) return
      // A record that changed since keeps those changes, and only its untouched texts go back.
      const restoreText = (text: string) => originalTexts.get(text) ?? text
      const restored = current.updatedAt === updatedAt ? original : mapRecord(current, restoreText)
      await saveRecord(undoScope, kind, restored)
    })
  }
  return undoSteps
}

/** Applies `mapText` to everything that belongs to the recording, and resolves the undo function. */
export async function replaceInRecording(
  scope: Scope,
  recordingId: string,
  mapText: TextMapper
): Promise<UndoStep> {
  const undoSteps: UndoStep[] = []
  for (const kind of KINDS)
    undoSteps.push(...(await replaceInRecords(scope, kind, recordingId, mapText)))
  return async (undoScope) => {
    for (const undoStep of undoSteps) await undoStep(undoScope)
  }
}
