import { BRANDING_ID, DEFAULT_BRANDING, type Branding } from '@tadween/domain/records/branding.ts'
import type { Scope } from '#src/db/database.ts'
import { findRecord, saveRecord } from '#src/db/records.ts'

export async function getBranding(scope: Scope): Promise<Branding> {
  return (await findRecord(scope, 'branding', BRANDING_ID)) ?? DEFAULT_BRANDING
}

export async function updateBranding(scope: Scope, changes: Partial<Branding>): Promise<void> {
  await saveRecord(scope, 'branding', { ...(await getBranding(scope)), ...changes })
}
