import { expect, test } from 'vitest'
import { listLostText } from './lostText.ts'

test('minutes lose the typed text of every kind of section, and no generated text', () => {
  const typed = { id: 'item', valueOrigin: 'user' }
  const winner = {
    identity: {},
    attendees: [],
    agenda: [{ ...typed, text: 'Kept' }],
    discussions: [],
    decisions: [],
    actions: [],
    sections: {},
  }
  const loser = {
    ...winner,
    identity: { venue: { ...typed, value: 'القاعة الكبرى' } },
    attendees: [{ ...typed, name: 'هند', role: 'مقررة', status: 'present' }],
    decisions: [{ id: 'generated', valueOrigin: 'ai', text: 'Generated' }],
    sections: { bids: { rows: [{ ...typed, cells: { bidder: 'Acme', amount: '500' } }] } },
  }
  expect(listLostText('minutes', loser, winner)).toEqual([
    'القاعة الكبرى',
    'هند · مقررة',
    'Acme · 500',
  ])
})

test('a deleted transcript loses text only when it was edited', () => {
  const segments = [
    { speaker: 'speaker:1', text: 'نبدأ' },
    { speaker: 'سالم', text: 'نعم' },
  ]
  expect(listLostText('transcript', { segments, edited: false }, null)).toEqual([])
  expect(listLostText('transcript', { segments, edited: true }, null)).toEqual([
    'نبدأ',
    'سالم',
    'نعم',
  ])
})
