import { MIN_RECORDING_SEC } from '@tadween/domain/limits.ts'
import { eq } from 'drizzle-orm'
import type { AppCore } from '#src/app/core.ts'
import type { Scope } from '#src/db/database.ts'
import { captures, recordings } from '#src/db/schema.ts'
import { addRecording, getRecordingDirectory } from '#src/features/recordings/audioStorage.ts'

const MIN_RECORDING_MS = MIN_RECORDING_SEC * 1000

export type Capture = typeof captures.$inferSelect

export function listCaptures(scope: Scope): Promise<Capture[]> {
  return scope.orm.select().from(captures)
}

export async function saveCapture(scope: Scope, capture: Capture): Promise<void> {
  await scope.orm
    .insert(captures)
    .values(capture)
    .onConflictDoUpdate({ target: captures.recordingId, set: capture })
}

/**
 * Turns a capture's segments into a recording, after Stop or after the app was killed. The capture
 * row is deleted last, so a kill at any point leads to another call. Resolves false when the audio
 * was too short to keep.
 */
export async function finalizeCapture(
  core: Pick<AppCore, 'database' | 'platform'>,
  capture: Capture,
  stop?: { endedAt: string; elapsedMs: number }
): Promise<boolean> {
  const { database, platform } = core
  const { recordingId, createdAt, timeZone, languageHint } = capture
  // Any owner's row counts: the audio of a recording that is hidden after a sign-out must stay.
  let isStored =
    (await database.read(({ orm }) => orm.$count(recordings, eq(recordings.id, recordingId)))) > 0

  if (!isStored) {
    const audio = await platform.recorder.joinSegments(recordingId)
    if (!audio && stop && stop.elapsedMs > 2 * MIN_RECORDING_MS) {
      throw new Error(`recordingId ${recordingId} has no readable audio after ${stop.elapsedMs} ms`)
    }
    if (audio && audio.durationMs >= MIN_RECORDING_MS) {
      const title = capture.title.trim()
      await addRecording(core, {
        id: recordingId,
        title,
        isTitleEdited: title !== '',
        createdAt,
        endedAt: stop?.endedAt,
        timeZone,
        languageHint,
        audio,
      })
      isStored = true
    }
  }
  await (isStored
    ? platform.recorder.removeSegments(recordingId)
    : platform.files.remove(getRecordingDirectory(recordingId)))
  await database.write(({ orm }) =>
    orm.delete(captures).where(eq(captures.recordingId, recordingId))
  )
  return isStored
}
