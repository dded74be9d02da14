import { expect, test } from 'vitest'
import { listLostText } from './lostText.ts'

const createEmptyContent = () => ({
  identity: {},
  attendees: [],
  agenda: [],
  discussions: [],
  decisions: [],
  actions: [],
  sections: {},
})

test('minutes lose the typed text of every kind of section, and no generated text', () => {
  const typed = { id: 'item', valueOrigin: 'user' }
  const winningVersion = { ...createEmptyContent(), agenda: [{ ...typed, text: 'Kept' }] }
  const losingVersion = {
    ...winningVersion,
    identity: { venue: { ...typed, value: 'القاعة الكبرى' } },
    attendees: [{ ...typed, name: 'هند', role: 'مقررة', status: 'present' }],
    decisions: [{ id: 'generated', valueOrigin: 'ai', text: 'Generated' }],
    sections: { bids: { rows: [{ ...typed, cells: { bidder: 'Acme', amount: '500' } }] } },
  }
  expect(listLostText('minutes', losingVersion, winningVersion)).toEqual([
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

test("the order of an item's keys, which parsing changes, loses nothing", () => {
  const createMinutes = (attendee) => ({
    ...createEmptyContent(),
    attendees: [{ valueOrigin: 'user', ...attendee }],
  })
  const losingVersion = createMinutes({ role: 'Chair', name: 'Hind' })
  expect(
    listLostText('minutes', losingVersion, createMinutes({ name: 'Hind', role: 'Chair' }))
  ).toEqual([])
})
