const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 60_000

/** Exponential, with jitter so that phones do not return all at once after an outage. */
function getRetryDelayMs(failureCount: number): number {
  return (
    Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) *
    (0.75 + Math.random() / 4)
  )
}

export interface RetryLoop {
  /** Runs now, or once more after the run in progress. Resolves when that run has ended. */
  requestRun(): Promise<void>
  stop(): void
}

/**
 * Runs `runPass` one call at a time. It resolves the delay until the next run, or null to wait for
 * `requestRun`. A rejection schedules a run with backoff.
 */
export function createRetryLoop(
  runPass: () => Promise<number | null>,
  onError: (error: unknown) => void
): RetryLoop {
  let timer: ReturnType<typeof setTimeout> | undefined
  let activeRun: Promise<void> | null = null
  let isRunRequested = false
  let isStopped = false
  let failureCount = 0

  async function runWhileRequested(): Promise<void> {
    let delayMs: number | null
    do {
      isRunRequested = false
      try {
        delayMs = await runPass()
        failureCount = 0
      } catch (error) {
        delayMs = getRetryDelayMs(++failureCount)
        onError(error)
      }
    } while (isRunRequested && !isStopped)
    activeRun = null
    if (delayMs !== null && !isStopped) timer = setTimeout(requestRun, delayMs)
  }

  async function requestRun(): Promise<void> {
    if (isStopped) return
    clearTimeout(timer)
    isRunRequested = true
    await (activeRun ??= Promise.resolve().then(runWhileRequested))
  }

  return {
    requestRun,
    stop() {
      isStopped = true
      clearTimeout(timer)
    },
  }
}
