import { expect, it } from 'vitest'
import { createId } from '../ids.ts'
import { createEmptyMinutes } from '../minutes/createEmptyMinutes.ts'
import { approveMinutes, editItem } from '../minutes/edits.ts'
import { maskUnreviewedActions } from './unreviewedActions.ts'

const ACTION = {
  id: 'action',
  text: "Call Zephyrine's mother",
  owner: 'Helen',
  due: '2026-11-06',
  priority: 'medium',
  valueOrigin: 'ai',
  needsReview: true,
}

function createMinutes(templateId, language = 'en') {
  const startedAt = '2026-11-02T07:00:00.000Z'
  const defaults = { recordingId: createId(), startedAt, endedAt: startedAt, timeZone: 'UTC' }
  return { ...createEmptyMinutes({ ...defaults, templateId, language }), actions: [ACTION] }
}

it.each([
  ['student-case-conference', 'en', 'Task awaiting review in the minutes'],
  ['interview-panel', 'ar', 'مهمة بانتظار مراجعتها في المحضر'],
])('replaces only the text of an unreviewed action in %s', (templateId, language, text) => {
  expect(maskUnreviewedActions(createMinutes(templateId, language))).toEqual([{ ...ACTION, text }])
})

it.each([
  ['the action is confirmed', editItem(createMinutes('interview-panel'), 'actions', ACTION)],
  ['the minutes are approved', approveMinutes(createMinutes('interview-panel'), 'gregorian')],
  ['the template restricts nothing', createMinutes('team-meeting')],
])('keeps the text when %s', (_, minutes) => {
  expect(maskUnreviewedActions(minutes)).toMatchObject([{ text: ACTION.text }])
})
