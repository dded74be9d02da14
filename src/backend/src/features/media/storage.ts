import { createHash } from 'node:crypto'
import { constants, createReadStream } from 'node:fs'
import { open, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { getErrorCode } from '#src/db/errors.ts'

export function getMediaPath(mediaDirectory: string, mediaId: string): string {
  return join(mediaDirectory, mediaId)
}

/** The bytes are on disk when this resolves, so the offset that a client is told survives a crash. */
export async function writeBlock(path: string, block: Uint8Array, position: number): Promise<void> {
  const file = await open(path, constants.O_WRONLY | constants.O_CREAT, 0o600)
  try {
    // A nearly full disk makes a write short before it makes one fail.
    for (let offset = 0; offset < block.length;) {
      offset += (await file.write(block, offset, block.length - offset, position + offset))
        .bytesWritten
    }
    await file.datasync()
  } finally {
    await file.close()
  }
}

export async function getStoredByteCount(path: string): Promise<number> {
  try {
    return (await stat(path)).size
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return 0
    throw error
  }
}

export async function computeFileSha256(path: string): Promise<string> {
  const hash = createHash('sha256')
  await pipeline(createReadStream(path), hash)
  return hash.digest('hex')
}

export async function deleteFile(path: string): Promise<void> {
  await rm(path, { force: true })
}
