import type { Action } from '@tadween/domain/minutes/schema.ts'
import type { StepContext } from '../analysisTypes.ts'
import type { VerifiedCandidates } from '../evidence/verifyCandidates.ts'
import {
  createTextItem,
  findMostSimilar,
  getSegmentDistance,
  MAX_COMPARED_ITEM_COUNT,
  removeDuplicateIds,
} from '../items.ts'
import { collectStems } from '../language/stems.ts'
import { createNameResolver } from '../roster.ts'

type Assignment = VerifiedCandidates['actions'][number] & { stems: Set<string> }

/** A correction that names no task refers to an assignment at most this many segments back. */
const MAX_CORRECTION_DISTANCE = 6

function collectTaskStems({
  text,
  owner = '',
  spokenDue = '',
}: VerifiedCandidates['actions'][number]) {
  const excludedStems = collectStems(`${owner} ${spokenDue}`)
  return new Set([...collectStems(text)].filter((stem) => !excludedStems.has(stem)))
}

function findSameTask(later: Assignment, assignments: Assignment[]): Assignment | undefined {
  const isRecent = (earlier: Assignment) =>
    getSegmentDistance(earlier, later) <= MAX_CORRECTION_DISTANCE
  if (later.isCorrection || later.isCancellation) {
    const match = findMostSimilar(later.stems, assignments)
    if (match && (match.sharedCount >= 2 || isRecent(match.item))) return match.item
    const previous = assignments.at(-1)
    return previous && isRecent(previous) ? previous : match?.item
  }
  // Two people may be given like tasks, so only a correction moves a task between owners.
  const ownAssignments = assignments
    .slice(-MAX_COMPARED_ITEM_COUNT)
    .filter(({ owner }) => !owner || !later.owner || owner === later.owner)
  const match = findMostSimilar(later.stems, ownAssignments)
  if (!match) return undefined
  const { item, containment, similarity } = match
  return similarity >= 0.8 || (isRecent(item) && containment === 1) ? item : undefined
}

export function extractActions({ input, getOutput }: StepContext): Action[] {
  const { actions, people } = getOutput('summarise')
  const resolveName = createNameResolver(input, people)
  const assignments: Assignment[] = []
  for (const action of actions) {
    const owner = action.owner && resolveName(action.owner)
    const later: Assignment = { ...action, owner, stems: collectTaskStems(action) }
    const earlier = findSameTask(later, assignments)
    if (earlier) {
      assignments.splice(assignments.lastIndexOf(earlier), 1)
      later.owner ??= earlier.owner
      later.due ??= earlier.due
      later.dueTime ??= earlier.dueTime
      later.priority ??= earlier.priority
    }
    if (!later.isCancellation) assignments.push(later)
  }
  return removeDuplicateIds(
    assignments.map((assignment) => {
      const { owner, due, dueTime, entity, priority = 'medium' } = assignment
      return {
        ...createTextItem(`actions/${owner ?? ''}`, assignment),
        owner,
        due,
        dueTime,
        entity,
        priority,
      }
    })
  )
}
