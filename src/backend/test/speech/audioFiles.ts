import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import type { Language } from '@tadween/domain/language.ts'

export interface SpeechItem {
  file: string
  path: string
  reference: string
  language: string
  durationSec: number
  dialect?: string
  speakerTurns?: { speaker: string; startMs: number; endMs: number }[]
}

/** Reads `manifest.jsonl` of one directory of the evaluation data, such as `speech-ar`. */
export function readManifest(dataDirectory: string, directoryName: string): SpeechItem[] {
  return readFileSync(join(dataDirectory, directoryName, 'manifest.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((item) => ({ ...item, path: join(dataDirectory, directoryName, item.file) }))
}

export function readSyntheticMeeting(language: Language): SpeechItem {
  const file = `synthetic-meeting.${language}.m4a`
  const path = fileURLToPath(new URL('../../../../dev/samples/audio/' + file, import.meta.url))
  const { lines, durationSec } = JSON.parse(readFileSync(path.replace(/m4a$/, 'json'), 'utf8'))
  return { file, path, language, durationSec, reference: lines.join(' ') }
}

/** Runs FFmpeg and returns its output file, which like an upload has no extension. */
export async function writeAudio(directory: string, ffmpegArguments: string[]): Promise<string> {
  const outputPath = join(directory, randomUUID())
  await promisify(execFile)('ffmpeg', ['-v', 'error', ...ffmpegArguments, outputPath])
  return outputPath
}

export function createSilenceInput(durationSec: number): string[] {
  return ['-f', 'lavfi', '-i', `anullsrc=r=16000:cl=mono:n=16000:d=${durationSec}`]
}

/** Each of `inputs` is the FFmpeg arguments of one input. */
export function joinAudio(directory: string, inputs: string[][]): Promise<string> {
  const filter = `concat=n=${inputs.length}:v=0:a=1`
  return writeAudio(directory, [...inputs.flat(), '-filter_complex', filter, '-f', 'flac'])
}
