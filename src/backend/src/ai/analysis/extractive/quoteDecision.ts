import * as cues from './cues/decisions.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import type { Deliberation } from './deliberation.ts'
import { countContentWords, matchCues, matchesAny } from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteSentence, quoteWords } from './quote.ts'
import { CALL_CUES, hasFormula } from './speechActs.ts'
import type { Utterance } from './utterances.ts'

const MIN_QUOTED_WORD_COUNT = 3

/** Leaves out what precedes the ruling, and a leading proposal, vote call or formula. */
function findStartIndex(statement: Utterance): number | undefined {
  const leavesSubject = (index?: number) =>
    index !== undefined && countContentWords(statement, index) >= MIN_QUOTED_WORD_COUNT
  const [reversal] = matchCues(statement, cues.REVERSAL_CUES)
  const formulaIndex = [
    findAsserted(statement, cues.RULING_CUES)?.startIndex,
    // The words after a bare «انسوا» are the withdrawn choice, which must not be quoted without it.
    reversal &&
      (reversal.endIndex - reversal.startIndex > 1 ? reversal.endIndex : reversal.startIndex),
    ...[cues.ADOPTION_CUES, cues.VOTE_CALL_CUES]
      .map((formulaCues) => matchCues(statement, formulaCues)[0]?.endIndex)
      .filter((index = 0) => !/^(for|to|with)$/.test(statement.tokens[index]?.value ?? '')),
  ].find(leavesSubject)
  if (hasFormula(statement)) return formulaIndex
  const leadIn = [cues.MOTION_CUES, TOPIC_CUES, cues.PROPOSAL_CUES]
    .flatMap((leadCues) => matchCues(statement, leadCues))
    .find(
      ({ startIndex, endIndex }) =>
        countContentWords(statement, 0, startIndex) <= 1 &&
        countContentWords(statement, endIndex) >= 2
    )
  return leadIn?.endIndex ?? formulaIndex
}

export function quoteDecision({ statement, complement, adoption }: Deliberation) {
  const startIndex = findStartIndex(statement)
  const endIndex = CALL_CUES.flatMap((callCues) => matchCues(statement, callCues)).find(
    (call) => countContentWords(statement, startIndex, call.startIndex) >= MIN_QUOTED_WORD_COUNT
  )?.startIndex
  const wording = complement
    ? `${quoteWords(statement, startIndex)} ${complement.text.slice(0, complement.tokens.at(-1)?.end).trim()}.`
    : quoteSentence(statement, startIndex, endIndex)
  // A topic's title, a question or a refused motion does not say the outcome by itself.
  const needsOutcome =
    adoption &&
    (findAsserted(adoption, cues.REJECTION_CUES) ??
      (matchesAny(statement, TOPIC_CUES) || /[?؟]$/.test(wording)))
  return {
    text: needsOutcome ? `${wording} ${quoteSentence(adoption)}` : wording,
    sources: [statement, complement, adoption].filter((source) => source !== undefined),
  }
}
