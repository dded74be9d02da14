import { readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { writeAudio } from '../../../test/speech/audioFiles.ts'
import { createTemporaryDirectory } from '../../../test/speech/temporaryDirectory.ts'
import { measureDurationSec } from './measureDurationSec.ts'
import { runFfmpeg } from './runFfmpeg.ts'

const directory = createTemporaryDirectory()
const TONE = ['-f', 'lavfi', '-i', 'sine=r=16000:d=7']

async function writeUpload(name: string, content: string | Buffer) {
  await writeFile(join(directory, name), content)
  return join(directory, name)
}

test.each(['wav', 'flac', 'mp3', 'mp4', 'adts', 'ogg', 'caf', 'webm'])(
  'measures %s stored without an extension',
  async (format) => {
    const durationSec = await measureDurationSec(
      await writeAudio(directory, [...TONE, '-f', format])
    )
    expect(Math.abs(durationSec - 7)).toBeLessThan(0.2)
  }
)

test('measures a WebM stream whose header has no duration', async () => {
  const path = await writeAudio(directory, [...TONE, '-live', '1', '-f', 'webm'])
  expect(await measureDurationSec(path)).toBeCloseTo(7, 0)
})

test.each([16_000, 2 ** 31])(
  'ignores a FLAC header that claims %i samples',
  async (sampleCount) => {
    const bytes = await readFile(await writeAudio(directory, [...TONE, '-f', 'flac']))
    expect(bytes.readUInt32BE(22)).toBe(7 * 16_000)
    bytes.writeUInt32BE(sampleCount, 22)
    expect(await measureDurationSec(await writeUpload('wrong-header', bytes))).toBeCloseTo(7, 0)
  }
)

test.each([
  [14_500, 'accepted'],
  [14_600, 'audio_too_long'],
])('%i seconds are %s', async (durationSec, expected) => {
  const input = ['-f', 'lavfi', '-i', `anullsrc=r=100:cl=mono:d=${durationSec}`]
  const outcome = await measureDurationSec(
    await writeAudio(directory, [...input, '-f', 'wav'])
  ).then(
    () => 'accepted',
    (error) => error.code
  )
  expect(outcome).toBe(expected)
})

test('refuses a file with no bytes or no samples as empty', async () => {
  const headerOnlyPath = await writeAudio(directory, [...TONE, '-frames:a', '0', '-f', 'wav'])
  for (const path of [await writeUpload('empty', ''), headerOnlyPath]) {
    await expect(measureDurationSec(path)).rejects.toMatchObject({ code: 'audio_empty' })
  }
})

test('refuses text and silent video without naming the path', async () => {
  const videoPath = await writeAudio(directory, [
    '-f',
    'lavfi',
    '-i',
    'color=d=1:s=32x32',
    '-f',
    'avi',
  ])
  for (const path of [await writeUpload('text', 'محضر الاجتماع'), videoPath]) {
    await expect(measureDurationSec(path)).rejects.toMatchObject({
      code: 'audio_unreadable',
      message: expect.not.stringContaining(directory),
    })
  }
})

test.each([
  ['concat', 'ffconcat version 1.0\nfile other.mp3\n'],
  ['playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:7\n#EXTINF:7,\nother.mp3\n#EXT-X-ENDLIST\n'],
])('does not follow a %s file to another recording', async (name, content) => {
  await rename(await writeAudio(directory, [...TONE, '-f', 'mp3']), join(directory, 'other.mp3'))
  await expect(measureDurationSec(await writeUpload(name, content))).rejects.toMatchObject({
    code: 'audio_unreadable',
  })
})

test('FFmpeg stops at its timeout and when the signal aborts', async () => {
  const request = {
    audioPath: await writeAudio(directory, [...TONE, '-f', 'wav']),
    inputArguments: ['-re', '-stream_loop', '-1'],
    outputArguments: ['-f', 'null', '-'],
  }
  await expect(runFfmpeg({ ...request, timeoutMs: 50 }).next()).rejects.toThrow('timeout is 50 ms')
  await expect(
    runFfmpeg({ ...request, timeoutMs: 60_000, signal: AbortSignal.timeout(50) }).next()
  ).rejects.toMatchObject({ name: 'TimeoutError' })
})
