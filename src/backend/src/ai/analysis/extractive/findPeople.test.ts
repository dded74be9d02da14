import { expect, it } from 'vitest'
import { runExtractive } from '../../../../test/analysis/meetingInput.ts'

async function extractStatuses(lines) {
  const { attendees } = (await runExtractive(lines)).minutes
  return Object.fromEntries(attendees.map(({ name, status }) => [name, status]))
}

it.each([
  ['في القاعة فهد وهند وماجد معتذر', { فهد: 'present', هند: 'present', ماجد: 'excused' }],
  ['هند وماجد معتذرين', { هند: 'excused', ماجد: 'excused' }],
  ['I see Anna, and Tom is online.', { Anna: 'present', Tom: 'remote' }],
  ['Anna and Tom are online.', { Anna: 'remote', Tom: 'remote' }],
])('applies the status in "%s" by number agreement', async (line, expected) => {
  expect(await extractStatuses([line])).toEqual(expected)
})

it('does not list a person who is only a possessor in the roll call', async () => {
  expect(await extractStatuses(["I'm Anna, and this is Oliver's review."])).toEqual({
    Anna: 'present',
  })
})

it('lists a person who is welcomed', async () => {
  expect(await extractStatuses(['أرحب بالدكتورة هند السالم.'])).toEqual({ 'هند السالم': 'present' })
})

it('merges a titled surname with the full name of a speaker', async () => {
  const lines = [
    'Present are Councillor Okoro and Anna.',
    { speaker: 'Graham Okoro', text: 'Good evening.' },
  ]
  expect(await extractStatuses(lines)).toEqual({ 'Graham Okoro': 'present', Anna: 'present' })
})

it('does not add a teknonym to a roll call', async () => {
  const lines = ['حضر فهد وماجد', 'البند الأول عقد النظافة', 'تفضل يا أبو سعود']
  expect(Object.keys(await extractStatuses(lines))).toEqual(['فهد', 'ماجد'])
})

it('recognises an unlisted name that is in the roll call and is addressed later', async () => {
  const { minutes } = await runExtractive([
    'in the room anna zorawar and tom',
    'item one the lease',
    'zorawar could you send the lease by friday',
  ])
  expect(minutes.attendees.map(({ name }) => name)).toEqual(['anna', 'zorawar', 'tom'])
  expect(minutes.actions).toMatchObject([{ owner: 'zorawar' }])
})
