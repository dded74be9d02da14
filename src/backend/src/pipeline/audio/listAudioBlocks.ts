import type { SourceRange } from '@tadween/domain/primitives.ts'
import { measureDurationSec } from './measureDurationSec.ts'

/** The measured duration may omit the last packet. */
const MAX_PACKET_MS = 300

/** Divides a recording into consecutive ranges, so that it is never whole in memory. */
export async function listAudioBlocks(audioPath: string, blockMs: number): Promise<SourceRange[]> {
  const durationMs = Math.ceil((await measureDurationSec(audioPath)) * 1000) + MAX_PACKET_MS
  return Array.from({ length: Math.ceil(durationMs / blockMs) }, (_, index) => ({
    startMs: index * blockMs,
    endMs: Math.min((index + 1) * blockMs, durationMs),
  }))
}
