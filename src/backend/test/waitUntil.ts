import { setTimeout as delay } from 'node:timers/promises'

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  { timeoutMs = 55_000, intervalMs = 25 } = {}
): Promise<Exclude<NonNullable<Value>, false>> {
  const deadlineMs = performance.now() + timeoutMs
  for (;;) {
    const value = await getValue()
    if (value) return value as Exclude<NonNullable<Value>, false>
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`)
    }
    await delay(intervalMs)
  }
}
