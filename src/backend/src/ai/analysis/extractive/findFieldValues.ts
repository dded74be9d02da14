import type { Column, CustomSection } from '@tadween/domain/templates/types.ts'
import { compileLabelCues, findSpokenChoices } from '#src/pipeline/language/columnValues.ts'
import { compilePhrases, hasCue } from '#src/pipeline/language/cues.ts'
import { slicePhrase } from '#src/pipeline/language/phrase.ts'
import { findSpokenDates } from '#src/pipeline/language/spokenDates.ts'
import { collapseNumbers } from '#src/pipeline/language/spokenNumbers.ts'
import { findSpokenTimes } from '#src/pipeline/language/spokenTimes.ts'
import type { SectionValuesCandidate } from '../candidates.ts'
import { listFillableColumns } from '../fillableSections.ts'
import { countContentWords, followsPunctuation } from './matching.ts'
import { findAsserted } from './modality.ts'
import { quoteWords } from './quote.ts'
import type { Utterance } from './utterances.ts'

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

/** A one-word label such as "Project" precedes free text only before "is", or before a name. */
function findLabel(column: Column, utterance: Utterance, cues: RegExp) {
  const match = findAsserted(utterance, cues)
  if (!match || column.type !== 'text') return match
  const label = slicePhrase(utterance, match.startIndex, match.endIndex)
  const isBare =
    label.tokens.length === 1 && hasCue(label, compilePhrases(Object.values(column.label)))
  const { name, value = '' } = utterance.tokens[match.endIndex] ?? {}
  return !isBare || name || COPULA.test(value) ? match : undefined
}

/** A field takes the value spoken right after its label, up to the label of another field. */
export function findFieldValues(
  section: CustomSection,
  utterances: readonly Utterance[]
): SectionValuesCandidate[] {
  const fields = listFillableColumns(section).map((column) => ({
    column,
    cues: compileLabelCues(column),
  }))
  return utterances.flatMap((utterance) => {
    const labels = fields.flatMap(({ column, cues }) => {
      const match = findLabel(column, utterance, cues)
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
