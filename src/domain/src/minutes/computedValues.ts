import { millisecondsInDay } from 'date-fns/constants'
import { deriveId } from '../ids.ts'
import { VOTE_COUNT_KEYS } from '../templates/labels.ts'
import type { Template } from '../templates/types.ts'
import { normalizeText } from '../text/normalize.ts'
import { formatAmountInWords } from './amountInWords.ts'
import { splitMoney } from './currencies.ts'
import type { Minutes, SectionContent, TableRow } from './schema.ts'
import { listRowCells } from './sectionValues.ts'

type SectionCalculator = (content: SectionContent, minutes: Minutes) => SectionContent
type FieldCalculator = (getValue: (columnKey: string) => string, minutes: Minutes) => string | null

/** Rounds away binary floating-point error. Returns null when an operand was missing. */
function toCanonicalNumber(value: number, fractionDigitCount = 3): string | null {
  return Number.isFinite(value) ? String(Number(value.toFixed(fractionDigitCount))) : null
}

function createFieldCalculator(columnKey: string, calculate: FieldCalculator): SectionCalculator {
  return (content, minutes) => {
    const { [columnKey]: currentValue, ...values } = content.values ?? {}
    if (currentValue?.valueOrigin === 'user' && currentValue.value) return content
    const value = calculate((key) => values[key]?.value ?? '', minutes)
    if (value !== null) values[columnKey] = { value, valueOrigin: 'computed' }
    return { ...content, values }
  }
}

function createComputedRow(key: string, cells: TableRow['cells']): TableRow {
  return { id: deriveId('computed-row', key), valueOrigin: 'computed', cells }
}

function addVariance(row: TableRow): TableRow {
  const { variance: _, ...cells } = row.cells
  const budget = splitMoney(cells.budget ?? '')
  const actual = splitMoney(cells.actual ?? '')
  const currencyCodes = new Set([budget.currencyCode, actual.currencyCode].filter(Boolean))
  const variance = toCanonicalNumber(actual.amount - budget.amount)
  if (variance !== null && currencyCodes.size <= 1) {
    cells.variance = [variance, ...currencyCodes].join(' ')
  }
  return { ...row, cells }
}

function listVotingResults({ decisions }: Minutes): TableRow[] {
  return decisions.flatMap(({ id, vote }) => {
    const counts = VOTE_COUNT_KEYS.flatMap((key) =>
      vote?.[key] === undefined ? [] : [[key, String(vote[key])]]
    )
    if (counts.length === 0) return []
    return createComputedRow(id, { decision: id, ...Object.fromEntries(counts) })
  })
}

/** A candidate has a total only with exactly one score for each criterion. */
function listCandidateTotals(minutes: Minutes): TableRow[] {
  const getCriterion = (cells: TableRow['cells']) => normalizeText(cells.criterion ?? '')
  const getCandidate = (cells: TableRow['cells']) => normalizeText(cells.candidate ?? '')
  const criteria = new Set(listRowCells(minutes, 'selection-criteria').map(getCriterion))
  const scores = listRowCells(minutes, 'candidate-evidence').filter(
    (cells) => cells.candidate && cells.score
  )
  return [...new Set(scores.map(getCandidate))].flatMap((candidateKey) => {
    const ownScores = scores.filter((cells) => getCandidate(cells) === candidateKey)
    const scoredCriteria = new Set(ownScores.map(getCriterion))
    const isComplete =
      ownScores.length === criteria.size && [...criteria].every((key) => scoredCriteria.has(key))
    const totalScore = toCanonicalNumber(
      ownScores.reduce((sum, { score }) => sum + Number(score), 0)
    )
    if (!isComplete || totalScore === null) return []
    return createComputedRow(candidateKey, { candidate: ownScores[0]?.candidate ?? '', totalScore })
  })
}

const CALCULATORS_BY_SECTION_ID: Record<string, SectionCalculator> = {
  award: createFieldCalculator('amountInWords', (getValue, { language }) =>
    formatAmountInWords(getValue('amount'), language)
  ),
  'contract-period': createFieldCalculator('delayDays', (getValue) => {
    const overrunMs = Date.parse(getValue('actualEnd')) - Date.parse(getValue('contractEnd'))
    return toCanonicalNumber(
      Math.max(0, overrunMs / millisecondsInDay - Number(getValue('extensionDays')))
    )
  }),
  'share-quorum': createFieldCalculator('turnout', (getValue) => {
    const ratio = parseFloat(getValue('representedShares')) / parseFloat(getValue('votingShares'))
    return toCanonicalNumber(ratio * 100, 2)
  }),
  'financial-results': (content) => ({ ...content, rows: (content.rows ?? []).map(addVariance) }),
  'voting-results': (content, minutes) => ({ ...content, rows: listVotingResults(minutes) }),
  'candidate-totals': (content, minutes) => ({ ...content, rows: listCandidateTotals(minutes) }),
}

/** Recalculates the template's computed values. A value whose inputs are missing is removed. */
export function applyComputedValues(template: Template, minutes: Minutes): Minutes {
  return template.sections.reduce((result, { id }) => {
    const content = CALCULATORS_BY_SECTION_ID[id]?.(result.sections[id] ?? {}, result)
    return content ? { ...result, sections: { ...result.sections, [id]: content } } : result
  }, minutes)
}

/** The column totals printed under the `credit-hours` table, unless a row already states them. */
export function computeTotalCells(sectionId: string, minutes: Minutes): TableRow['cells'] | null {
  const rows = sectionId === 'credit-hours' ? listRowCells(minutes, sectionId) : []
  const hasTotal = rows.some((cells) =>
    /مجموع|اجمالي|total/.test(normalizeText(cells.requirement ?? ''))
  )
  const totals = ['currentHours', 'proposedHours'].flatMap((key) => {
    const total = toCanonicalNumber(rows.reduce((sum, cells) => sum + Number(cells[key]), 0))
    return total === null ? [] : [[key, total]]
  })
  return rows.length < 2 || hasTotal || totals.length === 0 ? null : Object.fromEntries(totals)
}
