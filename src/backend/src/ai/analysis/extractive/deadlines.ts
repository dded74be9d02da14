import { hasCue } from '#src/pipeline/language/cues.ts'
import { mayHoldDate } from '#src/pipeline/language/dateSymbols.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { findSpokenDates, type SpokenDate } from '#src/pipeline/language/spokenDates.ts'
import { findSpokenTimes } from '#src/pipeline/language/spokenTimes.ts'
import {
  DEADLINE_LEAD_CUES,
  DEADLINE_TAIL_CUES,
  EVENT_DATE_CUES,
  EXCLUDED_DATE_CUES,
  MEETING_LIMIT_CUES,
  TIME_LIMIT_CUES,
} from './cues/deadlines.ts'
import { NEXT_MEETING_CUES } from './cues/meeting.ts'
import { containsName, countContentWords, matchCues } from './matching.ts'
import { findTrailingIndex } from './quote.ts'
import type { Utterance } from './utterances.ts'

export interface Deadline {
  /** The date as spoken, followed by any time of day. */
  spokenDate: string
  isResolved: boolean
  isToday: boolean
  /** How firmly the words set a time limit: from a bare weekday, which may be past, to "by" a date. */
  weight: number
  hasTime?: boolean
  /** The date's first token. Absent when only a time of day is spoken. */
  startIndex?: number
  /** The date may belong to another task or to the next meeting, which run-on speech does not separate. */
  isAmbiguous?: boolean
  /** Where the utterance can be cut to leave out a deadline that ends it. */
  cutIndex?: number
}

interface DateMention {
  startIndex: number
  resolvedDate?: string
}

function scoreDate({ isBareWeekday, isSpecific }: SpokenDate, isToday: boolean): number {
  if (isToday) return 0
  return isSpecific && !isBareWeekday ? 1.5 : 0.5
}

function isAmbiguousDate(utterance: Utterance, date: DateMention, dates: DateMention[]): boolean {
  const followsMeetingCue = matchCues(utterance, NEXT_MEETING_CUES).some(
    ({ startIndex }) =>
      startIndex < date.startIndex &&
      !hasCue(slicePhrase(utterance, startIndex - 2, startIndex + 1), MEETING_LIMIT_CUES)
  )
  const isSeparatedByName = ({ startIndex }: DateMention) =>
    containsName(
      slicePhrase(
        utterance,
        Math.min(startIndex, date.startIndex),
        Math.max(startIndex, date.startIndex)
      )
    )
  return (
    followsMeetingCue ||
    dates.some(
      (other) =>
        other.resolvedDate && other.resolvedDate !== date.resolvedDate && isSeparatedByName(other)
    )
  )
}

/** Of several dates, one after "by" or «قبل» wins, and then the last, which corrects the others. */
function readDeadline(utterance: Utterance, meetingDate: string): Deadline | undefined {
  const { tokens } = utterance
  const offset = tokens[0]?.start ?? 0
  const text = utterance.text.slice(offset, tokens.at(-1)?.end)
  const deadlines = (mayHoldDate(utterance) ? findSpokenDates(text) : [])
    .filter((date) => !date.isPast && (date.resolve(meetingDate) ?? meetingDate) >= meetingDate)
    .flatMap((date) => {
      const startIndex = tokens.findIndex((token) => token.end > offset + date.start)
      const endIndex = tokens.findLastIndex((token) => token.start < offset + date.end) + 1
      const resolvedDate = date.resolve(meetingDate)
      const isLimit = hasCue(slicePhrase(utterance, startIndex - 3, endIndex + 2), TIME_LIMIT_CUES)
      const lead = slicePhrase(utterance, startIndex - 8, startIndex)
      if (hasCue(lead, EXCLUDED_DATE_CUES) || (!isLimit && hasCue(lead, EVENT_DATE_CUES))) return []
      const isLast =
        countContentWords(utterance, endIndex, findTrailingIndex(utterance, DEADLINE_TAIL_CUES)) ===
        0
      return {
        startIndex,
        resolvedDate,
        spokenDate: text.slice(date.start, date.end),
        isResolved: resolvedDate !== undefined,
        isToday: resolvedDate === meetingDate,
        weight: isLimit ? 2 : scoreDate(date, resolvedDate === meetingDate),
        cutIndex:
          resolvedDate && isLast
            ? findTrailingIndex(slicePhrase(utterance, 0, startIndex), DEADLINE_LEAD_CUES)
            : undefined,
        rank:
          (date.isSpecific ? 4 : 0) + (resolvedDate === meetingDate ? 0 : 2) + (isLimit ? 1 : 0),
      }
    })
  const best = deadlines.sort((first, second) => first.rank - second.rank).at(-1)
  const deadline = best && { ...best, isAmbiguous: isAmbiguousDate(utterance, best, deadlines) }
  const time =
    deadline || hasCue(utterance, TIME_LIMIT_CUES) ? findSpokenTimes(text).at(-1) : undefined
  if (!time) return deadline
  return {
    isResolved: false,
    isToday: true,
    weight: 0,
    ...deadline,
    hasTime: true,
    spokenDate: `${deadline?.spokenDate ?? ''} at ${time}`,
  }
}

/** Several rules ask about each utterance, which belongs to one meeting and so to one date. */
const deadlinesByUtterance = new WeakMap<Utterance, Deadline | undefined>()

export function findDeadline(utterance: Utterance, meetingDate: string): Deadline | undefined {
  if (!deadlinesByUtterance.has(utterance))
    deadlinesByUtterance.set(utterance, readDeadline(utterance, meetingDate))
  return deadlinesByUtterance.get(utterance)
}
