import type * as Library from 'react-native-audio-api'
import { BUFFER_DURATION_MS, type RecordedBuffer } from './audioFiles.ts'
import { createPhoneDirectory, writePhoneFile } from './fileSystem.ts'
import { addPhoneListener, defineState, phone, type Double } from './phone.ts'

const LOW_BIT_RATE = 48_000
const BUFFER_BYTE_COUNT = (LOW_BIT_RATE / 8) * (BUFFER_DURATION_MS / 1000)
const SAMPLES = new Float32Array(1600).fill(0.25)
const AUDIO_EVENT = {
  numFrames: SAMPLES.length,
  buffer: { sampleRate: 16_000, getChannelData: () => SAMPLES },
}

export const audioInput = defineState(() => ({
  state: 'idle' as 'idle' | 'recording' | 'paused',
  /** `stalled` and `resampled` last until the next start; `broken` outlasts it. */
  fault: null as 'stalled' | 'resampled' | 'broken' | null,
  hasStreamStarted: false,
  isObservingInterruptions: false,
  notification: null as Parameters<typeof Library.RecordingNotificationManager.show>[0] | null,
  options: {} as Library.AudioRecorderFileOptions,
  segmentPath: '',
  segmentBuffers: [] as RecordedBuffer[],
  bufferCount: 0,
  timer: undefined as NodeJS.Timeout | number | undefined,
}))

function openSegment(): void {
  const { subDirectory, fileNamePrefix } = audioInput.options
  const timeSec = Math.floor(Date.now() / 1000)
  createPhoneDirectory(`/documents/${subDirectory}`)
  audioInput.segmentPath = `/documents/${subDirectory}/${fileNamePrefix}_${timeSec}.m4a`
  audioInput.segmentBuffers = []
  writePhoneFile(audioInput.segmentPath, 'not finalised')
}

function closeSegment(): void {
  if (phone.isStorageFull) return
  writePhoneFile(audioInput.segmentPath, JSON.stringify(audioInput.segmentBuffers))
}

function captureBuffer(): void {
  const { state, fault, notification, segmentBuffers, options } = audioInput
  if (state !== 'recording' || fault === 'stalled' || fault === 'broken') return
  if (phone.isStorageFull)
    return void phone.events.emit('recorderError', { message: 'Write failed' })
  const lacksService = phone.os === 'android' && phone.appState !== 'active' && !notification
  if (lacksService || phone.isInCall) segmentBuffers.push('silence')
  else segmentBuffers.push(fault === 'resampled' ? 'wrong pitch' : Date.now())
  audioInput.hasStreamStarted = true
  audioInput.bufferCount += fault === 'resampled' ? 1 / 3 : 1
  if (segmentBuffers.length * BUFFER_BYTE_COUNT > (options.rotateIntervalBytes || Infinity)) {
    closeSegment()
    openSegment()
  }
  phone.events.emit('audioReady', AUDIO_EVENT)
}

const SUCCESS = { status: 'success' } as const
const createError = (message: string) => ({ status: 'error', message }) as const

export const nativeRecorder = {
  enableFileOutput(options = {}) {
    if (audioInput.state !== 'idle') return createError('A recording session is active')
    audioInput.options = options
    return SUCCESS
  },
  onAudioReady(_options, listener) {
    phone.events.removeAllListeners('audioReady').on('audioReady', listener)
    return SUCCESS
  },
  onError: (listener) => void addPhoneListener('recorderError', listener),
  async start() {
    if (audioInput.state !== 'idle') return createError('Recorder is already recording')
    if (phone.isStorageFull) return createError('Failed to open file for writing')
    openSegment()
    if (audioInput.fault !== 'broken') audioInput.fault = null
    Object.assign(audioInput, { state: 'recording', hasStreamStarted: false, bufferCount: 0 })
    audioInput.timer = setInterval(captureBuffer, BUFFER_DURATION_MS)
    return SUCCESS
  },
  async stop() {
    if (audioInput.state === 'idle') return createError('Recorder is not in recording state.')
    clearInterval(audioInput.timer)
    audioInput.state = 'idle'
    closeSegment()
    return SUCCESS
  },
  pause() {
    if (audioInput.state === 'recording' && audioInput.hasStreamStarted) audioInput.state = 'paused'
  },
  resume() {
    if (audioInput.state === 'paused') audioInput.state = 'recording'
  },
  getCurrentDuration: () => (audioInput.bufferCount * BUFFER_DURATION_MS) / 1000,
} satisfies Double<Library.AudioRecorder>

const BUTTONS = {
  pause: { expectedState: 'paused', eventName: 'recordingNotificationPause' },
  resume: { expectedState: 'recording', eventName: 'recordingNotificationResume' },
  stop: { expectedState: 'idle', eventName: 'recordingNotificationStop' },
}

/** A button acts natively, and tells JavaScript only when it had its effect. */
export function pressNotificationButton(command: keyof typeof BUTTONS): void {
  nativeRecorder[command]()
  if (audioInput.state === 'idle') audioInput.notification = null
  const { expectedState, eventName } = BUTTONS[command]
  if (audioInput.state === expectedState) phone.events.emit(eventName)
}

export const audioRecording = {
  AudioRecorder: class {
    static isRecordingOngoing = () => audioInput.state !== 'idle'
    constructor() {
      return nativeRecorder
    }
  },
  FileDirectory: { Document: 0 },
  FileFormat: { M4A: 2 },
  FilePreset: { Low: { bitRate: LOW_BIT_RATE, sampleRate: 22_050 } },
  AudioManager: {
    setAudioSessionOptions() {},
    async setAudioSessionActivity(isActive) {
      if (isActive && phone.isInCall && phone.os === 'ios') throw new Error('Activation failed')
    },
    observeAudioInterruptions(focusType) {
      audioInput.isObservingInterruptions = Boolean(focusType)
    },
    addSystemEventListener: (name, listener) => addPhoneListener(name, listener),
  },
  RecordingNotificationManager: {
    show: async (notification) => void (audioInput.notification = notification),
    hide: async () => void (audioInput.notification = null),
    addEventListener: (name, listener) => addPhoneListener(name, listener),
  },
} satisfies Double<typeof Library>
