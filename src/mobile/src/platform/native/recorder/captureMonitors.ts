const STALL_CHECK_INTERVAL_MS = 1000
const MAX_STALLED_CHECK_COUNT = 4
const DRIFT_WINDOW_MS = 20_000
const MAX_DRIFT_MS = 1000
/** The written duration jumps for a moment while a segment rotates. */
const MIN_DRIFT_DURATION_MS = 500

/**
 * Calls `onStall` when the file stops growing, which the library does not report. Counts checks
 * instead of time, because Android suspends timers in the background. Returns a stop function.
 */
export function startStallWatchdog(getWrittenMs: () => number, onStall: () => void): () => void {
  let previousWrittenMs = getWrittenMs()
  let stalledCheckCount = 0
  const timer = setInterval(() => {
    const writtenMs = getWrittenMs()
    stalledCheckCount = writtenMs === previousWrittenMs ? stalledCheckCount + 1 : 0
    previousWrittenMs = writtenMs
    if (stalledCheckCount === MAX_STALLED_CHECK_COUNT) onStall()
  }, STALL_CHECK_INTERVAL_MS)
  return () => clearInterval(timer)
}

/**
 * After a route change on Android, the library reopens the input but keeps encoding at the old
 * sample rate, and emits no event. The pitch is then wrong, and the file drifts from the clock.
 */
export function createDriftDetector(getWrittenMs: () => number): () => boolean {
  let baseline: { timeMs: number; offsetMs: number } | undefined
  let lastSynchronizedMs = 0
  return function detectDrift() {
    const timeMs = Date.now()
    const offsetMs = timeMs - getWrittenMs()
    baseline ??= { timeMs, offsetMs }
    if (Math.abs(offsetMs - baseline.offsetMs) > MAX_DRIFT_MS) {
      return timeMs - lastSynchronizedMs > MIN_DRIFT_DURATION_MS
    }
    lastSynchronizedMs = timeMs
    if (timeMs - baseline.timeMs > DRIFT_WINDOW_MS) baseline = { timeMs, offsetMs }
    return false
  }
}
