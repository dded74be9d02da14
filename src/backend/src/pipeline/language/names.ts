import { createWordSet } from './cues.ts'
import { isGivenName } from './givenNames.ts'
import { memoizeByWord } from './memoizeByWord.ts'
import { isArabic, parsePhrase } from './phrase.ts'

const TITLES = createWordSet(`
  dr doctor mr mrs ms miss prof professor eng councillor councillors councilor cllr sheikh
  د دكتور دكتورة أستاذ أستاذة مهندس مهندسة باشمهندس باشمهندسة بشمهندس بشمهندسة مستشار مستشارة
  سيد سيدة آنسة شيخ أخ أخت أخوي أختي أخونا زميل زميلة زميلنا زميلتنا بروفيسور بروف
  ميس مس مستر مدام أبلة ست سي لالة حاج حجي باحث باحثة محامي محامية كابتن عقيد لواء نقيب
`)

/** Consonants that Arabic and Latin spellings of one name share, by sound. */
// prettier-ignore
const CONSONANT_CLASSES: [RegExp, string][] = [
  [/sh|ch|ش/g, 'S'], [/kh|خ/g, 'X'], [/ph|[fvف]/g, 'F'], [/th|[tتط]/g, 'T'], [/dh|[dدض]/g, 'D'],
  [/gh|[gjجغ]/g, 'J'], [/c(?=[eiy])|[szسصز]/g, 'Z'], [/[ckqكق]/g, 'K'], [/[bpب]/g, 'B'],
  [/[lل]/g, 'L'], [/[mم]/g, 'M'], [/[nن]/g, 'N'], [/[rر]/g, 'R'],
]

export const isTitle = memoizeByWord(
  (word) => TITLES.has(word) || TITLES.has(word.replace(/^[وف]?(?:بال|لل|ال|ل)?/, ''))
)

/** Whether `speaker` names a person, unlike "Speaker 2" or a label of the speaker model. */
export function isNamedSpeaker(speaker: string | null | undefined): speaker is string {
  return !!speaker?.trim() && !/\p{N}|^(speaker|unknown|(ال)?متحدث|مداخل)/iu.test(speaker.trim())
}

/** The comparison forms of the words of `text`, without titles, articles and possessives. */
export function listNameKeys(text: string): string[] {
  return parsePhrase(text)
    .folded.replace(/(عبد|ابو) /g, '$1')
    .split(' ')
    .filter((word) => word && !isTitle(word) && !/^(al|el|ال|بن|بنت|bin)$/.test(word))
    .map(getNameKey)
}

export const getNameKey = memoizeByWord((word) =>
  word
    .replace(/^ال(?=...)|'(s|ll)$|(?<=a)h$|(?<=[a-z]{4})ji$/g, '')
    .replace(/(?<=..)ا$/, 'ه')
    .replace(/([a-z])\1/g, '$1')
)

const getConsonants = memoizeByWord((key) =>
  CONSONANT_CLASSES.reduce((rest, [letters, sound]) => rest.replace(letters, sound), key)
    .replace(/[^A-Z]/g, '')
    .replace(/(.)\1/g, '$1')
)

function isSameNameKey(first: string, second: string): boolean {
  if (isArabic(first) === isArabic(second)) return first === second
  const consonants = getConsonants(first)
  return consonants.length >= 2 && consonants === getConsonants(second)
}

/** A recogniser's "Taric" for Tariq. Two listed names stay apart. */
function isMisspelling(key: string, knownKey: string): boolean {
  if (isArabic(key) || key.length < 5 || (isGivenName(key) && isGivenName(knownKey))) return false
  // The ending keeps Daniel and Daniela apart.
  const getShape = (name: string) =>
    [name.slice(0, 2), getConsonants(name), /[aeiouy]*$/.exec(name)].join()
  return getShape(key) === getShape(knownKey)
}

/** Returns the words of `name` that occur in `text`, joined by spaces. */
export function keepHeardNameWords(name: string, text: string): string {
  const heardKeys = listNameKeys(text).flatMap((key) => [
    key,
    getNameKey(key.replace(/^[وفبل]/, '')),
    getNameKey(key.replace(/^و?(?:لل|[بل])/, '')),
  ])
  const words = name.match(/(?:(?:عبد|[أا]بو) )?\S+/g) ?? []
  const heardName = words
    .filter((word) =>
      listNameKeys(word).every((key) => heardKeys.some((heard) => isSameNameKey(key, heard)))
    )
    .join(' ')
  return listNameKeys(heardName).length > 0 ? heardName : ''
}

/**
 * Returns a function that lists the entries of `knownNames` that a spoken name can refer to: the
 * same name, or else fuller forms of it.
 */
export function createNameMatcher(knownNames: Iterable<string>): (name: string) => string[] {
  const entries = [...new Set(knownNames)].map((name) => ({ name, keys: listNameKeys(name) }))
  return (name) => {
    const keys = listNameKeys(name)
    const [firstKey] = keys
    if (!firstKey) return []
    const matches = entries.filter((entry) =>
      keys.every((key) =>
        entry.keys.some((entryKey) => isSameNameKey(key, entryKey) || isMisspelling(key, entryKey))
      )
    )
    // «حسن» is «حسن علي» rather than «أحمد حسن».
    const givenNameMatches = matches.filter((entry) => isSameNameKey(firstKey, entry.keys[0] ?? ''))
    return (givenNameMatches.length > 0 ? givenNameMatches : matches).map((entry) => entry.name)
  }
}
