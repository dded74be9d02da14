import { normalizeText } from '../text/normalize.ts'
import type { Minutes } from './schema.ts'
import { cloneMinutes, listTextReferences } from './textReferences.ts'

const WORD = /\p{N}+(?:[.,:٫٬]\p{N}+)+|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu
/** Conjunctions and prepositions that Arabic writes attached to the next word. */
const ATTACHED_PREFIX = /^[وف]?[بلك]?$/
/** Common words that normalise to «علي», «ريم» or «أمل», alone or after a prefix. */
const NAME_HOMOGRAPH = /^([وف]?على|فعلي|كريم|كامل)$/

export type TextMapper = (text: string) => string

export interface WordMatch {
  startIndex: number
  endIndex: number
  /** The matched text as written, with its prefix. */
  spelling: string
  prefix: string
}

/** Returns the prefix that `word` adds to `stem`, or null when it is another word. */
function findPrefix(word: string, stem: string): string | null {
  // The preposition ل absorbs the alef of the article: «للقاسم» is ل and «القاسم».
  const contraction = /^([وف]?ل)(ل.+)$/.exec(word)
  if (contraction?.[1] && `ا${contraction[2]}` === stem) return contraction[1]
  const prefix = word.slice(0, -stem.length)
  return word.endsWith(stem) && ATTACHED_PREFIX.test(prefix) ? prefix : null
}

/** Returns a function that finds `query` as whole words, compared after `normalizeText`. */
export function createWordMatcher(query: string): (text: string) => WordMatch[] {
  const queryWords = [...normalizeText(query).matchAll(WORD)]
  const [firstWord] = queryWords
  const lastWord = queryWords.at(-1)
  if (!firstWord || !lastWord) return () => []
  const stem = firstWord[0]
  const remainder = firstWord.input.slice(
    firstWord.index + stem.length,
    lastWord.index + lastWord[0].length
  )
  const prefixesByWord = new Map<string, string | null>()

  return (text) => {
    const words = [...text.matchAll(WORD)]
    const matches: WordMatch[] = []
    words.forEach(({ 0: word, index: startIndex }, wordIndex) => {
      if (!prefixesByWord.has(word)) prefixesByWord.set(word, findPrefix(normalizeText(word), stem))
      const prefix = prefixesByWord.get(word)
      const endWord = words[wordIndex + queryWords.length - 1]
      if (prefix == null || !endWord || startIndex < (matches.at(-1)?.endIndex ?? 0)) return
      const endIndex = endWord.index + endWord[0].length
      const spelling = text.slice(startIndex, endIndex)
      if (normalizeText(spelling) !== normalizeText(word) + remainder) return
      matches.push({ startIndex, endIndex, spelling, prefix })
    })
    return matches
  }
}

/** Whether `spelling` is more likely a common word than the name in `query`. */
export function isNameHomograph(spelling: string, query: string): boolean {
  const letters = spelling.replace(/\p{M}/gu, '')
  return letters !== query.trim() && NAME_HOMOGRAPH.test(letters)
}

function attachPrefix(prefix: string, word: string): string {
  return prefix.endsWith('ل') ? prefix + word.replace(/^ال(ل)?/, 'ل') : prefix + word
}

export function createWordReplacer(
  query: string,
  replacement: string,
  isIncluded: (spelling: string) => boolean
): TextMapper {
  const findMatches = createWordMatcher(query)
  return (text) =>
    findMatches(text)
      .filter(({ spelling }) => isIncluded(spelling))
      .reduceRight(
        (result, { startIndex, endIndex, prefix }) =>
          result.slice(0, startIndex) + attachPrefix(prefix, replacement) + result.slice(endIndex),
        text
      )
}

/** A changed item counts as edited, so no re-run brings the old text back. Approved minutes are locked. */
export function replaceInMinutes(minutes: Minutes, mapText: TextMapper): Minutes {
  if (minutes.approvalStatus === 'approved') return minutes
  const result = cloneMinutes(minutes)
  for (const { item, text, setText } of listTextReferences(result)) {
    const newText = mapText(text)
    if (newText === text) continue
    setText(newText)
    item.valueOrigin = 'user'
  }
  for (const { suggestions = [] } of Object.values(result.sections)) {
    for (const suggestion of suggestions) suggestion.text = mapText(suggestion.text)
  }
  return result
}
