import pLimit from 'p-limit'
import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'
import type {
  RecorderEvent,
  RecorderService,
  RecordingNotificationText,
} from '#src/platform/services/audio.ts'
import { files } from '../files.ts'
import { isCausedByFullStorage } from '../storageErrors.ts'
import { createDriftDetector, startStallWatchdog } from './captureMonitors.ts'
import {
  addCommandListener,
  hideRecordingNotification,
  showRecordingNotification,
} from './foregroundService.ts'
import { createMicrophone } from './microphone.ts'
import { getSegmentDirectory, joinSegments } from './segments.ts'

/** A second fault within this much audio of a restart is reported instead of retried. */
const MIN_RESTART_INTERVAL_MS = 5000

interface Session {
  recordingId: string
  notificationText: RecordingNotificationText
  partCount: number
  elapsedMs: number
  elapsedAtRestartMs: number
  isInterrupted: boolean
}

export function createRecorderService(): RecorderService {
  const listeners = new Set<(event: RecorderEvent) => void>()
  const emitEvent = (event: RecorderEvent) => listeners.forEach((listener) => listener(event))
  const runExclusive = pLimit(1)
  const microphone = createMicrophone({ onSamples: handleSamples, onError: handleFault })
  let session: Session | null = null
  /** Null unless samples are expected. */
  let capture: { stopWatchdog(): void; detectDrift(): boolean } | null = null

  function runInSession(operation: (current: Session) => Promise<void>): Promise<void> {
    return runExclusive(() => (session ? operation(session) : undefined))
  }

  async function startCapture(current: Session): Promise<void> {
    if (!microphone.resumePart()) {
      await microphone.openPart(current.recordingId, current.partCount++)
    }
    capture = {
      stopWatchdog: startStallWatchdog(microphone.getWrittenMs, () => handleFault('stalled')),
      detectDrift: createDriftDetector(microphone.getWrittenMs),
    }
  }

  /** Closes the part, since the library's own pause leaves the open segment unreadable. */
  async function stopCapture(): Promise<void> {
    capture?.stopWatchdog()
    capture = null
    await microphone.closePart()
  }

  async function pauseSession(current: Session): Promise<void> {
    await stopCapture()
    if (Platform.OS !== 'android') return
    // The notification's buttons work only while the native recorder holds an open part.
    await microphone
      .openPart(current.recordingId, current.partCount++)
      .then(microphone.pausePart, console.warn)
    await showRecordingNotification(current.notificationText, { isPaused: true }).catch(
      console.warn
    )
  }

  async function resumeSession(current: Session): Promise<void> {
    // On Android this requests audio focus, which a permanent loss does not give back. Exclusive
    // focus mutes notification sounds, which the microphone would record.
    AudioManager.observeAudioInterruptions('gainTransientExclusive')
    await showRecordingNotification(current.notificationText, { isPaused: false })
    await startCapture(current).catch(async (error: unknown) => {
      await showRecordingNotification(current.notificationText, { isPaused: true })
      throw error
    })
    current.isInterrupted = false
  }

  async function endSession(): Promise<void> {
    await stopCapture()
    session = null
    AudioManager.observeAudioInterruptions(false)
    await Promise.allSettled([
      hideRecordingNotification(),
      AudioManager.setAudioSessionActivity(false),
    ])
  }

  function handleSamples(level: number, durationMs: number): void {
    if (!session || !capture) return
    session.elapsedMs += durationMs
    if (Platform.OS === 'android' && capture.detectDrift()) handleFault('drifted')
    emitEvent({ type: 'samples', level, elapsedMs: Math.round(session.elapsedMs) })
  }

  /** Restarts capture in a new part, or pauses and reports when that does not help. */
  function handleFault(message: string): void {
    const faultyCapture = capture
    runInSession(async (current) => {
      if (!capture || capture !== faultyCapture) return
      try {
        await stopCapture()
        const isRepeated = current.elapsedMs - current.elapsedAtRestartMs < MIN_RESTART_INTERVAL_MS
        if (isRepeated || (await isCausedByFullStorage(message))) throw new Error(message)
        current.elapsedAtRestartMs = current.elapsedMs
        await startCapture(current)
      } catch (error) {
        const isStorageFull = await isCausedByFullStorage(error)
        await pauseSession(current)
        emitEvent({ type: 'failed', reason: isStorageFull ? 'storage_full' : 'capture_failed' })
      }
    }).catch(console.warn)
  }

  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
    runInSession(async (current) => {
      if (type === 'began' && capture) {
        current.isInterrupted = true
        await pauseSession(current)
        emitEvent({ type: 'interrupted' })
      } else if (type === 'ended' && current.isInterrupted) {
        current.isInterrupted = false
        emitEvent({ type: 'interruptionEnded', canResume: shouldResume })
      }
    }).catch(console.warn)
  })
  addCommandListener((command) => emitEvent({ type: 'command', command }))

  return {
    start: (recordingId, notificationText) =>
      runExclusive(async () => {
        if (session) throw new Error(`Recording ${session.recordingId} is still in progress.`)
        session = {
          recordingId,
          notificationText,
          partCount: 0,
          elapsedMs: 0,
          elapsedAtRestartMs: -Infinity,
          isInterrupted: false,
        }
        await resumeSession(session).catch(async (error: unknown) => {
          await endSession()
          throw error
        })
      }),
    pause: () => runInSession(async (current) => (capture ? pauseSession(current) : undefined)),
    resume: () => runInSession(async (current) => (capture ? undefined : resumeSession(current))),
    stop: () => runInSession(endSession),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    joinSegments,
    removeSegments: (recordingId) => files.remove(getSegmentDirectory(recordingId)),
  }
}
