import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

interface AudioOptions {
  isSilent?: boolean
  /** Selects the container and its default codec. FLAC, the default, takes seconds for 4 hours. */
  extension?: string
}

/** Returns a mono audio file with a tone, in which the fake transcriber hears a meeting. */
export async function generateAudio(
  durationSec: number,
  { isSilent = false, extension = 'flac' }: AudioOptions = {}
): Promise<Buffer<ArrayBuffer>> {
  const directory = await mkdtemp(join(tmpdir(), 'tadween-audio-'))
  const outputPath = join(directory, `audio.${extension}`)
  const source = isSilent
    ? 'anullsrc=r=8000:cl=mono:n=8000'
    : 'sine=f=200:r=8000:samples_per_frame=8000'
  const inputArguments = ['-v', 'error', '-f', 'lavfi', '-i', source]
  try {
    await promisify(execFile)('ffmpeg', [...inputArguments, '-t', `${durationSec}`, outputPath])
    return await readFile(outputPath)
  } finally {
    await rm(directory, { recursive: true })
  }
}
