import type { ComponentType, Ref } from 'react'
import type { Unsubscribe } from './device.ts'

export type RecorderEvent =
  /** About ten a second, only while samples arrive. `level` is the RMS amplitude, 0 to 1. */
  | { type: 'samples'; level: number; elapsedMs: number }
  /** A call or another app took the microphone. The service has paused and saved the audio. */
  | { type: 'interrupted' }
  | { type: 'interruptionEnded'; canResume: boolean }
  /** A button of the recording notification. The app answers by calling the method of that name. */
  | { type: 'command'; command: 'pause' | 'resume' | 'stop' }
  /** Capture has ended or stalled. The audio written so far is intact; `resume` starts a new part. */
  | { type: 'failed'; reason: 'storage_full' | 'capture_failed' }

export interface RecordingNotificationText {
  recordingTitle: string
  pausedTitle: string
  body: string
  pauseAction: string
  resumeAction: string
  stopAction: string
}

export interface AudioFile {
  path: string
  durationMs: number
}

/** Writes under `recordings/<recordingId>/`. `pause`, `resume` and `stop` are idempotent. */
export interface RecorderService {
  start(recordingId: string, notificationText: RecordingNotificationText): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  stop(): Promise<void>
  subscribe(listener: (event: RecorderEvent) => void): Unsubscribe
  /**
   * Joins the readable segments into `recordings/<recordingId>/audio.<extension>`, after `stop` or
   * after the app was killed. Idempotent. Resolves null when no audio was written.
   */
  joinSegments(recordingId: string): Promise<AudioFile | null>
  /** Call once the joined file is in the database. */
  removeSegments(recordingId: string): Promise<void>
}

export interface PlaybackHandle {
  play(): void
  pause(): void
  seekTo(positionMs: number): void
  setRate(rate: number): void
}

export interface PlaybackProps {
  ref: Ref<PlaybackHandle>
  path: string
  /** The handle accepts commands from this call onward. */
  onLoad(): void
  onPositionChange(positionMs: number): void
  onEnded(): void
  onError(error: unknown): void
}

export interface PlayerService {
  /** Plays one file and draws nothing. */
  Playback: ComponentType<PlaybackProps>
  /** Resolves null when the device cannot decode the file. The server may still be able to. */
  measureDurationMs(path: string): Promise<number | null>
}
