import { expect, it } from 'vitest'
import { createFieldValues, createRows, createSource } from '../../test/documentSources.ts'
import { TEMPLATES } from '../templates/catalogue.ts'
import { applyComputedValues, computeTotalCells } from './computedValues.ts'
import { getFieldValue, listRowCells } from './sectionValues.ts'

function computeMinutes(templateId, sections?) {
  const { template, minutes } = createSource(templateId, 'en', sections && { sections })
  return applyComputedValues(template, minutes)
}

it('fills every computed column of the catalogue from its sample, and is idempotent', () => {
  for (const template of TEMPLATES) {
    const minutes = computeMinutes(template.id)
    for (const { id, columns = [] } of template.sections) {
      for (const { key } of columns.filter((column) => column.valueOrigin === 'computed')) {
        const value = getFieldValue(minutes, id, key) || listRowCells(minutes, id)[0]?.[key]
        expect(value, `${template.id} ${id}.${key}`).toBeTruthy()
      }
    }
    expect(applyComputedValues(template, minutes)).toEqual(minutes)
  }
})

it.each([
  [{ contractEnd: '2026-09-30', actualEnd: '2026-11-08', extensionDays: '30' }, '9'],
  [{ contractEnd: '2026-09-30', actualEnd: '2026-10-02' }, '2'],
  [{ contractEnd: '2026-09-30', actualEnd: '2026-09-01' }, '0'],
  [{ contractEnd: '2026-09-30' }, ''],
])('computes the delay of %j as %j', (values, expected) => {
  const staleDelay = { delayDays: { value: '99', valueOrigin: 'computed' } }
  const minutes = computeMinutes('works-acceptance-committee', {
    'contract-period': { values: { ...createFieldValues(values), ...staleDelay } },
  })
  expect(getFieldValue(minutes, 'contract-period', 'delayDays')).toBe(expected)
})

it('subtracts amounts only in one currency', () => {
  const rows = createRows(
    { budget: '0.3 SAR', actual: '0.1 SAR' },
    { budget: '5 SAR', actual: '7 USD', variance: '2 SAR' },
    { actual: '7 USD' }
  )
  const minutes = computeMinutes('executive-review', { 'financial-results': { rows } })
  expect(listRowCells(minutes, 'financial-results').map((cells) => cells.variance)).toEqual([
    '-0.2 SAR',
    undefined,
    undefined,
  ])
})

it('totals only the candidates who are scored on every criterion', () => {
  const minutes = computeMinutes('interview-panel', {
    'selection-criteria': { rows: createRows({ criterion: 'الخبرة' }, { criterion: 'Skills' }) },
    'candidate-evidence': {
      rows: createRows(
        { candidate: 'أحمد', criterion: 'الخبره', score: '20' },
        { candidate: 'احمد', criterion: 'skills ', score: '30.5' },
        { candidate: 'هند', criterion: 'Skills', score: '40' }
      ),
    },
  })
  expect(listRowCells(minutes, 'candidate-totals')).toEqual([
    { candidate: 'أحمد', totalScore: '50.5' },
  ])
})

it('totals complete credit-hour columns unless a row already does', () => {
  const rows = [{ currentHours: '12', proposedHours: '14' }, { currentHours: '48' }]
  const getTotals = (...cells) =>
    computeTotalCells(
      'credit-hours',
      computeMinutes('curriculum-committee', { 'credit-hours': { rows: createRows(...cells) } })
    )
  expect(getTotals(...rows)).toEqual({ currentHours: '60' })
  expect(getTotals(...rows, { requirement: 'الإجمالي', currentHours: '60' })).toBeNull()
})
