import { integer, pgTable, text } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'

export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** Hashed, because a key may be an email address or a network address. */
  keyHash: text('key_hash').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: createTimestampColumn('expires_at').notNull(),
})
