import { listNameKeys } from '#src/pipeline/language/names.ts'
import type { Token } from '#src/pipeline/language/phrase.ts'
import { NON_NAME_WORDS } from './cues/names.ts'
import {
  collectAddressedKeys,
  continuesName,
  startsName,
  type KnownNames,
  type NameCandidate,
} from './nameRules.ts'
import { isTitleOrRank } from './nameWords.ts'
import type { Sentence } from './sentences.ts'

export interface NameToken extends Token {
  /** The name as spoken, without titles. The token's value is then `@`. */
  name?: string
}

const CLITICS = ['', 'و', 'ل', 'ب']
const MAX_NAME_WORD_COUNT = 5
const CONTEXT_WORD_COUNT = 4

function registerName(name: string, { givenKeys, familyKeys }: KnownNames): void {
  const [givenKey, ...otherKeys] = listNameKeys(name)
  if (givenKey) givenKeys.add(givenKey)
  for (const key of otherKeys) familyKeys.add(key)
}

function tagSentence(sentence: Sentence, knownNames: KnownNames): NameToken[] {
  const { tokens, text } = sentence
  const words = tokens.map((token) => token.value)
  const tagged: NameToken[] = []

  /** The offset after a one-letter clitic and its diacritics. */
  function skipClitic({ start, end }: Token, clitic: string): number {
    return clitic ? start + (/^.\p{M}*/u.exec(text.slice(start, end))?.[0].length ?? 0) : start
  }

  function createCandidate(token: Token, index: number, clitic = ''): NameCandidate {
    const precedingWords = tagged.slice(-CONTEXT_WORD_COUNT).map(({ value }) => value)
    return {
      word: token.value.slice(clitic.length).replace(/'(s|ll)$/, ''),
      spelling: text.slice(skipClitic(token, clitic), token.end),
      precedingWords: clitic ? [...precedingWords, clitic] : precedingWords,
      followingWords: words.slice(index + 1, index + 1 + CONTEXT_WORD_COUNT),
      sentence,
    }
  }

  function findLastToken(first: Token, index: number, clitic: string): Token {
    const nameWords = [first.value.slice(clitic.length)]
    let last = first
    for (const next of tokens.slice(index + 1, index + MAX_NAME_WORD_COUNT)) {
      const isAdjacent =
        !last.value.includes("'") && /^[\s\p{Cf}-]+$/u.test(text.slice(last.end, next.start))
      if (
        !isAdjacent ||
        !continuesName(createCandidate(next, index + nameWords.length), nameWords, knownNames)
      )
        break
      nameWords.push(next.value)
      last = next
    }
    return last
  }

  tokens.forEach((token, index) => {
    if (token.start < (tagged.at(-1)?.end ?? 0)) return
    const clitic = CLITICS.find(
      (prefix) =>
        token.value.startsWith(prefix) &&
        !(prefix && NON_NAME_WORDS.has(token.value)) &&
        startsName(createCandidate(token, index, prefix), knownNames)
    )
    if (clitic === undefined) return void tagged.push(token)

    const nameStart = skipClitic(token, clitic)
    const [name = '', suffix] = text
      .slice(nameStart, findLastToken(token, index, clitic).end)
      .split(/['’](?=s$|ll$)/)
    registerName(name, knownNames)

    let first = token
    while (!clitic && isTitleOrRank(tagged.at(-1)?.value)) first = tagged.pop() ?? first
    const prefix = first === token ? clitic : (/^(و|ب(?=ال)|ل(?=ل))/.exec(first.value)?.[0] ?? '')
    const [start, end] = [skipClitic(first, prefix), nameStart + name.length]
    if (prefix) tagged.push({ value: prefix, start: first.start, end: start })
    tagged.push({ value: '@', name, start, end })
    if (suffix) tagged.push({ value: `'${suffix}`, start: end, end: end + suffix.length + 1 })
  })
  return tagged
}

/**
 * Replaces each person's name, with its titles, by one `@` token; a clitic becomes its own token.
 * A name that is introduced once is known from then on.
 */
export function tagNames(
  sentences: readonly Sentence[],
  suppliedNames: Iterable<string>
): Sentence[] {
  const addressedKeys = collectAddressedKeys(sentences)
  const knownNames: KnownNames = {
    givenKeys: new Set(addressedKeys),
    familyKeys: new Set(),
    addressedKeys,
  }
  for (const name of suppliedNames) registerName(name, knownNames)
  return sentences.map((sentence) => ({ ...sentence, tokens: tagSentence(sentence, knownNames) }))
}
