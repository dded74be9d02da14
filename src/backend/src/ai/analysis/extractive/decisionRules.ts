import { COMPLETION_CUES } from './cues/actions.ts'
import * as cues from './cues/decisions.ts'
import { CONDITION_CUES, HEDGE_CUES, RECALL_CUES, REPORT_CUES } from './cues/discourse.ts'
import {
  countSubjectWords,
  isProcedural,
  type DecisionStatement,
  type Deliberation,
} from './deliberation.ts'
import { readTally } from './findVote.ts'
import { countContentWords, matchCues, matchesAny, sumWeights } from './matching.ts'
import { findAsserted, isConcise, isHesitant } from './modality.ts'
import { quoteSentence } from './quote.ts'
import { readAdoption } from './readAdoption.ts'

const MIN_DECISION_WEIGHT = 3

/** «قررت اللجنة استبعاد العرض», "the lease is approved". */
function readRuling({
  utterance,
  preceding: [previous],
}: Deliberation): DecisionStatement | undefined {
  const ruling = findAsserted(utterance, cues.RULING_CUES)
  const reversal = findAsserted(utterance, cues.REVERSAL_CUES)
  const isAnnounced =
    previous &&
    findAsserted(previous, cues.ANNOUNCEMENT_CUES, cues.REVERSAL_CUES) &&
    !utterance.isQuestion
  if (
    !ruling &&
    !(
      (reversal ?? findAsserted(utterance, cues.CLOSURE_CUES) ?? isAnnounced) &&
      isConcise(utterance)
    )
  )
    return undefined
  if (countSubjectWords(utterance) < 2) return undefined
  const formulaEnds = [cues.ADOPTION_CUES, cues.VOTE_CALL_CUES].map(
    (formulaCues) => matchCues(utterance, formulaCues)[0]?.endIndex
  )
  const startIndex = [ruling?.startIndex, reversal?.endIndex, ...formulaEnds].find(
    (index) => index !== undefined && countContentWords(utterance, index) >= 4
  )
  return { text: quoteSentence(utterance, startIndex), sources: [utterance] }
}

/** A decision with no formula, recognised by its form and its position in the discussion. */
function readConclusion({
  utterance,
  preceding,
  next,
  isLastWord,
}: Deliberation): DecisionStatement | undefined {
  if (utterance.isQuestion || !isConcise(utterance) || isHesitant(utterance)) return undefined
  const weight = sumWeights(
    [findAsserted(utterance, cues.DECISION_WORD_CUES), 1.5],
    [
      findAsserted(utterance, cues.CONCLUSION_CUES),
      matchesAny(utterance, cues.FINALITY_CUES) ? 2 : 1.5,
    ],
    [
      findAsserted(utterance, cues.COURSE_OF_ACTION_CUES),
      matchesAny(utterance, cues.COMMITMENT_CUES) ? 1.5 : 1,
    ],
    [
      [utterance, ...preceding.slice(0, 2)].some(
        (recent) => readTally(recent) ?? matchesAny(recent, cues.VOTE_CALL_CUES)
      ),
      1.5,
    ],
    [matchesAny(utterance, cues.SUMMING_UP_CUES), 0.5],
    [isLastWord, 1.5]
  )
  if (
    weight < MIN_DECISION_WEIGHT ||
    countSubjectWords(utterance) < (weight > MIN_DECISION_WEIGHT + 1 ? 2 : 3)
  )
    return undefined
  const hasVerbOfDeciding = findAsserted(
    utterance,
    cues.DECISION_WORD_CUES,
    cues.COURSE_OF_ACTION_CUES,
    cues.VOTE_CALL_CUES
  )
  const isVoid =
    !hasVerbOfDeciding ||
    matchesAny(
      utterance,
      CONDITION_CUES,
      HEDGE_CUES,
      RECALL_CUES,
      REPORT_CUES,
      COMPLETION_CUES,
      cues.OBJECTION_CUES,
      cues.MOTION_CUES
    )
  if (isVoid || isProcedural(utterance) || matchesAny(next, cues.OBJECTION_CUES)) return undefined
  const [call] = matchCues(utterance, cues.VOTE_CALL_CUES)
  const startIndex = call && countContentWords(utterance, call.endIndex) >= 3 ? call.endIndex : 0
  return { text: quoteSentence(utterance, startIndex), sources: [utterance] }
}

export function readDecision(deliberation: Deliberation): DecisionStatement | undefined {
  return readRuling(deliberation) ?? readAdoption(deliberation) ?? readConclusion(deliberation)
}
