import type { Database } from '@tadween/backend/db/database.ts'
import { ledgerEntries } from '@tadween/backend/features/entitlements/tables.ts'
import { hashDeviceId } from '@tadween/backend/http/caller.ts'
import { createId } from '@tadween/domain/ids.ts'
import { uuidSchema } from '@tadween/domain/primitives.ts'
import { z } from 'zod'

export const seededChargesSchema = z.object({
  deviceId: uuidSchema,
  recordings: z.array(z.object({ id: uuidSchema, durationSec: z.int() })).min(1),
})

/** The server re-runs only recordings in its ledger, so each seeded one gets a 0-minute entry. */
export async function insertSeededCharges(
  database: Database,
  { deviceId, recordings }: z.infer<typeof seededChargesSchema>
): Promise<void> {
  await database.insert(ledgerEntries).values(
    recordings.map(({ id, durationSec }) => ({
      id: createId(),
      deviceHash: hashDeviceId(deviceId),
      cycleStart: new Date(0),
      chargeMin: 0,
      state: 'charged' as const,
      recordingId: id,
      durationSec,
    }))
  )
}
