import { deriveId } from '@tadween/domain/ids.ts'
import type { Provenance, TextItem } from '@tadween/domain/minutes/schema.ts'
import type { SourceRange } from '@tadween/domain/primitives.ts'
import type { TextCandidate } from '#src/ai/analysis/candidates.ts'
import type { TopicStart } from './analysisTypes.ts'
import type { Verified } from './evidence/verifyCandidates.ts'
import { countSharedStems } from './language/stems.ts'

/** Bounds the comparisons for each item, so that time is linear in the transcript. */
export const MAX_COMPARED_ITEM_COUNT = 100

export function createProvenance({ sourceRange, needsReview }: Verified): Provenance {
  return { valueOrigin: 'ai', sourceRange, needsReview }
}

/** The id depends on the content and its source, so a re-run gives the same item the same id. */
export function createTextItem(collection: string, candidate: TextCandidate & Verified): TextItem {
  const { text, sourceRange } = candidate
  return {
    id: deriveId(collection, sourceRange.startMs, text),
    text,
    ...createProvenance(candidate),
  }
}

export function removeDuplicateIds<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()]
}

export function findAgendaItemId(topicStarts: readonly TopicStart[], sourceRange?: SourceRange) {
  return topicStarts.findLast(({ startMs }) => sourceRange && startMs <= sourceRange.startMs)
    ?.agendaItemId
}

export interface SimilarItem<Item> {
  item: Item
  sharedCount: number
  /** Shared stems as a share of the shorter text's stems. */
  containment: number
  /** Shared stems as a share of all stems of both texts. */
  similarity: number
}

/** Returns the item that shares the most stems with `stems`; the later one of equals. */
export function findMostSimilar<Item extends { stems: ReadonlySet<string> }>(
  stems: ReadonlySet<string>,
  earlierItems: readonly Item[]
): SimilarItem<Item> | undefined {
  let best: SimilarItem<Item> | undefined
  for (const item of earlierItems.slice(-MAX_COMPARED_ITEM_COUNT)) {
    const sharedCount = countSharedStems(stems, item.stems)
    if (sharedCount < (best?.sharedCount ?? 1)) continue
    best = {
      item,
      sharedCount,
      containment: sharedCount / Math.min(stems.size, item.stems.size),
      similarity: sharedCount / (stems.size + item.stems.size - sharedCount),
    }
  }
  return best
}

/** The number of segments from the end of `earlier` to the start of `later`. */
export function getSegmentDistance(earlier: Verified, later: Verified): number {
  return (later.segmentIndexes[0] ?? 0) - (earlier.segmentIndexes.at(-1) ?? 0)
}
