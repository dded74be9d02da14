import { fromAbsolute, parseDateTime } from '@internationalized/date'
import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'
import { toCalendarDate, toClockTime, toInstant } from './zonedTime.ts'

// prettier-ignore
const TIME_ZONES = ['UTC', 'Asia/Riyadh', 'Africa/Cairo', 'Africa/Casablanca', 'Asia/Kathmandu',
  'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']

afterEach(() => {
  vi.restoreAllMocks()
  vi.unstubAllEnvs()
})

test('conversions agree with @internationalized/date', () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2050, 0) })
  fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (instantMs, timeZone) => {
      const expected = fromAbsolute(instantMs, timeZone).toString().slice(0, 16)
      const date = toCalendarDate(instantMs, timeZone)
      const time = toClockTime(instantMs, timeZone)
      expect(`${date}T${time}`).toBe(expected)
      expect(toInstant(date, time, timeZone)).toEqual(parseDateTime(expected).toDate(timeZone))
    }),
    { seed: 1, numRuns: 1000 }
  )
})

test.each([
  ['a skipped time moves forward', '2027-03-28', '01:30', '2027-03-28T01:30Z'],
  ['a time after the skipped hour', '2027-03-28', '02:00', '2027-03-28T01:00Z'],
  ['a repeated time takes the earlier instant', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
  ['a time after the repeated hour', '2027-10-31', '02:00', '2027-10-31T02:00Z'],
])('daylight saving: %s', (_, date, time, expected) => {
  expect(toInstant(date, time, 'Europe/London')).toEqual(new Date(expected))
})

test('a change of the system time zone does not change a conversion', () => {
  for (const systemTimeZone of ['Asia/Riyadh', 'America/New_York']) {
    vi.stubEnv('TZ', systemTimeZone)
    expect(toClockTime('2027-07-01T09:00Z', 'Asia/Riyadh')).toBe('12:00')
    expect(toInstant('2027-07-01', '12:00', 'Asia/Riyadh')).toEqual(new Date('2027-07-01T09:00Z'))
  }
})

test.each(['Fri 12:05 AM', 'Fri 12:05\u202fAM', 'Fri 00:05', 'Fri, 24:05'])(
  'the formatter output "%s" is five past midnight',
  (text) => {
    const prototype: { format: unknown } = Intl.DateTimeFormat.prototype
    vi.spyOn(prototype, 'format', 'get').mockReturnValue(() => text)
    expect(toCalendarDate('2027-01-07T21:05Z', 'Asia/Riyadh')).toBe('2027-01-08')
    expect(toClockTime('2027-01-07T21:05Z', 'Asia/Riyadh')).toBe('00:05')
  }
)
