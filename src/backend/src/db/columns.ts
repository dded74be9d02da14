import { timestamp } from 'drizzle-orm/pg-core'

export function createTimestampColumn(columnName: string) {
  return timestamp(columnName, { withTimezone: true, precision: 3 })
}
