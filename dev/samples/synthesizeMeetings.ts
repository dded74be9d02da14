// Rewrites the audio and the segment times of each sample in meetings/. Needs eSpeak NG.
import { execFileSync } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import { readTranscribedSamples } from './sampleMeetings.ts'

const PCM_ARGUMENTS = ['-f', 's16le', '-ar', '16000', '-ac', '1']
const BYTES_PER_MS = 32
const PAUSE_MS = 700

function runFfmpeg(input: Buffer, ...ffmpegArguments: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments], { input })
}

for (const { sample, jsonPath, audioPath } of await readTranscribedSamples()) {
  let pcm = Buffer.alloc(0)
  for (const segment of sample.segments) {
    const voice = sample.voices[segment.speaker ?? ''] ?? sample.language
    const wav = execFileSync('espeak-ng', ['-v', voice, '--stdout'], { input: segment.text })
    const speech = runFfmpeg(wav, '-i', '-', ...PCM_ARGUMENTS, '-')
    segment.startMs = Math.round(pcm.length / BYTES_PER_MS)
    segment.endMs = Math.round((pcm.length + speech.length) / BYTES_PER_MS)
    pcm = Buffer.concat([pcm, speech, Buffer.alloc(PAUSE_MS * BYTES_PER_MS)])
  }
  runFfmpeg(pcm, ...PCM_ARGUMENTS, '-i', '-', '-c:a', 'libopus', '-b:a', '12k', audioPath)
  await writeFile(jsonPath, `${JSON.stringify(sample, null, 2)}\n`)
}
