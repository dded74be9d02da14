import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import type { DecisionCandidate } from '../candidates.ts'
import { OUTCOME_CUES, REVERSAL_CUES, SECOND_THOUGHT_CUES } from './cues/decisions.ts'
import { RECAP_CUES } from './cues/discourse.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import { readDecision } from './decisionRules.ts'
import { countSubjectWords } from './deliberation.ts'
import { findVote } from './findVote.ts'
import { countContentWords, listPreceding, matchesAny } from './matching.ts'
import { findAsserted } from './modality.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

/** How many utterances before a decision its motion, its vote and a reversal may be. */
const MOTION_DISTANCE = 12
const VOTE_DISTANCE = 5
const REVERSAL_DISTANCE = 3
/** How many earlier decisions a recap may repeat. */
const RECAP_LENGTH = 20

/** `claimed` holds the utterances that state an action or the next meeting. */
export function findDecisions(
  utterances: readonly Utterance[],
  claimed: ReadonlySet<Utterance>
): DecisionCandidate[] {
  const decisions: DecisionCandidate[] = []
  let lastIndex = -1
  utterances.forEach((utterance, index) => {
    if (claimed.has(utterance)) lastIndex = index
    if (index <= lastIndex) return
    const preceding = listPreceding(
      utterances,
      index,
      Math.min(MOTION_DISTANCE, index - lastIndex - 1)
    )
    const next = utterances[index + 1]
    const nextMatter = utterances
      .slice(index + 1, index + 4)
      .find(
        (later) =>
          claimed.has(later) || countContentWords(later) > 2 || matchesAny(later, TOPIC_CUES)
      )
    const isLastWord = nextMatter
      ? claimed.has(nextMatter) || matchesAny(nextMatter, TOPIC_CUES)
      : false
    const statement = readDecision({ utterance, preceding, next, isLastWord })
    if (!statement) return
    const isRecap =
      matchesAny(utterance, RECAP_CUES) &&
      decisions
        .slice(-RECAP_LENGTH)
        .some(({ text }) => countSharedStems(collectStems(text), utterance.stems) >= 2)
    if (isRecap) return

    const voteReports = [...preceding.slice(0, VOTE_DISTANCE), ...(next ? [next] : [])].filter(
      (neighbour) => countSubjectWords(neighbour) <= 1
    )
    const { vote, sources } = findVote([utterance, ...voteReports])
    const recent = [utterance, ...preceding.slice(0, REVERSAL_DISTANCE)]
    lastIndex = next && sources.includes(next) ? index + 1 : index
    decisions.push({
      text: statement.text,
      segmentIndexes: listSegmentIndexes(...statement.sources, ...sources),
      outcome: OUTCOME_CUES.find(([, cues]) => findAsserted(utterance, cues))?.[0],
      vote,
      isCorrection: recent.some((candidate) => findAsserted(candidate, REVERSAL_CUES)),
      isRevision: recent.some((candidate) => matchesAny(candidate, SECOND_THOUGHT_CUES)),
    })
  })
  return decisions
}
