import type { RecorderService } from '@tadween/mobile/platform/services/audio.ts'
import { captureSegment, type Capture, type FailureReason } from '../recorder/captureSegment.ts'
import { getSegmentDirectory, getSegmentPath, joinSegments } from '../recorder/segments.ts'
import { captureFailureEvents, recorderEvents } from '../simulator/deviceEvents.ts'
import { deviceStore } from '../simulator/deviceState.ts'
import { files } from './files.ts'

interface Session {
  recordingId: string
  segmentCount: number
  /** The duration of the finished segments. */
  recordedMs: number
  /** Null while paused. */
  capture: Capture | null
  isInterrupted: boolean
}

let session: Session | null = null

async function runExclusive(operation: () => Promise<void>): Promise<void> {
  await navigator.locks.request('recorder', operation)
}

async function startCapture(target: Session) {
  if (deviceStore.getState().isInCall) throw new Error('A call is using the microphone.')
  target.capture = await captureSegment({
    path: getSegmentPath(target.recordingId, target.segmentCount),
    onSamples: (level, elapsedMs) =>
      recorderEvents.emit({ type: 'samples', level, elapsedMs: target.recordedMs + elapsedMs }),
    onFailure: failCapture,
  })
  target.segmentCount += 1
}

async function stopCapture() {
  if (!session?.capture) return
  session.recordedMs += await session.capture.stop()
  session.capture = null
}

function failCapture(reason: FailureReason) {
  return runExclusive(async () => {
    if (!session?.capture) return
    await stopCapture()
    recorderEvents.emit({ type: 'failed', reason })
  })
}

function handleCallChange(isInCall: boolean) {
  return runExclusive(async () => {
    if (isInCall && session?.capture) {
      session.isInterrupted = true
      await stopCapture()
      recorderEvents.emit({ type: 'interrupted' })
    } else if (!isInCall && session?.isInterrupted) {
      session.isInterrupted = false
      recorderEvents.emit({ type: 'interruptionEnded', canResume: true })
    }
  })
}

deviceStore.subscribe((state) => state.isInCall, handleCallChange)
captureFailureEvents.subscribe(() => failCapture('capture_failed'))

/** Each stretch between two pauses is one segment. */
export const recorder: RecorderService = {
  start: (recordingId) =>
    runExclusive(async () => {
      if (session) throw new Error(`Recording ${session.recordingId} has not been stopped.`)
      const newSession: Session = {
        recordingId,
        segmentCount: 0,
        recordedMs: 0,
        capture: null,
        isInterrupted: false,
      }
      await startCapture(newSession)
      session = newSession
    }),
  pause: () => runExclusive(stopCapture),
  resume: () =>
    runExclusive(async () => {
      if (session && !session.capture) await startCapture(session)
    }),
  stop: () =>
    runExclusive(async () => {
      await stopCapture()
      session = null
    }),
  subscribe: recorderEvents.subscribe,
  joinSegments,
  removeSegments: (recordingId) => files.remove(getSegmentDirectory(recordingId)),
}
