import * as fs from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'
import type { FileService } from '#src/platform/services/storage.ts'
import { toAbsolutePath } from './paths.ts'
import { getFreeByteCount, guardWrite } from './storageErrors.ts'

/** Creates the parent directories of `path`, then hands its absolute form to `write`. */
export function writeToPath(path: string, write: (absolutePath: string) => Promise<unknown>) {
  const absolutePath = toAbsolutePath(path)
  return guardWrite(async () => {
    await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')))
    await write(absolutePath)
  })
}

async function getByteCount(path: string): Promise<number | null> {
  const absolutePath = toAbsolutePath(path)
  return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null
}

async function removePath(path: string): Promise<void> {
  const absolutePath = toAbsolutePath(path)
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath)
}

export const files: FileService = {
  getByteCount,
  getFreeByteCount,
  remove: removePath,
  async readBytes(path, offset, length) {
    const absolutePath = toAbsolutePath(path)
    const byteCount = Math.min(length, (await fs.stat(absolutePath)).size - offset)
    // Android rejects a read at the end of the file, and iOS reads all of it for a length of 0.
    if (byteCount <= 0) return new Uint8Array()
    return new Uint8Array(toByteArray(await fs.read(absolutePath, byteCount, offset, 'base64')))
  },
  writeBytes: (path, bytes) =>
    writeToPath(path, (target) => fs.writeFile(target, fromByteArray(bytes), 'base64')),
  appendBytes: (path, bytes) =>
    writeToPath(path, (target) => fs.appendFile(target, fromByteArray(bytes), 'base64')),
  computeSha256: (path) => fs.hash(toAbsolutePath(path), 'sha256'),
  async move(sourcePath, targetPath) {
    const source = toAbsolutePath(sourcePath)
    if (!(await fs.exists(source))) throw new Error(`sourcePath "${sourcePath}" does not exist.`)
    // iOS refuses to move onto an existing file.
    await removePath(targetPath)
    await writeToPath(targetPath, (target) => fs.moveFile(source, target))
  },
}
