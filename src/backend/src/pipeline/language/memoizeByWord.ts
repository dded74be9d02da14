const MAX_ENTRY_COUNT = 50_000

/** A transcript repeats a few thousand words, so work on one word is done once. */
export function memoizeByWord<Result>(compute: (word: string) => Result): (word: string) => Result {
  const results = new Map<string, { result: Result }>()
  return (word) => {
    let entry = results.get(word)
    if (!entry) {
      if (results.size === MAX_ENTRY_COUNT) results.clear()
      entry = { result: compute(word) }
      results.set(word, entry)
    }
    return entry.result
  }
}
