import { hasCue } from '#src/pipeline/language/cues.ts'
import { isFunctionWord } from '#src/pipeline/language/functionWords.ts'
import { memoizeByWord } from '#src/pipeline/language/memoizeByWord.ts'
import { isTitle } from '#src/pipeline/language/names.ts'
import { NUMBER_WORDS } from '#src/pipeline/language/numberWords.ts'
import { ATTENDANCE_CUES } from '#src/pipeline/language/procedureCues.ts'
import { AMBIGUOUS_NAMES, NON_NAME_WORDS, RANK_CUES } from './cues/names.ts'

export function hasAttendanceCue(words: string[]): boolean {
  return ATTENDANCE_CUES.some(([, cues]) => hasCue({ folded: words.join(' ') }, cues))
}

export function isTitleOrRank(word = ''): boolean {
  return isTitle(word) || hasCue({ folded: word }, RANK_CUES)
}

export const canBeName = memoizeByWord(
  (word) =>
    /^\p{L}{3}|^[a-z]{2}/u.test(word) &&
    !/day$/.test(word) &&
    !isFunctionWord(word) &&
    !isTitleOrRank(word) &&
    !NUMBER_WORDS.has(word) &&
    ![word, word.replace(/^[وف]?(ال)?/, '')].some((form) => NON_NAME_WORDS.has(form)) &&
    !hasAttendanceCue([word])
)

/** Whether an unlisted word has the form of a verb, or carries an article or a clitic. */
export function isInflected(word: string): boolean {
  return /^(ال|بال|لل|و|[هحسب]?[يت]...|[هحس]ن...|نن..|نبد|[بل]....)|..(نا|كم|هم|ها)$|....ك$|...(ing|ed|ly)$/.test(
    word
  )
}

export function canBeFamilyName(word = ''): boolean {
  return (
    canBeName(word) && (/^(ال|ب[نو])/.test(word) || AMBIGUOUS_NAMES.has(word) || !isInflected(word))
  )
}
