import type { PlaybackProps, PlayerService } from '@tadween/mobile/platform/services/audio.ts'
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { hasErrorName, openFile } from '../storage/opfs.ts'

function releaseAudio(audio: HTMLAudioElement) {
  audio.ontimeupdate = audio.onended = audio.onerror = null
  URL.revokeObjectURL(audio.src)
  audio.removeAttribute('src')
  audio.load()
}

async function loadAudio(path: string): Promise<HTMLAudioElement> {
  const audio = new Audio(URL.createObjectURL(await openFile(path)))
  return new Promise((resolve, reject) => {
    audio.onloadedmetadata = () => resolve(audio)
    audio.onerror = () => {
      reject(new Error(`Cannot decode ${path}: ${audio.error?.message}`))
      releaseAudio(audio)
    }
  })
}

function Playback({ ref, path, ...callbacks }: PlaybackProps) {
  const audioRef = useRef<HTMLAudioElement>(null)
  const getCallbacks = useEffectEvent(() => callbacks)

  useEffect(() => {
    let isCancelled = false
    loadAudio(path).then(
      (audio) => {
        if (isCancelled) return releaseAudio(audio)
        audio.ontimeupdate = () => getCallbacks().onPositionChange(audio.currentTime * 1000)
        audio.onended = () => getCallbacks().onEnded()
        audio.onerror = () => getCallbacks().onError(audio.error)
        audioRef.current = audio
        getCallbacks().onLoad()
      },
      (error: unknown) => {
        if (!isCancelled) getCallbacks().onError(error)
      }
    )
    return () => {
      isCancelled = true
      if (audioRef.current) releaseAudio(audioRef.current)
      audioRef.current = null
    }
  }, [path])

  useImperativeHandle(ref, () => ({
    play() {
      audioRef.current?.play().catch((error: unknown) => {
        // `pause` rejects a pending `play` with AbortError.
        if (!hasErrorName(error, 'AbortError')) callbacks.onError(error)
      })
    },
    pause: () => audioRef.current?.pause(),
    seekTo(positionMs) {
      if (audioRef.current) audioRef.current.currentTime = positionMs / 1000
    },
    setRate(rate) {
      if (audioRef.current) audioRef.current.playbackRate = rate
    },
  }))

  return null
}

export const player: PlayerService = {
  Playback,
  async measureDurationMs(path) {
    const audio = await loadAudio(path).catch(() => null)
    if (!audio) return null
    if (audio.duration === Infinity) {
      // A streamed WebM file has no duration in its header. Seeking past the end finds it.
      await new Promise((resolve) => {
        audio.ondurationchange = audio.onseeked = audio.onerror = resolve
        audio.currentTime = Number.MAX_SAFE_INTEGER
      })
    }
    const durationMs = Math.round(audio.duration * 1000)
    releaseAudio(audio)
    return Number.isFinite(durationMs) ? durationMs : null
  },
}
