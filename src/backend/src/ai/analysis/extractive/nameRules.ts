import { detectTextDirection } from '@tadween/domain/text/direction.ts'
import { hasCue } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { isGivenName } from '#src/pipeline/language/givenNames.ts'
import { getNameKey, isTitle } from '#src/pipeline/language/names.ts'
import { isArabic } from '#src/pipeline/language/phrase.ts'
import {
  ADDRESS_SLOT_CUES,
  AMBIGUOUS_NAMES,
  OWNER_SLOT_CUES,
  ROLL_CALL_SLOT_CUES,
  SUBJECT_SLOT_CUES,
  TITLE_SLOT_CUES,
} from './cues/names.ts'
import {
  canBeFamilyName,
  canBeName,
  hasAttendanceCue,
  isInflected,
  isTitleOrRank,
} from './nameWords.ts'
import type { Sentence } from './sentences.ts'

export interface KnownNames {
  givenKeys: Set<string>
  familyKeys: Set<string>
  /** Words of the roll call that are later used alone, as a given name is. */
  addressedKeys: ReadonlySet<string>
}

/** A word that may be part of a name, without its clitic or possessive. */
export interface NameCandidate {
  word: string
  /** As written, which tells «علي» from «على» and "Will" from "will". */
  spelling: string
  /** A few words on each side. Names already found appear as `@`. */
  precedingWords: string[]
  followingWords: string[]
  sentence: Sentence
}

/** In text that uses capitals, a Latin name has one. */
function hasNameCase({
  spelling,
  sentence,
}: Pick<NameCandidate, 'spelling' | 'sentence'>): boolean {
  return !/^\p{Ll}/u.test(spelling) || !/\p{Lu}\p{Ll}/u.test(sentence.text)
}

function isInNameSlot(candidate: NameCandidate): boolean {
  const { word, spelling, precedingWords, followingWords, sentence } = candidate
  const context = { folded: [...precedingWords, '§', ...followingWords].join(' ') }
  const isCapitalised = /^\p{Lu}/u.test(spelling)
  // «يا دكتور» is often the whole address, with no name after it.
  if (precedingWords.at(-2) === 'يا' && !sentence.isRollCall) return false
  const followsComma = sentence.text.includes(`، ${spelling}`)
  if (!followsComma && hasCue(context, TITLE_SLOT_CUES))
    return sentence.isRollCall
      ? !/^(و?ال|لل|بال|و(?!.ي..$))/.test(word)
      : isCapitalised || !isInflected(word)
  if (isCapitalised ? detectTextDirection(sentence.text) === 'rtl' : isInflected(word)) return false
  if (!sentence.isRollCall)
    return (
      (isCapitalised ? !/...(ly|ed|ing)$/.test(word) : isArabic(word)) &&
      hasCue(context, OWNER_SLOT_CUES)
    )

  const hasFamilyName = canBeFamilyName(followingWords[0])
  const isSubject =
    hasCue(context, SUBJECT_SLOT_CUES) &&
    (hasFamilyName || isCapitalised) &&
    hasAttendanceCue(followingWords.slice(hasFamilyName ? 1 : 0))
  if (isSubject || hasCue(context, ROLL_CALL_SLOT_CUES)) return true
  // Other capitalised words in a roll call are people, unless they name a place or an organisation.
  const previous = precedingWords.at(-1) ?? 'the'
  const continuesProperNoun =
    previous !== '@' &&
    !isTitleOrRank(previous) &&
    new RegExp(` \\p{Lu}\\p{L}+ ${spelling}`, 'u').test(sentence.text)
  return (
    /^\p{Lu}\p{Ll}/u.test(spelling) &&
    !continuesProperNoun &&
    !/^(of|at|the|in|for|on|to|our|via|by|from|over)$/.test(previous)
  )
}

export function collectAddressedKeys(sentences: readonly Sentence[]): Set<string> {
  const listForms = (word: string) => [word, word.replace(/^و(?=...)/, '')]
  const rollCallWords = new Set(
    sentences.flatMap(({ tokens, isRollCall }) =>
      isRollCall ? tokens.flatMap(({ value }) => listForms(value)) : []
    )
  )
  const keys = new Set<string>()
  for (const sentence of sentences.filter(({ isRollCall }) => !isRollCall)) {
    sentence.tokens.forEach(({ value, start, end }, index, tokens) => {
      const word = listForms(value).find((form) => rollCallWords.has(form))
      if (!word || !canBeName(word)) return
      const previous = tokens[index - 1]?.value ?? ''
      const folded = tokens
        .map((token, tokenIndex) => (tokenIndex === index ? '§' : token.value))
        .join(' ')
      const isAddressed =
        (isArabic(word) && isTitle(previous)) || hasCue({ folded }, ADDRESS_SLOT_CUES)
      const name = isGivenName(word) || index > 0 ? word : word.replace(/^و/, '')
      if (
        isAddressed &&
        !name.startsWith('ال') &&
        hasNameCase({ spelling: sentence.text.slice(start, end), sentence })
      )
        keys.add(getNameKey(name))
    })
  }
  return keys
}

export function startsName(
  candidate: NameCandidate,
  { givenKeys, familyKeys }: KnownNames
): boolean {
  const { word, spelling, precedingWords, followingWords, sentence } = candidate
  const previous = precedingWords.at(-1) ?? ''
  if (isGivenName(word))
    return (
      word.length > 3 || (hasNameCase(candidate) && !/^[بل]$/.test(previous)) || givenKeys.has(word)
    )
  // «أبو» before a definite noun names a trade, as in «أبو الغاز».
  const isTrade =
    word === 'ابو' &&
    !sentence.isRollCall &&
    previous !== 'يا' &&
    followingWords[0]?.startsWith('ال')
  if (/^(عبد|ابو)$/.test(word)) return followingWords.length > 0 && !isTrade
  if (/^(ام|بو)$/.test(word)) return isGivenName(followingWords[0] ?? '') && previous !== '@'

  const isIntroduced = isTitle(previous) || previous === 'يا'
  const isKnown =
    givenKeys.has(getNameKey(word)) &&
    (!word.startsWith('ال') || AMBIGUOUS_NAMES.has(word) || isIntroduced)
  if (isFunctionWord(word)) {
    const isSpelledAsName =
      /^(علي|علياء?|منى|لينا|حسناء|[اآ]لاء|هناء|بهاء|Will)$/.test(spelling) &&
      followingWords[0] !== 'you'
    const isExpected =
      sentence.isRollCall || (isKnown && (isIntroduced || followingWords.length > 0))
    return (
      AMBIGUOUS_NAMES.has(word) &&
      [isSpelledAsName, isIntroduced, isExpected].filter(Boolean).length >= 2
    )
  }
  if (!hasNameCase(candidate) || followingWords[0] === 'الله') return false
  // In a roll call without commas, an unlisted given name was read as the previous person's surname.
  if (!sentence.isRollCall && /^\p{Lu}/u.test(spelling) && familyKeys.has(getNameKey(word)))
    return true
  if (
    isKnown ||
    (AMBIGUOUS_NAMES.has(word) && /^[يت](تولي|مسك|تكفل)$/.test(followingWords[0] ?? ''))
  )
    return true
  if (AMBIGUOUS_NAMES.has(word) && (isIntroduced || (sentence.isRollCall && canBeName(word))))
    return true
  const isSlotPossible = sentence.isRollCall || isIntroduced || precedingWords.length <= 2
  return isSlotPossible && isInNameSlot(candidate) && canBeName(word)
}

/** `nameWords` are the words of the name so far. */
export function continuesName(
  candidate: NameCandidate,
  nameWords: string[],
  { givenKeys, familyKeys, addressedKeys }: KnownNames
): boolean {
  const { word, spelling, sentence } = candidate
  const previous = nameWords.at(-1) ?? ''
  if (/^(عبد|ابو|بو|ام|بن|بنت|ال|ولد|al|el|bin|van|de)$/.test(previous)) return true
  if (isArabic(word) !== isArabic(previous)) return false
  if (familyKeys.has(getNameKey(word))) return !isFunctionWord(word)

  const hasFamilyName = nameWords.filter((nameWord) => nameWord !== 'عبد').length > 1
  if (isArabic(word)) {
    // A person from the roll call gains no new name later, and a full name ends before the next person.
    const isComplete = sentence.isRollCall
      ? hasFamilyName &&
        (addressedKeys.has(getNameKey(word)) || (isGivenName(word) && !isGivenName(previous)))
      : addressedKeys.has(getNameKey(previous))
    if (isComplete) return false
    if (isGivenName(word) || /^(عبد|بن|بنت|ابو)$/.test(word)) return true
    return sentence.isRollCall && canBeFamilyName(word) && (!hasFamilyName || /^ال.+ي$/.test(word))
  }
  // In a list without commas, a given name starts the next person.
  const isNextPerson =
    !sentence.text.includes(',') &&
    (hasFamilyName || isGivenName(word) || givenKeys.has(getNameKey(word)))
  const isFamilyName =
    /^\p{Lu}/u.test(spelling) ||
    (sentence.isRollCall && hasNameCase(candidate) && !isInflected(word))
  return isFamilyName && !isNextPerson && canBeName(word)
}
