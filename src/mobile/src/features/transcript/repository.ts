import type { Segment } from '@tadween/domain/records/transcript.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord, saveRecord } from '#src/db/records.ts'

export interface SegmentEdit {
  index: number
  text: string
  speaker: string | null
  /** Gives `speaker` to every segment that has the same speaker as the one at `index`. */
  renamesSpeaker: boolean
}

export async function editSegment(
  scope: Scope,
  recordingId: string,
  edit: SegmentEdit
): Promise<void> {
  const transcript = await findRecord(scope, 'transcript', recordingId)
  if (!transcript) return
  const renamedSpeaker = edit.renamesSpeaker && transcript.segments[edit.index]?.speaker
  const segments = transcript.segments.map((segment, index): Segment => {
    if (index === edit.index) {
      const isUnclear = segment.text === edit.text ? segment.isUnclear : undefined
      return { ...segment, text: edit.text, speaker: edit.speaker, isUnclear }
    }
    return renamedSpeaker && segment.speaker === renamedSpeaker
      ? { ...segment, speaker: edit.speaker }
      : segment
  })
  await saveRecord(scope, 'transcript', { ...transcript, segments, edited: true })
}
