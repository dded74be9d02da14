import type { KeyValueStore } from '#src/platform/services/storage.ts'

const STORAGE_KEY = 'serverClockOffsetMs'
/** The `Date` header has a resolution of one second and arrives after some latency. */
const MIN_CORRECTION_MS = 5000

export type ServerClock = Awaited<ReturnType<typeof loadServerClock>>

/** The device's clock, corrected to the server's, so that a wrong phone clock wins no conflict. */
export async function loadServerClock(store: KeyValueStore) {
  let offsetMs = Number(await store.getItem(STORAGE_KEY))
  return {
    getNowMs: () => Date.now() + offsetMs,

    synchronizeClock(dateHeader: string | null): void {
      const measuredOffsetMs = Date.parse(dateHeader ?? '') - Date.now()
      if (Math.abs(measuredOffsetMs - offsetMs) > MIN_CORRECTION_MS) {
        offsetMs = measuredOffsetMs
        store.setItem(STORAGE_KEY, String(offsetMs)).catch(console.warn)
      }
    },
  }
}
