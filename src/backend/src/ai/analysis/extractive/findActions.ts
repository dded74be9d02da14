import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { collectStems, countSharedStems } from '#src/pipeline/language/stems.ts'
import type { ActionCandidate } from '../candidates.ts'
import { readTask } from './actionRules.ts'
import * as cues from './cues/actions.ts'
import { CONCLUSION_CUES } from './cues/decisions.ts'
import { HOUSEKEEPING_CUES, MAX_RECAP_ITEM_COUNT, RECAP_CUES } from './cues/discourse.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import { findDeadline } from './deadlines.ts'
import { followsExcuse, followsRefusal, mentionsWork, type Exchange } from './exchange.ts'
import { findDue } from './findDue.ts'
import { countContentWords, listNames, listPreceding, matchCues, matchesAny } from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteWords, removePreposition } from './quote.ts'
import type { TaskStatement } from './taskStatement.ts'
import { listSegmentIndexes, type Utterance } from './utterances.ts'

const EXCHANGE_LENGTH = 5
/** Verbs whose object takes «ب», as in «يكلف فهد بإعداد الجدول». */
const PREPOSITIONAL_VERB = /كلف|كليف|تكفل|[يت]قوم|لتزم|عهد|فوض/

/** In «والإعلان، هند تصممه» the object precedes the owner, so the quote starts with the utterance. */
function findQuoteStart({ source, startIndex = 0 }: TaskStatement, meetingDate: string): number {
  const nameIndex = source.tokens.findIndex(({ name }) => name)
  if (nameIndex < 0 || nameIndex >= startIndex || countContentWords(source, 0, nameIndex) === 0)
    return startIndex
  const lacksObject =
    hasCue(slicePhrase(source, startIndex), cues.ANAPHORA_CUES) ||
    countContentWords(source, startIndex, findDeadline(source, meetingDate)?.cutIndex) < 2
  return lacksObject ? 0 : startIndex
}

function quoteTask(task: TaskStatement, meetingDate: string): string {
  const { source, endIndex } = task
  const startIndex = findQuoteStart(task, meetingDate)
  const cutIndexes = [
    endIndex,
    findDeadline(source, meetingDate)?.cutIndex,
    matchCues(source, cues.REASSIGNMENT_CUES)[0]?.startIndex,
  ].filter(
    (index): index is number =>
      index !== undefined && countContentWords(source, startIndex, index) >= 2
  )
  const cutIndex = Math.min(source.tokens.length, ...cutIndexes)
  if (countContentWords(source, startIndex, cutIndex) < 2) return quoteWords(source)
  const quote = quoteWords(source, startIndex, cutIndex)
  const lead = source.tokens.slice(Math.max(0, startIndex - 5), startIndex)
  const hasPreposition =
    /^ب(?!دلا? )/.test(quote) && lead.some(({ value }) => PREPOSITIONAL_VERB.test(value))
  return hasPreposition ? removePreposition(quote) : quote
}

/** Habits, steps of the meeting itself and work that waits on a condition have the form of a task. */
function isOutOfScope({ source, startIndex = 0 }: TaskStatement): boolean {
  return (
    source.isRollCall ||
    matchesAny(source, HOUSEKEEPING_CUES, cues.MEETING_STEP_CUES, cues.WISH_CUES) ||
    hasCue(slicePhrase(source, startIndex), cues.TRAILING_CONDITION_CUES)
  )
}

/** In «شكرا هند وفهد يطبع الجدول» the first name belongs to the thanks. */
function omitThanked({ source, owners }: TaskStatement): string[] {
  const thanked = matchCues(source, cues.THANKED_CUES).flatMap((cue) =>
    listNames(source, cue).slice(0, 1)
  )
  return owners.length > 1 ? owners.filter((name) => !thanked.includes(name)) : owners
}

/** Whether the task moves the previous one. "You take it instead" keeps the previous wording. */
function readCorrection(
  exchange: Exchange,
  { source, startIndex, owners }: TaskStatement,
  previousText: string
) {
  const { utterance, sinceLastTask } = exchange
  const sharedCount = countSharedStems(source.stems, collectStems(previousText))
  const isAnaphoric =
    startIndex === undefined || (countContentWords(source, startIndex) < 3 && !mentionsWork(source))
  const isMoved =
    (followsRefusal(exchange) && (sharedCount > 0 || isAnaphoric || !mentionsWork(source))) ||
    (!!sinceLastTask?.length && sharedCount >= 2 && matchesAny(utterance, CONCLUSION_CUES)) ||
    (followsExcuse(exchange) && sharedCount > 0) ||
    (!!sinceLastTask?.length && sharedCount > 0 && countContentWords(source, startIndex) === 1)
  const isCorrection =
    owners.length > 0 && (isMoved || matchesAny(utterance, cues.REASSIGNMENT_CUES))
  const keepsWording = isCorrection && sinceLastTask && (isAnaphoric || !mentionsWork(source))
  return keepsWording ? { isCorrection, text: previousText } : { isCorrection }
}

/** Also returns the utterances that state the actions, so that none is read as a decision too. */
export function findActions(utterances: readonly Utterance[], meetingDate: string) {
  const actions: ActionCandidate[] = []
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
    const exchange = { utterance, preceding, following, meetingDate, sinceLastTask }
    const task = readTask(exchange)
    if (!task || claimed.has(task.source)) return
    const due = findDue(exchange, task)
    const isRecap = [utterance, ...preceding].some((recent) => matchesAny(recent, RECAP_CUES))
    const isRepeated = ({ text }: ActionCandidate) =>
      countSharedStems(collectStems(text), utterance.stems) > 0
    if (isRecap && actions.slice(-MAX_RECAP_ITEM_COUNT).some(isRepeated))
      return void claimed.add(utterance)
    const isDated = due?.isResolved && !due.isToday
    if (!isDated && isOutOfScope(task)) return
    if (
      matchesAny(task.source, cues.STANDING_DUTY_CUES) &&
      !matchesAny(task.source, cues.REQUEST_CUES)
    )
      return

    const sources = [task.source, utterance, task.reply, due?.source].filter((source) => !!source)
    for (const source of sources) claimed.add(source)
    const remark = following.slice(0, 1).find(({ stems }) => stems.size <= 2)
    const action = {
      text: quoteTask(task, meetingDate),
      segmentIndexes: listSegmentIndexes(...sources),
      spokenDue: due?.spokenDate,
      priority: cues.PRIORITY_CUES.find(([, priorityCues]) =>
        [task.source, remark].some((source) => matchesAny(source, priorityCues))
      )?.[0],
    }
    const isRefused =
      !task.reply &&
      matchesAny(following[0], cues.REFUSAL_CUES) &&
      !matchesAny(following[0], cues.EXTENSION_CUES)
    const [owner, ...otherOwners] =
      isRefused && utterance.folded.includes('@') ? [] : omitThanked(task)
    actions.push(
      { ...action, owner, ...readCorrection(exchange, task, actions.at(-1)?.text ?? '') },
      ...otherOwners.map((name) => ({ ...action, owner: name }))
    )
  })
  return { actions, claimed }
}
