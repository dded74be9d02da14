/** The result is later than `previousUpdatedAt` even when the clock has moved backwards. */
export function getNextUpdatedAt(serverAdjustedNowMs: number, previousUpdatedAt?: string): string {
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0
  return new Date(Math.max(serverAdjustedNowMs, minimumMs)).toISOString()
}
