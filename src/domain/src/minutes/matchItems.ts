import type { SourceRange } from '../primitives.ts'
import { tokenizeText } from '../text/normalize.ts'

/** Without a common source, two texts are the same item only from this similarity. */
const MIN_TEXT_SIMILARITY = 0.75
/** The share of the shorter source range that must lie within the other. */
const MIN_SOURCE_OVERLAP = 0.5

const IGNORED_WORDS = new Set(
  tokenizeText(`a an and by for in of on the to we will dr mr mrs ms prof eng
    في من إلى عن أن د أ م دكتور دكتورة أستاذ أستاذة مهندس مهندسة`)
)

export interface MatchCandidate {
  id: string
  text: string
  generatedText?: string
  sourceRange?: SourceRange
}

type IndexedCandidate = MatchCandidate & { index: number; words: Set<string> }

function indexCandidate(candidate: MatchCandidate, index: number): IndexedCandidate {
  const stems = tokenizeText(candidate.text).map((word) => word.replace(/^(و?ب?ال|لل)(?=...)/, ''))
  const words = stems.filter((word) => !IGNORED_WORDS.has(word))
  return { ...candidate, index, words: new Set(words.length > 0 ? words : stems) }
}

function getSourceOverlap(first?: SourceRange, second?: SourceRange): number {
  if (!first || !second) return 0
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs)
  const shorterMs = Math.min(first.endMs - first.startMs, second.endMs - second.startMs)
  return overlapMs > 0 ? overlapMs / shorterMs : 0
}

/** 0 for different items. A common source outranks any text similarity. */
function scoreMatch(first: IndexedCandidate, second: IndexedCandidate, areNames: boolean): number {
  let sharedCount = 0
  for (const word of first.words) if (second.words.has(word)) sharedCount++
  const similarity = sharedCount && (2 * sharedCount) / (first.words.size + second.words.size)
  // One sentence names many people, so only the names tell them apart.
  if (areNames)
    return sharedCount === Math.min(first.words.size, second.words.size) ? similarity : 0
  if (getSourceOverlap(first.sourceRange, second.sourceRange) >= MIN_SOURCE_OVERLAP) {
    return 1 + similarity
  }
  return similarity >= MIN_TEXT_SIMILARITY ? similarity : 0
}

/**
 * Pairs the candidates of one collection one to one: by id, then by source overlap, then by text
 * similarity. Returns the index in `knownCandidates` for each matched index in `incomingCandidates`.
 */
export function matchItems(
  collection: string,
  knownCandidates: readonly MatchCandidate[],
  incomingCandidates: readonly MatchCandidate[]
): Map<number, number> {
  const matches = new Map<number, number>()
  const matchedKnownIndexes = new Set<number>()
  function addMatch(incomingIndex: number, knownIndex: number): void {
    if (knownIndex < 0 || matches.has(incomingIndex) || matchedKnownIndexes.has(knownIndex)) return
    matches.set(incomingIndex, knownIndex)
    matchedKnownIndexes.add(knownIndex)
  }

  const knownIds = knownCandidates.map(({ id }) => id)
  incomingCandidates.forEach(({ id }, index) => addMatch(index, knownIds.indexOf(id)))

  const unmatchedKnownCandidates = knownCandidates.flatMap((candidate, index) => {
    if (matchedKnownIndexes.has(index)) return []
    const texts = new Set([candidate.text, candidate.generatedText ?? candidate.text])
    return [...texts].map((text) => indexCandidate({ ...candidate, text }, index))
  })
  const pairs: { incomingIndex: number; knownIndex: number; score: number }[] = []
  for (const first of incomingCandidates
    .map(indexCandidate)
    .filter(({ index }) => !matches.has(index))) {
    for (const second of unmatchedKnownCandidates) {
      const score = scoreMatch(first, second, collection === 'attendees')
      if (score > 0) pairs.push({ incomingIndex: first.index, knownIndex: second.index, score })
    }
  }
  pairs.sort((first, second) => second.score - first.score)
  for (const { incomingIndex, knownIndex } of pairs) addMatch(incomingIndex, knownIndex)
  return matches
}
