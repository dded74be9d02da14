import { collapseNumbers } from '#src/pipeline/language/spokenNumbers.ts'
import type { TopicCandidate } from '../candidates.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import { NEXT_MEETING_CUES } from './cues/meeting.ts'
import { containsName, matchesAny, memoizeByUtterance } from './matching.ts'
import type { Utterance } from './utterances.ts'

/** What was said under one topic, without small talk. */
export interface Discussion {
  /** Absent for what precedes the first topic. */
  topic?: TopicCandidate
  utterances: Utterance[]
}

const MIN_STEM_COUNT = 3
/** At most this many remarks after a topic's last decision or task are an aside. */
const MAX_ASIDE_LENGTH = 6

export function countStems(utterances: readonly Utterance[]): Map<string, number> {
  const counts = new Map<string, number>()
  for (const { stems } of utterances) {
    for (const stem of stems) counts.set(stem, (counts.get(stem) ?? 0) + 1)
  }
  return counts
}

export const hasFigure = memoizeByUtterance((utterance) =>
  collapseNumbers(utterance).tokens.some(({ number = 0, isOrdinal }) => number > 1 && !isOrdinal)
)

export function isQuotedIn({ segmentIndexes }: Utterance, quotedIndexes: ReadonlySet<number>) {
  return segmentIndexes.some((index) => quotedIndexes.has(index))
}

function selectRelevant(utterances: Utterance[], outcomeIndexes: ReadonlySet<number>): Utterance[] {
  const stemCounts = countStems(utterances)
  const endIndex =
    utterances.findLastIndex((utterance) => isQuotedIn(utterance, outcomeIndexes)) + 1
  const hasAside = endIndex > 0 && utterances.length - endIndex <= MAX_ASIDE_LENGTH
  return utterances
    .slice(0, hasAside ? endIndex : undefined)
    .filter(
      (utterance) =>
        utterance.stems.size >= MIN_STEM_COUNT &&
        !(utterance.isRollCall && containsName(utterance)) &&
        ([...utterance.stems].some((stem) => stemCounts.get(stem) !== 1) || hasFigure(utterance)) &&
        !matchesAny(utterance, HOUSEKEEPING_CUES, NEXT_MEETING_CUES)
    )
}

/** `outcomeIndexes` are the segments that state decisions and tasks. */
export function groupDiscussions(
  utterances: readonly Utterance[],
  topics: readonly TopicCandidate[],
  outcomeIndexes: ReadonlySet<number>
): Discussion[] {
  const groups: Utterance[][] = [[], ...topics.map(() => [])]
  let groupIndex = 0
  for (const utterance of utterances) {
    const segmentIndex = utterance.segmentIndexes[0] ?? 0
    while ((topics[groupIndex]?.segmentIndexes[0] ?? Infinity) <= segmentIndex) groupIndex++
    groups[groupIndex]?.push(utterance)
  }
  return groups.map((group, index) => ({
    topic: topics[index - 1],
    utterances: selectRelevant(group, outcomeIndexes),
  }))
}
