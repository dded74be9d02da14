import { NEGATION_CUES } from '#src/pipeline/language/procedureCues.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import {
  countSubjectWords,
  isProcedural,
  type DecisionStatement,
  type Deliberation,
} from './deliberation.ts'
import { countContentWords, matchCues, matchesAny } from './matching.ts'
import { findAsserted, isConcise, isHesitant } from './modality.ts'
import { quoteSentence } from './quote.ts'
import type { Utterance } from './utterances.ts'

/** How many utterances back each kind of antecedent may be. */
const PROPOSAL_DISTANCE = 5
const ADJACENT_DISTANCE = 3
const MAX_PROPOSAL_WORD_COUNT = 30

function isAssent(utterance: Utterance): boolean {
  if (findAsserted(utterance, cues.ASSENT_CUES)) return true
  const isUnreserved =
    utterance.stems.size <= 3 && !matchesAny(utterance, NEGATION_CUES, cues.RESERVATION_CUES)
  return isUnreserved && findAsserted(utterance, cues.PRAISE_CUES) !== undefined
}

/** The nearest proposal that nobody turned down. The firmer the adoption, the wider the search. */
function findProposal(
  adoption: Utterance,
  preceding: readonly Utterance[],
  { isFormal, isAdopted, isClosing }: Record<'isFormal' | 'isAdopted' | 'isClosing', boolean>
): Utterance | undefined {
  const statements: Utterance[] = []
  let isContested = false
  for (const [distance, earlier] of preceding.entries()) {
    const isDoubt =
      !isAdopted &&
      matchesAny(earlier, NEGATION_CUES) &&
      !matchesAny(earlier, cues.PROPOSAL_CUES, cues.COURSE_OF_ACTION_CUES)
    if (isDoubt || matchesAny(earlier, cues.OBJECTION_CUES)) {
      // A vote can carry a motion over an objection. A nod cannot.
      isContested ||= earlier.segmentIndexes[0] !== adoption.segmentIndexes[0]
      if (isContested && !isFormal) break
      continue
    }
    const isTopic = matchesAny(earlier, TOPIC_CUES)
    const wordCount =
      earlier.tokens.length > MAX_PROPOSAL_WORD_COUNT ? 0 : countSubjectWords(earlier)
    const isNear = distance < (isAdopted ? PROPOSAL_DISTANCE : 2)
    if (wordCount >= 2 && (isFormal || isNear) && matchesAny(earlier, cues.MOTION_CUES))
      return earlier
    if (isTopic)
      return statements[0] ?? (isFormal && isNear && wordCount >= 2 ? earlier : undefined)
    if (isContested || wordCount < 2 || !isNear || isProcedural(earlier)) continue
    // An answer to "what do you think?" is the proposal, and the question is not.
    const isAnswered =
      earlier.isQuestion &&
      statements.some(({ stems }) => countSharedStems(stems, adoption.stems) > 0)
    if (!isAnswered && matchesAny(earlier, cues.PROPOSAL_CUES)) return earlier
    if (
      !isClosing ||
      distance >= ADJACENT_DISTANCE ||
      earlier.isQuestion ||
      !isConcise(earlier) ||
      isHesitant(earlier)
    )
      continue
    if (findAsserted(earlier, cues.COURSE_OF_ACTION_CUES)) return earlier
    // A plain statement is the proposal only when the adoption echoes it or directly answers it.
    const isDirect = preceding.slice(0, distance).every((reply) => countSubjectWords(reply) <= 1)
    const isEchoed = countSharedStems(earlier.stems, adoption.stems) > 0
    if (
      isAdopted &&
      wordCount >= 3 &&
      (isEchoed ||
        (isDirect &&
          countSubjectWords(adoption) <= 1 &&
          !matchesAny(earlier, NEGATION_CUES, cues.DESCRIPTION_CUES)))
    )
      statements.push(earlier)
  }
  return (
    statements.find(({ stems }) => countSharedStems(stems, adoption.stems) > 0) ?? statements[0]
  )
}

/** "Agreed" after a proposal. The proposal supplies the wording. */
export function readAdoption({
  utterance,
  preceding,
  next,
  isLastWord,
}: Deliberation): DecisionStatement | undefined {
  const isFormal = findAsserted(utterance, cues.RULING_CUES, cues.CLOSURE_CUES) !== undefined
  const isUnopposed =
    matchesAny(preceding[0], cues.OBJECTION_CALL_CUES) && matchesAny(utterance, cues.NONE_CUES)
  const isAdopted =
    isFormal || isUnopposed || findAsserted(utterance, cues.ADOPTION_CUES) !== undefined
  if (!isAdopted && !(isLastWord && isAssent(utterance))) return undefined
  if (!isConcise(utterance) || (!isAdopted && matchesAny(utterance, cues.OBJECTION_CUES)))
    return undefined

  const isClosing =
    isFormal ||
    isUnopposed ||
    matchesAny(utterance, cues.OBJECTION_CALL_CUES) ||
    isLastWord ||
    matchesAny(next, cues.ADOPTION_CUES)
  const proposal = findProposal(utterance, preceding, { isFormal, isAdopted, isClosing })
  // «نعمل حملة مشتركة، الكل موافق» holds the proposal as well as its adoption.
  const isSelfContained =
    isAdopted &&
    !isHesitant(utterance) &&
    !matchesAny(utterance, cues.OBJECTION_CUES) &&
    countSubjectWords(utterance) >= 3 &&
    findAsserted(utterance, cues.COURSE_OF_ACTION_CUES)
  if (isSelfContained && !matchesAny(proposal, cues.MOTION_CUES, cues.PROPOSAL_CUES))
    return { text: quoteSentence(utterance), sources: [utterance] }
  if (!proposal) return undefined

  const [cue] = [cues.MOTION_CUES, TOPIC_CUES, cues.PROPOSAL_CUES].flatMap((leadCues) =>
    matchCues(proposal, leadCues)
  )
  const isLeadIn =
    cue &&
    countContentWords(proposal, 0, cue.startIndex) <= 1 &&
    countContentWords(proposal, cue.endIndex) >= 2
  const wording = quoteSentence(proposal, isLeadIn ? cue.endIndex : 0)
  // A topic's title, or a proposal that was refused, does not say the outcome by itself.
  const needsOutcome =
    findAsserted(utterance, cues.REJECTION_CUES) ?? matchesAny(proposal, TOPIC_CUES)
  return {
    text: needsOutcome ? `${wording} ${quoteSentence(utterance)}` : wording,
    sources: [proposal, utterance],
  }
}
