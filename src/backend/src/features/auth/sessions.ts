import { createHmac, hash, randomBytes } from 'node:crypto'
import type { TokenPair } from '@tadween/domain/api/auth.ts'
import { uuidSchema } from '@tadween/domain/primitives.ts'
import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lte, or } from 'drizzle-orm'
import { runTransaction, type QueryExecutor } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { assertAccountExists } from '#src/features/account/service.ts'
import { ApiError } from '#src/http/ApiError.ts'
import type { AccessTokenVerifier, Caller } from '#src/http/caller.ts'
import { sessions, signInCodes } from './tables.ts'

const ACCESS_TOKEN_LIFETIME_MIN = 60
const REFRESH_TOKEN_LIFETIME_DAYS = 180

interface SessionKey {
  accountId: string
  deviceHash: string
}

function createSecret(): string {
  return randomBytes(32).toString('base64url')
}

function matchSession({ accountId, deviceHash }: SessionKey) {
  return and(eq(sessions.accountId, accountId), eq(sessions.deviceHash, deviceHash))
}

function matchRefreshToken(refreshToken: string) {
  const tokenHash = hash('sha256', refreshToken)
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash)
  )
}

/** A refresh token starts with its account id, so that a device can learn of the account's deletion. */
function parseAccountId(refreshToken: string): string | undefined {
  return uuidSchema.safeParse(refreshToken.split('.')[0]).data
}

/** Replaces the device's session. The same `rotation` always gives the same pair. */
export async function issueTokens(
  executor: QueryExecutor,
  key: SessionKey,
  now: Date,
  rotation?: { rotationKey: string; previousRefreshToken: string }
): Promise<TokenPair> {
  const rotationKey = rotation?.rotationKey ?? createSecret()
  const deriveToken = (purpose: string) =>
    createHmac('sha256', rotationKey)
      .update(`${purpose}:${rotation?.previousRefreshToken ?? createSecret()}`)
      .digest('base64url')
  const accessToken = deriveToken('access')
  const refreshToken = `${key.accountId}.${deriveToken('refresh')}`
  const values = {
    accessTokenHash: hash('sha256', accessToken),
    accessExpiresAt: addMinutes(now, ACCESS_TOKEN_LIFETIME_MIN),
    refreshTokenHash: hash('sha256', refreshToken),
    refreshExpiresAt: addDays(now, REFRESH_TOKEN_LIFETIME_DAYS),
    rotationKey,
    previousRefreshTokenHash: rotation ? hash('sha256', rotation.previousRefreshToken) : null,
  }
  await executor
    .insert(sessions)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [sessions.accountId, sessions.deviceHash], set: values })
  return { accessToken, refreshToken }
}

/** Repeating the call returns the same pair until that pair is used, so it is safe to retry. */
export async function rotateTokens(
  { database, getCurrentTime }: ServerContext,
  deviceHash: string,
  refreshToken: string
): Promise<TokenPair> {
  const refusal = new ApiError(401, 'unauthorized', 'refreshToken is invalid or expired')
  const accountId = parseAccountId(refreshToken)
  if (!accountId) throw refusal
  const key = { accountId, deviceHash }
  const now = getCurrentTime()
  return runTransaction(database, async (transaction) => {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(
        and(matchSession(key), matchRefreshToken(refreshToken), gt(sessions.refreshExpiresAt, now))
      )
      .for('update')
    if (!session) {
      await assertAccountExists(transaction, accountId)
      throw refusal
    }
    const isRepeated = session.previousRefreshTokenHash === hash('sha256', refreshToken)
    const rotationKey = isRepeated ? session.rotationKey : createSecret()
    return issueTokens(transaction, key, now, { rotationKey, previousRefreshToken: refreshToken })
  })
}

/** Ends the session that the caller's access token or `refreshToken` belongs to. */
export async function revokeSession(
  executor: QueryExecutor,
  caller: Caller,
  refreshToken = ''
): Promise<void> {
  const accountId = caller.accountId ?? parseAccountId(refreshToken)
  if (!accountId) return
  const hasToken = caller.accountId ? undefined : matchRefreshToken(refreshToken)
  await executor.delete(sessions).where(and(matchSession({ ...caller, accountId }), hasToken))
}

export function createAccessTokenVerifier({
  database,
  getCurrentTime,
}: ServerContext): AccessTokenVerifier {
  return async (accessToken) => {
    const hasToken = eq(sessions.accessTokenHash, hash('sha256', accessToken))
    const [session] = await database
      .select()
      .from(sessions)
      .where(and(hasToken, gt(sessions.accessExpiresAt, getCurrentTime())))
    if (session?.previousRefreshTokenHash) {
      await database.update(sessions).set({ previousRefreshTokenHash: null }).where(hasToken)
    }
    return session?.accountId ?? null
  }
}

export async function deleteExpiredCredentials(executor: QueryExecutor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.refreshExpiresAt, now))
  await executor.delete(signInCodes).where(lte(signInCodes.expiresAt, now))
}
