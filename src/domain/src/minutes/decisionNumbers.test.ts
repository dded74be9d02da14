import { expect, it } from 'vitest'
import { createFieldValues, createItems, createSource } from '../../test/documentSources.ts'
import { getDecisionNumbers } from './decisionNumbers.ts'

const decisions = createItems({ text: ' ' }, { text: 'Approve', frozenNumber: '9/9' })
const gregorianDate = '2027-01-07'

it.each([
  [{ gregorianDate, sessionNumber: '٥' }, 'gregorian', 'draft', '1/5/2027'],
  [{ gregorianDate }, 'hijri', 'draft', '1/1448'],
  [{ gregorianDate, hijriDate: '١ محرم ١٤٤٩' }, 'hijri', 'draft', '1/1449'],
  [{}, 'hijri', 'draft', '1'],
  [{ gregorianDate }, 'gregorian', 'approved', '9/9'],
])(
  'numbers %j in the %s calendar while %s as %s',
  (identity, calendar, approvalStatus, expected) => {
    const { minutes } = createSource('team-meeting', 'ar', {
      identity: createFieldValues(identity),
      decisions,
      approvalStatus,
    })
    expect([...getDecisionNumbers(minutes, calendar)]).toEqual([['item-2', expected]])
  }
)
