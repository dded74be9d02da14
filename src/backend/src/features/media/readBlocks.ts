import { ApiError } from '#src/http/ApiError.ts'

/** The most that a killed API process loses of an upload, and the memory that an upload takes. */
const BLOCK_BYTES = 1024 ** 2

async function* readUntilDisconnect(body: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  try {
    yield* body
  } catch {
    // What arrived before the connection dropped is kept, and the client resumes after it.
  }
}

/** Groups a request body into blocks. The last block, which may be empty, is always yielded. */
export async function* readBlocks(
  body: AsyncIterable<Uint8Array>,
  maxByteCount: number
): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = []
  let byteCount = 0
  let yieldedByteCount = 0
  for await (const chunk of readUntilDisconnect(body)) {
    byteCount += chunk.length
    if (byteCount > maxByteCount) {
      const message = `The body is longer than the ${maxByteCount} bytes of Content-Range`
      throw new ApiError(400, 'invalid_request', message)
    }
    pendingChunks.push(chunk)
    if (byteCount - yieldedByteCount >= BLOCK_BYTES) {
      yieldedByteCount = byteCount
      yield Buffer.concat(pendingChunks.splice(0))
    }
  }
  yield Buffer.concat(pendingChunks)
}
