import { collectStems } from '#src/pipeline/language/stems.ts'
import type { Candidate, PointCandidate } from '../candidates.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import { matchesAny } from './matching.ts'
import { quoteSentence } from './quote.ts'
import type { Utterance } from './utterances.ts'

/** A topic longer than this many informative utterances is summarised in parts. */
const MAX_PASSAGE_LENGTH = 30
const POINTS_PER_PASSAGE = 3
const MIN_STEM_COUNT = 4

/** Statements with enough subject matter to stand alone in minutes. */
export function isInformative(utterance: Utterance): boolean {
  return (
    !utterance.isQuestion &&
    !(utterance.isRollCall && utterance.folded.includes('@')) &&
    collectStems(utterance).size >= MIN_STEM_COUNT &&
    !matchesAny(utterance, HOUSEKEEPING_CUES)
  )
}

/** Groups utterances by the topic that they follow. The first group precedes every topic. */
export function groupByTopic(utterances: readonly Utterance[], topics: readonly Candidate[]) {
  const groups: Utterance[][] = [[], ...topics.map(() => [])]
  let groupIndex = 0
  for (const utterance of utterances) {
    const segmentIndex = utterance.segmentIndexes[0] ?? 0
    while ((topics[groupIndex]?.segmentIndexes[0] ?? Infinity) <= segmentIndex) groupIndex++
    groups[groupIndex]?.push(utterance)
  }
  return groups
}

/** Picks the sentences of each topic whose words recur most in the recording. */
export function findPoints(
  utterances: readonly Utterance[],
  quoted: ReadonlySet<number>,
  topics: readonly Candidate[]
): PointCandidate[] {
  const stemsByUtterance = new Map(
    utterances.map((utterance) => [utterance, [...collectStems(utterance)]])
  )
  const frequencies = new Map<string, number>()
  for (const stem of [...stemsByUtterance.values()].flat())
    frequencies.set(stem, (frequencies.get(stem) ?? 0) + 1)
  function computeScore(utterance: Utterance): number {
    const stems = stemsByUtterance.get(utterance) ?? []
    const weight = stems.reduce((sum, stem) => sum + Math.log(1 + (frequencies.get(stem) ?? 0)), 0)
    const isPersonal = /(^| )(و?انا|i|my|i'm)( |$)/.test(utterance.folded)
    return (
      (weight / Math.sqrt(utterance.tokens.length)) *
      (/\d/.test(utterance.folded) ? 1.3 : 1) *
      (isPersonal ? 0.6 : 1)
    )
  }

  const unquoted = utterances.filter(
    ({ segmentIndexes }) => !segmentIndexes.some((index) => quoted.has(index))
  )
  const informative = unquoted.filter(isInformative)
  const groups = groupByTopic(
    informative.length > 0 || quoted.size > 0 ? informative : unquoted,
    topics
  )
  // A few remarks before the first topic are small talk.
  if (topics.length > 0 && (groups[0]?.length ?? 0) < informative.length / 3) groups.shift()
  return groups.flatMap((group) =>
    Array.from({ length: Math.ceil(group.length / MAX_PASSAGE_LENGTH) }, (_, index) =>
      group.slice(index * MAX_PASSAGE_LENGTH, (index + 1) * MAX_PASSAGE_LENGTH)
    ).flatMap((passage) =>
      passage
        .map((utterance) => ({ utterance, score: computeScore(utterance) }))
        .sort((first, second) => second.score - first.score)
        .filter(
          ({ score }, rank, [best]) =>
            rank < POINTS_PER_PASSAGE && score >= 0.6 * (best?.score ?? 0)
        )
        .map(({ utterance }, rank) => ({
          text: quoteSentence(utterance),
          segmentIndexes: utterance.segmentIndexes,
          isKey:
            rank === 0 ||
            (informative.length <= MAX_PASSAGE_LENGTH && topics.length < POINTS_PER_PASSAGE),
        }))
    )
  )
}
