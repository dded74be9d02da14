import type { PointCandidate } from '../candidates.ts'
import { CONDITION_CUES } from './cues/discourse.ts'
import { countStems, hasFigure, isQuotedIn, type Discussion } from './discussions.ts'
import { matchesAny } from './matching.ts'
import { isConcise } from './modality.ts'
import { quoteSentence } from './quote.ts'
import type { Utterance } from './utterances.ts'

/** A discussion of more utterances than this is summarised in parts. */
const MAX_PASSAGE_LENGTH = 30
const POINTS_PER_PASSAGE = 3
const MIN_RELATIVE_SCORE = 0.6

/** High for a fluent, impersonal statement with figures, whose words recur in the recording. */
function computeScore(utterance: Utterance, stemCounts: ReadonlyMap<string, number>): number {
  const { stems, tokens, folded } = utterance
  const weight = [...stems].reduce(
    (sum, stem) => sum + Math.log(1 + (stemCounts.get(stem) ?? 0)),
    0
  )
  const isAside = /(^| )(و?انا|i|my|i'm)( |$)/.test(folded) || matchesAny(utterance, CONDITION_CUES)
  return (
    (weight / Math.sqrt(tokens.length)) *
    (hasFigure(utterance) ? 1.4 : 1) *
    (isAside || !isConcise(utterance) ? 0.6 : 1)
  )
}

/** `quotedIndexes` are the segments that the minutes already hold as topics, decisions or tasks. */
export function findPoints(
  utterances: readonly Utterance[],
  discussions: readonly Discussion[],
  quotedIndexes: ReadonlySet<number>
): PointCandidate[] {
  const stemCounts = countStems(utterances)
  const groups = discussions.map((discussion) =>
    discussion.utterances.filter(
      (utterance) => !utterance.isQuestion && !isQuotedIn(utterance, quotedIndexes)
    )
  )
  const statementCount = groups.flat().length
  // A few remarks before the first topic are small talk.
  if ((groups[0]?.length ?? 0) < statementCount / 3) groups.shift()
  if (statementCount === 0 && quotedIndexes.size === 0) groups.push([...utterances])

  const passages = groups.flatMap((group) =>
    Array.from({ length: Math.ceil(group.length / MAX_PASSAGE_LENGTH) }, (_, index) =>
      group.slice(index * MAX_PASSAGE_LENGTH, (index + 1) * MAX_PASSAGE_LENGTH)
    )
  )
  return passages.flatMap((passage) =>
    passage
      .map((utterance) => ({ utterance, score: computeScore(utterance, stemCounts) }))
      .sort((first, second) => second.score - first.score)
      .slice(0, POINTS_PER_PASSAGE)
      .filter(({ score }, _, [best]) => score >= MIN_RELATIVE_SCORE * (best?.score ?? 0))
      .map(({ utterance }, rank) => ({
        text: quoteSentence(utterance),
        segmentIndexes: utterance.segmentIndexes,
        isKey: rank === 0 || passages.length < POINTS_PER_PASSAGE,
      }))
  )
}
