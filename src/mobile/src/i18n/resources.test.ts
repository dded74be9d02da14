import { FAILURE_CODES, REQUEST_ERROR_CODES } from '@tadween/domain/api/errors.ts'
import { describe, expect, it } from 'vitest'
import { RESOURCES } from './resources.ts'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  )
}

/** Maps each key, without its plural suffix, to its placeholders other than `count`. */
function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(RESOURCES[language]).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, ''),
      [...new Set(text.match(/{{(?!count)\w+/g))].sort(),
    ])
  )
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholdersByKey('ar')).toEqual(getPlaceholdersByKey('en'))
})

it('has no English text among the Arabic', () => {
  const englishEntries = listEntries(RESOURCES.ar).filter(
    ([, text]) => !/\p{Script=Arabic}/u.test(text) && /[a-z]{2,} [a-z]{2,}/i.test(text)
  )
  expect(englishEntries).toEqual([])
})

describe.each(['ar', 'en'])('%s', (language) => {
  const keys = listEntries(RESOURCES[language]).map(([key]) => key)

  it('has every plural form', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      )
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([])
  })

  it('has a text for every error code', () => {
    expect(
      [...FAILURE_CODES, ...REQUEST_ERROR_CODES].filter((code) => !keys.includes(`errors.${code}`))
    ).toEqual([])
  })
})
