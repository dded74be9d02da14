import { isNamedSpeaker } from '#src/pipeline/language/names.ts'
import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/actions.ts'
import { ASSENT_CUES } from './cues/decisions.ts'
import { TASK_WORDS, WORK_VERB_CUES } from './cues/work.ts'
import { findDeadline } from './deadlines.ts'
import { containsName, countContentWords, listNames, matchCues, matchesAny } from './matching.ts'
import type { Utterance } from './utterances.ts'

/** An utterance with its neighbours. */
export interface Exchange {
  utterance: Utterance
  /** The nearest first. */
  preceding: Utterance[]
  following: Utterance[]
  meetingDate: string
  /** The speaker who opened the meeting. */
  chair?: string
  /** What was said since the last task, the nearest first. Absent when that task is not recent. */
  sinceLastTask?: Utterance[]
}

/** A longer reply has a subject of its own. */
export const MAX_REPLY_STEM_COUNT = 5
export const PROMISE_CUES = [
  cues.ENGLISH_PROMISE_CUES,
  cues.ARABIC_PROMISE_CUES,
  cues.IMPLICIT_PROMISE_CUES,
  cues.DELIVERY_CUES,
]
const TASK_STEMS = collectStems(TASK_WORDS)

export function mentionsWork(utterance: Utterance): boolean {
  return countSharedStems(utterance.stems, TASK_STEMS) > 0 || matchesAny(utterance, WORK_VERB_CUES)
}

/** "Today" is too common in speech to show that a task is being set. */
export function hasDeadline(utterance: Utterance, meetingDate: string): boolean {
  const deadline = findDeadline(utterance, meetingDate)
  return (
    deadline?.isToday === false &&
    (deadline.isResolved ||
      /next|قادم|مقبل|[جي]اي/i.test(deadline.spokenDate) ||
      deadline.weight > 1)
  )
}

export function listSpeaker(utterance?: Utterance): string[] {
  return isNamedSpeaker(utterance?.speaker) ? [utterance.speaker] : []
}

/** A reply that names one of `owners`, other than in thanks, comes from another person. */
export function mentionsOwner(reply: Utterance, owners: string[]): boolean {
  return (
    listNames(reply).some((name) => owners.includes(name)) && !matchesAny(reply, cues.THANKS_CUES)
  )
}

export function followsRefusal({ sinceLastTask = [] }: Exchange): boolean {
  return sinceLastTask.some((reply) => matchesAny(reply, cues.REFUSAL_CUES))
}

/** The reply neither accepts nor promises, and gives the speaker's own circumstances. */
export function isExcuse(reply?: Utterance): boolean {
  return (
    (reply?.stems.size ?? 0) >= 2 &&
    !reply?.isQuestion &&
    matchesAny(reply, cues.CIRCUMSTANCE_CUES) &&
    !matchesAny(
      reply,
      cues.AFFIRMATION_CUES,
      cues.UNDERTAKING_CUES,
      cues.NEW_MATTER_CUES,
      ASSENT_CUES,
      ...PROMISE_CUES
    )
  )
}

export function followsExcuse({ preceding, sinceLastTask = [] }: Exchange): boolean {
  const isUnanswered = containsName(preceding[sinceLastTask.length])
  return isUnanswered && sinceLastTask.length <= 2 && isExcuse(sinceLastTask.at(-1))
}

/** "I have the file anyway, leave it with me" may come from someone other than the person asked. */
export function isCounterOffer(reply?: Utterance): boolean {
  const [offer] = matchCues(reply, cues.VOLUNTEER_CUES)
  return (
    !!reply &&
    !!offer &&
    listSpeaker(reply).length === 0 &&
    countContentWords(reply, 0, offer.startIndex) >= 2
  )
}
