import { pgTable, text } from 'drizzle-orm/pg-core'
import { createTimestampColumn } from '#src/db/columns.ts'

/** Devices that have uploaded or processed as guests. */
export const guestDevices = pgTable('guest_devices', {
  deviceHash: text('device_hash').primaryKey(),
  createdAt: createTimestampColumn('created_at').notNull(),
})
