import type { PaidPlan } from '@tadween/domain/api/entitlement.ts'
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid('id').primaryKey(),
    deviceHash: text('device_hash').notNull(),
    cycleStart: createTimestampColumn('cycle_start').notNull(),
    chargeMin: integer('charge_min').notNull(),
    /** A released entry is excluded from usage. */
    state: text('state', { enum: ['reserved', 'charged', 'released'] }).notNull(),
    /** Deleting an account erases this and the following columns. */
    accountId: text('account_id'),
    recordingId: uuid('recording_id'),
    audioSha256: text('audio_sha256'),
    durationSec: integer('duration_sec'),
  },
  (table) => [
    index().on(table.deviceHash, table.cycleStart),
    index().on(table.accountId, table.cycleStart),
    index().on(table.recordingId),
  ]
)

/** The paid cycle of an account. Without a current one, the account is on the free plan. */
export const accountPlans = pgTable('account_plans', {
  accountId: text('account_id').primaryKey(),
  plan: text('plan').$type<PaidPlan>().notNull(),
  cycleStart: createTimestampColumn('cycle_start').notNull(),
  cycleEnd: createTimestampColumn('cycle_end').notNull(),
})

/** Minutes that the operator adds to each of an owner's cycles. */
export const allowanceGrants = pgTable('allowance_grants', {
  ownerId: text('owner_id').primaryKey(),
  extraMin: integer('extra_min').notNull(),
})

export type AccountPlan = typeof accountPlans.$inferSelect
