import { expect, test } from 'vitest'
import { getConflictWinner } from './conflict.ts'

const createEdit = (time) => ({ updatedAt: `2027-03-01T${time}`, isDeleted: false })
const createDeletion = (time) => ({ ...createEdit(time), isDeleted: true })

test.each([
  ['the later edit', 'task', createEdit('10:00:01Z'), createEdit('10:00:00Z'), 'device'],
  [
    'the later instant, whatever its offset,',
    'task',
    createEdit('12:00:00+03:00'),
    createEdit('10:00:00Z'),
    'server',
  ],
  ['in a tie the server', 'task', createEdit('10:00:00Z'), createEdit('10:00:00Z'), 'server'],
  [
    'an undone deletion of a task',
    'task',
    createEdit('10:00:01Z'),
    createDeletion('10:00:00Z'),
    'device',
  ],
  [
    "the server's earlier deletion of a recording",
    'recording',
    createEdit('11:00:00Z'),
    createDeletion('10:00:00Z'),
    'server',
  ],
  [
    "the device's earlier deletion of a recording",
    'recording',
    createDeletion('10:00:00Z'),
    createEdit('11:00:00Z'),
    'device',
  ],
])('%s wins', (_name, kind, deviceVersion, serverVersion, expected) => {
  expect(getConflictWinner(kind, deviceVersion, serverVersion)).toBe(expected)
})
