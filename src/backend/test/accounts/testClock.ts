export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** A clock that moves only when told to. */
export function createTestClock(startTime = '2027-03-10T09:00:00Z') {
  let nowMs = Date.parse(startTime)
  return {
    getNowMs: () => nowMs,
    getCurrentTime: () => new Date(nowMs),
    advanceTime: (durationMs: number) => void (nowMs += durationMs),
  }
}
