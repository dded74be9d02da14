import { once, type EventEmitter } from 'node:events'
import pg from 'pg'
import { CONNECTION_OPTIONS } from '#src/db/database.ts'
import { NOTIFICATION_CHANNEL, QUEUE_NAMES } from '#src/queue/TaskQueue.ts'

/** Emits each queue notification as an event, until `signal` aborts or the connection is lost. */
export async function forwardNotifications(
  databaseUrl: string,
  events: EventEmitter,
  signal: AbortSignal
): Promise<void> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl })
  client.on('error', () => {})
  client.on('notification', ({ payload }) => payload && events.emit(payload))
  try {
    await client.connect()
    await client.query(`listen ${NOTIFICATION_CHANNEL}`)
    // Work may have arrived while nothing was listening.
    for (const queueName of QUEUE_NAMES) events.emit(queueName)
    await once(client, 'end', { signal })
  } finally {
    await client.end()
  }
}
