import { findCues, type CueMatch } from '#src/pipeline/language/cues.ts'
import { slicePhrase, type Phrase } from '#src/pipeline/language/phrase.ts'
import { listContentWords } from '#src/pipeline/language/stems.ts'
import type { Utterance } from './utterances.ts'

const NO_MATCHES: readonly CueMatch[] = []

/** Like `findCues`, except that `^` also matches after the utterance's lead-ins. */
export function matchCues(utterance: Utterance | undefined, cues: RegExp): readonly CueMatch[] {
  if (!utterance) return NO_MATCHES
  const { body, bodyIndex, matchesByCues } = utterance
  let matches = matchesByCues.get(cues)
  if (matches) return matches

  matches = findCues(utterance, cues)
  if (matches.length === 0 && bodyIndex > 0) {
    matches = findCues(body, cues).map(({ startIndex, endIndex }) => ({
      startIndex: startIndex + bodyIndex,
      endIndex: endIndex + bodyIndex,
    }))
  }
  matchesByCues.set(cues, matches.length > 0 ? matches : NO_MATCHES)
  return matches
}

export function matchesAny(utterance: Utterance | undefined, ...cueSets: RegExp[]): boolean {
  return cueSets.some((cues) => matchCues(utterance, cues).length > 0)
}

export function countContentWords(utterance: Utterance, startIndex = 0, endIndex?: number): number {
  return listContentWords(slicePhrase(utterance, startIndex, endIndex)).length
}

/** The tokens of the utterance's body that no match of `cueSets` covers. */
export function omitCues(utterance: Utterance, ...cueSets: RegExp[]): Phrase {
  const matches = cueSets.flatMap((cues) => matchCues(utterance, cues))
  const tokens = utterance.tokens.filter(
    (_, index) =>
      index >= utterance.bodyIndex &&
      !matches.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex)
  )
  return { tokens, folded: '' }
}

export function countWordsOutside(utterance: Utterance, ...cueSets: RegExp[]): number {
  return listContentWords(omitCues(utterance, ...cueSets)).length
}

export function listNames(utterance: Utterance | undefined, match?: CueMatch): string[] {
  const tokens = utterance?.tokens.slice(match?.startIndex, match?.endIndex) ?? []
  return tokens.flatMap((token) => token.name ?? [])
}

/** Up to `count` utterances before `index`, the nearest first. */
export function listPreceding(utterances: readonly Utterance[], index: number, count: number) {
  return utterances.slice(Math.max(0, index - count), index).reverse()
}

export function containsName(phrase?: Phrase): boolean {
  return phrase?.folded.includes('@') ?? false
}

export function startsInSameSegment(first?: Utterance, second?: Utterance): boolean {
  return first?.segmentIndexes[0] === second?.segmentIndexes[0]
}

/** Whether `second` starts in the segment in which `first` ends. */
export function isSameSegment(first?: Utterance, second?: Utterance): boolean {
  return first !== undefined && first.segmentIndexes.at(-1) === second?.segmentIndexes[0]
}

/** Whether punctuation separates the token at `index` from the one before it. */
export function followsPunctuation({ text, tokens }: Utterance, index: number): boolean {
  return index > 0 && /[,،;؛:—]/.test(text.slice(tokens[index - 1]?.end, tokens[index]?.start))
}

/** Adds the weights of the signs that are present. */
export function sumWeights(...signs: [isPresent: unknown, weight: number][]): number {
  return signs.reduce((sum, [isPresent, weight]) => sum + (isPresent ? weight : 0), 0)
}

/** The number of tokens at the start of `phrase` that consecutive matches of `cues` cover. */
export function countLeadingTokens(phrase: Phrase, cues: RegExp): number {
  return findCues(phrase, cues).reduce(
    (count, match) => (match.startIndex === count ? match.endIndex : count),
    0
  )
}

/** Many rules ask the same question of an utterance and its neighbours. */
export function memoizeByUtterance<Value extends number | boolean>(
  computeValue: (utterance: Utterance) => Value
) {
  const values = new WeakMap<Utterance, Value>()
  return (utterance: Utterance): Value => {
    const value = values.get(utterance) ?? computeValue(utterance)
    values.set(utterance, value)
    return value
  }
}
