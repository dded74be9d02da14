import { expose } from 'comlink'
import { createSHA256 } from 'hash-wasm'
import { getFileHandle, openFile, retryWhileLocked } from './opfs.ts'

const filesWorker = {
  /** `createWritable` would copy the whole file and commit only on close. */
  async appendBytes(path: string, bytes: Uint8Array) {
    const fileHandle = await getFileHandle(path, { create: true })
    const accessHandle = await retryWhileLocked(() => fileHandle.createSyncAccessHandle())
    try {
      accessHandle.write(bytes, { at: accessHandle.getSize() })
      accessHandle.flush()
    } finally {
      accessHandle.close()
    }
  },
  async computeSha256(path: string) {
    const hasher = await createSHA256()
    for await (const chunk of (await openFile(path)).stream()) hasher.update(chunk)
    return hasher.digest('hex')
  },
}

export type FilesWorker = typeof filesWorker

expose(filesWorker)
