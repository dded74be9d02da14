import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ComponentProps } from 'react'
import type * as Library from 'react-native-audio-api'
import { audioFiles } from './audioFiles.ts'
import { defineState, type Double } from './phone.ts'

const output = defineState(() => ({ isRunning: false }))

export class AudioContext implements Double<Library.AudioContext> {
  resume = async () => void (output.isRunning = true)
  suspend = async () => void (output.isRunning = false)
}

export function Audio({ ref, ...props }: ComponentProps<typeof Library.Audio>) {
  const stateRef = useRef({ isPlaying: false, positionSec: 0, durationSec: 0 })
  const getProps = useEffectEvent(() => props)

  useEffect(() => {
    const state = stateRef.current
    audioFiles.getAudioDuration(String(props.source)).then((durationSec) => {
      state.durationSec = durationSec
      getProps().onLoad?.()
    }, getProps().onError)
    const timer = setInterval(() => {
      const { playbackRate = 1, onPositionChange, onEnded, onLoad } = getProps()
      if (!state.isPlaying || !output.isRunning) return
      state.positionSec += playbackRate / 10
      if (state.positionSec < state.durationSec) return onPositionChange?.(state.positionSec)
      Object.assign(state, { isPlaying: false, positionSec: 0 })
      onEnded?.()
      // The element loads its source again at the end.
      onLoad?.()
    }, 100)
    return () => clearInterval(timer)
  }, [props.source])

  useImperativeHandle(ref, () => ({
    play: () => void (stateRef.current.isPlaying = true),
    pause: () => void (stateRef.current.isPlaying = false),
    seekToTime: (positionSec) => void (stateRef.current.positionSec = positionSec),
    setVolume() {},
    setMuted() {},
    setPlaybackRate() {},
    getFileSourceNode: () => null,
  }))
  return null
}
