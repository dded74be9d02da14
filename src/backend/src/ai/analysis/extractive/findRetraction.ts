import { countSharedStems } from '#src/pipeline/language/stems.ts'
import { MOTION_CUES, PROPOSAL_CUES } from './cues/decisions.ts'
import { RETURN_CUES } from './cues/nonDecisions.ts'
import type { Deliberation } from './deliberation.ts'
import { matchesAny } from './matching.ts'
import { collectSubjectStems, hasFormula, isRetraction } from './speechActs.ts'
import type { Utterance } from './utterances.ts'

/** The utterance that withdraws the statement within its topic. */
export function findRetraction(deliberation: Deliberation): Utterance | undefined {
  const { statement, index, later, responses, meeting } = deliberation
  const retraction = later.find(isRetraction)
  if (!retraction) return undefined
  const followsOtherSubject = later
    .slice(responses.length, later.indexOf(retraction))
    .some(
      (remark) => hasFormula(remark) || matchesAny(remark, MOTION_CUES, PROPOSAL_CUES, RETURN_CUES)
    )
  const stems = collectSubjectStems(retraction)
  const sharedCount = Math.max(1, countSharedStems(stems, statement.stems))
  const namesEarlierDecision = meeting.utterances
    .slice(0, index)
    .some((earlier) => countSharedStems(stems, earlier.stems) > sharedCount && hasFormula(earlier))
  return followsOtherSubject || namesEarlierDecision ? undefined : retraction
}
