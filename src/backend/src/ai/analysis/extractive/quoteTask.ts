import { hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { ANAPHORA_CUES, REASSIGNMENT_CUES } from './cues/actions.ts'
import { findDeadline } from './deadlines.ts'
import { countContentWords, matchCues } from './matching.ts'
import { quoteWords, removePreposition } from './quote.ts'
import type { TaskStatement } from './taskStatement.ts'

/** Verbs whose object takes «ب», as in «يكلف فهد بإعداد الجدول». */
const PREPOSITIONAL_VERB = /كلف|كليف|تكفل|[يت]قوم|لتزم|عهد|فوض/

/** In «والإعلان، هند تصممه» the object precedes the owner, so the quote starts with the utterance. */
function findQuoteStart({ source, startIndex = 0 }: TaskStatement, meetingDate: string): number {
  const nameIndex = source.tokens.findIndex(({ name }) => name)
  if (nameIndex < 0 || nameIndex >= startIndex || countContentWords(source, 0, nameIndex) === 0)
    return startIndex
  const lacksObject =
    hasCue(slicePhrase(source, startIndex), ANAPHORA_CUES) ||
    countContentWords(source, startIndex, findDeadline(source, meetingDate)?.cutIndex) < 2
  return lacksObject ? 0 : startIndex
}

export function quoteTask(task: TaskStatement, meetingDate: string): string {
  const { source, endIndex } = task
  const startIndex = findQuoteStart(task, meetingDate)
  const cutIndexes = [
    endIndex,
    findDeadline(source, meetingDate)?.cutIndex,
    matchCues(source, REASSIGNMENT_CUES)[0]?.startIndex,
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
