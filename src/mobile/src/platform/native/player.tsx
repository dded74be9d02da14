import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import {
  Audio,
  AudioContext,
  AudioManager,
  AudioRecorder,
  type AudioTagHandle,
} from 'react-native-audio-api'
import type { PlaybackProps, PlayerService } from '#src/platform/services/audio.ts'
import { measureDurationMs } from './audioDuration.ts'
import { toFileUrl } from './paths.ts'

let sharedContext: AudioContext | undefined

/** Without a shared context, each `Audio` element creates one that is never closed. */
function getContext(): AudioContext {
  return (sharedContext ??= new AudioContext())
}

function suspendOutput(): void {
  getContext().suspend().catch(console.warn)
}

async function resumeOutput(): Promise<void> {
  if (!AudioRecorder.isRecordingOngoing()) {
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'spokenAudio' })
  }
  await getContext().resume()
}

function Playback({ ref, path, onLoad, onPositionChange, onEnded, onError }: PlaybackProps) {
  const audioRef = useRef<AudioTagHandle>(null)
  const loadedPathRef = useRef<string>(null)
  const shouldPlayRef = useRef(false)
  const [rate, setRate] = useState(1)

  useEffect(() => suspendOutput, [])
  useImperativeHandle(ref, () => ({
    play() {
      shouldPlayRef.current = true
      resumeOutput()
        .then(() => (shouldPlayRef.current ? audioRef.current?.play() : undefined))
        .catch(onError)
    },
    pause() {
      shouldPlayRef.current = false
      audioRef.current?.pause()
      suspendOutput()
    },
    seekTo: (positionMs) => audioRef.current?.seekToTime(positionMs / 1000),
    setRate,
  }))

  return (
    <Audio
      ref={audioRef}
      context={getContext()}
      source={toFileUrl(path)}
      playbackRate={rate}
      onLoad={() => {
        // The element loads the file again each time playback ends.
        if (loadedPathRef.current === path) return
        loadedPathRef.current = path
        onLoad()
      }}
      onPositionChange={(positionSec) => onPositionChange(positionSec * 1000)}
      onEnded={() => {
        suspendOutput()
        onEnded()
      }}
      onError={onError}
    />
  )
}

export const player: PlayerService = { Playback, measureDurationMs }
