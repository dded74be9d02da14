import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { IDENTITY_COLUMNS } from '../templates/labels.ts'
import { formatValue, parseValue } from './values.ts'

describe('parseValue', () => {
  it.each([
    ['number', ' ١٢٬٥٠٠٫٧٥ ', '12500.75'],
    ['number', '\u200F۱۲۳\u200E', '123'],
    ['number', '1,250', '1250'],
    ['number', '١،٢٥٠', '1250'],
    ['number', '1.250.000', '1250000'],
    ['number', '1 250 000,5', '1250000.5'],
    ['number', '87,5', '87.5'],
    ['number', '3.125', '3.125'],
    ['number', '.5', '0.5'],
    ['number', '−5', '-5'],
    ['number', '007', '7'],
    ['number', '  ', ''],
    ['percent', '٨٧٫٥٪', '87.5'],
    ['percent', '%15', '15'],
    ['percent', '15 بالمئة', '15'],
    ['percent', '15 في المائة', '15'],
    ['money', '١٬٢٥٠٬٠٠٠ ريال', '1250000 SAR'],
    ['money', '1.25 مليون ريال سعودي', '1250000 SAR'],
    ['money', '250 ألف', '250000'],
    ['money', '500 ر.س.', '500 SAR'],
    ['money', '300 ريال قطري', '300 QAR'],
    ['money', '-$1.5m', '-1500000 USD'],
    ['money', 'sar 99.50', '99.5 SAR'],
    ['money', '1.250 KWD', '1.25 KWD'],
    ['money', '40 CHF', '40 CHF'],
    ['date', '١٤/١/٢٠٢٧', '2027-01-14'],
    ['date', '2027/01/14م', '2027-01-14'],
    ['date', '3 ابريل 2027', '2027-04-03'],
    ['date', '29 رجب 1448هـ', '2027-01-07'],
    ['date', '1448/7/29', '2027-01-07'],
    ['time', '٢:٣٠ م', '14:30'],
    ['time', '12 AM', '00:00'],
    ['time', '12:15 ظهرًا', '12:15'],
    ['time', '7 مساءً', '19:00'],
    ['time', '9.30', '09:30'],
    ['time', '02:30', '02:30'],
    ['boolean', 'نعم', 'true'],
    ['text', ' R&D ١٢ ', 'R&D ١٢'],
  ])('reads the %s %j', (type, input, expected) => {
    expect(parseValue({ type }, input)).toEqual({ value: expected })
  })

  it.each([
    ['number', 'كثير', 'invalid_number'],
    ['number', '12 34', 'invalid_number'],
    ['number', '1,2,3', 'invalid_number'],
    ['number', '10-20', 'invalid_number'],
    ['number', '5 kg', 'invalid_number'],
    ['number', '1.000', 'ambiguous_number'],
    ['number', '1234567890123456', 'number_too_long'],
    ['money', '1.255 ريال', 'ambiguous_number'],
    ['money', '50 دينار', 'unknown_currency'],
    ['money', '5 mil', 'unknown_currency'],
    ['date', '31/2/2027', 'invalid_date'],
    ['date', '1/14/2027', 'invalid_date'],
    ['date', '1/2/27', 'invalid_date'],
    ['time', '2:30', 'ambiguous_time'],
    ['time', '25:00', 'invalid_time'],
    ['boolean', 'ربما', 'unknown_choice'],
  ])('refuses the %s %j', (type, input, reason) => {
    expect(parseValue({ type }, input)).toMatchObject({ reason })
  })

  it('matches a choice by its label, whatever the diacritics', () => {
    expect(parseValue(IDENTITY_COLUMNS.classification, 'مقيد')).toEqual({ value: 'restricted' })
  })
})

describe('formatValue', () => {
  it.each([
    ['money', '1250000.5 SAR', '1,250,000.50 ريال سعودي', 'SAR\u00A01,250,000.50'],
    ['percent', '87.5', '87.5%', '87.5%'],
    ['number', '-1200', '-1,200', '-1,200'],
    ['date', '2027-01-14', '14 يناير 2027', '14 January 2027'],
    ['date', 'next week', 'next week', 'next week'],
    ['decision', 'deleted-id', '', ''],
  ])('formats the %s %j', (type, value, arabic, english) => {
    expect([formatValue({ type }, value, 'ar'), formatValue({ type }, value, 'en')]).toEqual([
      arabic,
      english,
    ])
  })

  it('gives text that parses back to the same value', () => {
    const amount = fc.integer({ min: -1e9, max: 1e9 }).map((count) => String(count / 100))
    const instant = fc
      .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString())
    const typedValue = fc.oneof(
      fc.tuple(fc.constantFrom('number', 'percent', 'money'), amount),
      fc
        .tuple(amount, fc.constantFrom('SAR', 'KWD', 'EUR', 'GBP', 'CHF'))
        .map((parts) => ['money', parts.join(' ')]),
      instant.map((text) => ['date', text.slice(0, 10)]),
      instant.map((text) => ['time', text.slice(11, 16)])
    )
    fc.assert(
      fc.property(typedValue, fc.constantFrom('ar', 'en'), ([type, value], language) => {
        expect(parseValue({ type }, formatValue({ type }, value, language))).toEqual({ value })
      }),
      { seed: 1, numRuns: 400 }
    )
  })
})

it.each(['14 Jan 2027', '14-Jan-2027', 'January 14, 2027', 'Jan. 14 2027'])(
  'reads the date %s',
  (input) => {
    expect(parseValue({ type: 'date' }, input)).toEqual({ value: '2027-01-14' })
  }
)

it('refuses an abbreviation that fits two months', () => {
  expect(parseValue({ type: 'date' }, '14 Ju 2027').reason).toBe('invalid_date')
})
