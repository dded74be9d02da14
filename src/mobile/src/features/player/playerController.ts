import { createStore } from 'zustand'
import type { AppServices } from '#src/app/services.ts'
import { findRecord } from '#src/db/records.ts'
import { UserFacingError } from '#src/i18n/describeError.ts'
import type { PlaybackHandle, PlaybackProps } from '#src/platform/services/audio.ts'

export interface PlayerState {
  /** The file is opened, and downloaded if need be, on the first request to play. */
  isRequested: boolean
  isLoaded: boolean
  isPlaying: boolean
  positionMs: number
  rate: number
  downloadFraction: number | null
}

export type PlayerController = ReturnType<typeof createPlayerController>

export function createPlayerController(
  { database, backup, feedback, i18n, recorder }: AppServices,
  recordingId: string
) {
  const store = createStore<PlayerState>(() => ({
    isRequested: false,
    isLoaded: false,
    isPlaying: false,
    positionMs: 0,
    rate: 1,
    downloadFraction: null,
  }))
  let handle: PlaybackHandle | null = null

  function getLoadedHandle(): PlaybackHandle | null {
    return store.getState().isLoaded ? handle : null
  }

  function unloadAudio(): void {
    store.setState({
      isRequested: false,
      isLoaded: false,
      isPlaying: false,
      downloadFraction: null,
    })
  }

  async function requestAudio(): Promise<void> {
    store.setState({ isRequested: true })
    const recording = await database.read((scope) => findRecord(scope, 'recording', recordingId))
    if (recording?.audioPath) return
    if (recording?.backupState !== 'synced')
      throw new UserFacingError(i18n.t('errors.audio_missing'))
    store.setState({ downloadFraction: 0 })
    await backup.downloadAudio(recordingId, (downloadFraction) =>
      store.setState({ downloadFraction })
    )
    store.setState({ downloadFraction: null })
  }

  function handleFailure(error: unknown): void {
    unloadAudio()
    feedback.showError(error)
  }

  function play(): void {
    if (recorder.store.getState().phase !== 'idle')
      return feedback.showToast(i18n.t('detail.playbackWhileRecording'))
    store.setState({ isPlaying: true })
    if (!store.getState().isRequested) requestAudio().catch(handleFailure)
    getLoadedHandle()?.play()
  }

  function pause(): void {
    if (!store.getState().isPlaying) return
    store.setState({ isPlaying: false })
    getLoadedHandle()?.pause()
  }

  function seekTo(positionMs: number): void {
    store.setState({ positionMs })
    getLoadedHandle()?.seekTo(positionMs)
  }

  function playFrom(positionMs: number): void {
    seekTo(positionMs)
    play()
  }

  function setRate(rate: number): void {
    store.setState({ rate })
    getLoadedHandle()?.setRate(rate)
  }

  const playbackProps: Omit<PlaybackProps, 'path'> = {
    ref: (newHandle) => void (handle = newHandle),
    onLoad() {
      const { positionMs, rate, isPlaying } = store.getState()
      store.setState({ isLoaded: true })
      setRate(rate)
      seekTo(positionMs)
      if (isPlaying) play()
    },
    onPositionChange: (positionMs) => getLoadedHandle() && store.setState({ positionMs }),
    onEnded() {
      pause()
      seekTo(0)
    },
    onError: (cause) =>
      handleFailure(new UserFacingError(i18n.t('detail.playbackFailed'), { cause })),
  }

  return { recordingId, store, playbackProps, play, pause, seekTo, playFrom, setRate, unloadAudio }
}
