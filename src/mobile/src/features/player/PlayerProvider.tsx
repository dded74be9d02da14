import { useFocusEffect } from '@react-navigation/native'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import { createContext, use, useCallback, useEffect, useMemo, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import {
  createPlayerController,
  type PlayerController,
  type PlayerState,
} from './playerController.ts'

const PlayerContext = createContext<PlayerController | null>(null)

export function PlayerProvider({
  recording,
  children,
}: {
  recording: LocalRecording
  children: ReactNode
}) {
  const app = useApp()
  const { Playback } = app.platform.player
  const { id, audioPath } = recording
  const player = useMemo(() => createPlayerController(app, id), [app, id])
  const isRequested = useStore(player.store, (state) => state.isRequested)

  useFocusEffect(useCallback(() => player.pause, [player]))
  useEffect(() => (audioPath ? player.unloadAudio : undefined), [player, audioPath])

  return (
    <PlayerContext value={player}>
      {isRequested && audioPath ? <Playback path={audioPath} {...player.playbackProps} /> : null}
      {children}
    </PlayerContext>
  )
}

export function usePlayer(): PlayerController {
  const player = use(PlayerContext)
  if (!player) throw new Error('usePlayer must be called inside PlayerProvider')
  return player
}

/** Renders again only when the selected value changes, and not on each position update. */
export function usePlayerState<Value>(selector: (state: PlayerState) => Value): Value {
  return useStore(usePlayer().store, selector)
}

export function useIsRangeCurrent(range: SourceRange | null | undefined): boolean {
  return usePlayerState(
    ({ isRequested, positionMs }) =>
      range != null && isRequested && positionMs >= range.startMs && positionMs < range.endMs
  )
}
