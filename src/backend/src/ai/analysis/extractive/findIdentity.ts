import { findCues } from '#src/pipeline/language/cues.ts'
import type { FollowUpCandidate, TextCandidate } from '../candidates.ts'
import { OBJECTION_CUES } from './cues/decisions.ts'
import {
  CONVENING_CUES,
  NEXT_MEETING_CUES,
  TITLE_CUES,
  TITLE_END_CUES,
  VENUE_CUES,
} from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import { hasDeadline } from './exchange.ts'
import { countContentWords, followsPunctuation, matchesAny } from './matching.ts'
import { isAsserted } from './modality.ts'
import { quoteWords } from './quote.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

const OPENING_UTTERANCE_COUNT = 15
const CLOSING_UTTERANCE_COUNT = 7
const MAX_IMPLIED_WORD_COUNT = 10
/** "Before the next meeting" is a deadline, and «نؤجله للجلسة القادمة» a deferral. */
const REFERRING_WORD = /^(before|by|until|till|at|to|for|قبل|حتي|الي|في|لحد)$/

function quoteVenue(utterance: Utterance): string | undefined {
  const [match] = findCues(utterance, VENUE_CUES)
  if (!match) return undefined
  const venue = quoteWords(utterance, match.startIndex, match.endIndex)
    .replace(/^(in|at) |^[وبف](?=ال|قاع|غرف|م)/i, '')
    .replace(/ (الساع[ةه]|اليوم|الحضور).*/, '')
  return /^(the room|the office|ال\S+)$/i.test(venue) || !venue.includes(' ') ? undefined : venue
}

export function findVenues(utterances: readonly Utterance[], meetingDate: string): TextCandidate[] {
  return utterances.slice(0, OPENING_UTTERANCE_COUNT).flatMap((utterance) => {
    const isConvening =
      matchesAny(utterance, CONVENING_CUES, TITLE_CUES) && !hasDeadline(utterance, meetingDate)
    const text = isConvening && quoteVenue(utterance)
    return text ? { text, segmentIndexes: utterance.segmentIndexes } : []
  })
}

export function findTitles(utterances: readonly Utterance[]): TextCandidate[] {
  return utterances.slice(0, OPENING_UTTERANCE_COUNT).flatMap((utterance) => {
    const [cue] = findCues(utterance, TITLE_CUES)
    if (!cue) return []
    const endIndexes = [
      ...findCues(utterance, TITLE_END_CUES).map((match) => match.startIndex),
      ...utterance.tokens.flatMap((_, index) =>
        followsPunctuation(utterance, index) ? index : []
      ),
    ]
    const endIndex = Math.min(
      utterance.tokens.length,
      ...endIndexes.filter((index) => index >= cue.endIndex)
    )
    if (countContentWords(utterance, cue.endIndex - 1, endIndex) < 2) return []
    return {
      text: quoteWords(utterance, cue.endIndex - 1, endIndex),
      segmentIndexes: utterance.segmentIndexes,
    }
  })
}

/** The last date announced for the next meeting, since a later one corrects an earlier one. */
export function findFollowUp(
  utterances: readonly Utterance[],
  meetingDate: string,
  claimed: ReadonlySet<Utterance>
) {
  let followUp: FollowUpCandidate | undefined
  const sources: Utterance[] = []
  utterances.forEach((utterance, index) => {
    const isAnnounced = findCues(utterance, NEXT_MEETING_CUES).some((match) => {
      const lead = utterance.tokens.slice(Math.max(0, match.startIndex - 2), match.startIndex + 1)
      const isReference = lead.some(
        ({ value }) => REFERRING_WORD.test(value) || value.startsWith('لل')
      )
      return (
        (!isReference || countContentWords(utterance, 0, match.startIndex) <= 1) &&
        isAsserted({ ...utterance, isQuestion: false }, match)
      )
    })
    // A day and an hour, said on their own as the meeting closes, also announce the next one.
    const closingDate =
      index >= utterances.length - CLOSING_UTTERANCE_COUNT && !followUp && !claimed.has(utterance)
        ? findDeadline(utterance, meetingDate)
        : undefined
    const isImplied =
      closingDate?.isToday === false &&
      closingDate.hasTime &&
      countContentWords(utterance) <= MAX_IMPLIED_WORD_COUNT
    if (!isAnnounced && !isImplied) return
    const exchange = utterances.slice(index, index + 5)
    const offers = exchange.flatMap((source, position) => {
      const deadline = findDeadline(source, meetingDate)
      const isRefused = matchesAny(exchange[position + 1], OBJECTION_CUES)
      // «نجتمع اليوم» is this meeting, unless it is given an hour as the meeting closes.
      const isLater = !deadline?.isToday || (deadline.hasTime && index > utterances.length / 2)
      return deadline?.isResolved && isLater && !isRefused
        ? [{ source, spokenDate: deadline.spokenDate }]
        : []
    })
    const [offer] = offers
    if (!offer) return
    sources.push(utterance, offer.source)
    followUp = {
      spokenDate: offer.spokenDate,
      venue: quoteVenue(offer.source),
      segmentIndexes: listSegmentIndexes(utterance, offer.source),
    }
  })
  return { followUps: followUp ? [followUp] : [], sources }
}
