import { createId } from '@tadween/domain/ids.ts'
import type { LanguageHint } from '@tadween/domain/language.ts'
import { MAX_RECORDING_SEC } from '@tadween/domain/limits.ts'
import pLimit from 'p-limit'
import { createStore } from 'zustand'
import type { AppCore } from '#src/app/core.ts'
import { isStorageFull } from '#src/i18n/describeError.ts'
import type { RecorderEvent } from '#src/platform/services/audio.ts'
import { finalizeCapture, listCaptures, saveCapture, type Capture } from './captures.ts'
import { createRecorderNotices, type RecorderNotice } from './recorderNotices.ts'
import { hasRecordingSpace } from './storageCheck.ts'

const STORAGE_CHECK_INTERVAL_MS = 10_000

type StartFailure = 'permission' | 'storage' | 'microphone'
type PauseReason = 'user' | 'interruption' | 'microphone'

export interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'saving'
  pauseReason: PauseReason | null
  startFailure: StartFailure | null
  title: string
  languageHint: LanguageHint
  /** The result of the last Stop. Null when nothing was saved. */
  savedRecordingId: string | null
}

const IDLE_STATE: RecorderState = {
  phase: 'idle',
  pauseReason: null,
  startFailure: null,
  title: '',
  languageHint: 'auto',
  savedRecordingId: null,
}

export function startRecorderController(core: AppCore) {
  const { database, platform } = core
  const notices = createRecorderNotices(core)
  const store = createStore<RecorderState>(() => IDLE_STATE)
  /** Apart from `store`, because it changes ten times a second. */
  const meterStore = createStore(() => ({ level: 0, elapsedMs: 0 }))
  const runExclusive = pLimit(1)
  const getPhase = () => store.getState().phase
  let captureStart: Omit<Capture, 'title' | 'languageHint'> | null = null
  let nextStorageCheckMs = 0

  function getCapture(): Capture | null {
    const { title, languageHint } = store.getState()
    return captureStart && { ...captureStart, title, languageHint }
  }

  async function persistCapture(): Promise<void> {
    const capture = getCapture()
    if (capture) await database.write((scope) => saveCapture(scope, capture))
  }

  async function beginCapture(): Promise<StartFailure | null> {
    if ((await platform.permissions.request('microphone')) !== 'granted') return 'permission'
    if (!(await hasRecordingSpace(platform.files, 0))) return 'storage'
    captureStart = {
      recordingId: createId(),
      createdAt: new Date().toISOString(),
      timeZone: platform.device.getTimeZone(),
    }
    nextStorageCheckMs = STORAGE_CHECK_INTERVAL_MS
    await persistCapture()
    await platform.recorder.start(captureStart.recordingId, notices.getNotificationText())
    return null
  }

  async function startRecording(): Promise<void> {
    if (getPhase() !== 'idle') return
    store.setState({ phase: 'starting', startFailure: null, savedRecordingId: null })
    const startFailure = await beginCapture().catch(async (error: unknown) => {
      const capture = getCapture()
      captureStart = null
      if (capture) await finalizeCapture(core, capture).catch(console.warn)
      return isStorageFull(error) ? ('storage' as const) : ('microphone' as const)
    })
    store.setState({ phase: startFailure ? 'idle' : 'recording', startFailure })
    if (!startFailure) notices.requestPermissionOnce().catch(console.warn)
  }

  async function pauseRecording(pauseReason: PauseReason): Promise<void> {
    if (getPhase() !== 'recording') return
    store.setState({ phase: 'paused', pauseReason })
    if (pauseReason !== 'user') notices.offerResume()
    await platform.recorder.pause()
  }

  async function resumeRecording(): Promise<void> {
    if (getPhase() !== 'paused') return
    try {
      await platform.recorder.resume()
      store.setState({ phase: 'recording', pauseReason: null })
      notices.withdrawResumeOffer()
    } catch (error) {
      if (isStorageFull(error)) return stopRecording('storageLow')
      store.setState({ pauseReason: 'microphone' })
      notices.offerResume()
    }
  }

  async function stopRecording(notice?: RecorderNotice): Promise<void> {
    const capture = getCapture()
    if (!capture) return
    store.setState({ phase: 'saving' })
    notices.withdrawResumeOffer()
    let savedRecordingId: string | null = null
    try {
      // The segments that were closed earlier are worth saving even if closing the last one fails.
      await platform.recorder.stop().catch(console.warn)
      const stop = { endedAt: new Date().toISOString(), elapsedMs: meterStore.getState().elapsedMs }
      if (await finalizeCapture(core, capture, stop)) savedRecordingId = capture.recordingId
      if (notice) notices.showNotice(notice)
      if (!savedRecordingId) notices.showDiscardNotice()
    } catch (error) {
      console.warn(error)
      notices.showNotice('saveFailed')
    }
    captureStart = null
    store.setState({ ...IDLE_STATE, savedRecordingId })
    meterStore.setState(meterStore.getInitialState())
  }

  async function handleEvent(event: RecorderEvent): Promise<void> {
    if (event.type === 'samples') {
      if (event.elapsedMs >= MAX_RECORDING_SEC * 1000) return stopRecording('limitReached')
      if (event.elapsedMs < nextStorageCheckMs) return
      nextStorageCheckMs = event.elapsedMs + STORAGE_CHECK_INTERVAL_MS
      if (!(await hasRecordingSpace(platform.files, event.elapsedMs)))
        await stopRecording('storageLow')
    } else if (event.type === 'interrupted') {
      await pauseRecording('interruption')
    } else if (event.type === 'interruptionEnded') {
      if (getPhase() !== 'paused' || store.getState().pauseReason === 'user') return
      await (event.canResume ? resumeRecording() : notices.offerResume())
    } else if (event.type === 'failed') {
      await (event.reason === 'storage_full'
        ? stopRecording('storageLow')
        : pauseRecording('microphone'))
    } else {
      await commands[event.command]()
    }
  }

  const commands = {
    pause: () => pauseRecording('user'),
    resume: resumeRecording,
    stop: () => stopRecording(),
  }

  // The limits are checked on sample events, because Android suspends timers in the background.
  platform.recorder.subscribe((event) => {
    if (event.type === 'samples' && captureStart)
      meterStore.setState({ level: event.level, elapsedMs: event.elapsedMs })
    runExclusive(handleEvent, event).catch(console.warn)
  })

  // Recovery has its own queue, so that joining a long recording never delays a new one.
  const runRecoveryExclusive = pLimit(1)
  async function recoverCaptures(): Promise<void> {
    const abandonedCaptures = await database.read(async (scope) =>
      (await listCaptures(scope)).filter(
        ({ recordingId }) => recordingId !== captureStart?.recordingId
      )
    )
    const outcomes = await Promise.allSettled(
      abandonedCaptures.map((capture) => finalizeCapture(core, capture))
    )
    if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value))
      notices.showNotice('recovered')
    if (outcomes.some((outcome) => outcome.status === 'rejected')) notices.showNotice('saveFailed')
  }
  runRecoveryExclusive(recoverCaptures).catch(console.warn)

  return {
    store,
    meterStore,
    startRecording: () => runExclusive(startRecording),
    pauseRecording: () => runExclusive(commands.pause),
    resumeRecording: () => runExclusive(commands.resume),
    stopRecording: () => runExclusive(commands.stop),
    recoverCaptures: () => runRecoveryExclusive(recoverCaptures),
    updateDetails(details: Partial<Pick<RecorderState, 'title' | 'languageHint'>>): void {
      if (getPhase() === 'saving') return
      store.setState(details)
      persistCapture().catch(console.warn)
    },
  }
}
