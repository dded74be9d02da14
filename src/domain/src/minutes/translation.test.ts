import { expect, it } from 'vitest'
import { createHeardItem, createMinutes, editValue, listTexts } from '../../test/minutes.ts'
import { approveMinutes, deleteItem, editField, editItem, swapItems } from './edits.ts'
import { mergeMinutes } from './mergeMinutes.ts'
import {
  copyForTranslation,
  hasReplaceableEdits,
  isTranslationEdit,
  listLatestActions,
  markOutOfDate,
  mergeTranslation,
} from './translation.ts'

const english = createMinutes({
  attendees: [createHeardItem('omar', 0, { name: 'Omar', status: 'present' })],
  actions: [
    createHeardItem('plan', 1, 'Prepare the plan'),
    createHeardItem('site', 2, 'Review the site'),
  ],
})
const arabic = editValue(
  editValue(copyForTranslation(english), 'actions', 'plan', 'إعداد الخطة'),
  'actions',
  'site',
  'مراجعة الموقع'
)

it('copies approved minutes as a draft, and marks text but not names', () => {
  const copy = copyForTranslation(approveMinutes(english, 'gregorian'))
  expect(copy).toMatchObject({ language: 'ar', approvalStatus: 'draft' })
  expect(copy.attendees).toEqual(english.attendees)
  expect(copy.actions).toEqual(
    english.actions.map((action) => ({ ...action, needsTranslation: true }))
  )
})

it('marks only the counterpart of a changed item, and only once', () => {
  const edited = editValue(english, 'actions', 'plan', 'Prepare two plans')
  const marked = markOutOfDate(arabic, english, edited)
  expect([marked, ...marked.actions].map(({ isOutOfDate }) => isOutOfDate)).toEqual([
    true,
    true,
    undefined,
  ])
  expect(markOutOfDate(marked, english, edited)).toBe(marked)
  expect([arabic, marked].map(hasReplaceableEdits)).toEqual([false, true])
})

it('marks the version after a reorder or a new field, but not after a confirmation', () => {
  const edits = [
    swapItems(english, 'actions', 'plan', 'site'),
    editField(english, 'identity', 'venue', 'Room 4'),
    editItem(english, 'actions', english.actions[0]),
  ]
  expect(edits.map((edited) => markOutOfDate(arabic, english, edited).isOutOfDate)).toEqual([
    true,
    true,
    false,
  ])
})

it('counts only new wording of an untranslated item as its translation', () => {
  const [action] = copyForTranslation(english).actions
  const columns = [
    { key: 'text', type: 'text' },
    { key: 'owner', type: 'text' },
    { key: 'due', type: 'date' },
  ]
  expect(columns.map((column) => isTranslationEdit(action, column))).toEqual([true, false, false])
})

it('takes changes, additions and deletions, and keeps what was typed in the other language', () => {
  let edited = editValue(english, 'actions', 'venue', 'Book the hall')
  edited = deleteItem(
    editField(edited, 'identity', 'startTime', '09:00'),
    'actions',
    english.actions[1]
  )
  const existing = markOutOfDate(
    editValue(arabic, 'actions', 'own', 'إرسال الدعوات'),
    english,
    edited
  )
  const merged = mergeTranslation(existing, copyForTranslation(edited))
  expect(listTexts(merged.actions)).toEqual(['إعداد الخطة', 'Book the hall', 'إرسال الدعوات'])
  expect(merged).toMatchObject({ isOutOfDate: false, identity: { startTime: { value: '09:00' } } })
})

it('does not bring back an item that was deleted from the translation', () => {
  const existing = deleteItem(arabic, 'actions', arabic.actions[0])
  expect(listTexts(mergeTranslation(existing, copyForTranslation(english)).actions)).toEqual([
    'مراجعة الموقع',
  ])
})

it('does not let a re-run of one version outdate an edit to the other', () => {
  const edited = editValue(english, 'actions', 'plan', 'Prepare two plans')
  const stale = markOutOfDate(copyForTranslation(english), english, edited)
  const rerun = mergeMinutes(stale, {
    ...stale,
    actions: [createHeardItem('new', 1, 'وضع خطة'), english.actions[1]],
  })
  expect(markOutOfDate(edited, stale, rerun)).toBe(edited)
})

it('gives the tasks the latest actions when the out-of-date version is shown', () => {
  let edited = deleteItem(
    editValue(english, 'actions', 'plan', 'Prepare two plans'),
    'actions',
    english.actions[1]
  )
  edited = editValue(edited, 'actions', 'venue', 'Book the hall')
  expect(listLatestActions(markOutOfDate(arabic, english, edited), edited)).toEqual(edited.actions)
})
