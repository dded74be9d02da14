import { MAX_RECORDING_SEC } from '@tadween/domain/limits.ts'
import { beforeEach, expect, it, vi } from 'vitest'
import { createStore } from 'zustand'
import { openDatabase } from '#src/db/database.ts'
import { listRecords } from '#src/db/records.ts'
import { StorageFullError } from '#src/platform/services/storage.ts'
import { createMemorySqliteDriver } from '../../../test/sqliteDriver.ts'
import { startRecorderController } from './recorderController.ts'

let core
let controller
let emitEvent

const createAsyncMock = (value) => vi.fn().mockResolvedValue(value)
const listRecordings = () => core.database.read((scope) => listRecords(scope, 'recording'))
const listNoticeTitles = () =>
  core.platform.notifications.show.mock.calls.map(([{ title }]) => title)

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {})
  core = {
    database: await openDatabase(await createMemorySqliteDriver()),
    deviceState: createStore(() => ({ isForeground: false })),
    i18n: { t: (key) => key },
    feedback: { requestConfirmation: createAsyncMock(true), showToast: vi.fn() },
    platform: {
      device: { getTimeZone: () => 'Asia/Riyadh' },
      permissions: { request: createAsyncMock('granted') },
      settingsStore: { getItem: createAsyncMock('true') },
      notifications: { show: createAsyncMock(), cancel: createAsyncMock() },
      files: {
        getFreeByteCount: createAsyncMock(2 ** 30),
        getByteCount: createAsyncMock(1),
        computeSha256: createAsyncMock('0'.repeat(64)),
        remove: createAsyncMock(),
      },
      recorder: {
        subscribe: (listener) => (emitEvent = listener),
        start: createAsyncMock(),
        pause: createAsyncMock(),
        resume: createAsyncMock(),
        stop: createAsyncMock(),
        joinSegments: createAsyncMock({ path: 'audio.m4a', durationMs: 14_402_000 }),
        removeSegments: createAsyncMock(),
      },
    },
  }
  controller = startRecorderController(core)
  await controller.startRecording()
})

it('stops once at 4 hours in the background, and saves the overshoot', async () => {
  for (const overshootMs of [0, 100, 200])
    emitEvent({ type: 'samples', level: 0, elapsedMs: MAX_RECORDING_SEC * 1000 + overshootMs })
  await expect.poll(listNoticeTitles).toEqual(['recorder.notices.limitReached.title'])
  expect(await listRecordings()).toMatchObject([{ status: 'recorded', durationSec: 14_402 }])
})

it('stops while there is still room to join the segments', async () => {
  core.platform.files.getFreeByteCount.mockResolvedValue(100 * 1024 ** 2)
  emitEvent({ type: 'samples', level: 0, elapsedMs: 2 * 3_600_000 })
  await expect.poll(listNoticeTitles).toEqual(['recorder.notices.storageLow.title'])
  expect(await listRecordings()).toHaveLength(1)
})

it('keeps the segments when joining fails, and saves them on a later attempt', async () => {
  const { recorder, files } = core.platform
  recorder.joinSegments.mockRejectedValueOnce(new StorageFullError())
  controller.updateDetails({ title: 'Board' })
  await controller.stopRecording()
  expect(recorder.removeSegments).not.toHaveBeenCalled()
  expect(files.remove).not.toHaveBeenCalled()

  await controller.recoverCaptures()
  expect(await listRecordings()).toMatchObject([{ title: 'Board' }])
})

it('offers Resume in a notification when the system forbids resuming after a call', async () => {
  core.platform.recorder.resume.mockRejectedValueOnce(new Error('not allowed in the background'))
  emitEvent({ type: 'interrupted' })
  emitEvent({ type: 'interruptionEnded', canResume: true })
  await expect.poll(() => controller.store.getState().pauseReason).toBe('microphone')
  expect(listNoticeTitles()).toContain('recorder.statuses.paused')

  await controller.resumeRecording()
  expect(controller.store.getState().phase).toBe('recording')
})
