import { VOTE_RESULT_CUES } from '#src/pipeline/language/procedureCues.ts'
import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import type { DecisionCandidate } from '../candidates.ts'
import {
  ADOPTION_CUES,
  ASSENT_CUES,
  CLOSURE_CUES,
  MOTION_CUES,
  OBJECTION_CUES,
  OUTCOME_CUES,
  PROCEDURE_CUES,
  PROPOSAL_CUES,
  RESOLVE_CUES,
  REVERSAL_CUES,
  RULING_CUES,
  VOTE_CALL_CUES,
} from './cues/decisions.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import { findVote, readTally } from './findVote.ts'
import {
  countContentWords,
  countWordsOutside,
  listPreceding,
  matchCues,
  matchesAny,
} from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteSentence } from './quote.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

interface Statement {
  text: string
  sources: Utterance[]
}

const FORMULA_CUES = [
  RULING_CUES,
  CLOSURE_CUES,
  ADOPTION_CUES,
  ASSENT_CUES,
  REVERSAL_CUES,
  VOTE_CALL_CUES,
  ...VOTE_RESULT_CUES.map(([, cues]) => cues),
]
/** How many utterances back each kind of antecedent may be. */
const MOTION_DISTANCE = 12
const PROPOSAL_DISTANCE = 5
const ADJACENT_DISTANCE = 3

function countSubjectWords(utterance: Utterance): number {
  return readTally(utterance) && !matchesAny(utterance, RULING_CUES)
    ? 0
    : countWordsOutside(utterance, ...FORMULA_CUES)
}

/** A decision that is worded in the utterance itself. */
function readStatement(utterance: Utterance, followsReversal: boolean): Statement | undefined {
  const ruling = findAsserted(utterance, RULING_CUES)
  const reversal = findAsserted(utterance, REVERSAL_CUES)
  const isStated =
    ruling ??
    reversal ??
    findAsserted(utterance, CLOSURE_CUES) ??
    (followsReversal && !utterance.isQuestion)
  const isResolved = () =>
    findAsserted(utterance, RESOLVE_CUES) &&
    !matchesAny(utterance, PROCEDURE_CUES, HOUSEKEEPING_CUES)
  if (!isStated && !isResolved()) return undefined
  if (countSubjectWords(utterance) < (isStated ? 2 : 3)) return undefined
  const startIndex = [ruling?.startIndex, reversal?.endIndex].find(
    (index) => index !== undefined && countContentWords(utterance, index) >= 4
  )
  return { text: quoteSentence(utterance, startIndex), sources: [utterance] }
}

/** A proposal among `preceding` that the utterance adopts. The proposal supplies the wording. */
function readAdoption(utterance: Utterance, preceding: Utterance[]): Statement | undefined {
  const isFormal = [RULING_CUES, CLOSURE_CUES].some((cues) => findAsserted(utterance, cues))
  const isAdopted = isFormal || findAsserted(utterance, ADOPTION_CUES) !== undefined
  if (!isAdopted && !findAsserted(utterance, ASSENT_CUES)) return undefined
  if (!isFormal && matchesAny(utterance, OBJECTION_CUES)) return undefined

  const findWithin = (distance: number, cues?: RegExp) =>
    preceding
      .slice(0, distance)
      .filter((earlier) => (cues ? matchesAny(earlier, cues) : !earlier.isQuestion))
      .filter(
        (earlier) => cues === MOTION_CUES || !matchesAny(earlier, PROCEDURE_CUES, HOUSEKEEPING_CUES)
      )
      .filter((earlier) => countSubjectWords(earlier) >= (cues ? 2 : 3))
  const stems = collectStems(utterance)
  const statements = isAdopted ? findWithin(ADJACENT_DISTANCE) : []
  const proposal =
    findWithin(isFormal ? MOTION_DISTANCE : PROPOSAL_DISTANCE, MOTION_CUES)[0] ??
    findWithin(isAdopted ? PROPOSAL_DISTANCE : 2, PROPOSAL_CUES)[0] ??
    statements.find((earlier) => countSharedStems(stems, collectStems(earlier)) > 0) ??
    statements[0]
  if (!proposal) return undefined
  const replies = preceding.slice(0, preceding.indexOf(proposal))
  if (!isFormal && replies.some((reply) => matchesAny(reply, OBJECTION_CUES))) return undefined
  if (!isAdopted && utterance.speaker && utterance.speaker === proposal.speaker) return undefined

  const [cue] = [...matchCues(proposal, MOTION_CUES), ...matchCues(proposal, PROPOSAL_CUES)]
  const isLeadIn =
    cue &&
    countContentWords(proposal, 0, cue.startIndex) <= 1 &&
    countContentWords(proposal, cue.endIndex) >= 2
  return {
    text: quoteSentence(proposal, isLeadIn ? cue.endIndex : 0),
    sources: [proposal, utterance],
  }
}

/** `claimed` holds the utterances that state an action or the next meeting. */
export function findDecisions(
  utterances: readonly Utterance[],
  claimed: ReadonlySet<Utterance>
): DecisionCandidate[] {
  const decisions: DecisionCandidate[] = []
  let lastIndex = -1
  utterances.forEach((utterance, index) => {
    if (index <= lastIndex || utterance.isRollCall) return
    if (claimed.has(utterance)) return void (lastIndex = index)
    const preceding = listPreceding(
      utterances,
      index,
      Math.min(MOTION_DISTANCE, index - lastIndex - 1)
    )
    const reversal = [utterance, ...preceding.slice(0, ADJACENT_DISTANCE)].find((candidate) =>
      findAsserted(candidate, REVERSAL_CUES)
    )
    const statement =
      readStatement(utterance, reversal !== undefined && reversal === preceding[0]) ??
      readAdoption(utterance, preceding)
    if (!statement) return

    const next = utterances[index + 1]
    const voteReports = [...preceding.slice(0, PROPOSAL_DISTANCE), ...(next ? [next] : [])].filter(
      (neighbour) => countSubjectWords(neighbour) <= 1
    )
    const { vote, sources } = findVote([utterance, ...voteReports])
    lastIndex = next && sources.includes(next) ? index + 1 : index
    decisions.push({
      text: statement.text,
      segmentIndexes: listSegmentIndexes(...statement.sources, ...sources),
      outcome: OUTCOME_CUES.find(([, cues]) => findAsserted(utterance, cues))?.[0],
      vote,
      isCorrection: reversal !== undefined,
    })
  })
  return decisions
}
