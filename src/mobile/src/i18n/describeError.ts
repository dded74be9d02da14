import type { TFunction } from 'i18next'
import { ApiError, NetworkError } from '#src/api/errors.ts'
import { StorageFullError } from '#src/platform/services/storage.ts'
import { RESOURCES } from './resources.ts'

type ErrorKey = keyof typeof RESOURCES.en.errors

/** An error whose message is already in the interface language. */
export class UserFacingError extends Error {
  override name = 'UserFacingError'
}

function isErrorKey(code: string): code is ErrorKey {
  return Object.hasOwn(RESOURCES.en.errors, code)
}

/** Drizzle wraps the driver's error, so the chain of causes is searched too. */
export function isStorageFull(error: unknown): boolean {
  return error instanceof StorageFullError || (error instanceof Error && isStorageFull(error.cause))
}

export function describeErrorCode(code: string, t: TFunction): string {
  return t(`errors.${isErrorKey(code) ? code : 'unknown'}`)
}

export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof UserFacingError) return error.message
  if (error instanceof ApiError) return describeErrorCode(error.code, t)
  if (isStorageFull(error)) return t('errors.storage_full')
  return t(error instanceof NetworkError ? 'errors.network' : 'errors.unknown')
}
