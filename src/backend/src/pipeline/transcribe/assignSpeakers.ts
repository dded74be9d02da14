import { createSpeakerLabel, type Segment } from '@tadween/domain/records/transcript.ts'
import { getOverlapMs } from '#src/ai/speech/ranges.ts'
import type { SpeakerTurn } from '#src/ai/speech/SpeechRecognizer.ts'

/** Labels each segment with the speaker who overlaps it longest, numbered by first appearance. */
export function assignSpeakers(segments: Segment[], turns: SpeakerTurn[]): Segment[] {
  const labels = new Map<SpeakerTurn['speakerId'], string>()
  return segments.map((segment) => {
    const overlapsMs = new Map<SpeakerTurn['speakerId'], number>()
    for (const { speakerId, ...range } of turns) {
      const overlapMs = getOverlapMs(range, segment)
      if (overlapMs > 0) overlapsMs.set(speakerId, (overlapsMs.get(speakerId) ?? 0) + overlapMs)
    }
    const [speakerId] = [...overlapsMs].sort((first, second) => second[1] - first[1])[0] ?? []
    if (speakerId === undefined) return segment
    if (!labels.has(speakerId)) labels.set(speakerId, createSpeakerLabel(labels.size + 1))
    return { ...segment, speaker: labels.get(speakerId) }
  })
}
