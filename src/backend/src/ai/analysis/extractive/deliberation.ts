import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { NEGATION_CUES, VOTE_RESULT_CUES } from '#src/pipeline/language/procedureCues.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import { isComplement } from './isComplement.ts'
import { readTally } from './findVote.ts'
import {
  countWordsOutside,
  listPreceding,
  matchCues,
  matchesAny,
  memoizeByUtterance,
} from './matching.ts'
import { findAsserted, isConcise } from './modality.ts'
import type { Utterance } from './utterances.ts'

/** A statement that may be a decision, and how the meeting received it. */
export interface Deliberation {
  statement: Utterance
  /** The rest of the statement's sentence, where the recogniser cut it. */
  complement?: Utterance
  /** What was said since the last task or the start of the topic, the nearest first. */
  preceding: Utterance[]
  /** What was said up to the next task or the end of the topic. */
  following: Utterance[]
  /** The first of `following`, which react to the statement and bring no new subject. */
  responses: Utterance[]
  /** The formula that adopts the statement: among `responses`, or after the debate on a motion. */
  adoption?: Utterance
  /** In utterances. */
  topicLength: number
  /** Statements between the responses and the next task or topic. Absent when neither follows. */
  remainingCount?: number
  precedesTask: boolean
  followsTask: boolean
  /** Another statement under the same topic has a formula of decision. */
  hasCompetingRuling: boolean
}

/** How many utterances around a statement are read. It bounds the debate on a motion. */
const CONTEXT_LENGTH = 12
const MAX_RESPONSE_COUNT = 6
const MAX_NEW_WORD_COUNT = 3
const DEFINITE_OBJECT =
  /^(علي |on )?((ب?ال)(?!اجماع|اغلبيه|اقتراح|مقترح|كلام|قرار)|(the|to) (?!motion|proposal))/

const FORMULA_CUES = [
  cues.RULING_CUES,
  cues.CLOSURE_CUES,
  cues.ADOPTION_CUES,
  cues.ASSENT_CUES,
  cues.PRAISE_CUES,
  cues.REVERSAL_CUES,
  cues.ANNOUNCEMENT_CUES,
  cues.VOTE_CALL_CUES,
  cues.OBJECTION_CALL_CUES,
  ...VOTE_RESULT_CUES.map(([, resultCues]) => resultCues),
]

/** The content words that say what was decided, as opposed to that it was decided. */
export const countSubjectWords = memoizeByUtterance((utterance) => {
  const isTally =
    readTally(utterance) && !matchesAny(utterance, cues.RULING_CUES, cues.CLOSURE_CUES)
  return isTally ? 0 : countWordsOutside(utterance, ...FORMULA_CUES)
})

export const hasFormula = memoizeByUtterance(
  (utterance) =>
    findAsserted(utterance, cues.RULING_CUES) !== undefined ||
    (findAsserted(utterance, cues.CLOSURE_CUES, cues.ADOPTION_CUES) !== undefined &&
      isConcise(utterance))
)

export function isAssent(utterance: Utterance): boolean {
  if (findAsserted(utterance, cues.ASSENT_CUES, cues.DECISION_WORD_CUES)) return true
  return (
    findAsserted(utterance, cues.PRAISE_CUES) !== undefined &&
    !matchesAny(utterance, NEGATION_CUES, cues.RESERVATION_CUES)
  )
}

export function statesCourseOfAction(utterance: Utterance): boolean {
  return (
    matchesAny(
      utterance,
      cues.MOTION_CUES,
      cues.PROPOSAL_CUES,
      cues.JOINT_ACTION_CUES,
      cues.DIRECTIVE_CUES
    ) ||
    (matchesAny(utterance, cues.NEW_STATE_CUES) && !matchesAny(utterance, cues.DESCRIPTION_CUES))
  )
}

/** A vote, an assent or a bare reaction, as opposed to a reply that words the decision itself. */
function isResponse(reply: Utterance, statement: Utterance): boolean {
  const wordCount = countSubjectWords(reply)
  const newWordCount = wordCount - countSharedStems(reply.stems, statement.stems)
  if (newWordCount > MAX_NEW_WORD_COUNT) return false
  const isCall = matchesAny(reply, cues.VOTE_CALL_CUES, cues.OBJECTION_CALL_CUES)
  if (wordCount <= 1) return wordCount === 0 || isCall || !reply.isQuestion
  if (findAsserted(reply, cues.RULING_CUES)) return false
  if (!statesCourseOfAction(statement) && !hasFormula(statement)) return false
  const isProposed = matchesAny(
    statement,
    cues.MOTION_CUES,
    cues.PROPOSAL_CUES,
    cues.DIRECTIVE_CUES
  )
  if (!isProposed && !isCall && newWordCount > 1 && statesCourseOfAction(reply)) return false
  return isCall || hasFormula(reply) || isAssent(reply)
}

/** One word is subject enough when it is the object of a formula, as in «هنمشي بالأخضر». */
function hasSubject(utterance: Utterance): boolean {
  if (countSubjectWords(utterance) !== 1) return countSubjectWords(utterance) > 1
  return matchCues(utterance, cues.CLOSURE_CUES).some(({ endIndex }) =>
    DEFINITE_OBJECT.test(slicePhrase(utterance, endIndex).folded)
  )
}

function findAdoption(statement: Utterance, following: Utterance[], responses: Utterance[]) {
  const adoption = responses.find(
    (response, index) =>
      hasFormula(response) ||
      (matchesAny(response, cues.NONE_CUES) &&
        matchesAny(responses[index - 1] ?? statement, cues.OBJECTION_CALL_CUES))
  )
  if (adoption ?? !matchesAny(statement, cues.MOTION_CUES)) return adoption
  const result = following.find(
    (later) => hasFormula(later) || matchesAny(later, cues.MOTION_CUES, cues.DIRECTIVE_CUES)
  )
  const isCarried = result && findAsserted(result, cues.RULING_CUES, cues.CLOSURE_CUES)
  return isCarried && countSubjectWords(result) <= 1 ? result : undefined
}

function takeUntil(utterances: Utterance[], isEnd: (utterance: Utterance) => boolean) {
  const endIndex = utterances.findIndex(isEnd)
  return endIndex < 0 ? utterances : utterances.slice(0, endIndex)
}

/** `topic` is the utterances of one topic, and `claimed` those that state a task or the next meeting. */
export function listDeliberations(
  topic: readonly Utterance[],
  claimed: ReadonlySet<Utterance>,
  isLastTopic: boolean
): Deliberation[] {
  const isClaimed = (utterance?: Utterance) => utterance !== undefined && claimed.has(utterance)
  let complement: Utterance | undefined
  return topic.flatMap((statement, index) => {
    if (claimed.has(statement) || statement === complement) return []
    const [next, afterNext] = takeUntil(topic.slice(index + 1, index + 3), isClaimed)
    const isLast = !afterNext || isResponse(afterNext, statement) || afterNext.folded.includes('@')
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
    const adoption = findAdoption(statement, following, responses)
    return {
      statement,
      complement,
      preceding: takeUntil(earlier, isClaimed),
      following,
      responses,
      adoption,
      remainingCount:
        isLastTopic && following.length === later.length
          ? undefined
          : following.length - responses.length,
      topicLength: topic.length,
      precedesTask: isClaimed(later[responses.length]),
      followsTask: earlier.slice(0, 3).some(isClaimed),
      hasCompetingRuling: [...earlier, ...later.slice(responses.length)].some(
        (other) => other !== adoption && hasFormula(other)
      ),
    }
  })
}
