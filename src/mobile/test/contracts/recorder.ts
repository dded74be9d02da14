import { expect, onTestFinished } from 'vitest'
import { collectEvents } from './device.ts'

export const NOTIFICATION_TEXT = {
  recordingTitle: 'Recording',
  pausedTitle: 'Paused',
  body: 'Tap to open',
  pauseAction: 'Pause',
  resumeAction: 'Resume',
  stopAction: 'Stop',
}

export async function startRecording(recorder, { waitUntil }) {
  const recordingId = crypto.randomUUID()
  const events = collectEvents(recorder.subscribe)
  const listSamples = () => events.filter(({ type }) => type === 'samples')
  const getElapsedMs = () => listSamples().at(-1)?.elapsedMs ?? 0
  onTestFinished(() => recorder.stop())
  await recorder.start(recordingId, NOTIFICATION_TEXT)
  return {
    recordingId,
    listSamples,
    getElapsedMs,
    waitForEvent: (event) => waitUntil(() => expect(events).toContainEqual(event)),
    async captureAudio(durationMs) {
      const expectedMs = getElapsedMs() + durationMs
      await waitUntil(() => expect(getElapsedMs()).toBeGreaterThanOrEqual(expectedMs))
    },
    async finishRecording() {
      await recorder.stop()
      return recorder.joinSegments(recordingId)
    },
  }
}

export function testRecorder(test) {
  test('joins the audio around a pause, and each call is idempotent', async (services, harness) => {
    const { recorder, files } = services
    const recording = await startRecording(recorder, harness)
    await recording.captureAudio(1000)
    await Promise.all([recorder.pause(), recorder.pause()])
    await Promise.all([recorder.resume(), recorder.resume()])
    await recording.captureAudio(1000)
    await recorder.stop()
    const audio = await recording.finishRecording()
    expect(audio.path).toMatch(new RegExp(`^recordings/${recording.recordingId}/audio\\.\\w+$`))
    expect(audio.durationMs).toBeGreaterThan(1500)

    const sha256 = await files.computeSha256(audio.path)
    expect(await recorder.joinSegments(recording.recordingId)).toEqual(audio)
    await recorder.removeSegments(recording.recordingId)
    expect(await recorder.joinSegments(recording.recordingId)).toEqual(audio)
    expect(await files.computeSha256(audio.path)).toBe(sha256)

    const samples = recording.listSamples()
    expect(samples).toEqual(samples.toSorted((left, right) => left.elapsedMs - right.elapsedMs))
    expect(samples.filter(({ level }) => !(level >= 0 && level <= 1))).toEqual([])
  })

  test('a call pauses with the audio saved, and offers to resume', async ({
    recorder,
  }, harness) => {
    const recording = await startRecording(recorder, harness)
    await recording.captureAudio(1000)
    harness.setInCall(true)
    await recording.waitForEvent({ type: 'interrupted' })
    const pausedAtMs = recording.getElapsedMs()
    expect((await recorder.joinSegments(recording.recordingId)).durationMs).toBeGreaterThan(500)
    harness.setInCall(false)
    await recording.waitForEvent({ type: 'interruptionEnded', canResume: true })
    expect(recording.getElapsedMs()).toBe(pausedAtMs)
  })

  test('reports failed capture and resumes in the same recording', async ({
    recorder,
  }, harness) => {
    const recording = await startRecording(recorder, harness)
    await recording.captureAudio(1000)
    harness.failCapture()
    await recording.waitForEvent({ type: 'failed', reason: 'capture_failed' })
    harness.repairCapture()
    await recorder.resume()
    await recording.captureAudio(1000)
    expect((await recording.finishRecording()).durationMs).toBeGreaterThan(1500)
  })

  test('reports full storage', async ({ recorder }, harness) => {
    const recording = await startRecording(recorder, harness)
    harness.setStorageFull(true)
    await recording.waitForEvent({ type: 'failed', reason: 'storage_full' })
  })

  test('refuses a second recording and continues the first', async ({ recorder }, harness) => {
    const recording = await startRecording(recorder, harness)
    await expect(recorder.start('second', NOTIFICATION_TEXT)).rejects.toThrow(recording.recordingId)
    await recording.captureAudio(200)
  })

  test('resolves null for a recording without audio', async ({ recorder }) => {
    expect(await recorder.joinSegments(crypto.randomUUID())).toBeNull()
  })
}
