import { hash, randomInt } from 'node:crypto'
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  type SignIn,
} from '@tadween/domain/api/auth.ts'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { runTransaction } from '#src/db/database.ts'
import type { ServerContext } from '#src/dependencies.ts'
import { findOrCreateAccount } from '#src/features/account/service.ts'
import { consumeRateLimit, refundRateLimit } from '#src/features/rateLimits/service.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { createCodeMessage } from './mail.ts'
import { issueTokens } from './sessions.ts'
import { signInCodes } from './tables.ts'

const MAX_ATTEMPT_COUNT = 5
const EMAIL_LIMITS = [
  { name: 'sign-in codes per email address', maxCount: 5, windowSec: 15 * 60 },
  { name: 'daily sign-in codes per email address', maxCount: 20, windowSec: 24 * 3600 },
]
// An office behind one address must be able to sign in on the same morning.
const ADDRESS_CODE_LIMIT = {
  name: 'sign-in codes per network address',
  maxCount: 200,
  windowSec: 3600,
}
const ADDRESS_ATTEMPT_LIMIT = {
  name: 'sign-in attempts per network address',
  maxCount: 600,
  windowSec: 3600,
}

function hashCode(email: string, code: string): string {
  return hash('sha256', `${email}:${code}`)
}

/** Replaces the address's code only once the mail server has accepted the new one. */
export async function sendSignInCode(
  { database, getCurrentTime, sendMail }: ServerContext,
  { email, clientAddress }: { email: string; clientAddress: string }
): Promise<void> {
  const now = getCurrentTime()
  await runTransaction(database, async (transaction) => {
    await consumeRateLimit(transaction, ADDRESS_CODE_LIMIT, clientAddress, now)
    for (const limit of EMAIL_LIMITS) await consumeRateLimit(transaction, limit, email, now)
  })
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  try {
    await sendMail(createCodeMessage(email, code))
  } catch (cause) {
    for (const limit of EMAIL_LIMITS) await refundRateLimit(database, limit, email)
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the message', {
      cause,
    })
  }
  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMinutes(now, SIGN_IN_CODE_LIFETIME_MIN),
  }
  await database
    .insert(signInCodes)
    .values({ emailHash: hash('sha256', email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values })
}

/** Creates the account at its first sign-in. */
export async function verifySignInCode(
  { database, getCurrentTime }: ServerContext,
  request: { email: string; code: string; clientAddress: string; deviceHash: string }
): Promise<SignIn> {
  const { email, code, clientAddress, deviceHash } = request
  const now = getCurrentTime()
  const hasEmail = eq(signInCodes.emailHash, hash('sha256', email))
  await consumeRateLimit(database, ADDRESS_ATTEMPT_LIMIT, clientAddress, now)
  const signIn = await runTransaction(database, async (transaction) => {
    const [storedCode] = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          hasEmail,
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, now)
        )
      )
      .returning()
    // Throwing here would roll back the attempt count.
    if (storedCode?.codeHash !== hashCode(email, code)) return null
    await transaction.delete(signInCodes).where(hasEmail)
    const account = await findOrCreateAccount(transaction, email, now)
    return {
      ...(await issueTokens(transaction, { accountId: account.id, deviceHash }, now)),
      account,
    }
  })
  if (signIn) return signIn
  throw new ApiError(
    401,
    'invalid_code',
    `code is wrong, expired, used or past ${MAX_ATTEMPT_COUNT} attempts`
  )
}
