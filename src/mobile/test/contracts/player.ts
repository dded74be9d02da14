import { createElement, createRef } from 'react'
import { expect, vi } from 'vitest'
import { startRecording } from './recorder.ts'

async function renderPlayback(player, harness, path) {
  const props = {
    ref: createRef(),
    path,
    onLoad: vi.fn(),
    onPositionChange: vi.fn(),
    onEnded: vi.fn(),
    onError: vi.fn(),
  }
  await harness.render(createElement(player.Playback, props))
  return props
}

export function testPlayer(test) {
  test('measures a recording and plays it from a position', async ({
    player,
    recorder,
  }, harness) => {
    const recording = await startRecording(recorder, harness)
    await recording.captureAudio(1500)
    const { path, durationMs } = await recording.finishRecording()
    expect(Math.abs((await player.measureDurationMs(path)) - durationMs)).toBeLessThan(200)

    const playback = await renderPlayback(player, harness, path)
    await harness.waitUntil(() => expect(playback.onLoad).toHaveBeenCalled())
    await harness.act(async () => {
      playback.ref.current.setRate(2)
      playback.ref.current.seekTo(500)
      playback.ref.current.play()
    })
    await harness.waitUntil(() => expect(playback.onEnded).toHaveBeenCalled())
    const [[firstPositionMs]] = playback.onPositionChange.mock.calls
    expect(firstPositionMs).toBeGreaterThanOrEqual(500)
    expect(playback.onLoad).toHaveBeenCalledOnce()
    expect(playback.onError).not.toHaveBeenCalled()
  })

  test('reports a file that it cannot decode', async ({ player, files }, harness) => {
    await files.writeBytes('imports/corrupt.m4a', Uint8Array.of(1, 2, 3))
    expect(await player.measureDurationMs('imports/corrupt.m4a')).toBeNull()
    const playback = await renderPlayback(player, harness, 'imports/corrupt.m4a')
    await harness.waitUntil(() => expect(playback.onError).toHaveBeenCalled())
    expect(playback.onLoad).not.toHaveBeenCalled()
  })
}
