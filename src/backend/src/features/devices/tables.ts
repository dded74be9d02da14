import { pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from '#src/db/columns.ts'

/** Devices that have uploaded or processed as guests. */
export const guestDevices = pgTable('guest_devices', {
  deviceHash: text('device_hash').primaryKey(),
  createdAt: instant('created_at').notNull(),
})
