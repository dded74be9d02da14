import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { countSharedStems } from '#src/pipeline/language/stems.ts'
import * as cues from './cues/decisions.ts'
import * as discourse from './cues/discourse.ts'
import { INTERRUPTION_CUES, THIRD_PARTY_RULING_CUES } from './cues/nonDecisions.ts'
import type { Deliberation } from './deliberation.ts'
import { findRetraction } from './findRetraction.ts'
import { containsName, isSameSegment, matchCues, matchesAny, sumWeights } from './matching.ts'
import { findAsserted, isConcise, isHesitant } from './modality.ts'
import {
  collectSubjectStems,
  countSubjectWords,
  hasFormula,
  hasVerb,
  isAssent,
  isCall,
  isConcluding,
  isProposed,
  isRetraction,
} from './speechActs.ts'

/** In utterances. In longer talk on one topic, or with no agenda, weak signs occur by chance. */
const MAX_CHAIRED_TOPIC_LENGTH = 60
/** In utterances, at the start and the end of the meeting. */
const GREETING_LENGTH = 7
const FAREWELL_LENGTH = 2
const MIN_REPORT_LENGTH = 7

function isUnchaired({ statement, adoption, topic, meeting, precedesTask }: Deliberation): boolean {
  const isConfirmedByTask =
    precedesTask && (adoption ?? matchesAny(statement, cues.FINALITY_CUES, cues.DECISION_WORD_CUES))
  return (
    Math.max(topic.length, meeting.meanTopicLength) > MAX_CHAIRED_TOPIC_LENGTH &&
    !isConfirmedByTask &&
    !findAsserted(statement, cues.RULING_CUES, cues.CLOSURE_CUES) &&
    !matchesAny(statement, cues.MOTION_CUES)
  )
}

/** «مجلس الكلية قرر», with no vote, in a meeting whose opening does not name that body. */
function isThirdPartyRuling({ statement, preceding, meeting }: Deliberation): boolean {
  const [subject] = matchCues(statement, THIRD_PARTY_RULING_CUES)
  if (!subject || subject.startIndex > 0 || preceding.slice(0, 3).some(isCall)) return false
  const noun = slicePhrase(statement, subject.endIndex - 1, subject.endIndex).folded
  return !meeting.opening.includes(noun.replace(/^و?ال/, ''))
}

/** Long speech follows the statement, or no agenda or task shows that the speech is a meeting's. */
function isInReport({ following, topic, meeting, precedesTask }: Deliberation): boolean {
  const hasAgenda = topic.length < meeting.utterances.length
  const statementCount = following.filter((remark) => countSubjectWords(remark) >= 3).length
  return statementCount >= MIN_REPORT_LENGTH || (!hasAgenda && !precedesTask)
}

function scoreStatement(deliberation: Deliberation): number {
  const { statement, index, preceding, responses, adoption, topic, meeting } = deliberation
  const [previous] = preceding
  const isImplicit = !adoption && !hasFormula(statement) && !isRetraction(statement)
  const isPast =
    matchesAny(statement, discourse.RECALL_CUES, discourse.PAST_CUES) &&
    !matchesAny(statement, cues.FINALITY_CUES)
  const isComment =
    previous && isProposed(previous) && !hasVerb(statement) && !hasFormula(statement)
  const isUnanswered = !adoption && !responses.some(isAssent)
  return sumWeights(
    [isUnchaired(deliberation), 9.5],
    [isPast, 3.5],
    [isPast && matchesAny(statement, discourse.RECALL_CUES), 3],
    [isThirdPartyRuling(deliberation), 11],
    [!isConcise(statement) || isHesitant(statement), 5],
    [isImplicit && index < GREETING_LENGTH, 4],
    [
      isImplicit && index >= Math.max(GREETING_LENGTH, meeting.utterances.length - FAREWELL_LENGTH),
      6.5,
    ],
    [isImplicit && isUnanswered && isInReport(deliberation), 8],
    [isComment, 1],
    [isUnanswered && statement.speaker !== topic[0]?.speaker, 5.5],
    [isImplicit && preceding.some(hasFormula), 1],
    [!hasFormula(statement) && containsName(statement), 2]
  )
}

/** A decision ends its debate. A debate that goes on may end in another one. */
function scoreDebate(deliberation: Deliberation): number {
  const { statement, following, responses, adoption, remainingCount = 0 } = deliberation
  // A formal ruling may be one of several on its topic.
  if (findAsserted(statement, cues.RULING_CUES)) return 0
  const debate = following.filter((remark) => remark !== adoption)
  const conclusions = debate.slice(responses.length + (adoption ? 0 : 1)).filter(isConcluding)
  const stems = collectSubjectStems(statement)
  const isRestated =
    !hasFormula(statement) &&
    debate.slice(0, 3).some((remark) => hasFormula(remark) && countSubjectWords(remark) > 1)
  const opensDebate =
    deliberation.topic.slice(0, 3).includes(statement) &&
    (deliberation.later.length >= 3 || !(adoption ?? hasFormula(statement)))
  return sumWeights(
    [remainingCount >= 4, 2],
    [conclusions.length > 0, 1],
    [conclusions.some((remark) => countSharedStems(remark.stems, stems) > 0), 4],
    [conclusions.length > 0 && (adoption ?? hasFormula(statement)), 3],
    [isRestated, 3.5],
    [opensDebate, 2.5]
  )
}

/** "Fine. And what would that cost?" only acknowledges the statement. */
function isQuestioned({ following, responses }: Deliberation): boolean {
  return following
    .slice(0, responses.length + 1)
    .some(
      (remark, index) =>
        remark.isQuestion &&
        !isCall(remark) &&
        isSameSegment(following[index - 1], remark) &&
        !isSameSegment(remark, following[index + 1])
    )
}

function scoreOpposition(deliberation: Deliberation): number {
  const { following, later, responses, adoption } = deliberation
  const isChallenged = following
    .slice(0, 2)
    .some((reply) => matchesAny(reply, cues.OBJECTION_CUES, cues.SECOND_THOUGHT_CUES))
  const isInterrupted = later
    .slice(0, responses.length + 2)
    .some((reply) => matchesAny(reply, INTERRUPTION_CUES))
  return sumWeights(
    [findRetraction(deliberation), 5],
    [isChallenged && !adoption, 2],
    [!adoption && isQuestioned(deliberation), 5],
    [isInterrupted, 4]
  )
}

export function scoreCounterEvidence(deliberation: Deliberation): number {
  return scoreStatement(deliberation) + scoreDebate(deliberation) + scoreOpposition(deliberation)
}
