import { describe, expect, it } from 'vitest'
import { listDecisions } from '../../../../test/analysis/extractMinutes.ts'

const RULINGS = [
  'The committee approves a new minibus.',
  'The committee approves longer opening hours.',
]
const TOPICS = ['First item, transport.', RULINGS[0], 'Second item, the library.', RULINGS[1]]

describe('superseded decisions', () => {
  it('removes a decision that is withdrawn under a later topic', async () => {
    const decisions = await listDecisions([
      ...TOPICS,
      'Third item, the garden.',
      'Going back to the minibus, the grant excludes vehicles.',
      'Then we were too hasty.',
    ])
    expect(decisions).toEqual([RULINGS[1]])
  })

  it('gives no further decision for a summary of several', async () => {
    const summary = "In short, we've agreed on the minibus and the hours."
    expect(await listDecisions([...TOPICS, summary])).toEqual(RULINGS)
  })
})
