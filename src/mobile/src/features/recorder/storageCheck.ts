import type { FileService } from '#src/platform/services/storage.ts'

const AUDIO_BYTES_PER_MS = 6
/** Joining in batches writes the audio twice more before the segments are removed. */
const JOIN_COPY_COUNT = 2
const RESERVED_BYTES = 20 * 1024 ** 2

/** True while there is room to go on recording and to join what `elapsedMs` of recording wrote. */
export async function hasRecordingSpace(files: FileService, elapsedMs: number): Promise<boolean> {
  // A failure to read the free space must not stop a recording.
  const freeByteCount = await files.getFreeByteCount().catch(() => Infinity)
  return freeByteCount > RESERVED_BYTES + JOIN_COPY_COUNT * AUDIO_BYTES_PER_MS * elapsedMs
}
