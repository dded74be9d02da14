import { findCues, type CueMatch } from '#src/pipeline/language/cues.ts'
import { ATTENDANCE_CUES } from '#src/pipeline/language/procedureCues.ts'
import type { PersonCandidate } from '../candidates.ts'
import {
  MENTION_CUES,
  OFFICE_CUES,
  PROXY_CUES,
  SELF_INTRODUCTION_CUES,
  VOCATIVE_CUES,
} from './cues/meeting.ts'
import { listNames } from './matching.ts'
import type { Utterance } from './utterances.ts'

type Status = PersonCandidate['status']

/** A run of names joined only by conjunctions. */
interface NameList {
  tokenIndexes: number[]
  leadingStatus?: Status
  trailingStatus?: Status
}

function listStatusCues(utterance: Utterance): (CueMatch & { status: Status })[] {
  const matches = ATTENDANCE_CUES.flatMap(([status, cues]) =>
    findCues(utterance, cues).map((match) => ({ ...match, status }))
  )
  return matches.filter(
    (match, position) =>
      !matches
        .slice(0, position)
        .some((other) => other.startIndex < match.endIndex && match.startIndex < other.endIndex)
  )
}

/** Gives each name the status of the cue that governs it, before or after its list. */
function assignStatuses(utterance: Utterance): Map<number, Status> {
  const { tokens } = utterance
  const lists: NameList[] = []
  tokens.forEach((token, index) => {
    if (!token.name) return
    const list = lists.at(-1)
    const gap = tokens.slice((list?.tokenIndexes.at(-1) ?? 0) + 1, index)
    if (list && gap.every(({ value }) => /^(و|and)$/.test(value))) list.tokenIndexes.push(index)
    else lists.push({ tokenIndexes: [index] })
  })

  for (const { startIndex, status } of listStatusCues(utterance)) {
    const previous = lists.findLast((list) => (list.tokenIndexes[0] ?? 0) <= startIndex)
    const next = lists.find((list) => (list.tokenIndexes[0] ?? 0) > startIndex)
    const hasConjunction = (start = 0, end = 0) =>
      tokens
        .slice(start + 1, end + 1)
        .some(({ value }) => /^(و(?!يانا|كيل|زار)|and$|but$|plus$)/.test(value))
    const opensClause = hasConjunction(previous?.tokenIndexes.at(-1), startIndex)
    const governsNext =
      !previous ||
      opensClause ||
      (!hasConjunction(startIndex, next?.tokenIndexes[0]) &&
        tokens[(next?.tokenIndexes[0] ?? 0) - 1]?.value === 'from')
    if (next && governsNext) next.leadingStatus ??= status
    else if (previous) previous.trailingStatus ??= status
  }

  const statuses = new Map<number, Status>()
  for (const { tokenIndexes, leadingStatus, trailingStatus } of lists) {
    for (const index of tokenIndexes) {
      // In "we have A, B and C online", the second cue describes only the last name.
      const takesTrailing =
        !leadingStatus || (index === tokenIndexes.at(-1) && trailingStatus !== 'present')
      statuses.set(
        index,
        (takesTrailing ? trailingStatus : undefined) ?? leadingStatus ?? 'present'
      )
    }
  }
  return statuses
}

export function findPeople(utterances: readonly Utterance[]): PersonCandidate[] {
  return utterances.flatMap((utterance) => {
    if (!utterance.folded.includes('@')) return []
    const statuses = utterance.isRollCall ? assignStatuses(utterance) : undefined
    return utterance.tokens.flatMap(({ name, start, end }, index): PersonCandidate[] => {
      if (!name) return []
      const isIn = (cues: RegExp) =>
        findCues(utterance, cues).some(
          (match) => match.startIndex <= index && index < match.endIndex
        )
      const isIntroduced = utterance.isRollCall || isIn(SELF_INTRODUCTION_CUES)
      const office = (['chair', 'secretary'] as const).find((key) => isIn(OFFICE_CUES[key]))
      const isAttending = isIntroduced ? !isIn(MENTION_CUES) : isIn(VOCATIVE_CUES)
      if (!isAttending) return []
      const status = isIn(PROXY_CUES) ? 'present' : (statuses?.get(index) ?? 'present')
      const proxy = findCues(utterance, PROXY_CUES).find((match) => match.startIndex > index)
      const proxyName = proxy && status === 'excused' ? listNames(utterance, proxy)[0] : undefined
      const titledName = utterance.text.slice(start, end)
      return [
        { name, titledName, status, office, proxyName, segmentIndexes: utterance.segmentIndexes },
      ]
    })
  })
}
