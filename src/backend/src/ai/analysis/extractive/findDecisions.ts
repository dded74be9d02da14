import { countSharedStems } from '#src/pipeline/language/stems.ts'
import type { DecisionCandidate } from '../candidates.ts'
import {
  ADDITION_CUES,
  DECIDING_VERB_CUES,
  OUTCOME_CUES,
  REFERENCE_CUES,
  SECOND_THOUGHT_CUES,
} from './cues/decisions.ts'
import { listDeliberations, listRecent, type Deliberation } from './deliberation.ts'
import { findVote } from './findVote.ts'
import { matchesAny } from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteDecision } from './quoteDecision.ts'
import { removeSuperseded } from './removeSuperseded.ts'
import { MIN_DECISION_WEIGHT, scoreDecision } from './scoreDecision.ts'
import {
  countSubjectWords,
  hasFormula,
  isProposed,
  isRetraction,
  statesCourseOfAction,
} from './speechActs.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

/** How many utterances before a decision its vote may be. */
const VOTE_DISTANCE = 5
const OPENING_LENGTH = 3

type ScoredDeliberation = Deliberation & { weight: number }

function splitTopics(utterances: readonly Utterance[], openers: ReadonlySet<Utterance>) {
  const topics: Utterance[][] = [[]]
  for (const utterance of utterances) {
    if (openers.has(utterance)) topics.push([])
    topics.at(-1)?.push(utterance)
  }
  return topics
}

function isReconsidering(utterance: Utterance): boolean {
  return isRetraction(utterance) || matchesAny(utterance, SECOND_THOUGHT_CUES)
}

/** One exchange yields one decision, unless each has a formula or the later one adds a subject. */
function isSameExchange(earlier: Deliberation, later: Deliberation): boolean {
  if (!earlier.following.includes(later.statement)) return false
  if (earlier.responses.includes(later.statement) && !isReconsidering(later.statement)) return true
  const isReconsidered = listRecent(later).some(
    (recent) => earlier.following.includes(recent) && isReconsidering(recent)
  )
  if (isReconsidered) return false
  if (earlier.adoption && [later.statement, later.adoption].includes(earlier.adoption)) return true
  const isAddition =
    matchesAny(later.statement, ADDITION_CUES) &&
    countSharedStems(earlier.statement.stems, later.statement.stems) <= 1
  if (isAddition) return false
  // A ruling that directly follows the adoption of a proposal restates that proposal.
  const isRestated = earlier.following[earlier.responses.length] === later.statement
  const isEarlierExplicit =
    hasFormula(earlier.statement) ||
    findVote([earlier.statement]).vote !== undefined ||
    (earlier.adoption && !isRestated)
  return !isEarlierExplicit || !(later.adoption ?? hasFormula(later.statement))
}

/** A proposal words the decision more fully than the response that adopts it. */
function isFullerThanResponse(statement: Utterance, response: Utterance): boolean {
  return (
    hasFormula(statement) ||
    isProposed(statement) ||
    matchesAny(response, REFERENCE_CUES) ||
    (statesCourseOfAction(statement) && countSubjectWords(response) <= 2)
  )
}

function selectDecisions(deliberations: readonly Deliberation[]): Deliberation[] {
  const selected: ScoredDeliberation[] = []
  for (const deliberation of deliberations) {
    const current = { ...deliberation, weight: scoreDecision(deliberation) }
    if (current.weight < MIN_DECISION_WEIGHT) continue
    const previous = selected.at(-1)
    if (!previous || !isSameExchange(previous, current)) selected.push(current)
    else if (!previous.responses.includes(current.statement)) {
      if (current.weight >= previous.weight) selected.splice(-1, 1, current)
    } else if (isFullerThanResponse(previous.statement, current.statement)) {
      previous.adoption ??= current.statement
    } else selected.splice(-1, 1, current)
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
  return {
    text,
    segmentIndexes: listSegmentIndexes(...sources, ...voteSources),
    outcome: OUTCOME_CUES.find(([, cues]) =>
      sources.some((source) => findAsserted(source, cues))
    )?.[0],
    vote,
    isRevision: listRecent(deliberation).some(isReconsidering),
  }
}

/** `claimed` utterances state an action or the next meeting, and `openers` announce a topic. */
export function findDecisions(
  utterances: readonly Utterance[],
  claimed: ReadonlySet<Utterance>,
  openers: ReadonlySet<Utterance>
): DecisionCandidate[] {
  const opening = utterances
    .slice(0, OPENING_LENGTH)
    .filter((utterance) => !matchesAny(utterance, DECIDING_VERB_CUES))
    .map((utterance) => utterance.folded)
    .join(' ')
  const topics = splitTopics(utterances, openers)
  const meeting = { opening, meanTopicLength: utterances.length / topics.length, utterances }
  const deliberations = topics.flatMap((topic) =>
    selectDecisions(listDeliberations(topic, claimed, meeting))
  )
  const decisions: DecisionCandidate[] = []
  for (const deliberation of removeSuperseded(deliberations, utterances)) {
    // The vote and the reversal of one decision say nothing of the next.
    const lastCitedIndex = Math.max(-1, ...(decisions.at(-1)?.segmentIndexes ?? []))
    const preceding = deliberation.preceding.filter(
      ({ segmentIndexes: [index = 0] }) => index > lastCitedIndex
    )
    decisions.push(createDecision({ ...deliberation, preceding }))
  }
  return decisions
}
