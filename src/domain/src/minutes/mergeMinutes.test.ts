import { expect, it } from 'vitest'
import { createHeardItem, createMinutes, editValue, listTexts } from '../../test/minutes.ts'
import {
  acceptSuggestion,
  approveMinutes,
  deleteItem,
  editField,
  restoreItem,
  setConfirmedEmpty,
  swapItems,
} from './edits.ts'
import { getSuggestionCollection } from './items.ts'
import { mergeMinutes } from './mergeMinutes.ts'

const budget = createHeardItem('budget', 1, 'Approve the training budget')
const website = createHeardItem('website', 5, 'Launch the website in March')
const stored = createMinutes({ decisions: [budget, website] })

function mergeDecisions(minutes, ...decisions) {
  return mergeMinutes(minutes, createMinutes({ decisions })).decisions
}

it('updates an unedited item under its stored id, and drops one that was withdrawn', () => {
  const reworded = createHeardItem('new', 1, 'Funds for courses are granted')
  expect(mergeDecisions(stored, reworded)).toEqual([{ ...reworded, id: 'budget' }])
})

it('tells two items of one segment apart by their text', () => {
  const minutes = createMinutes({
    decisions: [budget, { ...website, sourceRange: budget.sourceRange }],
  })
  const decisions = mergeDecisions(
    deleteItem(minutes, 'decisions', budget),
    createHeardItem('a', 1, 'Launch the website in April'),
    createHeardItem('b', 1, 'The training budget is approved')
  )
  expect(decisions).toMatchObject([{ id: 'website', text: 'Launch the website in April' }])
})

it('matches a typed item by its text and gives it the source', () => {
  const minutes = editValue(createMinutes(), 'decisions', 'typed', 'اعتمادُ ميزانيه تدريب')
  expect(mergeDecisions(minutes, createHeardItem('a', 3, 'اعتماد ميزانية التدريب.'))).toEqual([
    { ...minutes.decisions[0], sourceRange: { startMs: 3000, endMs: 4000 } },
  ])
})

it('keeps a different decision that shares most of its wording with a typed one', () => {
  const minutes = editValue(createMinutes(), 'decisions', 'typed', 'Approve the marketing budget')
  expect(mergeDecisions(minutes, budget).map(({ id }) => id)).toEqual(['typed', 'budget'])
})

it('keeps the user’s order and inserts a new item after its predecessor', () => {
  const minutes = swapItems(stored, 'decisions', 'budget', 'website')
  const decisions = mergeDecisions(
    minutes,
    budget,
    website,
    createHeardItem('new', 8, 'Hire an editor')
  )
  expect(decisions.map(({ id }) => id)).toEqual(['website', 'new', 'budget'])
})

it('forgets a deletion that was undone', () => {
  const minutes = restoreItem(deleteItem(stored, 'decisions', budget), 'decisions', budget, 0)
  expect(minutes).toEqual(stored)
})

it('matches attendees by name, although one sentence names them all', () => {
  const createAttendee = (id, name) => createHeardItem(id, 0, { name, status: 'present' })
  const minutes = editValue(
    createMinutes({ attendees: [createAttendee('a', 'أحمد')] }),
    'attendees',
    'a',
    'د. أحمد علي',
    'name'
  )
  const generated = createMinutes({
    attendees: [createAttendee('b', 'أحمد حسن'), createAttendee('c', 'احمد علي')],
  })
  expect(listTexts(mergeMinutes(minutes, generated).attendees)).toEqual(['د. أحمد علي', 'أحمد حسن'])
})

it('remaps links to agenda items and decisions, in items, cells and fields', () => {
  const createRun = (suffix) =>
    createMinutes({
      templateId: 'audit-committee',
      agenda: [createHeardItem(`topic${suffix}`, 0, 'Budget')],
      decisions: [{ ...budget, id: `decision${suffix}`, agendaItemId: `topic${suffix}` }],
      actions: [
        createHeardItem(`action${suffix}`, 2, { text: 'Publish', decisionId: `decision${suffix}` }),
      ],
      sections: {
        'financial-statements': {
          values: { decision: { valueOrigin: 'ai', value: `decision${suffix}` } },
        },
        'audit-findings': {
          rows: [createHeardItem(`row${suffix}`, 1, { cells: { decision: `decision${suffix}` } })],
        },
      },
    })
  expect(mergeMinutes(createRun(1), createRun(2))).toEqual(createRun(1))
})

it('marks a withdrawn decision for review when a typed action links to it', () => {
  const minutes = editValue(stored, 'actions', 'typed', 'budget', 'decisionId')
  expect(mergeDecisions(minutes)).toEqual([{ ...budget, needsReview: true }])
})

it('leaves cleared fields, “None” and the sections of other templates alone', () => {
  const venue = { valueOrigin: 'ai', value: 'Room 4' }
  const interests = { rows: [createHeardItem('row', 1, { cells: { name: 'Omar' } })] }
  const summary = { items: [budget] }
  let minutes = createMinutes({ identity: { venue, chairName: venue }, sections: { summary } })
  minutes = setConfirmedEmpty(editField(minutes, 'identity', 'venue', ''), 'interests', true)
  const merged = mergeMinutes(
    minutes,
    createMinutes({ identity: { venue }, sections: { interests } })
  )
  expect(merged.identity).toEqual({ venue: { valueOrigin: 'user', value: '' } })
  expect(merged.sections).toEqual({ summary, interests: { isConfirmedEmpty: true } })
})

it('does not offer an accepted or dismissed suggestion again', () => {
  const id = 'management-report'
  const generated = createMinutes({ sections: { [id]: { suggestions: [budget, website] } } })
  const minutes = deleteItem(
    acceptSuggestion(generated, id, budget),
    getSuggestionCollection(id),
    website
  )
  expect(mergeMinutes(minutes, generated).sections[id]).toMatchObject({
    items: [{ ...budget, valueOrigin: 'user' }],
    suggestions: [],
  })
})

it('keeps a template that was chosen while the run was in progress', () => {
  expect(mergeMinutes({ ...stored, templateId: 'team-meeting' }, stored).templateId).toBe(
    'team-meeting'
  )
})

it('does not touch approved minutes', () => {
  const approved = approveMinutes(stored, 'gregorian')
  expect(mergeMinutes(approved, createMinutes())).toBe(approved)
})
