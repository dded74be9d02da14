import { findCues, hasCue, type CueMatch } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { NEGATION_CUES } from '#src/pipeline/language/procedureCues.ts'
import {
  ADOPTION_CUES,
  CONSENT_CALL_CUES,
  FINALITY_CUES,
  MOTION_CUES,
  OBJECTION_CALL_CUES,
  PROPOSAL_CUES,
  VOTE_CALL_CUES,
} from './cues/decisions.ts'
import {
  CONDITION_CUES,
  DATED_CUES,
  HEDGE_CUES,
  NO_OBJECTION_CUES,
  RECALL_CUES,
  REPORT_CUES,
  RESUMPTION_CUES,
  VAGUENESS_CUES,
} from './cues/discourse.ts'
import { followsPunctuation, matchCues } from './matching.ts'
import type { Utterance } from './utterances.ts'

const MAX_CONCISE_WORD_COUNT = 26
const MIN_BALLOT_WORD_COUNT = 3
const MIN_QUESTION_WORD_COUNT = 4
const ANSWER_PATTERN = /^(لا [^يتن ]\S{2,}نا|no (we|i|let's|that's)('\w+)?)$/

/** How many words before a cue each kind of marker governs. */
const SCOPES: [RegExp, number][] = [
  [CONDITION_CUES, 16],
  [RECALL_CUES, 10],
  [REPORT_CUES, 5],
  [HEDGE_CUES, 3],
  [MOTION_CUES, 4],
  [PROPOSAL_CUES, 3],
]

/** «إذًا» (therefore) folds to «إذا» (if), so only the original spelling tells them apart. */
export function startsWithTherefore({ text, tokens }: Utterance): boolean {
  return /^ف?[إا]ذ(ًا|اً)/.test(text.slice(tokens[0]?.start))
}

/** False when the cue is asked, negated, conditional, hedged, proposed, reported or recalled. */
export function isAsserted(utterance: Utterance, { startIndex, endIndex }: CueMatch): boolean {
  const findPrecedingCue = (cues: RegExp) =>
    matchCues(utterance, cues).findLast((match) => match.endIndex <= startIndex)
  const finality = findPrecedingCue(FINALITY_CUES)
  // Without punctuation, a question or a call for votes runs on into the result.
  const call = [VOTE_CALL_CUES, OBJECTION_CALL_CUES, CONSENT_CALL_CUES]
    .map(findPrecedingCue)
    .find(Boolean)
  const turn = findPrecedingCue(RESUMPTION_CUES)
  const isResult =
    (turn && turn.startIndex >= (call?.endIndex ?? MIN_QUESTION_WORD_COUNT)) ||
    (call &&
      (startIndex - call.endIndex >= MIN_BALLOT_WORD_COUNT || findPrecedingCue(ADOPTION_CUES)))
  if (utterance.isQuestion && (!isResult || /[?؟]/.test(utterance.text))) return false
  const formula = (call && finality) ?? findPrecedingCue(NO_OBJECTION_CUES)
  const isTherefore =
    startsWithTherefore(utterance) || (startIndex === 1 && /^ف?ادا [نيت]/.test(utterance.folded))
  const scopeStart = formula?.endIndex ?? (isTherefore ? 1 : 0)
  const getPreceding = (count: number) =>
    slicePhrase(utterance, Math.max(scopeStart, startIndex - count), startIndex)

  // «لا» negates no verb in the perfect, and "no" no pronoun: there they answer the last speaker.
  const isAnswer = ANSWER_PATTERN.test(
    slicePhrase(utterance, Math.max(0, startIndex - 1), startIndex + 1).folded
  )
  const isNegated =
    !isAnswer &&
    !followsPunctuation(utterance, startIndex) &&
    finality?.endIndex !== startIndex &&
    (hasCue(getPreceding(1), NEGATION_CUES) ||
      (!utterance.tokens[startIndex]?.value.startsWith('ال') &&
        /^و?(ما|لم|لن|مش|مو|not|\S+n't|never|no(thing|body)\S*) /.test(getPreceding(2).folded) &&
        !/^و?(لحدي?|قبل|بعد|زي|متل|علي|حسب|ضوء) ما /.test(getPreceding(3).folded)) ||
      /n't (think|believe|say)/.test(getPreceding(4).folded))
  const following = slicePhrase(utterance, endIndex, endIndex + 5)
  const isRecalled =
    hasCue(following, DATED_CUES) ||
    findCues(following, RECALL_CUES).some((match) => match.startIndex <= 2)
  const isAboutMinutes = /محضر|minutes/.test(following.folded)
  return (
    !isNegated &&
    (!isRecalled || isAboutMinutes) &&
    !SCOPES.some(([cues, wordCount]) => hasCue(getPreceding(wordCount), cues))
  )
}

export function findAsserted(utterance: Utterance, ...cueSets: RegExp[]): CueMatch | undefined {
  for (const cues of cueSets) {
    const asserted = matchCues(utterance, cues).find((match) => isAsserted(utterance, match))
    if (asserted) return asserted
  }
  return undefined
}

/** Indirect signs count only in a short, firm sentence. In rambling speech they occur by chance. */
export function isConcise(utterance: Utterance): boolean {
  return utterance.tokens.length <= MAX_CONCISE_WORD_COUNT && !hasCue(utterance, VAGUENESS_CUES)
}

/** Several hesitations or restarts show a speaker who is thinking aloud. */
export function isHesitant({ text }: Utterance): boolean {
  return (text.match(/\b(u[hm]|erm|(\w+) \2)/gi)?.length ?? 0) >= 2
}
