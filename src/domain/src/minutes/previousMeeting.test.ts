import { describe, expect, it } from 'vitest'
import { createHeardItem, createMinutes, editValue, listTexts } from '../../test/minutes.ts'
import { hasFlaggedItem } from '../document/options.ts'
import { DEFAULT_BRANDING } from '../records/branding.ts'
import { createTaskFromAction } from '../rules/taskFromAction.ts'
import { editField } from './edits.ts'
import { mergeMinutes } from './mergeMinutes.ts'
import { getMinutesTemplate } from './minutesTemplate.ts'
import {
  continueFromPreviousMeeting,
  getNextSessionNumber,
  listFollowUpRows,
} from './previousMeeting.ts'
import { computeQuorum } from './quorum.ts'
import { confirmReviewEntry, listReviewEntries } from './review.ts'
import { listRowCells } from './sectionValues.ts'

const previous = [
  ['identity', 'bodyName', 'Finance Board'],
  ['identity', 'sessionNumber', '7'],
  ['identity', 'memberCount', '5'],
  ['company', 'companyName', 'Nakhla'],
  ['company', 'noticeDate', '2026-12-01'],
].reduce(
  (minutes, field) => editField(minutes, ...field),
  createMinutes({
    recordingId: '0b6b57ad-0000-4000-8000-000000000002',
    attendees: [
      createHeardItem('huda', 0, { name: 'Dr Huda Salem', role: 'Chair', status: 'present' }),
      createHeardItem('omar', 0, { name: 'Omar', status: 'excused', absenceReason: 'Travel' }),
      createHeardItem('sara', 0, { name: 'Sara', status: 'present', isNonMember: true }),
      createHeardItem('guest', 0, { name: 'Adam', status: 'guest' }),
    ],
    actions: [
      createHeardItem('plan', 1, { text: 'Prepare the plan', owner: 'Omar' }),
      createHeardItem('site', 2, 'Review the site'),
    ],
  })
)
const tasks = [
  { status: 'in_progress', progress: 40 },
  { status: 'done', progress: 100 },
].map((state, index) => ({
  ...createTaskFromAction(previous.recordingId, previous.actions[index], ''),
  ...state,
}))
const continued = continueFromPreviousMeeting(createMinutes(), previous, tasks)
const generatedMinutes = createMinutes({
  attendees: [createHeardItem('heard', 4, { name: 'Huda Salem', status: 'remote' })],
  sections: {
    'follow-up': {
      rows: [
        createHeardItem('row', 5, {
          cells: { decision: 'Prepare plan', status: 'done', update: 'A draft is ready' },
        }),
      ],
    },
  },
})

it.each([
  ['7', '8'],
  [' ٩ ', '10'],
  ['09/2027', '10/2027'],
  ['1448/3', '1448/4'],
  ['2nd', '3'],
  ['الثالثة', ''],
])('advances the session number %s to "%s"', (sessionNumber, expected) => {
  expect(getNextSessionNumber(sessionNumber)).toBe(expected)
})

it('copies the standing fields, but not those of one meeting or those already typed', () => {
  const { identity, sections } = continueFromPreviousMeeting(
    editField(createMinutes(), 'identity', 'bodyName', 'Board'),
    previous,
    tasks
  )
  expect(identity).toMatchObject({ bodyName: { value: 'Board' }, sessionNumber: { value: '8' } })
  expect(Object.keys(sections.company.values)).toEqual(['companyName'])
})

it('marks every copied member for review, without the audio or excuse of the last meeting', () => {
  expect(listTexts(continued.attendees.filter(({ needsReview }) => needsReview))).toEqual([
    'Dr Huda Salem',
    'Omar',
    'Sara',
  ])
  expect(
    continued.attendees.flatMap((member) => member.sourceRange ?? member.absenceReason ?? [])
  ).toEqual([])
})

it('does not count a non-member for the quorum', () => {
  expect(computeQuorum(getMinutesTemplate(continued), continued)).toMatchObject({
    isMet: false,
    presentCount: 2,
  })
})

it('lists the actions with their progress, and carries the unfinished ones to the next meeting', () => {
  expect(listRowCells(continued, 'follow-up')).toEqual([
    { decision: 'Prepare the plan', owner: 'Omar', status: 'in_progress', update: '40% complete' },
    { decision: 'Review the site', status: 'done' },
  ])
  expect(listFollowUpRows(continued).map(({ id }) => id)).toEqual([tasks[0].id])
})

it.each([
  ['before', mergeMinutes(continued, generatedMinutes)],
  ['after', continueFromPreviousMeeting(generatedMinutes, previous, tasks)],
])('adds what was heard when the meeting is continued %s processing', (_, minutes) => {
  expect(minutes.attendees).toMatchObject([
    { name: 'Dr Huda Salem', role: 'Chair', status: 'remote', needsReview: undefined },
    { needsReview: true },
    { needsReview: true },
  ])
  expect(listRowCells(minutes, 'follow-up')).toMatchObject([
    { status: 'in_progress', update: 'A draft is ready' },
    {},
  ])
})

describe('a follow-up row copied from an unreviewed action', () => {
  const unreviewed = createMinutes({
    recordingId: previous.recordingId,
    actions: [{ ...previous.actions[0], needsReview: true }, previous.actions[1]],
  })
  const next = continueFromPreviousMeeting(createMinutes(), unreviewed, [])
  const listFlags = ({ sections }) => sections['follow-up'].rows.map((row) => row.needsReview)

  it.each([
    ['draft', 'en', true],
    ['draft', 'ar', true],
    ['approved', 'en', undefined],
    ['approved', 'ar', undefined],
  ])('from %s minutes into %s has needsReview %s', (approvalStatus, language, expected) => {
    const minutes = continueFromPreviousMeeting(
      createMinutes({ language }),
      { ...unreviewed, approvalStatus },
      []
    )
    expect(listFlags(minutes)).toEqual([expected, undefined])
  })

  it.each([
    ['an update is heard', mergeMinutes(next, generatedMinutes)],
    ['it is copied again', continueFromPreviousMeeting(createMinutes(), next, [])],
  ])('keeps needsReview when %s', (_, minutes) => {
    expect(listFlags(minutes)).toEqual([true, undefined])
  })

  it.each(['board-of-directors', 'team-meeting'])(
    'causes the export warning of %s until it is confirmed',
    (templateId) => {
      const minutes = { ...next, templateId }
      const template = getMinutesTemplate(minutes)
      const source = { minutes, template, branding: DEFAULT_BRANDING }
      expect(hasFlaggedItem(source, 'needsReview')).toBe(true)
      const confirmed = listReviewEntries(template, minutes).reduce(confirmReviewEntry, minutes)
      expect(hasFlaggedItem({ ...source, minutes: confirmed }, 'needsReview')).toBe(false)
    }
  )
})

it('removes what was copied, except what the user edited, when the link is removed', () => {
  const minutes = continueFromPreviousMeeting(
    editValue(continued, 'attendees', 'omar', 'absent', 'status'),
    null,
    []
  )
  expect(listTexts(minutes.attendees)).toEqual(['Omar'])
  expect(minutes.identity).toEqual(createMinutes().identity)
  expect(listRowCells(minutes, 'follow-up')).toEqual([])
})

it('adds a follow-up section to a template that has none', () => {
  const listSectionIds = (minutes) =>
    getMinutesTemplate({ ...minutes, templateId: 'team-meeting' }).sections.map(({ id }) => id)
  expect(listSectionIds(continued)).toContain('follow-up')
  expect(listSectionIds(generatedMinutes)).not.toContain('follow-up')
})
