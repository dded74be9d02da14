import { isFunctionWord } from './functionWords.ts'
import { memoizeByWord } from './memoizeByWord.ts'
import { isArabic, parsePhrase, type Phrase } from './phrase.ts'

/** Applied in order. Each keeps at least three letters, so the result approximates the root. */
const ARABIC_AFFIXES = [
  /^[وف]?(?:[بك]?ال|هال|لل)(?=...)|^و(?=...)/,
  /(?<=...)(?:ها|هم|كم|نا|ك)$/,
  /(?<=...)(?:ات|ين|ون|وا|يه|ه|ت|ي|ا)$/,
  /^[بل](?=....)/,
  /^(?:[اينتم]ست|[سهح][ينت]|[اينتم])(?=...)/,
]

/** Maps inflections of a word, and in Arabic a verb and its verbal noun, to one comparison form. */
const getStem = memoizeByWord((word) => {
  if (!isArabic(word)) {
    return word.replace(/'s$|(?<=...)(?:ing|ed|es|s|al|e)$/, '').replace(/(\D)\1$/, '$1')
  }
  const stem = ARABIC_AFFIXES.reduce((rest, affix) => rest.replace(affix, ''), word)
  const consonants = stem.replace(/(?<=.)[اوي]/g, '')
  return consonants.length >= 3 ? consonants : stem
})

const isContentWord = memoizeByWord((word) => /^\d|^\p{L}./u.test(word) && !isFunctionWord(word))

export function listContentWords(phrase: Phrase): string[] {
  return phrase.tokens.map((token) => token.value).filter(isContentWord)
}

export function collectStems(source: string | Phrase): Set<string> {
  const phrase = typeof source === 'string' ? parsePhrase(source) : source
  return new Set(listContentWords(phrase).map(getStem))
}

export function countSharedStems(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  let count = 0
  for (const stem of first) if (second.has(stem)) count++
  return count
}
