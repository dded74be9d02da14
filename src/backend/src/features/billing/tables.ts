import type { StoreReceipt } from '@tadween/domain/api/billing.ts'
import type { PaidPlan } from '@tadween/domain/api/entitlement.ts'
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'
import { accounts } from '#src/features/account/tables.ts'

export const subscriptions = pgTable(
  'subscriptions',
  {
    /** SHA-256 of the store's name and subscription id. */
    idHash: text('id_hash').primaryKey(),
    /** Deleting the account erases this and `receipt`. Another account may then claim the row. */
    accountId: uuid('account_id').references(() => accounts.id),
    receipt: json('receipt').$type<StoreReceipt>(),
    plan: text('plan').$type<PaidPlan>().notNull(),
    paymentHash: text('payment_hash').notNull(),
    cycleStart: createTimestampColumn('cycle_start').notNull(),
    cycleEnd: createTimestampColumn('cycle_end').notNull(),
    /** When the store last answered. */
    checkedAt: createTimestampColumn('checked_at').notNull(),
    /** Null once the store has said that the subscription ended. */
    nextCheckAt: createTimestampColumn('next_check_at'),
  },
  (table) => [index().on(table.accountId)]
)

export type Subscription = typeof subscriptions.$inferSelect
