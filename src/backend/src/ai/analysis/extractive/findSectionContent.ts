import type { Column, CustomSection, Template } from '@tadween/domain/templates/types.ts'
import { compileLabelCues, findSpokenChoices } from '#src/pipeline/language/columnValues.ts'
import { compilePhrases, findCues, hasCue } from '#src/pipeline/language/cues.ts'
import { parsePhrase, slicePhrase } from '#src/pipeline/language/phrase.ts'
import { findSpokenDates } from '#src/pipeline/language/spokenDates.ts'
import { collapseNumbers } from '#src/pipeline/language/spokenNumbers.ts'
import { findSpokenTimes } from '#src/pipeline/language/spokenTimes.ts'
import { mergeCandidates, type Candidates, type TopicCandidate } from '../candidates.ts'
import { listFillableColumns, listFillableSections } from '../fillableSections.ts'
import { TOPIC_CUES } from './cues/meeting.ts'
import { groupByTopic, isInformative } from './findPoints.ts'
import { countContentWords, followsPunctuation } from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteSentence, quoteWords } from './quote.ts'
import type { Utterance } from './utterances.ts'

const MAX_QUOTES_PER_SECTION = 20
const MAX_VALUE_WORD_COUNT = 14
/** A value counts as spoken right after its label when it starts within this many words. */
const MAX_LABEL_DISTANCE = 4
const COPULA = /^(هو|هي|is|are|was)$/

function readValue(column: Column, utterance: Utterance, startIndex: number, endIndex: number) {
  const { tokens, text } = utterance
  const rest = text.slice(tokens[startIndex]?.start ?? text.length, tokens[endIndex - 1]?.end)
  switch (column.type) {
    case 'choice':
    case 'boolean':
      return findSpokenChoices(column, rest)[0]
    case 'date': {
      const [date] = findSpokenDates(rest)
      return date && rest.slice(date.start, date.end)
    }
    case 'time':
      return findSpokenTimes(text.slice(tokens[startIndex - 1]?.start))[0]
    case 'text': {
      const valueStart = startIndex + (COPULA.test(tokens[startIndex]?.value ?? '') ? 1 : 0)
      const clauseEnd = tokens.findIndex(
        (_, index) => index > valueStart && followsPunctuation(utterance, index)
      )
      const valueEnd = tokens[valueStart]?.name
        ? valueStart + 1
        : Math.min(endIndex, clauseEnd < 0 ? endIndex : clauseEnd)
      const isValue =
        valueEnd - valueStart <= MAX_VALUE_WORD_COUNT &&
        (tokens[valueStart]?.name ?? countContentWords(utterance, valueStart, valueEnd) > 0)
      return isValue ? quoteWords(utterance, valueStart, valueEnd) : undefined
    }
    default:
      return collapseNumbers(slicePhrase(utterance, startIndex, endIndex))
        .tokens.slice(0, MAX_LABEL_DISTANCE)
        .find((token) => token.number !== undefined && !token.isOrdinal)?.value
  }
}

/** A field takes the value spoken right after its label, up to the label of another field. */
function findFieldValues(section: CustomSection, utterances: readonly Utterance[]) {
  const fields = listFillableColumns(section).map((column) => ({
    column,
    // A bare label such as "Project" is followed by its value too rarely to take free text from it.
    cues:
      column.type === 'text'
        ? compilePhrases([
            ...(column.cues?.ar ?? []),
            ...(column.cues?.en ?? []),
            `${column.label.en} is`,
            `${column.label.ar} هو`,
            `${column.label.ar} هي`,
            ...(column.label.ar.includes(' ') ? [column.label.ar] : []),
          ])
        : compileLabelCues(column),
  }))
  return utterances.flatMap((utterance) => {
    const labels = fields.flatMap(({ column, cues }) => {
      const match = findAsserted(utterance, cues)
      return match ? [{ column, ...match }] : []
    })
    return labels.flatMap(({ column, endIndex }) => {
      const laterStarts = labels
        .map((label) => label.startIndex)
        .filter((index) => index > endIndex)
      const value = readValue(
        column,
        utterance,
        endIndex,
        Math.min(utterance.tokens.length, ...laterStarts)
      )
      if (!value) return []
      return {
        sectionId: section.id,
        values: { [column.key]: value },
        segmentIndexes: utterance.segmentIndexes,
      }
    })
  })
}

/**
 * A paragraph or list takes the statements that hold one of its cues. What is said under a topic
 * that names the section, and every quote for a table, is only offered.
 */
export function findSectionContent(
  template: Template,
  utterances: readonly Utterance[],
  topics: readonly TopicCandidate[]
): Candidates {
  const [, ...topicGroups] = groupByTopic(utterances, topics)
  const topicPhrases = topics.map((topic) => parsePhrase(topic.text))
  const isAnnouncement = (utterance: Utterance) =>
    findCues(utterance, TOPIC_CUES).length > 0 && countContentWords(utterance) < 9
  const parts = listFillableSections(template).map((section) => {
    const phrases = [...(section.cues?.ar ?? []), ...(section.cues?.en ?? [])]
    const cues = compilePhrases(phrases)
    const topicCues = compilePhrases([...phrases, section.heading.ar, section.heading.en])
    const cued = utterances.filter((utterance) => hasCue(utterance, cues))
    const discussed = topicGroups
      .filter((_, index) => hasCue(topicPhrases[index], topicCues))
      .flat()
    const quotable = cued.filter((utterance) => countContentWords(utterance) >= 2)
    const sectionTexts = [...new Set([...quotable, ...discussed.filter(isInformative)])]
      .filter((utterance) => !isAnnouncement(utterance))
      .slice(0, MAX_QUOTES_PER_SECTION)
      .sort((first, second) => (first.segmentIndexes[0] ?? 0) - (second.segmentIndexes[0] ?? 0))
      .map((utterance) => ({
        sectionId: section.id,
        text: utterance.isQuestion ? quoteWords(utterance) : quoteSentence(utterance),
        segmentIndexes: utterance.segmentIndexes,
        isSuggestion: !findAsserted(utterance, cues),
      }))
    const sectionValues =
      section.kind === 'fields'
        ? findFieldValues(section, [...new Set([...cued, ...discussed])])
        : []
    return { sectionTexts, sectionValues }
  })
  return mergeCandidates(...parts)
}
