import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import type { DecisionCandidate } from '../candidates.ts'
import { OUTCOME_CUES, REVERSAL_CUES, SECOND_THOUGHT_CUES } from './cues/decisions.ts'
import { MAX_RECAP_ITEM_COUNT, RECAP_CUES } from './cues/discourse.ts'
import { MIN_DECISION_WEIGHT, scoreDecision } from './scoreDecision.ts'
import {
  countSubjectWords,
  hasFormula,
  listDeliberations,
  statesCourseOfAction,
  type Deliberation,
} from './deliberation.ts'
import { findVote } from './findVote.ts'
import { matchesAny } from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteDecision } from './quoteDecision.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

/** How many utterances before a decision its vote and a reversal may be. */
const VOTE_DISTANCE = 5
const REVERSAL_DISTANCE = 3

function splitTopics(utterances: readonly Utterance[], openers: ReadonlySet<Utterance>) {
  const topics: Utterance[][] = [[]]
  for (const utterance of utterances) {
    if (openers.has(utterance)) topics.push([])
    topics.at(-1)?.push(utterance)
  }
  return topics
}

function isExplicit({ statement, adoption }: Deliberation): boolean {
  return adoption !== undefined || hasFormula(statement)
}

function listRecent({ statement, preceding }: Deliberation): Utterance[] {
  return [statement, ...preceding.slice(0, REVERSAL_DISTANCE)]
}

/** One exchange yields one decision, unless each statement has a formula of its own. */
function isSameExchange(earlier: Deliberation, later: Deliberation): boolean {
  if (!earlier.following.includes(later.statement)) return false
  if (
    earlier.responses.includes(later.statement) &&
    !matchesAny(later.statement, REVERSAL_CUES, SECOND_THOUGHT_CUES)
  )
    return true
  if (listRecent(later).some((recent) => matchesAny(recent, REVERSAL_CUES, SECOND_THOUGHT_CUES)))
    return false
  const sharesFormula =
    earlier.adoption && [later.statement, later.adoption].includes(earlier.adoption)
  return sharesFormula === true || !isExplicit(earlier) || !isExplicit(later)
}

function selectDecisions(deliberations: readonly Deliberation[]): Deliberation[] {
  const selected: (Deliberation & { weight: number })[] = []
  for (const deliberation of deliberations) {
    const weight = scoreDecision(deliberation)
    if (weight < MIN_DECISION_WEIGHT) continue
    const previous = selected.at(-1)
    if (previous && isSameExchange(previous, deliberation)) {
      // A proposal words the decision more fully than the response that adopts it.
      const keepsPrevious = previous.responses.includes(deliberation.statement)
        ? statesCourseOfAction(previous.statement) || hasFormula(previous.statement)
        : previous.weight > weight
      if (keepsPrevious) continue
      selected.pop()
    }
    selected.push({ ...deliberation, weight })
  }
  return selected
}

function createDecision(deliberation: Deliberation): DecisionCandidate {
  const { preceding, following, responses, adoption } = deliberation
  const { text, sources } = quoteDecision(deliberation)
  const debate = adoption ? following.slice(0, following.indexOf(adoption) + 2) : responses
  const voteReports = [...preceding.slice(0, adoption ? 0 : VOTE_DISTANCE), ...debate].filter(
    (neighbour) => countSubjectWords(neighbour) <= 1
  )
  const { vote, sources: voteSources } = findVote([...sources, ...voteReports])
  const recent = listRecent(deliberation)
  return {
    text,
    segmentIndexes: listSegmentIndexes(...sources, ...voteSources),
    outcome: OUTCOME_CUES.find(([, cues]) =>
      sources.some((source) => findAsserted(source, cues))
    )?.[0],
    vote,
    isCorrection: recent.some((utterance) => findAsserted(utterance, REVERSAL_CUES)),
    isRevision: recent.some((utterance) => matchesAny(utterance, SECOND_THOUGHT_CUES)),
  }
}

/** `claimed` utterances state an action or the next meeting, and `openers` announce a topic. */
export function findDecisions(
  utterances: readonly Utterance[],
  claimed: ReadonlySet<Utterance>,
  openers: ReadonlySet<Utterance>
): DecisionCandidate[] {
  const deliberations = splitTopics(utterances, openers).flatMap((topic, index, topics) =>
    selectDecisions(listDeliberations(topic, claimed, index === topics.length - 1))
  )
  const decisions: DecisionCandidate[] = []
  for (const deliberation of deliberations) {
    const isRecap =
      listRecent(deliberation).some((recent) => matchesAny(recent, RECAP_CUES)) &&
      decisions
        .slice(-MAX_RECAP_ITEM_COUNT)
        .some(({ text }) => countSharedStems(collectStems(text), deliberation.statement.stems) >= 2)
    if (isRecap) continue
    // The vote and the reversal of one decision say nothing of the next.
    const lastCitedIndex = Math.max(-1, ...(decisions.at(-1)?.segmentIndexes ?? []))
    const preceding = deliberation.preceding.filter(
      ({ segmentIndexes: [index = 0] }) => index > lastCitedIndex
    )
    decisions.push(createDecision({ ...deliberation, preceding }))
  }
  return decisions
}
