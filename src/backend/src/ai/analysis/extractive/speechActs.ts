import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { NEGATION_CUES, VOTE_RESULT_CUES } from '#src/pipeline/language/procedureCues.ts'
import { collectStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import { HOUSEKEEPING_CUES } from './cues/discourse.ts'
import { NEXT_MEETING_CUES, TOPIC_CUES, TRANSITION_CUES } from './cues/meeting.ts'
import { RETRACTION_CUES } from './cues/nonDecisions.ts'
import { readTally } from './findVote.ts'
import {
  countWordsOutside,
  matchCues,
  matchesAny,
  memoizeByUtterance,
  omitCues,
} from './matching.ts'
import { findAsserted, isConcise } from './modality.ts'
import type { Utterance } from './utterances.ts'

const MAX_REFERENCE_WORD_COUNT = 3
const DEFINITE_OBJECT =
  /^(علي |on )?((ب?ال)(?!اجماع|اغلبيه|اقتراح|مقترح|كلام|قرار)|(the|to) (?!motion|proposal))/

export const CALL_CUES = [cues.OBJECTION_CALL_CUES, cues.CONSENT_CALL_CUES, cues.VOTE_CALL_CUES]
const FORMULA_CUES = [
  cues.RULING_CUES,
  cues.CLOSURE_CUES,
  cues.ADOPTION_CUES,
  cues.ASSENT_CUES,
  cues.PRAISE_CUES,
  cues.REVERSAL_CUES,
  RETRACTION_CUES,
  cues.SECOND_THOUGHT_CUES,
  cues.ANNOUNCEMENT_CUES,
  ...CALL_CUES,
  cues.REFERENCE_CUES,
  cues.BALLOT_CUES,
  ...VOTE_RESULT_CUES.map(([, resultCues]) => resultCues),
]
const WORDING_CUES = [
  cues.BODY_ACTION_CUES,
  cues.CHOICE_CUES,
  cues.CONCLUSION_CUES,
  cues.DECIDING_VERB_CUES,
  cues.DECISION_WORD_CUES,
  cues.DIRECTIVE_CUES,
  cues.IMPERSONAL_CUES,
  cues.JOINT_ACTION_CUES,
  cues.MOTION_CUES,
  cues.NEW_STATE_CUES,
  cues.POLICY_CUES,
  cues.PROPOSAL_CUES,
  HOUSEKEEPING_CUES,
  NEXT_MEETING_CUES,
  TOPIC_CUES,
  TRANSITION_CUES,
]

/**
 * Fills the cache of `matchCues` with the cues that nearly every utterance is tested for. Running
 * one large expression on all utterances is faster than alternating expressions.
 */
export function cacheCommonMatches(utterances: readonly Utterance[]): void {
  for (const cueSet of [...FORMULA_CUES, ...WORDING_CUES]) {
    for (const utterance of utterances) matchCues(utterance, cueSet)
  }
}

/** The content words that say what was decided, as opposed to that it was decided. */
export const countSubjectWords = memoizeByUtterance((utterance) => {
  const isTally =
    readTally(utterance) && !matchesAny(utterance, cues.RULING_CUES, cues.CLOSURE_CUES)
  return isTally ? 0 : countWordsOutside(utterance, ...FORMULA_CUES)
})

export function collectSubjectStems(utterance: Utterance): Set<string> {
  return collectStems(omitCues(utterance, ...FORMULA_CUES))
}

export const hasFormula = memoizeByUtterance(
  (utterance) =>
    findAsserted(utterance, cues.RULING_CUES) !== undefined ||
    (findAsserted(utterance, cues.CLOSURE_CUES, cues.ADOPTION_CUES, cues.CHOICE_CUES) !==
      undefined &&
      isConcise(utterance))
)

export function isAssent(utterance: Utterance): boolean {
  if (findAsserted(utterance, cues.ASSENT_CUES, cues.DECISION_WORD_CUES)) return true
  return (
    findAsserted(utterance, cues.PRAISE_CUES) !== undefined &&
    !matchesAny(utterance, NEGATION_CUES, cues.RESERVATION_CUES)
  )
}

export function isProposed(utterance: Utterance): boolean {
  return (
    matchesAny(utterance, cues.MOTION_CUES, cues.PROPOSAL_CUES, cues.DIRECTIVE_CUES) &&
    !refersBack(utterance)
  )
}

export function statesCourseOfAction(utterance: Utterance): boolean {
  return (
    isProposed(utterance) ||
    matchesAny(utterance, cues.JOINT_ACTION_CUES) ||
    (matchesAny(utterance, cues.NEW_STATE_CUES) && !matchesAny(utterance, cues.DESCRIPTION_CUES))
  )
}

export function hasVerb(utterance: Utterance): boolean {
  return (
    statesCourseOfAction(utterance) ||
    matchesAny(utterance, cues.IMPERSONAL_CUES, cues.DECISION_WORD_CUES)
  )
}

/** «الغرفة قررت», where the meeting's `opening` words say that «غرفة الطوارئ» is meeting. */
export function hasBodyAsSubject(utterance: Utterance, opening: string): boolean {
  if (findAsserted(utterance, cues.BODY_ACTION_CUES)) return true
  const verb = findAsserted(utterance, cues.DECIDING_VERB_CUES)
  return (verb ? [verb.startIndex - 1, verb.endIndex] : []).some((index) => {
    const [, noun] = /^و?ال(.{3,})/.exec(utterance.tokens[index]?.value ?? '') ?? []
    return noun !== undefined && ` ${opening} `.includes(` ${noun} `)
  })
}

export const isRetraction = memoizeByUtterance(
  (utterance) =>
    findAsserted(utterance, cues.REVERSAL_CUES) !== undefined ||
    (!utterance.isQuestion && matchesAny(utterance, RETRACTION_CUES))
)

export const isConcluding = memoizeByUtterance(
  (utterance) =>
    !utterance.isQuestion &&
    (hasFormula(utterance) ||
      matchesAny(utterance, cues.CONCLUSION_CUES) ||
      findAsserted(utterance, cues.DECISION_WORD_CUES) !== undefined)
)

/** A call for votes, consent or objections. */
export function isCall(utterance: Utterance): boolean {
  return matchesAny(utterance, ...CALL_CUES)
}

/** A formula or a vote that does not say what it decides. */
export function refersBack(reply: Utterance): boolean {
  const maxWordCount = matchesAny(reply, cues.REFERENCE_CUES) ? MAX_REFERENCE_WORD_COUNT : 1
  return (hasFormula(reply) || isCall(reply)) && countSubjectWords(reply) <= maxWordCount
}

/** One word or a name is subject enough when it is the object of a formula, as in «هنمشي بالأخضر». */
export function hasSubject(utterance: Utterance): boolean {
  const wordCount = countSubjectWords(utterance)
  if (wordCount > 1 || (wordCount === 1 && matchesAny(utterance, cues.CHOICE_CUES))) return true
  const hasObject = (formulaCues: RegExp, pattern: RegExp) =>
    matchCues(utterance, formulaCues).some(({ endIndex }) =>
      pattern.test(slicePhrase(utterance, endIndex).folded)
    )
  return (
    hasObject(cues.RULING_CUES, /^((\S+ )?(علي|on) )?@/) ||
    (wordCount === 1 &&
      utterance.body.folded.startsWith('the ') &&
      !matchesAny(utterance, cues.REFERENCE_CUES) &&
      matchesAny(utterance, cues.CLOSURE_CUES)) ||
    (wordCount === 1 && hasObject(cues.CLOSURE_CUES, DEFINITE_OBJECT))
  )
}
