import type { AudioFile } from '@tadween/mobile/platform/services/audio.ts'
import { files } from '../services/files.ts'
import { player } from '../services/player.ts'
import { guardWrite } from '../storage/guardWrite.ts'
import { getFileHandle, ignoreNotFound, openFile } from '../storage/opfs.ts'

export function getSegmentDirectory(recordingId: string): string {
  return `recordings/${recordingId}/segments`
}

export function getSegmentPath(recordingId: string, segmentIndex: number): string {
  return `${getSegmentDirectory(recordingId)}/${segmentIndex}.webm`
}

async function listSegments(recordingId: string): Promise<File[]> {
  const segments: File[] = []
  for (;;) {
    const path = getSegmentPath(recordingId, segments.length)
    const segment = await openFile(path).catch(ignoreNotFound)
    if (!segment) return segments
    segments.push(segment)
  }
}

export function joinSegments(recordingId: string): Promise<AudioFile | null> {
  const path = `recordings/${recordingId}/audio.ogg`
  return navigator.locks.request(path, async () => {
    const segments = await listSegments(recordingId)
    if (segments.length > 0 && !(await files.getByteCount(path))) {
      const { remuxSegments } = await import('./remuxSegments.ts')
      await guardWrite('full', async () =>
        remuxSegments(segments, await getFileHandle(path, { create: true }))
      )
    }
    if (!(await files.getByteCount(path))) return null
    const durationMs = await player.measureDurationMs(path)
    if (durationMs === null) throw new Error(`Cannot read the duration of ${path}.`)
    return { path, durationMs }
  })
}
