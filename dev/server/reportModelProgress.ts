import { createWriteStream } from 'node:fs'
import { WriteStream } from 'node:tty'
import type { Transcriber } from '@tadween/backend/pipeline/Transcriber.ts'
import { Presets, SingleBar } from 'cli-progress'

const REFRESH_INTERVAL_MS = 500

/** Draws a progress bar while the models download, then prints the outcome. */
export async function reportModelProgress(transcriber: Transcriber): Promise<void> {
  const { isTTY, fd } = process.stdout
  // ipull holds back everything written to `process.stdout` until its download ends.
  const stream = isTTY ? new WriteStream(fd) : createWriteStream('', { fd, autoClose: false })
  const progressBar = new SingleBar(
    {
      format: '  Downloading the speech model {bar} {percentage}%',
      stream,
      clearOnComplete: true,
      linewrap: true,
      noTTYOutput: true,
      notTTYSchedule: 10_000,
    },
    Presets.shades_classic
  )
  const timer = setInterval(() => {
    const { progressPercent } = transcriber.getModelStatus()
    if (progressPercent === undefined) return
    if (progressBar.isActive) progressBar.update(progressPercent)
    else progressBar.start(100, progressPercent)
  }, REFRESH_INTERVAL_MS)

  const outcome = await transcriber.prepareModels().then(
    () => 'The speech model is ready.',
    (error: Error) => `${error.message}\n  Processing a recording tries again.`
  )
  clearInterval(timer)
  progressBar.stop()
  stream.write(`  ${outcome}\n`)
}
