export const DATABASE_DIRECTORY = 'database'
export const DOCUMENTS_DIRECTORY = 'documents'

const UNLOCK_TIMEOUT_MS = 30_000
const UNLOCK_POLL_INTERVAL_MS = 20

// TypeScript declares these only in its WebWorker library, which cannot be combined with DOM.
declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{
      getSize(): number
      write(bytes: Uint8Array, options: { at: number }): number
      flush(): void
      close(): void
    }>
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>
  }
}

export function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof Error && error.name === name
}

export function ignoreNotFound(error: unknown): null {
  if (hasErrorName(error, 'NotFoundError')) return null
  throw error
}

/** A closed page's workers keep their file locks until the browser has terminated them. */
export async function retryWhileLocked<Result>(operation: () => Promise<Result>): Promise<Result> {
  const deadlineMs = Date.now() + UNLOCK_TIMEOUT_MS
  for (;;) {
    try {
      return await operation()
    } catch (error) {
      if (!hasErrorName(error, 'NoModificationAllowedError') || Date.now() > deadlineMs) throw error
      await new Promise((resolve) => setTimeout(resolve, UNLOCK_POLL_INTERVAL_MS))
    }
  }
}

/** `path` is relative to the documents directory, here and below. */
async function resolvePath(path: string, options?: { create: boolean }) {
  const directoryNames = [DOCUMENTS_DIRECTORY, ...path.split('/').filter(Boolean)]
  const name = directoryNames.pop() ?? ''
  let directory = await navigator.storage.getDirectory()
  for (const directoryName of directoryNames) {
    directory = await directory.getDirectoryHandle(directoryName, options)
  }
  return { directory, name }
}

export async function getFileHandle(path: string, options?: { create: boolean }) {
  const { directory, name } = await resolvePath(path, options)
  return directory.getFileHandle(name, options)
}

/** The result reads from disk on demand. */
export async function openFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile()
}

export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  const source = await getFileHandle(sourcePath)
  const { directory, name } = await resolvePath(targetPath, { create: true })
  await source.move(directory, name)
}

export async function removePath(path: string): Promise<void> {
  await resolvePath(path)
    .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
    .catch(ignoreNotFound)
}

export async function removeRootDirectory(name: string): Promise<void> {
  const root = await navigator.storage.getDirectory()
  await retryWhileLocked(() => root.removeEntry(name, { recursive: true })).catch(ignoreNotFound)
}
