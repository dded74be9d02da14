import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createEmptyTask, taskStatusSchema } from '../records/task.ts'
import { applyTaskChanges, getProgressForStatus, isTaskOverdue } from './task.ts'

const task = createEmptyTask('task', '2027-01-07T07:00:00.000Z')

it.each([
  [0, 'open'],
  [1, 'in_progress'],
  [99, 'in_progress'],
  [100, 'done'],
])('gives progress %i the status %s', (progress, expectedStatus) => {
  expect(applyTaskChanges(task, { progress }).status).toBe(expectedStatus)
})

it('reaches any chosen status from any progress', () => {
  fc.assert(
    fc.property(fc.constantFrom(...taskStatusSchema.options), fc.nat(100), (status, progress) => {
      expect(
        applyTaskChanges(task, { progress: getProgressForStatus(status, progress) }).status
      ).toBe(status)
    }),
    { seed: 1 }
  )
})

it.each([
  ['2027-01-06', 'open', true],
  ['2027-01-07', 'open', false],
  ['2027-01-06', 'done', false],
  [null, 'open', false],
])('judges a task due %s with status %s overdue: %s', (due, status, expected) => {
  expect(isTaskOverdue({ due, status }, '2027-01-07')).toBe(expected)
})
