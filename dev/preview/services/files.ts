import type { FileService } from '@tadween/mobile/platform/services/storage.ts'
import { wrap } from 'comlink'
import { deviceStore } from '../simulator/deviceState.ts'
import type { FilesWorker } from '../storage/filesWorker.ts'
import { guardWrite } from '../storage/guardWrite.ts'
import { getFileHandle, ignoreNotFound, moveFile, openFile, removePath } from '../storage/opfs.ts'

const SIMULATED_FREE_BYTES = { low: 1024 ** 2, full: 0 }

const worker = wrap<FilesWorker>(
  new Worker(new URL('../storage/filesWorker.ts', import.meta.url), { type: 'module' })
)

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return guardWrite('low', async () => {
    const fileHandle = await getFileHandle(path, { create: true })
    await blob.stream().pipeTo(await fileHandle.createWritable())
  })
}

export const files: FileService = {
  getByteCount: (path) => openFile(path).then((file) => file.size, ignoreNotFound),
  async readBytes(path, offset, length) {
    const file = await openFile(path)
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer())
  },
  writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
  appendBytes: (path, bytes) => guardWrite('low', () => worker.appendBytes(path, bytes)),
  computeSha256: (path) => worker.computeSha256(path),
  move: moveFile,
  remove: removePath,
  async getFreeByteCount() {
    const { storageLevel } = deviceStore.getState()
    if (storageLevel !== 'available') return SIMULATED_FREE_BYTES[storageLevel]
    const { quota = 0, usage = 0 } = await navigator.storage.estimate()
    return quota - usage
  },
}
