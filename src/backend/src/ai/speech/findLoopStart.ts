const MAX_PERIOD = 48
const MIN_REPEAT_COUNT = 4

/**
 * Finds a phrase that is repeated at least four times in a row and over at least `minLength` items.
 * Returns the index of its first occurrence, or -1.
 */
export function findLoopStart<Item>(items: readonly Item[], minLength: number): number {
  const matchCounts = new Array<number>(MAX_PERIOD + 1).fill(0)
  for (let index = 1; index < items.length; index++) {
    for (let period = 1; period <= Math.min(index, MAX_PERIOD); period++) {
      matchCounts[period] = items[index] === items[index - period] ? matchCounts[period]! + 1 : 0
      const length = matchCounts[period]! + period
      if (length >= Math.max(minLength, MIN_REPEAT_COUNT * period)) return index + 1 - length
    }
  }
  return -1
}
