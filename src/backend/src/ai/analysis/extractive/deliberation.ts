import { NEGATION_CUES } from '#src/pipeline/language/procedureCues.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import { isComplement } from './isComplement.ts'
import { containsName, listPreceding, matchesAny } from './matching.ts'
import { findAsserted } from './modality.ts'
import {
  countSubjectWords,
  hasFormula,
  hasSubject,
  isAssent,
  isCall,
  isProposed,
  refersBack,
  statesCourseOfAction,
} from './speechActs.ts'
import type { Utterance } from './utterances.ts'

export interface MeetingOutline {
  utterances: readonly Utterance[]
  /** The first words, in which the body that meets is named. */
  opening: string
  /** In utterances. */
  meanTopicLength: number
}

/** A statement that may be a decision, and how the meeting received it. */
export interface Deliberation {
  statement: Utterance
  /** The statement's index among the meeting's utterances. */
  index: number
  /** The rest of the statement's sentence, where the recogniser cut it. */
  complement?: Utterance
  /** What was said since the last task or the start of the topic, the nearest first. */
  preceding: Utterance[]
  /** What was said up to the next task or the end of the topic. */
  following: Utterance[]
  /** What was said next in the topic, tasks included. */
  later: Utterance[]
  /** The first of `following`, which react to the statement and bring no new subject. */
  responses: Utterance[]
  /** The formula that adopts the statement: among `responses`, or after the debate on a motion. */
  adoption?: Utterance
  /** The topic's utterances. The first announces it, unless the meeting has no agenda so far. */
  topic: readonly Utterance[]
  meeting: MeetingOutline
  /** Statements between the responses and the next task or topic. Absent when neither follows. */
  remainingCount?: number
  precedesTask: boolean
  /** The speaker turns to a person by name next, as when giving a task that was not recognised. */
  precedesAddress: boolean
}

/** How many utterances around a statement are read. It bounds the debate on a motion. */
const CONTEXT_LENGTH = 12
const MAX_RESPONSE_COUNT = 6
const MAX_REMARK_COUNT = 3
const MAX_NEW_WORD_COUNT = 3
const RECENT_LENGTH = 3
const ADDRESS_PATTERN = /^((و|and|و?انتي?) )?(و?يا )?@ /

/** The statement and the utterances that lead up to it. */
export function listRecent({ statement, preceding }: Deliberation): Utterance[] {
  return [statement, ...preceding.slice(0, RECENT_LENGTH)]
}

/** A vote, an assent or a bare reaction, as opposed to a reply that words the decision itself. */
function isResponse(reply: Utterance, statement: Utterance): boolean {
  const wordCount = countSubjectWords(reply)
  const newWordCount = wordCount - countSharedStems(reply.stems, statement.stems)
  if (newWordCount > MAX_NEW_WORD_COUNT) return false
  if (refersBack(reply)) return true
  if (wordCount <= 1) return wordCount === 0 || !reply.isQuestion
  if (findAsserted(reply, cues.RULING_CUES)) return false
  if (!statesCourseOfAction(statement) && !hasFormula(statement)) return false
  if (!isProposed(statement) && !isCall(reply) && newWordCount > 1 && statesCourseOfAction(reply))
    return false
  return isCall(reply) || hasFormula(reply) || isAssent(reply)
}

function findAdoption(statement: Utterance, following: Utterance[], responses: Utterance[]) {
  const adoption = responses.find(
    (response, index) =>
      hasFormula(response) ||
      (matchesAny(response, cues.NONE_CUES) &&
        matchesAny(responses[index - 1] ?? statement, cues.OBJECTION_CALL_CUES))
  )
  if (adoption ?? !isProposed(statement)) return adoption
  // A motion outlasts objections in its debate. An informal proposal lapses at the first one.
  const isMotion = matchesAny(statement, cues.MOTION_CUES)
  const resultIndex = following.findIndex((later) => hasFormula(later) || isProposed(later))
  const result = following[resultIndex]
  if (!result || !hasFormula(result) || !refersBack(result)) return undefined
  const debate = following.slice(0, resultIndex)
  const isCarried =
    isMotion &&
    (debate.some(isCall) || matchesAny(result, cues.CLOSURE_CUES, cues.REFERENCE_CUES)) &&
    findAsserted(result, cues.RULING_CUES, cues.CLOSURE_CUES)
  const isUnopposed =
    resultIndex <= MAX_REMARK_COUNT &&
    !debate.some((remark) => matchesAny(remark, cues.OBJECTION_CUES, NEGATION_CUES))
  return isCarried || isUnopposed ? result : undefined
}

function takeUntil(utterances: Utterance[], isEnd: (utterance: Utterance) => boolean) {
  const endIndex = utterances.findIndex(isEnd)
  return endIndex < 0 ? utterances : utterances.slice(0, endIndex)
}

/** `topic` is the utterances of one topic, and `claimed` those that state a task or the next meeting. */
export function listDeliberations(
  topic: readonly Utterance[],
  claimed: ReadonlySet<Utterance>,
  meeting: MeetingOutline
): Deliberation[] {
  const isClaimed = (utterance?: Utterance) => utterance !== undefined && claimed.has(utterance)
  const startIndex = topic[0] ? meeting.utterances.indexOf(topic[0]) : 0
  const isLastTopic = startIndex + topic.length === meeting.utterances.length
  let complement: Utterance | undefined
  return topic.flatMap((statement, index) => {
    if (claimed.has(statement) || statement === complement) return []
    const [next, afterNext] = takeUntil(topic.slice(index + 1, index + 3), isClaimed)
    const isLast = !afterNext || isResponse(afterNext, statement) || containsName(afterNext)
    complement =
      next && !isResponse(next, statement) && isComplement(statement, next, isLast)
        ? next
        : undefined
    if (!complement && !hasSubject(statement)) return []
    const earlier = listPreceding(topic, index, CONTEXT_LENGTH)
    const later = topic.slice(index + (complement ? 2 : 1), index + 1 + CONTEXT_LENGTH)
    const following = takeUntil(later, isClaimed)
    const responses = takeUntil(
      following.slice(0, MAX_RESPONSE_COUNT),
      (reply) => !isResponse(reply, statement)
    )
    const sequel = later[responses.length]
    const adoption = findAdoption(statement, following, responses)
    return {
      statement,
      index: startIndex + index,
      complement,
      preceding: takeUntil(earlier, isClaimed),
      following,
      later,
      responses,
      adoption,
      remainingCount:
        isLastTopic && following.length === later.length
          ? undefined
          : following.length - responses.length,
      topic,
      meeting,
      precedesTask: isClaimed(sequel),
      precedesAddress:
        sequel !== undefined &&
        sequel.speaker === statement.speaker &&
        ADDRESS_PATTERN.test(sequel.folded),
    }
  })
}
