import { getFSInfo } from '@dr.pogodin/react-native-fs'
import { StorageFullError } from '#src/platform/services/storage.ts'

const STORAGE_FULL_PATTERN = /ENOSPC|No space left|disk is full/i
const MIN_FREE_BYTE_COUNT = 8 * 1024 ** 2

export async function getFreeByteCount(): Promise<number> {
  return (await getFSInfo()).freeSpace
}

export function hasStorageFullMessage(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error))
}

/** iOS reports a full disk in the device's language, or as ENOENT, so free space decides there. */
export async function isCausedByFullStorage(error: unknown): Promise<boolean> {
  if (hasStorageFullMessage(error)) return true
  return (await getFreeByteCount().catch(() => Infinity)) < MIN_FREE_BYTE_COUNT
}

export async function guardWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write()
  } catch (error) {
    if (!(await isCausedByFullStorage(error))) throw error
    throw new StorageFullError(String(error), { cause: error })
  }
}
