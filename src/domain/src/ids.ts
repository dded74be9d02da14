import { v4, v5 } from 'uuid'
import type { Language } from './language.ts'

const ID_NAMESPACE = '6f1c2b0e-5d0a-4c53-9a57-0b6b57ad3e11'

/** Uses `crypto.getRandomValues`, so the result is safe as a credential. */
export function createId(): string {
  return v4()
}

/** The same parts give the same id on every device and in every run. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), ID_NAMESPACE)
}

export function getMinutesId(recordingId: string, language: Language): string {
  return deriveId('minutes', recordingId, language)
}

export function getTaskId(recordingId: string, actionId: string): string {
  return deriveId('task', recordingId, actionId)
}

export function getMeetingEventId(recordingId: string): string {
  return deriveId('event', recordingId, 'meeting')
}

export function getFollowUpEventId(recordingId: string, followUpIndex: number): string {
  return deriveId('event', recordingId, 'follow_up', followUpIndex)
}
