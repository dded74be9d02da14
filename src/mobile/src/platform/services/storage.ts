export type SqlValue = string | number | null | Uint8Array

/** One connection. The caller serialises statements. */
export interface SqliteDriver {
  /** Returns each row as an array of column values. */
  executeQuery(sql: string, params: SqlValue[]): Promise<unknown[][]>
}

export interface KeyValueStore {
  /** Resolves null only when the key is absent. A read error rejects. */
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** Thrown by `FileService`, `SqliteDriver` and `RecorderService` when the device's storage is full. */
export class StorageFullError extends Error {
  override name = 'StorageFullError'
}

/** Every path is relative to the app's documents directory. Writing creates parent directories. */
export interface FileService {
  /** Resolves null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>
  writeBytes(path: string, bytes: Uint8Array): Promise<void>
  appendBytes(path: string, bytes: Uint8Array): Promise<void>
  /** Lower-case hexadecimal. Streams the file. */
  computeSha256(path: string): Promise<string>
  /** Replaces an existing file at `targetPath`. */
  move(sourcePath: string, targetPath: string): Promise<void>
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>
  getFreeByteCount(): Promise<number>
}
