import { createHash } from 'node:crypto'
import type { ErrorCode } from '@tadween/domain/api/errors.ts'
import { eq, lte, sql } from 'drizzle-orm'
import type { QueryExecutor } from '#src/db/database.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { rateLimitCounters } from './tables.ts'

export interface RateLimit {
  /** What is counted, as a plural noun phrase. It separates counters and appears in the error. */
  name: string
  maxCount: number
  windowSec: number
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode
}

function hashKey(limit: RateLimit, key: string): string {
  return createHash('sha256').update(`${limit.name}:${key}`).digest('hex')
}

/**
 * Counts one use in a window that opens at the first use, and throws 429 past the limit. Inside a
 * transaction, a rollback also undoes the count.
 */
export async function consumeRateLimit(
  executor: QueryExecutor,
  limit: RateLimit,
  key: string,
  now: Date
): Promise<void> {
  const { count, expiresAt, keyHash } = rateLimitCounters
  const isExpired = lte(expiresAt, now)
  const [counter] = await executor
    .insert(rateLimitCounters)
    .values({
      keyHash: hashKey(limit, key),
      count: 1,
      expiresAt: new Date(now.getTime() + limit.windowSec * 1000),
    })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        count: sql`case when ${isExpired} then 1 else ${count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning()
  if (!counter || counter.count <= limit.maxCount) return
  const retryAfterSec = Math.ceil((counter.expiresAt.getTime() - now.getTime()) / 1000)
  throw new ApiError(
    429,
    limit.errorCode ?? 'rate_limited',
    `At most ${limit.maxCount} ${limit.name} are allowed in ${limit.windowSec} seconds`,
    { headers: { 'Retry-After': String(retryAfterSec) } }
  )
}

export async function refundRateLimit(
  executor: QueryExecutor,
  limit: RateLimit,
  key: string
): Promise<void> {
  await executor
    .update(rateLimitCounters)
    .set({ count: sql`greatest(least(${rateLimitCounters.count}, ${limit.maxCount}) - 1, 0)` })
    .where(eq(rateLimitCounters.keyHash, hashKey(limit, key)))
}

export async function deleteExpiredCounters(executor: QueryExecutor, now: Date): Promise<void> {
  await executor.delete(rateLimitCounters).where(lte(rateLimitCounters.expiresAt, now))
}
