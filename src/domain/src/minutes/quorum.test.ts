import { expect, it } from 'vitest'
import { createFieldValues, createItems, createSource } from '../../test/documentSources.ts'
import { computeQuorum } from './quorum.ts'

function getQuorum(templateId, identity, attendees, sections = {}) {
  const { template, minutes } = createSource(templateId, 'en', {
    identity: createFieldValues(identity),
    attendees: createItems(...attendees.map((attendee) => ({ name: 'Hind', ...attendee }))),
    sections,
  })
  return computeQuorum(template, minutes)
}

const listPresent = (count) => Array(count).fill({ status: 'present' })

it.each([
  ['two_thirds', 7, 5],
  ['two_thirds', 6, 4],
  ['half', 6, 3],
  ['majority', 6, 4],
  ['all', 3, 3],
])('requires %s of %i members to be %i', (quorumRule, memberCount, requiredCount) => {
  const identity = { quorumRule, memberCount: String(memberCount) }
  expect(getQuorum('team-meeting', identity, listPresent(requiredCount)).isMet).toBe(true)
  expect(getQuorum('team-meeting', identity, listPresent(requiredCount - 1)).isMet).toBe(false)
})

it('counts remote members, never guests, and proxies only where the template does', () => {
  const attendees = [
    { status: 'remote' },
    { status: 'guest' },
    { status: 'excused', proxyName: 'Omar' },
  ]
  expect(getQuorum('department-council', { memberCount: '4' }, attendees).presentCount).toBe(1)
  expect(getQuorum('board-of-directors', { memberCount: '4' }, attendees).presentCount).toBe(2)
})

it('gives no result without a rule, a member count or any attendance', () => {
  expect(getQuorum('team-meeting', { memberCount: '4' }, listPresent(3))).toBeNull()
  expect(
    getQuorum('department-council', { memberCount: '4', quorumRule: 'none' }, listPresent(3))
  ).toBeNull()
  expect(getQuorum('department-council', {}, listPresent(3))).toBeNull()
  expect(getQuorum('department-council', { memberCount: '4' }, [])).toBeNull()
})

it.each([
  ['ordinary', '1', 250],
  ['ordinary', '2', 1],
  ['extraordinary', '1', 500],
  ['extraordinary', '2', 250],
  ['extraordinary', '3', 1],
])(
  'requires of 1,000 shares, at an %s assembly on call %s, %i',
  (assemblyType, callNumber, requiredCount) => {
    const values = createFieldValues({
      assemblyType,
      callNumber,
      votingShares: '1000',
      representedShares: '300',
    })
    expect(getQuorum('general-assembly', {}, [], { 'share-quorum': { values } })).toMatchObject({
      requiredCount,
      isMet: requiredCount <= 300,
    })
  }
)
