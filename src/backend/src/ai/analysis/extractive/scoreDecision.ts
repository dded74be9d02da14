import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import { listRecent, type Deliberation } from './deliberation.ts'
import { hasFigure } from './discussions.ts'
import { isVoid } from './isVoid.ts'
import { countContentWords, isSameSegment, matchesAny, sumWeights } from './matching.ts'
import { findAsserted, startsWithTherefore } from './modality.ts'
import { scoreCounterEvidence } from './scoreCounterEvidence.ts'
import {
  countSubjectWords,
  hasBodyAsSubject,
  hasVerb,
  isAssent,
  isCall,
  isProposed,
  isRetraction,
  statesCourseOfAction,
} from './speechActs.ts'
import type { Utterance } from './utterances.ts'

/**
 * The weights are twice the log odds of a logistic regression, whose odds are even at a sum of 10.
 * The threshold is higher because the fit overrates cues that were written on the same meetings.
 */
export const MIN_DECISION_WEIGHT = 12
/** An explicit statement reaches the threshold by its wording, so its position adds little. */
const EXPLICIT_POSITION_FACTOR = 0.25
/** Every topic has a last remark, so position counts only beside this much other evidence. */
const MIN_DIRECT_WEIGHT = 1
/** A report repeats its own words, so more is needed where no task or topic follows closely. */
const MIN_MID_TOPIC_DIRECT_WEIGHT = 3
const MIN_REPLACEMENT_WORD_COUNT = 3

/** Such a statement is a decision wherever it stands, unless there is evidence against it. */
function isExplicit({ statement, responses, adoption }: Deliberation): boolean {
  if (findAsserted(statement, cues.RULING_CUES, cues.CLOSURE_CUES)) return true
  const reversal = findAsserted(statement, cues.REVERSAL_CUES)
  if (reversal && countContentWords(statement, reversal.endIndex) >= MIN_REPLACEMENT_WORD_COUNT)
    return true
  if (!adoption) return false
  return responses.includes(adoption)
    ? isProposed(statement)
    : matchesAny(statement, cues.MOTION_CUES)
}

function scoreWording(deliberation: Deliberation): number {
  const { statement, preceding } = deliberation
  const [previous] = preceding
  const isAnnounced =
    findAsserted(statement, cues.ANNOUNCEMENT_CUES) ??
    (previous &&
      countSubjectWords(previous) < 2 &&
      findAsserted(previous, cues.ANNOUNCEMENT_CUES, cues.REVERSAL_CUES))
  const isConclusion = matchesAny(statement, cues.CONCLUSION_CUES) || startsWithTherefore(statement)
  return sumWeights(
    [isExplicit(deliberation), 12],
    [findAsserted(statement, cues.RULING_CUES), 4.5],
    [findAsserted(statement, cues.DECISION_WORD_CUES), 2.5],
    [hasBodyAsSubject(statement, deliberation.meeting.opening), 4],
    [isAnnounced, 4.5],
    [findAsserted(statement, cues.ADOPTION_CUES, cues.CHOICE_CUES), 2],
    [hasVerb(statement) && matchesAny(statement, cues.FINALITY_CUES), 1.5],
    [isConclusion, 1],
    [listRecent(deliberation).some(isRetraction), 1],
    [findAsserted(statement, cues.ASSENT_CUES), 2.5],
    [matchesAny(statement, cues.DIRECTIVE_CUES), 1.5],
    [matchesAny(statement, cues.POLICY_CUES), 4],
    [hasVerb(statement) && matchesAny(statement, cues.TERM_CUES), 4],
    [matchesAny(statement, cues.NEW_STATE_CUES), 1],
    [matchesAny(statement, cues.RESTRICTION_CUES), 2.5],
    [isCall(statement), 1.5],
    [findAsserted(statement, cues.JOINT_ACTION_CUES, cues.NEW_STATE_CUES), 1]
  )
}

function scoreReception(deliberation: Deliberation): number {
  const { statement, preceding, following, responses, adoption } = deliberation
  const [reply] = following
  const hasAssent = responses.some(isAssent) || (reply && findAsserted(reply, cues.ASSENT_CUES))
  const mentionsEveryone = [
    statement,
    ...preceding.slice(0, 2).filter((earlier) => isSameSegment(earlier, statement)),
    ...following.slice(0, 2).filter((later) => countSubjectWords(later) <= 2),
  ].some((utterance) => matchesAny(utterance, cues.EVERYONE_CUES))
  return sumWeights(
    [mentionsEveryone, 2],
    [adoption && adoption === reply, 2.5],
    [adoption ?? responses.find((response) => findAsserted(response, cues.ASSENT_CUES)), 1.5],
    [(adoption ?? hasAssent) && statesCourseOfAction(statement), 2]
  )
}

/** A chaired topic runs from a report, through a debate, to an outcome and its tasks. */
function scorePosition(deliberation: Deliberation): number {
  const { statement, preceding } = deliberation
  const [opener] = deliberation.topic
  const countRepeated = (earlier?: Utterance) =>
    earlier && earlier !== statement ? countSharedStems(earlier.stems, statement.stems) : 0
  const repeatedCount = preceding.reduce((count, earlier) => count + countRepeated(earlier), 0)
  return sumWeights(
    [statement.speaker && statement.speaker === opener?.speaker, 2],
    [deliberation.precedesAddress && !deliberation.precedesTask, 3],
    [deliberation.precedesTask, 2],
    [preceding.length >= 2, 3.5],
    [repeatedCount >= 1, 2.5],
    [repeatedCount >= 2, 2.5],
    [countRepeated(opener) > 0, 2],
    [hasFigure(statement), 1],
    [countSubjectWords(statement) >= 5 || deliberation.complement, 2]
  )
}

/** Adds up how the statement is worded, how the meeting received it and where it stands. */
export function scoreDecision(deliberation: Deliberation): number {
  const directWeight = scoreWording(deliberation) + scoreReception(deliberation)
  const endsDebate = (deliberation.remainingCount ?? Infinity) <= 1
  if (directWeight < (endsDebate ? MIN_DIRECT_WEIGHT : MIN_MID_TOPIC_DIRECT_WEIGHT)) return 0
  const positionFactor = isExplicit(deliberation) ? EXPLICIT_POSITION_FACTOR : 1
  const weight = directWeight + positionFactor * scorePosition(deliberation)
  if (weight < MIN_DECISION_WEIGHT || isVoid(deliberation)) return 0
  return weight - scoreCounterEvidence(deliberation)
}
