import type { Vote } from '@tadween/domain/minutes/schema.ts'
import { findCues, hasCue } from '#src/pipeline/language/cues.ts'
import { createPhrase } from '#src/pipeline/language/phrase.ts'
import { NEGATION_CUES, VOTE_RESULT_CUES } from '#src/pipeline/language/procedureCues.ts'
import { collapseNumbers } from '#src/pipeline/language/spokenNumbers.ts'
import { VOTE_COUNT_CUES } from './cues/decisions.ts'
import { isAsserted } from './modality.ts'
import type { Utterance } from './utterances.ts'

const COUNT_KEYS = ['forCount', 'againstCount', 'abstainCount'] as const
const UNIT_PATTERN =
  /^(و|[وب]?(صوتا?|اصوات|عضوا?|اعضا|سهما?|اسهم)|فيه?|يوجد|احد|votes?|members?|shares?)$/

/** Reads "four for, one against" or «الموافقون أربعة والمعارضون واحد». One count alone is no tally. */
export function readTally(utterance: Utterance): Vote | undefined {
  if (
    !hasCue(utterance, VOTE_COUNT_CUES.againstCount) &&
    !hasCue(utterance, VOTE_COUNT_CUES.abstainCount)
  )
    return undefined
  const phrase = createPhrase(
    collapseNumbers(utterance).tokens.filter(({ value }) => !UNIT_PATTERN.test(value))
  )
  const readCount = (index: number) => {
    const { value = '', number } = phrase.tokens[index] ?? {}
    if (/^(%|percent|per|بالم[يا]+ه)$/.test(phrase.tokens[index + 1]?.value ?? '')) return undefined
    return number ?? (value === 'none' || hasCue({ folded: value }, NEGATION_CUES) ? 0 : undefined)
  }
  const [before = [], after = []] = [true, false].map((isCountFirst) =>
    COUNT_KEYS.flatMap((key) =>
      findCues(phrase, VOTE_COUNT_CUES[key])
        .flatMap(
          ({ startIndex, endIndex }) => readCount(isCountFirst ? startIndex - 1 : endIndex) ?? []
        )
        .slice(0, 1)
        .map((count) => [key, count] as const)
    )
  )
  const [, forCount, againstCount] = /(\d+) مقابل (\d+)/.exec(phrase.folded) ?? []
  if (forCount && /صوت|اصوات|غلبيه/.test(utterance.folded)) {
    return {
      ...Object.fromEntries(after),
      forCount: Number(forCount),
      againstCount: Number(againstCount),
    }
  }
  const counts = after.length > before.length ? after : before
  return counts.length >= 2 && counts.some(([, count]) => count > 0)
    ? Object.fromEntries(counts)
    : undefined
}

/** Combines the tally and the result that `utterances` state. Nothing is inferred from silence. */
export function findVote(utterances: readonly Utterance[]): { vote?: Vote; sources: Utterance[] } {
  let vote: Vote | undefined
  const sources = utterances.filter((utterance) => {
    const [result] =
      VOTE_RESULT_CUES.find(([, cues]) =>
        findCues(utterance, cues).some((match) => isAsserted(utterance, match))
      ) ?? []
    const tally = readTally(utterance)
    if (result || tally) vote = { ...tally, ...vote, result: vote?.result ?? result }
    return result ?? tally
  })
  return { vote, sources }
}
