import { StorageFullError } from '@tadween/mobile/platform/services/storage.ts'
import { deviceStore } from '../simulator/deviceState.ts'
import { hasErrorName } from './opfs.ts'

/** Rejects with `StorageFullError` from `refusalLevel` onward, and past the browser's own quota. */
export async function guardWrite<Result>(
  refusalLevel: 'low' | 'full',
  write: () => Promise<Result>
): Promise<Result> {
  const { storageLevel } = deviceStore.getState()
  if (storageLevel === 'full' || storageLevel === refusalLevel) {
    throw new StorageFullError(`The simulated storage level is "${storageLevel}".`)
  }
  try {
    return await write()
  } catch (error) {
    const isFull = hasErrorName(error, 'QuotaExceededError') || /SQLITE_FULL/.test(String(error))
    throw isFull ? new StorageFullError('The origin quota is exhausted.', { cause: error }) : error
  }
}
