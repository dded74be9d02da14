import type { RecordVersion } from '../api/backup.ts'
import type { Recording } from '../records/recording.ts'

export interface VersionStamp {
  updatedAt: string
  isDeleted: boolean
}

/** What deleting a recording clears in the kinds that outlive it. It deletes every other kind. */
export const UNLINKED_FIELDS = {
  task: { recordingId: null, actionId: null, sourceRange: null },
  event: { recordingId: null, sourceRange: null },
}

export function isUnlinkableKind(kind: string): kind is keyof typeof UNLINKED_FIELDS {
  return Object.hasOwn(UNLINKED_FIELDS, kind)
}

export function getVersionStamp({ updatedAt, data }: RecordVersion): VersionStamp {
  return { updatedAt, isDeleted: data === null }
}

/** The recording that a record is, belongs to or links to. */
export function getRecordingId({ kind, id, data }: RecordVersion): string | null {
  if (kind === 'recording') return id
  return typeof data?.recordingId === 'string' ? data.recordingId : null
}

/**
 * The later `updatedAt` wins, except that deleting a recording is final. A tie goes to the server,
 * which is the one choice that every device makes alike.
 */
export function getConflictWinner(
  kind: string,
  deviceVersion: VersionStamp,
  serverVersion: VersionStamp
): 'device' | 'server' {
  if (kind === 'recording' && serverVersion.isDeleted) return 'server'
  if (kind === 'recording' && deviceVersion.isDeleted) return 'device'
  return Date.parse(deviceVersion.updatedAt) > Date.parse(serverVersion.updatedAt)
    ? 'device'
    : 'server'
}

/**
 * When one device renames a recording while another processes it, the winning version lacks either
 * the typed title or the link to the minutes. Returns the losing version's fields that fill those gaps.
 */
export function getSurvivingFields(
  losingVersion: Recording,
  winningVersion: Recording
): Partial<Recording> {
  const {
    title,
    isTitleEdited,
    minutesLanguage,
    detectedLanguage,
    status,
    failReason,
    minutesCharged,
  } = losingVersion
  return {
    ...(title &&
      !winningVersion.isTitleEdited &&
      (isTitleEdited || !winningVersion.title) && { title, isTitleEdited }),
    ...(minutesLanguage && !winningVersion.minutesLanguage && { minutesLanguage }),
    ...(detectedLanguage &&
      !winningVersion.detectedLanguage && { detectedLanguage, status, failReason, minutesCharged }),
  }
}
