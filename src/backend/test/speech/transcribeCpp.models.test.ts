import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { beforeAll, expect, onTestFinished, test } from 'vitest'
import { resolveModel } from '#src/ai/models/resolveModel.ts'
import { startScopedServer } from '../vitestHelpers.ts'
import { joinAudio, readSyntheticMeeting } from './audioFiles.ts'
import { convertToGgml } from './convertToGgml.ts'
import { createRealTranscriber, createSpeechSettings } from './realTranscriber.ts'
import { createTemporaryDirectory } from './temporaryDirectory.ts'
import { measureWordErrorPercent } from './wordErrorRate.ts'

const { DATA_DIRECTORY } = process.env
const directory = createTemporaryDirectory()
const GGML_MODEL = join(directory, 'whisper-tiny.bin')
const meeting = readSyntheticMeeting('en')

beforeAll(async () => {
  convertToGgml(await resolveModel('openai/whisper-tiny', createSpeechSettings()), GGML_MODEL)
})

test.each([
  ['transcribe-cpp', GGML_MODEL],
  ['ONNX Runtime', 'openai/whisper-tiny'],
])('whisper-tiny on %s gives timed sentences', async (_engine, SPEECH_MODEL) => {
  const server = await startScopedServer({ transcriber: createRealTranscriber({ SPEECH_MODEL }) })
  const { result } = await server
    .createClient()
    .processAudio(
      await readFile(meeting.path),
      { vocabulary: ['Sarah', 'David'] },
      { timeoutMs: Infinity }
    )
  const { segments } = result.transcript
  expect(measureWordErrorPercent(meeting.reference, segments)).toBeLessThan(20)
  const assignment = segments.find(({ text }) => text.includes('budget report'))
  expect(Math.abs(assignment.startMs - 22_300)).toBeLessThan(1500)
})

test('a model in the wrong setting is refused by name', async () => {
  const transcriber = createRealTranscriber({ SPEECH_MODEL: GGML_MODEL, SPEAKER_MODEL: GGML_MODEL })
  onTestFinished(transcriber.close)
  await expect(transcriber.prepareModels()).rejects.toThrow(/SPEAKER_MODEL=.*expected diarize/)
})

test.skipIf(!DATA_DIRECTORY)('Silero passes speech and leaves out loud noise', async () => {
  const VAD_MODEL = join(DATA_DIRECTORY, 'models/silero-v6.2.0-ggml.bin')
  const transcriber = createRealTranscriber({ SPEECH_MODEL: GGML_MODEL, VAD_MODEL })
  onTestFinished(transcriber.close)
  const noise = ['-f', 'lavfi', '-i', 'anoisesrc=d=20:r=16000:c=pink:a=0.3:seed=1']
  const audioPath = await joinAudio(directory, [noise, ['-i', meeting.path], noise])
  const chunks = await transcriber.planChunks({ audioPath, signal: new AbortController().signal })
  const spans = chunks.flatMap(({ windows }) => windows.flat())
  expect(Math.abs(spans[0].startMs - 20_000)).toBeLessThan(1000)
  expect(Math.abs(spans.at(-1).endMs - 20_000 - meeting.durationSec * 1000)).toBeLessThan(1500)
})
