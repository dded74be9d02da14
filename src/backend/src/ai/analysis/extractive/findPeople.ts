import { findCues, hasCue, type CueMatch } from '#src/pipeline/language/cues.ts'
import { isGivenName } from '#src/pipeline/language/givenNames.ts'
import { isNamedSpeaker } from '#src/pipeline/language/names.ts'
import { isArabic, slicePhrase } from '#src/pipeline/language/phrase.ts'
import { ATTENDANCE_CUES } from '#src/pipeline/language/procedureCues.ts'
import type { PersonCandidate } from '../candidates.ts'
import {
  MENTION_CUES,
  OFFICE_CUES,
  PROXY_CUES,
  SELF_INTRODUCTION_CUES,
  VOCATIVE_CUES,
} from './cues/meeting.ts'
import { PLURAL_CUES, POSSESSIVE_CUES, WELCOME_CUES } from './cues/names.ts'
import { containsName, listNames } from './matching.ts'
import type { Utterance } from './utterances.ts'

type Status = PersonCandidate['status']

/** «أبو خالد» is usually a form of address for someone whom the roll call lists by name. */
const TEKNONYM = /^([أا]?بو|[أا]م) /

/** A run of names joined only by conjunctions. */
interface NameList {
  tokenIndexes: number[]
  leadingStatus?: Status
  trailingStatus?: Status
  /** The trailing cue agrees with several subjects. */
  isPlural?: boolean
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

  for (const { startIndex, endIndex, status } of listStatusCues(utterance)) {
    const previous = lists.findLast((list) => (list.tokenIndexes[0] ?? 0) <= startIndex)
    const next = lists.find((list) => (list.tokenIndexes[0] ?? 0) > startIndex)
    const hasConjunction = (start = 0, end = 0) =>
      tokens
        .slice(start + 1, end + 1)
        .some(({ value }) => /^(و(?!يانا|كيل|زار)|فيما$|بينما$|and$|but$|plus$|while$)/.test(value))
    const opensClause = hasConjunction(previous?.tokenIndexes.at(-1), startIndex)
    const governsNext =
      !previous ||
      opensClause ||
      (!hasConjunction(startIndex, next?.tokenIndexes[0]) &&
        tokens[(next?.tokenIndexes[0] ?? 0) - 1]?.value === 'from')
    if (next && governsNext) next.leadingStatus ??= status
    else if (previous && !previous.trailingStatus) {
      const predicate = slicePhrase(utterance, (previous.tokenIndexes.at(-1) ?? 0) + 1, endIndex)
      previous.trailingStatus = status
      previous.isPlural = hasCue(predicate, PLURAL_CUES)
    }
  }

  const statuses = new Map<number, Status>()
  for (const { tokenIndexes, leadingStatus, trailingStatus, isPlural } of lists) {
    for (const index of tokenIndexes) {
      // In "we have A, B and C online", the second cue describes only the last name.
      const takesTrailing =
        (!leadingStatus && isPlural) ||
        (index === tokenIndexes.at(-1) && trailingStatus !== 'present')
      statuses.set(
        index,
        (takesTrailing ? trailingStatus : undefined) ?? leadingStatus ?? 'present'
      )
    }
  }
  return statuses
}

/** "Mr Pugh" is the Graham Pugh who speaks or is listed, while "James" is not Sarah James. */
function mergeSurnames(people: PersonCandidate[], speakers: string[]): PersonCandidate[] {
  const fullNames = [...new Set([...speakers, ...people.map(({ name }) => name)])]
  return people.flatMap((person) => {
    const isSurname = person.titledName !== person.name || !isGivenName(person.name.toLowerCase())
    if (isArabic(person.name) || !isSurname) return person
    const matchingNames = fullNames.filter((name) =>
      name.toLowerCase().endsWith(` ${person.name.toLowerCase()}`)
    )
    const [name] = matchingNames
    if (!name || matchingNames.length > 1) return person
    if (speakers.includes(name)) return { ...person, name, titledName: name }
    return person.status === 'present' ? [] : person
  })
}

export function findPeople(utterances: readonly Utterance[]): PersonCandidate[] {
  const hasRollCall = utterances.some(
    (utterance) => utterance.isRollCall && listNames(utterance).length > 1
  )
  const people = utterances.flatMap((utterance) => {
    if (!containsName(utterance)) return []
    const statuses = utterance.isRollCall ? assignStatuses(utterance) : undefined
    return utterance.tokens.flatMap(({ name, start, end }, index): PersonCandidate[] => {
      if (!name) return []
      const isIn = (cues: RegExp) =>
        findCues(utterance, cues).some(
          (match) => match.startIndex <= index && index < match.endIndex
        )
      const isIntroduced = utterance.isRollCall || isIn(SELF_INTRODUCTION_CUES)
      const office = (['chair', 'secretary'] as const).find((key) => isIn(OFFICE_CUES[key]))
      const isAttending = isIntroduced
        ? !isIn(MENTION_CUES) || isIn(WELCOME_CUES)
        : isIn(VOCATIVE_CUES) && !(hasRollCall && TEKNONYM.test(name))
      if (!isAttending || isIn(POSSESSIVE_CUES)) return []
      const status = isIn(PROXY_CUES) ? 'present' : (statuses?.get(index) ?? 'present')
      const proxy = findCues(utterance, PROXY_CUES).find((match) => match.startIndex > index)
      const proxyName = proxy && status === 'excused' ? listNames(utterance, proxy)[0] : undefined
      const titledName = utterance.text.slice(start, end)
      return [
        { name, titledName, status, office, proxyName, segmentIndexes: utterance.segmentIndexes },
      ]
    })
  })
  return mergeSurnames(
    people,
    [...new Set(utterances.map(({ speaker }) => speaker))].filter(isNamedSpeaker)
  )
}
