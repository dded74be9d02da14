import { expect, it } from 'vitest'
import { computeChargeMin, getCurrentEntitlement } from './allowance.ts'

it.each([
  [2, 1],
  [60, 1],
  [61, 2],
  [180.064, 3],
  [180.6, 4],
  [14_400, 240],
  [14_540, 240],
])('charges %s seconds as %s minutes', (durationSec, expectedMin) => {
  expect(computeChargeMin(durationSec)).toBe(expectedMin)
})

it('resets a cached free balance on the 1st of the month in UTC', () => {
  const cachedEntitlement = { ...getCurrentEntitlement(null, new Date('2026-12-15')), usedMin: 28 }
  expect(
    getCurrentEntitlement(cachedEntitlement, new Date('2027-01-01T02:59:00+03:00')).usedMin
  ).toBe(28)
  expect(
    getCurrentEntitlement(cachedEntitlement, new Date('2027-01-01T03:00:00+03:00'))
  ).toMatchObject({ usedMin: 0, cycleEnd: '2027-02-01T00:00:00.000Z' })
})
