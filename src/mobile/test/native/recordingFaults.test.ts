import { describe, expect, test, vi } from 'vitest'
import { StorageFullError } from '#src/platform/services/storage.ts'
import { NOTIFICATION_TEXT } from '../contracts/recorder.ts'
import { audioFiles, readBuffers } from './doubles/audioFiles.ts'
import { audioInput, nativeRecorder } from './doubles/audioRecording.ts'
import { createPhoneDirectory, writePhoneFile } from './doubles/fileSystem.ts'
import { phone } from './doubles/phone.ts'
import { createNativeHarness, launchApp, OPERATING_SYSTEMS } from './harness.ts'

const RECORDING_ID = 'meeting'
const DIRECTORY = `/documents/recordings/${RECORDING_ID}`

const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000)

async function startRecording(os) {
  const harness = createNativeHarness(os)
  const { recorder } = harness.services
  const events = []
  recorder.subscribe((event) => events.push(event))
  await recorder.start(RECORDING_ID, NOTIFICATION_TEXT)
  return { ...harness, recorder, events }
}

async function finishRecording(recorder) {
  await recorder.stop()
  const { durationMs } = await recorder.joinSegments(RECORDING_ID)
  return { durationSec: durationMs / 1000, buffers: readBuffers(`${DIRECTORY}/audio.m4a`) }
}

function killAndRelaunch() {
  vi.clearAllTimers()
  phone.events.removeAllListeners()
  audioInput.state = 'idle'
  return launchApp().recorder
}

describe.each(OPERATING_SYSTEMS)('recording on %s', (os) => {
  test.each([16, 28, 42, 56, 60])('a kill after %i s loses at most 15 s', async (seconds) => {
    await startRecording(os)
    await advanceSeconds(seconds)
    const { durationSec } = await finishRecording(killAndRelaunch())
    expect(durationSec).toBeGreaterThanOrEqual(seconds - 15)
    expect(durationSec).toBeLessThan(seconds)
  })

  test('a kill during a call loses nothing', async () => {
    const { setInCall } = await startRecording(os)
    await advanceSeconds(20)
    setInCall(true)
    await advanceSeconds(60)
    expect((await finishRecording(killAndRelaunch())).durationSec).toBe(20)
  })

  test('the audio before and after a call is joined in order', async () => {
    const { recorder, setInCall } = await startRecording(os)
    await advanceSeconds(20)
    setInCall(true)
    await advanceSeconds(60)
    setInCall(false)
    await recorder.resume()
    await advanceSeconds(20)
    const { durationSec, buffers } = await finishRecording(recorder)
    const captureTimes = buffers.filter(Number.isFinite)
    expect(durationSec).toBeCloseTo(40, 0)
    expect(captureTimes).toHaveLength(400)
    expect(captureTimes).toEqual(captureTimes.toSorted())
  })

  test('pausing twice within a second overwrites no segment', async () => {
    const { recorder } = await startRecording(os)
    for (let index = 0; index < 4; index++) {
      await advanceSeconds(0.2)
      await recorder.pause()
      await recorder.resume()
    }
    expect((await finishRecording(recorder)).durationSec).toBe(0.8)
  })

  test('capture restarts when a headset stalls it, and the timer counts only samples', async () => {
    const { recorder, events } = await startRecording(os)
    for (const fault of [null, 'stalled', 'stalled']) {
      audioInput.fault = fault
      await advanceSeconds(10)
    }
    const { durationSec } = await finishRecording(recorder)
    expect(durationSec).toBeGreaterThanOrEqual(20)
    expect(events.at(-1).elapsedMs / 1000).toBeCloseTo(durationSec, 0)
    expect(events.filter(({ type }) => type !== 'samples')).toEqual([])
  })

  test('the timer includes the encoder padding of each segment', async () => {
    const { events } = await startRecording(os)
    await advanceSeconds(140)
    expect(events.at(-1).elapsedMs).toBe({ ios: 141_190, android: 140_697 }[os])
  })

  test('storage that fills after 30 s keeps the segments until they can be joined', async () => {
    const { recorder, events, setStorageFull } = await startRecording(os)
    await advanceSeconds(30)
    setStorageFull(true)
    await advanceSeconds(5)
    expect(events.slice(300)).toEqual([{ type: 'failed', reason: 'storage_full' }])
    await expect(finishRecording(recorder)).rejects.toThrow(StorageFullError)
    setStorageFull(false)
    expect((await finishRecording(recorder)).durationSec).toBeGreaterThan(28)
  })

  test('a failed start leaves no notification and allows the next start', async () => {
    const { services, setStorageFull } = createNativeHarness(os)
    const startRecorder = () => services.recorder.start(RECORDING_ID, NOTIFICATION_TEXT)
    setStorageFull(true)
    await expect(startRecorder()).rejects.toThrow(StorageFullError)
    expect(audioInput).toMatchObject({ notification: null, isObservingInterruptions: false })
    setStorageFull(false)
    await startRecorder()
    expect(audioInput.state).toBe('recording')
  })

  test('three minutes with the screen locked contain no silence', async () => {
    const { recorder, setForeground } = await startRecording(os)
    setForeground(false)
    await advanceSeconds(180)
    const { durationSec, buffers } = await finishRecording(recorder)
    expect(durationSec).toBe(180)
    expect(buffers).not.toContain('silence')
    expect(audioInput.notification).toBeNull()
  })
})

describe('recording on Android', () => {
  test('a headset with another sample rate distorts at most 3 s', async () => {
    const { recorder } = await startRecording('android')
    await advanceSeconds(10)
    audioInput.fault = 'resampled'
    await advanceSeconds(20)
    const { buffers } = await finishRecording(recorder)
    expect(buffers.filter(Number.isFinite).length).toBeGreaterThanOrEqual(270)
  })

  test('resumes in a new part when the input was lost during a pause', async () => {
    const { recorder } = await startRecording('android')
    await recorder.pause()
    await nativeRecorder.stop()
    await recorder.resume()
    await advanceSeconds(2)
    expect((await finishRecording(recorder)).durationSec).toBe(2)
  })

  test('the notification pauses, resumes and stops', async () => {
    const { recorder, pressNotificationButton } = await startRecording('android')
    recorder.subscribe((event) => event.type === 'command' && recorder[event.command]())
    const titles = []
    await advanceSeconds(10)
    for (const command of ['pause', 'resume', 'stop']) {
      pressNotificationButton(command)
      await advanceSeconds(10)
      titles.push(audioInput.notification?.title)
    }
    expect(titles).toEqual(['Paused', 'Recording', undefined])
    expect((await finishRecording(recorder)).durationSec).toBeCloseTo(20, 0)
  })
})

describe('joinSegments', () => {
  const getSegmentPath = (index) => `${DIRECTORY}/segments/part-00000_${10_000 + index}.m4a`

  function writeSegments(segmentCount) {
    createPhoneDirectory(`${DIRECTORY}/segments/joining/0`)
    return Array.from({ length: segmentCount }, (_, index) => {
      writePhoneFile(getSegmentPath(index), `[${index}]`)
      return index
    })
  }

  test.each([1, 50, 51, 1030, 2501])('joins %i segments in order', async (segmentCount) => {
    const { recorder } = createNativeHarness('ios').services
    const expectedBuffers = writeSegments(segmentCount)
    expect((await finishRecording(recorder)).buffers).toEqual(expectedBuffers)
  })

  test('rejects, instead of reporting no audio, when no closed segment is readable', async () => {
    const { recorder } = createNativeHarness('ios').services
    writeSegments(2).forEach((index) => writePhoneFile(getSegmentPath(index), 'corrupt'))
    await expect(recorder.joinSegments(RECORDING_ID)).rejects.toThrow('None of the 2 segments')
  })

  test('keeps a segment that it cannot read', async () => {
    const { recorder } = createNativeHarness('ios').services
    writeSegments(3)
    writePhoneFile(getSegmentPath(1), 'corrupt')
    expect((await finishRecording(recorder)).buffers).toEqual([0, 2])
    await recorder.removeSegments(RECORDING_ID)
    expect([...phone.files.keys()]).toContain(`${DIRECTORY}/unreadable/part-00000_10001.m4a`)
  })

  test('ignores the output of a join that was killed', async () => {
    const { recorder } = createNativeHarness('ios').services
    writeSegments(3)
    writePhoneFile(`${DIRECTORY}/segments/joining/0/0.m4a`, '[0]')
    await finishRecording(recorder)
    await recorder.removeSegments(RECORDING_ID)
    expect(await audioFiles.getAudioDuration(`${DIRECTORY}/audio.m4a`)).toBe(0.3)
    expect([...phone.files.keys()].filter((path) => path.startsWith(DIRECTORY))).toHaveLength(1)
  })
})
