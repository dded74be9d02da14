import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'
import { defineAccountReference } from '#src/features/account/tables.ts'

/** The latest code of each address. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: createTimestampColumn('expires_at').notNull(),
})

export const sessions = pgTable(
  'sessions',
  {
    accountId: defineAccountReference(),
    deviceHash: text('device_hash').notNull(),
    accessTokenHash: text('access_token_hash').notNull().unique(),
    accessExpiresAt: createTimestampColumn('access_expires_at').notNull(),
    refreshTokenHash: text('refresh_token_hash').notNull(),
    refreshExpiresAt: createTimestampColumn('refresh_expires_at').notNull(),
    /** With the previous refresh token, this derives the current pair. */
    rotationKey: text('rotation_key').notNull(),
    /** Null once the current pair has been used, which proves that the device received it. */
    previousRefreshTokenHash: text('previous_refresh_token_hash'),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.deviceHash] })]
)
