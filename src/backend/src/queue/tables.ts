import { pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'

/** One row per running attempt at a queue task. Its worker extends `expiresAt` while it lives. */
export const taskLeases = pgTable('task_leases', {
  id: uuid('id').primaryKey(),
  queueName: text('queue_name').notNull(),
  taskId: uuid('task_id').notNull(),
  expiresAt: createTimestampColumn('expires_at').notNull(),
})
