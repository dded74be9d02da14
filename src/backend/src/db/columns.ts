import { timestamp } from 'drizzle-orm/pg-core'

export function instant(columnName: string) {
  return timestamp(columnName, { withTimezone: true, precision: 3 })
}
