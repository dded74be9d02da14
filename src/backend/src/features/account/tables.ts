import { pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  createdAt: createTimestampColumn('created_at').notNull(),
})

/** A column whose rows are deleted with their account. */
export function defineAccountReference() {
  return uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' })
}
