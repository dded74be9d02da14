import { createHash } from 'node:crypto'
import type { HttpBindings } from '@hono/node-server'
import { uuidSchema } from '@tadween/domain/primitives.ts'
import { createMiddleware } from 'hono/factory'
import { acquireLock, type Transaction } from '#src/db/database.ts'
import { ApiError } from './ApiError.ts'

export interface Caller {
  /** SHA-256 of the device id, which is a credential and is never stored. */
  deviceHash: string
  accountId: string | null
  /** Scopes every query: the account id, or else `getGuestOwnerId(deviceHash)`. */
  ownerId: string
}

export interface ApiEnvironment {
  Bindings: HttpBindings
  Variables: { caller: Caller }
}

/** Returns the account id, or null when the token is invalid or expired or its account is gone. */
export type AccessTokenVerifier = (accessToken: string) => Promise<string | null>

export function hashDeviceId(deviceId: string): string {
  return createHash('sha256').update(deviceId.toLowerCase()).digest('hex')
}

export function getGuestOwnerId(deviceHash: string): string {
  return `device:${deviceHash}`
}

export function requireAccountId(caller: Caller): string {
  if (caller.accountId) return caller.accountId
  throw new ApiError(401, 'sign_in_required', 'This endpoint requires an Authorization header')
}

/** Serialises the changes to one owner's media, jobs and ledger. Take it before any row lock. */
export async function lockOwner(transaction: Transaction, ownerId: string): Promise<void> {
  await acquireLock(transaction, `owner:${ownerId}`)
}

/** Usage counts by device and by account. The fixed order prevents deadlocks. */
export async function lockCaller(transaction: Transaction, caller: Caller): Promise<void> {
  await lockOwner(transaction, getGuestOwnerId(caller.deviceHash))
  if (caller.accountId) await lockOwner(transaction, caller.accountId)
}

export function createCallerMiddleware(verifyAccessToken: AccessTokenVerifier) {
  async function authenticateAccount(authorization: string): Promise<string> {
    const accessToken = /^Bearer +(\S+)$/i.exec(authorization)?.[1]
    const accountId = accessToken && (await verifyAccessToken(accessToken))
    if (accountId) return accountId
    throw new ApiError(401, 'unauthorized', 'The access token is invalid or expired')
  }

  return createMiddleware<ApiEnvironment>(async (c, next) => {
    const deviceId = uuidSchema.safeParse(c.req.header('X-Device-Id'))
    if (!deviceId.success) throw new ApiError(401, 'unauthorized', 'X-Device-Id must be a UUID')
    const deviceHash = hashDeviceId(deviceId.data)
    // A client refreshes because its access token has expired, and may still be sending it.
    const authorization = c.req.path === '/auth/refresh' ? undefined : c.req.header('Authorization')
    const accountId = authorization === undefined ? null : await authenticateAccount(authorization)
    c.set('caller', { deviceHash, accountId, ownerId: accountId ?? getGuestOwnerId(deviceHash) })
    await next()
  })
}
