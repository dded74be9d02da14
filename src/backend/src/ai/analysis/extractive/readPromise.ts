import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import { listVocatives } from './addressees.ts'
import * as cues from './cues/actions.ts'
import { MOTION_CUES } from './cues/decisions.ts'
import { NEXT_MEETING_CUES, SELF_INTRODUCTION_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import { hasFormula } from './speechActs.ts'
import {
  followsRefusal,
  hasDeadline,
  listSpeaker,
  mentionsWork,
  type Exchange,
} from './exchange.ts'
import { findDue } from './findDue.ts'
import {
  containsName,
  countContentWords,
  listNames,
  matchCues,
  matchesAny,
  startsInSameSegment,
  sumWeights,
} from './matching.ts'
import { findAsserted, isConcise, isHesitant } from './modality.ts'
import {
  followsDecision,
  MIN_TASK_WEIGHT,
  selectOwners,
  type TaskStatement,
} from './taskStatement.ts'
import type { Utterance } from './utterances.ts'

/** The question or remark to a named person, at the end of the previous turn, that the promise answers. */
function findPrompt({
  utterance,
  preceding,
  sinceLastTask = preceding,
}: Exchange): Utterance | undefined {
  const prompt = sinceLastTask.find(
    (earlier) => !startsInSameSegment(earlier, utterance) || earlier.stems.size > 1
  )
  if (!prompt || (prompt.speaker && prompt.speaker === utterance.speaker)) return undefined
  if (matchesAny(utterance, cues.NEW_MATTER_CUES) || matchesAny(prompt, cues.THANKS_CUES))
    return undefined
  const isAnswered =
    (prompt.folded.endsWith('@') && countSharedStems(prompt.stems, utterance.stems) > 0) ||
    matchesAny(utterance, cues.AFFIRMATION_CUES, cues.UNDERTAKING_CUES)
  return prompt.isQuestion || (isAnswered && listVocatives(prompt).length > 0) ? prompt : undefined
}

/** «الخميس يكون عندكم» and a verb without a future marker promise only with a deadline. */
function findImplicitPromise({ utterance, meetingDate }: Exchange) {
  const cue = findAsserted(utterance, cues.IMPLICIT_PROMISE_CUES, cues.DELIVERY_CUES)
  if (!cue || containsName(utterance)) return undefined
  if (!hasDeadline(utterance, meetingDate) && findDeadline(utterance, meetingDate)?.weight !== 2)
    return undefined
  return hasFormula(utterance) || matchesAny(utterance, NEXT_MEETING_CUES) ? undefined : cue
}

/** The speaker takes on a task. Without speaker names, the person asked or thanked owns it. */
export function readPromise(exchange: Exchange): TaskStatement | undefined {
  const { utterance, preceding, following, sinceLastTask, meetingDate } = exchange
  const english = findAsserted(utterance, cues.ENGLISH_PROMISE_CUES)
  const cue = english ?? findAsserted(utterance, cues.ARABIC_PROMISE_CUES)
  const volunteering = findAsserted(utterance, cues.VOLUNTEER_CUES)
  if (!(cue ?? volunteering ?? findImplicitPromise(exchange)) || !isConcise(utterance))
    return undefined
  const promise = slicePhrase(utterance, cue?.startIndex ?? 0)
  if (
    matchesAny(utterance, cues.REFUSAL_CUES, MOTION_CUES) ||
    hasCue(promise, cues.COMPLETION_CUES)
  )
    return undefined

  const verbIndex = cue ? cue.endIndex - (english ? 0 : 1) : 0
  const prompt = findPrompt(exchange)
  const closesTopic =
    sinceLastTask?.length === 0 ||
    preceding.slice(0, 2).some((earlier) => followsDecision([earlier]))
  const [next] = following
  const thanks =
    next &&
    containsName(next) &&
    !next.isQuestion &&
    (countContentWords(next) <= 2 || matchesAny(next, cues.THANKS_CUES))
      ? next
      : undefined
  const weight = sumWeights(
    [hasCue(slicePhrase(utterance, verbIndex), cues.FOLLOW_THROUGH_CUES), 3],
    [hasDeadline(utterance, meetingDate), 1],
    [
      findDeadline(utterance, meetingDate) ?? findDue(exchange, { source: utterance })?.isResolved,
      2,
    ],
    [mentionsWork(utterance), 1],
    [thanks, matchesAny(thanks, cues.THANKS_CUES) ? 3 : 2],
    [volunteering, 2],
    [prompt ?? closesTopic, 1],
    [matchesAny(utterance, cues.COMMITMENT_CUES) && !isHesitant(utterance), closesTopic ? 1 : 0],
    [matchesAny(utterance, cues.NEW_MATTER_CUES), closesTopic ? 2 : 0],
    [matchesAny(utterance, cues.HABIT_CUES), -1.5]
  )
  const takesOver = volunteering !== undefined || matchesAny(utterance, cues.UNDERTAKING_CUES)
  const isHandover = takesOver && followsRefusal(exchange)
  if (!isHandover && (weight < MIN_TASK_WEIGHT || countContentWords(utterance) < 2))
    return undefined

  const selfNames = matchCues(utterance, SELF_INTRODUCTION_CUES).flatMap((match) =>
    listNames(utterance, match)
  )
  const thankedNames = matchCues(thanks, cues.THANKED_CUES).flatMap((match) =>
    listNames(thanks, match)
  )
  const owners = selectOwners(
    listSpeaker(utterance),
    selfNames,
    listVocatives(prompt),
    thankedNames.slice(0, 1)
  )
  // The object of "I'll send it" was named earlier in the sentence, or in the prompt.
  const isAnaphoric = hasCue(slicePhrase(utterance, verbIndex), cues.ANAPHORA_CUES)
  const hasLeadingObject =
    isAnaphoric && countContentWords(utterance, 0, verbIndex) >= (prompt ? 2 : 1)
  if (
    prompt &&
    (isAnaphoric || (!cue && !mentionsWork(utterance))) &&
    !hasLeadingObject &&
    countContentWords(prompt) >= 2
  )
    return { kind: 'promise', source: prompt, reply: utterance, owners }
  return {
    kind: 'promise',
    source: utterance,
    startIndex: isHandover || hasLeadingObject ? undefined : verbIndex,
    reply: thanks && countContentWords(thanks) <= 3 ? thanks : undefined,
    owners,
  }
}
