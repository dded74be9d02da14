const WORD_MS = 400

/** One fragment per word of `text`. An underscore is a pause as long as a word. */
export function createTimedWords(text: string) {
  return text
    .split(' ')
    .map((word, index) => ({ startMs: index * WORD_MS, endMs: (index + 1) * WORD_MS, text: word }))
    .filter((fragment) => fragment.text && fragment.text !== '_')
}
