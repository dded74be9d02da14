import type { ChunkRequest, Transcriber } from '#src/pipeline/Transcriber.ts'
import { fakeTranscriber } from './fakeTranscriber.ts'
import { waitUntil } from './waitUntil.ts'

/** The fake transcriber, with each chunk paused until the test resumes it. */
export function createPausableTranscriber() {
  const pausedChunks: (ChunkRequest & { resume(): void })[] = []
  const transcriber: Transcriber = {
    ...fakeTranscriber,
    async transcribeChunk(request) {
      await new Promise<void>((resume) => pausedChunks.push({ ...request, resume }))
      return fakeTranscriber.transcribeChunk(request)
    },
  }
  const waitForChunk = () => waitUntil(() => pausedChunks.shift())

  async function resumeChunks(chunkCount: number): Promise<void> {
    for (let index = 0; index < chunkCount; index++) (await waitForChunk()).resume()
  }

  return { transcriber, waitForChunk, resumeChunks }
}
