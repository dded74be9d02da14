import { countSharedStems } from '#src/pipeline/language/stems.ts'
import { MAX_RECAP_ITEM_COUNT, RECAP_CUES } from './cues/discourse.ts'
import { RETURN_CUES, SUMMARY_CUES } from './cues/nonDecisions.ts'
import { listRecent, type Deliberation } from './deliberation.ts'
import { listPreceding, matchesAny } from './matching.ts'
import { collectSubjectStems, hasFormula, isCall, isRetraction } from './speechActs.ts'
import type { Utterance } from './utterances.ts'

/** In utterances, from a return to an earlier topic to the retraction of its decision. */
const MAX_RETURN_DISTANCE = 8
const CLOSING_LENGTH = 4

function isRecap(deliberation: Deliberation, earlier: readonly Deliberation[]): boolean {
  const { statement, index, adoption, meeting } = deliberation
  const isClosingRemark = meeting.utterances.length - index <= CLOSING_LENGTH
  const recent = listRecent(deliberation)
  const stems = collectSubjectStems(statement)
  const sharedCounts = earlier
    .slice(-MAX_RECAP_ITEM_COUNT)
    .map((decision) => countSharedStems(decision.statement.stems, stems))
    .filter((count) => count > 0)
  if (recent.some(isRetraction)) return false
  if (isClosingRemark && earlier.length > 0 && matchesAny(statement, RECAP_CUES, SUMMARY_CUES))
    return true
  if (recent.some((utterance) => matchesAny(utterance, RECAP_CUES, SUMMARY_CUES)))
    return sharedCounts.length >= 2 || sharedCounts.some((count) => count >= 2)
  return (
    isClosingRemark &&
    sharedCounts.length >= 2 &&
    !adoption &&
    !hasFormula(statement) &&
    !recent.some(isCall)
  )
}

/** The decision that the retraction at `index` names, or that a speaker has just returned to. */
function findWithdrawn(
  decisions: readonly Deliberation[],
  utterances: readonly Utterance[],
  index: number
): Deliberation | undefined {
  const returnDistance = listPreceding(utterances, index + 1, MAX_RETURN_DISTANCE).findIndex(
    (earlier) => matchesAny(earlier, RETURN_CUES)
  )
  const startIndex = index - Math.max(0, returnDistance)
  const stems = new Set(
    utterances.slice(startIndex, index + 2).flatMap((remark) => [...collectSubjectStems(remark)])
  )
  return decisions.findLast(
    (decision) =>
      decision.index < startIndex &&
      countSharedStems(decision.statement.stems, stems) >= (returnDistance < 0 ? 2 : 1)
  )
}

/** Removes the decisions that are withdrawn later, and those that only repeat earlier ones. */
export function removeSuperseded(
  decisions: readonly Deliberation[],
  utterances: readonly Utterance[]
): Deliberation[] {
  const withdrawn = new Set(
    utterances.map(
      (utterance, index) => isRetraction(utterance) && findWithdrawn(decisions, utterances, index)
    )
  )
  return decisions.filter(
    (decision, index) => !withdrawn.has(decision) && !isRecap(decision, decisions.slice(0, index))
  )
}
