import { fork } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setImmediate as waitForTick } from 'node:timers/promises'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import {
  createRealTranscriber,
  createSpeechSettings,
  SOURCE_PROCESS_OPTIONS,
} from '../../../test/speech/realTranscriber.ts'
import { createTemporaryDirectory } from '../../../test/speech/temporaryDirectory.ts'
import { startTestHub } from '../../../test/speech/testHub.ts'
import { waitUntil } from '../../../test/waitUntil.ts'
import { createTranscriber } from './createTranscriber.ts'

const directory = createTemporaryDirectory()

describe('with a faulty speech process', () => {
  function startTranscriber(overrides = {}) {
    const transcriber = createTranscriber(
      createSpeechSettings({
        SPEECH_MODEL: directory,
        MODEL_CACHE_DIRECTORY: directory,
        ...overrides,
      }),
      { entryUrl: new URL('../../../test/speech/faultyProcess.js', import.meta.url), execArgv: [] }
    )
    onTestFinished(transcriber.close)
    const transcribeText = async (audioPath, signal = new AbortController().signal) => {
      const request = { audioPath, signal, chunk: { windows: [] }, vocabulary: [] }
      return (await transcriber.transcribeChunk({ ...request, languageHint: 'auto' }))[0].text
    }
    return { transcriber, transcribeText }
  }

  test('Arabic written one byte at a time arrives intact', async () => {
    expect(await startTranscriber().transcribeText('byteByByte')).toBe('مسؤول الشؤون')
  })

  test('a crash fails its own call only, and the next call gets a new process', async () => {
    const { transcribeText } = startTranscriber()
    const [before, crash, after] = await Promise.allSettled(
      ['pid', 'crash', 'pid'].map((name) => transcribeText(name))
    )
    expect(crash.reason).toMatchObject({ code: 'recognition_failed', isRetryable: true })
    expect(after.value).toMatch(/^pid/)
    expect(after.value).not.toBe(before.value)
  })

  test('a hung process is replaced after the timeout', async () => {
    const { transcribeText } = startTranscriber()
    const firstPid = await transcribeText('pid')
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    const hang = transcribeText('hang')
    await waitForTick()
    vi.advanceTimersByTime(600_000).useRealTimers()
    await expect(hang).rejects.toThrow('made no progress for 600000 ms')
    expect(await transcribeText('pid')).not.toBe(firstPid)
  })

  test('aborting a running or a queued call keeps the loaded process', async () => {
    const { transcribeText } = startTranscriber()
    const pid = await transcribeText('pid')
    const controller = new AbortController()
    const calls = Promise.allSettled(
      ['waitForAbort', 'crash'].map((name) => transcribeText(name, controller.signal))
    )
    await waitForTick()
    controller.abort()
    expect((await calls).map(({ reason }) => reason.name)).toEqual(['AbortError', 'AbortError'])
    expect(await transcribeText('pid')).toBe(pid)
  })

  test('close ends the process and starts no other', async () => {
    const { transcriber, transcribeText } = startTranscriber()
    const pid = Number((await transcribeText('pid')).slice(4))
    await transcriber.close()
    expect(() => process.kill(pid, 0)).toThrow('ESRCH')
    await expect(transcribeText('pid')).rejects.toThrow('closed')
  })

  test.each([
    ['none', undefined],
    [directory, 'speaker:1'],
  ])('labels speakers only with a speaker model (%#)', async (SPEAKER_MODEL, expected) => {
    const [segment] = await startTranscriber({ SPEAKER_MODEL }).transcriber.labelSpeakers({
      audioPath: 'speakerTurns',
      segments: [{ startMs: 0, endMs: 1000, text: 'نعم' }],
      signal: new AbortController().signal,
    })
    expect(segment.speaker).toBe(expected)
  })

  test('a failed download names the setting, and the next call downloads with progress', async () => {
    const hub = await startTestHub({})
    const { transcriber } = startTranscriber({
      MODEL_HUB_URL: hub.url,
      VAD_MODEL: 'owner/name/vad.gguf',
    })
    await expect(transcriber.prepareModels()).rejects.toMatchObject({
      code: 'model_unavailable',
      message: expect.stringMatching(/VAD_MODEL=owner\/name\/vad.gguf.*404/),
    })
    expect(transcriber.getModelStatus()).toEqual({ state: 'failed' })

    hub.files['vad.gguf'] = Buffer.alloc(1000)
    hub.byteBudget = 500
    const preparation = transcriber.prepareModels()
    await waitUntil(() => hub.byteBudget === 0)
    expect(transcriber.getModelStatus()).toEqual({
      state: 'downloading',
      progressPercent: expect.any(Number),
    })
    hub.byteBudget = Infinity
    await preparation
    expect(transcriber.getModelStatus()).toEqual({ state: 'ready' })
  })
})

describe('with the real speech process', () => {
  const config = {
    model_type: 'whisper',
    d_model: 64,
    encoder_layers: 1,
    decoder_layers: 1,
    num_mel_bins: 80,
    vocab_size: 51_865,
  }

  test.each([
    ['missing', {}, 'absent', 'not an existing path'],
    ['not a model', { 'model.gguf': 'GGUF' }, 'model.gguf', 'gguf'],
    [
      'of another type',
      { 'config.json': '{"model_type":"wav2vec2"}' },
      '',
      'Unsupported config.json',
    ],
    [
      'English-only',
      { 'config.json': JSON.stringify({ ...config, vocab_size: 51_864 }) },
      '',
      'English-only models',
    ],
    [
      'incomplete',
      { 'config.json': JSON.stringify(config), 'model.safetensors': 'x\0\0\0\0\0\0\0{' },
      '',
      'model.safetensors is truncated',
    ],
  ])(
    'a model that is %s gives one message naming the setting',
    async (name, files, fileName, reason) => {
      mkdirSync(join(directory, name))
      for (const [path, content] of Object.entries(files))
        writeFileSync(join(directory, name, path), content)
      const SPEECH_MODEL = join(directory, name, fileName)
      const transcriber = createRealTranscriber({ SPEECH_MODEL, MODEL_CACHE_DIRECTORY: directory })
      onTestFinished(transcriber.close)
      const error = await transcriber.prepareModels().catch((error) => error)
      expect(error.code).toBe('model_unavailable')
      expect(error.message).toMatch(
        new RegExp(`^Cannot load SPEECH_MODEL=${SPEECH_MODEL}: .*${reason}.*$`)
      )
    }
  )

  test('the process exits when its channel to the parent closes', async () => {
    const child = fork(
      new URL('../../ai/speech/speechProcess.ts', import.meta.url),
      SOURCE_PROCESS_OPTIONS
    )
    child.send({ type: 'run', name: 'planChunks', input: join(directory, 'absent') })
    await once(child, 'message')
    child.disconnect()
    expect(await once(child, 'exit')).toEqual([0, null])
  })
})
