import { decodeAudio } from './decodeAudio.ts'
import { measureDurationSec } from './measureDurationSec.ts'

export const BLOCK_MS = 300_000
const PARALLEL_BLOCK_COUNT = 4

/** Yields a recording as consecutive blocks of samples, so that it is never whole in memory. */
export async function* streamAudio(audioPath: string) {
  async function decodeBlock(blockIndex: number) {
    const startMs = blockIndex * BLOCK_MS
    return {
      startMs,
      samples: await decodeAudio(audioPath, { startMs, endMs: startMs + BLOCK_MS }),
    }
  }

  const [durationSec, firstBlock] = await Promise.all([
    measureDurationSec(audioPath),
    decodeBlock(0),
  ])
  const pendingIndexes = [...Array(Math.ceil((durationSec * 1000) / BLOCK_MS)).keys()].slice(1)
  let blocks = [firstBlock]
  while (blocks.length > 0) {
    yield* blocks.filter(({ samples }) => samples.length > 0)
    blocks = await Promise.all(pendingIndexes.splice(0, PARALLEL_BLOCK_COUNT).map(decodeBlock))
  }
}
