import { readFile, writeFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { writeAudio } from '../../../test/speech/audioFiles.ts'
import { createTemporaryDirectory } from '../../../test/speech/temporaryDirectory.ts'
import { decodeAudio } from './decodeAudio.ts'

const directory = createTemporaryDirectory()
const TONE_AT_12_SEC = ['-f', 'lavfi', '-i', 'sine=r=48000:d=2,adelay=12000', '-ac', '2']

function findOnsetMs(samples: Float32Array) {
  return samples.findIndex((sample) => Math.abs(sample) > 0.03) / 16
}

test.each(['wav', 'flac', 'mp3', 'mp4', 'adts', 'opus', 'webm', 'mpegts'])(
  'seeks to the right sample in %s, and returns nothing past its end',
  async (format) => {
    const path = await writeAudio(directory, [...TONE_AT_12_SEC, '-f', format])
    const samples = await decodeAudio(path, { startMs: 10_000, endMs: 13_000 })
    expect(Math.abs(samples.length / 16 - 3000)).toBeLessThan(50)
    expect(Math.abs(findOnsetMs(samples) - 2000)).toBeLessThan(50)
    expect(await decodeAudio(path, { startMs: 14_200, endMs: 14_300 })).toHaveLength(0)
  }
)

test('keeps recording time across a gap in the timestamps', async () => {
  const path = await writeAudio(directory, [
    ...TONE_AT_12_SEC,
    '-af',
    "aselect='not(between(t,3,8))'",
    '-codec',
    'pcm_s16le',
    '-f',
    'matroska',
  ])
  const samples = await decodeAudio(path, { startMs: 0, endMs: 14_000 })
  expect(Math.abs(findOnsetMs(samples) - 12_000)).toBeLessThan(50)
  const samplesFromGap = await decodeAudio(path, { startMs: 5000, endMs: 14_000 })
  expect(Math.abs(findOnsetMs(samplesFromGap) - 7000)).toBeLessThan(50)
})

test.each(['adts', 'webm', 'flac'])(
  'decodes what precedes the cut in truncated %s',
  async (format) => {
    const path = await writeAudio(directory, [
      '-f',
      'lavfi',
      '-i',
      'anoisesrc=d=10:seed=1',
      '-f',
      format,
    ])
    const bytes = await readFile(path)
    await writeFile(path, bytes.subarray(0, bytes.length * 0.6))
    const samples = await decodeAudio(path, { startMs: 0, endMs: 10_000 })
    expect(samples.length / 16_000).toBeCloseTo(6, 0)
  }
)
