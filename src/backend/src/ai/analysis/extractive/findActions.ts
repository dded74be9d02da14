import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import type { ActionCandidate } from '../candidates.ts'
import { readTask } from './actionRules.ts'
import * as cues from './cues/actions.ts'
import { CONCLUSION_CUES } from './cues/decisions.ts'
import { MAX_RECAP_ITEM_COUNT, RECAP_CUES } from './cues/discourse.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import {
  followsExcuse,
  followsRefusal,
  isCounterOffer,
  mentionsWork,
  type Exchange,
} from './exchange.ts'
import { findDue } from './findDue.ts'
import { isOutOfScope } from './isOutOfScope.ts'
import { isTentative } from './isTentative.ts'
import {
  containsName,
  countContentWords,
  listNames,
  listPreceding,
  matchCues,
  matchesAny,
} from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteWords } from './quote.ts'
import { quoteTask } from './quoteTask.ts'
import type { TaskStatement } from './taskStatement.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

const EXCHANGE_LENGTH = 5

/** In «شكرا هند وفهد يطبع الجدول» the first name belongs to the thanks. */
function listOwners({ kind, source, reply, owners }: TaskStatement): string[] {
  if (kind !== 'promise' && containsName(source) && isCounterOffer(reply)) return []
  const thanked = matchCues(source, cues.THANKED_CUES).flatMap((cue) =>
    listNames(source, cue).slice(0, 1)
  )
  return owners.length > 1 ? owners.filter((name) => !thanked.includes(name)) : owners
}

/** Whether the task moves the previous one. "You take it instead" keeps the previous wording. */
function readCorrection(
  exchange: Exchange,
  { source, startIndex, owners }: TaskStatement,
  previous?: ActionCandidate
) {
  const { utterance, sinceLastTask } = exchange
  const previousText = previous?.text ?? ''
  const sharedCount = countSharedStems(source.stems, collectStems(previousText))
  const isAnaphoric =
    startIndex === undefined || (countContentWords(source, startIndex) < 3 && !mentionsWork(source))
  const givesOwner =
    !!sinceLastTask && sharedCount > 0 && matchesAny(exchange.preceding[0], cues.UNOWNED_TASK_CUES)
  const isMoved =
    (followsRefusal(exchange) && (sharedCount > 0 || isAnaphoric || !mentionsWork(source))) ||
    (!!sinceLastTask?.length && sharedCount >= 2 && matchesAny(utterance, CONCLUSION_CUES)) ||
    (followsExcuse(exchange) && sharedCount > 0) ||
    (!!sinceLastTask?.length && sharedCount > 0 && countContentWords(source, startIndex) === 1)
  const isCorrection =
    givesOwner || (owners.length > 0 && (isMoved || matchesAny(utterance, cues.REASSIGNMENT_CUES)))
  const keepsWording = isCorrection && sinceLastTask && (isAnaphoric || !mentionsWork(source))
  return keepsWording ? { isCorrection, text: previousText } : { isCorrection }
}

/** Also returns the utterances that state the actions, so that none is read as a decision too. */
export function findActions(utterances: readonly Utterance[], meetingDate: string) {
  const actions: ActionCandidate[] = []
  const tentativeActions = new Set<ActionCandidate>()
  const claimed = new Set<Utterance>()
  utterances.forEach((utterance, index) => {
    if (claimed.has(utterance)) return
    if (findAsserted(utterance, cues.CANCELLATION_CUES)) {
      claimed.add(utterance)
      actions.push({
        text: quoteWords(utterance),
        segmentIndexes: utterance.segmentIndexes,
        isCancellation: true,
      })
      return
    }
    const preceding = listPreceding(utterances, index, EXCHANGE_LENGTH)
    const following = utterances.slice(index + 1, index + 1 + EXCHANGE_LENGTH)
    const lastTaskPosition = preceding.findIndex(
      (earlier) => claimed.has(earlier) || matchesAny(earlier, TOPIC_CUES)
    )
    const lastTask = preceding[lastTaskPosition]
    const sinceLastTask =
      lastTask && claimed.has(lastTask) ? preceding.slice(0, lastTaskPosition) : undefined
    const exchange = {
      utterance,
      preceding,
      following,
      meetingDate,
      chair: utterances[0]?.speaker,
      sinceLastTask,
    }
    const task = readTask(exchange)
    if (!task || claimed.has(task.source)) return
    const due = findDue(exchange, task)
    const isRecap = [utterance, ...preceding].some((recent) => matchesAny(recent, RECAP_CUES))
    const isRepeated = ({ text }: ActionCandidate) =>
      countSharedStems(collectStems(text), utterance.stems) > 0
    if (isRecap && actions.slice(-MAX_RECAP_ITEM_COUNT).some(isRepeated))
      return void claimed.add(utterance)
    if (isOutOfScope(task, due)) return

    const sources = [task.source, utterance, task.reply, due?.source].filter((source) => !!source)
    for (const source of sources) claimed.add(source)
    const remark = following.slice(0, 1).find(({ stems }) => stems.size <= 2)
    const action = {
      text: quoteTask(task, meetingDate),
      segmentIndexes: listSegmentIndexes(...sources),
      spokenDue: due?.isAmbiguous ? undefined : due?.spokenDate,
      priority: cues.PRIORITY_CUES.find(([, priorityCues]) =>
        [task.source, remark].some((source) => matchesAny(source, priorityCues))
      )?.[0],
    }
    const correction = readCorrection(exchange, task, actions.at(-1))
    if (isTentative(exchange, task, due, correction.isCorrection)) {
      tentativeActions.add(action)
      return void actions.push(action)
    }
    const [owner, ...otherOwners] = listOwners(task)
    actions.push(
      { ...action, owner, ...correction },
      ...otherOwners.map((name) => ({ ...action, owner: name }))
    )
  })
  // A tentative action only passes its deadline to the correction that replaces it.
  return {
    actions: actions.filter(
      (action, index) =>
        !tentativeActions.has(action) ||
        actions[index + 1]?.isCorrection ||
        actions[index + 1]?.isCancellation
    ),
    claimed,
  }
}
